import { SEMITONES_PER_OCTAVE } from '../../constants/music';
import { findBestItem, groupItems } from '../../utils/collections';
import { getModulo } from '../../utils/math';

/** Returns the notes in lists that start on the same step. */
export function groupNotesByStep(notes) {
  return [...groupItems(notes, ({ step }) => step).values()];
}

/** Returns the lowest of the notes that start on each step. */
export function selectLowestNotes(notes) {
  return groupNotesByStep(notes).map((group) => findBestItem(group, ({ pitch }) => -pitch));
}

export function getPitchClasses(notes) {
  return new Set(notes.map(({ pitch }) => getModulo(pitch, SEMITONES_PER_OCTAVE)));
}
