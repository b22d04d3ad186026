import {
  MAX_MIDI_EVENT_COUNT,
  MAX_MIDI_NOTE_COUNT,
  MAX_MIDI_PART_COUNT,
  readMidiFile,
} from '../../../src/formats/midi/readMidiFile';
import { importMidiFile, MAX_MIDI_BYTE_COUNT } from '../../../src/formats/midiImport';
import { createChunk, createMidiBytes, createRawMidiBytes } from '../../support/midiFixtures';
import { getSongNotes } from '../../support/songNotes';

const QUARTER_NOTE_BYTES = [0, 0x90, 60, 80, 96, 0x80, 60, 0];

function readNoteSpans(bytes) {
  return readMidiFile(bytes).parts.flatMap(({ notes }) =>
    notes.map(({ pitch, startTick, endTick }) => [pitch, startTick, endTick])
  );
}

test('running status continues across a meta event, and velocity 0 is a note-off', () => {
  const track = [0, 0x90, 60, 80, 96, 60, 0, 0, 0xff, 0x01, 1, 65, 0, 62, 80, 96, 62, 0];

  expect(readNoteSpans(createRawMidiBytes([track]))).toEqual([
    [60, 0, 96],
    [62, 96, 192],
  ]);
});

test('a repeated pitch keeps both lengths when its note-on precedes the earlier note-off', () => {
  const track = [0, 0x90, 60, 80, 96, 60, 80, 0, 60, 0, 96, 60, 0];

  expect(readNoteSpans(createRawMidiBytes([track]))).toEqual([
    [60, 0, 96],
    [60, 96, 192],
  ]);
});

test('a note without a note-off ends with its track', () => {
  const track = [0, 0x90, 60, 80, 100, 0xff, 0x2f, 0];

  expect(readNoteSpans(createRawMidiBytes([track]))).toEqual([[60, 0, 100]]);
});

test('system exclusive, pressure and pitch bend messages are skipped', () => {
  const track = [0, 0xf0, 2, 0x7e, 0xf7, 0, 0xd0, 5, 0, 0xe0, 0, 64, ...QUARTER_NOTE_BYTES];

  expect(readNoteSpans(createRawMidiBytes([track]))).toEqual([[60, 0, 96]]);
});

test.each([
  ['a pressed sustain pedal', [0xb0, 64, 127], { hasSustainPedal: true, hasPitchBends: false }],
  ['a pitch bend', [0xe0, 0, 96], { hasSustainPedal: false, hasPitchBends: true }],
])('the summary reports %s', (_title, message, expectedFields) => {
  const bytes = createRawMidiBytes([[0, ...message, ...QUARTER_NOTE_BYTES]]);

  expect(importMidiFile(bytes).importSummary).toMatchObject(expectedFields);
});

test('the summary does not report a reset of the pedal and the pitch bend', () => {
  const bytes = createRawMidiBytes([[0, 0xb0, 64, 0, 0, 0xe0, 0, 64, ...QUARTER_NOTE_BYTES]]);

  const { importSummary } = importMidiFile(bytes);

  expect(importSummary).toMatchObject({ hasSustainPedal: false, hasPitchBends: false });
});

test('a chunk of another type is skipped', () => {
  const bytes = createRawMidiBytes([QUARTER_NOTE_BYTES]);
  const chunks = [bytes.subarray(0, 14), createChunk('XFIH', [1, 2, 3]), bytes.subarray(14)];

  expect(readNoteSpans(Buffer.concat(chunks))).toEqual([[60, 0, 96]]);
});

test('the tracks of format 2 play one after another', () => {
  const bytes = createRawMidiBytes([QUARTER_NOTE_BYTES, QUARTER_NOTE_BYTES], { format: 2 });

  expect(readNoteSpans(bytes)).toEqual([
    [60, 0, 96],
    [60, 96, 192],
  ]);
});

test('96 ticks at 24 frames of 8 ticks a second are one beat at 120 BPM', () => {
  const bytes = createRawMidiBytes([QUARTER_NOTE_BYTES], { division: 0xe808 });

  expect(getSongNotes(importMidiFile(bytes).jam, 'melody')).toMatchObject([{ duration: 4 }]);
});

function createNoteFlood(noteCount) {
  return Buffer.concat([Buffer.from([0, 0x90, 60, 80]), Buffer.alloc(3 * (noteCount - 1), 1)]);
}

test.each([
  ['plain text', 'notAJam', new TextEncoder().encode('not a MIDI file')],
  ['zero bytes', 'notAJam', new Uint8Array(0)],
  ['a file without notes', 'noNotes', createMidiBytes([])],
  [
    'only a whistle',
    'noNotes',
    createMidiBytes([{ channel: 10, notes: [{ pitch: 71, step: 0 }] }]),
  ],
  ['a truncated track', 'damaged', createRawMidiBytes([QUARTER_NOTE_BYTES]).slice(0, -2)],
  ['a division of 0', 'damaged', createRawMidiBytes([QUARTER_NOTE_BYTES], { division: 0 })],
  ['data before any status', 'damaged', createRawMidiBytes([[0, 60, 80]])],
  [
    'a five-byte length',
    'damaged',
    createRawMidiBytes([[0, 0xff, 1, 0x8f, 0xff, 0xff, 0xff, 0x78]]),
  ],
  ['too many notes', 'tooLarge', createRawMidiBytes([createNoteFlood(MAX_MIDI_NOTE_COUNT + 1)])],
  [
    'too many parts',
    'tooLarge',
    createRawMidiBytes(Array(MAX_MIDI_PART_COUNT + 1).fill(QUARTER_NOTE_BYTES)),
  ],
  [
    'too many program changes',
    'tooLarge',
    createRawMidiBytes([
      Array(MAX_MIDI_EVENT_COUNT + 1)
        .fill([0, 0xc0, 1])
        .flat(),
    ]),
  ],
  ['too many bytes', 'tooLarge', new Uint8Array(MAX_MIDI_BYTE_COUNT + 1)],
])('%s is refused as %s', (_description, reason, bytes) => {
  expect(() => importMidiFile(bytes)).toThrow(expect.objectContaining({ reason }));
});
