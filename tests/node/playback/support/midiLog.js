import { roundMs } from './createPlaybackHarness';

const NOTE_TYPES = { 0x80: 'off', 0x90: 'on' };
const SYSTEM_TYPES = {
  0xf2: 'songPosition',
  0xf8: 'pulse',
  0xfa: 'start',
  0xfb: 'continue',
  0xfc: 'stop',
};

/** Returns what the device has received so far: by timestamp, and in sending order within one. */
function getDeliveredMessages(midiPort) {
  return midiPort.sentMessages
    .filter(({ timestampMs }) => timestampMs <= performance.now())
    .sort((first, second) => first.timestampMs - second.timestampMs);
}

export function getNoteMessages(midiPort) {
  return getDeliveredMessages(midiPort)
    .filter(({ bytes }) => (bytes[0] & 0xf0) in NOTE_TYPES)
    .map(({ bytes: [status, pitch, velocity], timestampMs }) => ({
      type: NOTE_TYPES[status & 0xf0],
      channel: (status & 0x0f) + 1,
      pitch,
      velocity,
      timeMs: roundMs(timestampMs),
    }));
}

export const getNoteOns = (midiPort) =>
  getNoteMessages(midiPort).filter(({ type }) => type === 'on');

export function getSystemMessages(midiPort) {
  return getDeliveredMessages(midiPort)
    .filter(({ bytes }) => bytes[0] in SYSTEM_TYPES)
    .map(({ bytes, timestampMs }) => ({
      type: SYSTEM_TYPES[bytes[0]],
      bytes,
      timeMs: roundMs(timestampMs),
    }));
}

/** Returns the note-ons that lack a note-off, as on a synthesizer that ignores All Notes Off. */
export function getHeldNotes(midiPort) {
  const heldNotes = [];
  for (const { type, channel, pitch } of getNoteMessages(midiPort)) {
    const index = heldNotes.findIndex((note) => note.channel === channel && note.pitch === pitch);
    if (type === 'on') {
      heldNotes.push({ channel, pitch });
    } else if (index !== -1) {
      heldNotes.splice(index, 1);
    }
  }
  return heldNotes;
}
