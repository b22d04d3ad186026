import { act, screen } from '@testing-library/react-native';
import { createFakeMidiClock } from '../../dev/midiClock.fake';
import { createFakeLaunchpad } from '../../dev/midiControllers.fake';
import { getSwitch, openMidiSetup, SYNTH } from '../support/midiSetup';
import { advanceTime, pressControl } from '../support/renderApp';

const EMPTY_TEXT = 'Connect a USB or Bluetooth MIDI device';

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
