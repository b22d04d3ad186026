import { act, screen } from '@testing-library/react-native';
import { FAKE_CONNECTION_DURATION_MS } from '../../dev/midiBridge.fake';
import { SCAN_DURATION_MS } from '../../src/services/midi/createBluetoothScanner';
import { getSwitch, openMidiSetup, SYNTH } from '../support/midiSetup';
import { advanceTime, pressControl } from '../support/renderApp';

const KEYS = { id: 'keys', name: 'Pocket Keys' };

async function scanForDevices(bluetooth) {
  const app = await openMidiSetup({ bluetooth });
  await pressControl('Scan for Bluetooth');
  return app;
}

test('opening the screen does not ask for permission', async () => {
  const { midiPort } = await openMidiSetup();

  expect(midiPort.getBluetooth().permissionRequestCount).toBe(0);
});

test('a found device shows as connecting and then joins the list', async () => {
  await scanForDevices({ nearbyDevices: [KEYS] });

  await pressControl('Connect Pocket Keys');
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  await advanceTime(FAKE_CONNECTION_DURATION_MS);

  expect(getSwitch('Pocket Keys')).toBeChecked();
  expect(screen.getByText('Bluetooth · Plays your lanes')).toBeOnTheScreen();
});

test('a failed connection says so and can be tried again', async () => {
  await scanForDevices({ nearbyDevices: [KEYS], isConnectionFailing: true });

  await pressControl('Connect Pocket Keys');
  await advanceTime(FAKE_CONNECTION_DURATION_MS);

  expect(screen.getByText(/Couldn't connect/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect Pocket Keys' })).toBeEnabled();
});

test('a scan that finds nothing says so', async () => {
  await scanForDevices();

  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByText('No devices found')).toBeOnTheScreen();
});

test('a scan that the system ends says so', async () => {
  const { midiPort } = await scanForDevices();

  act(() => midiPort.failBluetoothScan());

  expect(screen.getByText('The scan stopped')).toBeOnTheScreen();
});

test.each(['Stop scanning', 'Back'])('%s ends the scan', async (buttonName) => {
  const { midiPort } = await scanForDevices();

  await pressControl(buttonName);
  await advanceTime(1000);

  expect(midiPort.getBluetooth().isScanning).toBe(false);
});

test.each([
  ['denied', "Bluetooth isn't allowed"],
  ['poweredOff', 'Bluetooth is off'],
  ['locationOff', 'Location is off'],
  ['unsupported', 'No Bluetooth MIDI here'],
])('the state %s is shown and announced', async (state, title) => {
  const { services } = await scanForDevices({ state });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(services.screenReader.announcements.at(-1)).toContain(title);
});

test("a denied permission leads to the system's settings", async () => {
  const { midiPort } = await scanForDevices({ state: 'denied' });

  await pressControl('Open settings');

  expect(midiPort.getSettingsOpenCount()).toBe(1);
});

test('USB works after the permission is denied', async () => {
  const { midiPort } = await scanForDevices({ state: 'denied' });

  await act(async () => midiPort.plugDevice(SYNTH));

  expect(getSwitch('Studio Synth')).toBeChecked();
});

test('a permission granted in settings offers the scan on return', async () => {
  const { midiPort, setAppState } = await scanForDevices({ state: 'denied' });
  await setAppState('background');
  midiPort.setBluetooth({ state: 'ready' });

  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Scan for Bluetooth' })).toBeEnabled();
});
