import { createTaskQueue } from '../../utils/taskQueue';

export const SAVE_DELAY_MS = 500;
export const RETRY_DELAY_MS = 2000;

/**
 * Holds the latest value of each key until `save(value)` has succeeded for it. The timer starts at
 * the first unsaved value and is not extended, so continuous changes are saved too.
 * `onFailingChange(isFailing)` is called when saving starts to fail and when it recovers.
 */
export function createSaveQueue({ save, onFailingChange = () => {} }) {
  const runTask = createTaskQueue();
  const pendingValues = new Map();
  let timer = null;
  let isFailing = false;
  let isDisposed = false;

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function startTimer(delayMs) {
    if (timer === null && !isDisposed) {
      timer = setTimeout(flushQueue, delayMs);
    }
  }

  function setFailing(nextIsFailing) {
    if (nextIsFailing !== isFailing && !isDisposed) {
      isFailing = nextIsFailing;
      onFailingChange(isFailing);
    }
  }

  /** Resolves to false if the save failed. The value then stays pending. */
  async function savePendingValue(key) {
    const value = pendingValues.get(key);
    try {
      await save(value);
    } catch {
      return false;
    }
    if (pendingValues.get(key) === value) {
      pendingValues.delete(key);
    }
    return true;
  }

  async function savePendingValues() {
    stopTimer();
    let hasFailed = false;
    // Iterating the live keys skips a key that is discarded during an earlier save.
    for (const key of pendingValues.keys()) {
      hasFailed = !(await savePendingValue(key)) || hasFailed;
    }
    setFailing(hasFailed);
    if (hasFailed) {
      startTimer(RETRY_DELAY_MS);
    }
  }

  /** Saves every pending value now. Never rejects: a failure is reported and retried. */
  function flushQueue() {
    return runTask(savePendingValues);
  }

  return {
    flush: flushQueue,
    getPendingValue: (key) => pendingValues.get(key),

    enqueue(key, value) {
      pendingValues.set(key, value);
      startTimer(SAVE_DELAY_MS);
    },

    discard(key) {
      pendingValues.delete(key);
    },

    dispose() {
      isDisposed = true;
      stopTimer();
    },
  };
}
