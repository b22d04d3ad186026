import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { TRACK_LABELS } from '../../constants/labels';
import { palette } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useEditor } from '../../contexts/stores';
import { findNote } from '../../music/notes';
import { getSection, updateSection } from '../../music/sections';
import { clampNumber } from '../../utils/math';
import AdjustableView from '../AdjustableView';
import { useGrid } from './GridContext';
import { usePageStyle, useSectionLength } from './gridHooks';
import { describeCell, editAtCursor, getCursorActions, moveCursor } from './model/cursorActions';

function CursorOutline({ cell, lane, firstRow, stepWidth }) {
  const positionStyle = usePageStyle({ viewStep: cell.step, isScrolling: false }, stepWidth);
  const bottom = (cell.row - firstRow) * lane.rowHeight;
  const frame = { bottom, width: stepWidth, height: lane.rowHeight };
  return <Animated.View style={[styles.outline, frame, positionStyle]} />;
}

/** Makes a lane's cells, `children`, one accessible view: a cursor that edits through actions. */
export default function CellCursor({ lane, firstRow, stepWidth, children, ...viewProps }) {
  const { track } = lane;
  const { editorStore, playbackStore, viewportStore, boardStore, completeHint } = useGrid();
  const { screenReader } = useServices();
  const [cursor, setCursor] = useState(null);
  const lastStep = useSectionLength() - 1;
  const cell = { track, step: Math.min(cursor?.step ?? 0, lastStep), row: cursor?.row ?? 0 };
  const note = useEditor(({ jam, sectionId }) => findNote(getSection(jam, sectionId), cell));
  const description = useEditor(({ jam, sectionId }) =>
    describeCell(jam, getSection(jam, sectionId), cell)
  );

  function revealCell({ step, row }) {
    viewportStore.getState().setMode('still');
    viewportStore.getState().turnToStep(step);
    boardStore.getState().setFirstRow(track, clampNumber(firstRow, row - lane.rowCount + 1, row));
  }

  function performAction(actionName) {
    const { sectionId, applyEdit } = editorStore.getState();
    applyEdit((jam) =>
      updateSection(jam, sectionId, (section) => editAtCursor(jam, section, cell, actionName))
    );
    const { jam } = editorStore.getState();
    const section = getSection(jam, sectionId);
    const nextCell = moveCursor(section, cell, actionName);
    const nextNote = findNote(section, nextCell);
    setCursor(nextCell);
    revealCell(nextCell);
    if (nextNote) {
      playbackStore.getState().previewNote(nextNote);
      playbackStore.getState().playTouchTick();
      completeHint('tap');
    }
    screenReader.announce(describeCell(jam, section, nextCell));
  }

  return (
    <AdjustableView
      label={`${TRACK_LABELS[track]} notes`}
      valueText={description}
      actions={getCursorActions(note)}
      onAction={performAction}
      {...viewProps}
    >
      {children}
      {cursor && <CursorOutline {...{ cell, lane, firstRow, stepWidth }} />}
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 2, borderRadius: 6, borderColor: palette.live },
});
