import { createUrlRelay } from '../src/services/sharing/createUrlRelay';

/** Delivers URLs on request: `setInitialUrl` before launch, `openUrl` while running. */
export function createFakeLinking() {
  const { relayUrl, subscribeToUrls } = createUrlRelay();
  let initialUrl = null;

  return {
    getInitialUrl: async () => initialUrl,
    subscribeToUrls,
    openUrl: relayUrl,

    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
