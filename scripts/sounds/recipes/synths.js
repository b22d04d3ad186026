import {
  createAttack,
  createDecay,
  createEnvelope,
  createGlide,
  createLfo,
  createVibrato,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyLowpass, applyResonances, applySteepLowpass } from '../blocks/filters.js';
import {
  createPulse,
  renderEnsemble,
  renderFm,
  renderOscillator,
  SAWTOOTH,
  SINE,
  SQUARE,
} from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

/** Detuned soft sawtooths behind a filter that breathes. It speaks within one step. */
export const WARM_PAD = {
  name: 'Warm pad',
  loop: { settleSeconds: 0.35, seconds: 1.5 },
  releaseSeconds: 0.75,
  render(note) {
    const ensemble = renderEnsemble(note, {
      waveform: (harmonic) => harmonic ** -1.1,
      detuneCents: [5, 10],
      sideLevel: 0.28,
    });
    const cutoff = multiplyControls(
      note.scaleByOctave(1300, 1.35),
      createGlide(0.6, 1, 0.35),
      createLfo(note, { hz: 0.67, depth: 0.1 })
    );
    const level = createEnvelope([0, 0], [0.035, 0.8], [0.25, 1]);
    return applyLevel(applySteepLowpass(ensemble, cutoff, 0.9), level);
  },
};

/** Seven widely detuned sawtooths, with a moving resonance on top. */
export const BRIGHT_PAD = {
  name: 'Bright pad',
  loop: { settleSeconds: 0.2, seconds: 1.4 },
  releaseSeconds: 0.6,
  render(note) {
    const ensemble = renderEnsemble(note, {
      waveform: (harmonic) => harmonic ** -0.8,
      detuneCents: [7, 14, 22],
      sideLevel: 0.3,
    });
    const sweepHz = multiplyControls(4200, createLfo(note, { hz: 0.7, depth: 0.4 }));
    const swept = applyResonances(ensemble, [{ hz: sweepHz, q: 2, level: 1 }]);
    return applyLevel(applyLowpass(swept, 9000), createAttack(0.02));
  },
};

/** Pure, widely spaced partials that swell and fade in turn, like rubbed glasses. */
export const GLASS_PAD = {
  name: 'Glass pad',
  loop: { settleSeconds: 0.4, seconds: 1.5 },
  releaseSeconds: 1,
  render(note) {
    const glasses = [
      { ratio: 2, level: 0.4, hz: 0.67 },
      { ratio: 4, level: 0.36, hz: 1.3 },
      { ratio: 6, level: 0.16, hz: 2 },
      { ratio: 8, level: 0.2, hz: 0.67 },
      { ratio: 12, level: 0.07, hz: 2.7 },
    ].map(({ ratio, level, hz }) =>
      renderOscillator(note, {
        waveform: SINE,
        hz: ratio * note.frequency,
        level: multiplyControls(
          level,
          createLfo(note, { hz, depth: 0.8, phase: note.getRandom() })
        ),
      })
    );
    const chime = renderFm(note, { ratio: 7, index: createGlide(0.9, 0.08, 0.4) });
    const level = createEnvelope([0, 0], [0.02, 0.85], [0.3, 1]);
    return applyLevel(mixSignals(chime, ...glasses), level);
  },
};

export const SYNTH_PLUCK = {
  name: 'Synth pluck',
  durationSeconds: 1,
  releaseSeconds: 0.6,
  render(note) {
    const ensemble = renderEnsemble(note, {
      waveform: (harmonic) => SAWTOOTH(harmonic) + SQUARE(harmonic),
      detuneCents: [9],
      sideLevel: 0.3,
    });
    const cutoff = createGlide(7500, 1.6 * note.frequency + 250, 0.26);
    return applyLevel(applySteepLowpass(ensemble, cutoff, 1.6), createDecay(1, 1.5));
  },
};

export const BRIGHT_LEAD = {
  name: 'Bright lead',
  loop: { settleSeconds: 0.45, seconds: 0.85 },
  releaseSeconds: 0.25,
  render(note) {
    const vibrato = createVibrato(note, { hz: 5.8, cents: 9, onsetSeconds: 0.45 });
    const ensemble = renderEnsemble(note, {
      waveform: (harmonic) => harmonic ** -0.85,
      detuneCents: [9],
      sideLevel: 0.35,
      createBend: () => vibrato,
    });
    const cutoff = createGlide(11000, note.scaleByOctave(5000, 1.2), 0.3);
    return applyLevel(applyLowpass(ensemble, cutoff, 1.6), createGlide(1.3, 1, 0.2));
  },
};

/** A game console's pulse channel: a narrow blip, then a wider pulse with a late, fast vibrato. */
export const CHIP_LEAD = {
  name: 'Chip lead',
  loop: { settleSeconds: 0.35, seconds: 0.3 },
  releaseSeconds: 0.06,
  render(note) {
    const blip = renderOscillator(note, {
      waveform: createPulse(0.125),
      level: createEnvelope([0, 1.2], [0.03, 1.2], [0.036, 0]),
      hasRandomPhases: true,
    });
    const pulse = renderOscillator(note, {
      waveform: SQUARE,
      bend: createVibrato(note, { hz: 6.7, cents: 18, onsetSeconds: 0.35 }),
      level: createEnvelope([0, 0], [0.03, 0], [0.036, 1.1], [0.25, 0.7]),
      hasRandomPhases: true,
    });
    return mixSignals(blip, pulse);
  },
};
