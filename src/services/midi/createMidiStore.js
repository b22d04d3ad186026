import { createStore } from 'zustand/vanilla';

/** Holds the list of MIDI ports and applies the user's choice of enabled ports. */
export function createMidiStore({ midiPort, preferencesStore }) {
  let unsubscribe = () => {};

  return createStore((set) => ({
    ports: [],

    start() {
      unsubscribe = midiPort.subscribeToPorts((ports) => set({ ports }));
      midiPort.setDisabledPortIds(preferencesStore.getState().disabledMidiPortIds);
    },
    suspend() {},
    resume: midiPort.refreshPorts,
    dispose: () => unsubscribe(),
  }));
}
