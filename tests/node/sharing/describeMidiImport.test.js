import { describeMidiImport } from '../../../src/components/import/describeMidiImport';
import { importMidiFile } from '../../../src/formats/midiImport';
import {
  createBandMidiBytes,
  createMidiBytes,
  createNoteRun,
  createTempoEvent,
} from '../../support/midiFixtures';

const TUNE_PART = { notes: createNoteRun([60, 62, 64, 60]) };

function describeFile(bytes) {
  const { jam, importSummary } = importMidiFile(bytes);
  return describeMidiImport(jam, importSummary);
}

test('a tune that fits has nothing to report', () => {
  expect(describeFile(createMidiBytes([TUNE_PART]))).toEqual({ changed: [], leftOut: [] });
});

test('a band arrangement lists each change and omission', () => {
  expect(describeFile(createBandMidiBytes())).toEqual({
    changed: [
      '2 tempos became one: 104 BPM.',
      '4 notes moved a semitone into A minor.',
      '8 chords became the nearest three-note chord.',
      '8 drum hits moved to a similar drum.',
    ],
    leftOut: ['1 drum hit with no similar drum.'],
  });
});

test('a clamped tempo names both values', () => {
  const { changed } = describeFile(createMidiBytes([TUNE_PART], [createTempoEvent(300)]));

  expect(changed).toEqual(["Tempo set to 240 BPM, the nearest to the file's 300."]);
});

test('a waltz is told that its bars differ from the grid', () => {
  const timeSignature = { type: 'timeSignature', step: 0, numerator: 3, denominator: 4 };

  const { changed } = describeFile(createMidiBytes([TUNE_PART], [timeSignature]));

  expect(changed).toEqual(["The tune is in 3/4 time, so its bars don't line up with the grid's."]);
});

test('pitch bends are listed as left out', () => {
  const pitchBend = { type: 'pitchBend', step: 0, channel: 0, value: 4000 };

  const { leftOut } = describeFile(createMidiBytes([TUNE_PART], [pitchBend]));

  expect(leftOut).toEqual(['Pitch bends.']);
});
