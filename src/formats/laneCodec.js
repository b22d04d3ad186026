import { DEGREE_COUNT, ROW_COUNTS } from '../constants/music';
import { createRange } from '../utils/math';
import { JamDataError } from './JamDataError';

const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ-_';
const DIGIT_VALUES = createRange(128).map((code) => DIGITS.indexOf(String.fromCharCode(code)));
const MAX_STEP_COUNT = 64;
const ACCENT_OFFSET = 16;

const isIndex = (value, count) => Number.isInteger(value) && value >= 0 && value < count;

function createNoteError(requirement, note) {
  return new RangeError(`note must ${requirement}, received ${JSON.stringify(note)}`);
}

/** Returns `notes` by step, then row. Indexing by cell is several times faster than sorting. */
function sortByStep(notes, rowCount) {
  const cells = new Array(MAX_STEP_COUNT * rowCount);
  for (const note of notes) {
    const { step, row, lengthSteps } = note;
    const cellIndex = step * rowCount + row;
    const isInRange =
      isIndex(step, MAX_STEP_COUNT) &&
      isIndex(row, rowCount) &&
      isIndex(lengthSteps - 1, MAX_STEP_COUNT);
    if (!isInRange) {
      throw createNoteError(`fit ${MAX_STEP_COUNT} steps and ${rowCount} rows`, note);
    }
    if (cells[cellIndex]) {
      throw createNoteError('not overlap another note', note);
    }
    cells[cellIndex] = note;
  }
  return cells.filter(Boolean);
}

/** A chord without a `chordVariant` is stored as the chord of its row. */
function getChordOffset(note) {
  const { row, chordVariant = row } = note;
  if (!isIndex(chordVariant, DEGREE_COUNT)) {
    throw createNoteError(`have a chordVariant below ${DEGREE_COUNT}`, note);
  }
  return (chordVariant - row + DEGREE_COUNT) % DEGREE_COUNT;
}

/**
 * Encodes the notes of one track of one section, given in any order, as columns with one digit
 * per note. `chordOffsets` is empty outside the chords track. Throws a RangeError for a note that
 * `decodeLane` could not restore.
 */
export function encodeLane(track, notes) {
  const rests = [];
  const rows = [];
  const lengths = [];
  const chordOffsets = [];
  const endStepsByRow = new Array(ROW_COUNTS[track]).fill(0);
  let previousEndStep = 0;
  for (const note of sortByStep(notes, ROW_COUNTS[track])) {
    if (note.step < endStepsByRow[note.row]) {
      throw createNoteError('not overlap another note', note);
    }
    endStepsByRow[note.row] = note.step + note.lengthSteps;
    rests.push(DIGITS[(note.step - previousEndStep + MAX_STEP_COUNT) % MAX_STEP_COUNT]);
    rows.push(DIGITS[note.accent ? note.row + ACCENT_OFFSET : note.row]);
    lengths.push(DIGITS[note.lengthSteps - 1]);
    if (track === 'chords') {
      chordOffsets.push(DIGITS[getChordOffset(note)]);
    }
    previousEndStep = (note.step + note.lengthSteps) % MAX_STEP_COUNT;
  }
  // `+=` would cache ropes, which every later save would have to walk again.
  return {
    rests: rests.join(''),
    rows: rows.join(''),
    lengths: lengths.join(''),
    chordOffsets: chordOffsets.join(''),
  };
}

function readDigit(column, index, valueCount) {
  const value = DIGIT_VALUES[column.charCodeAt(index)];
  if (!(value >= 0 && value < valueCount)) {
    const message = `Digit must be below ${valueCount}, received "${column[index]}"`;
    throw new JamDataError('outOfRange', message);
  }
  return value;
}

function appendNote(notesByRow, note) {
  const { track, row, step } = note;
  const rowNotes = notesByRow[row];
  if (!rowNotes) {
    const message = `${track} row must be below ${notesByRow.length}, received ${row}`;
    throw new JamDataError('outOfRange', message);
  }
  const previousNote = rowNotes[rowNotes.length - 1];
  if (previousNote && step < previousNote.step + previousNote.lengthSteps) {
    throw new JamDataError('outOfRange', `${track} notes overlap on row ${row} at step ${step}`);
  }
  rowNotes.push(note);
}

/** Returns the notes of a lane from `encodeLane`, by row, then step. */
export function decodeLane(track, { rests, rows, lengths, chordOffsets }) {
  const notesByRow = createRange(ROW_COUNTS[track]).map(() => []);
  let previousEndStep = 0;
  for (let index = 0; index < rests.length; index += 1) {
    const step = (previousEndStep + readDigit(rests, index, MAX_STEP_COUNT)) % MAX_STEP_COUNT;
    const rowValue = readDigit(rows, index, 2 * ACCENT_OFFSET);
    const row = rowValue % ACCENT_OFFSET;
    const lengthSteps = readDigit(lengths, index, MAX_STEP_COUNT) + 1;
    const note = { track, step, row, lengthSteps, accent: rowValue >= ACCENT_OFFSET };
    if (track === 'chords') {
      note.chordVariant = (row + readDigit(chordOffsets, index, DEGREE_COUNT)) % DEGREE_COUNT;
    }
    appendNote(notesByRow, note);
    previousEndStep = step + lengthSteps;
  }
  return [].concat(...notesByRow);
}
