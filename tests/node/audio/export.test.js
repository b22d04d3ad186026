import { TRACKS } from '../../../src/constants/music';
import { setEffectAmount, updateTrack } from '../../../src/music/jam';
import { getFrameCount, SAMPLE_RATE } from '../../../src/services/audio/audioFormat';
import { addTestNotes } from '../../support/jams';
import { createAudioJam, createBandJam, setAllEffects } from './support/audioJams';
import {
  findOnsetFrame,
  getLevelDecibels,
  getPeak,
  measureResidual,
  sliceSeconds,
} from './support/signalAnalysis';
import { createModelEngine } from './support/startModelPlayback';
import { createTestEngine, renderMix, renderStems } from './support/testEngines';

const BAR_FRAME_COUNT = 2 * SAMPLE_RATE;

const sliceBar = (signal, barIndex) =>
  signal.subarray(barIndex * BAR_FRAME_COUNT, (barIndex + 1) * BAR_FRAME_COUNT);

test('step 4,095 at 110 BPM starts within one frame of its exact time', async () => {
  const jam = addTestNotes(createAudioJam({ bpm: 110, gridLength: 64 }), [{ step: 63 }], 1);
  const sectionIds = [...Array(63).fill(0), 1];
  let onsetFrame = null;

  await createTestEngine().renderMix(256, {
    jam,
    sectionIds,
    onSlice({ channels: [left], startFrame }) {
      const frame = left.findIndex(Boolean);
      onsetFrame ??= frame < 0 ? null : startFrame + frame;
    },
  });

  // The first frame of the test sine is zero, so it is detected one frame after its start.
  expect(Math.abs(onsetFrame - 1 - ((4095 * 60) / 110 / 4) * SAMPLE_RATE)).toBeLessThan(1);
});

test.each([40, 120, 240])(
  'at %i BPM the reverb of a last-step note fades out in the file',
  async (bpm) => {
    const jam = createAudioJam({
      bpm,
      melody: { reverbDelay: 1 },
      notes: [{ step: 15, accent: true }],
    });

    const { left, right } = await renderMix(jam);

    const barSeconds = 240 / bpm;
    const getEndPeak = (channel) => getPeak(channel.subarray(-getFrameCount(0.05)));
    expect(getPeak(sliceSeconds(left, barSeconds + 0.3, barSeconds + 0.5))).toBeGreaterThan(0.002);
    expect(getLevelDecibels(Math.max(getEndPeak(left), getEndPeak(right)))).toBeLessThan(-60);
  }
);

test('a mix that ends in silence is as long as its bars', async () => {
  const { left } = await renderMix(createAudioJam({ notes: [{}] }), { barCount: 0.5 });

  expect(left).toHaveLength(BAR_FRAME_COUNT / 2);
});

test('a seamless loop of 4 bars at 120 BPM is exactly 8 s', async () => {
  const jam = setAllEffects(createBandJam(), 1);

  const { left } = await renderMix(jam, { barCount: 4, isSeamless: true });

  expect(left).toHaveLength(8 * SAMPLE_RATE);
});

describe('a repeated bar with every effect', () => {
  const BAR_COUNT = 10;
  const jam = setAllEffects(createBandJam(), 0.7);
  let left;

  beforeAll(async () => {
    ({ left } = await renderMix(jam, { barCount: BAR_COUNT }));
  });

  test('sounds the same in the bars that span a slice join', () => {
    const expectedBar = sliceBar(left, 2);

    for (let barIndex = 3; barIndex < BAR_COUNT; barIndex += 1) {
      const difference = sliceBar(left, barIndex).map((value, frame) => value - expectedBar[frame]);
      expect(getLevelDecibels(getPeak(difference))).toBeLessThan(-55);
    }
  });

  test('sounds like the seamless loop, which has its tail at its start', async () => {
    const loop = await renderMix(jam, { isSeamless: true });

    expect(measureResidual(loop.left, sliceBar(left, 2))).toBeLessThan(-55);
    expect(measureResidual(loop.left, sliceBar(left, 0))).toBeGreaterThan(-20);
  });
});

test.each([
  ['muted', 'melody', { muted: true }],
  ['silenced by a solo', 'bass', { solo: true }],
])('the mix leaves out a lane that is %s', async (_, track, changes) => {
  const jam = updateTrack(createAudioJam({ notes: [{ track: 'melody' }] }), track, changes);

  const { left } = await renderMix(jam);

  expect(getPeak(left)).toBe(0);
});

describe('stems', () => {
  test('with an empty lane and a late bass are of equal length and aligned', async () => {
    const notes = [
      { track: 'melody', step: 0 },
      { track: 'bass', step: 48 },
      { track: 'rhythm', step: 48 },
    ];
    const jam = setEffectAmount(
      createAudioJam({ gridLength: 64, notes }),
      'bass',
      'reverbDelay',
      1
    );

    const stems = await renderStems(jam, { barCount: 4 });

    const lastBarFrame = 3 * BAR_FRAME_COUNT;
    expect(stems.map(({ track }) => track)).toEqual(TRACKS);
    expect(new Set(stems.map(({ left }) => left.length)).size).toBe(1);
    expect(stems.map(({ left }) => left.findIndex(Boolean) - 1)).toEqual([
      0,
      -2,
      lastBarFrame,
      lastBarFrame,
    ]);
  });

  test('include a muted lane', async () => {
    const jam = updateTrack(createAudioJam({ notes: [{}] }), 'melody', { muted: true });

    const [melody] = await renderStems(jam);

    expect(findOnsetFrame(melody.left)).toBeGreaterThan(0);
  });

  test('add up to the mix while the master does not limit', async () => {
    const jam = setAllEffects(createBandJam(), 0.5);

    const [mix, stems] = await Promise.all([renderMix(jam), renderStems(jam)]);

    const sum = mix.left.map((_, frame) =>
      stems.reduce((total, { left }) => total + left[frame], 0)
    );
    expect(measureResidual(sum, mix.left)).toBeLessThan(-60);
  });
});

describe('a render that ends early', () => {
  const createOptions = (fields) => ({ jam: createBandJam(), sectionIds: [0], ...fields });

  test('rejects after an abort, with no further slice and no context left rendering', async () => {
    const { engine, model } = createModelEngine();
    const controller = new AbortController();
    const onSlice = jest.fn(() => controller.abort());

    const rendering = engine.renderMix(64, createOptions({ signal: controller.signal, onSlice }));

    await expect(rendering).rejects.toThrow('aborted');
    expect(onSlice).toHaveBeenCalledTimes(1);
    expect(model.renderCount).toBe(0);
  });

  test('rejects with the error of onSlice', async () => {
    const { engine } = createModelEngine();
    const onSlice = () => Promise.reject(new Error('The disk is full'));

    const rendering = engine.renderStems(64, createOptions({ onSlice }));

    await expect(rendering).rejects.toThrow('The disk is full');
  });

  test.each([0, 1.25, 256.5, NaN])('rejects barCount %f', async (barCount) => {
    const rendering = createModelEngine().engine.renderMix(barCount, createOptions());

    await expect(rendering).rejects.toThrow(`received ${barCount}`);
  });
});
