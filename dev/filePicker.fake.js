/**
 * Holds outside files in memory. `addFile` returns a file's URI, and `setNextPick(uri)` is the
 * user's next choice in the picker, which is otherwise cancelled. `readUris` records each read.
 */
export function createFakeFilePicker() {
  const filesByUri = new Map();
  const readUris = [];
  let nextFileId = 1;
  let nextPickedUri = null;

  function getFile(uri) {
    if (!filesByUri.has(uri)) {
      throw new Error(`uri must name a readable file, received ${uri}`);
    }
    return filesByUri.get(uri);
  }

  return {
    readUris,

    async pickFile() {
      const uri = nextPickedUri;
      nextPickedUri = null;
      return uri;
    },

    async getFileInfo(uri) {
      const { name, bytes } = getFile(uri);
      return { name, byteCount: bytes.length };
    },

    async readBytes(uri) {
      readUris.push(uri);
      return getFile(uri).bytes;
    },

    async releaseFile(uri) {
      filesByUri.delete(uri);
    },

    addFile({ name, bytes }) {
      const uri = `content://files/${nextFileId}`;
      nextFileId += 1;
      filesByUri.set(uri, { name, bytes });
      return uri;
    },

    setNextPick(uri) {
      nextPickedUri = uri;
    },
  };
}
