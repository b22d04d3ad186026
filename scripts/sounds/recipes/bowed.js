import {
  createEnvelope,
  createGlide,
  createLfo,
  createScoop,
  createVibrato,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyLowpass, applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderEnsemble, renderOscillator, SAWTOOTH } from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

// A bowed string is close to a sawtooth. Vibrato moves its harmonics across the body's resonances.

const VIOLIN_BODY = [
  { hz: 285, q: 5, level: 0.8 },
  { hz: 490, q: 4, level: 1 },
  { hz: 1050, q: 6, level: 0.7 },
  { hz: 2300, q: 6, level: 1.5 },
  { hz: 3200, q: 7, level: 1.3 },
  { hz: 4400, q: 6, level: 0.6 },
];

const CELLO_BODY = [
  { hz: 105, q: 4, level: 0.6 },
  { hz: 195, q: 5, level: 1.2 },
  { hz: 410, q: 6, level: 1.1 },
  { hz: 900, q: 6, level: 1 },
  { hz: 1550, q: 5, level: 1.5 },
  { hz: 2300, q: 6, level: 0.8 },
];

function renderSoloString(note, { body, vibratoCents, cutoffHz }) {
  const vibrato = createVibrato(note, { hz: 5.7, cents: vibratoCents, onsetSeconds: 0.4 });
  const string = renderOscillator(note, {
    waveform: SAWTOOTH,
    bend: multiplyControls(createScoop(-18, 0.07), vibrato),
    level: multiplyControls(
      createEnvelope([0, 0], [0.05, 0.75], [0.3, 1]),
      createLfo(note, { hz: 1.2, depth: 0.05 })
    ),
  });
  const bow = renderNoise(note, {
    lowHz: 900,
    highHz: 6000,
    level: createEnvelope([0, 0], [0.015, 0.09], [0.12, 0.025]),
  });
  return applyLowpass(applyResonances(mixSignals(string, bow), body, 0.4), cutoffHz);
}

export const VIOLIN = {
  name: 'Violin',
  loop: { settleSeconds: 0.4, seconds: 0.87 },
  releaseSeconds: 0.3,
  render: (note) => renderSoloString(note, { body: VIOLIN_BODY, vibratoCents: 17, cutoffHz: 5500 }),
};

export const CELLO = {
  name: 'Cello',
  loop: { settleSeconds: 0.4, seconds: 0.87 },
  releaseSeconds: 0.26,
  render: (note) => renderSoloString(note, { body: CELLO_BODY, vibratoCents: 13, cutoffHz: 3200 }),
};

export const STRINGS = {
  name: 'Strings',
  loop: { settleSeconds: 0.4, seconds: 1.4 },
  releaseSeconds: 0.75,
  render(note) {
    const section = renderEnsemble(note, {
      waveform: SAWTOOTH,
      detuneCents: [4, 9],
      sideLevel: 0.3,
      createBend: () =>
        createVibrato(note, { hz: 4.4 + 2.4 * note.getRandom(), cents: 10, onsetSeconds: 0.3 }),
    });
    const bows = renderNoise(note, { lowHz: 1500, highHz: 6000, level: 0.02 });
    const body = applyResonances(mixSignals(section, bows), VIOLIN_BODY, 0.7);
    const level = createEnvelope([0, 0], [0.06, 0.6], [0.35, 1]);
    return applyLevel(applyLowpass(body, createGlide(1500, 4500, 0.4)), level);
  },
};
