import { applyRoom } from '../blocks/effects.js';
import { createAttack, createDecay } from '../blocks/envelopes.js';
import { applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderString } from '../blocks/resonators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

const GUITAR_BODY = [
  { hz: 104, q: 7, level: 0.9 },
  { hz: 205, q: 6, level: 1.2 },
  { hz: 410, q: 5, level: 0.8 },
  { hz: 980, q: 4, level: 0.4 },
  { hz: 2600, q: 2, level: 0.7 },
];

/** Plucked near the middle with the pad of a finger, so the even harmonics are weak. */
export const HARP = {
  name: 'Harp',
  durationSeconds: 2,
  releaseSeconds: 1.4,
  render(note) {
    const string = renderString(note, {
      position: 0.44,
      rolloff: 1.5,
      seconds: note.scaleByOctave(4.2, 0.9),
      dampingHz: 1700,
    });
    const plucked = applyLevel(string, createAttack(0.005));
    return applyRoom(note, plucked, { seconds: 0.7, level: 0.22 });
  },
};

/** Nylon strings, plucked with a fingernail. */
export const GUITAR = {
  name: 'Guitar',
  durationSeconds: 1.8,
  releaseSeconds: 0.4,
  render(note) {
    const string = renderString(note, {
      position: 0.15,
      rolloff: 1.25,
      seconds: note.scaleByOctave(3, 0.9),
      dampingHz: 2400,
      stiffness: 0.00002,
    });
    const nail = renderNoise(note, { lowHz: 90, highHz: 3500, level: createDecay(0.4, 0.03) });
    return applyResonances(mixSignals(string, nail), GUITAR_BODY);
  },
};

/** A course of two steel strings, played with a pick. */
export const FOLK_GUITAR = {
  name: 'Folk guitar',
  durationSeconds: 2.2,
  releaseSeconds: 0.4,
  render(note) {
    const string = {
      position: 0.14,
      rolloff: note.scaleByOctave(1.2, 1.1),
      seconds: note.scaleByOctave(4, 0.85),
      dampingHz: 3800,
      stiffness: 0.00004,
    };
    const course = mixSignals(
      renderString(note, { ...string, cents: -1 }),
      renderString(note, { ...string, cents: 3, position: 0.22, level: 0.4 })
    );
    const pick = renderNoise(note, { lowHz: 1500, highHz: 8000, level: createDecay(0.5, 0.025) });
    return applyResonances(mixSignals(course, pick), GUITAR_BODY);
  },
};
