import { ROW_COUNTS } from '../../../constants/music';
import { getTrackNotes } from '../../../music/notes';
import { getSection } from '../../../music/sections';
import { createRange } from '../../../utils/math';
import { clampFirstRow } from './boardLayout';

/** Returns the first row at which `lane` shows most of `notes`, as near `currentRow` as possible. */
function findBestFirstRow(lane, notes, currentRow) {
  const countVisibleNotes = (firstRow) =>
    notes.filter(({ row }) => row >= firstRow && row < firstRow + lane.rowCount).length;
  const [best] = createRange(ROW_COUNTS[lane.track] - lane.rowCount + 1)
    .map((row) => ({ row, count: countVisibleNotes(row), distance: Math.abs(row - currentRow) }))
    .sort((first, second) => second.count - first.count || first.distance - second.distance);
  return best.row;
}

/**
 * Pans each lane that shows only some of its rows to the notes of the edited section, now and
 * whenever another section comes into view. Returns a function that stops it.
 */
export function fitRowsToSections({ editorStore, boardStore }, layout) {
  function fitRows({ jam, sectionId }) {
    const { firstRows, setFirstRow } = boardStore.getState();
    for (const lane of layout.lanes.filter(({ track, rowCount }) => rowCount < ROW_COUNTS[track])) {
      const notes = getTrackNotes(getSection(jam, sectionId), lane.track);
      const currentRow = clampFirstRow(lane, firstRows[lane.track]);
      setFirstRow(lane.track, findBestFirstRow(lane, notes, currentRow));
    }
  }

  fitRows(editorStore.getState());
  return editorStore.subscribe((state, previous) => {
    if (state.jam && state.sectionId !== previous.sectionId) {
      fitRows(state);
    }
  });
}
