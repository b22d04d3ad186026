import { MIDI_CHANNEL_COUNT } from '../../constants/music';
import { createRange } from '../../utils/math';
import { createMidiParser } from './createMidiParser';
import { createNoteTracker } from './createNoteTracker';
import { ALL_NOTES_OFF_CONTROL, CONTROL_CHANGE } from './midiMessages';

/** Closing a port discards its queue, so it stays open until the last note-off has been sent. */
export const CLOSE_DELAY_MS = 1000;

/**
 * The life cycle of one port. `status` is 'closed' (switched off), 'opening', 'open', 'failed' or
 * 'disconnected'. `onStatusChange` reports the result of opening, the only asynchronous change.
 */
export function createPortConnection({ portId, bridge, clock, getHostTimeMs, onStatusChange }) {
  const noteTracker = createNoteTracker({ clock });
  let parser = createMidiParser();
  let status = 'closed';
  let closeTimer = null;
  /** Identifies the latest call of `open`, so that the result of an earlier one is ignored. */
  let openRequestId = 0;
  /** The note-offs that could not reach the device when it was disconnected, or null. */
  let undeliveredNoteOffs = null;

  function sendBytes(bytes, timestampMs = clock.getMonotonicMs()) {
    noteTracker.recordMessage(bytes, timestampMs);
    bridge.sendBytes(portId, bytes, getHostTimeMs(timestampMs));
  }

  /** Some synthesizers ignore All Notes Off, so each note also gets its own note-off. */
  function releaseNotes(noteOffs = noteTracker.getNoteOffs()) {
    noteOffs.forEach(({ bytes, timestampMs }) => sendBytes(bytes, timestampMs));
    for (const channelIndex of createRange(MIDI_CHANNEL_COUNT)) {
      sendBytes([CONTROL_CHANGE | channelIndex, ALL_NOTES_OFF_CONTROL, 0]);
    }
  }

  const isEnabled = () => status === 'opening' || status === 'open';

  async function openConnection() {
    clearTimeout(closeTimer);
    status = 'opening';
    parser = createMidiParser();
    openRequestId += 1;
    const requestId = openRequestId;
    // Android rejects if the device is unplugged while it is being opened.
    const isOpened = await bridge.openPort(portId).catch(() => false);
    if (requestId !== openRequestId || status !== 'opening') {
      return;
    }
    status = isOpened ? 'open' : 'failed';
    if (isOpened && undeliveredNoteOffs) {
      releaseNotes(undeliveredNoteOffs);
      undeliveredNoteOffs = null;
    }
    onStatusChange();
  }

  function closeConnection() {
    if (isEnabled()) {
      releaseNotes();
      closeTimer = setTimeout(() => bridge.closePort(portId), CLOSE_DELAY_MS);
    }
    status = 'closed';
  }

  function markDisconnected() {
    if (isEnabled()) {
      const noteOffs = noteTracker.getNoteOffs();
      releaseNotes(noteOffs);
      undeliveredNoteOffs = noteOffs.map(({ bytes }) => ({ bytes }));
    }
    clearTimeout(closeTimer);
    bridge.closePort(portId);
    status = 'disconnected';
  }

  return {
    getStatus: () => status,
    isEnabled,
    open: openConnection,
    close: closeConnection,
    markDisconnected,
    sendBytes,
    releaseNotes,
    discardPendingMessages: noteTracker.discardPendingMessages,
    parseBytes: (bytes) => parser.parseBytes(bytes),
  };
}
