import { applyRoom, applySaturation } from '../blocks/effects.js';
import {
  createAttack,
  createDecay,
  createEnvelope,
  createScoop,
  createVibrato,
  multiplyControls,
} from '../blocks/envelopes.js';
import { applyLowpass, applyResonances, applySteepLowpass } from '../blocks/filters.js';
import { renderNoise } from '../blocks/noise.js';
import { renderOscillator } from '../blocks/oscillators.js';
import { renderString } from '../blocks/resonators.js';
import { applyLevel, mixSignals } from '../blocks/signals.js';

// Each amplifier or body lifts a band above 300 Hz, which is all that a phone speaker plays.

export const FINGER_BASS = {
  name: 'Finger bass',
  durationSeconds: 2,
  releaseSeconds: 0.14,
  render(note) {
    const string = renderString(note, {
      position: 0.21,
      rolloff: 1.35,
      seconds: 4.5,
      dampingHz: 650,
      stiffness: 0.00004,
    });
    const finger = renderNoise(note, { lowHz: 150, highHz: 900, level: createDecay(0.25, 0.03) });
    const amplified = applyResonances(mixSignals(string, finger), [
      { hz: 620, q: 1.5, level: 2.6 },
    ]);
    return applySteepLowpass(applySaturation(amplified, 1.2), note.scaleByOctave(2400, 1.2));
  },
};

/** Picked near the bridge, into an overdriven amplifier. */
export const PICK_BASS = {
  name: 'Pick bass',
  durationSeconds: 1.8,
  releaseSeconds: 0.1,
  render(note) {
    const string = renderString(note, {
      position: 0.11,
      rolloff: 1.4,
      seconds: 4,
      dampingHz: 1600,
      stiffness: 0.00005,
    });
    const pick = renderNoise(note, { lowHz: 1200, highHz: 4500, level: createDecay(0.9, 0.02) });
    const amplified = applyResonances(mixSignals(string, pick), [{ hz: 1300, q: 1.3, level: 2 }]);
    return applySteepLowpass(applySaturation(amplified, 2.6, 0.2), 4200);
  },
};

/** The thumb drives the string into the frets, which adds a short, very bright layer. */
export const SLAP_BASS = {
  name: 'Slap bass',
  durationSeconds: 1.4,
  releaseSeconds: 0.09,
  render(note) {
    const string = { position: 0.29, dampingHz: 3500, stiffness: 0.00007 };
    const body = renderString(note, { ...string, rolloff: 1.25, seconds: 2.8 });
    const fretBuzz = renderString(note, { ...string, rolloff: 0.3, seconds: 0.3, level: 0.45 });
    const thumb = renderNoise(note, { lowHz: 1800, highHz: 7000, level: createDecay(0.9, 0.018) });
    const treble = [{ hz: 2600, q: 1.2, level: 1.6 }];
    const amplified = applyResonances(mixSignals(body, fretBuzz, thumb), treble);
    return applyLowpass(applySaturation(amplified, 2.6), 7000);
  },
};

export const DOUBLE_BASS = {
  name: 'Double bass',
  durationSeconds: 1.5,
  releaseSeconds: 0.25,
  render(note) {
    const string = renderString(note, {
      position: 0.27,
      rolloff: 1.1,
      seconds: 2.6,
      dampingHz: note.scaleByOctave(700, 1.25),
      stiffness: 0.0001,
    });
    const thump = renderNoise(note, { lowHz: 90, highHz: 600, level: createDecay(0.6, 0.1) });
    const body = applyResonances(mixSignals(string, thump), [
      { hz: 110, q: 3, level: 0.5 },
      { hz: 430, q: 2.2, level: 2.8 },
      { hz: 760, q: 4, level: 1.4 },
    ]);
    const plucked = applyLevel(applySteepLowpass(body, 1700), createAttack(0.008));
    return applyRoom(note, plucked, { seconds: 0.3, level: 0.15 });
  },
};

/** The note slides in from below, and its midrange swells as the string meets the fingerboard. */
export const FRETLESS = {
  name: 'Fretless',
  durationSeconds: 2.2,
  releaseSeconds: 0.2,
  render(note) {
    const vibrato = createVibrato(note, { hz: 4.8, cents: 12, onsetSeconds: 0.7 });
    const string = renderOscillator(note, {
      waveform: (harmonic) => harmonic ** -1.2,
      bend: multiplyControls(createScoop(-60, 0.09), vibrato),
      level: multiplyControls(createAttack(0.012), createDecay(1, 7)),
    });
    const swellHz = createEnvelope([0, 380], [0.2, 950], [1.5, 520]);
    const swell = applyResonances(string, [{ hz: swellHz, q: 3, level: 3.2 }]);
    return applySteepLowpass(swell, note.scaleByOctave(2000, 1.2));
  },
};
