import { applyBitCrusher, applyRoom, applySaturation } from '../blocks/effects.js';
import { createDecay, createGlide, multiplyControls } from '../blocks/envelopes.js';
import { applyBandpass, applyLowpass, applySteepLowpass } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { createPulse, renderOscillator, SQUARE, TRIANGLE } from '../blocks/oscillators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';
import {
  createAnalogHat,
  createBleep,
  createClap,
  createCymbal,
  createDrum,
  createPad,
} from './drums.js';

// Pads are in row order: kick, snare, clap, closed hat, open hat, low tom, high tom, cymbal.

const CLICK = { lowHz: 700, highHz: 4500, level: 0.5, seconds: 0.018 };
const THUD = { lowHz: 300, highHz: 1100, level: 0.45, seconds: 0.07 };

const COWBELL = createPad(0.55, (note) => {
  const squares = [540, 800].map((hz) => renderOscillator(note, { waveform: SQUARE, hz }));
  const level = multiplyControls(createGlide(3, 1, 0.04), createDecay(1, 0.55));
  return applyLevel(applyBandpass(mixSignals(...squares), 950, 1.6), level);
});

export const DRUM_MACHINE = {
  name: 'Drum machine',
  pads: [
    createDrum({
      hz: 49,
      seconds: 0.9,
      bend: 7,
      bendSeconds: 0.03,
      bursts: [CLICK, { ...THUD, level: 0.9, seconds: 0.1 }],
      drive: 2,
    }),
    createDrum({
      hz: 238,
      seconds: 0.26,
      toneSeconds: 0.18,
      bend: 1.15,
      bursts: [{ lowHz: 2400, highHz: 11000, level: 0.6, seconds: 0.26 }],
      drive: 1.6,
    }),
    createClap({ lowHz: 780, highHz: 3200, hitTimes: [0, 0.011, 0.022, 0.032], seconds: 0.42 }),
    createAnalogHat({ tuning: 1, cutoffHz: 6000, seconds: 0.075, noiseLevel: 0.2 }),
    createAnalogHat({ tuning: 1, cutoffHz: 7000, seconds: 0.75, noiseLevel: 0.2 }),
    createDrum({ hz: 110, seconds: 0.65, bend: 1.25, bursts: [CLICK], drive: 1.6 }),
    createDrum({ hz: 196, seconds: 0.45, bend: 1.25, bursts: [CLICK], drive: 1.6 }),
    COWBELL,
  ],
};

export const CLUB = {
  name: 'Club',
  pads: [
    createDrum({ hz: 52, seconds: 0.48, bend: 6, bendSeconds: 0.075, bursts: [CLICK], drive: 3.2 }),
    createDrum({
      hz: 178,
      seconds: 0.34,
      toneSeconds: 0.17,
      bend: 2,
      bendSeconds: 0.03,
      overtoneLevel: 0.4,
      bursts: [{ lowHz: 700, highHz: 13000, level: 1, seconds: 0.32 }],
      drive: 3,
    }),
    createClap({ lowHz: 1050, highHz: 9000, hitTimes: [0, 0.009, 0.017, 0.026], seconds: 0.36 }),
    createAnalogHat({ tuning: 1.45, cutoffHz: 8500, seconds: 0.14, noiseLevel: 1.3 }),
    createAnalogHat({ tuning: 1.45, cutoffHz: 6500, seconds: 0.55, noiseLevel: 1.1 }),
    createDrum({ hz: 88, seconds: 0.6, bend: 2.2, bendSeconds: 0.3, bursts: [CLICK], drive: 2.5 }),
    createDrum({
      hz: 140,
      seconds: 0.5,
      bend: 2.2,
      bendSeconds: 0.25,
      bursts: [CLICK],
      drive: 2.5,
    }),
    createCymbal({ lowHz: 2200, modeCount: 400, seconds: 2.2, washLevel: 1.5 }),
  ],
};

/** Acoustic drums as an early sampler plays them: driven, coarse and dull. */
export const LO_FI = {
  name: 'Lo-fi',
  applyEffects(note, signal) {
    const recording = applySaturation(applyRoom(note, signal, { seconds: 0.22, level: 0.25 }), 1.5);
    const sampled = applyBitCrusher(recording, { bitCount: 8, holdFrameCount: 3 });
    return applySteepLowpass(sampled, 5500);
  },
  pads: [
    createDrum({ hz: 60, seconds: 0.3, bend: 2.4, overtoneLevel: 0.4, bursts: [THUD], drive: 2 }),
    createDrum({
      hz: 168,
      seconds: 0.26,
      toneSeconds: 0.16,
      bend: 1.3,
      overtoneLevel: 1.2,
      bursts: [{ lowHz: 600, highHz: 4200, level: 0.9, seconds: 0.24 }],
      drive: 2,
    }),
    createClap({ lowHz: 1600, highHz: 4000, hitTimes: [0], seconds: 0.13 }),
    createCymbal({ lowHz: 2800, modeCount: 90, seconds: 0.1, washLevel: 0.6 }),
    createCymbal({ lowHz: 2400, modeCount: 90, seconds: 0.5, washLevel: 0.6 }),
    createDrum({ hz: 92, seconds: 0.4, bend: 1.3, overtoneLevel: 0.8, bursts: [THUD] }),
    createDrum({ hz: 138, seconds: 0.34, bend: 1.3, overtoneLevel: 0.8, bursts: [THUD] }),
    createCymbal({ lowHz: 1200, modeCount: 80, seconds: 1.7, washLevel: 0.3, stickLevel: 1.6 }),
  ],
};

/** A console's noise channel: two levels, and a new value every `holdFrameCount` frames. */
function createChipNoise({ holdFrameCount, seconds, cutoffHz = 12000 }) {
  return createPad(seconds, (note) => {
    const noise = renderNoise(note, { lowHz: 100, highHz: 20000 }).map(Math.sign);
    const stepped = applyBitCrusher(noise, { bitCount: 1, holdFrameCount });
    return applyLevel(applyLowpass(stepped, cutoffHz), createDecay(1, seconds));
  });
}

export const ARCADE = {
  name: 'Arcade',
  pads: [
    createBleep({
      waveform: (harmonic) => TRIANGLE(harmonic) + SQUARE(harmonic) / 2,
      hz: 48,
      bend: 5,
      seconds: 0.36,
    }),
    createChipNoise({ holdFrameCount: 8, seconds: 0.3 }),
    createBleep({ waveform: createPulse(0.25), hz: 220, bend: 9, seconds: 0.28 }),
    createChipNoise({ holdFrameCount: 1, seconds: 0.07 }),
    createChipNoise({ holdFrameCount: 2, seconds: 0.55 }),
    createBleep({ waveform: SQUARE, hz: 110, bend: 2, seconds: 0.4 }),
    createBleep({ waveform: SQUARE, hz: 220, bend: 2, seconds: 0.32 }),
    createChipNoise({ holdFrameCount: 22, seconds: 1.6, cutoffHz: createGlide(9000, 500, 1.2) }),
  ],
};
