import { DEGREE_COUNT, ROW_COUNTS } from '../constants/music';
import { createRange } from '../utils/math';
import { JamDataError } from './JamDataError';

const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ-_';
const DIGIT_VALUES = createRange(128).map((code) => DIGITS.indexOf(String.fromCharCode(code)));
const MAX_STEP_COUNT = 64;
const ACCENT_OFFSET = 16;

/** Returns `notes` by step, then row. Indexing by cell is several times faster than sorting. */
function sortByStep(notes, rowCount) {
  const cells = new Array(MAX_STEP_COUNT * rowCount);
  for (const note of notes) {
    cells[note.step * rowCount + note.row] = note;
  }
  return cells.filter(Boolean);
}

/**
 * Encodes the notes of one track of one section, given in any order, as columns with one digit
 * per note. `chordOffsets` is empty outside the chords track.
 */
export function encodeLane(track, notes) {
  const rests = [];
  const rows = [];
  const lengths = [];
  const chordOffsets = [];
  let previousEndStep = 0;
  for (const note of sortByStep(notes, ROW_COUNTS[track])) {
    rests.push(DIGITS[(note.step - previousEndStep + MAX_STEP_COUNT) % MAX_STEP_COUNT]);
    rows.push(DIGITS[note.accent ? note.row + ACCENT_OFFSET : note.row]);
    lengths.push(DIGITS[note.lengthSteps - 1]);
    if (track === 'chords') {
      chordOffsets.push(DIGITS[(note.chordVariant - note.row + DEGREE_COUNT) % DEGREE_COUNT]);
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
