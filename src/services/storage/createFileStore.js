import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

const CACHE_PREFIX = 'cache/';

/** Paths.join leaves these in a URI, where Android's java.net.URI rejects them. */
const UNESCAPED_CHARACTERS = /[[\]|]/g;

function getUri(path) {
  const uri = `${path}/`.startsWith(CACHE_PREFIX)
    ? Paths.join(Paths.cache, path.slice(CACHE_PREFIX.length))
    : Paths.join(Paths.document, path);
  return uri.replace(UNESCAPED_CHARACTERS, encodeURIComponent);
}

const getFile = (path) => new File(getUri(path));

/**
 * Files on the device. A path is relative to the document directory, or to the cache directory if
 * it starts with `cache/`. Writes are not atomic: see createJsonDocument.
 */
export function createFileStore() {
  return {
    getUri,

    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },

    async writeFile(path, text) {
      const file = getFile(path);
      if (!file.exists) {
        file.create({ intermediates: true });
      }
      await file.write(text);
    },

    async listFiles(directoryPath) {
      const directory = new Directory(getUri(directoryPath));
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
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
  };
}
