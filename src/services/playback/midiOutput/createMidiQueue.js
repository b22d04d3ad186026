import { MAX_DATA_VALUE, NOTE_OFF, NOTE_ON } from '../../midi/midiMessages';

const PITCH_COUNT = MAX_DATA_VALUE + 1;

/** A message this little ahead of one already sent for its key is delayed to follow it. */
const MAX_REORDER_DELAY_MS = 5;
/** Keeps a note-off after its own note-on. */
const MIN_NOTE_DURATION_MS = 1;

/** `sentMs` is the timestamp that the port was given, or null while the message is unsent. */
const createMessage = (timeMs, fields) => ({ timeMs, sentMs: null, ...fields });

const isSent = (message) => message.sentMs !== null;

/** Sorts by time, with a note-off before a note-on so that a repeated pitch is not swallowed. */
const compareMessages = (first, second) =>
  first.timeMs - second.timeMs || first.status - second.status;

/**
 * Sends timestamped MIDI ahead of time, and lets it be changed until it is due. A port can only
 * cancel everything that is pending, so a change cancels it all and sends the rest again.
 *
 * A key is a channel and a pitch. Notes that overlap on a key retrigger it, and the last one to end
 * releases it, so note-ons and note-offs always alternate. Changes take effect on `flush`.
 */
export function createMidiQueue({ midiPort, clock }) {
  let notes = [];
  let systemMessages = [];
  let hasChanges = false;
  let needsResend = false;

  function moveMessage(message, timeMs) {
    needsResend ||= isSent(message) && message.sentMs > clock.getMonotonicMs();
    message.timeMs = timeMs;
    hasChanges = true;
  }

  function recallPendingMessages() {
    // A message may be delivered during the call. The doubt is resolved towards silence: such a
    // note-on counts as delivered and such a note-off as cancelled.
    const earliestMs = clock.getMonotonicMs();
    midiPort.cancelPending();
    const latestMs = clock.getMonotonicMs();
    const recallAfter = (message, timeMs) => {
      message.sentMs = message.sentMs > timeMs ? null : message.sentMs;
    };
    for (const note of notes) {
      recallAfter(note.on, latestMs);
      recallAfter(note.off, earliestMs);
    }
    systemMessages.forEach((message) => recallAfter(message, latestMs));
    needsResend = false;
  }

  function discardFinishedMessages() {
    const currentMs = clock.getMonotonicMs();
    const isDelivered = (message) => isSent(message) && message.sentMs <= currentMs;
    const isWithdrawn = (message) => message.isCancelled && !isSent(message);
    notes = notes.filter((note) => !isDelivered(note.off) && !isWithdrawn(note.on));
    systemMessages = systemMessages.filter(
      (message) => !isDelivered(message) && !isWithdrawn(message)
    );
  }

  /** Returns the unsent note messages in order, and the state in which the sent ones leave each key. */
  function getUnsentMessages() {
    const messages = [];
    const holdCounts = new Map();
    const lastSentMs = new Map();
    for (const { key, on, off } of notes) {
      if (isSent(on)) {
        lastSentMs.set(key, Math.max(lastSentMs.get(key) ?? 0, off.sentMs ?? on.sentMs));
      } else {
        messages.push(on);
      }
      if (!isSent(off)) {
        messages.push(off);
        holdCounts.set(key, (holdCounts.get(key) ?? 0) + (isSent(on) ? 1 : 0));
      }
    }
    return { messages: messages.sort(compareMessages), holdCounts, lastSentMs };
  }

  function isOutOfOrder({ messages, lastSentMs }) {
    const currentMs = clock.getMonotonicMs();
    return messages.some(
      ({ key, timeMs }) => lastSentMs.get(key) > Math.max(timeMs + MAX_REORDER_DELAY_MS, currentMs)
    );
  }

  function sendNoteMessages({ messages, holdCounts, lastSentMs }) {
    for (const message of messages) {
      const { key, channel, pitch, status, velocity } = message;
      const holdCount = holdCounts.get(key);
      const isNoteOn = status === NOTE_ON;
      message.sentMs = Math.max(message.timeMs, lastSentMs.get(key) ?? 0);
      if (isNoteOn ? holdCount > 0 : holdCount === 1) {
        midiPort.send(channel, [NOTE_OFF, pitch, 0], message.sentMs);
      }
      if (isNoteOn) {
        midiPort.send(channel, [NOTE_ON, pitch, velocity], message.sentMs);
      }
      holdCounts.set(key, holdCount + (isNoteOn ? 1 : -1));
    }
  }

  function flushQueue() {
    if (!hasChanges) {
      return;
    }
    hasChanges = false;
    if (needsResend || isOutOfOrder(getUnsentMessages())) {
      recallPendingMessages();
    }
    discardFinishedMessages();
    for (const message of systemMessages.filter((message) => !isSent(message))) {
      message.sentMs = message.timeMs;
      midiPort.sendClock(message.bytes, message.timeMs);
    }
    sendNoteMessages(getUnsentMessages());
  }

  /** Withdraws a note that has not started, and ends one that has. */
  function cancelNote({ on, off }) {
    const currentMs = clock.getMonotonicMs();
    on.isCancelled = true;
    if (off.timeMs > currentMs) {
      moveMessage(off, currentMs);
    }
  }

  return {
    flush: flushQueue,

    /** Adds one note per pitch, and returns { setEndMs, cancel } for them all. */
    addNote({ channel, pitches, velocity, startMs, endMs }) {
      const getEndMs = (timeMs) => Math.max(timeMs, startMs + MIN_NOTE_DURATION_MS);
      const addedNotes = pitches.map((pitch) => {
        const key = channel * PITCH_COUNT + pitch;
        return {
          key,
          on: createMessage(startMs, { key, channel, pitch, status: NOTE_ON, velocity }),
          off: createMessage(getEndMs(endMs), { key, channel, pitch, status: NOTE_OFF }),
        };
      });
      notes.push(...addedNotes);
      hasChanges = true;
      return {
        setEndMs: (timeMs) => addedNotes.forEach(({ off }) => moveMessage(off, getEndMs(timeMs))),
        cancel: () => addedNotes.forEach(cancelNote),
      };
    },

    /** Adds a clock or transport message, and returns { setTimeMs, cancel }. */
    addSystemMessage(bytes, timeMs) {
      const message = createMessage(timeMs, { bytes });
      systemMessages.push(message);
      hasChanges = true;
      return {
        setTimeMs: (newTimeMs) => moveMessage(message, newTimeMs),
        cancel() {
          message.isCancelled = true;
          moveMessage(message, message.timeMs);
        },
      };
    },

    /** Ends every note now. */
    stopAllNotes() {
      notes.forEach(cancelNote);
      flushQueue();
      midiPort.allNotesOff();
    },
  };
}
