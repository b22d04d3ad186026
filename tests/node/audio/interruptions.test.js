import { createAudioSession } from '../../../src/services/audio/createAudioSession';
import { createBandJam, setAllEffects } from './support/audioJams';
import { getProcessedNodes } from './support/createNativeModel';
import { createModelEngine, startModelPlayback } from './support/startModelPlayback';

afterEach(() => jest.useRealTimers());

async function interruptPlayback(jam = createBandJam()) {
  const playback = await startModelPlayback(jam);
  await jest.advanceTimersByTimeAsync(500);
  await playback.audioSession.interrupt();
  return playback;
}

test('an interruption stops playback, suspends the context and releases the session', async () => {
  const { playbackStore, context, audioSession } = await interruptPlayback();

  expect(playbackStore.getState().isPlaying).toBe(false);
  expect(context.state).toBe('suspended');
  expect(audioSession.isActive).toBe(false);
});

test('one play after an interruption sounds again', async () => {
  const { playbackStore, context, audioSession } = await interruptPlayback();
  const sourceCount = context.sources.length;

  await playbackStore.getState().play();
  await jest.advanceTimersByTimeAsync(500);

  expect(audioSession.isActive).toBe(true);
  expect(context.sources.length).toBeGreaterThan(sourceCount);
});

test('a start reclaims the session when the system has resumed the context', async () => {
  const { engine, context, audioSession } = await interruptPlayback();
  await context.resume();

  await engine.start();

  expect(audioSession.isActive).toBe(true);
});

test('no interrupted note or echo remains to sound on the next start', async () => {
  const { context } = await interruptPlayback(setAllEffects(createBandJam(), 1));

  const voiceSources = context.sources.filter(({ state }) => !state.loop);
  expect(Math.max(...voiceSources.map(({ state }) => state.stopTime))).toBeLessThan(
    context.currentTime
  );
  expect(getProcessedNodes(context).filter((node) => node.type === 'delay')).toEqual([]);
});

test('a suspend during the first start leaves the engine suspended', async () => {
  const { engine, model, audioSession } = createModelEngine();

  await Promise.all([engine.start(), engine.suspend()]);

  expect(model.liveContext.state).toBe('suspended');
  expect(audioSession.isActive).toBe(false);
});

test('a start during a suspend leaves the engine running', async () => {
  const { engine, context, audioSession } = await startModelPlayback(createBandJam());

  await Promise.all([engine.suspend(), engine.start()]);

  expect(context.state).toBe('running');
  expect(audioSession.isActive).toBe(true);
});

test('a start that the session refuses rejects and creates no context', async () => {
  const { engine, model, audioSession } = createModelEngine();
  audioSession.activate = () => Promise.reject(new Error('A call is in progress'));

  await expect(engine.start()).rejects.toThrow('A call is in progress');

  expect(model.liveContext).toBeNull();
});

test.each([
  ['interruption', { type: 'began' }, 1],
  ['interruption', { type: 'ended' }, 0],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, 1],
  ['routeChange', { reason: 'NewDeviceAvailable' }, 0],
])('the system event %s with %j reports %i interruptions', (name, event, expectedCount) => {
  const callbacks = {};
  const audioManager = {
    addSystemEventListener: (eventName, callback) => (callbacks[eventName] = callback),
  };
  const listener = jest.fn();
  createAudioSession(audioManager).subscribeToInterruptions(listener);

  callbacks[name](event);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
