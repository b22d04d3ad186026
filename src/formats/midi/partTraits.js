import { SEMITONES_PER_OCTAVE } from '../../constants/music';
import { countItems, getMedian } from '../../utils/collections';
import { createRange } from '../../utils/math';
import { getPitchClasses, groupNotesByStep } from './noteGroups';

const FIFTH_SEMITONES = 7;

/** The third and fifth of the major, minor and diminished triads. */
const TRIAD_INTERVALS = [
  [4, 7],
  [3, 7],
  [3, 6],
];

const TRIAD_PITCH_CLASSES = createRange(SEMITONES_PER_OCTAVE).flatMap((root) =>
  TRIAD_INTERVALS.map((intervals) =>
    [0, ...intervals].map((interval) => (root + interval) % SEMITONES_PER_OCTAVE)
  )
);

function isTriad(pitchClasses) {
  return (
    pitchClasses.size === 3 &&
    TRIAD_PITCH_CLASSES.some((triad) => triad.every((pitchClass) => pitchClasses.has(pitchClass)))
  );
}

/** Three pitch classes or a bare fifth make a chord. Thirds and octaves are a doubled melody. */
function isChord(pitchClasses) {
  const hasFifthAbove = (pitchClass) =>
    pitchClasses.has((pitchClass + FIFTH_SEMITONES) % SEMITONES_PER_OCTAVE);
  return pitchClasses.size >= 3 || [...pitchClasses].some(hasFifthAbove);
}

/** Returns what the choice of a lane depends on. The fractions are of the steps that start notes. */
export function getPartTraits(notes) {
  const pitches = notes.map(({ pitch }) => pitch);
  const distinctPitches = [...new Set(pitches)];
  const stepGroups = groupNotesByStep(notes);
  const pitchClassSets = stepGroups.map(getPitchClasses);
  return {
    medianPitch: getMedian(pitches),
    distinctPitchCount: distinctPitches.length,
    spanSemitones: Math.max(...distinctPitches) - Math.min(...distinctPitches),
    polyphonicFraction: countItems(stepGroups, (group) => group.length > 1) / stepGroups.length,
    chordFraction: countItems(pitchClassSets, isChord) / stepGroups.length,
    triadFraction: countItems(pitchClassSets, isTriad) / stepGroups.length,
  };
}
