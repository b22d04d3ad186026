import { act, screen } from '@testing-library/react-native';
import { FAKE_CONNECTION_DURATION_MS } from '../../dev/midiBridge.fake';
import { createFakeMidiClock } from '../../dev/midiClock.fake';
import { createFakeLaunchpad } from '../../dev/midiControllers.fake';
import { SCAN_DURATION_MS } from '../../src/services/midi/createBluetoothScanner';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const EMPTY_TEXT = 'Connect a USB or Bluetooth MIDI device';
const SYNTH = { id: 'synth', name: 'Studio Synth' };
const KEYS = { id: 'keys', name: 'Pocket Keys' };

async function openMidiSetup({ devices = [], bluetooth, preferences } = {}) {
  const app = await renderApp({ preferences });
  const { midiPort } = app.services;
  midiPort.setBluetooth(bluetooth);
  act(() => devices.forEach(midiPort.plugDevice));
  await app.navigateTo('MidiSetup');
  return { ...app, midiPort };
}

async function scanForDevices(bluetooth) {
  const app = await openMidiSetup({ bluetooth });
  await pressControl('Scan for Bluetooth');
  return app;
}

const getSwitch = (name) => screen.getByRole('switch', { name });

describe('devices', () => {
  test('with none, the screen asks for one', async () => {
    await openMidiSetup();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('a device that is plugged in replaces the empty text, switched on', async () => {
    const { midiPort } = await openMidiSetup();

    await act(async () => midiPort.plugDevice(SYNTH));

    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
    expect(getSwitch('Studio Synth')).toBeChecked();
    expect(screen.getByText('USB · Plays your lanes')).toBeOnTheScreen();
  });

  test('the ports of one device are told apart by name or number', async () => {
    const devices = [
      { id: 'a', name: 'Hub', portName: 'Left' },
      { id: 'b', name: 'Hub', portIndex: 1 },
    ];

    await openMidiSetup({ devices });

    expect(getSwitch('Hub · Left')).toBeOnTheScreen();
    expect(getSwitch('Hub · Port 2')).toBeOnTheScreen();
  });

  test('the switch disables a device', async () => {
    const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

    await pressControl('Studio Synth', 'switch');

    expect(getSwitch('Studio Synth')).not.toBeChecked();
    expect(midiPort.hasEnabledOutput()).toBe(false);
  });

  test('a disconnect is shown in the list and in a toast', async () => {
    const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

    await act(async () => midiPort.unplugDevice('synth'));

    expect(screen.getByText('USB · Disconnected')).toBeOnTheScreen();
    expect(screen.getByText('Studio Synth disconnected')).toBeOnTheScreen();
  });

  test('a busy device says so, and its switch tries again', async () => {
    const { midiPort } = await openMidiSetup();
    midiPort.setPortBusy('synth', true);
    await act(async () => midiPort.plugDevice(SYNTH));
    expect(screen.getByText(/Busy/)).toBeOnTheScreen();
    midiPort.setPortBusy('synth', false);

    await pressControl('Studio Synth', 'switch');

    expect(getSwitch('Studio Synth')).toBeChecked();
  });
});

describe('Bluetooth', () => {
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

    expect(screen.getByText(/Couldn’t connect/)).toBeOnTheScreen();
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
    ['denied', 'Bluetooth isn’t allowed'],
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
});

test('a lane channel is changed through the picker', async () => {
  const { getJam } = await openMidiSetup();

  await pressControl('Bass channel 3');
  await pressControl(/^Channel 5/, 'radio');
  await pressControl('Close');

  expect(getJam().tracks.bass.midiChannel).toBe(5);
  expect(screen.getByRole('button', { name: 'Bass channel 5' })).toBeOnTheScreen();
});

test.each([
  ['MIDI only', 'midiOnly'],
  ['Send clock', 'midiClockSend'],
  ['Follow clock', 'midiClockReceive'],
  ['Paint from pads', 'surfaceController'],
])('the switch "%s" turns on %s', async (name, preferenceName) => {
  const { stores } = await openMidiSetup();

  await pressControl(name, 'switch');

  expect(stores.preferencesStore.getState()[preferenceName]).toBe(true);
});

test('Follow clock waits for a clock and then shows its tempo', async () => {
  const preferences = { midiClockReceive: true };
  const { midiPort, services } = await openMidiSetup({ devices: [SYNTH], preferences });
  expect(screen.getByText('Waiting for a clock…')).toBeOnTheScreen();

  createFakeMidiClock({ midiPort, clock: services.clock, portId: 'synth', bpm: 96 }).setEnabled(
    true
  );
  await advanceTime(4000);

  expect(screen.getByText('Following at 96 BPM')).toBeOnTheScreen();
});

test('a mapped controller is named, with a guide to its pads', async () => {
  const { midiPort } = await openMidiSetup({ preferences: { surfaceController: true } });

  await act(async () => createFakeLaunchpad(midiPort).plug());

  expect(screen.getByText('Launchpad X shows the grid')).toBeOnTheScreen();
  expect(screen.getByText('Tap twice to accent it')).toBeOnTheScreen();
});

test('the input light is on briefly after a message', async () => {
  const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

  act(() => midiPort.receiveBytes('synth', [0x90, 60, 100]));
  expect(screen.getByLabelText('MIDI in: active')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(screen.getByLabelText('MIDI in: quiet')).toBeOnTheScreen();
});

test('Active Sensing does not light the input light', async () => {
  const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

  act(() => midiPort.receiveBytes('synth', [0xfe]));

  expect(screen.getByLabelText('MIDI in: quiet')).toBeOnTheScreen();
});

test('the output light is on after a message is sent', async () => {
  const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

  act(() => midiPort.send(1, [0x90, 60, 100]));

  expect(screen.getByLabelText('MIDI out: active')).toBeOnTheScreen();
});

test('Stop all notes sends All Notes Off and confirms it', async () => {
  const { midiPort } = await openMidiSetup({ devices: [SYNTH] });

  await pressControl('Stop all notes');

  expect(midiPort.sentMessages.map(({ bytes }) => bytes)).toContainEqual([0xb0, 123, 0]);
  expect(screen.getByText('All notes stopped')).toBeOnTheScreen();
});
