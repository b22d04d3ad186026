import { getChannelIndex, isNoteOff, isNoteOn, NOTE_OFF } from './midiMessages';

const getNoteKey = (bytes) => `${getChannelIndex(bytes)} ${bytes[1]}`;
const createNoteOff = (noteOn) => [NOTE_OFF | getChannelIndex(noteOn), noteOn[1], 0];

/** Tracks the notes that are sounding, or are scheduled to sound, on one output. */
export function createNoteTracker({ clock }) {
  const soundingNotes = new Map();
  /** Note messages with a future timestamp, in the order of delivery. */
  let pendingMessages = [];

  function applyDueMessages() {
    const nowMs = clock.getMonotonicMs();
    while (pendingMessages.length > 0 && pendingMessages[0].timestampMs <= nowMs) {
      const { bytes } = pendingMessages.shift();
      if (isNoteOn(bytes)) {
        soundingNotes.set(getNoteKey(bytes), bytes);
      } else {
        soundingNotes.delete(getNoteKey(bytes));
      }
    }
  }

  return {
    recordMessage(bytes, timestampMs) {
      if (!isNoteOn(bytes) && !isNoteOff(bytes)) {
        return;
      }
      const laterIndex = pendingMessages.findIndex((message) => message.timestampMs > timestampMs);
      const insertionIndex = laterIndex === -1 ? pendingMessages.length : laterIndex;
      pendingMessages.splice(insertionIndex, 0, { bytes, timestampMs });
      applyDueMessages();
    },

    discardPendingMessages() {
      applyDueMessages();
      pendingMessages = [];
    },

    /** Returns the note-offs that end each sounding note now and each scheduled note as it starts. */
    getNoteOffs() {
      applyDueMessages();
      const timestampMs = clock.getMonotonicMs();
      return [...soundingNotes.values()]
        .map((bytes) => ({ bytes, timestampMs }))
        .concat(pendingMessages.filter(({ bytes }) => isNoteOn(bytes)))
        .map((noteOn) => ({ ...noteOn, bytes: createNoteOff(noteOn.bytes) }));
    },
  };
}
