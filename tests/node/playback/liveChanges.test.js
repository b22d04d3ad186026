import { setEffectAmount } from '../../../src/music/jam';
import { createRange } from '../../../src/utils/math';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  STEP_MS,
} from './support/createPlaybackHarness';

const HATS = createNoteRow({ track: 'rhythm', row: 3 });

afterEach(() => jest.useRealTimers());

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

  test('a tempo drag at 60 frames a second moves pending notes at most once per step', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam({ bpm: 240, notes: HATS }));
    await harness.playUntil(0);
    // The filter sweep is realigned once per retiming.
    const alignSweep = jest.spyOn(harness.audioEngine, 'alignSweep');

    for (const frameIndex of createRange(60)) {
      harness.setJamFields({ bpm: 239 - (frameIndex % 10) });
      await advanceTime(1000 / 60);
    }

    expect(alignSweep.mock.calls.length).toBeGreaterThan(10);
    expect(alignSweep.mock.calls.length).toBeLessThanOrEqual(16);
  });
});
