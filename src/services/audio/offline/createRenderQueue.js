/** Each offline context renders on a thread of its own. */
const MAX_ACTIVE_RENDER_COUNT = 4;

/** Lets touches, frames and timers run. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Limits how many offline contexts exist at once, and builds one per turn of the event loop.
 * Once `signal` aborts or the queue is closed, renders that have not begun reject.
 */
export function createRenderQueue(signal) {
  // Maps the completion of each render to its context and graph, which must outlive their thread.
  const activeRenders = new Map();
  let lastAdmission = Promise.resolve();
  let isClosed = false;

  function throwIfStopped() {
    if (isClosed || signal?.aborted) {
      throw new Error('The render was aborted');
    }
  }

  async function admitRender(startRender) {
    if (activeRenders.size >= MAX_ACTIVE_RENDER_COUNT) {
      await Promise.race([...activeRenders.keys()]);
    }
    await yieldToEventLoop();
    throwIfStopped();
    const { result, ...retained } = startRender();
    const completion = Promise.allSettled([result]).then(() => activeRenders.delete(completion));
    activeRenders.set(completion, retained);
    return { result };
  }

  return {
    throwIfStopped,

    /** `startRender()` returns the objects to retain and `result`, which this resolves to. */
    async render(startRender) {
      const admission = lastAdmission.then(() => admitRender(startRender));
      lastAdmission = Promise.allSettled([admission]);
      return (await admission).result;
    },

    /** Resolves when no context is rendering. The native engine cannot cancel one. */
    async close() {
      isClosed = true;
      await lastAdmission;
      await Promise.all([...activeRenders.keys()]);
    },
  };
}
