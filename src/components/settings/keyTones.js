import { DEGREE_COUNT, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { getFifthsIndex, getPitchColor } from '../../music/noteColors';
import { getDegreeName, getTonicName } from '../../music/noteNames';
import { getDegreePitchClass, getScaleDegree } from '../../music/pitch';
import { createRange } from '../../utils/math';

const PITCH_CLASSES_BY_FIFTHS = createRange(SEMITONES_PER_OCTAVE).sort(
  (first, second) => getFifthsIndex(first) - getFifthsIndex(second)
);

export const INTERVAL_MODE_DESCRIPTIONS = {
  scale: 'All seven notes, in order',
  pentatonic: 'Five notes that never clash',
  thirds: 'Rows stack up into chords',
  fourths: 'Open, floating leaps',
  fifths: 'Wide, strong leaps',
};

/** Returns the melody color of `pitchClass`, light enough for text on it and for text in it. */
export function getToneColor(pitchClass) {
  return getPitchColor(pitchClass, 'melody', { contrastBoost: true });
}

/**
 * Returns the twelve tones in circle-of-fifths order, each { pitchClass, name, color, isOnGrid }.
 * `isOnGrid` is true if a row plays the tone. Tones of the key are spelled as the key spells them.
 */
export function getKeyTones(jamKey) {
  const degrees = createRange(DEGREE_COUNT);
  const rowDegrees = createRange(DEGREE_COUNT).map((row) => getScaleDegree(jamKey, row));
  return PITCH_CLASSES_BY_FIFTHS.map((pitchClass) => {
    const degree = degrees.find((other) => getDegreePitchClass(jamKey, other) === pitchClass);
    const name =
      degree === undefined
        ? getTonicName({ keyRoot: pitchClass, scale: jamKey.scale })
        : getDegreeName(jamKey, degree);
    return {
      pitchClass,
      name,
      color: getToneColor(pitchClass),
      isOnGrid: rowDegrees.includes(degree),
    };
  });
}
