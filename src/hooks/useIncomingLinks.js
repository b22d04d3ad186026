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

    function openUrl(url) {
      const source = url && getUrlImportSource(url);
      if (source && isSubscribed) {
        navigationRef.current.navigate('Import', { source });
      }
    }

    linking.getInitialUrl().then(openUrl);
    const unsubscribe = linking.subscribeToUrls(openUrl);
    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [linking, navigationRef, isNavigationReady]);
}
