import { clampFirstRow, findNearestLane } from './boardLayout';

/** The fingers must spread or close by this ratio, and by MIN_PINCH_DISTANCE, to change the zoom. */
const PINCH_RATIO = 1.4;
const MIN_PINCH_DISTANCE = 40;

function measureFingers([first, second]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Returns -1 to zoom in to fewer steps, 1 to zoom out, or 0. */
function getZoomDirection(startDistance, distance) {
  const ratio = Math.max(startDistance, distance) / Math.min(startDistance, distance);
  const isPinch = ratio >= PINCH_RATIO && Math.abs(distance - startDistance) >= MIN_PINCH_DISTANCE;
  return isPinch ? Math.sign(startDistance - distance) : 0;
}

/** Two fingers pan the steps, and the rows of the lane under them. A pinch changes the zoom. */
export function createPanZoomGesture({ viewportStore, boardStore }, layout) {
  const viewport = viewportStore.getState();
  let origin = null;

  function startGesture(positions) {
    viewport.settleView();
    const fingers = measureFingers(positions);
    const lane = findNearestLane(layout, fingers.y);
    const firstRow = clampFirstRow(lane, boardStore.getState().firstRows[lane.track]);
    origin = { ...fingers, lane, firstRow, panStep: viewport.getPanStep() };
  }

  function moveFingers(positions) {
    const { x, y, distance } = measureFingers(positions);
    const { visibleStepCount } = viewportStore.getState();
    const { zoomStepCounts } = layout;
    const direction = getZoomDirection(origin.distance, distance);
    const zoomStepCount = zoomStepCounts[zoomStepCounts.indexOf(visibleStepCount) + direction];
    if (direction !== 0 && zoomStepCount) {
      viewport.setZoom(zoomStepCount);
      startGesture(positions);
      return;
    }
    const { lane } = origin;
    const stepWidth = layout.columns.cells.width / visibleStepCount;
    viewport.panTo(origin.panStep - (x - origin.x) / stepWidth);
    const firstRow = origin.firstRow + Math.round((y - origin.y) / lane.rowHeight);
    boardStore.getState().setFirstRow(lane.track, clampFirstRow(lane, firstRow));
  }

  return { start: startGesture, move: moveFingers, end: viewport.snapToStep };
}
