const MAX_BUSY_DURATION_MS = 25;

/**
 * Returns `yieldWhenDue(beforeYield)`, to await between the steps of a long job. It lets the event
 * loop run at regular intervals, so that progress is drawn, and rejects once `signal` has aborted.
 */
export function createPacer({ clock, signal }) {
  let lastYieldMs = clock.getMonotonicMs();

  return async function yieldWhenDue(beforeYield) {
    if (clock.getMonotonicMs() - lastYieldMs >= MAX_BUSY_DURATION_MS) {
      beforeYield();
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
    if (signal.aborted) {
      throw new Error('The export was aborted through its signal');
    }
  };
}
