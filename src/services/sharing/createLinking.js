import { AppState, Linking } from 'react-native';
import { createUrlRelay } from './createUrlRelay';

/** Reports the links and file URIs that the system hands to the app. */
export function createLinking() {
  const relay = createUrlRelay();
  let isInitialUrlTaken = false;
  Linking.addEventListener('url', ({ url }) => relay.relayUrl(url));

  return {
    /** Resolves to the URL that launched the app. Later calls, as after a crash, resolve to null. */
    async takeInitialUrl() {
      if (isInitialUrlTaken) {
        return null;
      }
      isInitialUrlTaken = true;
      return Linking.getInitialURL();
    },

    /** Calls `listener(url)` for each URL opened while running. Returns an unsubscribe function. */
    subscribeToUrls(listener) {
      const unsubscribe = relay.subscribeToUrls(listener);
      return () => {
        unsubscribe();
        // An unmount in the background means that Android destroyed the activity and kept the
        // JavaScript runtime. The next activity has an initial URL of its own, and no 'url' event.
        if (AppState.currentState === 'background') {
          isInitialUrlTaken = false;
        }
      };
    },
  };
}
