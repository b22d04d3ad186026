import { createJsonDocument } from '../storage/createJsonDocument';
import { createSaveQueue } from '../storage/createSaveQueue';
import { createProblemSummary, createSummary, insertSummary, isValidSummary } from './jamSummaries';

const INDEX_PATH = 'index.json';

/**
 * The summaries of all jams by last edit. It is a cache of the jam files, and is not read until
 * `load`, so that launch does not depend on the number of jams.
 */
export function createJamIndex({ fileStore, onChange }) {
  const document = createJsonDocument({
    fileStore,
    path: INDEX_PATH,
    isValid: (value) => Array.isArray(value) && value.every(isValidSummary),
  });
  let summaries = [];
  let savedSummaries = summaries;
  let loadPromise = null;

  // A failed write of the index is retried without a toast, since no jam is at risk.
  const saveQueue = createSaveQueue({
    async save() {
      await loadIndex();
      const currentSummaries = summaries;
      if (currentSummaries !== savedSummaries) {
        await document.write(currentSummaries);
        savedSummaries = currentSummaries;
      }
    },
  });

  const findSummary = (jamId) => summaries.find(({ id }) => id === jamId);

  function setSummaries(nextSummaries) {
    if (nextSummaries !== summaries) {
      summaries = nextSummaries;
      onChange(summaries);
    }
  }

  function removeJam(jamId) {
    if (findSummary(jamId)) {
      setSummaries(summaries.filter(({ id }) => id !== jamId));
    }
  }

  async function readStoredSummaries() {
    savedSummaries = (await document.read()) ?? [];
    // What this session has recorded is newer than the stored index.
    setSummaries(summaries.reduce(insertSummary, savedSummaries));
    return savedSummaries.length > 0;
  }

  /** Resolves to true if a stored index with entries was found. */
  function loadIndex() {
    loadPromise ??= readStoredSummaries();
    return loadPromise;
  }

  function scheduleSave() {
    saveQueue.enqueue(INDEX_PATH, summaries);
  }

  return {
    load: loadIndex,
    findSummary,
    removeJam,
    scheduleSave,
    getSummaries: () => summaries,
    dispose: saveQueue.dispose,

    recordJam(jam) {
      setSummaries(insertSummary(summaries, createSummary(jam)));
    },

    async recordProblem(jamId, problem) {
      await loadIndex();
      const summary = createProblemSummary(jamId, problem, findSummary(jamId));
      setSummaries(insertSummary(summaries, summary));
    },

    /** Returns the ids to read again: those in only one of the index and `storedIds`, or damaged. */
    getUnverifiedIds(storedIds) {
      const unlistedIds = new Set(storedIds);
      const staleIds = summaries
        .filter(({ id, problem }) => !unlistedIds.delete(id) || problem)
        .map(({ id }) => id);
      return [...staleIds, ...unlistedIds];
    },

    flush() {
      scheduleSave();
      return saveQueue.flush();
    },
  };
}
