import { DEGREE_COUNT, SEMITONES_PER_FIFTH, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { getDegreeSpelling } from '../../music/noteNames';
import { createRange, getModulo } from '../../utils/math';

const RELATIVE_MINOR_SEMITONES = 9;

/** Returns the number of sharps in the key as the app spells it. Flats count as negative. */
export function getSharpCount(key) {
  return createRange(DEGREE_COUNT).reduce(
    (sum, degree) => sum + getDegreeSpelling(key, degree).alteration,
    0
  );
}

/** Returns the { keyRoot, scale } that a key signature names. */
export function getSignatureKey(sharpCount, isMinor) {
  const semitones = sharpCount * SEMITONES_PER_FIFTH + (isMinor ? RELATIVE_MINOR_SEMITONES : 0);
  return {
    keyRoot: getModulo(semitones, SEMITONES_PER_OCTAVE),
    scale: isMinor ? 'minor' : 'major',
  };
}
