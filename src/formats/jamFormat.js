import { JamDataError } from './JamDataError';
import { packJam, unpackJam } from './packedJam';

/** The limit for any input. The largest possible jam takes about half of it. */
export const MAX_JAM_BYTE_COUNT = 1024 * 1024;

const CHECKSUM_MULTIPLIER = 257;
const CHECKSUM_MODULUS = 99991;

/**
 * Detects a changed value in a file, and the changes of neighboring digits in a link that zlib's
 * Adler-32 misses. It covers the parsed values after the name, so a file survives reformatting and
 * Unicode normalization.
 */
function computeChecksum(packedJam) {
  const text = JSON.stringify(packedJam.jam.slice(1));
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = (checksum * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const reason = text.includes('"tonetile"') ? 'damaged' : 'notAJam';
    throw new JamDataError(reason, `text is not valid JSON: ${error.message}`);
  }
}

export function assertInputSize(name, size) {
  if (size > MAX_JAM_BYTE_COUNT) {
    const message = `${name} must be at most ${MAX_JAM_BYTE_COUNT}, received ${size}`;
    throw new JamDataError('tooLarge', message);
  }
}

/** Returns the part of `jam` that is shared: everything except its id and dates. */
export function getJamContent({ id, createdAt, updatedAt, ...content }) {
  return content;
}

/** Returns the JSON text of a jam or of its content. */
export function serializeJam(jam) {
  const packedJam = packJam(jam);
  return JSON.stringify({ ...packedJam, sum: computeChecksum(packedJam) });
}

/** Returns the jam or content of `serializeJam`, or throws a JamDataError. */
export function parseJam(text) {
  assertInputSize('text.length', text.length);
  const packedJam = parseJson(text);
  const jam = unpackJam(packedJam);
  if ('sum' in packedJam && packedJam.sum !== computeChecksum(packedJam)) {
    throw new JamDataError('damaged', 'Property "sum" does not match the checksum of "jam"');
  }
  return jam;
}
