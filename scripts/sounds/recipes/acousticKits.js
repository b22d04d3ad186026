import { applyRoom } from '../blocks/effects.js';
import { createDecay, createLfo } from '../blocks/envelopes.js';
import { renderPlate } from '../blocks/resonators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';
import {
  createClap,
  createCymbal,
  createDrum,
  createNoiseHit,
  createPad,
  createStruckObject,
  renderBurst,
} from './drums.js';

// Pads are in row order: kick, snare, clap, closed hat, open hat, low tom, high tom, cymbal.

const STICK = { lowHz: 900, highHz: 5500, level: 0.45, seconds: 0.035 };
const FELT = { lowHz: 300, highHz: 1400, level: 0.4, seconds: 0.06 };
const PALM = { lowHz: 500, highHz: 3500, level: 0.5, seconds: 0.03 };
const BRUSH = { lowHz: 1200, highHz: 7000, level: 0.22, seconds: 0.16, attackSeconds: 0.004 };
const UTENSIL = { lowHz: 2000, highHz: 9000, level: 0.6, seconds: 0.012 };

export const STUDIO = {
  name: 'Studio',
  applyEffects: (note, signal) => applyRoom(note, signal, { seconds: 0.3, level: 0.16 }),
  pads: [
    createDrum({
      hz: 56,
      seconds: 0.45,
      bend: 3.4,
      bendSeconds: 0.05,
      overtoneLevel: 0.3,
      bursts: [
        { lowHz: 300, highHz: 900, level: 0.5, seconds: 0.07 },
        { lowHz: 1800, highHz: 5500, level: 0.35, seconds: 0.025 },
      ],
      drive: 2.2,
    }),
    createDrum({
      hz: 192,
      seconds: 0.36,
      toneSeconds: 0.24,
      bend: 1.35,
      bendSeconds: 0.025,
      overtoneLevel: 0.9,
      bursts: [STICK, { lowHz: 1100, highHz: 9000, level: 0.7, seconds: 0.32 }],
      drive: 2.4,
    }),
    createClap({ lowHz: 850, highHz: 6000, hitTimes: [0, 0.008, 0.019], seconds: 0.26 }),
    createCymbal({ lowHz: 2400, modeCount: 200, seconds: 0.16, washLevel: 0.8 }),
    createCymbal({ lowHz: 2200, modeCount: 200, seconds: 0.95, washLevel: 0.7 }),
    createDrum({
      hz: 98,
      seconds: 0.75,
      bend: 1.4,
      bendSeconds: 0.22,
      overtoneLevel: 0.7,
      bursts: [STICK, FELT],
      drive: 1.6,
    }),
    createDrum({
      hz: 156,
      seconds: 0.6,
      bend: 1.35,
      bendSeconds: 0.18,
      overtoneLevel: 0.7,
      bursts: [STICK, FELT],
      drive: 1.6,
    }),
    createCymbal({ lowHz: 900, modeCount: 600, seconds: 2.3, washLevel: 0.8 }),
  ],
};

export const BRUSHES = {
  name: 'Brushes',
  applyEffects: (note, signal) => applyRoom(note, signal, { seconds: 0.4, level: 0.22 }),
  pads: [
    createDrum({
      hz: 68,
      seconds: 0.6,
      bend: 1.6,
      overtoneLevel: 0.8,
      bursts: [{ ...FELT, level: 0.7, seconds: 0.11 }],
      drive: 2.2,
    }),
    createDrum({
      hz: 215,
      seconds: 0.45,
      toneSeconds: 0.16,
      overtoneLevel: 0.8,
      bursts: [{ lowHz: 700, highHz: 6500, level: 1.1, seconds: 0.42, attackSeconds: 0.006 }],
      drive: 1.5,
    }),
    createStruckObject({
      hz: 470,
      modes: [
        [1, 0.8, 1],
        [2.3, 0.7, 0.7],
        [3.6, 1, 0.6],
        [5.4, 0.5, 0.4],
      ],
      seconds: 0.13,
      burst: STICK,
      drive: 2.5,
    }),
    createCymbal({ lowHz: 1900, modeCount: 90, seconds: 0.09, washLevel: 0.4, stickLevel: 0 }),
    createNoiseHit({ lowHz: 1600, highHz: 7000, seconds: 0.7, attackSeconds: 0.09 }),
    createDrum({ hz: 112, seconds: 0.9, bend: 1.1, overtoneLevel: 0.9, bursts: [BRUSH] }),
    createDrum({ hz: 185, seconds: 0.7, bend: 1.1, overtoneLevel: 0.9, bursts: [BRUSH] }),
    createCymbal({ lowHz: 1500, modeCount: 110, seconds: 2.2, washLevel: 0.25, stickLevel: 2 }),
  ],
};

const TAMBOURINE = createPad(0.45, (note) => {
  const jingles = renderPlate(note, { lowHz: 4800, highHz: 13000, modeCount: 40, seconds: 0.55 });
  const rattle = createLfo(note, { hz: 38, depth: createDecay(0.8, 0.8), phase: 0.25 });
  const hiss = renderBurst(note, { lowHz: 6000, highHz: 14000, level: 0.5, seconds: 0.25 });
  return applyLevel(mixSignals(jingles, hiss), rattle);
});

export const HAND_DRUMS = {
  name: 'Hand drums',
  applyEffects: (note, signal) => applyRoom(note, signal, { seconds: 0.3, level: 0.18 }),
  pads: [
    createDrum({
      hz: 78,
      seconds: 0.36,
      bend: 1.5,
      bendSeconds: 0.03,
      overtoneLevel: 0.7,
      bursts: [FELT, { lowHz: 2500, highHz: 6000, level: 0.05, seconds: 0.14 }],
      drive: 2,
    }),
    createDrum({
      hz: 290,
      seconds: 0.22,
      toneSeconds: 0.13,
      overtoneLevel: 1.6,
      bursts: [PALM, { lowHz: 1800, highHz: 7000, level: 0.6, seconds: 0.2 }],
      drive: 3.2,
    }),
    createStruckObject({
      hz: 2350,
      modes: [
        [1, 1, 1],
        [2.7, 0.15, 0.4],
      ],
      seconds: 0.13,
      burst: PALM,
    }),
    createNoiseHit({ lowHz: 5000, highHz: 11000, seconds: 0.14, attackSeconds: 0.018 }),
    TAMBOURINE,
    createDrum({ hz: 196, seconds: 0.5, bend: 1.08, overtoneLevel: 0.45, bursts: [PALM] }),
    createDrum({ hz: 415, seconds: 0.24, bend: 1.1, overtoneLevel: 0.5, bursts: [PALM] }),
    createStruckObject({
      hz: 1480,
      modes: [
        [1, 0.25, 1],
        [2.72, 0.7, 1],
        [3.41, 0.5, 0.9],
        [4.93, 1, 0.8],
        [6.11, 0.7, 0.7],
        [7.86, 0.6, 0.6],
      ],
      seconds: 2,
      burst: UTENSIL,
      drive: 0.2,
    }),
  ],
};

export const KITCHEN = {
  name: 'Kitchen',
  applyEffects: (note, signal) => applyRoom(note, signal, { seconds: 0.35, level: 0.3 }),
  pads: [
    createDrum({
      hz: 72,
      seconds: 0.46,
      bend: 1.9,
      overtoneLevel: 1.3,
      bursts: [{ lowHz: 250, highHz: 1100, level: 0.55, seconds: 0.13 }],
      drive: 2.6,
    }),
    createDrum({
      hz: 245,
      seconds: 0.3,
      toneSeconds: 0.1,
      overtoneLevel: 1.5,
      bursts: [
        { lowHz: 450, highHz: 2200, level: 1.2, seconds: 0.13 },
        { lowHz: 2500, highHz: 7000, level: 0.5, seconds: 0.3, attackSeconds: 0.03 },
      ],
      drive: 3,
    }),
    createStruckObject({
      hz: 1750,
      modes: [
        [1, 1, 0.7],
        [1.23, 0.8, 0.6],
        [2.4, 0.8, 1],
        [3.7, 0.5, 0.8],
      ],
      seconds: 0.15,
      burst: { ...UTENSIL, level: 1.5, seconds: 0.04 },
      drive: 2,
    }),
    createNoiseHit({ lowHz: 8000, highHz: 16000, seconds: 0.2, attackSeconds: 0.012 }),
    createNoiseHit({ lowHz: 3800, highHz: 9000, seconds: 0.8, attackSeconds: 0.025 }),
    createStruckObject({
      hz: 233,
      modes: [
        [1, 1, 1],
        [1.02, 0.5, 0.9],
        [2.61, 0.7, 0.7],
        [4.8, 0.45, 0.5],
        [7.4, 0.25, 0.3],
      ],
      seconds: 0.8,
      burst: FELT,
    }),
    createStruckObject({
      hz: 1046,
      modes: [
        [1, 1, 1],
        [2.55, 0.5, 0.6],
        [4.6, 0.25, 0.35],
      ],
      seconds: 0.35,
      burst: UTENSIL,
    }),
    createCymbal({ lowHz: 420, modeCount: 34, seconds: 1.8, washLevel: 0.06, stickLevel: 1 }),
  ],
};
