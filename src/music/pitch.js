import { DEGREE_COUNT, SEMITONES_PER_OCTAVE } from '../constants/music';

/** Semitones above the tonic of each scale degree. Minor is natural minor. */
export const SCALE_SEMITONES = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};

const PENTATONIC_DEGREES = { major: [0, 1, 2, 4, 5], minor: [0, 2, 3, 4, 6] };
const DEGREES_PER_ROW = { scale: 1, thirds: 2, fourths: 3, fifths: 4 };

const C_TONIC_PITCHES = { melody: 60, chords: 48, bass: 36 };
const SPAN_OCTAVES = { melody: 3, chords: 2, bass: 3 };

/** Keys from G to B use the octave below C, so that no key sounds shrill. */
const FIRST_LOWERED_KEY_ROOT = 7;

/** Returns how many scale degrees `row` is above row 0, before wrapping. */
function getDegreeOffset({ scale, intervalMode }, row) {
  if (intervalMode !== 'pentatonic') {
    return row * DEGREES_PER_ROW[intervalMode];
  }
  const degrees = PENTATONIC_DEGREES[scale];
  return Math.floor(row / degrees.length) * DEGREE_COUNT + degrees[row % degrees.length];
}

/** Returns the scale degree of `row`, from 0 (the tonic) to 6. */
export function getScaleDegree(jam, row) {
  return getDegreeOffset(jam, row) % DEGREE_COUNT;
}

/** Returns the pitch class (0 is C) of a scale degree. `degree` may exceed 6. */
export function getDegreePitchClass({ keyRoot, scale }, degree) {
  return (keyRoot + SCALE_SEMITONES[scale][degree % DEGREE_COUNT]) % SEMITONES_PER_OCTAVE;
}

/**
 * Returns the MIDI pitch of `row` in the jam's key and interval mode, for a pitched `track`.
 * A row that would climb past the track's span wraps down by that span.
 */
export function getMidiPitch(jam, track, row) {
  if (!(track in SPAN_OCTAVES)) {
    throw new RangeError(`track must be melody, chords or bass, received ${track}`);
  }
  const spanDegrees = SPAN_OCTAVES[track] * DEGREE_COUNT;
  let degreeOffset = getDegreeOffset(jam, row);
  while (degreeOffset > spanDegrees) {
    degreeOffset -= spanDegrees;
  }
  const keyOctave = jam.keyRoot >= FIRST_LOWERED_KEY_ROOT ? -1 : 0;
  const octave = keyOctave + Math.floor(degreeOffset / DEGREE_COUNT);
  const semitones = SCALE_SEMITONES[jam.scale][degreeOffset % DEGREE_COUNT];
  return C_TONIC_PITCHES[track] + jam.keyRoot + octave * SEMITONES_PER_OCTAVE + semitones;
}

/** Returns true if `row` sounds lower than the row below it. */
export function isWrappedRow(jam, track, row) {
  return row > 0 && getMidiPitch(jam, track, row) < getMidiPitch(jam, track, row - 1);
}
