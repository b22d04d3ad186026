const CELL_GAP = 2;

/**
 * Returns the positions of cells inside one page of a lane.
 * `lane` is { rowCount, rowHeight }, and `firstRow` and `firstStep` are the bottom left cell.
 */
export function createCellGeometry({ rowCount, rowHeight }, firstRow, firstStep, stepWidth) {
  const cellHeight = rowHeight - CELL_GAP;
  return {
    stepWidth,
    cellHeight,
    laneHeight: rowCount * rowHeight,
    firstRow,
    lastRow: firstRow + rowCount - 1,
    cornerRadius: Math.min(7, Math.min(stepWidth, rowHeight) * 0.22),
    getLeft: (step) => (step - firstStep) * stepWidth + CELL_GAP / 2,
    getTop: (row) => (firstRow + rowCount - 1 - row) * rowHeight + CELL_GAP / 2,
    getWidth: (stepCount) => stepCount * stepWidth - CELL_GAP,
  };
}
