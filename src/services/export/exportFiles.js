import { ExportError } from './ExportError';

const EXPORT_DIRECTORY = 'cache/exports';

export function getExportPath(fileName) {
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

/** Deletes every exported file. It never rejects: the next call retries what is left. */
export async function deleteExportFiles(fileStore) {
  const fileNames = await fileStore.listFiles(EXPORT_DIRECTORY).catch(() => []);
  await Promise.allSettled(fileNames.map((name) => fileStore.deleteFile(getExportPath(name))));
}

/**
 * Writes the file at `path` from the chunks that `produceBytes(write)` passes to `write`, and
 * resolves its byte count. A failure of `fileStore` rejects with the reason 'storage'.
 */
export async function streamToFile(fileStore, path, produceBytes) {
  async function accessStorage(operation) {
    try {
      return await operation();
    } catch (cause) {
      throw new ExportError('storage', `Writing path ${path} failed`, { cause });
    }
  }

  const stream = await accessStorage(() => fileStore.openWriteStream(path));
  let byteCount = 0;
  try {
    await produceBytes(async (bytes) => {
      await accessStorage(() => stream.write(bytes));
      byteCount += bytes.length;
    });
  } finally {
    await accessStorage(() => stream.close());
  }
  return byteCount;
}
