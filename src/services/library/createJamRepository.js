import { JamDataError } from '../../formats/JamDataError';
import { validatePackedJam } from '../../formats/jamSchema';
import { packJam, unpackJam, unpackJamPreview } from '../../formats/packedJam';
import { createJsonDocument, getDocumentName } from '../storage/createJsonDocument';

const JAM_DIRECTORY = 'jams';

/** Reads and writes the stored jams: one JSON document for each id. */
export function createJamRepository({ fileStore }) {
  const documentsById = new Map();

  function getDocument(jamId) {
    if (!documentsById.has(jamId)) {
      const path = `${JAM_DIRECTORY}/${jamId}.json`;
      documentsById.set(jamId, createJsonDocument({ fileStore, path }));
    }
    return documentsById.get(jamId);
  }

  function unpackStoredJam(jamId, packedJam, unpack) {
    const jam = unpack(packedJam);
    if (!jam.createdAt || !jam.updatedAt) {
      throw new JamDataError('damaged', `Jam ${jamId} has no dates`);
    }
    // The file name decides the id, so a copied file cannot overwrite its original.
    return { ...jam, id: jamId };
  }

  /** Resolves to `{ jam, isRolledBack }` or `{ problem }`: 'missing', 'damaged', 'newerSchema'. */
  async function readStoredJam(jamId, unpack) {
    const { value, unreadableTexts, isRolledBack } = await getDocument(jamId).inspect();
    if (value === null) {
      return { problem: unreadableTexts.length > 0 ? 'damaged' : 'missing' };
    }
    try {
      return { jam: unpackStoredJam(jamId, value, unpack), isRolledBack };
    } catch (error) {
      if (!(error instanceof JamDataError)) {
        throw error;
      }
      return { problem: error.reason === 'newerSchema' ? 'newerSchema' : 'damaged' };
    }
  }

  return {
    readJam: (jamId) => readStoredJam(jamId, unpackJam),
    readPreview: (jamId) => readStoredJam(jamId, unpackJamPreview),
    deleteJam: (jamId) => getDocument(jamId).delete(),

    /** Rejects a jam that could not be read back, so that it never replaces a readable version. */
    async writeJam(jam) {
      const packedJam = packJam(jam);
      validatePackedJam(packedJam);
      await getDocument(jam.id).write(packedJam);
    },

    /** Resolves to what is left of a jam that cannot be opened. */
    async readRawText(jamId) {
      const { value, unreadableTexts } = await getDocument(jamId).inspect();
      return value === null ? unreadableTexts.join('\n') : JSON.stringify(value);
    },

    async listJamIds() {
      const fileNames = await fileStore.listFiles(JAM_DIRECTORY);
      return [...new Set(fileNames.map(getDocumentName).filter(Boolean))];
    },
  };
}
