import { File } from 'expo-file-system';

/** iOS copies a file that another app opens in ours to this directory, and never deletes it. */
const INBOX_FILE_URI = /^file:.*\/Documents\/Inbox\/[^/]+$/;

/** Picks and reads files from outside the app, by their `file:` or `content:` URI. */
export function createFilePicker() {
  return {
    /** Resolves to the chosen file's URI, or null. Any type is offered: chat apps rename files. */
    async pickFile() {
      const { canceled, result } = await File.pickFileAsync();
      return canceled ? null : result.uri;
    },

    /** Resolves to { name, byteCount }. An Android provider may give an opaque id as `name`. */
    async getFileInfo(uri) {
      const { name, size } = new File(uri);
      if (size === null) {
        throw new Error(`uri must name a readable file, received ${uri}`);
      }
      return { name, byteCount: size };
    },

    readBytes: (uri) => new File(uri).bytes(),

    /** Deletes the copy that iOS made for the app. Any other file is left alone. */
    async releaseFile(uri) {
      if (!INBOX_FILE_URI.test(uri)) {
        return;
      }
      const file = new File(uri);
      if (file.exists) {
        file.delete();
      }
    },
  };
}
