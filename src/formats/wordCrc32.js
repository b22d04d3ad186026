const POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;
const HALF_WORD_VALUE_COUNT = 0x10000;

let tables = null;

/** Returns the CRC register after it has consumed `word`. */
function getWordRemainder(word) {
  let remainder = word;
  for (let bit = 0; bit < 32; bit += 1) {
    remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
  }
  return remainder;
}

/** Returns the remainders of every 16-bit value shifted left by `shift` bits. */
function createTable(shift) {
  const table = new Int32Array(HALF_WORD_VALUE_COUNT);
  // A CRC is linear, so each power of two extends the table with one XOR per entry.
  for (let power = 1; power < HALF_WORD_VALUE_COUNT; power *= 2) {
    const powerRemainder = getWordRemainder(power << shift);
    for (let index = 0; index < power; index += 1) {
      table[power + index] = table[index] ^ powerRemainder;
    }
  }
  return table;
}

/**
 * Returns the CRC-32 (as in zip) of the data so far, given the `crc` before `bytes` (initially 0).
 * The offset and length of `bytes` must be multiples of 4.
 *
 * It consumes a word per iteration. The bytewise loops of fflate and pako take several times as
 * long in an interpreter, which makes them the slowest part of a stem export.
 */
export function updateCrc32(crc, bytes) {
  if (bytes.length % BYTES_PER_WORD !== 0) {
    throw new RangeError(`bytes.length must be a multiple of 4, received ${bytes.length}`);
  }
  tables ??= { lowTable: createTable(0), highTable: createTable(16) };
  const { lowTable, highTable } = tables;
  const wordCount = bytes.length / BYTES_PER_WORD;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let remainder = ~crc;
  for (let index = 0; index < wordCount; index += 1) {
    remainder ^= words[index];
    remainder = lowTable[remainder & 0xffff] ^ highTable[remainder >>> 16];
  }
  return ~remainder >>> 0;
}
