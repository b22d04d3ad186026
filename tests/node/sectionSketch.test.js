import { getSectionSketch } from '../../src/components/sheets/sections/sectionSketch';
import { getSection, setSectionLength } from '../../src/music/sections';
import { createRange } from '../../src/utils/math';
import { createTestJam } from '../support/jams';

const getFirstSketch = (jam) => getSectionSketch(getSection(jam, 0));
const countStrokes = ({ path }) => path.split('M').length - 1;

test('only tracks with notes get a path', () => {
  const jam = createTestJam({ notes: [{ track: 'bass', row: 7 }, { track: 'rhythm' }] });

  expect(getFirstSketch(jam).map(({ track }) => track)).toEqual(['bass', 'rhythm']);
});

test('separate notes on a row are separate strokes', () => {
  const jam = createTestJam({ notes: [{ step: 0 }, { step: 4 }, { step: 15 }] });

  expect(getFirstSketch(jam).map(countStrokes)).toEqual([3]);
});

test('a row of 64 touching notes is one stroke', () => {
  const jam = createTestJam({ gridLength: 64, notes: createRange(64).map((step) => ({ step })) });

  expect(getFirstSketch(jam).map(countStrokes)).toEqual([1]);
});

test('notes past the end of the section are not drawn', () => {
  const jam = createTestJam({ notes: [{ step: 12 }] });

  expect(getFirstSketch(setSectionLength(jam, 0, 8))).toEqual([]);
});

test('a note that crosses the end of the section is cut there', () => {
  const crossingJam = createTestJam({ notes: [{ step: 4, lengthSteps: 10 }] });
  const fittingJam = createTestJam({ gridLength: 8, notes: [{ step: 4, lengthSteps: 4 }] });

  expect(getFirstSketch(setSectionLength(crossingJam, 0, 8))).toEqual(getFirstSketch(fittingJam));
});
