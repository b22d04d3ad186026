import { DEGREE_COUNT, SEMITONES_PER_OCTAVE } from '../constants/music';
import { DRUM_SETS } from '../constants/drumSets';
import { getModulo } from '../utils/math';
import { getDegreePitchClass, getMidiPitch, getScaleDegree, SCALE_SEMITONES } from './pitch';

const LETTERS = 'CDEFGAB';
const ACCIDENTALS = { '-1': '♭', 0: '', 1: '♯' };

/** Indexed by `keyRoot`. Each spelling is the one with the simpler key signature. */
const TONIC_NAMES = {
  major: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'],
  minor: ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'B♭', 'B'],
};

const CHORD_NUMERALS = {
  major: ['I', 'ii', 'iii', 'IV', 'V', 'vi', 'vii°'],
  minor: ['i', 'ii°', 'III', 'iv', 'v', 'VI', 'VII'],
};

const CHORD_SUFFIXES = {
  major: ['', 'm', 'm', '', '', 'm', '°'],
  minor: ['m', '°', '', 'm', 'm', '', ''],
};

export function getTonicName({ keyRoot, scale }) {
  return TONIC_NAMES[scale][keyRoot];
}

/** Returns the name of the key, such as "B♭ major". */
export function getKeyName(jam) {
  return `${getTonicName(jam)} ${jam.scale}`;
}

/** Returns the degree's `letter` and its `alteration` in semitones: -1, 0 or 1. */
export function getDegreeSpelling(jam, degree) {
  const letterIndex = (LETTERS.indexOf(getTonicName(jam)[0]) + degree) % DEGREE_COUNT;
  const difference = getDegreePitchClass(jam, degree) - SCALE_SEMITONES.major[letterIndex];
  const alteration = getModulo(difference + 1, SEMITONES_PER_OCTAVE) - 1;
  return { letter: LETTERS[letterIndex], alteration };
}

/** Returns the name of a scale degree as the key spells it, such as "B♭". */
export function getDegreeName(jam, degree) {
  const { letter, alteration } = getDegreeSpelling(jam, degree);
  return `${letter}${ACCIDENTALS[alteration]}`;
}

export function getChordNumeral({ scale }, chordVariant) {
  return CHORD_NUMERALS[scale][chordVariant];
}

/** Returns the chord symbol, such as "Am". */
export function getChordName(jam, chordVariant) {
  return `${getDegreeName(jam, chordVariant)}${CHORD_SUFFIXES[jam.scale][chordVariant]}`;
}

export function getDrumPad(jam, row) {
  return DRUM_SETS[jam.tracks.rhythm.soundIndex].pads[row];
}

/** Returns the name of a row, such as "C4", "vi Am" or "Snare". */
export function getRowName(jam, track, row) {
  if (track === 'rhythm') {
    return getDrumPad(jam, row).fullName;
  }
  const degree = getScaleDegree(jam, row);
  if (track === 'chords') {
    return `${getChordNumeral(jam, degree)} ${getChordName(jam, degree)}`;
  }
  // The octave number follows the letter: C♭5 is the same pitch as B4.
  const letterPitch = getMidiPitch(jam, track, row) - getDegreeSpelling(jam, degree).alteration;
  return `${getDegreeName(jam, degree)}${Math.floor(letterPitch / SEMITONES_PER_OCTAVE) - 1}`;
}
