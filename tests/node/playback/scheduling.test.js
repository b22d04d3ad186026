import { createRange } from '../../../src/utils/math';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  roundMs,
  START_DELAY_MS,
  STEP_MS,
} from './support/createPlaybackHarness';

const HATS = createNoteRow({ track: 'rhythm', row: 3 });

afterEach(() => jest.useRealTimers());

/** Returns an array that collects how late each voice is handed to the engine, in milliseconds. */
function recordLateness(audioEngine) {
  const latenessesMs = [];
  const { playSample } = audioEngine;
  audioEngine.playSample = (note) => {
    latenessesMs.push((audioEngine.getCurrentTime() - note.startTime) * 1000);
    return playSample(note);
  };
  return latenessesMs;
}

describe('step times', () => {
  test('a note sounds at its step, for its length, at its pitch', async () => {
    const notes = [{ step: 2, row: 4, lengthSteps: 3 }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));

    await harness.playUntil(1000);

    expect(harness.getStartedVoices()).toMatchObject([
      { track: 'melody', pitches: [67], startMs: getStepMs(2), endMs: getStepMs(5) },
    ]);
  });

  test('step 4,095 at 110 BPM starts within one frame of its exact time', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm: 110, notes: HATS }));
    const expectedMs = (4095 * 60000) / 110 / 4;

    await harness.playUntil(expectedMs + 1);

    const errorMs = harness.getStartTimesMs()[4095] - START_DELAY_MS - expectedMs;
    expect(Math.abs(errorMs)).toBeLessThan(1000 / 48000);
  });

  test('full swing delays odd steps by a third of a step', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ swing: 1, notes: HATS }));

    await harness.playUntil(3.5 * STEP_MS);

    expect(harness.getStartTimesMs()).toEqual([0, 4 / 3, 2, 10 / 3].map(getStepMs));
  });

  test('a kick on step 0 sounds on each of 50 starts', async () => {
    const notes = [{ track: 'rhythm' }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));

    for (const startIndex of createRange(50)) {
      await harness.playUntil(1 + startIndex * 7);
      harness.playback.stop();
    }

    expect(harness.getStartedVoices()).toHaveLength(50);
  });

  test('the first note waits for a slow audio engine', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: [{ step: 0 }] }));
    harness.audioEngine.start = () => new Promise((resolve) => setTimeout(resolve, 400));

    harness.playback.play();
    await advanceTime(1000);

    expect(harness.getStartTimesMs()).toEqual([400 + START_DELAY_MS]);
  });
});

describe('stalls of the JavaScript thread', () => {
  test.each([40, 120, 240])('150 ms stalls move no note at %i BPM', async (bpm) => {
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm, notes: HATS }));
    const latenessesMs = recordLateness(harness.audioEngine);
    await harness.playUntil(0);

    for (const stallIndex of createRange(25)) {
      harness.stallThread(150);
      await advanceTime(60 + stallIndex);
    }

    const startTimesMs = harness.getStartTimesMs();
    const stepCount = Math.floor((performance.now() - START_DELAY_MS) / (15000 / bpm)) + 1;
    expect(startTimesMs).toEqual(
      createRange(stepCount).map((step) => roundMs(START_DELAY_MS + (step * 15000) / bpm))
    );
    expect(Math.max(...latenessesMs)).toBeLessThan(0);
  });

  test('after a long stall playback resumes in time, without the missed notes', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: HATS }));
    await harness.playUntil(10);

    harness.stallThread(2050);
    await advanceTime(350);

    expect(harness.getStartTimesMs()).toEqual([0, 1, 17, 18, 19].map(getStepMs));
  });

  test('after a long stall the missed steps are not reported in a burst', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm: 240, notes: HATS }));
    await harness.playUntil(10);

    harness.stallThread(2000);
    await advanceTime(300);

    const timesMs = harness.heardSteps.map(({ timeMs }) => timeMs);
    expect(new Set(timesMs).size).toBe(timesMs.length);
  });
});
