import { MAX_BPM, MIN_BPM } from '../constants/music';
import { clampNumber } from '../utils/math';

const MS_PER_MINUTE = 60000;
const MAX_TAP_COUNT = 8;

/** Longer than one beat at MIN_BPM (1,500 ms), so that the slowest tempo can be tapped. */
export const TAP_TIMEOUT_MS = 2000;

/** Returns the taps that count towards the tempo. A tap after the timeout starts a new sequence. */
export function addTap(tapTimesMs, timeMs) {
  const isContinuation = tapTimesMs.length > 0 && timeMs - tapTimesMs.at(-1) <= TAP_TIMEOUT_MS;
  return isContinuation ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs];
}

/** Returns the integer BPM of the mean interval between the taps, or null for fewer than two. */
export function getTappedBpm(tapTimesMs) {
  if (tapTimesMs.length < 2) {
    return null;
  }
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return clampNumber(Math.round(MS_PER_MINUTE / meanIntervalMs), MIN_BPM, MAX_BPM);
}
