import { createDecay } from './envelopes.js';
import { applyLowpass } from './filters.js';
import { applyLevel, getFrameCount, getPeak, mapSignal, mixSignals } from './signals.js';

const ROOM_REFLECTION_COUNT = 240;
const ROOM_PREDELAY_SECONDS = 0.006;
const ROOM_CUTOFF_HZ = 6000;

/** Soft-clips `signal`. Its peak is driven to `drive`; a `bias` adds even harmonics. */
export function applySaturation(signal, drive, bias = 0) {
  const gain = drive / getPeak(signal);
  return mapSignal(signal, (value) => Math.tanh(value * gain + bias) - Math.tanh(bias));
}

/** Imitates an early sampler: each value is rounded to `bitCount` and held for several frames. */
export function applyBitCrusher(signal, { bitCount, holdFrameCount }) {
  const stepSize = getPeak(signal) / 2 ** (bitCount - 1);
  return signal.map(
    (_, frame) => Math.round(signal[frame - (frame % holdFrameCount)] / stepSize) * stepSize
  );
}

/** Adds the random reflections of a small room, which fall by 60 dB in `seconds`. */
export function applyRoom(note, signal, { seconds, level }) {
  const getReflectionGain = createDecay(1, seconds);
  const reflections = new Float64Array(signal.length);
  let totalPower = 0;
  for (let index = 0; index < ROOM_REFLECTION_COUNT; index += 1) {
    const delaySeconds = ((index + note.getRandom()) / ROOM_REFLECTION_COUNT) * seconds;
    const delayFrameCount = getFrameCount(ROOM_PREDELAY_SECONDS + delaySeconds);
    const gain = getReflectionGain(delaySeconds) * Math.sign(note.getRandom() - 0.5);
    totalPower += gain * gain;
    for (let frame = delayFrameCount; frame < signal.length; frame += 1) {
      reflections[frame] += gain * signal[frame - delayFrameCount];
    }
  }
  const room = applyLowpass(reflections, ROOM_CUTOFF_HZ);
  return mixSignals(signal, applyLevel(room, level / Math.sqrt(totalPower)));
}
