import { JamDataError } from '../JamDataError';
import { createByteReader } from './createByteReader';
import { MAX_DATA_VALUE, META_TYPE, STATUS } from './fileConstants';

const MAX_TEXT_BYTE_COUNT = 256;
const SUSTAIN_CONTROLLER = 64;

/** A pedal is down from this value on, and a pitch bend with it as its high byte is at rest. */
const CENTER_DATA_VALUE = 64;

const decodeText = (data) => new TextDecoder().decode(data.subarray(0, MAX_TEXT_BYTE_COUNT));

/** Some sequencers write values above 127. Players clamp them, and so does this reader. */
const readDataByte = (reader) => Math.min(reader.readByte(), MAX_DATA_VALUE);

function readMetaEvent(reader, tick) {
  const metaType = reader.readByte();
  const dataReader = createByteReader(reader.readBytes(reader.readVariableLength()));
  switch (metaType) {
    case META_TYPE.text:
      return { type: 'text', tick, text: decodeText(dataReader.readRemainingBytes()) };
    case META_TYPE.trackName:
      return { type: 'trackName', tick, text: decodeText(dataReader.readRemainingBytes()) };
    case META_TYPE.endOfTrack:
      return { type: 'endOfTrack', tick };
    case META_TYPE.tempo:
      return { type: 'tempo', tick, microsecondsPerBeat: dataReader.readUnsignedInteger(3) };
    case META_TYPE.timeSignature: {
      const [numerator, denominatorExponent] = dataReader.readBytes(2);
      return { type: 'timeSignature', tick, numerator, denominator: 2 ** denominatorExponent };
    }
    case META_TYPE.keySignature: {
      const [sharpCount, mode] = Int8Array.from(dataReader.readBytes(2));
      return { type: 'keySignature', tick, sharpCount, isMinor: mode === 1 };
    }
    default:
      return null;
  }
}

function readSystemEvent(reader, status, tick) {
  if (status === STATUS.meta) {
    return readMetaEvent(reader, tick);
  }
  if (status !== STATUS.systemExclusive && status !== STATUS.escape) {
    throw new JamDataError('damaged', `status 0x${status.toString(16)} is invalid in a MIDI file`);
  }
  reader.readBytes(reader.readVariableLength());
  return null;
}

function readChannelEvent(reader, status, tick) {
  const command = status & 0xf0;
  const channel = (status & 0x0f) + 1;
  const firstValue = readDataByte(reader);
  if (command === STATUS.programChange) {
    return { type: 'programChange', tick, channel, program: firstValue };
  }
  if (command === STATUS.channelPressure) {
    return null;
  }
  const secondValue = readDataByte(reader);
  switch (command) {
    case STATUS.noteOn:
    case STATUS.noteOff: {
      const type = command === STATUS.noteOn && secondValue > 0 ? 'noteOn' : 'noteOff';
      return { type, tick, channel, pitch: firstValue, velocity: secondValue };
    }
    case STATUS.controller: {
      const isPedalDown = firstValue === SUSTAIN_CONTROLLER && secondValue >= CENTER_DATA_VALUE;
      return isPedalDown ? { type: 'sustainPedal', tick } : null;
    }
    case STATUS.pitchBend:
      return secondValue === CENTER_DATA_VALUE ? null : { type: 'pitchBend', tick };
    default:
      return null;
  }
}

/**
 * Calls `onEvent` for each event of a track chunk that import uses, and returns the last tick.
 * Ticks are absolute and count from `startTick`. Channels are 1 to 16.
 */
export function readTrackEvents(bytes, startTick, onEvent) {
  const reader = createByteReader(bytes);
  let tick = startTick;
  let runningStatus = null;
  while (!reader.isAtEnd()) {
    tick += reader.readVariableLength();
    const status = reader.peekByte() > MAX_DATA_VALUE ? reader.readByte() : runningStatus;
    if (status === null) {
      throw new JamDataError('damaged', `the event at tick ${tick} has no status byte`);
    }
    // Running status survives a system event, because files in circulation rely on that.
    const isChannelEvent = status < STATUS.systemExclusive;
    runningStatus = isChannelEvent ? status : runningStatus;
    const event = isChannelEvent
      ? readChannelEvent(reader, status, tick)
      : readSystemEvent(reader, status, tick);
    if (event?.type === 'endOfTrack') {
      break;
    }
    if (event) {
      onEvent(event);
    }
  }
  return tick;
}
