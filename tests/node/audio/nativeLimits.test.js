import { SAMPLE_BANKS } from '../../../assets/sounds/sampleBanks';
import { EFFECT_TYPES } from '../../../src/constants/music';
import { setBpm, setEffectAmount, updateTrack } from '../../../src/music/jam';
import { createRange } from '../../../src/utils/math';
import { getNearestSample, getPlayablePitches, PITCHED_TRACKS } from '../../support/shippedSounds';
import { createBandJam, createFullGridJam, setAllEffects } from './support/audioJams';
import { checkTopology, createNativeModel, getProcessedNodes } from './support/createNativeModel';
import { createModelEngine, startModelPlayback } from './support/startModelPlayback';

const FRAME_INTERVAL_MS = 16;
const FULL_GRID_JAM = setAllEffects(createFullGridJam({ gridLength: 64, bpm: 240 }), 1);

/** The band with a looped sample in every pitched lane. */
const SUSTAINED_JAM = PITCHED_TRACKS.reduce(
  (jam, track) => {
    const soundIndex = SAMPLE_BANKS[track].findIndex((bank) => bank.samples[0].loopEndSeconds);
    return updateTrack(jam, track, { soundIndex });
  },
  createBandJam({ bpm: 60 })
);

const countProcessedNodes = (context) =>
  getProcessedNodes(context).filter((node) => node.type !== 'gain' && node.type !== 'source')
    .length;

/** Calls `edit(jam, frameIndex)` on each of 120 display frames. */
async function dragSlider(editJam, edit) {
  for (const frameIndex of createRange(120)) {
    editJam((jam) => edit(jam, frameIndex));
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
  }
}

afterEach(() => jest.useRealTimers());

describe('the model of the native engine', () => {
  test('reports a fan-out of default nodes and a feedback cycle', () => {
    const { audioApi, brokenRules } = createNativeModel();
    const context = new audioApi.OfflineAudioContext(1, 128);
    const [first, second] = [new audioApi.GainNode(context), new audioApi.GainNode(context)];
    first.connect(second).connect(first).connect(context.destination);

    checkTopology(context);

    expect([...brokenRules]).toEqual(['A fan-out joins explicit nodes', 'There is no cycle']);
  });

  test('reports full queues', async () => {
    const { audioApi, brokenRules } = createNativeModel();
    const context = new audioApi.AudioContext();
    await context.resume();

    createRange(1024).forEach(() => new audioApi.GainNode(context));
    await context.suspend();

    expect([...brokenRules]).toEqual(['The command queue has room', 'The graph queue has room']);
  });
});

describe('live playback', () => {
  test('sustained notes through every effect obey the graph rules', async () => {
    const { model, context } = await startModelPlayback(setAllEffects(SUSTAINED_JAM, 0.5));

    await jest.advanceTimersByTimeAsync(5000);
    checkTopology(context);

    expect(context.sources.filter(({ state }) => state.loopStart > 0.01)).not.toEqual([]);
    expect([...model.brokenRules]).toEqual([]);
  });

  test('a full 64-step grid at 240 BPM stays within the queue limits', async () => {
    const { model } = await startModelPlayback(FULL_GRID_JAM);

    await jest.advanceTimersByTimeAsync(4500);

    expect([...model.brokenRules]).toEqual([]);
  });

  test('the first steps of a full grid each get their 32 sources in time', async () => {
    const { context } = await startModelPlayback(createFullGridJam({ gridLength: 8, bpm: 240 }));

    await jest.advanceTimersByTimeAsync(1000);

    const timelySources = context.sources.filter(
      ({ state }) => state.startTime < 0.5 && state.startTime > state.creationTime
    );
    expect(timelySources).toHaveLength(8 * 32);
  });

  test.each([
    ...EFFECT_TYPES.map((type) => [
      type,
      (jam, frameIndex) => setEffectAmount(jam, 'melody', type, (frameIndex % 40) / 40),
    ]),
    ['tempo', (jam, frameIndex) => setBpm(jam, 240 - (frameIndex % 60))],
  ])('dragging the %s slider over a full grid stays within the queue limits', async (_, edit) => {
    const { model, editJam } = await startModelPlayback(FULL_GRID_JAM);

    await dragSlider(editJam, edit);

    expect([...model.brokenRules]).toEqual([]);
  });

  test('a suspended engine queues nothing, whatever it is asked to play or mix', async () => {
    const { engine, context } = await startModelPlayback(SUSTAINED_JAM);
    await engine.suspend();
    const { graphEventCount } = context;

    engine.applyMix(setAllEffects(SUSTAINED_JAM, 1));
    await jest.advanceTimersByTimeAsync(1000);
    engine.playSample({ track: 'rhythm', soundIndex: 0, row: 0, pitches: [36], startTime: 0 });
    await jest.advanceTimersByTimeAsync(100);

    expect(context.graphEventCount).toBe(graphEventCount);
  });

  test('a late sustained note starts in the future, in phase with its loop', async () => {
    const { engine, context, playbackStore } = await startModelPlayback(SUSTAINED_JAM);
    playbackStore.getState().stop();
    await jest.advanceTimersByTimeAsync(100);
    const { soundIndex } = SUSTAINED_JAM.tracks.melody;
    const pitches = [SAMPLE_BANKS.melody[soundIndex].samples[0].rootPitch];
    const note = { track: 'melody', soundIndex, row: 0, pitches, velocity: 100 };

    engine.playSample({ ...note, startTime: 0, endTime: 10 });
    await jest.advanceTimersByTimeAsync(0);

    const [firstPass, loop] = context.sources.slice(-2).map(({ state }) => state);
    expect(firstPass.startTime).toBeGreaterThan(context.currentTime + 0.001);
    expect(loop.startTime - firstPass.startTime).toBeCloseTo(loop.offset, 5);
  });

  test('ten minutes of playback leak no voice or buffer', async () => {
    const { model, context, playbackStore } = await startModelPlayback(SUSTAINED_JAM);
    const countBuffers = () => context.sources.filter(({ state }) => state.buffer).length;

    await jest.advanceTimersByTimeAsync(10 * 60 * 1000);
    const playingBufferCount = countBuffers();
    playbackStore.getState().stop();
    await jest.advanceTimersByTimeAsync(5000);

    expect(context.sources.length).toBeGreaterThan(2500);
    expect(playingBufferCount).toBeLessThan(40);
    expect(countBuffers()).toBe(0);
    expect([...model.brokenRules]).toEqual([]);
  });

  test('effects that return to zero leave the signal path', async () => {
    const { context, editJam } = await startModelPlayback(createBandJam());
    const dryNodeCount = countProcessedNodes(context);
    editJam((jam) => setAllEffects(jam, 1));
    await jest.advanceTimersByTimeAsync(100);
    const wetNodeCount = countProcessedNodes(context);

    editJam((jam) => setAllEffects(jam, 0));
    await jest.advanceTimersByTimeAsync(3000);

    expect(wetNodeCount).toBeGreaterThan(dryNodeCount);
    expect(countProcessedNodes(context)).toBe(dryNodeCount);
    expect(context.sources.filter(({ state }) => state.stopTime === Infinity)).toEqual([]);
  });
});

describe('exports', () => {
  const renderOnModel = async (jam, barCount) => {
    const { model, engine } = createModelEngine();
    await engine.renderMix(barCount, { jam, sectionIds: [0], onSlice() {} });
    return model;
  };

  test.each([
    ['a full grid at 240 BPM', FULL_GRID_JAM, 12],
    ['sustained notes at 40 BPM', setAllEffects(setBpm(SUSTAINED_JAM, 40), 1), 3],
  ])('%s obeys the graph rules and queue limits', async (_, jam, barCount) => {
    const model = await renderOnModel(jam, barCount);

    expect([...model.brokenRules]).toEqual([]);
  });

  test('a finished context holds no copy of a voice or a lane', async () => {
    const model = await renderOnModel(createBandJam(), 8);

    expect(model.retainedBufferCount).toBe(0);
  });

  test('a render completes when its suspend() reaches the render thread too late', async () => {
    const { model, engine } = createModelEngine();
    const onSlice = jest.fn();
    model.isSuspendLate = true;

    await engine.renderMix(1, { jam: createBandJam(), sectionIds: [0], onSlice });

    expect(onSlice).toHaveBeenCalledTimes(1);
  });

  test('contexts render in parallel, at most four at once', async () => {
    const model = await renderOnModel(createBandJam(), 32);

    expect(model.maxRenderCount).toBeGreaterThan(1);
    expect(model.maxRenderCount).toBeLessThanOrEqual(4);
  });
});

test.each(PITCHED_TRACKS)('no %s pitch needs a playback rate over the native limit', (track) => {
  const pitches = getPlayablePitches(track);

  const transpositions = SAMPLE_BANKS[track].flatMap((bank) =>
    pitches.map((pitch) => pitch - getNearestSample(bank, pitch).rootPitch)
  );

  expect(2 ** (Math.max(...transpositions) / 12)).toBeLessThanOrEqual(4);
});
