import { createFakeMidiPort } from '../../../dev/midiPort.fake';
import { createMidiQueue } from '../../../src/services/playback/midiOutput/createMidiQueue';

const NOTE = { channel: 1, pitches: [60], velocity: 88 };
const [NOTE_ON, NOTE_OFF] = [0x90, 0x80];

function createQueue() {
  const time = { currentMs: 0 };
  const clock = { getMonotonicMs: () => time.currentMs };
  const midiPort = createFakeMidiPort({ clock });
  midiPort.plugDevice({ id: 'synth', name: 'Synth' });
  const getMessages = () =>
    midiPort.sentMessages.map(({ bytes, timestampMs }) => [bytes[0], timestampMs]);
  return { time, midiPort, getMessages, queue: createMidiQueue({ midiPort, clock }) };
}

test('a note-on that is delivered while it is being cancelled still gets its note-off', () => {
  const { time, midiPort, getMessages, queue } = createQueue();
  const note = queue.addNote({ ...NOTE, startMs: 1, endMs: 500 });
  queue.flush();
  const { cancelPending } = midiPort;
  midiPort.cancelPending = () => {
    time.currentMs = 2;
    cancelPending();
  };

  note.cancel();
  queue.flush();

  expect(getMessages()).toEqual([
    [NOTE_ON, 1],
    [NOTE_OFF, 1],
  ]);
});

test('a note-on that clock jitter puts just before the previous note-off follows it', () => {
  const { getMessages, queue } = createQueue();
  queue.addNote({ ...NOTE, startMs: 0, endMs: 101 });
  queue.flush();

  queue.addNote({ ...NOTE, startMs: 100, endMs: 200 });
  queue.flush();

  expect(getMessages().slice(1, 3)).toEqual([
    [NOTE_OFF, 101],
    [NOTE_ON, 101],
  ]);
});

test('a note on another pitch cancels nothing', () => {
  const { midiPort, queue } = createQueue();
  const cancelPending = jest.spyOn(midiPort, 'cancelPending');
  queue.addNote({ ...NOTE, startMs: 100, endMs: 200 });
  queue.flush();

  queue.addNote({ ...NOTE, pitches: [62], startMs: 0, endMs: 300 });
  queue.flush();

  expect(cancelPending).not.toHaveBeenCalled();
});
