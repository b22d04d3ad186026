import { createRange } from '../utils/math';
import { addNote, createNote, findNote, removeNote, resizeNote } from './notes';

/**
 * A stroke is { track, points }: the path of one finger over a section. Points are { step, row } in
 * fractional cells, so { step: 2.5, row: 0.5 } is the center of step 2 in row 0.
 */

/** A finger has left its first row or step once it is half a cell past that cell's edge. */
const EXIT_DISTANCE_CELLS = 1;

export function getPointCell(point) {
  return { step: Math.floor(point.step), row: Math.floor(point.row) };
}

function hasLeftOrigin(points, axis) {
  const center = Math.floor(points[0][axis]) + 0.5;
  return points.some((point) => Math.abs(point[axis] - center) >= EXIT_DISTANCE_CELLS);
}

/** Returns 'tap', 'horizontal', 'vertical' or 'diagonal'. */
export function getStrokeKind({ points }) {
  if (hasLeftOrigin(points, 'row')) {
    return hasLeftOrigin(points, 'step') ? 'diagonal' : 'vertical';
  }
  const originStep = Math.floor(points[0].step);
  return points.some((point) => Math.floor(point.step) !== originStep) ? 'horizontal' : 'tap';
}

/** Returns the integers from the lower to the higher of `first` and `second`, both included. */
function createSpan(first, second) {
  return createRange(Math.abs(second - first) + 1).map((index) => Math.min(first, second) + index);
}

/** Returns one cell per step crossed: the row under the finger at the middle of that step. */
function getDiagonalCells(points) {
  const rowsByStep = new Map();
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    for (const step of createSpan(Math.floor(from.step), Math.floor(to.step))) {
      const fraction = (step + 0.5 - from.step) / (to.step - from.step);
      if (fraction >= 0 && fraction <= 1) {
        rowsByStep.set(step, Math.floor(from.row + fraction * (to.row - from.row)));
      }
    }
  }
  for (const { step, row } of [points.at(-1), points[0]].map(getPointCell)) {
    rowsByStep.set(step, row);
  }
  return [...rowsByStep].map(([step, row]) => ({ step, row }));
}

function applyHorizontalStroke(jam, section, { track, origin, end, originNote }) {
  if (originNote) {
    return resizeNote(section, originNote, end.step);
  }
  const step = Math.min(origin.step, end.step);
  const lengthSteps = Math.abs(end.step - origin.step) + 1;
  return addNote(section, createNote(jam, { track, step, row: origin.row, lengthSteps }));
}

function moveChord(jam, section, { track, origin, end, originNote }) {
  if (!originNote) {
    return addNote(section, createNote(jam, { track, step: origin.step, row: end.row }));
  }
  if (originNote.row === end.row) {
    return section;
  }
  return addNote(removeNote(section, originNote), createNote(jam, { ...originNote, row: end.row }));
}

/** Adds a one-step note in each cell, but keeps the note that the stroke started on. */
function paintCells(jam, section, { track, origin, originNote }, cells) {
  return cells
    .filter(({ step, row }) => !(originNote && step === origin.step && row === origin.row))
    .map((cell) => createNote(jam, { track, ...cell }))
    .reduce(addNote, section);
}

/** Returns `section` with the notes that a drag draws. A tap changes nothing here. */
export function applyStroke(jam, section, stroke) {
  const { track, points } = stroke;
  const origin = getPointCell(points[0]);
  const end = getPointCell(points.at(-1));
  const drag = { track, origin, end, originNote: findNote(section, { track, ...origin }) };

  switch (getStrokeKind(stroke)) {
    case 'horizontal':
      return applyHorizontalStroke(jam, section, drag);
    case 'diagonal':
      return paintCells(jam, section, drag, getDiagonalCells(points));
    case 'vertical': {
      if (track === 'chords') {
        return moveChord(jam, section, drag);
      }
      const cells = createSpan(origin.row, end.row).map((row) => ({ step: origin.step, row }));
      return paintCells(jam, section, drag, cells);
    }
    default:
      return section;
  }
}
