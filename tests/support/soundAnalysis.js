import FFT from 'fft.js';
import { getFrameCount, getPeak, getRms, SAMPLE_RATE } from '../../scripts/sounds/blocks/signals';
import { createRange } from '../../src/utils/math';

const FFT_LENGTH = 65536;
const BIN_HZ = SAMPLE_RATE / FFT_LENGTH;
const fft = new FFT(FFT_LENGTH);

/** Repeated differences are a steep high-pass: they keep a discontinuity and remove the tone. */
const CLICK_DIFFERENCE_ORDER = 8;

const MIN_TIMBRE_DISTANCE_DECIBELS = 3;
const PROFILE_FLOOR_DECIBELS = -45;
const THIRD_OCTAVE_EDGES_HZ = createRange(26).map((index) => 40 * 2 ** (index / 3));
const ENVELOPE_EDGES_SECONDS = [0, 0.01, 0.025, 0.05, 0.1, 0.15, 0.2, 0.3, 0.45, 0.6, 0.8, 1];

const { cos, PI } = Math;

export function getDecibels(powerRatio) {
  return 10 * Math.log10(powerRatio);
}

export function getFrequency(pitch) {
  return 440 * 2 ** ((pitch - 69) / 12);
}

export function getSpread(values) {
  return Math.max(...values) - Math.min(...values);
}

export function sliceSeconds(signal, startSeconds, endSeconds) {
  return signal.subarray(getFrameCount(startSeconds), getFrameCount(endSeconds));
}

/** Returns the power per FFT bin of `signal`, which has at most FFT_LENGTH frames. */
export function getPowerSpectrum(signal, { hasHannWindow = false } = {}) {
  const input = new Float64Array(FFT_LENGTH);
  for (let frame = 0; frame < signal.length; frame += 1) {
    const weight = hasHannWindow ? 0.5 - 0.5 * cos((2 * PI * frame) / signal.length) : 1;
    input[frame] = signal[frame] * weight;
  }
  const output = new Float64Array(2 * FFT_LENGTH);
  fft.realTransform(output, input);
  return new Float64Array(FFT_LENGTH / 2).map(
    (_, bin) => output[2 * bin] ** 2 + output[2 * bin + 1] ** 2
  );
}

export function getBandPower(spectrum, lowHz, highHz) {
  const bins = spectrum.subarray(Math.round(lowHz / BIN_HZ), Math.round(highHz / BIN_HZ));
  return bins.reduce((sum, power) => sum + power, 0);
}

/** Returns the share of the power of `spectrum` that lies from `lowHz` to `highHz`, in decibels. */
export function getBandShare(spectrum, lowHz, highHz) {
  return getDecibels(getBandPower(spectrum, lowHz, highHz) / getBandPower(spectrum, 0, Infinity));
}

/**
 * Returns how far the mean frequency within 20% of `expectedHz` is from it, in cents. Weighting by
 * power finds the center of a vibrato or of detuned oscillators.
 */
export function measureTuningError(spectrum, expectedHz) {
  const firstBin = Math.round((0.8 * expectedHz) / BIN_HZ);
  const bins = spectrum.subarray(firstBin, Math.round((1.2 * expectedHz) / BIN_HZ));
  const power = bins.reduce((sum, binPower) => sum + binPower, 0);
  const meanOffset = bins.reduce((sum, binPower, offset) => sum + binPower * offset, 0) / power;
  return 1200 * Math.log2(((firstBin + meanOffset) * BIN_HZ) / expectedHz);
}

/** Returns the size of the sharpest discontinuity in `signal`. A step of 1 measures about 0.14. */
export function measureClick(signal) {
  let differences = signal;
  for (let order = 0; order < CLICK_DIFFERENCE_ORDER; order += 1) {
    const previous = differences;
    differences = previous.subarray(1).map((value, frame) => (value - previous[frame]) / 2);
  }
  return getPeak(differences);
}

function getProfile(edges, getPower) {
  const powers = edges.slice(1).map((end, index) => getPower(edges[index], end));
  const maxPower = Math.max(...powers);
  return powers.map((power) => Math.max(getDecibels(power / maxPower), PROFILE_FLOOR_DECIBELS));
}

/** Returns the third-octave spectrum and the envelope of a one-second `signal`, in decibels. */
export function getTimbre(signal) {
  const spectrum = getPowerSpectrum(signal);
  return {
    spectrum: getProfile(THIRD_OCTAVE_EDGES_HZ, (low, high) => getBandPower(spectrum, low, high)),
    envelope: getProfile(
      ENVELOPE_EDGES_SECONDS,
      (start, end) => getRms(sliceSeconds(signal, start, end)) ** 2
    ),
  };
}

/** Returns the RMS difference of two timbres' spectra or envelopes, whichever is larger, in dB. */
function getTimbreDistance(first, second) {
  const getDistance = (key) => getRms(first[key].map((level, index) => level - second[key][index]));
  return Math.max(getDistance('spectrum'), getDistance('envelope'));
}

/** Returns the names of each pair of named `timbres` that is alike in spectrum and in envelope. */
export function findSimilarPairs(timbres) {
  return timbres.flatMap((first, index) =>
    timbres
      .slice(index + 1)
      .filter((second) => getTimbreDistance(first, second) < MIN_TIMBRE_DISTANCE_DECIBELS)
      .map((second) => `${first.name} and ${second.name}`)
  );
}
