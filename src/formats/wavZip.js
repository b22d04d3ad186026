import { Zip } from 'fflate';
import { updateCrc32 } from './wordCrc32';

const COMPRESSION_STORED = 0;

/** Info-ZIP reads the names of an MS-DOS archive, the default, as code page 437 instead of UTF-8. */
const UNIX_FILE_ATTRIBUTES = { os: 3, attrs: 0o100644 << 16 };

/**
 * Returns an incremental encoder of an uncompressed zip of 16-bit stereo WAV files, dated
 * `modifiedAt`. Call startEntry, appendBytes and endEntry for each file, then endArchive. Each call
 * returns the archive's next chunks, so the encoder retains no audio.
 */
export function createWavZipEncoder(modifiedAt) {
  const chunks = [];
  let entry = null;

  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  const takeChunks = () => chunks.splice(0).filter((chunk) => chunk.length > 0);

  return {
    startEntry(filename) {
      entry = {
        ...UNIX_FILE_ATTRIBUTES,
        filename,
        mtime: modifiedAt,
        compression: COMPRESSION_STORED,
        size: 0,
        crc: 0,
      };
      zip.add(entry);
      return takeChunks();
    },

    appendBytes(bytes) {
      entry.size += bytes.length;
      entry.crc = updateCrc32(entry.crc, bytes);
      entry.ondata(null, bytes, false);
      return takeChunks();
    },

    endEntry() {
      entry.ondata(null, new Uint8Array(0), true);
      return takeChunks();
    },

    endArchive() {
      zip.end();
      return takeChunks();
    },
  };
}
