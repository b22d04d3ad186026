import { DOUBLE_TAP_TIMEOUT_MS } from '../../../constants/gestures';
import {
  addNote,
  createNote,
  findNote,
  getEndStep,
  removeNote,
  resizeNote,
  toggleAccent,
} from '../../../music/notes';
import { getSection, updateSection } from '../../../music/sections';

/** Returns `section` with `note` stretched to include `step`, on either side of its start. */
function stretchNote(section, note, step) {
  return step < note.step
    ? addNote(section, { ...note, step, lengthSteps: getEndStep(note) - step })
    : resizeNote(section, note, step);
}

/**
 * Turns pad presses into edits. A tap places or erases a note, a double tap toggles its accent, and
 * a second pad in the row of a held pad sets the note's length. Each gesture is one undo step.
 */
export function createPadGestures({ editorStore, previewNote }) {
  /** The gesture in each row of pads that has a held pad. */
  const gesturesByPadRow = new Map();
  /** The latest gesture, while a second tap can still make it a double tap. */
  let lastTap = null;

  const findCellNote = ({ sectionId, cell }) =>
    findNote(getSection(editorStore.getState().jam, sectionId), cell);

  function editSection({ sectionId, gestureId }, edit) {
    editorStore
      .getState()
      .applyEdit((jam) => updateSection(jam, sectionId, edit), { gestureId, sectionId });
  }

  function isSecondTap({ sectionId, cell, timestampMs }) {
    return (
      lastTap !== null &&
      timestampMs - lastTap.timestampMs <= DOUBLE_TAP_TIMEOUT_MS &&
      lastTap.sectionId === sectionId &&
      ['track', 'step', 'row'].every((key) => lastTap.cell[key] === cell[key])
    );
  }

  function startGesture(press) {
    if (isSecondTap(press)) {
      const { note, gestureId } = lastTap;
      const gesture = { ...press, gestureId, erasesOnRelease: false };
      lastTap = null;
      editSection(gesture, (section) => toggleAccent(section, note));
      return gesture;
    }
    const existingNote = findCellNote(press);
    const note = existingNote ?? createNote(editorStore.getState().jam, press.cell);
    // An existing note stays until the release, because the press may be the start of a sustain.
    const gesture = { ...press, gestureId: Symbol('pad'), erasesOnRelease: Boolean(existingNote) };
    lastTap = { ...gesture, note };
    if (!existingNote) {
      editSection(gesture, (section) => addNote(section, note));
    }
    return gesture;
  }

  function extendGesture(gesture, step) {
    const note = findCellNote(gesture);
    lastTap = null;
    gesture.erasesOnRelease = false;
    if (note) {
      editSection(gesture, (section) => stretchNote(section, note, step));
      gesture.cell = { ...gesture.cell, step: Math.min(note.step, step) };
    }
  }

  return {
    /** `press` is `{ sectionId, cell, timestampMs }`. */
    pressPad(pad, press) {
      const heldGesture = gesturesByPadRow.get(pad.row);
      if (heldGesture) {
        heldGesture.heldColumns.add(pad.column);
        extendGesture(heldGesture, press.cell.step);
        return;
      }
      const gesture = startGesture(press);
      gesturesByPadRow.set(pad.row, {
        ...gesture,
        heldColumns: new Set([pad.column]),
        stopPreview: gesture.erasesOnRelease ? null : previewNote(findCellNote(gesture)),
      });
    },

    releasePad(pad) {
      const gesture = gesturesByPadRow.get(pad.row);
      if (!gesture?.heldColumns.delete(pad.column) || gesture.heldColumns.size > 0) {
        return;
      }
      gesturesByPadRow.delete(pad.row);
      gesture.stopPreview?.();
      const erasedNote = gesture.erasesOnRelease && findCellNote(gesture);
      if (erasedNote) {
        editSection(gesture, (section) => removeNote(section, erasedNote));
      }
    },

    /** Forgets the held pads without a further edit. */
    cancelGestures() {
      gesturesByPadRow.forEach((gesture) => gesture.stopPreview?.());
      gesturesByPadRow.clear();
      lastTap = null;
    },
  };
}
