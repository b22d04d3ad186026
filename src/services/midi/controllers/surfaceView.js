import { ROW_COUNTS, TRACKS } from '../../../constants/music';
import { getModulo } from '../../../utils/math';

/**
 * A view is the part of a section that lies across the pads:
 * `{ section, track, columnCount, pageIndex, showsUpperRows }`.
 */
export const SURFACE_ROW_COUNT = 8;

export function getPageCount({ section, columnCount }) {
  return Math.ceil(section.lengthSteps / columnCount);
}

/** Returns true if the view's track has more rows than the surface. */
export function hasUpperRows({ track }) {
  return ROW_COUNTS[track] > SURFACE_ROW_COUNT;
}

/** Returns the grid cell under a pad, or null if the pad is outside the lane or the section. */
export function getPadCell(view, pad) {
  const { section, track, columnCount, pageIndex, showsUpperRows } = view;
  const firstRow = showsUpperRows && hasUpperRows(view) ? ROW_COUNTS[track] - SURFACE_ROW_COUNT : 0;
  const step = pageIndex * columnCount + pad.column;
  const row = firstRow + pad.row;
  return step < section.lengthSteps && row < ROW_COUNTS[track] ? { track, step, row } : null;
}

/** Returns the fields of `view` that a lane, page or row button changes. Pages wrap around. */
export function getViewChanges(view, command) {
  if (TRACKS.includes(command)) {
    return { track: command };
  }
  const changesByCommand = {
    previousPage: { pageIndex: getModulo(view.pageIndex - 1, getPageCount(view)) },
    nextPage: { pageIndex: getModulo(view.pageIndex + 1, getPageCount(view)) },
    lowerRows: { showsUpperRows: false },
    upperRows: { showsUpperRows: true },
    toggleRows: { showsUpperRows: !view.showsUpperRows },
  };
  return changesByCommand[command];
}
