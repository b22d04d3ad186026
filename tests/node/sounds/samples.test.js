import path from 'node:path';
import { getFrameCount, getPeak, SAMPLE_RATE } from '../../../scripts/sounds/blocks/signals';
import { KITS, RECIPES } from '../../../scripts/sounds/catalog';
import { renderPadSample, renderPitchedSample } from '../../../scripts/sounds/renderSample';
import { TRACKS } from '../../../src/constants/music';
import { measureClick } from '../../support/soundAnalysis';
import { decodeSample, getSounds } from '../../support/shippedSounds';

const PCM_STEP = 1 / 32768;
const MAX_PEAK = 10 ** (-1 / 20);
const MAX_DC_OFFSET = 10 ** (-60 / 20);
const SEAM_FRAME_COUNT = 16;

const samplesByFileName = new Map();

beforeAll(async () => {
  for (const sample of TRACKS.flatMap(getSounds).flatMap(({ samples }) => samples)) {
    const frames = await decodeSample(sample);
    samplesByFileName.set(path.basename(sample.asset), { ...sample, frames });
  }
});

/** Returns the file names of the samples for which `isFaulty(sample)` is true. */
function findFaultyFiles(isFaulty) {
  return [...samplesByFileName].filter(([, sample]) => isFaulty(sample)).map(([name]) => name);
}

function isLooped(sample) {
  return sample.loopStartSeconds !== null;
}

function getLoopFrames({ frames, loopStartSeconds, loopEndSeconds }) {
  return frames.subarray(getFrameCount(loopStartSeconds), getFrameCount(loopEndSeconds));
}

/** Returns true if the jump from the loop's end to its start is sharper than anything inside it. */
function hasLoopClick(sample) {
  const loop = getLoopFrames(sample);
  const seam = Float32Array.of(
    ...loop.subarray(-SEAM_FRAME_COUNT),
    ...loop.subarray(0, SEAM_FRAME_COUNT)
  );
  return measureClick(seam) > measureClick(loop) + PCM_STEP;
}

function getMaxDifference(frames, signal) {
  return getPeak(frames.map((value, frame) => value - signal[frame]));
}

test('every file has the duration that the manifest states', () => {
  const isFaulty = (sample) => sample.frames.length !== getFrameCount(sample.durationSeconds);

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('no sample peaks over -1 dBFS', () => {
  expect(findFaultyFiles(({ frames }) => getPeak(frames) > MAX_PEAK)).toEqual([]);
});

test('no sample has a DC offset over -60 dBFS', () => {
  const isFaulty = (sample) => {
    const frames = isLooped(sample) ? getLoopFrames(sample) : sample.frames;
    const mean = frames.reduce((sum, value) => sum + value, 0) / frames.length;
    return Math.abs(mean) > MAX_DC_OFFSET;
  };

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('every sample rises from zero, so that its start does not click', () => {
  const isFaulty = ({ frames }) => frames[0] !== 0 || getPeak(frames.subarray(0, 3)) > 0.02;

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('every sample is heard within 30 ms, so that a one-step note sounds on time', () => {
  const isFaulty = ({ frames }) =>
    getPeak(frames.subarray(0, getFrameCount(0.03))) < getPeak(frames) / 10;

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('every sample without a loop ends in silence', () => {
  const isFaulty = (sample) =>
    !isLooped(sample) && getPeak(sample.frames.subarray(-SEAM_FRAME_COUNT)) > PCM_STEP;

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('every loop point converts to a whole frame without rounding', () => {
  const isWholeFrame = (seconds) => Number.isInteger(Math.fround(seconds) * SAMPLE_RATE);
  const isFaulty = (sample) =>
    isLooped(sample) && ![sample.loopStartSeconds, sample.loopEndSeconds].every(isWholeFrame);

  expect(findFaultyFiles(isFaulty)).toEqual([]);
});

test('no loop clicks', () => {
  expect(findFaultyFiles((sample) => isLooped(sample) && hasLoopClick(sample))).toEqual([]);
});

test('the click measurement detects a loop that is one frame short', () => {
  const sample = samplesByFileName.get('chords_warm_pad_57.flac');

  const shortenedSample = { ...sample, loopEndSeconds: sample.loopEndSeconds - 1 / SAMPLE_RATE };

  expect(hasLoopClick(shortenedSample)).toBe(true);
});

test('a pitched recipe renders its shipped file again', () => {
  const flute = RECIPES.melody.find(({ name }) => name === 'Flute');
  const { frames } = samplesByFileName.get('melody_flute_68.flac');

  const { signal } = renderPitchedSample(flute, 68);

  expect(getMaxDifference(frames, signal)).toBeLessThan(2 * PCM_STEP);
});

test('a drum recipe renders its shipped file again', () => {
  const { frames } = samplesByFileName.get('rhythm_studio_1.flac');

  const { signal } = renderPadSample(KITS[0], 1);

  expect(getMaxDifference(frames, signal)).toBeLessThan(2 * PCM_STEP);
});
