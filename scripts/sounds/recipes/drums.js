import { applySaturation } from '../blocks/effects.js';
import { createAttack, createDecay, createGlide, multiplyControls } from '../blocks/envelopes.js';
import { applyHighpass, applyResonances } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderOscillator, SINE, SQUARE } from '../blocks/oscillators.js';
import { renderModes, renderPlate } from '../blocks/resonators.js';
import { applyLevel, mixSignals, normalizePower } from '../blocks/signals.js';

// Each function returns a pad: { durationSeconds, render(note) }. `seconds` is its time to -60 dB.

/** Leaves room after a short hit for the kit's effects. */
const TAIL_SECONDS = 0.08;

/** The modes of a drumhead above its fundamental: [frequency ratio, level, relative decay]. */
const MEMBRANE_OVERTONES = [
  [1.59, 0.6, 0.5],
  [2.14, 0.45, 0.4],
  [2.3, 0.3, 0.3],
  [2.65, 0.3, 0.25],
  [3.16, 0.2, 0.2],
  [4.06, 0.15, 0.15],
];

/** The six square oscillators of an analog cymbal circuit. */
const CYMBAL_CIRCUIT_HZ = [205.3, 304.4, 369.6, 522.7, 540, 800];

export function createPad(seconds, render) {
  return { durationSeconds: 0.8 * seconds + TAIL_SECONDS, render };
}

/** A burst of noise: { lowHz, highHz, level, seconds }, with an optional `attackSeconds`. */
export function renderBurst(note, { lowHz, highHz, level, seconds, attackSeconds = 0.0005 }) {
  const envelope = multiplyControls(createAttack(attackSeconds), createDecay(level, seconds));
  return renderNoise(note, { lowHz, highHz, level: envelope });
}

/**
 * A kick, tom, snare or hand drum. Its pitch falls from `bend` times `hz` within `bendSeconds`.
 * `overtoneLevel` is 0 for an electronic drum. `bursts` are its beater, shell and snare wires.
 */
export function createDrum({
  hz,
  seconds,
  toneSeconds = seconds,
  bend = 1,
  bendSeconds = 0.06,
  overtoneLevel = 0,
  bursts = [],
  drive = 1,
}) {
  return createPad(seconds, (note) => {
    const fundamental = renderOscillator(note, {
      waveform: SINE,
      hz,
      bend: createGlide(bend, 1, bendSeconds),
      level: createDecay(1, toneSeconds),
    });
    const overtones = MEMBRANE_OVERTONES.map(([ratio, level, decay]) => [
      ratio,
      level * overtoneLevel,
      decay * toneSeconds,
    ]);
    const noises = bursts.map((burst) => renderBurst(note, burst));
    const drum = mixSignals(fundamental, renderModes(note, overtones, hz), ...noises);
    return applySaturation(drum, drive);
  });
}

/** Noise in `hitTimes` quick hits, of which the last rings on: a clap, or a shaken instrument. */
export function createClap({ lowHz, highHz, hitTimes, seconds }) {
  const lastHitTime = hitTimes.at(-1);
  const getHitLevel = createDecay(1, 0.035);
  const getTailLevel = createDecay(0.4, seconds);
  const getLevel = (time) => {
    const elapsed = time - hitTimes.findLast((hitTime) => hitTime <= time);
    return getHitLevel(elapsed) + (time >= lastHitTime ? getTailLevel(elapsed) : 0);
  };
  return createPad(seconds, (note) => {
    const noise = renderNoise(note, { lowHz, highHz, level: getLevel });
    const cuppedHands = [{ hz: 1.4 * lowHz, q: 3, level: 1.5 }];
    return applySaturation(applyResonances(noise, cuppedHands), 2);
  });
}

/** A hi-hat or cymbal: the ringing modes of a plate, a wash of noise, and the stick. */
export function createCymbal({ lowHz, modeCount, seconds, washLevel, stickLevel = 0.5 }) {
  return createPad(seconds, (note) => {
    const plate = renderPlate(note, { lowHz, modeCount, seconds });
    const wash = renderBurst(note, {
      lowHz: Math.max(lowHz, 4500),
      highHz: 14000,
      level: washLevel,
      seconds: 0.85 * seconds,
    });
    const stick = renderBurst(note, {
      lowHz: 2500,
      highHz: 9000,
      level: stickLevel,
      seconds: 0.02,
    });
    return applySaturation(applyHighpass(mixSignals(plate, wash, stick), 1.5 * lowHz, 0.5), 1.2);
  });
}

export function createAnalogHat({ tuning, cutoffHz, seconds, noiseLevel }) {
  return createPad(seconds, (note) => {
    const squares = CYMBAL_CIRCUIT_HZ.map((hz) =>
      renderOscillator(note, { waveform: SQUARE, hz: hz * tuning, hasRandomPhases: true })
    );
    const metal = applyHighpass(applyHighpass(mixSignals(...squares), cutoffHz), cutoffHz);
    const noise = renderNoise(note, { lowHz: cutoffHz, highHz: 16000, level: noiseLevel });
    return applyLevel(mixSignals(normalizePower(metal), noise), createDecay(1, seconds));
  });
}

/** A shaker, a brush or steam: one burst of noise. */
export function createNoiseHit(burst) {
  return createPad(burst.seconds, (note) => renderBurst(note, { ...burst, level: 1 }));
}

/** Wood, metal or china. Each of `modes` is [frequency ratio, level, relative decay]. */
export function createStruckObject({ hz, modes, seconds, burst, drive = 1 }) {
  return createPad(seconds, (note) => {
    const scaledModes = modes.map(([ratio, level, decay]) => [ratio, level, decay * seconds]);
    const object = mixSignals(renderModes(note, scaledModes, hz), renderBurst(note, burst));
    return applySaturation(object, drive);
  });
}

/** An oscillator that falls from `bend` times `hz` over its whole length. */
export function createBleep({ waveform, hz, bend, seconds }) {
  return createPad(seconds, (note) =>
    renderOscillator(note, {
      waveform,
      hz: hz * bend,
      bend: createGlide(1, 1 / bend, seconds / 2),
      level: createDecay(1, seconds),
    })
  );
}
