import { Linking } from 'react-native';

/** Reports the links and file URIs that the system hands to the app. */
export function createLinking() {
  return {
    /** Resolves to the URL that launched the app, or null. */
    getInitialUrl: () => Linking.getInitialURL(),

    /** Calls `listener(url)` for each URL opened while running. Returns an unsubscribe function. */
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
