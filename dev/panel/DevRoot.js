import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import App from '../../App';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { createPanelStore } from './createPanelStore';
import DevPanel from './DevPanel';

/** The app with the dev panel over it. Tests set `globalThis.tonetileTestOptions` before launch. */
export default function DevRoot({ services, ...appProps }) {
  const { isPanelHidden = false, hasHost: startsWithHost = false } =
    globalThis.tonetileTestOptions ?? {};
  const [panelStore] = useState(() => createPanelStore(services, { hasHost: startsWithHost }));
  const hasHost = useStore(panelStore, (state) => state.settings.hasHost);
  const { hostTransport, launchpad, linnStrument } = panelStore.getState();
  const appServices = useMemo(
    () => (hasHost ? { ...services, hostTransport } : services),
    [hasHost, hostTransport, services]
  );

  useEffect(() => {
    globalThis.tonetileDev = { ...globalThis.tonetileDev, hostTransport, launchpad, linnStrument };
  }, [hostTransport, launchpad, linnStrument]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <App key={hasHost ? 'plugin' : 'standalone'} services={appServices} {...appProps} />
        {!isPanelHidden && (
          <ServicesContext value={services}>
            <DevPanel panelStore={panelStore} />
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
