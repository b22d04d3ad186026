import { STEPS_PER_BEAT } from '../../../constants/music';
import { palette, trackColors } from '../../../constants/tokens';
import { getScaleDegree, isWrappedRow } from '../../../music/pitch';
import { setColorAlpha } from '../../../utils/color';
import { appendPath, createLine, createMove, createRoundedRectangle } from './paths';

/** Returns the colors of an empty cell on even and odd beats. */
export function getCellColors(track, isTonic) {
  const alphas = isTonic ? [0.18, 0.12] : [0.075, 0.04];
  return alphas.map((alpha) => setColorAlpha(isTonic ? trackColors[track] : palette.text, alpha));
}

/** Returns a page's empty cells as [color, path] `fills`, and the `dividers` of wrapped rows. */
export function createCellPaths(key, track, { firstStep, stepCount }, geometry) {
  const { getLeft, getTop, getWidth, cellHeight, cornerRadius } = geometry;
  const isPitched = track !== 'rhythm';
  const cellPath = createRoundedRectangle(getWidth(1), cellHeight, cornerRadius);
  const [plainColors, tonicColors] = [getCellColors(track, false), getCellColors(track, true)];
  const fills = new Map();
  let dividers = '';
  for (let row = geometry.firstRow; row <= geometry.lastRow; row += 1) {
    const colors = isPitched && getScaleDegree(key, row) === 0 ? tonicColors : plainColors;
    for (let step = firstStep; step < firstStep + stepCount; step += 1) {
      const color = colors[Math.floor(step / STEPS_PER_BEAT) % 2];
      appendPath(fills, color, createMove(getLeft(step), getTop(row)) + cellPath);
    }
    if (isPitched && isWrappedRow(key, track, row)) {
      dividers += createLine(0, getTop(row) + cellHeight + 1, stepCount * geometry.stepWidth, 0);
    }
  }
  return { fills: [...fills], dividers };
}
