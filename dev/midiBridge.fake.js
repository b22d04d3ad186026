import { createEmitter } from '../src/utils/createEmitter';

export const FAKE_CONNECTION_DURATION_MS = 800;

/**
 * Stands in for modules/midi. `bridge` has the native module's functions, and `controls` act on the
 * simulated hardware. Host time is `clock` time plus `hostTimeOffsetMs`.
 */
export function createFakeMidiBridge({ clock, hostTimeOffsetMs = 0 }) {
  const emitters = {
    onPortsChanged: createEmitter(),
    onBytesReceived: createEmitter(),
    onBluetoothDeviceFound: createEmitter(),
    onBluetoothScanFailed: createEmitter(),
  };
  const outputEmitter = createEmitter();
  const ports = new Map();
  const busyPortIds = new Set();
  const openPortIds = new Set();
  const sentMessages = [];
  const bluetooth = {
    /** What the system reports once the user has been asked for permission. */
    state: 'ready',
    nearbyDevices: [],
    isConnectionFailing: false,
    isScanning: false,
    permissionRequestCount: 0,
  };

  function plugDevice(port) {
    const defaults = { transport: 'usb', portName: '', portIndex: 0 };
    ports.set(port.id, { ...defaults, hasInput: true, hasOutput: true, ...port });
    emitters.onPortsChanged.emit();
  }

  function advertiseDevices() {
    bluetooth.nearbyDevices
      .filter(({ id }) => bluetooth.isScanning && !ports.has(id))
      .forEach(emitters.onBluetoothDeviceFound.emit);
  }

  const bridge = {
    addListener: (eventName, listener) => ({ remove: emitters[eventName].subscribe(listener) }),
    getHostTimeMs: () => clock.getMonotonicMs() + hostTimeOffsetMs,
    listPorts: () => [...ports.values()],

    async openPort(portId) {
      if (busyPortIds.has(portId)) {
        return false;
      }
      openPortIds.add(portId);
      return true;
    },

    closePort(portId) {
      openPortIds.delete(portId);
    },

    sendBytes(portId, bytes, hostTimeMs) {
      const message = { portId, bytes, timestampMs: hostTimeMs - hostTimeOffsetMs };
      sentMessages.push(message);
      outputEmitter.emit(message);
    },

    cancelPendingMessages(portIds) {
      const nowMs = clock.getMonotonicMs();
      for (let index = sentMessages.length - 1; index >= 0; index -= 1) {
        const { portId, timestampMs } = sentMessages[index];
        if (timestampMs > nowMs && portIds.includes(portId)) {
          sentMessages.splice(index, 1);
        }
      }
    },

    getBluetoothState: async () =>
      bluetooth.permissionRequestCount === 0 ? 'undetermined' : bluetooth.state,

    async requestBluetoothPermission() {
      bluetooth.permissionRequestCount += 1;
    },

    startBluetoothScan() {
      bluetooth.isScanning = true;
      advertiseDevices();
    },

    stopBluetoothScan() {
      bluetooth.isScanning = false;
    },

    async connectBluetoothDevice(deviceId) {
      await new Promise((resolve) => setTimeout(resolve, FAKE_CONNECTION_DURATION_MS));
      const device = bluetooth.nearbyDevices.find(({ id }) => id === deviceId);
      if (!device || bluetooth.isConnectionFailing) {
        return false;
      }
      plugDevice({ ...device, transport: 'bluetooth' });
      return true;
    },
  };

  const controls = {
    /** `{ portId, bytes, timestampMs }` for every message, including attempts on unplugged ports. */
    sentMessages,
    subscribeToOutput: outputEmitter.subscribe,
    plugDevice,
    isPortOpen: (portId) => openPortIds.has(portId),

    /** Removes the ports of one device. */
    unplugDevice(...portIds) {
      portIds.forEach((portId) => ports.delete(portId));
      emitters.onPortsChanged.emit();
    },

    /** A busy port fails to open, like one that another Android app holds. */
    setPortBusy(portId, isBusy) {
      if (isBusy) {
        busyPortIds.add(portId);
      } else {
        busyPortIds.delete(portId);
      }
    },

    receiveBytes(portId, bytes, timestampMs = clock.getMonotonicMs()) {
      emitters.onBytesReceived.emit({ portId, bytes, hostTimeMs: timestampMs + hostTimeOffsetMs });
    },

    getBluetooth: () => ({ ...bluetooth }),

    /** Sets `state`, `nearbyDevices` ({ id, name }) or `isConnectionFailing`. */
    setBluetooth(changes) {
      Object.assign(bluetooth, changes);
      advertiseDevices();
    },

    /** Makes the bridge's asynchronous `functionName` reject, as after a native exception. */
    rejectBridgeCalls(functionName) {
      bridge[functionName] = () => Promise.reject(new Error(`${functionName} failed`));
    },

    failBluetoothScan: () => emitters.onBluetoothScanFailed.emit(),
  };

  return { bridge, controls };
}
