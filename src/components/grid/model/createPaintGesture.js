import { DOUBLE_TAP_TIMEOUT_MS, HOLD_DURATION_MS, TOUCH_SLOP } from '../../../constants/gestures';
import { advanceChord } from '../../../music/chords';
import {
  createNote,
  findNote,
  getEndStep,
  getTrackNotes,
  toggleAccent,
  toggleNote,
} from '../../../music/notes';
import { getSection, updateSection } from '../../../music/sections';
import { applyStroke, getPointCell, getStrokeKind } from '../../../music/stroke';

function isSameNote(tap, { sectionId, cell }) {
  const { track, row, step } = tap.note;
  return (
    tap.sectionId === sectionId &&
    cell.track === track &&
    cell.row === row &&
    cell.step >= step &&
    cell.step < getEndStep(tap.note)
  );
}

/**
 * Turns the path of one finger into edits: tap, double-tap, drag and chord hold. Nothing reaches
 * the jam before the finger lifts, so a cancelled touch changes nothing.
 *
 * Positions are { x, y } on the board, and `target` comes from locateTouch.
 */
export function createPaintGesture({ editorStore, boardStore, clock, feedback }) {
  let touch = null;
  let lastTap = null;

  const getJam = () => editorStore.getState().jam;
  const getTouchedSection = () => getSection(getJam(), touch.sectionId);

  function setDraft(editSection) {
    const { sectionId, cell } = touch;
    const section = editSection(getTouchedSection());
    touch.editSection = editSection;
    boardStore
      .getState()
      .setDraft({ sectionId, track: cell.track, notes: getTrackNotes(section, cell.track) });
    return section;
  }

  function commitEdit(editSection, gestureId) {
    const { sectionId } = touch;
    const editJam = (jam) => updateSection(jam, sectionId, editSection);
    editorStore.getState().applyEdit(editJam, { sectionId, gestureId });
  }

  function advanceHeldChord() {
    const chord = touch.heldChord ?? touch.note;
    const section = setDraft((unedited) => advanceChord(unedited, chord));
    touch.heldChord = findNote(section, touch.cell);
    feedback.playNote(touch.heldChord, touch.target, touch.startPosition);
    feedback.nameChord(touch.heldChord, touch.startPosition);
  }

  /** Redraws the draft when the finger enters another cell or the drag changes its kind. */
  function drawStroke(position) {
    const { stroke, target, cell: originCell } = touch;
    const kind = getStrokeKind(stroke);
    const { step, row } = getPointCell(stroke.points.at(-1));
    const drawingKey = `${kind} ${step} ${row}`;
    if (kind === 'tap' || drawingKey === touch.drawingKey) {
      return;
    }
    touch.drawingKey = drawingKey;
    clearInterval(touch.holdTimer);
    const section = setDraft((unedited) => applyStroke(getJam(), unedited, stroke));
    const drawnCell = kind === 'vertical' ? { ...originCell, row } : { ...originCell, step, row };
    const drawnNote = findNote(section, drawnCell);
    if (kind !== 'horizontal' && drawnNote) {
      feedback.playNote(drawnNote, target, position);
    }
    feedback.releaseNote();
  }

  function commitDraft() {
    commitEdit(touch.editSection);
    return touch.heldChord ? 'holdChord' : 'drag';
  }

  function commitTap() {
    const { sectionId, cell, note, firstTap } = touch;
    if (firstTap) {
      commitEdit((section) => toggleAccent(section, note), firstTap.gestureId);
      return 'doubleTap';
    }
    const gestureId = Symbol('tap');
    commitEdit((section) => toggleNote(getJam(), section, cell), gestureId);
    lastTap = { sectionId, note, gestureId, endTimeMs: clock.getMonotonicMs() };
    return 'tap';
  }

  function clearTouch() {
    clearInterval(touch.holdTimer);
    boardStore.getState().setDraft(null);
    touch = null;
  }

  return {
    start(target, position) {
      const { sectionId, track } = target;
      const point = target.getPoint(position);
      const cell = { track, ...getPointCell(point) };
      const isSecondTap =
        lastTap !== null &&
        clock.getMonotonicMs() - lastTap.endTimeMs <= DOUBLE_TAP_TIMEOUT_MS &&
        isSameNote(lastTap, { sectionId, cell });
      const firstTap = isSecondTap ? lastTap : null;
      const existingNote = findNote(getSection(getJam(), sectionId), cell);
      const note = firstTap?.note ?? existingNote ?? createNote(getJam(), cell);
      const stroke = { track, points: [point] };
      lastTap = null;
      touch = { target, sectionId, cell, note, firstTap, stroke, startPosition: position };
      if (existingNote?.track === 'chords') {
        touch.holdTimer = setInterval(advanceHeldChord, HOLD_DURATION_MS);
      }
      feedback.playNote(firstTap ? { ...note, accent: !note.accent } : note, target, position);
    },

    move(position) {
      if (!touch || touch.heldChord) {
        return;
      }
      const { stroke, startPosition, target } = touch;
      const distance = Math.hypot(position.x - startPosition.x, position.y - startPosition.y);
      if (stroke.points.length > 1 || distance >= TOUCH_SLOP) {
        stroke.points.push(target.getPoint(position));
        drawStroke(position);
      }
    },

    /** Returns the gesture that was made: 'tap', 'doubleTap', 'drag' or 'holdChord'. */
    end() {
      const gestureName = touch.editSection ? commitDraft() : commitTap();
      feedback.releaseNote();
      clearTouch();
      return gestureName;
    },

    cancel() {
      if (touch) {
        feedback.cancelNote();
        clearTouch();
      }
    },
  };
}
