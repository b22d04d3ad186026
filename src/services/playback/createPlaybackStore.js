import { createStore } from 'zustand/vanilla';
import { DEFAULT_BPM } from '../../constants/music';
import { getStepSeconds } from '../../music/timing';
import { createExternalSource, createInternalSource } from './clockSources';
import { createAudioClock } from './createAudioClock';
import { createAudioOutput } from './createAudioOutput';
import { createPlaybackSession } from './createPlaybackSession';
import { createPreviewPlayer } from './createPreviewPlayer';
import { createExternalSync } from './externalSync/createExternalSync';
import { isHapticStep } from './isHapticStep';
import { createMidiQueue } from './midiOutput/createMidiQueue';

const KEEP_AWAKE_TAG = 'playback';
const STOPPED_STATE = { isPlaying: false, isAuditioning: false, playingSectionId: null };

/**
 * The transport. Its state changes on start, stop and a change of section or external tempo, never
 * per step: animation reads `getPosition` and `subscribeToSteps`. See docs/playback.md.
 */
export function createPlaybackStore(dependencies) {
  const { audioEngine, midiPort, hostTransport, haptics, keepAwake, clock } = dependencies;
  const { editorStore, preferencesStore, showToast } = dependencies;

  const stepListeners = new Set();
  let session = null;
  let auditionJam = null;

  const getOpenJam = () => editorStore.getState().jam;
  const getJam = () => auditionJam ?? getOpenJam();
  const getBpm = () =>
    auditionJam?.bpm ?? store.getState().externalBpm ?? getOpenJam()?.bpm ?? DEFAULT_BPM;
  const updateSession = () => session?.update();
  const isSilenced = () =>
    auditionJam === null && preferencesStore.getState().midiOnly && midiPort.hasEnabledOutput();

  const audioClock = createAudioClock({ audioEngine, clock });
  const midiQueue = createMidiQueue({ midiPort, clock });
  const audioOutput = createAudioOutput({
    audioEngine,
    isSilenced,
    showToast,
    onSoundsLoaded: updateSession,
  });
  const parts = { ...dependencies, audioClock, audioOutput, midiQueue, isSilenced };
  const previewPlayer = createPreviewPlayer(parts);
  const externalSync = createExternalSync({
    midiPort,
    hostTransport,
    showToast,
    getFallbackBpm: getBpm,
    onStart: play,
    onStop: () => session?.isExternal && stop(),
    onStatusChange: handleExternalStatus,
  });

  function applyMix() {
    if (getJam()) {
      audioOutput.applyJam(getJam(), getBpm());
    }
  }

  function handleStep(stepEvent) {
    const { haptics: hasHaptics, hapticSource, hapticStrength } = preferencesStore.getState();
    if (hasHaptics && isHapticStep(hapticSource, stepEvent)) {
      haptics.playImpact(hapticStrength);
    }
    if (auditionJam) {
      return;
    }
    if (stepEvent.sectionId !== store.getState().playingSectionId) {
      store.setState({ playingSectionId: stepEvent.sectionId });
    }
    stepListeners.forEach((listener) => listener(stepEvent));
  }

  async function startSession(clockSource) {
    const isAuditioning = auditionJam !== null;
    const newSession = createPlaybackSession(parts, {
      getJam,
      clockSource,
      sendsMidi: !isAuditioning,
      onStep: handleStep,
    });
    session = newSession;
    keepAwake.activate(KEEP_AWAKE_TAG);
    applyMix();
    store.setState({
      isPlaying: !isAuditioning,
      isAuditioning,
      playingSectionId: isAuditioning ? null : clockSource.firstSectionId,
    });

    const [hasStarted] = await Promise.all([audioOutput.start(), audioOutput.loadSounds(getJam())]);
    if (session !== newSession) {
      return;
    }
    if (hasStarted) {
      session.start();
    } else {
      stop();
    }
  }

  function stop() {
    if (!session) {
      return;
    }
    session.stop();
    session = null;
    auditionJam = null;
    keepAwake.deactivate(KEEP_AWAKE_TAG);
    applyMix();
    store.setState(STOPPED_STATE);
  }

  /** Starts from the selected section, or joins an external transport that is running. */
  async function play() {
    const { jam, sectionId } = editorStore.getState();
    const { follower } = externalSync;
    const report = follower.getLastReport();
    if (!jam || (report && !report.isPlaying)) {
      return;
    }
    stop();
    await startSession(
      report
        ? createExternalSource(jam, sectionId, { follower, audioClock })
        : createInternalSource(jam, sectionId)
    );
  }

  function handleExternalStatus({ hasSignal, bpm }) {
    const isNewSignal = hasSignal && store.getState().transportSource === null;
    if (isNewSignal && store.getState().isPlaying) {
      stop();
    }
    store.setState({ transportSource: hasSignal ? externalSync.source : null, externalBpm: bpm });
    applyMix();
  }

  function handleEditorChange({ jam }, { jam: previousJam }) {
    if (jam === previousJam) {
      return;
    }
    const isAnotherJam = jam?.id !== previousJam?.id;
    if (isAnotherJam) {
      stop();
    }
    applyMix();
    updateSession();
    if (isAnotherJam && hostTransport) {
      play();
    }
  }

  function stopAllSound() {
    if (session) {
      stop();
    } else {
      audioEngine.stopAllVoices();
      midiQueue.stopAllNotes();
    }
  }

  const unsubscribeFunctions = [
    editorStore.subscribe(handleEditorChange),
    midiPort.subscribeToPorts(updateSession),
    preferencesStore.subscribe((preferences) => {
      externalSync.update(preferences);
      updateSession();
    }),
    audioEngine.subscribeToInterruptions(() => {
      stopAllSound();
      audioOutput.markSuspended();
    }),
  ];

  const store = createStore((set, get) => ({
    ...STOPPED_STATE,
    transportSource: null,
    externalBpm: null,

    stop,
    play: async () => get().isPlaying || play(),
    togglePlayback: () => (get().isPlaying ? stop() : play()),

    /** Plays `jam`, which need not be open, in song order and without MIDI. */
    startAudition(jam) {
      stop();
      auditionJam = { ...jam, loopMode: 'song' };
      return startSession(createInternalSource(auditionJam, 0));
    },

    /** Selects a section in the editor. While playing, it also plays from the next boundary. */
    selectSection(sectionId) {
      if (get().isPlaying) {
        session.update(sectionId);
      }
      editorStore.getState().selectSection(sectionId);
    },

    /** Plays `note` of the open jam at once, and returns a function that stops it. */
    previewNote: (note, options) =>
      previewPlayer.playPreview(getOpenJam(), note, {
        ...options,
        stepSeconds: getStepSeconds(getBpm()),
      }),

    playTouchTick() {
      if (preferencesStore.getState().haptics) {
        haptics.playTick();
      }
    },

    suspend() {
      stopAllSound();
      audioOutput.suspend();
    },

    getPosition: () => session?.getPosition() ?? 0,
    getStepSeconds: () => session?.getStepSeconds() ?? getStepSeconds(getBpm()),
    getSegments: (fromStep, toStep) => session?.getSegments(fromStep, toStep) ?? [],

    subscribeToSteps(listener) {
      stepListeners.add(listener);
      return () => stepListeners.delete(listener);
    },

    dispose() {
      stop();
      externalSync.dispose();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  }));

  applyMix();
  externalSync.update(preferencesStore.getState());
  return store;
}
