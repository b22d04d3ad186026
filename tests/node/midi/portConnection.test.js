import { CLOSE_DELAY_MS } from '../../../src/services/midi/createPortConnection';
import {
  createPortWithDevices,
  DRUM_MACHINE,
  getAllNotesOffMessages,
  getNoteOffs,
  SYNTH,
} from './fakePorts';
import { advanceTime } from './startMidi';

describe('disabling a port', () => {
  test('ends its notes and no others', async () => {
    const midiPort = await createPortWithDevices(SYNTH, DRUM_MACHINE);
    midiPort.send(1, [0x90, 60, 100]);

    midiPort.setDisabledPortIds(['synth']);

    expect(getNoteOffs(midiPort)).toMatchObject([{ portId: 'synth', bytes: [0x80, 60, 0] }]);
  });

  test('closes it only after its note-offs have left', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.setDisabledPortIds(['synth']);

    await advanceTime(CLOSE_DELAY_MS - 1);
    expect(midiPort.isPortOpen('synth')).toBe(true);
    await advanceTime(1);
    expect(midiPort.isPortOpen('synth')).toBe(false);
  });

  test('and enabling it at once leaves it open', async () => {
    const midiPort = await createPortWithDevices(SYNTH);

    midiPort.setDisabledPortIds(['synth']);
    midiPort.setDisabledPortIds([]);
    await advanceTime(2 * CLOSE_DELAY_MS);

    expect(midiPort.isPortOpen('synth')).toBe(true);
  });

  test('while it is opening leaves it disabled', async () => {
    const midiPort = await createPortWithDevices();

    midiPort.plugDevice(SYNTH);
    midiPort.setDisabledPortIds(['synth']);
    await advanceTime(0);

    expect(midiPort.listPorts()).toMatchObject([{ status: 'closed', enabled: false }]);
  });
});

describe('hot-plugging', () => {
  test('a new port is enabled', async () => {
    const midiPort = await createPortWithDevices(SYNTH);

    expect(midiPort.listPorts()).toMatchObject([{ ...SYNTH, transport: 'usb', enabled: true }]);
  });

  test('a busy port is marked as failed', async () => {
    const midiPort = await createPortWithDevices();
    midiPort.setPortBusy('synth', true);

    midiPort.plugDevice(SYNTH);
    await advanceTime(0);

    expect(midiPort.listPorts()).toMatchObject([{ status: 'failed', enabled: false }]);
  });

  test('a port whose opening rejects is marked as failed', async () => {
    const midiPort = await createPortWithDevices();
    midiPort.rejectBridgeCalls('openPort');

    midiPort.plugDevice(SYNTH);
    await advanceTime(0);

    expect(midiPort.listPorts()).toMatchObject([{ status: 'failed', enabled: false }]);
  });

  test('a disconnect marks the port disabled', async () => {
    const midiPort = await createPortWithDevices(SYNTH);

    midiPort.unplugDevice('synth');

    expect(midiPort.listPorts()).toMatchObject([{ status: 'disconnected', enabled: false }]);
  });

  test('a disconnect sends All Notes Off to that port only', async () => {
    const midiPort = await createPortWithDevices(SYNTH, DRUM_MACHINE);

    midiPort.unplugDevice('synth');

    expect(getAllNotesOffMessages(midiPort).map(({ portId }) => portId)).toEqual(
      Array(16).fill('synth')
    );
  });

  test('a reconnection ends the notes that the disconnect left sounding', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.send(2, [0x90, 48, 100]);
    midiPort.unplugDevice('synth');
    await advanceTime(3000);
    midiPort.sentMessages.length = 0;

    midiPort.plugDevice(SYNTH);
    await advanceTime(0);

    expect(getNoteOffs(midiPort)).toMatchObject([{ bytes: [0x81, 48, 0], timestampMs: 3000 }]);
  });

  test.each([
    [[], true],
    [['synth'], false],
  ])('with %j disabled, a reconnected port has enabled %s', async (disabledPortIds, enabled) => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.setDisabledPortIds(disabledPortIds);
    midiPort.unplugDevice('synth');

    midiPort.plugDevice(SYNTH);

    expect(midiPort.listPorts()).toMatchObject([{ enabled }]);
  });
});
