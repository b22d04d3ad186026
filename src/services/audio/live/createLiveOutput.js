import { TRACKS } from '../../../constants/music';
import { getFrameCount, SAMPLE_RATE } from '../audioFormat';
import { createMixGraph } from '../graph/createMixGraph';
import { createNodeFactory } from '../graph/createNodeFactory';
import { createVoice } from '../voices/voice';
import { createVoicePlayer } from './createVoicePlayer';

const SILENT_VOICE_HANDLE = { setEndTime() {}, cancel() {} };

/** The live half of the AudioEngine. It creates its context on the first start(). */
export function createLiveOutput({ audioApi, audioSession, sampleCache }) {
  let context = null;
  let graph = null;
  let player = null;
  let mixSettings = null;
  let suspension = Promise.resolve();
  let isStartRequested = false;
  let isSessionActive = false;

  const isRunning = () => context?.state === 'running';

  function createContext() {
    context = new audioApi.AudioContext({ sampleRate: SAMPLE_RATE });
    const nodes = createNodeFactory(audioApi, context);
    graph = createMixGraph(nodes, { tracks: TRACKS });
    player = createVoicePlayer(nodes);
  }

  /**
   * Native parameter and graph queues drain only while the context runs, so settings wait for it.
   */
  function applySettings() {
    if (mixSettings && isRunning()) {
      graph.applySettings(mixSettings);
    }
  }

  async function suspendContext() {
    isSessionActive = false;
    await context.suspend();
    player.discardVoices();
    graph.reset();
    await audioSession.deactivate();
  }

  function suspend() {
    isStartRequested = false;
    if (!context) {
      return Promise.resolve();
    }
    const result = suspendContext();
    // The caller receives a failure. The next start() only waits for the attempt to end.
    suspension = Promise.allSettled([result]);
    return result;
  }

  async function start() {
    isStartRequested = true;
    await suspension;
    // The system can resume the context after an interruption, so its state alone is not enough.
    if (isSessionActive && isRunning()) {
      return;
    }
    await audioSession.activate();
    isSessionActive = true;
    if (!context) {
      createContext();
    }
    await context.resume();
    if (isStartRequested) {
      applySettings();
    } else {
      await suspend();
    }
  }

  return {
    start,
    suspend,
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
