import { colord } from 'colord';
import { assert, boolean, property } from 'fast-check';
import { getCellColors } from '../../../src/components/grid/drawing/createCellPaths';
import { TRACKS } from '../../../src/constants/music';
import { palette } from '../../../src/constants/tokens';
import { getNoteColor, getPitchColor } from '../../../src/music/noteColors';
import { keyArbitrary, noteFieldsArbitrary } from '../../support/arbitraries';
import { createTestJam } from '../../support/jams';

/** Returns the opaque color of the translucent `color` on the top of the background. */
function compositeColor(color) {
  const foreground = colord(color).toRgb();
  const background = colord(palette.backgroundTop).toRgb();
  const mixChannel = (channel) =>
    foreground[channel] * foreground.a + background[channel] * (1 - foreground.a);
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') });
}

test.each([
  ['C', 0, 0],
  ['G', 7, 30],
  ['D', 2, 60],
  ['F', 5, 330],
])('%s takes its hue from the circle of fifths', (_name, pitchClass, expectedHue) => {
  expect(colord(getPitchColor(pitchClass)).hue()).toBeCloseTo(expectedHue, -0.5);
});

test('an accent is fully saturated', () => {
  const color = getNoteColor(createTestJam(), { track: 'chords', row: 1, accent: true });

  expect(colord(color).toHsl().s).toBe(100);
});

test('a chord takes the color of its root, not of its row', () => {
  const color = getNoteColor(createTestJam(), { track: 'chords', row: 0, chordVariant: 4 });

  expect(color).toBe(getPitchColor(7, 'chords'));
});

test('every note has 3:1 contrast with every empty cell, and 4.5:1 with the boost', () => {
  const pitchedTracks = TRACKS.filter((track) => track !== 'rhythm');
  const cellColors = pitchedTracks
    .flatMap((track) => [...getCellColors(track, true), ...getCellColors(track, false)])
    .map(compositeColor);

  assert(
    property(keyArbitrary, noteFieldsArbitrary, boolean(), (key, note, contrastBoost) => {
      const color = colord(getNoteColor(key, note, { contrastBoost }));

      const contrasts = cellColors.map((cellColor) => color.contrast(cellColor));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(contrastBoost ? 4.5 : 3);
    })
  );
});

test('the dark label on every note has 4.5:1 contrast', () => {
  assert(
    property(keyArbitrary, noteFieldsArbitrary, (key, note) => {
      expect(colord(getNoteColor(key, note)).contrast(palette.textOnBright)).toBeGreaterThanOrEqual(
        4.5
      );
    })
  );
});
