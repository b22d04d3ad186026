import { createSaveQueue } from '../storage/createSaveQueue';
import { createJamIndex } from './createJamIndex';
import { createJamRepository } from './createJamRepository';

/**
 * All jams: the stored files, overlaid with the versions that are not written yet, and an index
 * that follows every read and write. Callers run the methods that read, save or delete a jam
 * one at a time.
 */
export function createJamCollection({ fileStore, onSummariesChange, onFailingChange }) {
  const repository = createJamRepository({ fileStore });
  const index = createJamIndex({ fileStore, onChange: onSummariesChange });
  const saveQueue = createSaveQueue({
    save(jam) {
      index.recordJam(jam);
      return repository.writeJam(jam);
    },
    onFailingChange,
  });

  /** Resolves to `{ jam }`, or to `{ problem }`: 'missing', 'damaged' or 'newerSchema'. */
  async function readLatestJam(jamId, readStoredJam) {
    const pendingJam = saveQueue.getPendingValue(jamId);
    const result = pendingJam ? { jam: pendingJam } : await readStoredJam(jamId);
    if (result.jam) {
      index.recordJam(result.jam);
    } else if (result.problem === 'missing') {
      index.removeJam(jamId);
    } else {
      await index.recordProblem(jamId, result.problem);
    }
    return result;
  }

  return {
    loadIndex: index.load,
    scheduleIndexSave: index.scheduleSave,
    getSummaries: index.getSummaries,
    readJam: (jamId) => readLatestJam(jamId, repository.readJam),
    readPreview: (jamId) => readLatestJam(jamId, repository.readPreview),
    readRawText: repository.readRawText,

    /** Refreshes a jam's summary. A known problem may lie beyond the part that a preview reads. */
    verifyJam(jamId) {
      const hasProblem = Boolean(index.findSummary(jamId)?.problem);
      return readLatestJam(jamId, hasProblem ? repository.readJam : repository.readPreview);
    },

    /** Resolves to the ids that must be read to bring the index in line with the files. */
    async listUnverifiedIds() {
      return index.getUnverifiedIds(await repository.listJamIds());
    },

    /** Saves `jam` within a second. It does no other work, since every edit calls it. */
    scheduleSave(jam) {
      saveQueue.enqueue(jam.id, jam);
    },

    /** Saves `jam` now. If that fails, the jam is still listed and readable, and is retried. */
    saveJam(jam) {
      saveQueue.enqueue(jam.id, jam);
      index.scheduleSave();
      return saveQueue.flush();
    },

    async deleteJam(jamId) {
      const pendingJam = saveQueue.getPendingValue(jamId);
      saveQueue.discard(jamId);
      try {
        await repository.deleteJam(jamId);
      } catch (error) {
        if (pendingJam) {
          saveQueue.enqueue(jamId, pendingJam);
        }
        throw error;
      }
      index.removeJam(jamId);
      index.scheduleSave();
    },

    flushJams: saveQueue.flush,
    flushIndex: index.flush,

    dispose() {
      saveQueue.dispose();
      index.dispose();
    },
  };
}
