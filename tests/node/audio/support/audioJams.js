import { EFFECT_TYPES, ROW_COUNTS, TRACKS } from '../../../../src/constants/music';
import { setEffectAmount, updateTrack } from '../../../../src/music/jam';
import { createRange } from '../../../../src/utils/math';
import { createTestJam } from '../../../support/jams';

/** The duration of a step at the 120 BPM of createAudioJam. */
export const STEP_SECONDS = 0.125;

/** Returns a jam at 120 BPM. `melody` holds changes to the melody track's sound and effects. */
export function createAudioJam({ melody: { soundIndex = 0, ...effects } = {}, ...fields } = {}) {
  const jam = createTestJam({ bpm: 120, ...fields });
  return updateTrack(jam, 'melody', {
    soundIndex,
    effects: { ...jam.tracks.melody.effects, ...effects },
  });
}

export function setAllEffects(jam, amount) {
  const setTrackEffects = (initialJam, track) =>
    EFFECT_TYPES.reduce(
      (nextJam, type) => setEffectAmount(nextJam, track, type, amount),
      initialJam
    );
  return TRACKS.reduce(setTrackEffects, jam);
}

/** Returns a jam with an accented note in every cell of section A1. */
export function createFullGridJam({ gridLength, bpm }) {
  const notes = TRACKS.flatMap((track) =>
    createRange(ROW_COUNTS[track]).flatMap((row) =>
      createRange(gridLength).map((step) => ({ track, row, step, accent: true }))
    )
  );
  return createTestJam({ bpm, gridLength, notes });
}

/** Returns a bar of held and short notes in all four lanes. */
export function createBandJam(fields) {
  const notes = [
    { track: 'melody', step: 1, row: 4, lengthSteps: 14 },
    { track: 'melody', step: 6, row: 8, accent: true },
    { track: 'chords', step: 0, row: 3, lengthSteps: 16 },
    { track: 'bass', step: 0, row: 2, lengthSteps: 7 },
    { track: 'bass', step: 8, row: 5, lengthSteps: 8 },
    { track: 'rhythm', step: 0, row: 0 },
    { track: 'rhythm', step: 6, row: 4 },
    { track: 'rhythm', step: 8, row: 3, lengthSteps: 8 },
  ];
  return createAudioJam({ notes, ...fields });
}
