import { ROW_COUNTS, TRACKS } from '../../../src/constants/music';
import { setEffectAmount } from '../../../src/music/jam';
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

describe('edits while playing', () => {
  test('a note placed on the next step is heard', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());
    await harness.playUntil(STEP_MS - 10);

    harness.toggleCell({ track: 'bass', step: 1, row: 0 });
    await advanceTime(500);

    expect(harness.getStartTimesMs()).toEqual([getStepMs(1)]);
  });

  test('a note erased from the next step is not heard', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: [{ step: 1 }] }));
    await harness.playUntil(STEP_MS - 10);

    harness.toggleCell({ track: 'melody', step: 1, row: 0 });
    await advanceTime(500);

    expect(harness.getStartedVoices()).toEqual([]);
  });

  test('a held note that is erased ends at the next step', async () => {
    const notes = [{ lengthSteps: 16 }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    await harness.playUntil(2.5 * STEP_MS);

    harness.toggleCell({ track: 'melody', step: 0, row: 0 });

    expect(harness.getStartedVoices()).toMatchObject([{ endMs: getStepMs(3) }]);
  });

  test('a held note continues in a new key from the next step', async () => {
    const notes = [{ lengthSteps: 8 }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    await harness.playUntil(2.5 * STEP_MS);

    harness.setJamFields({ keyRoot: 2 });
    harness.setJamFields({ keyRoot: 4 });
    await advanceTime(STEP_MS);

    expect(harness.getStartedVoices()).toMatchObject([
      { pitches: [60], startMs: getStepMs(0), endMs: getStepMs(3) },
      { pitches: [64], startMs: getStepMs(3), endMs: getStepMs(8) },
    ]);
  });

  test('a long note resumes when its lane is unmuted', async () => {
    const notes = [{ lengthSteps: 8 }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    harness.setTrackFields('melody', { muted: true });
    await harness.playUntil(2.5 * STEP_MS);

    harness.setTrackFields('melody', { muted: false });
    await advanceTime(STEP_MS);

    expect(harness.getStartedVoices()).toMatchObject([
      { startMs: getStepMs(3), endMs: getStepMs(8) },
    ]);
  });

  test('solo silences the other lanes', async () => {
    const notes = [{ track: 'melody' }, { track: 'bass' }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    harness.setTrackFields('bass', { solo: true });

    await harness.playUntil(10);

    expect(harness.getStartedVoices()).toMatchObject([{ track: 'bass' }]);
  });

  test('placing a note schedules that note alone', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: HATS }));
    await harness.playUntil(STEP_MS / 2);
    const playSample = jest.spyOn(harness.audioEngine, 'playSample');

    harness.toggleCell({ track: 'bass', step: 1, row: 0 });

    expect(playSample.mock.calls).toMatchObject([[{ track: 'bass' }]]);
  });

  test('dragging an effect slider reschedules nothing', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: HATS }));
    const playSample = jest.spyOn(harness.audioEngine, 'playSample');
    await harness.playUntil(0);

    for (const frameIndex of createRange(60)) {
      harness.editJam((jam) => setEffectAmount(jam, 'rhythm', 'filter', frameIndex / 60));
      await advanceTime(16);
    }

    expect(playSample).toHaveBeenCalledTimes(harness.audioEngine.voices.length);
  });
});

describe('tempo changes', () => {
  test('the next step keeps its time and the new tempo follows it', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: HATS }));
    await harness.playUntil(1.5 * STEP_MS);

    harness.setJamFields({ bpm: 60 });
    await advanceTime(600);

    expect(harness.getStartTimesMs()).toEqual([0, 1, 2, 4, 6].map(getStepMs));
  });

  test('a held note still ends on its last step', async () => {
    const notes = [{ lengthSteps: 8 }];
    const harness = await createPlaybackHarness(createPlaybackJam({ notes }));
    await harness.playUntil(1.5 * STEP_MS);

    harness.setJamFields({ bpm: 240 });

    expect(harness.getStartedVoices()).toMatchObject([{ endMs: getStepMs(2 + 6 / 2) }]);
  });

  test('each step sounds once, in order, while the tempo sweeps 40, 240, 40 in 2 s', async () => {
    const rows = createRange(16).map((step) => step % 8);
    const notes = rows.map((row, step) => ({ track: 'rhythm', row, step }));
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm: 40, notes }));
    await harness.playUntil(0);

    for (const frameIndex of createRange(121)) {
      harness.setJamFields({ bpm: Math.round(240 - (Math.abs(frameIndex - 60) * 200) / 60) });
      await advanceTime(1000 / 60);
    }

    const soundedRows = harness.getStartedVoices().map(({ row }) => row);
    expect(soundedRows.length).toBeGreaterThan(12);
    expect(soundedRows).toEqual(createRange(soundedRows.length).map((step) => step % 8));
  });

  test('each step sounds once while the swing is dragged', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ notes: HATS }));
    await harness.playUntil(0);

    for (const frameIndex of createRange(126)) {
      harness.setJamFields({ swing: (frameIndex % 11) / 10 });
      await advanceTime(16);
    }

    expect(harness.getStartedVoices()).toHaveLength(17);
  });

  test('a tempo drag on a full grid hands the engine at most two steps at once', async () => {
    const notes = TRACKS.flatMap((track) =>
      createRange(ROW_COUNTS[track]).flatMap((row) => createNoteRow({ track, row }))
    );
    const notesPerStep = notes.length / 16;
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm: 240, notes }));
    const playSample = jest.spyOn(harness.audioEngine, 'playSample');
    const burstSizes = [];
    await harness.playUntil(0);

    for (const timeMs of createRange(1000)) {
      playSample.mockClear();
      if (timeMs % 16 === 0) {
        harness.setJamFields({ bpm: 240 - ((timeMs / 16) % 20) });
      }
      await advanceTime(1);
      burstSizes.push(playSample.mock.calls.length);
    }

    expect(Math.max(...burstSizes)).toBeLessThanOrEqual(2 * notesPerStep);
    expect(harness.getStartedVoices()).toHaveLength(harness.heardSteps.length * notesPerStep);
  });
});
