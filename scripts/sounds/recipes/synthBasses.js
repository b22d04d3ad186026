import { applySaturation } from '../blocks/effects.js';
import {
  createAttack,
  createDecay,
  createGlide,
  createLfo,
  createScoop,
  multiplyControls,
} from '../blocks/envelopes.js';
import {
  applyBandpass,
  applyLowpass,
  applyResonances,
  applySteepLowpass,
} from '../blocks/filters.js';
import {
  createPulse,
  getDetunedPair,
  renderFm,
  renderOscillator,
  SAWTOOTH,
  SINE,
  SQUARE,
  TRIANGLE,
} from '../blocks/oscillators.js';
import { applyLevel, mixSignals, normalizePower } from '../blocks/signals.js';

// Each recipe keeps harmonics above 300 Hz, which is all that a phone speaker plays.

export const ROUND_BASS = {
  name: 'Round bass',
  loop: { settleSeconds: 0.35, seconds: 0.5 },
  releaseSeconds: 0.15,
  render(note) {
    const cutoffHz = note.scaleByOctave(1150, 1.3);
    const sawtooth = renderOscillator(note, { waveform: SAWTOOTH });
    const filtered = applySteepLowpass(sawtooth, createGlide(2.2 * cutoffHz, cutoffHz, 0.22), 1.8);
    return applyLevel(filtered, multiplyControls(createAttack(0.004), createGlide(1, 0.72, 0.35)));
  },
};

/** A sine, with a quiet band of harmonics from 450 Hz in place of a cabinet's distortion. */
export const SUB_BASS = {
  name: 'Sub bass',
  loop: { settleSeconds: 0.15, seconds: 0.5 },
  releaseSeconds: 0.16,
  render(note) {
    const square = renderOscillator(note, { waveform: SQUARE });
    const bandHz = Math.max(450, 3 * note.frequency);
    const band = applyBandpass(applyBandpass(square, bandHz, 2), bandHz, 2);
    const harmonics = applyLevel(normalizePower(band), 0.28);
    const sine = renderOscillator(note, { waveform: SINE });
    return applyLevel(mixSignals(sine, harmonics), createAttack(0.01));
  },
};

/** A long, tuned kick drum, driven until it growls. */
export const BASS_808 = {
  name: '808 bass',
  durationSeconds: 2,
  releaseSeconds: 0.3,
  render(note) {
    const sine = renderOscillator(note, {
      waveform: SINE,
      bend: createScoop(1500, 0.04),
      level: createDecay(1, 4.5),
    });
    const presence = [{ hz: 520, q: 1.2, level: 3.2 }];
    const growl = applyResonances(
      applySaturation(sine, note.scaleByOctave(3.4, 0.6), 0.6),
      presence
    );
    return applyLevel(applyLowpass(mixSignals(sine, growl), 2200), createDecay(1, 6));
  },
};

export const ACID_BASS = {
  name: 'Acid bass',
  loop: { settleSeconds: 0.4, seconds: 0.5 },
  releaseSeconds: 0.07,
  render(note) {
    const sawtooth = renderOscillator(note, { waveform: SAWTOOTH });
    const cutoff = createGlide(3400, 340 + 1.5 * note.frequency, 0.32);
    const squelch = applySaturation(applyLowpass(sawtooth, cutoff, 9), 2.2);
    return applyLevel(applyLowpass(squelch, 7000), createGlide(1, 0.7, 0.4));
  },
};

/** Two detuned sawtooths that phase against each other, over a steady sine. */
export const REESE_BASS = {
  name: 'Reese bass',
  loop: { settleSeconds: 0.1, seconds: 1.5 },
  releaseSeconds: 0.18,
  render(note) {
    const getOvertoneLevel = (harmonic) => SAWTOOTH(harmonic) - SINE(harmonic);
    const pair = getDetunedPair(note, 16).map((hz) =>
      renderOscillator(note, { waveform: getOvertoneLevel, hz, hasRandomPhases: true })
    );
    const growl = applySteepLowpass(applySaturation(mixSignals(...pair), 2), 2400);
    const sine = renderOscillator(note, { waveform: SINE, level: 0.75 });
    return applyLevel(mixSignals(growl, sine), createAttack(0.008));
  },
};

export const WOBBLE_BASS = {
  name: 'Wobble bass',
  loop: { settleSeconds: 0.1, seconds: 0.54 },
  releaseSeconds: 0.1,
  render(note) {
    const source = renderOscillator(note, {
      waveform: (harmonic) => SQUARE(harmonic) + SAWTOOTH(harmonic) / 2,
    });
    const wobble = createLfo(note, { hz: 3.7, depth: 0.8, phase: -0.1 });
    const getCutoff = (time) => 1.5 * note.frequency + 650 * wobble(time) ** 2;
    const growl = applySaturation(applySteepLowpass(source, getCutoff, 4), 2);
    return applyLevel(growl, createLfo(note, { hz: 3.7, depth: 0.25, phase: -0.1 }));
  },
};

/** A bouncing FM bass: the modulation collapses quickly and leaves a hollow tone. */
export const RUBBER_BASS = {
  name: 'Rubber bass',
  durationSeconds: 1.1,
  releaseSeconds: 0.12,
  render(note) {
    const index = note.scaleByOctave(1.2, 0.6);
    const bounce = renderFm(note, { ratio: 2, index: createGlide(3 * index, 0.7 * index, 0.2) });
    const sine = renderOscillator(note, { waveform: SINE });
    return applyLevel(mixSignals(bounce, sine), createDecay(1, 2.1));
  },
};

/** A console's triangle channel, whose 16 levels add harmonics 31 and 33, doubled by a pulse. */
export const CHIP_BASS = {
  name: 'Chip bass',
  loop: { settleSeconds: 0.15, seconds: 0.5 },
  releaseSeconds: 0.06,
  render(note) {
    const isStepHarmonic = (harmonic) => harmonic > 1 && [1, 31].includes(harmonic % 32);
    const triangle = renderOscillator(note, {
      waveform: (harmonic) => (isStepHarmonic(harmonic) ? 1 / harmonic : TRIANGLE(harmonic)),
    });
    const pulse = renderOscillator(note, {
      waveform: createPulse(0.125),
      level: createGlide(1.7, 1.25, 0.12),
    });
    return mixSignals(triangle, pulse);
  },
};
