import { assert, boolean, constantFrom, integer, property, record } from 'fast-check';
import { createBoardLayout } from '../../../src/components/grid/model/boardLayout';
import { TRACKS } from '../../../src/constants/music';

const boardArbitrary = record({
  width: integer({ min: 320, max: 1400 }),
  height: integer({ min: 220, max: 1300 }),
  isTablet: boolean(),
  enlargedTrack: constantFrom(null, ...TRACKS),
});

const getMelodyRowCount = (board) =>
  createBoardLayout({ enlargedTrack: null, ...board }).lanes[0].rowCount;

test('an upright phone shows 8 melody rows', () => {
  expect(getMelodyRowCount({ width: 390, height: 660, isTablet: false })).toBe(8);
});

test('an upright tablet shows every melody row', () => {
  expect(getMelodyRowCount({ width: 820, height: 1060, isTablet: true })).toBe(15);
});

test('no board has rows under 16 pt', () => {
  assert(
    property(boardArbitrary, (board) => {
      const rowHeights = createBoardLayout(board).lanes.map((lane) => lane.rowHeight);

      expect(Math.min(...rowHeights)).toBeGreaterThanOrEqual(16);
    })
  );
});

test('every board shows each track once, and ends at its bottom edge', () => {
  assert(
    property(boardArbitrary, (board) => {
      const { lanes, previews } = createBoardLayout(board);
      const frames = [...lanes, ...previews];

      expect(frames.map((frame) => frame.track).sort()).toEqual([...TRACKS].sort());
      expect(Math.max(...frames.map((frame) => frame.top + frame.height))).toBeCloseTo(
        board.height
      );
    })
  );
});
