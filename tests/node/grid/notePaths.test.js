import { createCellGeometry } from '../../../src/components/grid/drawing/cellGeometry';
import { createNotePaths } from '../../../src/components/grid/drawing/createNotePaths';
import { createDegreeSymbol } from '../../../src/components/grid/drawing/paths';
import { DRUM_SETS } from '../../../src/constants/drumSets';
import { createRange } from '../../../src/utils/math';
import { createTestJam } from '../../support/jams';

function drawNotes(notes, { contrastBoost = false } = {}) {
  const jam = createTestJam({ notes });
  const geometry = createCellGeometry({ rowCount: 8, rowHeight: 20 }, 0, 0, 20);
  const options = { contrastBoost, drumPads: DRUM_SETS[0].pads, sectionLength: 16 };
  return createNotePaths(jam, jam.sections[0].notes, geometry, options);
}

test('notes of one color share one path', () => {
  expect(drawNotes([{ step: 0 }, { step: 4 }, { step: 8, row: 7 }]).fills.size).toBe(1);
});

test('a note above the visible rows is a tick on the top edge', () => {
  const [path] = drawNotes([{ row: 12 }]).fills.values();

  expect(path).toMatch(/^M3 0m/);
});

test('a chord shows its numeral only when it differs from its row', () => {
  const { labels } = drawNotes([
    { track: 'chords', row: 3 },
    { track: 'chords', row: 0, chordVariant: 5 },
  ]);

  expect(labels.map((label) => label.text)).toEqual(['vi']);
});

test('a roll has a tick between each two of its hits', () => {
  expect(drawNotes([{ track: 'rhythm', lengthSteps: 4 }]).marks.match(/M/g)).toHaveLength(3);
});

test('contrast boost draws the symbol of the scale degree', () => {
  expect(drawNotes([{ row: 2 }], { contrastBoost: true }).symbols).toBe(
    createDegreeSymbol(2, 10, 110, 4.5)
  );
});

test('each scale degree has its own symbol', () => {
  expect(new Set(createRange(7).map((degree) => createDegreeSymbol(degree, 0, 0, 5))).size).toBe(7);
});
