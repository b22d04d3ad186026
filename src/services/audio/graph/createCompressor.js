import { defineCurve } from './curves';

const RECTIFIER_CURVE = Float32Array.of(1, 0, 1);
const CRITICALLY_DAMPED_Q_DB = -6;

/**
 * Returns a getter for a curve from the mean absolute level to the change of gain: 0 up to
 * `threshold`, and toward -1 above it.
 */
export function defineCompressorCurve({ threshold, ratio }) {
  return defineCurve((level) => Math.max(level / threshold, 1) ** (1 / ratio - 1) - 1);
}

/**
 * The native engine has no DynamicsCompressorNode, so an envelope follower drives a gain. A higher
 * `envelopeCutoffHz` reacts sooner and distorts bass more. Connect the signal to each of `inputs`.
 */
export function createCompressor(nodes, { curve, envelopeCutoffHz, channelCount = 1 }) {
  const amplifier = nodes.createGain(1, channelCount);
  const sidechain = nodes.createGain();
  sidechain
    .connect(nodes.createShaper(RECTIFIER_CURVE))
    .connect(nodes.createFilter('lowpass', envelopeCutoffHz, CRITICALLY_DAMPED_Q_DB))
    .connect(nodes.createShaper(curve))
    .connect(amplifier.gain);
  return { inputs: [amplifier, sidechain], output: amplifier };
}
