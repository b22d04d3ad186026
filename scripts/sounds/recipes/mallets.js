import { createAttack, createDecay, createLfo } from '../blocks/envelopes.js';
import { renderNoise } from '../blocks/noise.js';
import { renderFm } from '../blocks/oscillators.js';
import { renderModes, renderPlate } from '../blocks/resonators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

/** Rosewood bars, undercut so that their first overtones are near 4 and 10 times the note. */
export const MARIMBA = {
  name: 'Marimba',
  durationSeconds: 1.3,
  releaseSeconds: 0.9,
  render(note) {
    const seconds = note.scaleByOctave(1.9, 0.8);
    const bar = renderModes(note, [
      [1, 1, seconds],
      [3.99, note.scaleByOctave(0.55, 0.65), seconds / 4],
      [9.9, note.scaleByOctave(0.2, 0.5), seconds / 12],
    ]);
    const mallet = renderNoise(note, { lowHz: 250, highHz: 1500, level: createDecay(0.3, 0.035) });
    return mixSignals(bar, mallet);
  },
};

/** A steel tongue, with a cantilever's inharmonic overtones, on a wooden box. */
export const KALIMBA = {
  name: 'Kalimba',
  durationSeconds: 1.6,
  releaseSeconds: 1.1,
  render(note) {
    const seconds = note.scaleByOctave(2.6, 0.8);
    const tongue = renderModes(note, [
      [1, 1, seconds],
      [2, 0.1, seconds / 2],
      [3, 0.04, seconds / 3],
      [5.9, 0.5, 0.22],
      [16.4, 0.14, 0.06],
    ]);
    const box = renderNoise(note, { lowHz: 160, highHz: 420, level: createDecay(0.45, 0.1) });
    const thumb = renderNoise(note, { lowHz: 2500, highHz: 7000, level: createDecay(0.1, 0.015) });
    return mixSignals(tongue, box, thumb);
  },
};

/** Two comb teeth, slightly apart in pitch, and the tick of the pin that plucks them. */
export const MUSIC_BOX = {
  name: 'Music box',
  durationSeconds: 2,
  releaseSeconds: 1.4,
  render(note) {
    const seconds = note.scaleByOctave(3.4, 0.85);
    const teeth = renderModes(note, [
      [0.9995, 0.7, seconds],
      [1.002, 0.2, seconds],
      [2, 0.75, seconds * 0.8],
      [4.01, 0.3, seconds / 2],
      [6.27, 0.4, seconds / 4],
      [12.5, 0.2, 0.4],
      [17.55, 0.14, 0.2],
    ]);
    const pin = renderNoise(note, { lowHz: 4000, highHz: 11000, level: createDecay(0.3, 0.012) });
    return mixSignals(teeth, pin);
  },
};

export const BELLS = {
  name: 'Bells',
  durationSeconds: 2.4,
  releaseSeconds: 1.6,
  render(note) {
    const seconds = note.scaleByOctave(5, 0.85);
    const strike = renderFm(note, {
      ratio: 3.5,
      index: createDecay(1.7, 5),
      level: createDecay(0.8, seconds * 0.7),
    });
    const hum = renderModes(note, [
      [1, 0.5, seconds],
      [2, 0.3, seconds],
      [2.006, 0.16, seconds],
      [2.76, 0.3, seconds / 3],
      [3.01, 0.2, seconds / 2],
      [5.4, 0.2, seconds / 5],
    ]);
    return mixSignals(strike, hum);
  },
};

/** The pan's tuned octave and twelfth swell just after the strike, fed by the fundamental. */
export const STEEL_DRUM = {
  name: 'Steel drum',
  durationSeconds: 1.3,
  releaseSeconds: 0.8,
  render(note) {
    const seconds = note.scaleByOctave(2.2, 0.85);
    const fundamental = renderModes(note, [[1, 1, seconds]]);
    const overtones = renderModes(note, [
      [2, 1.1, seconds * 0.8],
      [2.012, 0.35, seconds * 0.7],
      [2.99, 0.6, seconds / 2],
      [4.02, 0.35, seconds / 2.5],
      [5.05, 0.16, seconds / 3],
      [6.1, 0.1, seconds / 4],
    ]);
    const skirt = renderPlate(note, { lowHz: 900, highHz: 5000, modeCount: 24, seconds: 0.25 });
    return mixSignals(
      fundamental,
      applyLevel(overtones, createAttack(0.045)),
      applyLevel(skirt, 0.2)
    );
  },
};

/** Aluminium bars, and the tremolo of the rotating discs in their resonators. */
export const VIBRAPHONE = {
  name: 'Vibraphone',
  durationSeconds: 2.5,
  releaseSeconds: 0.9,
  render(note) {
    const seconds = note.scaleByOctave(6, 0.8);
    const bar = renderModes(note, [
      [1, 1, seconds],
      [4, note.scaleByOctave(0.42, 0.6), seconds / 2.5],
      [10.05, note.scaleByOctave(0.12, 0.5), seconds / 9],
    ]);
    const mallet = renderNoise(note, { lowHz: 300, highHz: 1400, level: createDecay(0.1, 0.025) });
    const tremolo = createLfo(note, { hz: 5.2, depth: 0.28, phase: 0.25 });
    return mixSignals(applyLevel(bar, tremolo), mallet);
  },
};
