import { SOUNDS } from '../../../src/constants/sounds';
import { importMidiFile } from '../../../src/formats/midiImport';
import { getKeyName } from '../../../src/music/noteNames';
import { createMidiBytes, createNoteRun, createTempoEvent } from '../../support/midiFixtures';
import { getSongNotes } from '../../support/songNotes';

const C_MAJOR_SCALE = [60, 62, 64, 65, 67, 69, 71, 72];
const C_MAJOR_PART = { notes: createNoteRun(C_MAJOR_SCALE) };

const importParts = (parts, events) => importMidiFile(createMidiBytes(parts, events));
const importNotes = (notes, events) => importParts([{ notes }], events);
const getPitches = (jam, track) => getSongNotes(jam, track).map(({ pitches }) => pitches);
const getSteps = (jam, track) => getSongNotes(jam, track).map(({ step }) => step);

describe('tempo and timing', () => {
  test.each([60, 140, 180])('four quarter notes at %d BPM are four steps each', (bpm) => {
    const { jam } = importNotes(createNoteRun([60, 62, 64, 65]), [createTempoEvent(bpm)]);

    expect(jam.bpm).toBe(bpm);
    expect(getSongNotes(jam, 'melody')).toMatchObject(
      [0, 4, 8, 12].map((step) => ({ step, duration: 4 }))
    );
  });

  test('a file without a tempo is 120 BPM', () => {
    expect(importParts([C_MAJOR_PART]).jam.bpm).toBe(120);
  });

  test('of several tempos, the one that lasts longest is used', () => {
    const events = [createTempoEvent(70), createTempoEvent(132, 4), createTempoEvent(50, 28)];

    const { jam, importSummary } = importParts([C_MAJOR_PART], events);

    expect([jam.bpm, importSummary.tempoCount]).toEqual([132, 3]);
  });

  test('a tempo above the range is clamped', () => {
    const { jam, importSummary } = importParts([C_MAJOR_PART], [createTempoEvent(300)]);

    expect([jam.bpm, importSummary.fileBpm]).toEqual([240, 300]);
  });

  test('loose notes move to the nearest step and are counted', () => {
    const notes = [0, 3.8, 8.3].map((step) => ({ pitch: 60, step }));

    const { jam, importSummary } = importNotes(notes);

    expect(getSteps(jam, 'melody')).toEqual([0, 4, 8]);
    expect(importSummary.offGridNoteCount).toBe(2);
  });

  test('evenly late odd steps become swing', () => {
    const notes = [0, 1.2, 2, 3.2].map((step) => ({ pitch: 60, step, lengthSteps: 0.5 }));

    const { jam, importSummary } = importNotes(notes);

    expect([jam.swing, importSummary.offGridNoteCount]).toEqual([0.6, 0]);
  });
});

describe('key', () => {
  test.each([
    ['C major', C_MAJOR_SCALE],
    ['A minor', [69, 72, 76, 69, 71, 72, 74, 77, 76, 67, 69]],
    ['E♭ major', [63, 67, 70, 68, 65, 72, 74, 75, 70, 63]],
  ])('a melody in %s is recognized', (keyName, pitches) => {
    expect(getKeyName(importNotes(createNoteRun(pitches)).jam)).toBe(keyName);
  });

  test('a key signature decides between keys that hold every note', () => {
    const eMinor = { type: 'keySignature', step: 0, key: 1, scale: 1 };

    expect(getKeyName(importNotes(createNoteRun([60, 64, 67]), [eMinor]).jam)).toBe('E minor');
  });

  test('a key signature that the notes contradict is ignored', () => {
    const eMajor = { type: 'keySignature', step: 0, key: 4, scale: 0 };

    expect(getKeyName(importParts([C_MAJOR_PART], [eMajor]).jam)).toBe('C major');
  });

  test('a chromatic note moves a semitone into the key and is counted', () => {
    const pitches = [...C_MAJOR_SCALE, ...C_MAJOR_SCALE, 66];

    const { jam, importSummary } = importNotes(createNoteRun(pitches));

    expect(getPitches(jam, 'melody').at(-1)).toEqual([65]);
    expect(importSummary.outOfKeyNoteCount).toBe(1);
  });
});

describe('lanes', () => {
  test('a tune, triads, a low line and channel 10 take the four lanes', () => {
    const { jam } = importParts([
      { notes: createNoteRun([36, 43]) },
      { channel: 10, notes: createNoteRun([36, 38]) },
      { notes: createNoteRun([[48, 52, 55]]) },
      C_MAJOR_PART,
    ]);

    expect(getPitches(jam, 'melody').flat()).toEqual(C_MAJOR_SCALE);
    expect(getPitches(jam, 'chords')).toEqual([[48, 52, 55]]);
    expect(getPitches(jam, 'bass')).toEqual([[36], [43]]);
    expect(getPitches(jam, 'rhythm')).toEqual([[36], [38]]);
  });

  test('three channels that spell triads together become chords', () => {
    const voices = [48, 52, 55].map((pitch) => ({ notes: createNoteRun([pitch]) }));

    expect(getPitches(importParts(voices).jam, 'chords')).toEqual([[48, 52, 55]]);
  });

  test('a piano track with both hands is split into melody and chords', () => {
    const leftHand = createNoteRun(
      [
        [48, 52, 55],
        [48, 53, 57],
      ],
      16
    );
    const rightHand = createNoteRun(C_MAJOR_SCALE.map((pitch) => pitch + 12));

    const { jam } = importNotes([...leftHand, ...rightHand]);

    expect([getSteps(jam, 'melody').length, getSteps(jam, 'chords')]).toEqual([8, [0, 16]]);
  });

  test('a seventh chord becomes the triad on its root', () => {
    const { jam, importSummary } = importParts([
      C_MAJOR_PART,
      { notes: createNoteRun([[50, 53, 57, 60]]) },
    ]);

    expect(getPitches(jam, 'chords')).toEqual([[50, 53, 57]]);
    expect(importSummary.approximateChordCount).toBe(1);
  });

  test('seventh chords keep every pitch when the melody lane is free', () => {
    const { jam } = importNotes(createNoteRun([[60, 64, 67, 71]]));

    expect(getPitches(jam, 'melody').flat()).toEqual([60, 64, 67, 71]);
  });

  test('a second bass part plays only in the bars where the first rests', () => {
    const { jam, importSummary } = importParts([
      { program: 33, notes: createNoteRun([36, 38, 40, 41]) },
      { program: 34, notes: createNoteRun([43, 45], 16) },
    ]);

    expect(getSteps(jam, 'bass')).toEqual([0, 4, 8, 12, 16]);
    expect(importSummary.crowdedNoteCount).toBe(1);
  });

  test('a high part moves down by octaves as a whole', () => {
    const { jam, importSummary } = importNotes(
      createNoteRun(C_MAJOR_SCALE.map((pitch) => pitch + 24))
    );

    expect(getPitches(jam, 'melody').flat()).toEqual(C_MAJOR_SCALE.map((pitch) => pitch + 12));
    expect(importSummary.octaveShifts.melody).toBe(-1);
  });

  test('a single note outside the rows folds in by octaves', () => {
    const { jam, importSummary } = importNotes(createNoteRun([...C_MAJOR_SCALE, 100]));

    expect(getPitches(jam, 'melody').at(-1)).toEqual([76]);
    expect(importSummary.foldedNoteCount).toBe(1);
  });

  test('a drum without a pad takes a similar one, and a whistle is left out', () => {
    const { jam, importSummary } = importParts([
      { channel: 10, notes: createNoteRun([36, 47, 71]) },
    ]);

    expect(getPitches(jam, 'rhythm')).toEqual([[36], [45]]);
    expect(importSummary).toMatchObject({ substitutedHitCount: 1, unknownHitCount: 1 });
  });

  test('a note louder than the rest of its part is accented', () => {
    const notes = [100, 100, 127].map((velocity, step) => ({ pitch: 60, step, velocity }));

    const accents = getSongNotes(importNotes(notes).jam, 'melody').map(({ accent }) => accent);

    expect(accents).toEqual([false, false, true]);
  });

  test("a lane takes the nearest sound in the program's family", () => {
    const piccoloProgram = 72;

    const { jam } = importParts([{ ...C_MAJOR_PART, program: piccoloProgram }]);

    expect(SOUNDS.melody[jam.tracks.melody.soundIndex].name).toBe('Flute');
  });
});

describe('name', () => {
  const titleEvent = { type: 'trackName', step: 0, text: 'Title\u0000 inside' };

  test.each([
    ['Für Elise 🎹.MID', [titleEvent], 'Für Elise 🎹'],
    ['document:1042', [titleEvent], 'Title inside'],
    ['document:1042', [], 'Imported tune'],
    [`${'long'.repeat(20)}.mid`, [], 'long'.repeat(10)],
  ])('the file %s with the events %j is named %s', (fileName, events, expectedName) => {
    const { jam } = importMidiFile(createMidiBytes([C_MAJOR_PART], events), { fileName });

    expect(jam.name).toBe(expectedName);
  });
});
