import { ROW_COUNTS, SEMITONES_PER_OCTAVE } from '../../constants/music';
import { getMidiPitch } from '../../music/pitch';
import { countItems, findBestItem, groupItems } from '../../utils/collections';
import { createRange } from '../../utils/math';

/** In order of preference. They reach from any lane to either end of the MIDI range. */
const OCTAVE_SHIFTS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, -7];

/** Returns the smallest shift by octaves, in semitones, that puts the most notes on `lanePitches`. */
export function findOctaveShift(notes, lanePitches) {
  const pitchGroups = [...groupItems(notes, ({ pitch }) => pitch)];
  const shifts = OCTAVE_SHIFTS.map((octaves) => octaves * SEMITONES_PER_OCTAVE);
  return findBestItem(shifts, (shift) =>
    pitchGroups
      .filter(([pitch]) => lanePitches.includes(pitch + shift))
      .reduce((count, [, group]) => count + group.length, 0)
  );
}

/** Moves `pitch` by as few octaves as bring it within the ascending `rowPitches`. */
function foldPitch(pitch, rowPitches) {
  let foldedPitch = pitch;
  while (foldedPitch < rowPitches[0]) {
    foldedPitch += SEMITONES_PER_OCTAVE;
  }
  while (foldedPitch > rowPitches[rowPitches.length - 1]) {
    foldedPitch -= SEMITONES_PER_OCTAVE;
  }
  return foldedPitch;
}

/**
 * Gives each in-key note its row on the melody or bass lane. The lane moves by octaves as a whole,
 * and notes that are still outside fold in one by one. Returns { notes, octaveShift, counts }.
 */
export function fitPitches(jam, track, notes) {
  const rowPitches = createRange(ROW_COUNTS[track]).map((row) => getMidiPitch(jam, track, row));
  const shift = findOctaveShift(notes, rowPitches);
  const foldedNoteCount = countItems(notes, ({ pitch }) => !rowPitches.includes(pitch + shift));
  return {
    notes: notes.map(({ pitch, step, lengthSteps, accent }) => {
      const row = rowPitches.indexOf(foldPitch(pitch + shift, rowPitches));
      return { track, step, row, lengthSteps, accent };
    }),
    octaveShift: shift / SEMITONES_PER_OCTAVE,
    counts: { foldedNoteCount },
  };
}
