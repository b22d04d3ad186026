export const SCAN_DURATION_MS = 15000;
/** Long enough to answer the system's pairing dialog. Core Bluetooth has no timeout of its own. */
export const CONNECTION_TIMEOUT_MS = 30000;

/**
 * `status` is 'idle', 'requesting', 'scanning', 'finished', 'failed', or one of BLOCKED_STATUSES.
 * A device is `{ id, name, status }`, with the status 'available', 'connecting' or 'failed'.
 */
export const IDLE_BLUETOOTH_STATE = { status: 'idle', devices: [] };
const BLOCKED_STATUSES = ['denied', 'poweredOff', 'locationOff', 'unsupported'];

/** Finds and connects Bluetooth MIDI devices, and reports each new state to `onChange`. */
export function createBluetoothScanner({ midiPort, onChange }) {
  let state = IDLE_BLUETOOTH_STATE;
  let stopNativeScan = null;
  let scanTimer = null;

  const requestAccess = () => midiPort.requestBluetoothAccess().catch(() => 'failed');

  function setState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function setDeviceStatus(deviceId, status) {
    const updateDevice = (device) => (device.id === deviceId ? { ...device, status } : device);
    setState({ devices: state.devices.map(updateDevice) });
  }

  function addDevice({ id, name }) {
    if (!state.devices.some((device) => device.id === id)) {
      setState({ devices: [...state.devices, { id, name, status: 'available' }] });
    }
  }

  function endScan(status) {
    if (state.status === 'scanning') {
      clearTimeout(scanTimer);
      stopNativeScan();
      setState({ status });
    }
  }

  return {
    async startScan() {
      if (state.status === 'requesting' || state.status === 'scanning') {
        return;
      }
      const devices = state.devices.filter((device) => device.status === 'connecting');
      setState({ status: 'requesting', devices });
      const access = await requestAccess();
      if (state.status !== 'requesting') {
        return;
      }
      if (access !== 'ready') {
        setState({ status: access });
        return;
      }
      setState({ status: 'scanning' });
      scanTimer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
      stopNativeScan = midiPort.startBluetoothScan({
        onDeviceFound: addDevice,
        onFailure: () => endScan('failed'),
      });
    },

    stopScan: () => endScan('finished'),

    /** Stops the scan, or abandons one that is waiting for permission, and forgets its results. */
    resetScan() {
      endScan('finished');
      setState(IDLE_BLUETOOTH_STATE);
    },

    /** Updates a blocked status, which the user may have resolved in the system's settings. */
    async refreshAccess() {
      if (!BLOCKED_STATUSES.includes(state.status)) {
        return;
      }
      const access = await requestAccess();
      if (BLOCKED_STATUSES.includes(state.status)) {
        setState({ status: access === 'ready' ? 'idle' : access });
      }
    },

    async connectDevice(deviceId) {
      setDeviceStatus(deviceId, 'connecting');
      const timer = setTimeout(() => setDeviceStatus(deviceId, 'failed'), CONNECTION_TIMEOUT_MS);
      const isConnected = await midiPort.connectBluetoothDevice(deviceId).catch(() => false);
      clearTimeout(timer);
      if (!isConnected) {
        setDeviceStatus(deviceId, 'failed');
        return;
      }
      endScan('finished');
      const devices = state.devices.filter(({ id }) => id !== deviceId);
      setState(devices.length > 0 ? { devices } : IDLE_BLUETOOTH_STATE);
    },
  };
}
