import * as fc from 'fast-check';
import { GRID_LENGTHS, ROW_COUNTS, SCALES, TRACKS } from '../../../src/constants/music';
import { getSoundNames } from '../../../src/constants/sounds';
import { JamDataError } from '../../../src/formats/JamDataError';
import { parseJam, serializeJam } from '../../../src/formats/jamFormat';
import { encodeMidiFile } from '../../../src/formats/midiFile';
import { importMidiFile } from '../../../src/formats/midiImport';
import { mapTracks, updateTrack } from '../../../src/music/jam';
import { SCALE_SEMITONES } from '../../../src/music/pitch';
import { setSectionLength } from '../../../src/music/sections';
import { addTestNotes, createTestJam } from '../../support/jams';
import { createBandMidiBytes, createMidiBytes } from '../../support/midiFixtures';
import { getSongNotes, getSongStepCount } from '../../support/songNotes';

const integerBetween = (min, max) => fc.integer({ min, max });
const keyFields = { keyRoot: integerBetween(0, 11), scale: fc.constantFrom(...SCALES) };

const melodyArbitrary = fc
  .record({
    ...keyFields,
    octave: integerBetween(1, 7),
    notes: fc.array(
      fc.record({
        row: integerBetween(0, ROW_COUNTS.melody - 1),
        restSteps: integerBetween(0, 24),
        lengthSteps: integerBetween(1, 16),
      }),
      { minLength: 1, maxLength: 80, size: 'max' }
    ),
  })
  .map(({ keyRoot, scale, octave, notes }) => {
    let endStep = 0;
    return notes.map(({ row, restSteps, lengthSteps }) => {
      const semitones = 12 * Math.floor(row / 7) + SCALE_SEMITONES[scale][row % 7];
      endStep += restSteps + lengthSteps;
      return { pitch: 12 * octave + keyRoot + semitones, step: endStep - lengthSteps, lengthSteps };
    });
  });

function createNoteArbitrary(track, stepCount) {
  return fc.record({
    track: fc.constant(track),
    step: integerBetween(0, stepCount - 1),
    row: integerBetween(0, ROW_COUNTS[track] - 1),
    lengthSteps: integerBetween(1, 8),
    accent: fc.boolean(),
    ...(track === 'chords' && { chordVariant: integerBetween(0, 6) }),
  });
}

const sectionArbitrary = fc.constantFrom(...GRID_LENGTHS).chain((lengthSteps) => {
  const noteArbitrary = fc.oneof(...TRACKS.map((track) => createNoteArbitrary(track, lengthSteps)));
  const notes = fc.array(noteArbitrary, { minLength: 1, maxLength: 60, size: 'max' });
  return fc.record({ lengthSteps: fc.constant(lengthSteps), notes });
});

function createTrackArbitrary(track) {
  return fc.record({
    soundIndex: integerBetween(0, getSoundNames(track).length - 1),
    midiChannel: integerBetween(1, 16),
  });
}

const jamArbitrary = fc
  .record({
    ...keyFields,
    bpm: integerBetween(40, 240),
    swing: integerBetween(0, 100).map((percent) => percent / 100),
    tracks: fc.record(mapTracks(createTrackArbitrary)),
    sections: fc.array(sectionArbitrary, { minLength: 1, maxLength: 6 }),
  })
  .map(({ tracks, sections, ...fields }) => {
    let jam = createTestJam(fields);
    for (const track of TRACKS) {
      jam = updateTrack(jam, track, tracks[track]);
    }
    sections.forEach(({ lengthSteps, notes }, sectionId) => {
      jam = addTestNotes(setSectionLength(jam, sectionId, lengthSteps), notes, sectionId);
    });
    return jam;
  });

const partsArbitrary = fc.array(
  fc.record({
    channel: integerBetween(8, 11),
    program: integerBetween(0, 127),
    notes: fc.array(
      fc.record({
        pitch: integerBetween(0, 127),
        step: fc.oneof(integerBetween(0, 8), fc.double({ min: 0, max: 5000, noNaN: true })),
        lengthSteps: fc.double({ min: 0, max: 300, noNaN: true }),
        velocity: integerBetween(1, 127),
      }),
      { maxLength: 40, size: 'max' }
    ),
  }),
  { maxLength: 6 }
);

const exportAndImport = (jam) =>
  importMidiFile(encodeMidiFile(jam, getSongStepCount(jam) / 16)).jam;

function getOnsets(jam, track) {
  const notes = getSongNotes(jam, track);
  return new Set(notes.flatMap(({ step, pitches }) => pitches.map((pitch) => `${step}:${pitch}`)));
}

/** The jam format validates every field, so a jam that survives it is valid. */
function expectValidJamOrDataError(bytes) {
  let jam;
  try {
    ({ jam } = importMidiFile(bytes));
  } catch (error) {
    expect(error).toBeInstanceOf(JamDataError);
    return;
  }
  expect(parseJam(serializeJam(jam))).toEqual(jam);
}

test('a diatonic melody in any key keeps every pitch class and onset', () => {
  fc.assert(
    fc.property(melodyArbitrary, (notes) => {
      const { jam } = importMidiFile(createMidiBytes([{ notes }]));

      expect(
        getSongNotes(jam, 'melody').map(({ step, pitches }) => [step, pitches[0] % 12])
      ).toEqual(notes.map(({ step, pitch }) => [step, pitch % 12]));
    })
  );
});

test('an export in scale mode imports back with the same pitches and onsets in each lane', () => {
  fc.assert(
    fc.property(jamArbitrary, (jam) => {
      const importedJam = exportAndImport(jam);

      expect(mapTracks((track) => getOnsets(importedJam, track))).toEqual(
        mapTracks((track) => getOnsets(jam, track))
      );
    })
  );
});

test('an export imports back with its name, tempo, key and length', () => {
  fc.assert(
    fc.property(jamArbitrary, (jam) => {
      const { name, bpm, keyRoot, scale } = jam;

      const importedJam = exportAndImport(jam);

      expect(importedJam).toMatchObject({ name, bpm, keyRoot, scale });
      expect(getSongStepCount(importedJam)).toBe(getSongStepCount(jam));
    })
  );
});

test('any notes give a valid jam or a JamDataError', () => {
  fc.assert(
    fc.property(partsArbitrary, (parts) => expectValidJamOrDataError(createMidiBytes(parts)))
  );
});

test('a file with changed bytes gives a valid jam or a JamDataError', () => {
  const originalBytes = createBandMidiBytes();
  const changeArbitrary = fc.tuple(fc.nat(originalBytes.length - 1), fc.nat(255));

  fc.assert(
    fc.property(fc.array(changeArbitrary, { minLength: 1, maxLength: 4 }), (changes) => {
      const bytes = originalBytes.slice();
      for (const [index, value] of changes) {
        bytes[index] = value;
      }

      expectValidJamOrDataError(bytes);
    })
  );
});

test('a file cut short anywhere is refused', () => {
  const bytes = createBandMidiBytes();

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), (byteCount) => {
      expect(() => importMidiFile(bytes.slice(0, byteCount))).toThrow(JamDataError);
    })
  );
});
