import { evaluateControl, TWO_PI } from './signals.js';

const RATIO_PER_CENT = Math.LN2 / 1200;
const VIBRATO_DELAY_SECONDS = 0.12;

/** An exponential decay that falls by 60 dB in `seconds`. */
export function createDecay(peak, seconds) {
  return (time) => peak * 1000 ** (-time / seconds);
}

/**
 * Moves quickly away from `from` and rests on `to` after `seconds`. Unlike createDecay it does
 * arrive, so it suits the part of a sound that precedes its loop.
 */
export function createGlide(from, to, seconds) {
  return (time) => to + (from - to) * Math.max(0, 1 - time / seconds) ** 3;
}

/** Eases through the [time, value] `points`, the first at time 0, and holds the last value. */
export function createEnvelope(...points) {
  return (time) => {
    const endIndex = points.findIndex((point) => point[0] > time);
    if (endIndex === -1) {
      return points.at(-1)[1];
    }
    const [startTime, startValue] = points[endIndex - 1];
    const [endTime, endValue] = points[endIndex];
    const progress = (time - startTime) / (endTime - startTime);
    return startValue + ((endValue - startValue) * (1 - Math.cos(Math.PI * progress))) / 2;
  };
}

/** Rises from 0 to 1 in `seconds`. */
export function createAttack(seconds) {
  return createEnvelope([0, 0], [seconds, 1]);
}

export function multiplyControls(...controls) {
  return (time) =>
    controls.reduce((product, control) => product * evaluateControl(control, time), 1);
}

/** A factor that swings from 1 - `depth` to 1 + `depth`. `phase` is in cycles. */
export function createLfo(note, { hz, depth, phase = 0 }) {
  const frequency = note.snapFrequency(hz);
  return (time) => 1 + evaluateControl(depth, time) * Math.sin(TWO_PI * (frequency * time + phase));
}

/** A pitch bend of ±`cents` that starts straight and is at full depth after `onsetSeconds`. */
export function createVibrato(note, { hz, cents, onsetSeconds }) {
  const depth = createEnvelope(
    [0, 0],
    [VIBRATO_DELAY_SECONDS, 0],
    [onsetSeconds, cents * RATIO_PER_CENT]
  );
  return createLfo(note, { hz, depth });
}

/** A pitch bend that starts `cents` away from the note and reaches it after `seconds`. */
export function createScoop(cents, seconds) {
  return createGlide(2 ** (cents / 1200), 1, seconds);
}
