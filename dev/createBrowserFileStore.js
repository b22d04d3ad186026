import { createFakeFileStore } from './fileStore.fake';

const KEY_PREFIX = 'tonetile:';

const isPersistent = (path) => !path.startsWith('cache/');

/**
 * The fake file store, with its text files mirrored in localStorage so that they survive a reload.
 * Files under `cache/` and streamed files stay in memory.
 */
export function createBrowserFileStore() {
  const memoryStore = createFakeFileStore();
  for (const [key, text] of Object.entries(localStorage)) {
    if (key.startsWith(KEY_PREFIX)) {
      memoryStore.writeFile(key.slice(KEY_PREFIX.length), text);
    }
  }

  return {
    ...memoryStore,

    async writeFile(path, text) {
      await memoryStore.writeFile(path, text);
      if (isPersistent(path)) {
        localStorage.setItem(KEY_PREFIX + path, text);
      }
    },

    async deleteFile(path) {
      await memoryStore.deleteFile(path);
      localStorage.removeItem(KEY_PREFIX + path);
    },
  };
}
