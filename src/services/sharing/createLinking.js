import { Linking } from 'react-native';
import { createUrlRelay } from './createUrlRelay';

/** Reports the links and file URIs that the system hands to the app. */
export function createLinking() {
  const { relayUrl, subscribeToUrls } = createUrlRelay();
  Linking.addEventListener('url', ({ url }) => relayUrl(url));

  return {
    /** Resolves to the URL that launched the app, or null. */
    getInitialUrl: () => Linking.getInitialURL(),

    /** Calls `listener(url)` for each URL opened while running. Returns an unsubscribe function. */
    subscribeToUrls,
  };
}
