import { DEFAULT_BPM, STEPS_PER_BAR } from '../../../constants/music';
import { getStepSeconds } from '../../../music/timing';
import { createLane } from './createLane';
import { createMaster } from './createMaster';
import { SMOOTHING_SECONDS } from './createNodeFactory';
import { createOptionalBranch } from './createOptionalBranch';
import { createSend, getSendTailSeconds } from './createSend';
import { getCyclePhase } from './createSweep';

export const SWEEP_STEP_COUNT = STEPS_PER_BAR;

/**
 * Builds the lanes of `tracks`, their shared send and the master, for a live or an offline context.
 * A sweep lasts `sweepStepCount` steps.
 */
export function createMixGraph(nodes, { tracks, sweepStepCount = SWEEP_STEP_COUNT }) {
  const masterInput = createMaster(nodes);
  const keepAliveSource = nodes.createKeepAliveSource();
  const lanes = Object.fromEntries(tracks.map((track) => [track, createLane(nodes, track)]));
  for (const lane of Object.values(lanes)) {
    keepAliveSource.connect(lane.input);
    lane.output.connect(masterInput);
  }
  const laneOutputs = tracks.map((track) => lanes[track].output);
  const send = createOptionalBranch((_amounts, bpm) =>
    createSend(nodes, { laneOutputs, output: masterInput, bpm })
  );

  let settings = null;
  let sweepCycle = createSweepCycle(DEFAULT_BPM, 0, 0);

  /** Returns a cycle at `bpm` that takes over at `startTime`, with `phase` at that time. */
  function createSweepCycle(bpm, startTime, phase) {
    const periodSeconds = sweepStepCount * getStepSeconds(bpm);
    return { startTime, periodSeconds, originTime: startTime - phase * periodSeconds };
  }

  function applySend({ bpm, lanes: laneSettings }) {
    const amounts = tracks.map((track) => laneSettings[track].reverbDelay);
    if (amounts.some((amount) => amount > 0)) {
      send.activate(amounts, bpm);
    } else {
      send.deactivate(2 * SMOOTHING_SECONDS + getSendTailSeconds(bpm), amounts, bpm);
    }
  }

  return {
    masterInput,
    getLaneInput: (track) => lanes[track].input,

    /**
     * Applies the parts of `nextSettings` (see getMixSettings) that differ from the current ones.
     */
    applySettings(nextSettings) {
      const previousSettings = settings;
      settings = nextSettings;
      const hasChanged = (track, name) =>
        settings.lanes[track][name] !== previousSettings?.lanes[track][name];
      const hasBpmChanged = settings.bpm !== previousSettings?.bpm;
      if (hasBpmChanged) {
        const time = nodes.getChangeTime();
        sweepCycle = createSweepCycle(settings.bpm, time, getCyclePhase(sweepCycle, time));
      }
      for (const track of tracks) {
        const { gain, compDist, filter } = settings.lanes[track];
        if (hasChanged(track, 'gain')) {
          lanes[track].setGain(gain);
        }
        if (hasChanged(track, 'compDist')) {
          lanes[track].setDrive(compDist);
        }
        if (hasChanged(track, 'filter') || hasBpmChanged) {
          lanes[track].setSweep(filter, sweepCycle);
        }
      }
      if (hasBpmChanged || tracks.some((track) => hasChanged(track, 'reverbDelay'))) {
        applySend(settings);
      }
    },

    /** Sets the phase of the sweeps: the timeline is at the fractional `step` at `startTime`. */
    alignSweep(startTime, step) {
      if (settings) {
        sweepCycle = createSweepCycle(settings.bpm, startTime, step / sweepStepCount);
        tracks.forEach((track) => lanes[track].setSweep(settings.lanes[track].filter, sweepCycle));
      }
    },

    /** Discards the reverb and echo tails. The next applySettings call applies every setting. */
    reset() {
      send.remove();
      settings = null;
    },
  };
}
