import { JamDataError } from '../JamDataError';

const MAX_VARIABLE_LENGTH_BYTE_COUNT = 4;

/** Reads big-endian values from `bytes`. It only moves forward, and throws at the end. */
export function createByteReader(bytes) {
  let offset = 0;

  function requireByteCount(byteCount) {
    if (offset + byteCount > bytes.length) {
      throw new JamDataError(
        'damaged',
        `expected ${byteCount} bytes at offset ${offset}, but the data ends at ${bytes.length}`
      );
    }
  }

  function peekByte() {
    requireByteCount(1);
    return bytes[offset];
  }

  function readByte() {
    const byte = peekByte();
    offset += 1;
    return byte;
  }

  /** Returns a view, not a copy. */
  function readBytes(byteCount) {
    requireByteCount(byteCount);
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  function readUnsignedInteger(byteCount) {
    return readBytes(byteCount).reduce((value, byte) => value * 0x100 + byte, 0);
  }

  /** Reads seven bits a byte. A set high bit means that another byte follows. */
  function readVariableLength() {
    let value = 0;
    for (let index = 0; index < MAX_VARIABLE_LENGTH_BYTE_COUNT; index += 1) {
      const byte = readByte();
      value = value * 0x80 + (byte & 0x7f);
      if (byte < 0x80) {
        return value;
      }
    }
    throw new JamDataError(
      'damaged',
      `the quantity before offset ${offset} exceeds ${MAX_VARIABLE_LENGTH_BYTE_COUNT} bytes`
    );
  }

  return {
    isAtEnd: () => offset === bytes.length,
    peekByte,
    readByte,
    readBytes,
    readRemainingBytes: () => readBytes(bytes.length - offset),
    readUnsignedInteger,
    readVariableLength,
  };
}
