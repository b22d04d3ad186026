import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { getUrlImportSource } from '../services/sharing/importSources';

/** Opens the Import screen for the link or file that launched the app, and for each later one. */
export function useIncomingLinks(navigationRef, isNavigationReady) {
  const { linking } = useServices();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    let isSubscribed = true;
    let hasOpenedUrl = false;

    function openUrl(url) {
      const source = url && getUrlImportSource(url);
      if (source && isSubscribed) {
        hasOpenedUrl = true;
        navigationRef.current.navigate('Import', { source });
      }
    }

    // The launch URL is the oldest, so it must not replace one that arrived after it.
    linking.takeInitialUrl().then((url) => {
      if (!hasOpenedUrl) {
        openUrl(url);
      }
    });
    const unsubscribe = linking.subscribeToUrls(openUrl);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [linking, navigationRef, isNavigationReady]);
}
