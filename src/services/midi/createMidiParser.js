import {
  CHANNEL_PRESSURE,
  MAX_DATA_VALUE,
  PROGRAM_CHANGE,
  SONG_POSITION,
  SONG_SELECT,
  SYSEX_END,
  SYSEX_START,
  TIME_CODE,
  TIMING_CLOCK,
  TUNE_REQUEST,
} from './midiMessages';

/** Longer System Exclusive messages, such as sample dumps, are discarded to bound memory use. */
export const MAX_SYSEX_BYTE_COUNT = 1024;

const SYSTEM_MESSAGE_LENGTHS = {
  [TIME_CODE]: 2,
  [SONG_POSITION]: 3,
  [SONG_SELECT]: 2,
  [TUNE_REQUEST]: 1,
};

/** Returns the byte count of a message with `status`, or undefined if it has no fixed length. */
function getMessageLength(status) {
  if (status >= SYSEX_START) {
    return SYSTEM_MESSAGE_LENGTHS[status];
  }
  const type = status & 0xf0;
  return type === PROGRAM_CHANGE || type === CHANNEL_PRESSURE ? 2 : 3;
}

/**
 * Splits the byte stream of one input into complete messages, each with its status byte.
 * Incomplete messages, undefined System Common statuses and stray data bytes are discarded.
 */
export function createMidiParser() {
  let runningStatus = null;
  let partialMessage = [];

  function takeCompleteMessage() {
    const message = partialMessage;
    if (message.length !== getMessageLength(message[0])) {
      return null;
    }
    partialMessage = [];
    return message;
  }

  function parseStatusByte(status) {
    const isSysexComplete = status === SYSEX_END && partialMessage[0] === SYSEX_START;
    const sysexMessage = isSysexComplete ? [...partialMessage, SYSEX_END] : null;
    const startsMessage = status === SYSEX_START || getMessageLength(status) !== undefined;
    runningStatus = status < SYSEX_START ? status : null;
    partialMessage = startsMessage ? [status] : [];
    return startsMessage ? takeCompleteMessage() : sysexMessage;
  }

  function parseDataByte(byte) {
    if (partialMessage.length === 0) {
      if (runningStatus === null) {
        return null;
      }
      partialMessage.push(runningStatus);
    }
    partialMessage.push(byte);
    if (partialMessage.length >= MAX_SYSEX_BYTE_COUNT) {
      partialMessage = [];
      return null;
    }
    return takeCompleteMessage();
  }

  function parseByte(byte) {
    // A real-time byte may interrupt any message and leaves the parser's state intact.
    if (byte >= TIMING_CLOCK) {
      return [byte];
    }
    return byte > MAX_DATA_VALUE ? parseStatusByte(byte) : parseDataByte(byte);
  }

  return {
    /** Returns the messages that `bytes` completes, in order. */
    parseBytes: (bytes) => bytes.map(parseByte).filter((message) => message !== null),
  };
}
