import { getModulo } from '../../../utils/math';
import { SAMPLE_RATE } from '../audioFormat';
import { SMOOTHING_SECONDS } from './createNodeFactory';

/** The cutoff at the start of a cycle, and at its middle with the full amount. */
const CUTOFF_RANGES_HZ = {
  melody: { max: 9000, min: 350 },
  chords: { max: 7000, min: 220 },
  bass: { max: 3500, min: 120 },
  rhythm: { max: 14000, min: 300 },
};
const RESONANCE_DB = 5;
const CENTS_PER_OCTAVE = 1200;

/** Below this amount the filtered signal is blended with the dry one. */
const FULL_MIX_AMOUNT = 0.15;

/** One cycle from 0 down to -1 and back. Unlike an OscillatorNode, a buffer starts at any phase. */
const WAVETABLE = new Float32Array(512).map(
  (_, index, table) => (Math.cos((2 * Math.PI * index) / table.length) - 1) / 2
);
const WAVETABLE_SECONDS = WAVETABLE.length / SAMPLE_RATE;

/** Returns the phase of `cycle`, { originTime, periodSeconds }, at `time`, from 0 up to 1. */
export function getCyclePhase({ originTime, periodSeconds }, time) {
  return getModulo((time - originTime) / periodSeconds, 1);
}

/** The filter effect: a resonant low-pass that closes and reopens once in each cycle. */
export function createSweep(nodes, track) {
  const { max, min } = CUTOFF_RANGES_HZ[track];
  const filter = nodes.createFilter('lowpass', max, RESONANCE_DB);
  // The native engine always updates a filter once per quantum. This makes other engines match.
  filter.detune.automationRate = 'k-rate';
  const depth = nodes.createGain(0);
  depth.connect(filter.detune);
  const wavetableBuffer = nodes.createBuffer(WAVETABLE);
  let modulator = null;

  function startModulator(cycle) {
    const startTime = Math.max(nodes.getChangeTime(), cycle.startTime, modulator?.startTime ?? 0);
    const source = nodes.createSource(wavetableBuffer, {
      playbackRate: WAVETABLE_SECONDS / cycle.periodSeconds,
      loop: { startFrame: 0, endFrame: WAVETABLE.length },
    });
    source.connect(depth);
    source.start(startTime, getCyclePhase(cycle, startTime) * WAVETABLE_SECONDS);
    modulator?.source.stop(startTime);
    modulator = { source, startTime, cycle };
  }

  /** The source must finish while it is still connected, or the native engine never frees it. */
  function stopModulator() {
    modulator.source.stop(nodes.getChangeTime() + SMOOTHING_SECONDS);
    modulator.cycle = null;
  }

  return {
    inputs: [filter],
    output: filter,
    update(amount, cycle) {
      if (amount === 0) {
        stopModulator();
      } else if (cycle !== modulator?.cycle) {
        startModulator(cycle);
      }
      nodes.smoothParam(depth.gain, Math.sqrt(amount) * Math.log2(max / min) * CENTS_PER_OCTAVE);
      return { wetMix: Math.min(amount / FULL_MIX_AMOUNT, 1), makeupGain: 1 };
    },
  };
}
