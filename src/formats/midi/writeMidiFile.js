import { createRange } from '../../utils/math';
import { HEADER_CHUNK_ID, META_TYPE, STATUS, TRACK_CHUNK_ID } from './fileConstants';

// The writer of the midi-file package is not used: it copies the whole track at each long delta
// time, so its duration grows with the square of the note count.

const SIMULTANEOUS_FORMAT = 1;

/** Returns `value` as `byteCount` bytes, the most significant first. */
export function encodeUnsignedInteger(value, byteCount) {
  return createRange(byteCount).map((index) => (value >>> (8 * (byteCount - 1 - index))) & 0xff);
}

/** Returns `value` in seven bits a byte. A set high bit means that another byte follows. */
function encodeVariableLength(value) {
  const bytes = [value & 0x7f];
  for (let remainder = value >>> 7; remainder > 0; remainder >>>= 7) {
    bytes.unshift((remainder & 0x7f) | 0x80);
  }
  return bytes;
}

export function createMetaEvent(tick, metaType, data) {
  return { tick, bytes: [STATUS.meta, metaType, ...encodeVariableLength(data.length), ...data] };
}

export function createTextEvent(tick, metaType, text) {
  return createMetaEvent(tick, metaType, new TextEncoder().encode(text));
}

function encodeChunk(id, data) {
  return [...new TextEncoder().encode(id), ...encodeUnsignedInteger(data.length, 4)].concat(data);
}

function encodeTrack(events, endTick) {
  const data = [];
  let previousTick = 0;
  for (const { tick, bytes } of events.concat(createMetaEvent(endTick, META_TYPE.endOfTrack, []))) {
    data.push(...encodeVariableLength(tick - previousTick), ...bytes);
    previousTick = tick;
  }
  return encodeChunk(TRACK_CHUNK_ID, data);
}

/** Returns a type 1 file. A track is a list of { tick, bytes } in tick order, up to `endTick`. */
export function writeMidiFile(tracks, { ticksPerBeat, endTick }) {
  const header = [SIMULTANEOUS_FORMAT, tracks.length, ticksPerBeat].flatMap((value) =>
    encodeUnsignedInteger(value, 2)
  );
  const trackChunks = tracks.map((events) => encodeTrack(events, endTick));
  return new Uint8Array(encodeChunk(HEADER_CHUNK_ID, header).concat(...trackChunks));
}
