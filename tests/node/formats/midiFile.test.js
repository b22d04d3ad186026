import { parseMidi } from 'midi-file';
import { SOUNDS } from '../../../src/constants/sounds';
import { encodeMidiFile } from '../../../src/formats/midiFile';
import { updateTrack } from '../../../src/music/jam';
import { addTestNotes, createTestJam } from '../../support/jams';

const TICKS_PER_STEP = 240;
const TRACK_INDEX = { conductor: 0, melody: 1, chords: 2, bass: 3, rhythm: 4 };

/** Reads the file with the midi-file package, which shares no code with the app. */
function readTracks(bytes) {
  return parseMidi(bytes).tracks.map((events) => {
    let tick = 0;
    return events.map((event) => {
      tick += event.deltaTime;
      return { ...event, tick };
    });
  });
}

const findEvents = (events, ...types) => events.filter(({ type }) => types.includes(type));
const decodeText = ({ text }) => Buffer.from(text, 'latin1').toString();
const getTrackName = (events) => decodeText(findEvents(events, 'trackName')[0]);

function exportTrack(jam, trackName, barCount = 1, sectionIds = undefined) {
  return readTracks(encodeMidiFile(jam, barCount, sectionIds))[TRACK_INDEX[trackName]];
}

/** Returns ['on' or 'off', step, pitch] for each note message, in file order. */
function listNoteMessages(events) {
  return findEvents(events, 'noteOn', 'noteOff').map(({ type, tick, noteNumber }) => [
    type === 'noteOn' ? 'on' : 'off',
    tick / TICKS_PER_STEP,
    noteNumber,
  ]);
}

test('the file is type 1', () => {
  const { header } = parseMidi(encodeMidiFile(createTestJam(), 1));

  expect(header).toEqual({ format: 1, numTracks: 5, ticksPerBeat: 4 * TICKS_PER_STEP });
});

test('tracks are named for the jam, in UTF-8, and for the lanes', () => {
  const tracks = readTracks(encodeMidiFile(createTestJam({ name: '夜の歌 🎹' }), 1));

  expect(tracks.map(getTrackName)).toEqual(['夜の歌 🎹', 'Melody', 'Chords', 'Bass', 'Rhythm']);
});

test('a 94 BPM export has a tempo of 638,298 µs per beat at tick 0', () => {
  const events = exportTrack(createTestJam({ bpm: 94 }), 'conductor');

  expect(findEvents(events, 'setTempo')).toMatchObject([{ tick: 0, microsecondsPerBeat: 638298 }]);
});

test.each([
  ['C major', 0, 'major', 0],
  ['F major', 5, 'major', -1],
  ['F♯ major', 6, 'major', 6],
  ['D♭ major', 1, 'major', -5],
  ['E minor', 4, 'minor', 1],
  ['E♭ minor', 3, 'minor', -6],
])('%s has its key signature', (_keyName, keyRoot, scale, sharpCount) => {
  const events = exportTrack(createTestJam({ keyRoot, scale }), 'conductor');

  expect(findEvents(events, 'keySignature')).toMatchObject([
    { key: sharpCount, scale: scale === 'minor' ? 1 : 0 },
  ]);
});

test("a lane's notes use its MIDI channel", () => {
  const jam = updateTrack(createTestJam({ notes: [{ track: 'bass' }] }), 'bass', {
    midiChannel: 5,
  });

  const events = exportTrack(jam, 'bass');

  expect(findEvents(events, 'noteOn')).toMatchObject([{ channel: 4, noteNumber: 36 }]);
});

test("a lane selects its sound's General MIDI program", () => {
  const jam = updateTrack(createTestJam(), 'melody', { soundIndex: 9 });

  const events = exportTrack(jam, 'melody');

  expect(findEvents(events, 'programChange')).toMatchObject([
    { tick: 0, programNumber: SOUNDS.melody[9].midiProgram },
  ]);
});

test('a roll is one General MIDI drum note per step on channel 10', () => {
  const jam = createTestJam({ notes: [{ track: 'rhythm', row: 1, lengthSteps: 2 }] });

  const events = exportTrack(jam, 'rhythm');

  expect(findEvents(events, 'noteOn')).toMatchObject([
    { tick: 0, channel: 9, noteNumber: 38 },
    { tick: TICKS_PER_STEP, channel: 9, noteNumber: 38 },
  ]);
});

test('an accent has a higher velocity', () => {
  const jam = createTestJam({ notes: [{ step: 0 }, { step: 4, accent: true }] });

  const noteOns = findEvents(exportTrack(jam, 'melody'), 'noteOn');

  expect(noteOns.map(({ velocity }) => velocity)).toEqual([88, 120]);
});

test('full swing delays an odd step by a third of a step', () => {
  const jam = createTestJam({ swing: 1, notes: [{ step: 1 }, { step: 2 }] });

  const noteOns = findEvents(exportTrack(jam, 'melody'), 'noteOn');

  expect(noteOns.map(({ tick }) => tick)).toEqual([320, 480]);
});

test('of two touching notes on one row, the note-off precedes the next note-on', () => {
  const jam = createTestJam({ notes: [{ lengthSteps: 2 }, { step: 2, lengthSteps: 2 }] });

  expect(listNoteMessages(exportTrack(jam, 'melody'))).toEqual([
    ['on', 0, 60],
    ['off', 2, 60],
    ['on', 2, 60],
    ['off', 4, 60],
  ]);
});

test('a pitch that overlapping chords share is struck again and held to the later end', () => {
  const jam = createTestJam({
    notes: [
      { track: 'chords', row: 0, lengthSteps: 8 },
      { track: 'chords', row: 2, step: 2, lengthSteps: 2 },
    ],
  });

  const messages = listNoteMessages(exportTrack(jam, 'chords'));

  expect(messages.filter(([, , pitch]) => pitch === 52)).toEqual([
    ['on', 0, 52],
    ['off', 2, 52],
    ['on', 2, 52],
    ['off', 8, 52],
  ]);
});

test('a silent lane has no track', () => {
  const jam = updateTrack(createTestJam(), 'bass', { solo: true });

  expect(readTracks(encodeMidiFile(jam, 1)).map(getTrackName)).toEqual(['Test jam', 'Bass']);
});

test('the song repeats over the bar count, with a marker at each section', () => {
  const jam = addTestNotes(createTestJam({ notes: [{}] }), [{}], 9);

  const markers = findEvents(exportTrack(jam, 'conductor', 3), 'marker');

  expect(markers.map(decodeText)).toEqual(['A1', 'B2', 'A1']);
});

test('sectionIds narrows the range', () => {
  const jam = addTestNotes(createTestJam({ notes: [{}] }), [{ row: 4 }], 9);

  expect(listNoteMessages(exportTrack(jam, 'melody', 1, [9]))).toEqual([
    ['on', 0, 67],
    ['off', 1, 67],
  ]);
});

test('a half bar ends the note and the track after 8 steps', () => {
  const events = exportTrack(createTestJam({ notes: [{ lengthSteps: 16 }] }), 'melody', 0.5);

  expect(events.slice(-2)).toMatchObject([
    { type: 'noteOff', tick: 8 * TICKS_PER_STEP },
    { type: 'endOfTrack', tick: 8 * TICKS_PER_STEP },
  ]);
});

test.each([0, 1.25, 257, NaN])('a barCount of %d is rejected', (barCount) => {
  expect(() => encodeMidiFile(createTestJam(), barCount)).toThrow(`received ${barCount}`);
});
