import { createStore } from 'zustand/vanilla';
import { isControllerPort } from './controllers/controllerProfiles';
import { createSurfaceSessions } from './controllers/createSurfaceSessions';
import { createBluetoothScanner, IDLE_BLUETOOTH_STATE } from './createBluetoothScanner';

/** Returns the names of the devices that were in use in `previousPorts` and are gone from `ports`. */
function getLostDeviceNames(previousPorts, ports) {
  const wasEnabled = (portId) => previousPorts.some(({ id, enabled }) => id === portId && enabled);
  const lostPorts = ports.filter(({ id, status }) => status === 'disconnected' && wasEnabled(id));
  return new Set(lostPorts.map(({ name }) => name));
}

/** Holds the MIDI ports and the Bluetooth scan, and runs the surface controllers. */
export function createMidiStore({
  midiPort,
  editorStore,
  playbackStore,
  preferencesStore,
  showToast,
}) {
  const surfaceSessions = createSurfaceSessions({ midiPort, editorStore, playbackStore });
  let isSuspended = false;
  let unsubscribers = [];

  function applyPreferences({ disabledMidiPortIds, surfaceController }, previous = {}) {
    if (surfaceController !== previous.surfaceController) {
      midiPort.reservePorts((port) => surfaceController && isControllerPort(port));
    }
    if (disabledMidiPortIds !== previous.disabledMidiPortIds) {
      midiPort.setDisabledPortIds(disabledMidiPortIds);
    }
  }

  return createStore((set, get) => {
    const scanner = createBluetoothScanner({
      midiPort,
      onChange: (bluetooth) => set({ bluetooth }),
    });

    function applyPorts(ports) {
      for (const name of getLostDeviceNames(get().ports, ports)) {
        showToast({
          type: 'info',
          title: `${name} disconnected`,
          message: 'It stays off until you connect it again.',
        });
      }
      set({ ports });
      surfaceSessions.updateSessions(isSuspended ? [] : ports);
    }

    return {
      ports: [],
      bluetooth: IDLE_BLUETOOTH_STATE,

      /** Call once, after the preferences have loaded. */
      start() {
        unsubscribers = [
          midiPort.subscribeToPorts(applyPorts),
          preferencesStore.subscribe(applyPreferences),
        ];
        applyPreferences(preferencesStore.getState());
      },

      /** Restores the controllers' normal mode, because a backgrounded app can be ended silently. */
      suspend() {
        isSuspended = true;
        scanner.stopScan();
        surfaceSessions.updateSessions([]);
      },

      resume() {
        isSuspended = false;
        midiPort.refreshPorts();
        scanner.refreshAccess();
      },

      dispose() {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        scanner.resetScan();
        surfaceSessions.updateSessions([]);
      },

      /** Enabling a port that failed to open tries to open it again. */
      setPortEnabled(portId, isEnabled) {
        const { disabledMidiPortIds, setPreferences } = preferencesStore.getState();
        const otherPortIds = disabledMidiPortIds.filter((id) => id !== portId);
        setPreferences({
          disabledMidiPortIds: isEnabled ? otherPortIds : [...otherPortIds, portId],
        });
      },

      stopAllNotes() {
        playbackStore.getState().stop();
        midiPort.allNotesOff();
        showToast({ type: 'success', title: 'All notes stopped' });
      },

      startBluetoothScan: scanner.startScan,
      stopBluetoothScan: scanner.stopScan,
      resetBluetoothScan: scanner.resetScan,
      connectBluetoothDevice: scanner.connectDevice,
    };
  });
}
