import { MAX_DATA_VALUE, SONG_POSITION } from '../midi/midiMessages';

export const START = 0xfa;
export const CONTINUE = 0xfb;
export const STOP = 0xfc;

/** MIDI clock has 24 pulses per quarter note. */
export const PULSES_PER_STEP = 6;

const DATA_BYTE_RANGE = MAX_DATA_VALUE + 1;

/** Song Position counts sixteenth notes, which are steps, in 14 bits. Larger values wrap. */
export function encodeSongPosition(step) {
  const highBits = Math.floor(step / DATA_BYTE_RANGE) % DATA_BYTE_RANGE;
  return [SONG_POSITION, step % DATA_BYTE_RANGE, highBits];
}

export function decodeSongPosition([, lowBits, highBits]) {
  return lowBits + highBits * DATA_BYTE_RANGE;
}
