import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../utils/createEmitter';
import { createHapticFeedback } from './createHapticFeedback';
import { createTransport, STOPPED_STATE } from './createTransport';
import { createExternalSync } from './externalSync/createExternalSync';

/**
 * Playback as the rest of the app sees it. The state changes on start, stop and a change of section
 * or external tempo, never per step: animation reads `getPosition` and `subscribeToSteps`.
 */
export function createPlaybackStore(dependencies) {
  const { audioEngine, midiPort, hostTransport, editorStore, preferencesStore } = dependencies;
  const store = createStore(() => ({ ...STOPPED_STATE, transportSource: null, externalBpm: null }));
  const stepEmitter = createEmitter();
  const hapticFeedback = createHapticFeedback(dependencies);

  const transport = createTransport(dependencies, {
    getExternalBpm: () => store.getState().externalBpm,
    onStateChange: store.setState,
    onStep: handleStep,
  });
  const externalSync = createExternalSync(dependencies, {
    getFallbackBpm: transport.getBpm,
    onStart: startOpenJam,
    onStop: stopOpenJam,
    onStatusChange: handleExternalStatus,
  });

  function handleStep(stepEvent) {
    const { isAuditioning, playingSectionId } = store.getState();
    hapticFeedback.playStep(stepEvent);
    if (isAuditioning) {
      return;
    }
    if (stepEvent.sectionId !== playingSectionId) {
      store.setState({ playingSectionId: stepEvent.sectionId });
    }
    stepEmitter.emit(stepEvent);
  }

  /** With an external transport, this joins it if it is running and otherwise does nothing. */
  async function startOpenJam() {
    const { follower } = externalSync;
    const report = follower.getLastReport();
    if (editorStore.getState().jam && (report === null || report.isPlaying)) {
      await transport.play(report && follower);
    }
  }

  function stopOpenJam() {
    if (store.getState().isPlaying) {
      transport.stop();
    }
  }

  function handleExternalStatus({ source, bpm }) {
    if (source === 'midiClock' && store.getState().transportSource === null) {
      stopOpenJam();
      // Start gives one pulse of notice, which is too little to start the audio engine.
      transport.startAudio();
    }
    store.setState({ transportSource: source, externalBpm: bpm });
    transport.update();
  }

  function handleEditorChange({ jam }, { jam: previousJam }) {
    const isAnotherJam = jam?.id !== previousJam?.id;
    if (isAnotherJam) {
      transport.stop();
    }
    if (jam !== previousJam) {
      transport.update();
    }
    if (isAnotherJam && hostTransport) {
      startOpenJam();
    }
  }

  const unsubscribers = [
    editorStore.subscribe(handleEditorChange),
    preferencesStore.subscribe(transport.update),
    midiPort.subscribeToPorts(transport.update),
    audioEngine.subscribeToInterruptions(transport.handleInterruption),
  ];

  store.setState({
    async play() {
      if (!store.getState().isPlaying) {
        await startOpenJam();
      }
    },
    stop: transport.stop,
    togglePlayback: () => (store.getState().isPlaying ? transport.stop() : startOpenJam()),

    /** Plays a jam that need not be open, in song order and without MIDI, until `stop`. */
    startAudition: transport.startAudition,

    /** Selects a section in the editor. While playing, it also plays from the next boundary. */
    selectSection(sectionId) {
      if (store.getState().isPlaying) {
        transport.queueSection(sectionId);
      }
      editorStore.getState().selectSection(sectionId);
    },

    /** Plays a note of the open jam at once, and returns a function that stops it. */
    previewNote: transport.previewNote,
    playTouchTick: hapticFeedback.playTouchTick,

    getPosition: transport.getPosition,
    getStepSeconds: transport.getStepSeconds,
    getSegments: transport.getSegments,

    subscribeToSteps: stepEmitter.subscribe,

    /** Silences the app in the background. An external transport is ignored until `resume`. */
    suspend() {
      externalSync.stop();
      transport.suspend();
    },
    resume: externalSync.start,

    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      externalSync.stop();
      transport.stop();
    },
  });

  transport.update();
  externalSync.start();
  return store;
}
