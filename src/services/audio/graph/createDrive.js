import { HEADROOM_FACTOR } from '../audioFormat';
import { createCompressor, defineCompressorCurve } from './createCompressor';
import { defineCurve } from './curves';

/** Below this amount the compressed signal is blended with the dry one. */
const FULL_MIX_AMOUNT = 0.35;
const ENVELOPE_CUTOFF_HZ = 45;
const MIN_DRIVE = 7;
const MAX_DRIVE = 40;

/** The RMS level of a typical lane before and after the compressor. They set the makeup gain. */
const REFERENCE_LEVEL = 0.068;
const COMPRESSED_REFERENCE_LEVEL = 0.044;

/** Saturation removes the peaks of accents, so the full amount needs this much more level. */
const FULL_AMOUNT_BOOST = 0.4;

const getCompressorCurve = defineCompressorCurve({ threshold: 0.03, ratio: 3 });
const getSaturatorCurve = defineCurve((level) => Math.tanh(level) / HEADROOM_FACTOR);

/**
 * The compDist effect: low amounts compress, and high amounts also saturate, at a steady loudness.
 */
export function createDrive(nodes) {
  const compressor = createCompressor(nodes, {
    curve: getCompressorCurve(),
    envelopeCutoffHz: ENVELOPE_CUTOFF_HZ,
  });
  const driveGain = nodes.createGain(MIN_DRIVE);
  const output = compressor.output
    .connect(driveGain)
    .connect(nodes.createShaper(getSaturatorCurve()));

  return {
    inputs: compressor.inputs,
    output,
    update(amount) {
      const drive = MIN_DRIVE * (MAX_DRIVE / MIN_DRIVE) ** (amount ** 1.5);
      const outputLevel = REFERENCE_LEVEL * (1 + FULL_AMOUNT_BOOST * amount);
      nodes.smoothParam(driveGain.gain, drive);
      return {
        wetMix: Math.min(amount / FULL_MIX_AMOUNT, 1),
        makeupGain: outputLevel / Math.tanh(drive * COMPRESSED_REFERENCE_LEVEL),
      };
    },
  };
}
