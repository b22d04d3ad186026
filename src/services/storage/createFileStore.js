import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

const CACHE_PREFIX = 'cache/';

function getPathSegments(path) {
  return `${path}/`.startsWith(CACHE_PREFIX)
    ? [Paths.cache, path.slice(CACHE_PREFIX.length)]
    : [Paths.document, path];
}

const getFile = (path) => new File(...getPathSegments(path));

function createEmptyFile(path) {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/**
 * Files on the device. A path is relative to the document directory, or to the cache directory if
 * it starts with `cache/`. Writes are not atomic: see createJsonDocument.
 */
export function createFileStore() {
  return {
    getUri: (path) => getFile(path).uri,

    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },

    async writeFile(path, text) {
      await createEmptyFile(path).write(text);
    },

    async listFiles(directoryPath) {
      const directory = new Directory(...getPathSegments(directoryPath));
      // Directory.list() blocks the JavaScript thread to create one native object per entry.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) {
        file.delete();
      }
    },

    async openWriteStream(path) {
      const handle = createEmptyFile(path).open();
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
  };
}
