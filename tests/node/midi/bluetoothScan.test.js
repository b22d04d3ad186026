import { FAKE_CONNECTION_DURATION_MS } from '../../../dev/midiBridge.fake';
import {
  CONNECTION_TIMEOUT_MS,
  SCAN_DURATION_MS,
} from '../../../src/services/midi/createBluetoothScanner';
import { advanceTime, startMidi } from './startMidi';

const KEYS = { id: 'keys', name: 'Pocket Keys' };

function startWithBluetooth(bluetooth = { nearbyDevices: [KEYS] }) {
  const { midiPort, midiStore } = startMidi();
  midiPort.setBluetooth(bluetooth);
  return { midiPort, actions: midiStore.getState(), getScan: () => midiStore.getState().bluetooth };
}

test('permission is not requested before a scan', async () => {
  const { midiPort, actions } = startWithBluetooth();

  actions.suspend();
  actions.resume();
  await advanceTime(0);

  expect(midiPort.getBluetooth().permissionRequestCount).toBe(0);
});

test.each(['ready', 'denied'])('only the first scan asks for permission when %s', async (state) => {
  const { midiPort, actions } = startWithBluetooth({ state });

  await actions.startBluetoothScan();
  actions.stopBluetoothScan();
  await actions.startBluetoothScan();

  expect(midiPort.getBluetooth().permissionRequestCount).toBe(1);
});

test('a device that advertises repeatedly is listed once', async () => {
  const { midiPort, actions, getScan } = startWithBluetooth();
  await actions.startBluetoothScan();

  midiPort.setBluetooth({ nearbyDevices: [KEYS, KEYS] });

  expect(getScan().devices).toEqual([{ ...KEYS, status: 'available' }]);
});

test('a scan ends by itself', async () => {
  const { midiPort, actions } = startWithBluetooth();
  await actions.startBluetoothScan();

  await advanceTime(SCAN_DURATION_MS);

  expect(midiPort.getBluetooth().isScanning).toBe(false);
});

test('backgrounding ends a scan', async () => {
  const { midiPort, actions } = startWithBluetooth();
  await actions.startBluetoothScan();

  actions.suspend();

  expect(midiPort.getBluetooth().isScanning).toBe(false);
});

test('a scan survives the backgrounding that the Android permission dialog causes', async () => {
  const { actions, getScan } = startWithBluetooth();

  actions.startBluetoothScan();
  actions.suspend();
  actions.resume();
  await advanceTime(0);

  expect(getScan().status).toBe('scanning');
});

test('a scan that is abandoned during the permission prompt never starts', async () => {
  const { midiPort, actions } = startWithBluetooth();

  actions.startBluetoothScan();
  actions.resetBluetoothScan();
  await advanceTime(0);

  expect(midiPort.getBluetooth().isScanning).toBe(false);
});

test('a permission request that rejects fails the scan', async () => {
  const { midiPort, actions, getScan } = startWithBluetooth();
  midiPort.rejectBridgeCalls('requestBluetoothPermission');

  await actions.startBluetoothScan();

  expect(getScan().status).toBe('failed');
});

test('a connection that rejects marks its device as failed', async () => {
  const { midiPort, actions, getScan } = startWithBluetooth();
  midiPort.rejectBridgeCalls('connectBluetoothDevice');
  await actions.startBluetoothScan();

  await actions.connectBluetoothDevice('keys');

  expect(getScan().devices).toMatchObject([{ status: 'failed' }]);
});

test('a connection that never settles times out', async () => {
  const { midiPort, actions, getScan } = startWithBluetooth();
  midiPort.connectBluetoothDevice = () => new Promise(() => {});
  await actions.startBluetoothScan();

  actions.connectBluetoothDevice('keys');
  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(getScan().devices).toMatchObject([{ status: 'failed' }]);
});

test('connecting the only device found returns the scan to idle', async () => {
  const { actions, getScan } = startWithBluetooth();
  await actions.startBluetoothScan();

  actions.connectBluetoothDevice('keys');
  await advanceTime(FAKE_CONNECTION_DURATION_MS);

  expect(getScan()).toEqual({ status: 'idle', devices: [] });
});
