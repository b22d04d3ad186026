import { applyHighpass, applySteepLowpass } from './filters.js';
import { applyLevel, createSignal, normalizePower } from './signals.js';

/** Returns a generator of numbers from 0 up to 1 (Park–Miller) that `seedText` determines. */
export function createRandom(seedText) {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48271;
  let state = [...seedText].reduce(
    (hash, character) => (hash * multiplier + character.codePointAt(0)) % modulus,
    1
  );
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

/** Noise from `lowHz` to `highHz`. It repeats with the note's loop, if the note has one. */
export function renderNoise(note, { lowHz, highHz, level = 1 }) {
  const period = createSignal(note.periodFrameCount, () => 2 * note.getRandom() - 1);
  const whiteNoise = createSignal(note.frameCount, (_, frame) => period[frame % period.length]);
  const band = applySteepLowpass(applyHighpass(whiteNoise, lowHz), highHz);
  return applyLevel(normalizePower(band), level);
}
