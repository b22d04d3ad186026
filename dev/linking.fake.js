import { createUrlRelay } from '../src/services/sharing/createUrlRelay';

/** Delivers URLs on request: `setInitialUrl` before launch, `openUrl` while running. */
export function createFakeLinking() {
  const { relayUrl, subscribeToUrls } = createUrlRelay();
  let initialUrl = null;

  return {
    subscribeToUrls,
    openUrl: relayUrl,

    async takeInitialUrl() {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },

    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
