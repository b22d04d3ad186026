import { INTERVAL_MODES, ROW_COUNTS, SCALES } from '../../../src/constants/music';
import { getMidiPitch, isWrappedRow } from '../../../src/music/pitch';
import { createRange, getModulo } from '../../../src/utils/math';
import { createTestJam } from '../../support/jams';

const IN_KEY_SEMITONES = { major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10] };

function getRowPitches(fields, track, rowCount = ROW_COUNTS[track]) {
  return createRange(rowCount).map((row) => getMidiPitch(createTestJam(fields), track, row));
}

describe.each(SCALES)('%s', (scale) => {
  test.each(INTERVAL_MODES)('every row of every key is in key in %s mode', (intervalMode) => {
    const semitones = createRange(12).flatMap((keyRoot) =>
      ['melody', 'chords', 'bass']
        .flatMap((track) => getRowPitches({ keyRoot, scale, intervalMode }, track))
        .map((pitch) => getModulo(pitch - keyRoot, 12))
    );

    expect(IN_KEY_SEMITONES[scale]).toEqual(expect.arrayContaining(semitones));
  });
});

test.each([
  ['melody', 60],
  ['chords', 48],
  ['bass', 36],
])('row 0 of %s is pitch %i in C', (track, expectedPitch) => {
  expect(getMidiPitch(createTestJam(), track, 0)).toBe(expectedPitch);
});

test('keys from G use the octave below', () => {
  const tonics = [6, 7].map((keyRoot) => getMidiPitch(createTestJam({ keyRoot }), 'melody', 0));

  expect(tonics).toEqual([66, 55]);
});

test.each([
  ['major', 'pentatonic', [60, 62, 64, 67, 69, 72]],
  ['minor', 'pentatonic', [60, 63, 65, 67, 70, 72]],
  ['major', 'thirds', [60, 64, 67, 71, 74, 77]],
  ['major', 'fourths', [60, 65, 71, 76, 81, 86]],
  ['major', 'fifths', [60, 67, 74, 81, 88, 95]],
])('C %s in %s mode starts with %j', (scale, intervalMode, expectedPitches) => {
  expect(getRowPitches({ scale, intervalMode }, 'melody', 6)).toEqual(expectedPitches);
});

test('a row past three octaves wraps down by three octaves', () => {
  expect(getMidiPitch(createTestJam({ intervalMode: 'fifths' }), 'melody', 6)).toBe(101 - 36);
});

test('only the rows that fall in pitch are reported as wrapped', () => {
  const jam = createTestJam({ intervalMode: 'fifths' });

  expect(createRange(15).filter((row) => isWrappedRow(jam, 'melody', row))).toEqual([6, 11]);
});

test('the rhythm track has no pitch', () => {
  expect(() => getMidiPitch(createTestJam(), 'rhythm', 0)).toThrow('received rhythm');
});
