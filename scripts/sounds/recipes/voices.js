import {
  createAttack,
  createEnvelope,
  createGlide,
  createLfo,
  createScoop,
  createVibrato,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderEnsemble, renderOscillator } from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

const GLOTTAL_PULSE = (harmonic) => harmonic ** -1.3;

const VOWEL_AH = [
  { hz: 760, q: 5, level: 1.6 },
  { hz: 1150, q: 7, level: 1.3 },
  { hz: 2800, q: 12, level: 1 },
  { hz: 3500, q: 12, level: 0.6 },
];

/** Opens from "oo" to "oh". A singer raises the first formant to stay above the note. */
function createOpeningVowel(note) {
  const getFormant = (hz) => Math.max(hz, 1.1 * note.frequency);
  return [
    { hz: createGlide(getFormant(320), getFormant(500), 0.25), q: 4, level: 1 },
    { hz: createGlide(700, 920, 0.25), q: 6, level: 1.1 },
    { hz: 2850, q: 7, level: 1 },
    { hz: 3800, q: 12, level: 0.3 },
  ];
}

export const VOICE = {
  name: 'Voice',
  loop: { settleSeconds: 0.45, seconds: 0.92 },
  releaseSeconds: 0.28,
  render(note) {
    const vibrato = createVibrato(note, { hz: 5.4, cents: 26, onsetSeconds: 0.45 });
    const jitter = createLfo(note, { hz: 13, depth: 0.001 });
    const glottis = renderOscillator(note, {
      waveform: GLOTTAL_PULSE,
      bend: multiplyControls(createScoop(-70, 0.1), vibrato, jitter),
    });
    const breath = renderNoise(note, { lowHz: 900, highHz: 6000, level: 0.05 });
    const vowel = applyResonances(mixSignals(glottis, breath), createOpeningVowel(note), 0.12);
    return applyLevel(vowel, createAttack(0.045));
  },
};

export const CHOIR = {
  name: 'Choir',
  loop: { settleSeconds: 0.35, seconds: 1.4 },
  releaseSeconds: 0.75,
  render(note) {
    const singers = renderEnsemble(note, {
      waveform: GLOTTAL_PULSE,
      detuneCents: [5, 11],
      sideLevel: 0.3,
      createBend: () =>
        createVibrato(note, { hz: 4.2 + 2.2 * note.getRandom(), cents: 15, onsetSeconds: 0.3 }),
    });
    const breath = renderNoise(note, { lowHz: 600, highHz: 6000, level: 0.05 });
    const chest = { hz: note.frequency, q: 2, level: 0.25 };
    const vowel = applyResonances(mixSignals(singers, breath), [chest, ...VOWEL_AH], 0);
    return applyLevel(vowel, createEnvelope([0, 0], [0.07, 0.65], [0.3, 1]));
  },
};
