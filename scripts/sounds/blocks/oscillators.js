import { createLfo, multiplyControls } from './envelopes.js';
import {
  applyLevel,
  createSignal,
  evaluateControl,
  mixSignals,
  normalizePower,
  SAMPLE_RATE,
  TWO_PI,
} from './signals.js';

/** Partials stop here, so that none aliases when the engine transposes a sample upward. */
export const MAX_PARTIAL_HZ = 13000;

const WAVETABLE_LENGTH = 4096;
const ENSEMBLE_DRIFT_DEPTH = 0.0015;

/** Detuned voices keep only this much of their fundamental, so that the level does not pump. */
const ENSEMBLE_FUNDAMENTAL_LEVEL = 0.3;

// A waveform is a function from a harmonic number, counted from 1, to that harmonic's amplitude.
export const SINE = (harmonic) => (harmonic === 1 ? 1 : 0);
export const SAWTOOTH = (harmonic) => 1 / harmonic;
export const SQUARE = (harmonic) => (harmonic % 2) / harmonic;
export const TRIANGLE = (harmonic) => Math.sin((Math.PI * harmonic) / 2) / harmonic ** 2;

/** `width` is the duty cycle, from 0 to 1. */
export function createPulse(width) {
  return (harmonic) => Math.sin(Math.PI * harmonic * width) / harmonic;
}

/** Returns the waveform with the listed `amplitudes`, from the fundamental up. */
export function createWaveform(...amplitudes) {
  return (harmonic) => amplitudes[harmonic - 1] ?? 0;
}

/** Returns one band-limited cycle, and its first value again for interpolation. */
function createWavetable(waveform, frequency, getPhase) {
  const table = new Float64Array(WAVETABLE_LENGTH + 1);
  for (let harmonic = 1; harmonic * frequency < MAX_PARTIAL_HZ; harmonic += 1) {
    const amplitude = waveform(harmonic);
    const phase = getPhase();
    for (let index = 0; index < table.length; index += 1) {
      table[index] +=
        amplitude * Math.sin(TWO_PI * ((harmonic * index) / WAVETABLE_LENGTH + phase));
    }
  }
  return normalizePower(table);
}

/** Returns the phase of each frame, in cycles. `bend` is a control that multiplies `frequency`. */
function renderPhase(note, frequency, bend) {
  let nextPhase = 0;
  return createSignal(note.frameCount, (time) => {
    const phase = nextPhase;
    nextPhase += (frequency * evaluateControl(bend, time)) / SAMPLE_RATE;
    return phase;
  });
}

/**
 * A band-limited oscillator. `hasRandomPhases` gives each harmonic its own phase, so that the
 * harmonics of detuned oscillators do not all cancel at the same moment.
 */
export function renderOscillator(
  note,
  { waveform, hz = note.frequency, bend = 1, level = 1, hasRandomPhases = false }
) {
  const frequency = note.snapFrequency(hz);
  const table = createWavetable(waveform, frequency, hasRandomPhases ? note.getRandom : () => 0);
  const signal = renderPhase(note, frequency, bend).map((phase) => {
    const position = (phase % 1) * WAVETABLE_LENGTH;
    const index = Math.floor(position);
    return table[index] + (table[index + 1] - table[index]) * (position - index);
  });
  return applyLevel(signal, level);
}

/** Returns the frequencies `cents` under and over the note, at least one loop cycle away. */
export function getDetunedPair(note, cents) {
  const offset = note.snapFrequency(note.frequency * (2 ** (cents / 1200) - 1));
  return [note.frequency - offset, note.frequency + offset];
}

/**
 * One oscillator on the note, and a drifting pair at `sideLevel` for each of `detuneCents`.
 * `createBend()` is called once per oscillator, so each can have its own vibrato.
 */
export function renderEnsemble(note, { waveform, detuneCents, sideLevel, createBend = () => 1 }) {
  const sideWaveform = (harmonic) =>
    waveform(harmonic) * (harmonic === 1 ? ENSEMBLE_FUNDAMENTAL_LEVEL : 1);
  const sideVoices = detuneCents
    .flatMap((cents) => getDetunedPair(note, cents))
    .map((hz) => {
      const drift = createLfo(note, {
        hz: 1 + 2 * note.getRandom(),
        depth: ENSEMBLE_DRIFT_DEPTH,
        phase: note.getRandom(),
      });
      const bend = multiplyControls(drift, createBend());
      return renderOscillator(note, {
        waveform: sideWaveform,
        hz,
        bend,
        level: sideLevel,
        hasRandomPhases: true,
      });
    });
  const centerVoice = renderOscillator(note, {
    waveform,
    bend: createBend(),
    hasRandomPhases: true,
  });
  return normalizePower(mixSignals(centerVoice, ...sideVoices));
}

/**
 * A sine whose phase another sine modulates, at `ratio` times its frequency and by `index`
 * radians. The index is capped by Carson's rule, which keeps sidebands under MAX_PARTIAL_HZ.
 */
export function renderFm(note, { ratio, index, hz = note.frequency, bend = 1, level = 1 }) {
  const frequency = note.snapFrequency(hz);
  const maxIndex = Math.max(0, (MAX_PARTIAL_HZ - frequency) / (ratio * frequency) - 1);
  const phases = renderPhase(note, frequency, bend);
  const signal = createSignal(note.frameCount, (time, frame) => {
    const angle = TWO_PI * phases[frame];
    const cappedIndex = Math.min(evaluateControl(index, time), maxIndex);
    return Math.sin(angle + cappedIndex * Math.sin(ratio * angle));
  });
  return applyLevel(signal, level);
}
