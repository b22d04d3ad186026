/** MIDI 1.0 status bytes. Channel statuses are given without their channel. */
export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
export const CHANNEL_PRESSURE = 0xd0;
export const SYSEX_START = 0xf0;
export const TIME_CODE = 0xf1;
export const SONG_POSITION = 0xf2;
export const SONG_SELECT = 0xf3;
export const TUNE_REQUEST = 0xf6;
export const SYSEX_END = 0xf7;
export const TIMING_CLOCK = 0xf8;
export const ACTIVE_SENSING = 0xfe;

export const ALL_NOTES_OFF_CONTROL = 123;
export const MAX_DATA_VALUE = 0x7f;

/** Returns the status of a channel message without its channel. */
export function getMessageType(bytes) {
  return bytes[0] & 0xf0;
}

/** Returns the channel of a channel message, from 0 to 15. */
export function getChannelIndex(bytes) {
  return bytes[0] & 0x0f;
}

export function isNoteOn(bytes) {
  return getMessageType(bytes) === NOTE_ON && bytes[2] > 0;
}

/** A note-on with velocity 0 is a note-off. */
export function isNoteOff(bytes) {
  const type = getMessageType(bytes);
  return type === NOTE_OFF || (type === NOTE_ON && bytes[2] === 0);
}
