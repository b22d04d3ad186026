import { TRACKS } from '../constants/music';
import { memoizeByIdentity } from '../utils/memoize';
import { getScaleDegree } from './pitch';

const TRACK_ORDER = Object.fromEntries(TRACKS.map((track, index) => [track, index]));

/** The order of `section.notes`: by track, then row, then step. */
export function compareNotes(first, second) {
  return (
    TRACK_ORDER[first.track] - TRACK_ORDER[second.track] ||
    first.row - second.row ||
    first.step - second.step
  );
}

/** Returns a note for a cell. A chords note takes the numeral of its row's scale degree. */
export function createNote(jam, { track, step, row, lengthSteps = 1, accent = false }) {
  const note = { track, step, row, lengthSteps, accent };
  return track === 'chords' ? { ...note, chordVariant: getScaleDegree(jam, row) } : note;
}

/** Returns the step after the last step of `note`. */
export function getEndStep(note) {
  return note.step + note.lengthSteps;
}

const groupNotesByTrack = memoizeByIdentity((notes) => {
  const notesByTrack = Object.fromEntries(TRACKS.map((track) => [track, []]));
  for (const note of notes) {
    notesByTrack[note.track].push(note);
  }
  return notesByTrack;
});

/** Returns the notes of one track, hidden ones included. */
export function getTrackNotes(section, track) {
  return groupNotesByTrack(section.notes)[track];
}

/** Returns the note that covers the cell, or undefined. */
export function findNote(section, { track, step, row }) {
  return getTrackNotes(section, track).find(
    (note) => note.row === row && note.step <= step && step < getEndStep(note)
  );
}

/** Adds `newNote`. It truncates an earlier note on its row and replaces notes that start under it. */
export function addNote(section, newNote) {
  const notes = [...section.notes];
  const nextIndex = notes.findIndex((note) => compareNotes(note, newNote) >= 0);
  const insertionIndex = nextIndex === -1 ? notes.length : nextIndex;
  const isOverlapping = (note) =>
    note?.track === newNote.track &&
    note.row === newNote.row &&
    note.step < getEndStep(newNote) &&
    newNote.step < getEndStep(note);

  const earlierNote = notes[insertionIndex - 1];
  if (isOverlapping(earlierNote)) {
    notes[insertionIndex - 1] = { ...earlierNote, lengthSteps: newNote.step - earlierNote.step };
  }
  let replacedCount = 0;
  while (isOverlapping(notes[insertionIndex + replacedCount])) {
    replacedCount += 1;
  }
  notes.splice(insertionIndex, replacedCount, newNote);
  return { ...section, notes };
}

/** Removes `removedNote`, which must be an element of `section.notes`. */
export function removeNote(section, removedNote) {
  return { ...section, notes: section.notes.filter((note) => note !== removedNote) };
}

/** Erases the note that covers `cell`, or adds a one-step note there. */
export function toggleNote(jam, section, cell) {
  const note = findNote(section, cell);
  return note ? removeNote(section, note) : addNote(section, createNote(jam, cell));
}

export function toggleAccent(section, note) {
  return addNote(section, { ...note, accent: !note.accent });
}

/** Moves the end of `note` to include `lastStep`, keeping at least one step. */
export function resizeNote(section, note, lastStep) {
  const lengthSteps = Math.max(1, Math.min(lastStep + 1, section.lengthSteps) - note.step);
  return lengthSteps === note.lengthSteps ? section : addNote(section, { ...note, lengthSteps });
}

export function clearTrack(section, track) {
  if (getTrackNotes(section, track).length === 0) {
    return section;
  }
  return { ...section, notes: section.notes.filter((note) => note.track !== track) };
}
