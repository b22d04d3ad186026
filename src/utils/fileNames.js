const FALLBACK_STEM = 'Jam';

/** File systems allow 255 bytes, which leaves room for an extension and a lane name. */
const MAX_STEM_BYTE_COUNT = 200;

/** Path separators and the other characters that Windows forbids. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

/** Control characters, unpaired surrogates, and overrides that reverse the displayed extension. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text, maxByteCount) {
  const codePoints = Array.from(text).slice(0, maxByteCount);
  while (new TextEncoder().encode(codePoints.join('')).length > maxByteCount) {
    codePoints.pop();
  }
  return codePoints.join('');
}

/**
 * Returns a file name for `jamName` that is valid on iOS, Android, macOS and Windows. Letters of
 * every script and emoji are kept. `extension` has no leading dot.
 */
export function getSafeFileName(jamName, extension) {
  const printableName = jamName
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const stem = truncateToByteCount(printableName, MAX_STEM_BYTE_COUNT)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
