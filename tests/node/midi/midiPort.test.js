import {
  createPortWithDevices,
  DRUM_MACHINE,
  getAllNotesOffMessages,
  getNoteOffs,
  SYNTH,
} from './fakePorts';
import { advanceTime } from './startMidi';

const getRecipients = (midiPort) => midiPort.sentMessages.map(({ portId }) => portId);

describe('sending', () => {
  test('a message gets its channel and keeps its time across the two clocks', async () => {
    const midiPort = await createPortWithDevices(SYNTH);

    midiPort.send(5, [0x90, 60, 100], 250);

    expect(midiPort.sentMessages).toEqual([
      { portId: 'synth', bytes: [0x94, 60, 100], timestampMs: 250 },
    ]);
  });

  test.each([0, 17, 1.5])('channel %s is rejected', async (channel) => {
    const midiPort = await createPortWithDevices(SYNTH);

    expect(() => midiPort.send(channel, [0x90, 60, 100])).toThrow(`received ${channel}`);
  });

  test('a clock reaches every enabled output', async () => {
    const midiPort = await createPortWithDevices(SYNTH, DRUM_MACHINE);

    midiPort.sendClock([0xf8]);

    expect(getRecipients(midiPort)).toEqual(['synth', 'drums']);
  });

  test('an input-only port is not an output', async () => {
    const midiPort = await createPortWithDevices({ ...SYNTH, hasOutput: false });

    expect(midiPort.hasEnabledOutput()).toBe(false);
  });

  test('a reserved controller gets no notes', async () => {
    const midiPort = await createPortWithDevices(SYNTH, DRUM_MACHINE);
    midiPort.reservePorts(({ id }) => id === 'drums');
    midiPort.sentMessages.length = 0;

    midiPort.send(1, [0x90, 60, 100]);

    expect(getRecipients(midiPort)).toEqual(['synth']);
  });

  test('cancelPending drops only future messages', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.send(1, [0x90, 60, 100], 50);
    midiPort.send(1, [0x90, 62, 100], 150);
    await advanceTime(100);

    midiPort.cancelPending();

    expect(midiPort.sentMessages.map(({ bytes }) => bytes[1])).toEqual([60]);
  });
});

describe('allNotesOff', () => {
  test('sends All Notes Off on all 16 channels', async () => {
    const midiPort = await createPortWithDevices(SYNTH);

    midiPort.allNotesOff();

    expect(new Set(getAllNotesOffMessages(midiPort).map(({ bytes }) => bytes[0])).size).toBe(16);
  });

  test('ends a note whose note-off was cancelled', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.send(3, [0x90, 40, 100], 0);
    midiPort.send(3, [0x80, 40, 0], 500);
    midiPort.cancelPending();

    midiPort.allNotesOff();

    expect(getNoteOffs(midiPort)).toMatchObject([{ bytes: [0x82, 40, 0], timestampMs: 0 }]);
  });

  test('ends a scheduled note as it starts', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.send(1, [0x90, 60, 100], 80);

    midiPort.allNotesOff();

    expect(getNoteOffs(midiPort)).toMatchObject([{ bytes: [0x80, 60, 0], timestampMs: 80 }]);
  });

  test('does not end a finished note again', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    midiPort.send(1, [0x90, 60, 100], 0);
    midiPort.send(1, [0x80, 60, 0], 50);
    await advanceTime(100);

    midiPort.allNotesOff();

    expect(getNoteOffs(midiPort)).toHaveLength(1);
  });
});

describe('receiving', () => {
  function recordMessages(midiPort) {
    const messages = [];
    midiPort.subscribeToMessages((message) => messages.push(message));
    return messages;
  }

  test('a message arrives with its port and its time on the monotonic clock', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    const messages = recordMessages(midiPort);

    midiPort.receiveBytes('synth', [0xf8], 42);

    expect(messages).toEqual([{ portId: 'synth', bytes: [0xf8], timestampMs: 42 }]);
  });

  test('the streams of two ports do not mix', async () => {
    const midiPort = await createPortWithDevices(SYNTH, DRUM_MACHINE);
    const messages = recordMessages(midiPort);

    midiPort.receiveBytes('synth', [0x90, 60]);
    midiPort.receiveBytes('drums', [0x99, 36, 127]);
    midiPort.receiveBytes('synth', [100]);

    expect(messages.map(({ bytes }) => bytes)).toEqual([
      [0x99, 36, 127],
      [0x90, 60, 100],
    ]);
  });

  test('a disabled port is ignored', async () => {
    const midiPort = await createPortWithDevices(SYNTH);
    const messages = recordMessages(midiPort);
    midiPort.setDisabledPortIds(['synth']);

    midiPort.receiveBytes('synth', [0xfa]);

    expect(messages).toEqual([]);
  });
});
