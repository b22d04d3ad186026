import { createCompressor, defineCompressorCurve } from './createCompressor';
import { defineCurve } from './curves';

const STEREO_CHANNEL_COUNT = 2;
const LIMITER_ENVELOPE_CUTOFF_HZ = 20;
const CLIPPER_KNEE = 0.7;
const CLIPPER_CEILING = 0.97;

const getLimiterCurve = defineCompressorCurve({ threshold: 0.26, ratio: 20 });

/** Linear up to the knee, then approaches the ceiling. Its output is at full scale. */
const getClipperCurve = defineCurve((level) => {
  const excess = Math.abs(level) - CLIPPER_KNEE;
  const range = CLIPPER_CEILING - CLIPPER_KNEE;
  return excess <= 0
    ? level
    : Math.sign(level) * (CLIPPER_KNEE + range * Math.tanh(excess / range));
});

/** Connects a limiter and a soft clipper to the destination, and returns their stereo input. */
export function createMaster(nodes) {
  const input = nodes.createGain(1, STEREO_CHANNEL_COUNT);
  const limiter = createCompressor(nodes, {
    curve: getLimiterCurve(),
    envelopeCutoffHz: LIMITER_ENVELOPE_CUTOFF_HZ,
    channelCount: STEREO_CHANNEL_COUNT,
  });
  limiter.inputs.forEach((limiterInput) => input.connect(limiterInput));
  limiter.output.connect(nodes.createShaper(getClipperCurve())).connect(nodes.context.destination);
  return input;
}
