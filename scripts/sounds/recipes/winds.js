import {
  createAttack,
  createEnvelope,
  createGlide,
  createLfo,
  createScoop,
  createVibrato,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyLowpass, applyResonances, applySteepLowpass } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { createWaveform, renderEnsemble, renderOscillator } from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

export const FLUTE = {
  name: 'Flute',
  loop: { settleSeconds: 0.45, seconds: 0.8 },
  releaseSeconds: 0.22,
  render(note) {
    const overtoneLevel = note.scaleByOctave(1, 0.82);
    const overtones = [0.62, 0.3, 0.11, 0.06, 0.02].map((level) => level * overtoneLevel);
    const tone = renderOscillator(note, {
      waveform: createWaveform(1, ...overtones),
      bend: createVibrato(note, { hz: 5, cents: 9, onsetSeconds: 0.45 }),
      level: multiplyControls(createAttack(0.05), createLfo(note, { hz: 5, depth: 0.1 })),
    });
    const breath = renderNoise(note, {
      lowHz: note.frequency,
      highHz: 6500,
      level: createEnvelope([0, 0], [0.012, 0.2], [0.11, 0.04]),
    });
    const tube = [{ hz: 2 * note.frequency, q: 14, level: 3 }];
    return mixSignals(tone, applyResonances(breath, tube));
  },
};

/** A cylinder closed at one end, which leaves mostly odd harmonics. */
export const CLARINET = {
  name: 'Clarinet',
  loop: { settleSeconds: 0.2, seconds: 0.7 },
  releaseSeconds: 0.16,
  render(note) {
    const reed = renderOscillator(note, {
      waveform: createWaveform(1, 0.04, 0.75, 0.08, 0.5, 0.14, 0.22, 0.08, 0.1, 0.05, 0.04, 0.02),
      bend: createScoop(-14, 0.06),
      level: multiplyControls(createAttack(0.03), createLfo(note, { hz: 1.4, depth: 0.04 })),
    });
    const breath = renderNoise(note, { lowHz: 1200, highHz: 4500, level: 0.014 });
    const cutoff = createGlide(note.frequency, note.scaleByOctave(3000, 1.3), 0.15);
    return applyLowpass(mixSignals(reed, breath), cutoff);
  },
};

/** Brass brightens as it gets louder, so the filter opens with the attack and overshoots. */
function shapeBrass(note, lips, { attackSeconds, cutoffHz, bell }) {
  const cutoff = createEnvelope(
    [0, note.frequency],
    [attackSeconds, cutoffHz * 1.5],
    [0.25, cutoffHz]
  );
  const level = createEnvelope([0, 0], [attackSeconds / 2, 1], [0.25, 0.8]);
  return applyLevel(applyResonances(applySteepLowpass(lips, cutoff), [bell], 0.5), level);
}

export const TRUMPET = {
  name: 'Trumpet',
  loop: { settleSeconds: 0.5, seconds: 0.55 },
  releaseSeconds: 0.14,
  render(note) {
    const vibrato = createVibrato(note, { hz: 5.5, cents: 8, onsetSeconds: 0.5 });
    const lips = renderOscillator(note, {
      waveform: (harmonic) => harmonic ** -0.65,
      bend: multiplyControls(createScoop(-55, 0.06), vibrato),
      hasRandomPhases: true,
    });
    return shapeBrass(note, lips, {
      attackSeconds: 0.045,
      cutoffHz: note.scaleByOctave(3200, 1.2),
      bell: { hz: 1300, q: 1.6, level: 1.6 },
    });
  },
};

export const BRASS = {
  name: 'Brass',
  loop: { settleSeconds: 0.3, seconds: 1 },
  releaseSeconds: 0.2,
  render(note) {
    const lips = renderEnsemble(note, {
      waveform: (harmonic) => harmonic ** -0.8,
      detuneCents: [6],
      sideLevel: 0.3,
      createBend: () => createScoop(-30 - 40 * note.getRandom(), 0.07),
    });
    return shapeBrass(note, lips, {
      attackSeconds: 0.06,
      cutoffHz: note.scaleByOctave(2500, 1.25),
      bell: { hz: 950, q: 1.4, level: 1.2 },
    });
  },
};

export const TUBA = {
  name: 'Tuba',
  loop: { settleSeconds: 0.3, seconds: 0.6 },
  releaseSeconds: 0.16,
  render(note) {
    const lips = renderOscillator(note, {
      waveform: (harmonic) => harmonic ** -0.45,
      bend: createScoop(-70, 0.07),
      level: createLfo(note, { hz: 3.3, depth: 0.04 }),
    });
    return shapeBrass(note, lips, {
      attackSeconds: 0.055,
      cutoffHz: note.scaleByOctave(950, 1.3),
      bell: { hz: 330, q: 1.3, level: 1.2 },
    });
  },
};

/** Stopped pipes: odd harmonics, a hard puff of air, and breath that rings in the pipe. */
export const PAN_PIPES = {
  name: 'Pan pipes',
  loop: { settleSeconds: 0.35, seconds: 1 },
  releaseSeconds: 0.4,
  render(note) {
    const tone = renderOscillator(note, {
      waveform: createWaveform(1, 0.04, note.scaleByOctave(0.32, 0.7), 0.02, 0.09, 0, 0.025),
      bend: createVibrato(note, { hz: 4.5, cents: 6, onsetSeconds: 0.35 }),
      level: createEnvelope([0, 0], [0.05, 1], [0.3, 0.72]),
    });
    const breath = renderNoise(note, {
      lowHz: 500,
      highHz: 5000,
      level: createEnvelope([0, 0], [0.01, 0.3], [0.14, 0.04]),
    });
    const pipe = [3, 5, 7].map((harmonic) => ({ hz: harmonic * note.frequency, q: 18, level: 4 }));
    return mixSignals(tone, applyResonances(breath, pipe, 0.7));
  },
};
