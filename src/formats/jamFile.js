import { assertInputSize, getJamContent, parseJam, serializeJam } from './jamFormat';

export { MAX_JAM_BYTE_COUNT } from './jamFormat';

function escapeCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns the text of a .tonetile file. It is ASCII, so a change of code page cannot alter it. */
export function encodeJamFile(jam) {
  return serializeJam(getJamContent(jam)).replace(/[\u0080-\uffff]/g, escapeCharacter);
}

/** Returns the jam content in the `bytes` of a .tonetile file, or throws a JamDataError. */
export function decodeJamFile(bytes) {
  assertInputSize('bytes.length', bytes.length);
  return getJamContent(parseJam(new TextDecoder().decode(bytes)));
}
