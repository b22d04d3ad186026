import { array, assert, double, integer, property, record } from 'fast-check';
import { getEndStep } from '../../../src/music/notes';
import { getSection } from '../../../src/music/sections';
import { applyStroke } from '../../../src/music/stroke';
import { createTestJam } from '../../support/jams';

/** Draws through the centers of the [step, row] `cells`, and returns [step, row, length] triples. */
function drawStroke(cells, { track = 'melody', notes = [] } = {}) {
  const jam = createTestJam({ notes });
  const points = cells.map(([step, row]) => ({ step: step + 0.5, row: row + 0.5 }));
  const section = applyStroke(jam, getSection(jam, 0), { track, points });
  return section.notes.map((note) => [note.step, note.row, note.lengthSteps]);
}

test.each([
  [
    'a drag to the right draws one sustained note',
    [
      [2, 1],
      [5, 1],
    ],
    [[2, 1, 4]],
  ],
  [
    'a drag to the left draws one sustained note',
    [
      [5, 1],
      [2, 1],
    ],
    [[2, 1, 4]],
  ],
  [
    'a drag stays sustained until half a row past the edge',
    [
      [0, 1],
      [3, 1.95],
    ],
    [[0, 1, 4]],
  ],
  [
    'a diagonal drag writes one note a step',
    [
      [0, 0],
      [2, 2],
    ],
    [
      [0, 0, 1],
      [1, 1, 1],
      [2, 2, 1],
    ],
  ],
  [
    'a vertical drag stacks notes on one step',
    [
      [4, 1],
      [4, 3],
    ],
    [
      [4, 1, 1],
      [4, 2, 1],
      [4, 3, 1],
    ],
  ],
  [
    'a vertical drag tolerates a drift into the next step',
    [
      [4, 1],
      [4.8, 2],
    ],
    [
      [4, 1, 1],
      [4, 2, 1],
    ],
  ],
])('%s', (_title, cells, expectedNotes) => {
  expect(drawStroke(cells)).toEqual(expectedNotes);
});

test('a horizontal drag that starts on a note changes its length', () => {
  const notes = [{ step: 2, lengthSteps: 8 }];

  expect(
    drawStroke(
      [
        [8, 0],
        [4, 0],
      ],
      { notes }
    )
  ).toEqual([[2, 0, 3]]);
});

test('a vertical drag on the chords lane moves the one new chord', () => {
  expect(
    drawStroke(
      [
        [4, 0],
        [4, 5],
      ],
      { track: 'chords' }
    )
  ).toEqual([[4, 5, 1]]);
});

test('a vertical drag moves an existing chord with its length', () => {
  const notes = [{ track: 'chords', lengthSteps: 8 }];

  expect(
    drawStroke(
      [
        [4, 0],
        [4, 3],
      ],
      { track: 'chords', notes }
    )
  ).toEqual([[0, 3, 8]]);
});

test('a fast diagonal drag skips no step', () => {
  assert(
    property(integer({ min: 1, max: 15 }), integer({ min: 1, max: 14 }), (lastStep, lastRow) => {
      const steps = drawStroke([
        [0, 0],
        [lastStep, lastRow],
      ]).map(([step]) => step);

      expect(steps).toEqual(Array.from({ length: lastStep + 1 }, (_, step) => step));
    })
  );
});

test('any stroke keeps its notes inside the lane and the section', () => {
  const pointArbitrary = record({
    step: double({ min: 0, max: 15.999, noNaN: true }),
    row: double({ min: 0, max: 7.999, noNaN: true }),
  });
  const jam = createTestJam();
  const isOutside = (note) =>
    !(note.row >= 0 && note.row < 8 && note.step >= 0 && getEndStep(note) <= 16);

  assert(
    property(array(pointArbitrary, { minLength: 2 }), (points) => {
      const { notes } = applyStroke(jam, getSection(jam, 0), { track: 'bass', points });

      expect(notes.filter(isOutside)).toEqual([]);
    })
  );
});
