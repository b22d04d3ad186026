import { DEGREE_COUNT, SEMITONES_PER_OCTAVE } from '../constants/music';
import { getModulo } from '../utils/math';
import { addNote } from './notes';
import { getDegreePitchClass, getMidiPitch } from './pitch';

const TRIAD_DEGREE_OFFSETS = [0, 2, 4];
const TRITONE_SEMITONES = 6;

/** Returns the pitch classes of the root, third and fifth of the triad on `chordVariant`. */
export function getChordPitchClasses(jam, chordVariant) {
  return TRIAD_DEGREE_OFFSETS.map((offset) => getDegreePitchClass(jam, chordVariant + offset));
}

/** Returns the ascending pitches of the inversion whose lowest tone is nearest the row's pitch. */
export function getChordPitches(jam, { row, chordVariant = row }) {
  const rowPitch = getMidiPitch(jam, 'chords', row);
  const pitchClasses = getChordPitchClasses(jam, chordVariant);
  const [nearestOffset] = pitchClasses
    .map((pitchClass) => getModulo(pitchClass - rowPitch, SEMITONES_PER_OCTAVE))
    .map((offset) => (offset > TRITONE_SEMITONES ? offset - SEMITONES_PER_OCTAVE : offset))
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  const lowestPitch = rowPitch + nearestOffset;
  return pitchClasses
    .map((pitchClass) => lowestPitch + getModulo(pitchClass - lowestPitch, SEMITONES_PER_OCTAVE))
    .sort((first, second) => first - second);
}

/** Advances `note` to the next numeral, from I to vii and around. */
export function advanceChord(section, note) {
  return addNote(section, { ...note, chordVariant: (note.chordVariant + 1) % DEGREE_COUNT });
}
