import { applyLevel, evaluateControl, mapSignal, mixSignals, SAMPLE_RATE } from './signals.js';

const MAX_CUTOFF_HZ = 0.45 * SAMPLE_RATE;

/** A trapezoidal state-variable filter, 12 dB per octave. It stays stable while `hz` moves. */
function applyFilter(signal, type, hz, q) {
  const damping = 1 / q;
  let bandState = 0;
  let lowState = 0;
  return mapSignal(signal, (input, time) => {
    const cutoff = Math.min(evaluateControl(hz, time), MAX_CUTOFF_HZ);
    const gain = Math.tan((Math.PI * cutoff) / SAMPLE_RATE);
    const band = (bandState + gain * (input - lowState)) / (1 + gain * (gain + damping));
    const low = lowState + gain * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    if (type === 'lowpass') {
      return low;
    }
    return type === 'bandpass' ? damping * band : input - damping * band - low;
  });
}

export function applyLowpass(signal, hz, q = Math.SQRT1_2) {
  return applyFilter(signal, 'lowpass', hz, q);
}

/** A low-pass of 24 dB per octave, as on an analog synthesizer. */
export function applySteepLowpass(signal, hz, q = Math.SQRT1_2) {
  return applyLowpass(applyLowpass(signal, hz), hz, q);
}

export function applyHighpass(signal, hz, q = Math.SQRT1_2) {
  return applyFilter(signal, 'highpass', hz, q);
}

/** The gain at `hz` is 1. */
export function applyBandpass(signal, hz, q) {
  return applyFilter(signal, 'bandpass', hz, q);
}

/** Adds the { hz, q, level } `resonances` of a body or a vocal tract to `dryLevel` of `signal`. */
export function applyResonances(signal, resonances, dryLevel = 1) {
  const bands = resonances.map(({ hz, q, level }) =>
    applyLevel(applyBandpass(signal, hz, q), level)
  );
  return mixSignals(applyLevel(signal, dryLevel), ...bands);
}
