import { GRID_LENGTHS, ROW_COUNTS, TRACKS } from '../../../constants/music';
import { mapTracks } from '../../../music/jam';
import { createRange } from '../../../utils/math';
import { memoizeByIdentity } from '../../../utils/memoize';

/** A tile is too small for every cell, so notes are resampled to these lines and columns. */
const LINE_COUNTS = { melody: 5, chords: 3, bass: 2, rhythm: 3 };
const LAST_LINES = { melody: 4, chords: 7, bass: 9, rhythm: 12 };
const LINE_COUNT = LAST_LINES.rhythm + 1;
const COLUMN_COUNT = 16;
const LINE_PITCH = COLUMN_COUNT / LINE_COUNT;

export const SKETCH_VIEW_BOX = `0 0 ${COLUMN_COUNT} ${COLUMN_COUNT}`;
export const SKETCH_STROKE_WIDTH = 0.9;

// The fullest jam has 155,648 notes, so the loop over notes only reads these tables.
const LINES_BY_ROW = mapTracks((track) =>
  createRange(ROW_COUNTS[track]).map(
    (row) => LAST_LINES[track] - Math.floor((row * LINE_COUNTS[track]) / ROW_COUNTS[track])
  )
);

/** Returns the bit of the column at each step boundary, rounded to a column by `round`. */
function createColumnBits(lengthSteps, round) {
  return createRange(lengthSteps + 1).map(
    (step) => 1 << round((step * COLUMN_COUNT) / lengthSteps)
  );
}

const COLUMN_BITS_BY_LENGTH = Object.fromEntries(
  GRID_LENGTHS.map((lengthSteps) => [
    lengthSteps,
    {
      startBits: createColumnBits(lengthSteps, Math.floor),
      endBits: createColumnBits(lengthSteps, Math.ceil),
    },
  ])
);

/** Returns one bit mask of occupied columns per line, from the top. Hidden notes are left out. */
function getLineMasks({ notes, lengthSteps }) {
  const masks = new Array(LINE_COUNT).fill(0);
  const { startBits, endBits } = COLUMN_BITS_BY_LENGTH[lengthSteps];
  for (const note of notes) {
    if (note.step < lengthSteps) {
      const endBit = endBits[note.step + note.lengthSteps] ?? endBits[lengthSteps];
      masks[LINES_BY_ROW[note.track][note.row]] |= endBit - startBits[note.step];
    }
  }
  return masks;
}

/** Returns path data with one stroke per run of occupied columns. */
function getLinePath(mask, line) {
  const y = ((line + 0.5) * LINE_PITCH).toFixed(1);
  let path = '';
  for (let column = 0; column < COLUMN_COUNT; column += 1) {
    const startColumn = column;
    while (mask & (1 << column)) {
      column += 1;
    }
    if (column > startColumn) {
      path += `M${startColumn + 0.45} ${y}H${column - 0.45}`;
    }
  }
  return path;
}

/**
 * Returns { track, path } for each track that has notes. The size of the result is bounded, so a
 * map of 64 full sections costs at most four short paths a tile.
 */
export const getSectionSketch = memoizeByIdentity((section) => {
  const linePaths = getLineMasks(section).map(getLinePath);
  return TRACKS.map((track) => {
    const endLine = LAST_LINES[track] + 1;
    return { track, path: linePaths.slice(endLine - LINE_COUNTS[track], endLine).join('') };
  }).filter(({ path }) => path !== '');
});
