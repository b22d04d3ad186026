import { MAX_BPM, MIN_BPM } from '../../constants/music';
import { findBestItem } from '../../utils/collections';
import { clampNumber } from '../../utils/math';
import { MICROSECONDS_PER_MINUTE } from './fileConstants';

/** The standard's tempo until a file sets one. */
const DEFAULT_FILE_BPM = 120;

/**
 * Finds the tempo that holds for the most ticks before `endTick`. Returns it as `fileBpm`, as `bpm`
 * within the app's range, and the number of different tempos as `tempoCount`.
 */
export function findTempo(events, endTick) {
  const tickCountsByBpm = new Map();
  let currentBpm = DEFAULT_FILE_BPM;
  let currentTick = 0;

  function advanceToTick(tick) {
    if (tick > currentTick) {
      tickCountsByBpm.set(currentBpm, (tickCountsByBpm.get(currentBpm) ?? 0) + tick - currentTick);
      currentTick = tick;
    }
  }

  for (const { type, tick, microsecondsPerBeat } of events) {
    if (type === 'tempo' && tick < endTick && microsecondsPerBeat > 0) {
      advanceToTick(tick);
      currentBpm = Math.round(MICROSECONDS_PER_MINUTE / microsecondsPerBeat);
    }
  }
  advanceToTick(endTick);

  const [fileBpm] = findBestItem([...tickCountsByBpm], ([, tickCount]) => tickCount);
  const bpm = clampNumber(fileBpm, MIN_BPM, MAX_BPM);
  return { bpm, fileBpm, tempoCount: tickCountsByBpm.size };
}
