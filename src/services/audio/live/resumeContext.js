const STATE_POLL_INTERVAL_MS = 5;
export const RESUME_TIMEOUT_MS = 2000;

/**
 * Resolves when `context` is running, and rejects after RESUME_TIMEOUT_MS. On Android, resume()
 * resolves once the stream has been asked to start. The state changes later, without an event.
 */
export function resumeContext(context) {
  return new Promise((resolve, reject) => {
    let pollTimer = null;
    const timeoutTimer = setTimeout(
      () => handleFailure(new Error(`The context did not resume within ${RESUME_TIMEOUT_MS} ms`)),
      RESUME_TIMEOUT_MS
    );

    function handleFailure(error) {
      clearTimeout(timeoutTimer);
      clearTimeout(pollTimer);
      reject(error);
    }

    function pollState() {
      if (context.state === 'suspended') {
        pollTimer = setTimeout(pollState, STATE_POLL_INTERVAL_MS);
      } else {
        clearTimeout(timeoutTimer);
        resolve();
      }
    }

    context.resume().then(pollState, handleFailure);
  });
}
