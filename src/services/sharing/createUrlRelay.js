/**
 * Passes URLs to listeners. The navigator subscribes only after the app has loaded, so the latest
 * URL that arrives before then is held for it.
 */
export function createUrlRelay() {
  const listeners = new Set();
  let pendingUrl = null;

  function relayUrl(url) {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  function subscribeToUrls(listener) {
    listeners.add(listener);
    if (pendingUrl !== null) {
      relayUrl(pendingUrl);
    }
    return () => listeners.delete(listener);
  }

  return { relayUrl, subscribeToUrls };
}
