import { createAudioClock } from '../../../src/services/playback/createAudioClock';
import { createRange } from '../../../src/utils/math';
import {
  advanceTime,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  STEP_MS,
} from './support/createPlaybackHarness';

const NOTES = [
  { track: 'melody', step: 1 },
  { track: 'melody', step: 2, accent: true },
  { track: 'bass', step: 3, lengthSteps: 2 },
  { track: 'rhythm', step: 6, accent: true },
];

const getImpactTimesMs = ({ haptics }) => haptics.impacts.map(({ timeMs }) => timeMs);

afterEach(() => jest.useRealTimers());

async function playNotes(preferences) {
  const harness = await createPlaybackHarness(createPlaybackJam({ notes: NOTES }), { preferences });
  await harness.playUntil(7.8 * STEP_MS);
  return harness;
}

describe('step reports', () => {
  test('each step is reported when it sounds, not when it is scheduled', async () => {
    const { heardSteps } = await playNotes();

    expect(heardSteps.map(({ timeMs }) => timeMs)).toEqual(createRange(8).map(getStepMs));
  });

  test('a report lists the events of audible lanes only', async () => {
    const notes = [{ track: 'melody' }, { track: 'bass' }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    await harness.playback.play();

    harness.setTrackFields('melody', { muted: true });
    await advanceTime(getStepMs(0));

    expect(harness.heardSteps).toMatchObject([{ step: 0, events: [{ track: 'bass' }] }]);
  });

  test('the position is negative just before the first step', async () => {
    const { playback } = await createPlaybackHarness(createPlaybackJam());

    playback.play();

    expect(playback.getPosition()).toBeCloseTo(-0.4);
  });

  test('the position runs on past the end of the loop', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());

    await harness.playUntil(20.4 * STEP_MS);

    expect(harness.playback.getPosition()).toBeCloseTo(20.4);
  });
});

describe('haptics', () => {
  test.each([
    ['accents', [2, 6]],
    ['beat', [0, 4]],
    ['melody', [1, 2]],
    ['bass', [3]],
  ])('the source "%s" vibrates on steps %j', async (hapticSource, expectedSteps) => {
    const harness = await playNotes({ hapticSource });

    expect(getImpactTimesMs(harness)).toEqual(expectedSteps.map(getStepMs));
  });

  test('impacts have the chosen strength', async () => {
    const { haptics } = await playNotes({ hapticStrength: 'heavy' });

    expect(haptics.impacts.map(({ strength }) => strength)).toEqual(['heavy', 'heavy']);
  });

  test('a touch gives a tick', async () => {
    const { playback, haptics } = await createPlaybackHarness(createPlaybackJam());

    playback.playTouchTick();

    expect(haptics.ticks).toHaveLength(1);
  });

  test('with haptics off nothing vibrates', async () => {
    const { playback, haptics } = await playNotes({ haptics: false });

    playback.playTouchTick();

    expect(haptics).toMatchObject({ impacts: [], ticks: [] });
  });
});

describe('an output delay of 200 ms', () => {
  test('the playhead comes 200 ms later', async () => {
    const { playback } = await playNotes({ outputDelayMs: 200 });

    expect(playback.getPosition()).toBeCloseTo(7.8 - 200 / STEP_MS);
  });

  test('step reports come 200 ms later', async () => {
    const { heardSteps } = await playNotes({ outputDelayMs: 200 });

    expect(heardSteps.map(({ timeMs }) => timeMs - 200)).toEqual(createRange(7).map(getStepMs));
  });

  test('haptics come 200 ms later', async () => {
    const harness = await playNotes({ outputDelayMs: 200 });

    expect(getImpactTimesMs(harness)).toEqual([getStepMs(2) + 200, getStepMs(6) + 200]);
  });

  test('the audio does not move', async () => {
    const harness = await playNotes({ outputDelayMs: 200 });

    expect(harness.getStartTimesMs()).toEqual([1, 2, 3, 6].map(getStepMs));
  });
});

describe('the audio clock', () => {
  /** Reads a clock that reports `getAudioMs(monotonicMs)` every 25 ms, up to `durationMs`. */
  function readAudioClock(getAudioMs, durationMs) {
    let monotonicMs = 0;
    const audioClock = createAudioClock({
      audioEngine: { getCurrentTime: () => getAudioMs(monotonicMs) / 1000 },
      clock: { getMonotonicMs: () => monotonicMs },
    });
    for (const index of createRange(durationMs / 25 + 1)) {
      monotonicMs = index * 25;
      audioClock.readTime();
    }
    return audioClock;
  }

  test('time is smooth although the engine advances in 21 ms buffers', () => {
    const audioClock = readAudioClock((timeMs) => Math.floor(timeMs / 21) * 21, 2000);

    expect(audioClock.getSmoothTime()).toBeCloseTo(2, 3);
  });

  test('the wait for the first buffer does not shift the conversion', () => {
    const audioClock = readAudioClock((timeMs) => Math.max(0, timeMs - 60), 200);

    expect(audioClock.convertToMonotonicMs(1)).toBeCloseTo(1060);
  });

  test('the conversion recovers at once from a suspension', () => {
    const audioClock = readAudioClock(
      (timeMs) => Math.max(Math.min(timeMs, 500), timeMs - 400),
      950
    );

    expect(audioClock.convertToMonotonicMs(1)).toBeCloseTo(1400);
  });
});
