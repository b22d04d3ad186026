import { DEGREE_COUNT, ROW_COUNTS, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { getChordPitchClasses, getChordPitches } from '../../music/chords';
import { countItems, findBestItem, getMedian } from '../../utils/collections';
import { createRange, getModulo } from '../../utils/math';
import { findOctaveShift } from './fitPitches';
import { getPitchClasses, groupNotesByStep } from './noteGroups';

/** Less than one shared tone, so the bass note only decides between equally good triads. */
const ROOT_IN_BASS_SCORE = 0.5;

/** Returns every chord of the lane as { row, chordVariant, pitches }, root positions first. */
function createVoicings(jam) {
  const isRootPosition = ({ row, chordVariant }) => Number(row === chordVariant);
  return createRange(ROW_COUNTS.chords)
    .flatMap((row) => createRange(DEGREE_COUNT).map((chordVariant) => ({ row, chordVariant })))
    .sort((first, second) => isRootPosition(second) - isRootPosition(first))
    .map((chord) => ({ ...chord, pitches: getChordPitches(jam, chord) }));
}

/** Returns at most `maxCount` of `voicings`, on different rows, that sound all `pitches`, or null. */
function findCover(pitches, voicings, maxCount) {
  if (pitches.length === 0) {
    return [];
  }
  if (maxCount === 0) {
    return null;
  }
  for (const voicing of voicings.filter((candidate) => candidate.pitches.includes(pitches[0]))) {
    const otherVoicings = findCover(
      pitches.filter((pitch) => !voicing.pitches.includes(pitch)),
      voicings.filter(({ row }) => row !== voicing.row),
      maxCount - 1
    );
    if (otherVoicings) {
      return [voicing, ...otherVoicings];
    }
  }
  return null;
}

/** Returns the voicings that together sound exactly the ascending `pitches`, or null. */
function findExactVoicings(pitches, voicings, maxCount) {
  const candidates = voicings.filter((voicing) =>
    voicing.pitches.every((pitch) => pitches.includes(pitch))
  );
  const isCovered = (pitch) => candidates.some((voicing) => voicing.pitches.includes(pitch));
  return pitches.every(isCovered) ? findCover(pitches, candidates, maxCount) : null;
}

/** Returns the triad that shares the most tones with `pitchClasses`, in root position. */
function findNearestTriad(jam, pitchClasses, bassPitch) {
  const chordVariant = findBestItem(createRange(DEGREE_COUNT), (degree) => {
    const tones = getChordPitchClasses(jam, degree);
    const isRootInBass = tones[0] === getModulo(bassPitch, SEMITONES_PER_OCTAVE);
    const sharedToneCount = countItems(tones, (tone) => pitchClasses.has(tone));
    return sharedToneCount + (isRootInBass ? ROOT_IN_BASS_SCORE : 0);
  });
  return { row: chordVariant, chordVariant };
}

function createChordNote({ row, chordVariant }, sourceNotes) {
  return {
    track: 'chords',
    step: sourceNotes[0].step,
    row,
    // A tone that two chords share has the length and velocity of either, so the majority decides.
    lengthSteps: getMedian(sourceNotes.map(({ lengthSteps }) => lengthSteps)),
    accent: getMedian(sourceNotes.map(({ accent }) => Number(accent))) === 1,
    chordVariant,
  };
}

/**
 * Turns the in-key notes of each step into chords: up to `maxStackCount` that sound exactly those
 * pitches, or else the nearest triad. Returns { notes, octaveShift, counts }.
 */
export function fitChords(jam, notes, maxStackCount) {
  const voicings = createVoicings(jam);
  const shift = findOctaveShift(
    notes,
    voicings.flatMap(({ pitches }) => pitches)
  );
  const exactVoicingsByPitches = new Map();
  const chordNotes = [];
  const counts = { approximateChordCount: 0, loneChordNoteCount: 0 };

  for (const group of groupNotesByStep(notes)) {
    const pitchClasses = getPitchClasses(group);
    if (pitchClasses.size === 1) {
      counts.loneChordNoteCount += group.length;
      continue;
    }
    const pitches = [...new Set(group.map(({ pitch }) => pitch + shift))].sort(
      (first, second) => first - second
    );
    const cacheKey = pitches.join();
    if (!exactVoicingsByPitches.has(cacheKey)) {
      exactVoicingsByPitches.set(cacheKey, findExactVoicings(pitches, voicings, maxStackCount));
    }
    const exactVoicings = exactVoicingsByPitches.get(cacheKey);
    if (!exactVoicings) {
      counts.approximateChordCount += 1;
      chordNotes.push(createChordNote(findNearestTriad(jam, pitchClasses, pitches[0]), group));
      continue;
    }
    for (const voicing of exactVoicings) {
      const sourceNotes = group.filter(({ pitch }) => voicing.pitches.includes(pitch + shift));
      chordNotes.push(createChordNote(voicing, sourceNotes));
    }
  }
  return { notes: chordNotes, octaveShift: shift / SEMITONES_PER_OCTAVE, counts };
}
