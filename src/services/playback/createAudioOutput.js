import { TRACKS } from '../../constants/music';

const LOAD_FAILURE_TOAST = {
  type: 'error',
  title: "A sound couldn't be loaded",
  message: 'Try again, or choose another sound.',
};

const START_FAILURE_TOAST = {
  type: 'error',
  title: "Sound couldn't start",
  message: 'A call or another app may be using it. Try again in a moment.',
};

/**
 * The audio engine as a note output. It keeps the engine's mix and decoded sounds in step with a
 * jam, and reports failures to the user. A route of this output is a sound index.
 */
export function createAudioOutput({ audioEngine, isSilenced, showToast, onSoundsLoaded }) {
  const lastSoundIndexes = {};
  let mix = null;
  let isRunning = false;
  let suspensionCount = 0;

  /** Resolves to true if `operation` succeeds. Otherwise shows `toast` and resolves to false. */
  async function reportFailure(operation, toast) {
    try {
      await operation;
      return true;
    } catch {
      showToast(toast);
      return false;
    }
  }

  async function loadSounds(jam) {
    await reportFailure(audioEngine.loadSounds(jam), LOAD_FAILURE_TOAST);
    onSoundsLoaded();
  }

  function markSuspended() {
    isRunning = false;
    suspensionCount += 1;
  }

  return {
    loadSounds,
    markSuspended,

    isReady: (track, soundIndex) => isRunning && audioEngine.isSoundLoaded(track, soundIndex),

    loadSound: (track, soundIndex) =>
      reportFailure(audioEngine.loadSound(track, soundIndex), LOAD_FAILURE_TOAST),

    /** Resolves to true when the engine runs, and to false if it failed or was suspended first. */
    async start() {
      const initialSuspensionCount = suspensionCount;
      const hasStarted = await reportFailure(audioEngine.start(), START_FAILURE_TOAST);
      if (!hasStarted || suspensionCount !== initialSuspensionCount) {
        return false;
      }
      isRunning = true;
      if (mix) {
        audioEngine.applyMix(mix.jam, { bpm: mix.bpm });
      }
      return true;
    },

    suspend() {
      markSuspended();
      audioEngine.suspend();
    },

    /** Applies the mix of `jam` at `bpm`, and decodes its sounds if they have changed. */
    applyJam(jam, bpm) {
      const hasNewSound = TRACKS.some(
        (track) => jam.tracks[track].soundIndex !== mix?.jam.tracks[track].soundIndex
      );
      mix = { jam, bpm };
      audioEngine.applyMix(jam, { bpm });
      if (hasNewSound) {
        loadSounds(jam);
      }
    },

    /** Returns the track's sound, or its previous sound while the new one is being decoded. */
    getRoute(jam, track) {
      const soundIndex = [jam.tracks[track].soundIndex, lastSoundIndexes[track]].find(
        (index) => index !== undefined && audioEngine.isSoundLoaded(track, index)
      );
      lastSoundIndexes[track] = soundIndex;
      return soundIndex === undefined || isSilenced() ? null : soundIndex;
    },

    playNote: (soundIndex, { track, row, pitches, velocity }, startTime, endTime) =>
      audioEngine.playSample({ track, soundIndex, row, pitches, velocity, startTime, endTime }),
  };
}
