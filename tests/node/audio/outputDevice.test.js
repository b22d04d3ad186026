import { RESUME_TIMEOUT_MS } from '../../../src/services/audio/live/resumeContext';
import { createBandJam, setAllEffects } from './support/audioJams';
import { getProcessedNodes } from './support/createNativeModel';
import { createModelEngine, startModelPlayback } from './support/startModelPlayback';

const START_DELAY_MS = 80;
const KICK = { track: 'rhythm', soundIndex: 0, row: 0, pitches: [36], velocity: 100, startTime: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a stream that starts some time after resume() resolves', () => {
  async function createDelayedEngine() {
    const { engine, model } = createModelEngine();
    model.device.startDelayMs = START_DELAY_MS;
    await engine.loadSound(KICK.track, KICK.soundIndex);
    return { engine, model };
  }

  test('plays the first note after start()', async () => {
    const { engine, model } = await createDelayedEngine();

    engine.start().then(() => engine.playSample(KICK));
    await jest.advanceTimersByTimeAsync(2 * START_DELAY_MS);

    expect(model.liveContext.sources).toHaveLength(1);
  });

  test('receives the mix that was set before start()', async () => {
    const { engine, model } = await createDelayedEngine();
    engine.applyMix(setAllEffects(createBandJam(), 1));

    engine.start();
    await jest.advanceTimersByTimeAsync(2 * START_DELAY_MS);

    expect(getProcessedNodes(model.liveContext).map((node) => node.type)).toContain('delay');
  });

  test('is resumed once by overlapping starts', async () => {
    const { engine, model } = await createDelayedEngine();

    engine.start();
    engine.start();
    await jest.advanceTimersByTimeAsync(2 * START_DELAY_MS);

    expect([...model.brokenRules]).toEqual([]);
  });
});

test('a stream that was disconnected in the background is replaced on Play', async () => {
  const { model, context, playbackStore } = await startModelPlayback(createBandJam());
  playbackStore.getState().suspend();
  await jest.advanceTimersByTimeAsync(100);
  context.isStreamOpen = false;

  await playbackStore.getState().play();
  await jest.advanceTimersByTimeAsync(500);

  expect(context.state).toBe('closed');
  expect(model.liveContext.sources).not.toEqual([]);
});

test('a start succeeds once an unavailable device has returned', async () => {
  const { engine, model } = createModelEngine();
  model.device.isAvailable = false;
  await expect(engine.start()).rejects.toThrow('Failed to resume');
  model.device.isAvailable = true;

  await engine.start();

  expect(model.liveContext.state).toBe('running');
});

test('a start rejects when no stream starts within the timeout', async () => {
  const { engine, model } = createModelEngine();
  model.device.startDelayMs = 10 * RESUME_TIMEOUT_MS;

  const results = Promise.allSettled([engine.start()]);
  await jest.advanceTimersByTimeAsync(2 * RESUME_TIMEOUT_MS);

  expect((await results)[0].reason.message).toMatch('did not resume');
});

test('a Stop during a change of output device ends the notes when the stream returns', async () => {
  const { context, playbackStore } = await startModelPlayback(createBandJam());
  await jest.advanceTimersByTimeAsync(100);
  await context.suspend();

  playbackStore.getState().stop();
  await jest.advanceTimersByTimeAsync(200);
  await context.resume();
  await jest.advanceTimersByTimeAsync(200);

  const stopTimes = context.sources.map(({ state }) => state.stopTime);
  expect(Math.max(...stopTimes)).toBeLessThan(context.currentTime);
});
