import { applySaturation } from '../blocks/effects.js';
import { createAttack, createGlide, createLfo, multiplyControls } from '../blocks/envelopes.js';
import { applyLowpass, applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import {
  createPulse,
  createWaveform,
  getDetunedPair,
  renderOscillator,
  SINE,
} from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

function renderKeyClick(note, level) {
  return renderNoise(note, { lowHz: 1200, highHz: 5000, level: createGlide(level, 0, 0.014) });
}

/** Drawbars with third-harmonic percussion, through a fast rotary speaker. */
export const JAZZ_ORGAN = {
  name: 'Jazz organ',
  loop: { settleSeconds: 0.35, seconds: 0.62 },
  releaseSeconds: 0.08,
  render(note) {
    const drum = renderOscillator(note, {
      waveform: createWaveform(1, 0.85),
      level: createLfo(note, { hz: 4.8, depth: 0.08 }),
    });
    const horn = renderOscillator(note, {
      waveform: createWaveform(0, 0, 1, 0.5, 0, 0.18, 0, 0.28),
      bend: createLfo(note, { hz: 6.5, depth: 0.006 }),
      level: multiplyControls(0.65, createLfo(note, { hz: 6.5, depth: 0.35, phase: 0.25 })),
    });
    const percussion = renderOscillator(note, {
      waveform: SINE,
      hz: 3 * note.frequency,
      level: createGlide(0.9, 0, 0.35),
    });
    return applySaturation(mixSignals(drum, horn, percussion, renderKeyClick(note, 0.4)), 0.8);
  },
};

/** Ranks of principal pipes at octaves and fifths. Each is a little out of tune, as in a church. */
export const CHURCH_ORGAN = {
  name: 'Church organ',
  loop: { settleSeconds: 0.2, seconds: 1.2 },
  releaseSeconds: 0.8,
  render(note) {
    const ranks = [
      { ratio: 1, offsetHz: 0, level: 1 },
      { ratio: 2, offsetHz: 0.8, level: 0.75 },
      { ratio: 4, offsetHz: -0.8, level: 0.6 },
      { ratio: 6, offsetHz: 1.6, level: 0.28 },
      { ratio: 8, offsetHz: 0.8, level: 0.38 },
      { ratio: 12, offsetHz: -1.6, level: 0.16 },
    ];
    const pipes = ranks.map(({ ratio, offsetHz, level }) =>
      renderOscillator(note, {
        waveform: createWaveform(1, 0.3, 0.16, 0.05, 0.04),
        hz: ratio * note.frequency + offsetHz,
        level: multiplyControls(level, createAttack(0.02 + 0.05 / ratio)),
      })
    );
    const wind = renderNoise(note, {
      lowHz: 700,
      highHz: 3500,
      level: createGlide(0.1, 0.01, 0.1),
    });
    return applyLowpass(mixSignals(...pipes, wind), 5000);
  },
};

/** Three free reeds in musette tuning: one on the note, one flat and one sharp. */
export const ACCORDION = {
  name: 'Accordion',
  loop: { settleSeconds: 0.15, seconds: 0.9 },
  releaseSeconds: 0.12,
  render(note) {
    const waveform = createPulse(0.16);
    const sideReeds = getDetunedPair(note, 15).map((hz) =>
      renderOscillator(note, { waveform, hz, level: 0.3, hasRandomPhases: true })
    );
    const reeds = mixSignals(renderOscillator(note, { waveform }), ...sideReeds);
    const chamber = applyResonances(reeds, [{ hz: 1900, q: 2, level: 1.1 }], 0.7);
    return applyLevel(applyLowpass(chamber, 6000), createAttack(0.035));
  },
};

/** The percussive organ bass of house records: a hollow fifth over the root. */
export const ORGAN_BASS = {
  name: 'Organ bass',
  loop: { settleSeconds: 0.3, seconds: 0.5 },
  releaseSeconds: 0.1,
  render(note) {
    const drawbars = renderOscillator(note, {
      waveform: createWaveform(1, 0.55, 0.7, 0, 0, 0.26, 0, 0.3, 0, 0, 0, 0.1),
      level: createGlide(1, 0.7, 0.3),
    });
    const percussion = renderOscillator(note, {
      waveform: createWaveform(0, 0, 1, 0, 0, 0.7, 0, 0, 0.45),
      level: createGlide(0.7, 0, 0.25),
    });
    return mixSignals(drawbars, percussion, renderKeyClick(note, 0.2));
  },
};
