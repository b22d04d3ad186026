import { CLOSED_HAT_ROW, OPEN_HAT_ROW } from '../../../src/constants/drumSets';
import { getMidiPitch } from '../../../src/music/pitch';
import { getFrameCount } from '../../../src/services/audio/audioFormat';
import { createRange } from '../../../src/utils/math';
import { createAudioJam, STEP_SECONDS } from './support/audioJams';
import {
  CLICK_THRESHOLD,
  findOnsetFrame,
  findTones,
  getFrequency,
  getLevelDecibels,
  getPeak,
  getRms,
  measureClick,
  measurePeakFrequency,
  sliceSeconds,
} from './support/signalAnalysis';
import { createShippedSoundsEngine, renderMix } from './support/testEngines';
import { getPadFrequency, PAD_SECONDS, RELEASE_SECONDS } from './support/testSounds';

const sliceSteps = (signal, fromStep, toStep) =>
  sliceSeconds(signal, fromStep * STEP_SECONDS, toStep * STEP_SECONDS);

const getRowFrequencies = (jam, track, rows) =>
  rows.map((row) => getFrequency(getMidiPitch(jam, track, row)));

test('a painted melody sounds the right pitches at the right times', async () => {
  const notes = [0, 2, 4, 7].map((row, index) => ({ row, step: 2 + 8 * index, lengthSteps: 2 }));
  const jam = createAudioJam({ gridLength: 32, notes });

  const { left } = await renderMix(jam, { barCount: 2, engine: createShippedSoundsEngine() });

  [261.63, 329.63, 392, 523.25].forEach((expectedHz, index) => {
    const { step } = notes[index];
    const onsetFrame = findOnsetFrame(left, getFrameCount((step - 1) * STEP_SECONDS));
    const candidates = [-12, -1, 0, 1].map((semitones) => expectedHz * 2 ** (semitones / 12));
    expect(onsetFrame / 48000).toBeCloseTo(step * STEP_SECONDS, 2);
    expect(findTones(sliceSteps(left, step, step + 2), candidates)).toEqual([expectedHz]);
  });
});

test('a chord sounds its three tones', async () => {
  const jam = createAudioJam({ notes: [{ track: 'chords', row: 5, lengthSteps: 8 }] });

  const { left } = await renderMix(jam);

  const octave = createRange(12).map((index) => getFrequency(57 + index));
  expect(findTones(sliceSteps(left, 0, 8), octave)).toEqual([57, 60, 64].map(getFrequency));
});

test('swing delays an odd step by a third of a step', async () => {
  const jam = createAudioJam({ swing: 1, notes: [{ step: 3 }] });

  const { left } = await renderMix(jam);

  expect(findOnsetFrame(left) - 1).toBeCloseTo(getFrameCount((3 + 1 / 3) * STEP_SECONDS), -1);
});

test('an accent is about 5 dB louder', async () => {
  const jam = createAudioJam({ notes: [{ step: 0 }, { step: 8, accent: true }] });

  const { left } = await renderMix(jam);

  const gain = getRms(sliceSteps(left, 8, 9)) / getRms(sliceSteps(left, 0, 1));
  expect(getLevelDecibels(gain)).toBeCloseTo(5.4, 0);
});

describe('a note of 64 steps at 40 BPM', () => {
  const END_SECONDS = 24;
  let left;

  beforeAll(async () => {
    const jam = createAudioJam({ bpm: 40, gridLength: 64, notes: [{ row: 3, lengthSteps: 64 }] });
    ({ left } = await renderMix(jam, { barCount: 4 }));
  });

  test('sustains its level to the end', () => {
    const endLevel = getRms(sliceSeconds(left, END_SECONDS - 1, END_SECONDS));

    expect(endLevel / getRms(sliceSeconds(left, 0.1, 1.1))).toBeCloseTo(1, 2);
  });

  test('has no click at its loop points, the slice joins or its release', () => {
    expect(measureClick(left)).toBeLessThan(CLICK_THRESHOLD);
  });

  test('is silent after its release', () => {
    expect(getPeak(sliceSeconds(left, END_SECONDS + RELEASE_SECONDS + 0.001, 30))).toBe(0);
  });
});

test('a drum plays to the end of its sample, past the end of its step', async () => {
  const jam = createAudioJam({ notes: [{ track: 'rhythm' }] });

  const { left } = await renderMix(jam);

  expect(getRms(sliceSeconds(left, PAD_SECONDS - 0.1, PAD_SECONDS))).toBeGreaterThan(0.03);
});

test('a closed hat chokes the open hat and no other drum', async () => {
  const notes = [
    { track: 'rhythm', step: 0, row: 0 },
    { track: 'rhythm', step: 0, row: OPEN_HAT_ROW },
    { track: 'rhythm', step: 2, row: CLOSED_HAT_ROW },
  ];
  const padFrequencies = createRange(8).map(getPadFrequency);

  const { left } = await renderMix(createAudioJam({ notes }));

  const findPads = (fromStep) =>
    findTones(sliceSteps(left, fromStep, fromStep + 1), padFrequencies);
  expect(findPads(1)).toEqual([0, OPEN_HAT_ROW].map(getPadFrequency));
  expect(findPads(3)).toEqual([0, CLOSED_HAT_ROW].map(getPadFrequency));
});

test.each([
  ['melody', 8],
  ['bass', 4],
])('with the %s limit of %i voices, one more steals the oldest', async (track, limit) => {
  const rows = createRange(limit + 1);
  const notes = rows.map((row) => ({ track, row, step: row, lengthSteps: 32 - row }));
  const jam = createAudioJam({ gridLength: 32, notes });

  const { left } = await renderMix(jam, { barCount: 2 });

  const frequencies = getRowFrequencies(jam, track, rows);
  expect(findTones(sliceSteps(left, 16, 26), frequencies)).toEqual(frequencies.slice(1));
  expect(measureClick(left)).toBeLessThan(CLICK_THRESHOLD);
});

test('a release tail is stolen before a held note', async () => {
  const shortNotes = createRange(14).map((index) => ({
    row: 7 + (index % 7),
    step: 1 + Math.floor(index / 7),
  }));
  const jam = createAudioJam({ notes: [{ row: 0, lengthSteps: 16 }, ...shortNotes] });

  const { left } = await renderMix(jam);

  expect(measurePeakFrequency(sliceSteps(left, 8, 16))).toBeCloseTo(261.6, 0);
});
