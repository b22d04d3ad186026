import { getFrameCount } from '../audioFormat';
import { createVoiceAllocator } from '../voices/createVoiceAllocator';
import { compareVoices, getReleaseFrame } from '../voices/voice';
import { createCommandBudget } from './createCommandBudget';
import { createLiveVoice } from './createLiveVoice';

const RETRY_INTERVAL_MS = 5;
const PRUNE_INTERVAL_MS = 100;

/** A native source that loses its buffer before it has finished is never freed. */
const FREE_DELAY_FRAME_COUNT = getFrameCount(0.05);

/** The `cutFrame` of a voice that must end as soon as possible, or never start. */
const STOPPED_CUT_FRAME = -Infinity;

/**
 * Plays voices on a live context. Calls change only the voices' data. A microtask then applies the
 * voice limits and updates the nodes, earliest voice first, as fast as the native queue drains.
 */
export function createVoicePlayer(nodes) {
  let liveVoices = [];
  let isUpdateRequested = false;
  let updateTimer = null;

  const getCurrentFrame = () => getFrameCount(nodes.context.currentTime);
  const getChangeFrame = () => getFrameCount(nodes.getChangeTime());
  const reserveCommands = createCommandBudget(getCurrentFrame);

  /** Goes by end times, because the native `onEnded` event crashes under heavy use. */
  function pruneVoices(currentFrame) {
    liveVoices = liveVoices.filter((liveVoice) => {
      const hasFinished = liveVoice.getFinishFrame() + FREE_DELAY_FRAME_COUNT < currentFrame;
      return !(hasFinished && liveVoice.freeBuffers());
    });
  }

  /** Recomputes every cut that has not begun, so that cancelling a note restores what it stole. */
  function allocateVoices(changeFrame) {
    const addVoice = createVoiceAllocator();
    liveVoices.sort((first, second) => compareVoices(first.voice, second.voice));
    for (const { voice, hasCutBegun } of liveVoices) {
      if (voice.cutFrame !== STOPPED_CUT_FRAME && !hasCutBegun(changeFrame)) {
        voice.cutFrame = Infinity;
        addVoice(voice);
      }
    }
  }

  /** Returns false if the native queue had no room for some of the changes. */
  function applyChanges() {
    const currentFrame = getCurrentFrame();
    const changeFrame = getChangeFrame();
    pruneVoices(currentFrame);
    allocateVoices(changeFrame);
    return liveVoices.every(({ updateNodes }) => updateNodes(currentFrame, changeFrame));
  }

  function updateVoices() {
    isUpdateRequested = false;
    clearTimeout(updateTimer);
    // A context that is not running, as during a change of output device, does not drain its graph
    // queue, and a full one hangs the app. The changes wait for a later update.
    const isQueueFull = nodes.context.state === 'running' && !applyChanges();
    if (liveVoices.length > 0) {
      updateTimer = setTimeout(updateVoices, isQueueFull ? RETRY_INTERVAL_MS : PRUNE_INTERVAL_MS);
    }
  }

  function requestUpdate() {
    if (!isUpdateRequested) {
      isUpdateRequested = true;
      Promise.resolve().then(updateVoices);
    }
  }

  return {
    getCurrentFrame,

    /** Plays `voice` into the node `destination`, and returns { setEndTime(time), cancel() }. */
    playVoice(voice, destination) {
      liveVoices.push(createLiveVoice(nodes, voice, { destination, reserveCommands }));
      requestUpdate();
      return {
        setEndTime(time) {
          voice.releaseFrame = getReleaseFrame(voice, getFrameCount(time));
          requestUpdate();
        },
        cancel() {
          if (voice.startFrame > getCurrentFrame()) {
            voice.cutFrame = STOPPED_CUT_FRAME;
          } else {
            const releaseFrame = getReleaseFrame(voice, getChangeFrame());
            voice.releaseFrame = Math.min(voice.releaseFrame, releaseFrame);
          }
          requestUpdate();
        },
      };
    },

    stopAllVoices() {
      for (const { voice } of liveVoices) {
        voice.cutFrame = STOPPED_CUT_FRAME;
      }
      requestUpdate();
    },

    /** Ends every voice without a fade. The context must be suspended. */
    discardVoices() {
      clearTimeout(updateTimer);
      liveVoices.forEach((liveVoice) => liveVoice.stopWithoutFade());
      liveVoices = [];
    },
  };
}
