import { applyRoom, applySaturation } from '../blocks/effects.js';
import {
  createDecay,
  createEnvelope,
  createGlide,
  createLfo,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyLowpass, applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderFm } from '../blocks/oscillators.js';
import { renderModes, renderString } from '../blocks/resonators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

export const ELECTRIC_PIANO = {
  name: 'Electric piano',
  durationSeconds: 2.2,
  releaseSeconds: 0.65,
  render(note) {
    const seconds = note.scaleByOctave(5, 0.78);
    const body = renderFm(note, {
      ratio: 1,
      index: multiplyControls(note.scaleByOctave(1.5, 0.72), createGlide(1.25, 0.4, 0.9)),
      level: createDecay(1, seconds),
    });
    const tine = renderModes(note, [
      [4, 0.14, 0.9],
      [7.02, note.scaleByOctave(0.14, 0.6), 0.35],
      [14.1, note.scaleByOctave(0.07, 0.5), 0.14],
    ]);
    const hammer = renderNoise(note, { lowHz: 300, highHz: 2000, level: createDecay(0.1, 0.03) });
    return mixSignals(body, tine, hammer);
  },
};

/** Three strings: one carries the loud prompt sound, and two detuned ones the long aftersound. */
function renderPiano(note, { hammerHz, unisonCents }) {
  const seconds = note.scaleByOctave(9, 0.66);
  const string = {
    position: 0.122,
    rolloff: Math.max(1.15, note.scaleByOctave(1.5, 1.18)),
    dampingHz: 2200,
    stiffness: note.scaleByOctave(0.00032, 2.4),
  };
  const strings = mixSignals(
    renderString(note, { ...string, seconds: seconds / 4 }),
    renderString(note, { ...string, seconds, cents: -unisonCents, level: 0.35 }),
    renderString(note, { ...string, seconds, cents: unisonCents, level: 0.25 })
  );
  const knock = renderNoise(note, { lowHz: 90, highHz: 900, level: createDecay(0.22, 0.09) });
  const soundboard = [
    { hz: 210, q: 2, level: 0.4 },
    { hz: 540, q: 3, level: 0.5 },
    { hz: 1300, q: 3, level: 0.35 },
  ];
  const struck = applyLowpass(mixSignals(strings, knock), note.scaleByOctave(hammerHz, 1.3));
  return applyRoom(note, applyResonances(struck, soundboard), { seconds: 0.5, level: 0.16 });
}

export const PIANO = {
  name: 'Piano',
  durationSeconds: 2.2,
  releaseSeconds: 0.5,
  render: (note) => renderPiano(note, { hammerHz: 3600, unisonCents: 1.2 }),
};

export const GRAND_PIANO = {
  name: 'Grand piano',
  durationSeconds: 2.5,
  releaseSeconds: 0.5,
  render: (note) => renderPiano(note, { hammerHz: 2500, unisonCents: 0.8 }),
};

/** A reed piano: the pickup distorts the loud start of the note, and the amplifier has tremolo. */
export const MELLOW_KEYS = {
  name: 'Mellow keys',
  durationSeconds: 2.5,
  releaseSeconds: 0.4,
  render(note) {
    const reed = renderFm(note, {
      ratio: 2,
      index: createDecay(note.scaleByOctave(1, 0.7), 5),
      level: createDecay(1, note.scaleByOctave(6, 0.8)),
    });
    const pickup = applyLowpass(applySaturation(reed, 1.6, 0.5), note.scaleByOctave(2200, 1.4));
    return applyLevel(pickup, createLfo(note, { hz: 4.6, depth: 0.16, phase: 0.25 }));
  },
};

/** A clavinet: a string struck near its end, through a closing wah filter. */
export const FUNKY_KEYS = {
  name: 'Funky keys',
  durationSeconds: 1.3,
  releaseSeconds: 0.08,
  render(note) {
    const string = renderString(note, {
      position: 0.07,
      rolloff: 1.15,
      seconds: 2.6,
      dampingHz: 4000,
      stiffness: 0.00003,
    });
    const wah = { hz: createEnvelope([0, 900], [0.035, 2600], [0.3, 1000]), q: 3.5, level: 2.2 };
    return applySaturation(applyResonances(string, [wah], 0.6), 1.3);
  },
};
