import { concatenateBytes, getTotalLength } from '../../utils/collections';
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

function encodeChunkHeader(id, dataByteCount) {
  return [...new TextEncoder().encode(id), ...encodeUnsignedInteger(dataByteCount, 4)];
}

/** Encodes a track incrementally. `addEvents` takes { tick, bytes } events, in tick order throughout. */
export function createTrackWriter() {
  const byteArrays = [];
  let previousTick = 0;

  function addEvents(events) {
    const data = [];
    for (const { tick, bytes } of events) {
      data.push(...encodeVariableLength(tick - previousTick), ...bytes);
      previousTick = tick;
    }
    byteArrays.push(new Uint8Array(data));
  }

  function endTrack(endTick) {
    addEvents([createMetaEvent(endTick, META_TYPE.endOfTrack, [])]);
    return [encodeChunkHeader(TRACK_CHUNK_ID, getTotalLength(byteArrays)), ...byteArrays];
  }

  return { addEvents, endTrack };
}

/** Ends each of `trackWriters` at `endTick` and returns them as a type 1 file. */
export function writeMidiFile(trackWriters, { ticksPerBeat, endTick }) {
  const header = [SIMULTANEOUS_FORMAT, trackWriters.length, ticksPerBeat].flatMap((value) =>
    encodeUnsignedInteger(value, 2)
  );
  const tracks = trackWriters.flatMap((trackWriter) => trackWriter.endTrack(endTick));
  return concatenateBytes([encodeChunkHeader(HEADER_CHUNK_ID, header.length), header, ...tracks]);
}
