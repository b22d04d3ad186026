import { setTrackVolume } from '../../../src/music/jam';
import {
  advanceTime,
  createNoteRow,
  createPlaybackHarness,
  createPlaybackJam,
  getStepMs,
  STEP_MS,
} from './support/createPlaybackHarness';

const createMelodyJam = () => createPlaybackJam({ notes: createNoteRow({ track: 'melody' }) });

afterEach(() => jest.useRealTimers());

describe('stopping', () => {
  describe.each([
    ['Stop', ({ playback }) => playback.togglePlayback()],
    ['backgrounding', ({ playback }) => playback.suspend()],
    ['an interruption', ({ audioEngine }) => audioEngine.interrupt()],
    [
      'opening another jam',
      ({ editorStore }) => editorStore.getState().openJam({ ...createMelodyJam(), id: 'other' }),
    ],
  ])('after %s', (_cause, stopPlayback) => {
    async function createStoppedHarness() {
      const harness = await createPlaybackHarness(createMelodyJam());
      await harness.playUntil(1.5 * STEP_MS);
      stopPlayback(harness);
      await advanceTime(1000);
      return harness;
    }

    test('the transport shows stopped and no further note sounds', async () => {
      const harness = await createStoppedHarness();

      expect(harness.store.getState()).toMatchObject({ isPlaying: false, playingSectionId: null });
      expect(harness.getStartedVoices()).toHaveLength(2);
    });

    test('no timer runs and the screen may sleep', async () => {
      const harness = await createStoppedHarness();

      expect(jest.getTimerCount()).toBe(0);
      expect(harness.keepAwake.activeTags.size).toBe(0);
    });

    test('one Play is heard again', async () => {
      const harness = await createStoppedHarness();

      await harness.playUntil(10);

      expect(harness.audioEngine.isRunning).toBe(true);
      expect(harness.getStartedVoices()).toHaveLength(3);
    });
  });

  test('a Stop before the audio engine has started plays nothing', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());

    harness.playback.play();
    harness.playback.stop();
    await advanceTime(1000);

    expect(harness.audioEngine.voices).toEqual([]);
  });

  test('closing the jam stops playback, and Play then does nothing', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playUntil(10);

    harness.editorStore.getState().openJam(null);
    await harness.playback.play();

    expect(harness.store.getState().isPlaying).toBe(false);
  });
});

describe('playing', () => {
  test('the screen stays awake', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());

    await harness.playUntil(0);

    expect([...harness.keepAwake.activeTags]).toEqual(['playback']);
  });

  test('a second Play does not restart', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playUntil(10);

    await harness.playback.play();
    await advanceTime(2 * STEP_MS);

    expect(harness.getStartTimesMs()).toEqual([0, 1, 2].map(getStepMs));
  });

  test('an audio engine that fails to start gives a toast and leaves it stopped', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    harness.audioEngine.start = () => Promise.reject(new Error('The session is in use'));

    await harness.playback.play();

    expect(harness.store.getState().isPlaying).toBe(false);
    expect(harness.showToast.mock.calls).toMatchObject([[{ title: "Sound couldn't start" }]]);
  });
});

describe('sounds and mix', () => {
  const getSoundIndexes = (harness) => harness.getStartedVoices().map((voice) => voice.soundIndex);

  test('opening a jam decodes its sounds without starting the engine', async () => {
    const { audioEngine } = await createPlaybackHarness(createMelodyJam());

    expect(audioEngine.isSoundLoaded('melody', 0)).toBe(true);
    expect(audioEngine.isSoundLoaded('melody', 1)).toBe(false);
    expect(audioEngine.isRunning).toBe(false);
  });

  test('a change of volume reaches the engine', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());

    harness.editJam((jam) => setTrackVolume(jam, 'bass', 0.3));

    expect(harness.audioEngine.mixes.at(-1).tracks.bass.volume).toBe(0.3);
  });

  test('a decoded sound is heard from the next step', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.audioEngine.loadSound('melody', 5);
    await harness.playUntil(2 * STEP_MS - 10);

    harness.setTrackFields('melody', { soundIndex: 5 });
    await advanceTime(2 * STEP_MS);

    expect(getSoundIndexes(harness)).toEqual([0, 0, 5, 5]);
  });

  test('the previous sound plays until the new one is decoded', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playUntil(STEP_MS / 2);
    const { loadSounds } = harness.audioEngine;
    harness.audioEngine.loadSounds = (jam) =>
      new Promise((resolve) => setTimeout(resolve, 2 * STEP_MS)).then(() => loadSounds(jam));

    harness.setTrackFields('melody', { soundIndex: 5 });
    await advanceTime(4 * STEP_MS);

    expect(getSoundIndexes(harness)).toEqual([0, 0, 0, 5, 5]);
  });

  test('a sound that fails to decode gives a toast and the previous one plays on', async () => {
    const harness = await createPlaybackHarness(createMelodyJam());
    await harness.playUntil(STEP_MS / 2);
    harness.audioEngine.loadSounds = () => Promise.reject(new Error('The file is damaged'));

    harness.setTrackFields('melody', { soundIndex: 5 });
    await advanceTime(2 * STEP_MS);

    expect(getSoundIndexes(harness)).toEqual([0, 0, 0]);
    expect(harness.showToast.mock.calls).toMatchObject([[{ title: "A sound couldn't be loaded" }]]);
  });
});
