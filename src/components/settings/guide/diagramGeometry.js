/** A diagram is a small grid. Its points are [step, row] in cells, with row 0 at the bottom. */
export const DIAGRAM_STEP_COUNT = 7;
export const DIAGRAM_ROW_COUNT = 5;
export const CELL_PITCH = 17;
export const CELL_GAP = 2;
export const DIAGRAM_WIDTH = DIAGRAM_STEP_COUNT * CELL_PITCH;
export const DIAGRAM_HEIGHT = DIAGRAM_ROW_COUNT * CELL_PITCH;

export function getCellCenter([step, row]) {
  return { x: (step + 0.5) * CELL_PITCH, y: DIAGRAM_HEIGHT - (row + 0.5) * CELL_PITCH };
}

/** Returns the style of a view that covers `width` by `height` cells, up and right from a cell. */
export function getCellFrame({ at: [step, row], width = 1, height = 1 }) {
  return {
    position: 'absolute',
    left: step * CELL_PITCH + CELL_GAP / 2,
    bottom: row * CELL_PITCH + CELL_GAP / 2,
    width: width * CELL_PITCH - CELL_GAP,
    height: height * CELL_PITCH - CELL_GAP,
  };
}
