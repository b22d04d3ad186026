import * as fc from 'fast-check';
import {
  GRID_LENGTHS,
  INTERVAL_MODES,
  LOOP_MODES,
  MAX_BPM,
  MAX_NAME_LENGTH,
  MIN_BPM,
  ROW_COUNTS,
  SCALES,
  SCHEMA_VERSION,
  SECTION_COUNT,
  TRACKS,
} from '../../../src/constants/music';
import { getSoundNames } from '../../../src/constants/sounds';
import { mapTracks, normalizeJamName } from '../../../src/music/jam';
import { addNote } from '../../../src/music/notes';
import { getSectionAddress } from '../../../src/music/sections';

const createInteger = (min, max) => fc.integer({ min, max });
const createRecord = (model) => fc.record(model, { noNullPrototype: true });
const amount = createInteger(0, 100).map((percent) => percent / 100);

const createTrackNote = (track) =>
  createRecord({
    track: fc.constant(track),
    step: createInteger(0, 63),
    row: createInteger(0, ROW_COUNTS[track] - 1),
    lengthSteps: fc.oneof(createInteger(1, 4), createInteger(1, 64)),
    accent: fc.boolean(),
    ...(track === 'chords' && { chordVariant: createInteger(0, 6) }),
  });

const sectionFields = createRecord({
  lengthSteps: fc.constantFrom(...GRID_LENGTHS),
  notes: fc.array(fc.oneof(...TRACKS.map(createTrackNote)), { maxLength: 40, size: 'max' }),
});

const sections = fc
  .uniqueArray(fc.tuple(createInteger(0, SECTION_COUNT - 1), sectionFields), {
    selector: ([sectionId]) => sectionId,
    maxLength: 6,
  })
  .map((entries) =>
    entries
      .sort(([firstId], [secondId]) => firstId - secondId)
      .map(([sectionId, { lengthSteps, notes }]) =>
        notes.reduce(addNote, { ...getSectionAddress(sectionId), lengthSteps, notes: [] })
      )
  );

const createTrack = (track) =>
  createRecord({
    soundIndex: createInteger(0, getSoundNames(track).length - 1),
    volume: amount,
    muted: fc.boolean(),
    solo: fc.boolean(),
    midiChannel: createInteger(1, 16),
    effects: createRecord({ reverbDelay: amount, compDist: amount, filter: amount }),
  });

/** Any jam that the editor can make, without its id and dates. */
export const jamContentArbitrary = createRecord({
  schemaVersion: fc.constant(SCHEMA_VERSION),
  name: fc
    .string({ unit: 'binary', maxLength: MAX_NAME_LENGTH, size: 'max' })
    .map(normalizeJamName)
    .filter(Boolean),
  bpm: createInteger(MIN_BPM, MAX_BPM),
  swing: amount,
  keyRoot: createInteger(0, 11),
  scale: fc.constantFrom(...SCALES),
  intervalMode: fc.constantFrom(...INTERVAL_MODES),
  gridLength: fc.constantFrom(...GRID_LENGTHS),
  loopMode: fc.constantFrom(...LOOP_MODES),
  tracks: createRecord(mapTracks(createTrack)),
  sections,
});
