import { TRACK_LABELS } from '../../../constants/labels';
import { ROW_COUNTS } from '../../../constants/music';
import { advanceChord } from '../../../music/chords';
import { getChordName, getDegreeName, getDrumPad } from '../../../music/noteNames';
import { getNoteDegree } from '../../../music/noteColors';
import { findNote, getEndStep, resizeNote, toggleAccent, toggleNote } from '../../../music/notes';
import { clampNumber } from '../../../utils/math';
import { formatCount } from '../../../utils/text';

/** The accessibility actions that move the cursor, as [steps, rows]. */
const CURSOR_MOVES = {
  increment: [1, 0],
  decrement: [-1, 0],
  rowUp: [0, 1],
  rowDown: [0, -1],
};

/** The accessibility actions that edit the note under the cursor. */
const NOTE_EDITS = {
  accent: toggleAccent,
  lengthen: (section, note) => resizeNote(section, note, getEndStep(note)),
  shorten: (section, note) => resizeNote(section, note, getEndStep(note) - 2),
  changeChord: advanceChord,
};

/** Returns the actions for a cell that holds `note`, or that is empty if `note` is undefined. */
export function getCursorActions(note) {
  const actions = [
    { name: 'activate', label: note ? 'Erase note' : 'Place note' },
    { name: 'increment', label: 'Next step' },
    { name: 'decrement', label: 'Previous step' },
    { name: 'rowUp', label: 'Row up' },
    { name: 'rowDown', label: 'Row down' },
  ];
  if (note) {
    actions.push(
      { name: 'accent', label: note.accent ? 'Remove accent' : 'Accent' },
      { name: 'lengthen', label: 'Lengthen' },
      { name: 'shorten', label: 'Shorten' }
    );
  }
  if (note?.track === 'chords') {
    actions.push({ name: 'changeChord', label: 'Change chord' });
  }
  return actions;
}

export function moveCursor(section, cell, actionName) {
  const [stepOffset, rowOffset] = CURSOR_MOVES[actionName] ?? [0, 0];
  return {
    track: cell.track,
    step: clampNumber(cell.step + stepOffset, 0, section.lengthSteps - 1),
    row: clampNumber(cell.row + rowOffset, 0, ROW_COUNTS[cell.track] - 1),
  };
}

export function editAtCursor(jam, section, cell, actionName) {
  if (actionName === 'activate') {
    return toggleNote(jam, section, cell);
  }
  const note = findNote(section, cell);
  return note && actionName in NOTE_EDITS ? NOTE_EDITS[actionName](section, note) : section;
}

function getSpokenName(jam, note) {
  if (note.track === 'rhythm') {
    return getDrumPad(jam, note.row).fullName;
  }
  const getName = note.track === 'chords' ? getChordName : getDegreeName;
  return getName(jam, getNoteDegree(jam, note))
    .replace(/m$/, ' minor')
    .replace('°', ' diminished')
    .replace('♯', ' sharp')
    .replace('♭', ' flat');
}

/** Returns what a screen reader speaks for a cell: "Melody, step 5, G, accented, 2 steps". */
export function describeCell(jam, section, cell) {
  const note = findNote(section, cell);
  const parts = [
    TRACK_LABELS[cell.track],
    `step ${cell.step + 1}`,
    getSpokenName(jam, note ?? cell),
  ];
  if (!note) {
    return [...parts, 'empty'].join(', ');
  }
  const accent = note.accent ? ['accented'] : [];
  return [...parts, ...accent, formatCount(note.lengthSteps, 'step')].join(', ');
}
