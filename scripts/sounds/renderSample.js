import { createEnvelope } from './blocks/envelopes.js';
import { applyHighpass } from './blocks/filters.js';
import { createRandom } from './blocks/noise.js';
import { applyLevel, getFrameCount, getPeak } from './blocks/signals.js';
import { closeLoop, planLoop, snapToLoop } from './loops.js';
import { measureLoudness } from './loudness.js';

const PITCHED_LOUDNESS_LUFS = -18;

/** By row: kick, snare, clap, closed hat, open hat, low tom, high tom, cymbal. */
const PAD_LOUDNESS_LUFS = [-19, -21, -23, -30, -26.5, -21.5, -22, -25];

const MAX_PEAK = 10 ** (-1 / 20);
const DC_CUTOFF_HZ = 18;
const PITCHED_FADE_IN_SECONDS = 0.002;
const PAD_FADE_IN_SECONDS = 0.0005;

/** A sample without a loop fades to silence over this fraction of its duration. */
const FADE_OUT_FRACTION = 0.4;

const MIDDLE_C_HZ = 261.63;

function getFrequency(pitch) {
  return 440 * 2 ** ((pitch - 69) / 12);
}

/**
 * Returns what the synthesis blocks need to know about the sample being rendered. With a `loop`,
 * snapFrequency and periodFrameCount make oscillators and noise repeat with it.
 */
function createNote({ seedText, frequency, durationSeconds, loop }) {
  const frameCount = loop ? loop.frameCount : getFrameCount(durationSeconds);
  const snapFrequency = (hz) => (loop ? snapToLoop(hz, loop) : hz);
  return {
    frequency: snapFrequency(frequency),
    frameCount,
    periodFrameCount: loop ? loop.endFrame - loop.startFrame : frameCount,
    snapFrequency,
    getRandom: createRandom(seedText),
    /** Returns `value` at middle C, multiplied by `factorPerOctave` for each octave above it. */
    scaleByOctave: (value, factorPerOctave) =>
      value * factorPerOctave ** Math.log2(frequency / MIDDLE_C_HZ),
  };
}

function applyFadeOut(signal, durationSeconds) {
  const fadeStartSeconds = durationSeconds * (1 - FADE_OUT_FRACTION);
  return applyLevel(signal, createEnvelope([0, 1], [fadeStartSeconds, 1], [durationSeconds, 0]));
}

function prepareOnset(signal, fadeInSeconds) {
  const fadeIn = createEnvelope([0, 0], [fadeInSeconds, 1]);
  return applyLevel(applyHighpass(signal, DC_CUTOFF_HZ), fadeIn);
}

function normalizeLoudness(signal, targetLufs, sampleName) {
  const normalized = applyLevel(signal, 10 ** ((targetLufs - measureLoudness(signal)) / 20));
  const peak = getPeak(normalized);
  if (!(peak <= MAX_PEAK)) {
    throw new RangeError(`${sampleName} peaks at ${peak} at ${targetLufs} LUFS, over ${MAX_PEAK}`);
  }
  return normalized;
}

/**
 * Returns { signal, loop } for one root of a pitched recipe. A recipe is { name, releaseSeconds,
 * render(note) } with either `durationSeconds`, which is for middle C and shrinks for higher roots,
 * or `loop: { settleSeconds, seconds }`, where every envelope must be constant after settleSeconds.
 */
export function renderPitchedSample(recipe, rootPitch) {
  const seedText = `${recipe.name} ${rootPitch}`;
  const frequency = getFrequency(rootPitch);
  const loop = recipe.loop ? planLoop(recipe.loop, frequency) : null;
  const durationSeconds = recipe.durationSeconds * Math.min(1, (MIDDLE_C_HZ / frequency) ** 0.2);
  const note = createNote({ seedText, frequency, durationSeconds, loop });
  const onset = prepareOnset(recipe.render(note), PITCHED_FADE_IN_SECONDS);
  const signal = loop ? closeLoop(onset, loop) : applyFadeOut(onset, durationSeconds);
  return { signal: normalizeLoudness(signal, PITCHED_LOUDNESS_LUFS, seedText), loop };
}

/**
 * Returns { signal, loop: null } for one row of a kit: { name, pads, applyEffects(note, signal) }.
 * A pad is { durationSeconds, render(note) }, and applyEffects is optional.
 */
export function renderPadSample({ name, pads, applyEffects = (_, signal) => signal }, row) {
  const seedText = `${name} ${row}`;
  const { durationSeconds, render } = pads[row];
  const note = createNote({ seedText, frequency: null, durationSeconds, loop: null });
  const onset = prepareOnset(applyEffects(note, render(note)), PAD_FADE_IN_SECONDS);
  const signal = applyFadeOut(onset, durationSeconds);
  return { signal: normalizeLoudness(signal, PAD_LOUDNESS_LUFS[row], seedText), loop: null };
}
