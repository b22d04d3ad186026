import { getPeak, getRms } from '../../../../scripts/sounds/blocks/signals';
import { SAMPLE_RATE } from '../../../../src/services/audio/audioFormat';
import {
  getBandPower,
  getDecibels,
  getPowerSpectrum,
  sliceSeconds,
} from '../../../support/soundAnalysis';

export { getFrequency, measureClick } from '../../../support/soundAnalysis';
export { getPeak, getRms, sliceSeconds };

/** A sustained test sine measures far below this, and a step of 1% of its level measures above. */
export const CLICK_THRESHOLD = 0.0001;

export const getLevelDecibels = (amplitude) => getDecibels(amplitude ** 2);

const getSpectrum = (signal) => getPowerSpectrum(signal, { hasHannWindow: true });
const getBinHz = (spectrum) => SAMPLE_RATE / 2 / spectrum.length;

/** Returns the first frame from `fromFrame` at which `signal` is not silent, or -1. */
export function findOnsetFrame(signal, fromFrame = 0) {
  return signal.findIndex((value, frame) => frame >= fromFrame && Math.abs(value) > 1e-4);
}

export function measurePeakFrequency(signal) {
  const spectrum = getSpectrum(signal);
  return (
    spectrum.indexOf(spectrum.reduce((max, power) => Math.max(max, power))) * getBinHz(spectrum)
  );
}

/** Returns the power within 2% of each of `frequencies`, in decibels below the strongest. */
export function measureToneLevels(signal, frequencies) {
  const spectrum = getSpectrum(signal);
  const powers = frequencies.map((hz) => getBandPower(spectrum, 0.98 * hz, 1.02 * hz));
  return powers.map((power) => getDecibels(power / Math.max(...powers)));
}

/** Returns those of `frequencies` that sound in `signal`. */
export function findTones(signal, frequencies) {
  const levels = measureToneLevels(signal, frequencies);
  return frequencies.filter((_, index) => levels[index] > -20);
}

export function measureSpectralCentroid(signal) {
  const spectrum = getSpectrum(signal);
  const weightedSum = spectrum.reduce((sum, power, bin) => sum + power * bin, 0);
  return (weightedSum / getBandPower(spectrum, 0, Infinity)) * getBinHz(spectrum);
}

/** Returns the level of the difference of two signals relative to `expected`, in decibels. */
export function measureResidual(actual, expected) {
  const difference = expected.map((value, frame) => value - actual[frame]);
  return getLevelDecibels(getRms(difference) / getRms(expected));
}
