import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  disposeStores,
  resumeStores,
  saveStores,
  startStores,
  suspendStores,
} from '../services/appLifecycle';
import { createAppStores } from '../services/createAppStores';

// iOS can end an app from the app switcher while it is only inactive, so that state saves too.
const APP_STATE_HANDLERS = {
  active: resumeStores,
  inactive: saveStores,
  background: suspendStores,
};

/** Runs the stores for the life of the caller. Returns null until a jam is open. */
export function useAppStores(services, { startsWithNewJam }) {
  const [launch, setLaunch] = useState({ stores: null, error: null });

  useEffect(() => {
    const stores = createAppStores(services);
    startStores(stores, { startsWithNewJam }).then(
      () => setLaunch({ stores, error: null }),
      (error) => setLaunch({ stores: null, error })
    );
    const subscription = AppState.addEventListener('change', (appState) =>
      APP_STATE_HANDLERS[appState]?.(stores)
    );
    return () => {
      subscription.remove();
      disposeStores(stores);
    };
  }, [services, startsWithNewJam]);

  if (launch.error) {
    throw launch.error;
  }
  return launch.stores;
}
