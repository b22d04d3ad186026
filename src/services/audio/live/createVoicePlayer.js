import { getFrameCount } from '../audioFormat';
import { createVoiceAllocator } from '../voices/createVoiceAllocator';
import { rescheduleVoiceEnd, scheduleVoice } from '../voices/scheduleVoice';
import { compareVoices, getReleaseFrame, getStopFrame } from '../voices/voice';
import { createCommandBudget } from './createCommandBudget';

/** Upper bounds of the native commands that one tone takes. */
const COMMAND_COUNTS = { start: 16, reschedule: 4, free: 1 };

const RETRY_INTERVAL_MS = 5;
const PRUNE_INTERVAL_MS = 100;

/** A native source that loses its buffer before it has finished is never freed. */
const FREE_DELAY_FRAME_COUNT = getFrameCount(0.05);

/** A fade that has begun stays as it is. Any other begins no earlier than `changeFrame`. */
function resolveFadeFrame(scheduledFrame, requestedFrame, changeFrame) {
  return scheduledFrame < changeFrame ? scheduledFrame : Math.max(requestedFrame, changeFrame);
}

/**
 * Plays voices on a live context. Calls change only the voices' data. A microtask then applies the
 * voice limits and updates the nodes, earliest voice first, as fast as the native queue drains.
 */
export function createVoicePlayer(nodes) {
  // An entry is { voice, destination, isStopped, scheduled }. `scheduled` is null until the voice
  // has nodes, and then is { voice, envelope, sources } with the voice as those nodes will play it.
  let entries = [];
  let isUpdateRequested = false;
  let updateTimer = null;

  const getCurrentFrame = () => getFrameCount(nodes.context.currentTime);
  const getChangeFrame = () => getFrameCount(nodes.getChangeTime());
  const reserveCommands = createCommandBudget(getCurrentFrame);
  const reserveAction = (entry, action) =>
    reserveCommands(entry.voice.tones.length * COMMAND_COUNTS[action]);

  /** Frees the sample copies of finished voices. The native `onEnded` event is not reliable. */
  function pruneEntries() {
    const finishedFrame = getCurrentFrame() - FREE_DELAY_FRAME_COUNT;
    entries = entries.filter((entry) => {
      const isFinished = getStopFrame(entry.scheduled?.voice ?? entry.voice) < finishedFrame;
      if (!isFinished || !reserveAction(entry, 'free')) {
        return true;
      }
      for (const source of entry.scheduled?.sources ?? []) {
        source.buffer = null;
      }
      return false;
    });
  }

  /** Recomputes every cut that has not begun, so that cancelling a note restores what it stole. */
  function allocateVoices(changeFrame) {
    const addVoice = createVoiceAllocator();
    entries.sort((first, second) => compareVoices(first.voice, second.voice));
    for (const { voice, isStopped, scheduled } of entries) {
      const hasCutBegun = (scheduled?.voice ?? voice).cutFrame < changeFrame;
      if (isStopped) {
        voice.cutFrame = -Infinity;
      } else if (!hasCutBegun) {
        voice.cutFrame = Infinity;
        addVoice(voice);
      }
    }
  }

  /** Returns false if the command budget ran out. */
  function startVoice(entry) {
    const { voice, destination } = entry;
    if (getStopFrame(voice) <= Math.max(voice.startFrame, getCurrentFrame())) {
      return true;
    }
    if (!reserveAction(entry, 'start')) {
      return false;
    }
    const envelope = nodes.createGain(voice.level);
    envelope.connect(destination);
    const sources = scheduleVoice(nodes, voice, envelope);
    entry.scheduled = { voice: { ...voice }, envelope, sources };
    return true;
  }

  /** Returns false if the command budget ran out. */
  function updateVoiceEnd(entry, changeFrame) {
    const { voice, scheduled } = entry;
    const [releaseFrame, cutFrame] = ['releaseFrame', 'cutFrame'].map((name) =>
      resolveFadeFrame(scheduled.voice[name], voice[name], changeFrame)
    );
    if (releaseFrame === scheduled.voice.releaseFrame && cutFrame === scheduled.voice.cutFrame) {
      return true;
    }
    if (!reserveAction(entry, 'reschedule')) {
      return false;
    }
    Object.assign(scheduled.voice, { releaseFrame, cutFrame });
    rescheduleVoiceEnd(scheduled, changeFrame);
    return true;
  }

  function updateNodes() {
    isUpdateRequested = false;
    clearTimeout(updateTimer);
    // A context that is not running does not drain its graph queue, and a full one hangs the app.
    if (nodes.context.state !== 'running') {
      return;
    }
    const changeFrame = getChangeFrame();
    pruneEntries();
    allocateVoices(changeFrame);
    const isComplete = entries.every((entry) =>
      entry.scheduled ? updateVoiceEnd(entry, changeFrame) : startVoice(entry)
    );
    if (entries.length > 0) {
      updateTimer = setTimeout(updateNodes, isComplete ? PRUNE_INTERVAL_MS : RETRY_INTERVAL_MS);
    }
  }

  function requestUpdate() {
    if (!isUpdateRequested) {
      isUpdateRequested = true;
      Promise.resolve().then(updateNodes);
    }
  }

  return {
    getCurrentFrame,

    /** Plays `voice` into the node `destination`, and returns { setEndTime(time), cancel() }. */
    playVoice(voice, destination) {
      const entry = { voice, destination, isStopped: false, scheduled: null };
      entries.push(entry);
      requestUpdate();
      return {
        setEndTime(time) {
          voice.releaseFrame = getReleaseFrame(voice, getFrameCount(time));
          requestUpdate();
        },
        cancel() {
          if (voice.startFrame > getCurrentFrame()) {
            entry.isStopped = true;
          } else {
            voice.releaseFrame = Math.min(voice.releaseFrame, getChangeFrame());
          }
          requestUpdate();
        },
      };
    },

    stopAllVoices() {
      for (const entry of entries) {
        entry.isStopped = true;
      }
      requestUpdate();
    },

    /** Ends every voice without a fade. The context must be suspended. */
    discardVoices() {
      clearTimeout(updateTimer);
      for (const { scheduled } of entries) {
        scheduled?.sources.forEach((source) => source.stop(0));
      }
      entries = [];
    },
  };
}
