import { createPaintGesture } from './createPaintGesture';
import { createPanZoomGesture } from './createPanZoomGesture';
import { createTouchFeedback } from './createTouchFeedback';
import { locateTouch } from './locateTouch';

/**
 * Sends one finger on the cells to painting and two to panning. A second finger cancels the paint,
 * and painting stays off until every finger has lifted. The handlers take gesture-handler's touch
 * events, whose positions are relative to the top left of the first lane's cells.
 */
export function createTouchRouter(grid, layout) {
  const viewport = grid.viewportStore.getState();
  const positionsById = new Map();
  let target = null;
  let mode = 'idle';

  const panZoom = createPanZoomGesture(grid, layout);
  const feedback = createTouchFeedback(grid);
  const paint = createPaintGesture({ ...grid, feedback });
  const getPositions = () => [...positionsById.values()];

  function trackTouch({ id, x, y }) {
    positionsById.set(id, { x: x + layout.columns.cells.left, y: y + layout.lanesTop });
  }

  function handleTouchesDown({ changedTouches }) {
    changedTouches.forEach(trackTouch);
    const [position] = getPositions();
    if (positionsById.size === 1) {
      mode = 'painting';
      viewport.holdView();
      target = locateTouch(grid, layout, position);
      paint.start(target, position);
    } else {
      mode = 'panning';
      paint.cancel();
      panZoom.start(getPositions());
    }
  }

  function handleTouchesMove({ changedTouches }) {
    changedTouches.filter(({ id }) => positionsById.has(id)).forEach(trackTouch);
    if (mode === 'painting') {
      paint.move(getPositions()[0]);
    } else if (mode === 'panning') {
      panZoom.move(getPositions());
    }
  }

  function finishGesture() {
    if (mode === 'painting') {
      viewport.releaseView(target);
    } else if (mode === 'panning') {
      panZoom.end();
    }
    mode = 'idle';
  }

  function handleTouchesUp({ changedTouches }) {
    changedTouches.forEach(({ id }) => positionsById.delete(id));
    if (mode === 'painting') {
      grid.completeHint(paint.end());
    }
    finishGesture();
  }

  function cancelTouches() {
    positionsById.clear();
    paint.cancel();
    finishGesture();
  }

  return { handleTouchesDown, handleTouchesMove, handleTouchesUp, cancelTouches };
}
