import { HEADROOM_FACTOR } from '../audioFormat';

/** An odd length puts a point on zero, so that silence stays silent. */
const CURVE_LENGTH = 8193;

/**
 * Returns a getter for the WaveShaperNode curve of `getOutput(level)`, computed on first use.
 * `level` is the input at output scale, from -HEADROOM_FACTOR to HEADROOM_FACTOR.
 */
export function defineCurve(getOutput) {
  let curve = null;
  const getLevel = (index) => ((2 * index) / (CURVE_LENGTH - 1) - 1) * HEADROOM_FACTOR;
  return () => {
    curve ??= new Float32Array(CURVE_LENGTH).map((_, index) => getOutput(getLevel(index)));
    return curve;
  };
}
