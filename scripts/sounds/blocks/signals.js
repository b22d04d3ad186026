/*
 * A signal is a mono Float64Array at SAMPLE_RATE. A control is a number, or a function of the time
 * in seconds. Every block that takes a level, a cutoff or a pitch bend accepts a control.
 */

export const SAMPLE_RATE = 48000;
export const TWO_PI = 2 * Math.PI;

export function getFrameCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function evaluateControl(control, time) {
  return typeof control === 'function' ? control(time) : control;
}

/** Returns a signal of `getValue(time, frame)`, which is called once per frame, in order. */
export function createSignal(frameCount, getValue) {
  const signal = new Float64Array(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    signal[frame] = getValue(frame / SAMPLE_RATE, frame);
  }
  return signal;
}

/** Returns a signal of `getValue(value, time)`, which is called once per frame, in order. */
export function mapSignal(signal, getValue) {
  return createSignal(signal.length, (time, frame) => getValue(signal[frame], time));
}

export function applyLevel(signal, level) {
  return mapSignal(signal, (value, time) => value * evaluateControl(level, time));
}

/** Returns the sum of `signals`, which must have equal lengths. */
export function mixSignals(...signals) {
  const mix = new Float64Array(signals[0].length);
  for (const signal of signals) {
    for (let frame = 0; frame < mix.length; frame += 1) {
      mix[frame] += signal[frame];
    }
  }
  return mix;
}

export function getPeak(signal) {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function getRms(signal) {
  return Math.sqrt(signal.reduce((sum, value) => sum + value * value, 0) / signal.length);
}

/** Scales `signal` to the power of a unit sine, so that levels compare between sources. */
export function normalizePower(signal) {
  return applyLevel(signal, Math.SQRT1_2 / getRms(signal));
}
