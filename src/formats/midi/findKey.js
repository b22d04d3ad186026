import { SCALES, SEMITONES_PER_OCTAVE, STEPS_PER_BAR } from '../../constants/music';
import { SCALE_SEMITONES } from '../../music/pitch';
import { findBestItem, getMaximum } from '../../utils/collections';
import { createRange, getModulo } from '../../utils/math';
import { selectLowestNotes } from './noteGroups';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Scales `profile` to mean 0 and length 1, so that a dot product ranks like a correlation. */
function normalizeProfile(profile) {
  const mean = sumValues(profile) / profile.length;
  const deviations = profile.map((value) => value - mean);
  return deviations.map((deviation) => deviation / Math.hypot(...deviations));
}

/** The Krumhansl–Kessler profiles: how well each semitone above the tonic fits the key. */
const KEY_PROFILES = {
  major: normalizeProfile([6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88]),
  minor: normalizeProfile([6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17]),
};

/** The degree for each semitone above the tonic. An accidental is dropped and its letter kept. */
const NEAREST_DEGREES = {
  major: [0, 0, 1, 2, 2, 3, 3, 4, 4, 5, 6, 6],
  minor: [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6],
};

/** A tune tends to start and end on its tonic. This share of all duration goes to each end. */
const END_NOTE_WEIGHT = 0.1;

const KEYS = SCALES.flatMap((scale) =>
  createRange(SEMITONES_PER_OCTAVE).map((keyRoot) => ({ keyRoot, scale }))
);

/** Returns `pitch` if it is in `key`, or else the scale tone a semitone away. */
export function getInKeyPitch({ keyRoot, scale }, pitch) {
  const semitones = getModulo(pitch - keyRoot, SEMITONES_PER_OCTAVE);
  return pitch - semitones + SCALE_SEMITONES[scale][NEAREST_DEGREES[scale][semitones]];
}

/** Returns the lowest pitch of the first step that starts a note, and of the last. */
function getEndPitches(notes) {
  const lowestNotes = selectLowestNotes(notes).sort((first, second) => first.step - second.step);
  return [...lowestNotes.slice(0, 1), ...lowestNotes.slice(-1)].map(({ pitch }) => pitch);
}

/**
 * Returns the { keyRoot, scale } that holds the most `notes`. Among keys that hold equally many,
 * `signatureKey` wins if it is given, and otherwise the best match of the key profiles.
 */
export function findKey(notes, signatureKey) {
  const noteCounts = new Array(SEMITONES_PER_OCTAVE).fill(0);
  const durations = new Array(SEMITONES_PER_OCTAVE).fill(0);
  for (const { pitch, lengthSteps } of notes) {
    noteCounts[pitch % SEMITONES_PER_OCTAVE] += 1;
    durations[pitch % SEMITONES_PER_OCTAVE] += Math.min(lengthSteps, STEPS_PER_BAR);
  }
  const endNoteDuration = END_NOTE_WEIGHT * sumValues(durations);
  for (const pitch of getEndPitches(notes)) {
    durations[pitch % SEMITONES_PER_OCTAVE] += endNoteDuration;
  }
  const getPitchClass = (key, semitones) => (key.keyRoot + semitones) % SEMITONES_PER_OCTAVE;
  const countInKeyNotes = (key) =>
    sumValues(SCALE_SEMITONES[key.scale].map((offset) => noteCounts[getPitchClass(key, offset)]));
  const getProfileMatch = (key) =>
    sumValues(
      KEY_PROFILES[key.scale].map((fit, offset) => fit * durations[getPitchClass(key, offset)])
    );

  const maxInKeyCount = getMaximum(KEYS.map(countInKeyNotes));
  if (signatureKey && countInKeyNotes(signatureKey) === maxInKeyCount) {
    return signatureKey;
  }
  const candidateKeys = KEYS.filter((key) => countInKeyNotes(key) === maxInKeyCount);
  return findBestItem(candidateKeys, getProfileMatch);
}
