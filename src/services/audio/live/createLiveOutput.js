import { TRACKS } from '../../../constants/music';
import { createTaskQueue } from '../../../utils/taskQueue';
import { getFrameCount, SAMPLE_RATE } from '../audioFormat';
import { createMixGraph } from '../graph/createMixGraph';
import { createNodeFactory } from '../graph/createNodeFactory';
import { createVoice } from '../voices/voice';
import { createVoicePlayer } from './createVoicePlayer';
import { resumeContext } from './resumeContext';

const SILENT_VOICE_HANDLE = { setEndTime() {}, cancel() {} };

/** The live half of the AudioEngine. It creates its context on the first start(). */
export function createLiveOutput({ audioApi, audioSession, sampleCache }) {
  let context = null;
  let graph = null;
  let player = null;
  let mixSettings = null;
  let isStarted = false;

  // Native resume() and suspend() calls that overlap can be reordered, or fail on Android.
  const enqueueTransition = createTaskQueue();

  // The system can stop or resume the context, so neither condition alone is enough.
  const isRunning = () => isStarted && context.state === 'running';

  /**
   * Native parameter and graph queues drain only while the context runs, so settings wait for it.
   */
  function applySettings() {
    if (mixSettings && isRunning()) {
      graph.applySettings(mixSettings);
    }
  }

  /** The graph is built last, because starting one of its sources would also start the stream. */
  async function startContext() {
    context ??= new audioApi.AudioContext({ sampleRate: SAMPLE_RATE });
    await resumeContext(context);
    if (!graph) {
      const nodes = createNodeFactory(audioApi, context);
      graph = createMixGraph(nodes, { tracks: TRACKS });
      player = createVoicePlayer(nodes);
    }
  }

  function discardSound() {
    player?.discardVoices();
    graph?.reset();
  }

  async function closeContext() {
    discardSound();
    await context?.close();
    context = null;
    graph = null;
    player = null;
  }

  async function startOutput() {
    if (isRunning()) {
      return;
    }
    isStarted = false;
    await audioSession.activate();
    try {
      await startContext();
    } catch {
      // An Android stream that failed to open, or lost its device while paused, never starts.
      await closeContext();
      await startContext();
    }
    isStarted = true;
    applySettings();
  }

  async function suspendOutput() {
    isStarted = false;
    if (context) {
      await context.suspend();
      discardSound();
      await audioSession.deactivate();
    }
  }

  return {
    start: () => enqueueTransition(startOutput),
    suspend: () => enqueueTransition(suspendOutput),
    getCurrentTime: () => context?.currentTime ?? 0,
    stopAllVoices: () => player?.stopAllVoices(),

    setMixSettings(settings) {
      mixSettings = settings;
      applySettings();
    },

    alignSweep(startTime, step) {
      if (isRunning()) {
        graph.alignSweep(startTime, step);
      }
    },

    /** A note is dropped while the context is not running or its sound is not loaded. */
    playSample({ soundIndex, startTime, endTime, isPreview = false, ...note }) {
      const sound = sampleCache.getSound(note.track, soundIndex);
      if (!sound || !isRunning()) {
        return SILENT_VOICE_HANDLE;
      }
      const startFrame = Math.max(getFrameCount(startTime), player.getCurrentFrame());
      const voice = createVoice(sound, { ...note, startFrame, endFrame: getFrameCount(endTime) });
      const isLaneBypassed = isPreview && mixSettings?.lanes[note.track].gain === 0;
      return player.playVoice(
        voice,
        isLaneBypassed ? graph.masterInput : graph.getLaneInput(note.track)
      );
    },
  };
}
