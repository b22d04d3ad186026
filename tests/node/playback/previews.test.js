import { addTestNotes } from '../../support/jams';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
} from './support/createPlaybackHarness';
import { getNoteMessages } from './support/midiLog';

const createMelodyJam = () => createPlaybackJam({ notes: createNoteRow({ track: 'melody' }) });

afterEach(() => jest.useRealTimers());

describe('audition', () => {
  function createGuestJam() {
    const jam = createPlaybackJam({ id: 'guest', bpm: 240, gridLength: 8 });
    return addTestNotes(addTestNotes(jam, [{ track: 'bass' }], 2), [{ track: 'chords' }], 9);
  }

  test('it plays the other jam in song order at its own tempo', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());

    await harness.playback.startAudition(createGuestJam());
    await advanceTime(getStepMs(5));

    expect(harness.getStartedVoices()).toMatchObject([
      { track: 'bass', startMs: getStepMs(0) },
      { track: 'chords', startMs: getStepMs(4) },
    ]);
  });

  test('it replaces the playback of the open jam', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playUntil(10);

    await harness.playback.startAudition(createGuestJam());
    await advanceTime(500);

    expect(harness.store.getState()).toMatchObject({ isPlaying: false, isAuditioning: true });
    expect(harness.heardSteps).toHaveLength(1);
  });

  test('it is heard on the phone and sends no MIDI, even with MIDI only on', async () => {
    const preferences = { midiOnly: true, midiClockSend: true };
    const harness = await createPlaybackHarness(createMelodyJam(), {
      hasDevice: true,
      preferences,
    });

    await harness.playback.startAudition(createGuestJam());
    await advanceTime(200);

    expect(harness.getStartedVoices()).toHaveLength(1);
    expect(harness.midiPort.sentMessages).toEqual([]);
  });

  test('stopping it restores the mix of the open jam', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playback.startAudition(createGuestJam());

    harness.playback.stop();

    expect(harness.audioEngine.mixes.at(-1).bpm).toBe(120);
  });
});

describe('previews', () => {
  const NOTE = { track: 'bass', step: 0, row: 0, lengthSteps: 1, accent: false };

  test('the first preview starts the audio engine', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());

    harness.playback.previewNote(NOTE);
    await advanceTime(0);

    expect(harness.audioEngine.isRunning).toBe(true);
    expect(harness.getStartedVoices()).toMatchObject([{ pitches: [36], isPreview: true }]);
  });

  test('with the engine running, a preview sounds before the call returns', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());
    await harness.playUntil(0);

    harness.playback.previewNote(NOTE, { durationSteps: 4 });

    expect(harness.getStartedVoices()).toMatchObject([
      { startMs: getStepMs(0), endMs: getStepMs(4) },
    ]);
  });

  test('a preview of another sound decodes it first', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());

    harness.playback.previewNote(NOTE, { soundIndex: 7 });
    await advanceTime(0);

    expect(harness.audioEngine.isSoundLoaded('bass', 7)).toBe(true);
    expect(harness.getStartedVoices()).toMatchObject([{ soundIndex: 7 }]);
  });

  test('a preview that is stopped while it loads never sounds', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam());

    const stopPreview = harness.playback.previewNote(NOTE, { soundIndex: 7 });
    stopPreview();
    await advanceTime(100);

    expect(harness.audioEngine.voices).toEqual([]);
  });

  test('stopping a preview ends its sound and its MIDI note', async () => {
    const harness = await createPlaybackHarness(createPlaybackJam(), { hasDevice: true });
    const stopPreview = harness.playback.previewNote(NOTE);
    await advanceTime(40);

    stopPreview();
    await advanceTime(1000);

    expect(harness.getStartedVoices()).toMatchObject([{ endMs: 40 }]);
    expect(getNoteMessages(harness.midiPort)).toMatchObject([
      { type: 'on', channel: 3, pitch: 36, timeMs: 0 },
      { type: 'off', channel: 3, pitch: 36, timeMs: 40 },
    ]);
  });
});
