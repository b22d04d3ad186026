import { fromUint8Array, toUint8Array } from 'js-base64';
import { deflate, Inflate, Z_RLE } from 'pako';
import { JamDataError } from './JamDataError';
import { assertInputSize, getJamContent, parseJam, serializeJam } from './jamFormat';

export const MAX_LINK_PAYLOAD_LENGTH = 64 * 1024;

const LINK_PREFIX = 'tonetile://jam?d=';
const BASE64_GROUP_LENGTH = 4;

// Matching suits music that repeats, and run lengths alone suit music that does not. A low
// memLevel ends deflate blocks early, so that each note column gets its own Huffman codes.
const DEFLATE_OPTION_SETS = [{ memLevel: 4 }, { memLevel: 6, strategy: Z_RLE }];

/** What mail and chat apps insert into a long link: breaks, quote marks and Markdown escapes. */
const INSERTED_CHARACTERS = /[\s>\\\u00ad\u200b-\u200f\u2060]+/g;

/** Returns the link of `jam`. A payload over MAX_LINK_PAYLOAD_LENGTH cannot be decoded. */
export function encodeShareLink(jam) {
  const text = serializeJam(getJamContent(jam));
  const [shortestBytes] = DEFLATE_OPTION_SETS.map((options) => deflate(text, options)).sort(
    (first, second) => first.length - second.length
  );
  return LINK_PREFIX + fromUint8Array(shortestBytes, true);
}

function decodePercentEscapes(text) {
  return text.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent);
}

/**
 * Returns the base64url characters from the start of the payload in `text`. Words after the link
 * may be included, since a break inside it looks the same. The zlib stream marks its own end.
 */
function findPayload(text) {
  const joinedText = decodePercentEscapes(text).replace(INSERTED_CHARACTERS, '');
  const linkIndex = joinedText.search(/tonetile:\/*jam/i);
  if (linkIndex === -1) {
    throw new JamDataError('notAJam', 'text contains no tonetile://jam link');
  }
  const match = joinedText.slice(linkIndex).match(/[?&;]d=([\w-]+)/i);
  if (!match) {
    throw new JamDataError('damaged', 'Link has no "d" parameter');
  }
  return match[1];
}

function decodeBase64Url(payload) {
  const paddedLength = Math.ceil(payload.length / BASE64_GROUP_LENGTH) * BASE64_GROUP_LENGTH;
  return toUint8Array(payload.padEnd(paddedLength, 'A'));
}

/** Inflates in chunks and stops at the size limit, so a decompression bomb uses bounded memory. */
function inflatePayload(payload) {
  const inflator = new Inflate();
  const decoder = new TextDecoder();
  let byteCount = 0;
  let text = '';
  inflator.onData = (chunk) => {
    byteCount += chunk.length;
    assertInputSize('Inflated byte count', byteCount);
    text += decoder.decode(chunk, { stream: true });
  };
  inflator.push(decodeBase64Url(payload.slice(0, MAX_LINK_PAYLOAD_LENGTH)), true);
  if (inflator.err) {
    const reason = payload.length > MAX_LINK_PAYLOAD_LENGTH ? 'tooLarge' : 'damaged';
    throw new JamDataError(reason, `Payload of length ${payload.length}: ${inflator.msg}`);
  }
  return text;
}

/** Finds the first link in `text` and returns its jam content, or throws a JamDataError. */
export function decodeShareLink(text) {
  assertInputSize('text.length', text.length);
  return getJamContent(parseJam(inflatePayload(findPayload(text))));
}
