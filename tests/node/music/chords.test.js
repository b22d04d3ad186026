import { assert, integer, property } from 'fast-check';
import { advanceChord, getChordPitchClasses, getChordPitches } from '../../../src/music/chords';
import { createNote } from '../../../src/music/notes';
import { getMidiPitch } from '../../../src/music/pitch';
import { getSection } from '../../../src/music/sections';
import { keyArbitrary } from '../../support/arbitraries';
import { createTestJam } from '../../support/jams';

const degreeArbitrary = integer({ min: 0, max: 6 });

test('a new chord is the root-position triad of its row', () => {
  const jam = createTestJam();

  const chord = createNote(jam, { track: 'chords', step: 0, row: 5 });

  expect(getChordPitches(jam, chord)).toEqual([57, 60, 64]);
});

test('a changed chord takes the inversion nearest its row', () => {
  expect(getChordPitches(createTestJam(), { row: 0, chordVariant: 4 })).toEqual([47, 50, 55]);
});

test('vii advances to I', () => {
  const section = getSection(createTestJam({ notes: [{ track: 'chords', chordVariant: 6 }] }), 0);

  expect(advanceChord(section, section.notes[0]).notes).toMatchObject([{ chordVariant: 0 }]);
});

test('every voicing holds exactly the three tones of its chord', () => {
  assert(
    property(keyArbitrary, degreeArbitrary, degreeArbitrary, (key, row, chordVariant) => {
      const pitchClasses = getChordPitches(key, { row, chordVariant }).map((pitch) => pitch % 12);

      expect(pitchClasses.sort()).toEqual(getChordPitchClasses(key, chordVariant).sort());
    })
  );
});

test('every voicing starts within a minor third of its row', () => {
  assert(
    property(keyArbitrary, degreeArbitrary, degreeArbitrary, (key, row, chordVariant) => {
      const [lowestPitch] = getChordPitches(key, { row, chordVariant });

      expect(Math.abs(lowestPitch - getMidiPitch(key, 'chords', row))).toBeLessThanOrEqual(3);
    })
  );
});
