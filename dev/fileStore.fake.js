import { concatenateBytes, getTotalLength } from '../src/utils/collections';

/**
 * A file store in memory. As on a device, a write empties the file first, and a write that fails
 * leaves the bytes that it had written.
 */
export function createFakeFileStore() {
  const chunksByPath = new Map();
  let usedByteCount = 0;
  let capacity = Infinity;
  let writeLimit = Infinity;

  const getBytes = (path) =>
    chunksByPath.has(path) ? concatenateBytes(chunksByPath.get(path)) : null;

  function removeFile(path) {
    usedByteCount -= getTotalLength(chunksByPath.get(path) ?? []);
    chunksByPath.delete(path);
  }

  function createEmptyFile(path) {
    removeFile(path);
    chunksByPath.set(path, []);
  }

  function appendBytes(path, bytes) {
    const writableCount = Math.max(0, Math.min(capacity - usedByteCount, writeLimit));
    const chunk = bytes.slice(0, writableCount);
    chunksByPath.get(path).push(chunk);
    usedByteCount += chunk.length;
    if (chunk.length < bytes.length) {
      throw new Error(`Write to ${path} stopped after ${chunk.length} of ${bytes.length} bytes`);
    }
  }

  return {
    getUri: (path) => `file:///fake/${path}`,

    async readFile(path) {
      const bytes = getBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },

    async writeFile(path, text) {
      createEmptyFile(path);
      appendBytes(path, new TextEncoder().encode(text));
    },

    async listFiles(directoryPath) {
      const prefix = directoryPath.replace(/([^/])$/, '$1/');
      const names = [...chunksByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length).split('/')[0]);
      return [...new Set(names)];
    },

    async deleteFile(path) {
      removeFile(path);
    },

    async openWriteStream(path) {
      createEmptyFile(path);
      return { write: async (bytes) => appendBytes(path, bytes), close: async () => {} };
    },

    readBytes: async (path) => getBytes(path),

    /** Returns the path of every file. */
    getPaths: () => [...chunksByPath.keys()],

    /** Makes writes fail once all files together hold `byteCount` bytes, like a full disk. */
    setCapacity(byteCount) {
      capacity = byteCount;
    },

    /** Makes each write fail after `byteCount` bytes. Infinity restores normal writes. */
    setWriteLimit(byteCount) {
      writeLimit = byteCount;
    },
  };
}
