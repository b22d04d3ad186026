import { boolean, constantFrom, integer, record } from 'fast-check';
import { INTERVAL_MODES, ROW_COUNTS, SCALES, TRACKS } from '../../src/constants/music';

export const keyArbitrary = record({
  keyRoot: integer({ min: 0, max: 11 }),
  scale: constantFrom(...SCALES),
  intervalMode: constantFrom(...INTERVAL_MODES),
});

/** The fields of a note that fits a 16-step section. */
export const noteFieldsArbitrary = constantFrom(...TRACKS)
  .chain((track) =>
    record({
      track: constantFrom(track),
      row: integer({ min: 0, max: ROW_COUNTS[track] - 1 }),
      step: integer({ min: 0, max: 15 }),
      lengthSteps: integer({ min: 1, max: 16 }),
      accent: boolean(),
    })
  )
  .map((note) => ({ ...note, lengthSteps: Math.min(note.lengthSteps, 16 - note.step) }));
