/** What the stores do when the app launches, leaves the foreground, returns and unmounts. */

/** Resolves when a jam is open. MIDI, billing and export start afterwards, in the background. */
export async function startStores(stores, { startsWithNewJam = false } = {}) {
  await stores.preferencesStore.getState().load();
  const library = stores.libraryStore.getState();
  await (startsWithNewJam ? library.createNewJam() : library.ensureOpenJam());
  stores.midiStore.getState().start();
  stores.proStore.getState().start();
  stores.exportStore.getState().start();
}

export function saveStores(stores) {
  stores.libraryStore.getState().flush();
  stores.preferencesStore.getState().flush();
}

export function suspendStores(stores) {
  saveStores(stores);
  stores.playbackStore.getState().suspend();
  stores.midiStore.getState().suspend();
}

export function resumeStores(stores) {
  stores.playbackStore.getState().resume();
  stores.midiStore.getState().resume();
  stores.proStore.getState().refresh();
}

export function disposeStores(stores) {
  saveStores(stores);
  for (const store of Object.values(stores).reverse()) {
    store.getState().dispose?.();
  }
}
