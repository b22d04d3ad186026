import { ROW_COUNTS, TRACKS } from '../../constants/music';
import { getSoundNames } from '../../constants/sounds';
import { createJam, updateJam, updateTrack } from '../jam';
import { addNote, createNote } from '../notes';
import { updateSection } from '../sections';

/*
 * The notation of the examples. A pattern is a string with one character per step; spaces and bar
 * lines (|) are ignored.
 *
 *   .   rest
 *   -   holds the previous note for one more step; on the rhythm track that is a roll
 *   !   accents the note after it, and takes no step
 *
 * Any other character starts a note:
 *
 *   melody, bass   its row, from 1 at the bottom; rows 10 to 15 are a to f
 *   chords         its row, which in the Scale interval mode is also its numeral
 *   rhythm         x, in a pattern that is keyed by a name from DRUM_ROWS
 *
 * A pattern that is shorter than its section repeats. An array of patterns plays them together.
 */

const DRUM_ROWS = ['kick', 'snare', 'clap', 'closedHat', 'openHat', 'lowTom', 'highTom', 'cymbal'];
const NOTE_TOKEN = /\.|(!?)([1-9a-fx])(-*)|(.)/g;
const ROW_RADIX = 16;

const EXAMPLE_JAM_ID = '00000000-0000-4000-8000-000000000000';
const EXAMPLE_CREATED_AT = '2026-01-01T00:00:00.000Z';

/** Returns the { symbol, step, lengthSteps, accent } of each note, repeated over `stepCount`. */
export function parsePattern(pattern, stepCount) {
  const symbols = pattern.replace(/[\s|]/g, '');
  const patternStepCount = symbols.replace(/!/g, '').length;
  if (stepCount % patternStepCount !== 0) {
    throw new RangeError(
      `pattern "${pattern}" has ${patternStepCount} steps, expected a divisor of ${stepCount}`
    );
  }
  const tokens = symbols.repeat(stepCount / patternStepCount).matchAll(NOTE_TOKEN);
  const notes = [];
  let step = 0;
  for (const [, accentMark, symbol, holdMarks = '', unexpectedSymbol] of tokens) {
    if (unexpectedSymbol) {
      throw new SyntaxError(`pattern "${pattern}" has an unexpected "${unexpectedSymbol}"`);
    }
    const lengthSteps = 1 + holdMarks.length;
    if (symbol) {
      notes.push({ symbol, step, lengthSteps, accent: accentMark === '!' });
    }
    step += lengthSteps;
  }
  return notes;
}

function parseRow(track, symbol) {
  const rowNumber = parseInt(symbol, ROW_RADIX);
  if (!(rowNumber >= 1 && rowNumber <= ROW_COUNTS[track])) {
    throw new RangeError(`${track} row must be 1 to ${ROW_COUNTS[track]}, received "${symbol}"`);
  }
  return rowNumber - 1;
}

/** Returns the fields for createNote of one part: a pitched track or a name from DRUM_ROWS. */
function parsePart(partName, pattern, stepCount) {
  const notes = parsePattern(pattern, stepCount);
  if (DRUM_ROWS.includes(partName)) {
    return notes.map((note) => ({ ...note, track: 'rhythm', row: DRUM_ROWS.indexOf(partName) }));
  }
  return notes.map((note) => ({ ...note, track: partName, row: parseRow(partName, note.symbol) }));
}

function addParts(jam, section, parts) {
  return Object.entries(parts)
    .flatMap(([partName, patterns]) =>
      [patterns].flat().flatMap((pattern) => parsePart(partName, pattern, section.lengthSteps))
    )
    .map((fields) => createNote(jam, fields))
    .reduce(addNote, section);
}

function applyTrackSettings(jam, track, { sound, volume, ...effects }) {
  const soundIndex = getSoundNames(track).indexOf(sound);
  if (soundIndex === -1) {
    throw new RangeError(`sound must name a ${track} sound, received "${sound}"`);
  }
  return updateTrack(jam, track, {
    soundIndex,
    volume,
    effects: { ...jam.tracks[track].effects, ...effects },
  });
}

/**
 * Returns the jam of a score: { name, settings, tracks, sections }.
 *
 * - `settings` holds top-level jam fields, such as bpm and gridLength.
 * - `tracks[track]` is { sound, volume } and any effect amounts. `sound` is an on-screen name.
 * - `sections` are A1, A2 and so on. Each one maps part names to patterns.
 */
export function createJamFromScore({ name, settings, tracks, sections }) {
  const blankJam = createJam({ id: EXAMPLE_JAM_ID, name, createdAt: EXAMPLE_CREATED_AT });
  let jam = updateJam(blankJam, { loopMode: 'song', ...settings });
  for (const track of TRACKS) {
    jam = applyTrackSettings(jam, track, tracks[track]);
  }
  for (const [sectionId, parts] of sections.entries()) {
    jam = updateSection(jam, sectionId, (section) => addParts(jam, section, parts));
  }
  return jam;
}
