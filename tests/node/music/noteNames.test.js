import { assert, property } from 'fast-check';
import { getDegreeName, getKeyName, getRowName } from '../../../src/music/noteNames';
import { createRange } from '../../../src/utils/math';
import { keyArbitrary } from '../../support/arbitraries';
import { createTestJam } from '../../support/jams';

const getScaleNames = (key) => createRange(7).map((degree) => getDegreeName(key, degree));

test.each([
  [5, 'major', 'F G A B♭ C D E'],
  [6, 'major', 'F♯ G♯ A♯ B C♯ D♯ E♯'],
  [3, 'minor', 'E♭ F G♭ A♭ B♭ C♭ D♭'],
])('keyRoot %i %s is spelled %s', (keyRoot, scale, expectedNames) => {
  expect(getScaleNames({ keyRoot, scale }).join(' ')).toBe(expectedNames);
});

test('every key uses each letter once, with at most one accidental', () => {
  assert(
    property(keyArbitrary, (key) => {
      const letters = getScaleNames(key).map((name) => name.replace(/[♭♯]$/, ''));

      expect(letters.sort().join('')).toBe('ABCDEFG');
    })
  );
});

test('the octave number of C♭ follows its letter', () => {
  expect(getRowName(createTestJam({ keyRoot: 3, scale: 'minor' }), 'melody', 5)).toBe('C♭5');
});

test('a chords row is named by numeral and symbol', () => {
  expect(getRowName(createTestJam({ keyRoot: 9, scale: 'minor' }), 'chords', 1)).toBe('ii° B°');
});

test('a key takes the spelling with the simpler signature', () => {
  const names = ['major', 'minor'].map((scale) => getKeyName({ keyRoot: 1, scale }));

  expect(names).toEqual(['D♭ major', 'C♯ minor']);
});
