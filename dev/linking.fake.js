/** Delivers URLs on request: `setInitialUrl` before launch, `openUrl` while running. */
export function createFakeLinking() {
  const listeners = new Set();
  let initialUrl = null;

  return {
    getInitialUrl: async () => initialUrl,

    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setInitialUrl(url) {
      initialUrl = url;
    },

    openUrl(url) {
      listeners.forEach((listener) => listener(url));
    },
  };
}
