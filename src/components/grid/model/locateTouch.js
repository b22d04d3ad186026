import { getEndStep } from '../../../music/notes';
import { getSection } from '../../../music/sections';
import { clampNumber } from '../../../utils/math';
import { clampFirstRow, findNearestLane } from './boardLayout';

/** Keeps a clamped position inside the last cell. */
const EDGE_MARGIN_CELLS = 0.001;

/**
 * Returns the lane and section under a finger that lands at `position` ({ x, y } on the board), with
 * conversions between the board and that section. They keep a drag inside its lane and section.
 */
export function locateTouch({ editorStore, viewportStore, boardStore }, layout, position) {
  const { cells } = layout.columns;
  const { visibleStepCount, locateSection } = viewportStore.getState();
  const { sectionId, leftStep } = locateSection((position.x - cells.left) / cells.width);
  const { lengthSteps } = getSection(editorStore.getState().jam, sectionId);
  const lane = findNearestLane(layout, position.y);
  const firstRow = clampFirstRow(lane, boardStore.getState().firstRows[lane.track]);
  const stepWidth = cells.width / visibleStepCount;
  const laneBottom = lane.top + lane.height;
  const minStep = Math.max(0, leftStep);
  const maxStep = Math.min(lengthSteps, leftStep + visibleStepCount);

  return {
    sectionId,
    leftStep,
    track: lane.track,

    getPoint({ x, y }) {
      const step = leftStep + (x - cells.left) / stepWidth;
      const row = (laneBottom - y) / lane.rowHeight;
      return {
        step: clampNumber(step, minStep, maxStep - EDGE_MARGIN_CELLS),
        row: firstRow + clampNumber(row, 0, lane.rowCount - EDGE_MARGIN_CELLS),
      };
    },

    getNoteFrame(note) {
      const startStep = Math.max(note.step, minStep);
      return {
        left: cells.left + (startStep - leftStep) * stepWidth,
        top: laneBottom - (note.row - firstRow + 1) * lane.rowHeight,
        width: (Math.min(getEndStep(note), maxStep) - startStep) * stepWidth,
        height: lane.rowHeight,
      };
    },
  };
}
