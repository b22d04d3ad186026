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
  // A native context and its graph must stay referenced until their thread finishes.
  const activeRenders = new Set();
  let lastAdmission = Promise.resolve();
  let isClosed = false;

  const waitForAnyRender = () => Promise.race([...activeRenders].map(({ ending }) => ending));

  function throwIfStopped() {
    if (isClosed || signal?.aborted) {
      throw new Error('The render was aborted');
    }
  }

  async function admitRender(buildContext) {
    if (activeRenders.size >= MAX_ACTIVE_RENDER_COUNT) {
      await waitForAnyRender();
    }
    await yieldToEventLoop();
    throwIfStopped();
    const render = buildContext();
    render.result = render.context.startRendering();
    render.ending = Promise.allSettled([render.result]).then(() => activeRenders.delete(render));
    activeRenders.add(render);
    // Returning the context too would keep it alive, through lastAdmission, after it has finished.
    return { result: render.result };
  }

  return {
    throwIfStopped,

    /**
     * `buildContext()` returns { context } and anything else to retain. Resolves to the
     * AudioBuffer.
     */
    async render(buildContext) {
      const admission = lastAdmission.then(() => admitRender(buildContext));
      lastAdmission = Promise.allSettled([admission]);
      return (await admission).result;
    },

    /** Resolves when no context is rendering. The native engine cannot cancel one. */
    async close() {
      isClosed = true;
      await lastAdmission;
      await Promise.all([...activeRenders].map(({ ending }) => ending));
    },
  };
}
