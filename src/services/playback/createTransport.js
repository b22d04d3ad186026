import { DEFAULT_BPM } from '../../constants/music';
import { getStepSeconds } from '../../music/timing';
import { createExternalSource, createInternalSource } from './clockSources';
import { createAudioClock } from './createAudioClock';
import { createAudioOutput } from './createAudioOutput';
import { createPlaybackSession } from './createPlaybackSession';
import { createPreviewPlayer } from './createPreviewPlayer';
import { createMidiQueue } from './midiOutput/createMidiQueue';

const KEEP_AWAKE_TAG = 'playback';

export const STOPPED_STATE = { isPlaying: false, isAuditioning: false, playingSectionId: null };

/**
 * Owns the audio and MIDI outputs, and the one session that plays on them: of the open jam, or of
 * an auditioned one. `onStateChange` receives the fields of STOPPED_STATE on each start and stop.
 */
export function createTransport(dependencies, { getExternalBpm, onStateChange, onStep }) {
  const { audioEngine, midiPort, keepAwake, editorStore, preferencesStore } = dependencies;
  let session = null;
  let auditionJam = null;

  const getOpenJam = () => editorStore.getState().jam;
  const getJam = () => auditionJam ?? getOpenJam();
  const getBpm = () => auditionJam?.bpm ?? getExternalBpm() ?? getOpenJam()?.bpm ?? DEFAULT_BPM;
  const updateSession = () => session?.update();
  const isSilenced = () =>
    auditionJam === null && preferencesStore.getState().midiOnly && midiPort.hasEnabledOutput();

  const audioClock = createAudioClock(dependencies);
  const midiQueue = createMidiQueue(dependencies);
  const audioOutput = createAudioOutput({
    ...dependencies,
    isSilenced,
    onSoundsLoaded: updateSession,
  });
  const outputs = { ...dependencies, audioClock, audioOutput, midiQueue };
  const previewPlayer = createPreviewPlayer({ ...outputs, isSilenced });

  function applyMix() {
    if (getJam()) {
      audioOutput.applyJam(getJam(), getBpm());
    }
  }

  function stopPlayback() {
    if (!session) {
      return;
    }
    session.stop();
    session = null;
    auditionJam = null;
    keepAwake.deactivate(KEEP_AWAKE_TAG);
    applyMix();
    onStateChange(STOPPED_STATE);
  }

  async function startSession(clockSource) {
    const isAuditioning = auditionJam !== null;
    const newSession = createPlaybackSession(outputs, {
      getJam,
      clockSource,
      sendsMidi: !isAuditioning,
      onStep,
    });
    session = newSession;
    keepAwake.activate(KEEP_AWAKE_TAG);
    applyMix();
    const audioReadiness = Promise.all([audioOutput.start(), audioOutput.loadSounds(getJam())]);
    onStateChange({
      isPlaying: !isAuditioning,
      isAuditioning,
      playingSectionId: isAuditioning ? null : clockSource.firstSectionId,
    });

    const [hasStarted] = await audioReadiness;
    if (session !== newSession) {
      return;
    }
    if (hasStarted) {
      session.start();
    } else {
      stopPlayback();
    }
  }

  /** Stops the session, or the previews if there is none. */
  function stopAllSound() {
    if (session) {
      stopPlayback();
    } else {
      audioEngine.stopAllVoices();
      midiQueue.stopAllNotes();
    }
  }

  return {
    stop: stopPlayback,
    getBpm,
    startAudio: audioOutput.start,

    /** Plays the open jam from its selected section, or in time with `follower` if one is given. */
    play(follower) {
      stopPlayback();
      const { jam, sectionId } = editorStore.getState();
      return startSession(
        follower
          ? createExternalSource(jam, sectionId, { follower, audioClock })
          : createInternalSource(jam, sectionId)
      );
    },

    startAudition(jam) {
      stopPlayback();
      auditionJam = { ...jam, loopMode: 'song' };
      return startSession(createInternalSource(auditionJam, 0));
    },

    /** Call after any change of the open jam, the preferences, the ports or the external tempo. */
    update() {
      applyMix();
      updateSession();
    },

    queueSection: (sectionId) => session.update(sectionId),

    previewNote: (note, options) =>
      previewPlayer.playPreview(getOpenJam(), note, {
        ...options,
        stepSeconds: getStepSeconds(getBpm()),
      }),

    handleInterruption() {
      stopAllSound();
      audioOutput.markSuspended();
    },

    suspend() {
      stopAllSound();
      audioOutput.suspend();
    },

    getPosition: () => session?.getPosition() ?? 0,
    getStepSeconds: () => session?.getStepSeconds() ?? getStepSeconds(getBpm()),
    getSegments: (fromStep, toStep) => session?.getSegments(fromStep, toStep) ?? [],
  };
}
