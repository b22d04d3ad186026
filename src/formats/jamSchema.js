// The v3 entry point adds a sixth of the code that zod/mini adds, since Metro does not tree-shake.
import { z } from 'zod/v3';
import {
  GRID_LENGTHS,
  INTERVAL_MODES,
  LOOP_MODES,
  MAX_BPM,
  MAX_NAME_LENGTH,
  MIDI_CHANNEL_COUNT,
  MIN_BPM,
  SCALES,
  SCHEMA_VERSION,
  SECTION_COUNT,
  SEMITONES_PER_OCTAVE,
  TRACKS,
} from '../constants/music';
import { JamDataError } from './JamDataError';

const SOUND_COUNTS = { melody: 16, chords: 16, bass: 16, rhythm: 8 };
const RANGE_ISSUE_CODES = ['too_small', 'too_big', 'custom'];

/** `MIGRATIONS[n - 1]` converts a packed jam of version n to version n + 1. */
const MIGRATIONS = [];

// A packed list omits its trailing default values. These defaults are part of the format: they
// stay as they are when the defaults of a new jam change.
export const SETTING_DEFAULTS = [110, 0, 0, 0, 0, 0, 1];
export const TRACK_DEFAULTS = {
  melody: [0, 0, 0, 0, 80, 1, 0, 0],
  chords: [0, 0, 0, 0, 80, 2, 0, 0],
  bass: [0, 0, 0, 0, 80, 3, 0, 0],
  rhythm: [0, 0, 0, 0, 80, 10, 0, 0],
};

const createIntegerSchema = (minimum, maximum) => z.number().int().min(minimum).max(maximum);

const createEnumSchema = (values) =>
  createIntegerSchema(0, values.length - 1).transform((index) => values[index]);

function createListSchema(defaults, schemas) {
  const appendDefaults = (values) =>
    Array.isArray(values) ? values.concat(defaults.slice(values.length)) : values;
  return z.preprocess(appendDefaults, z.tuple(schemas));
}

const amountSchema = createIntegerSchema(0, 100).transform((percent) => percent / 100);
const flagSchema = createEnumSchema([false, true]);

const nameSchema = z
  .string()
  .refine(
    (name) => name.trim() !== '' && Array.from(name).length <= MAX_NAME_LENGTH,
    `Name must have 1 to ${MAX_NAME_LENGTH} code points`
  );

const settingsSchema = createListSchema(SETTING_DEFAULTS, [
  createIntegerSchema(MIN_BPM, MAX_BPM),
  createIntegerSchema(0, SEMITONES_PER_OCTAVE - 1),
  createEnumSchema(SCALES),
  createEnumSchema(LOOP_MODES),
  amountSchema,
  createEnumSchema(INTERVAL_MODES),
  createEnumSchema(GRID_LENGTHS),
]);

const createTrackSchema = (track) =>
  createListSchema(TRACK_DEFAULTS[track], [
    createIntegerSchema(0, SOUND_COUNTS[track] - 1),
    amountSchema,
    amountSchema,
    amountSchema,
    amountSchema,
    createIntegerSchema(1, MIDI_CHANNEL_COUNT),
    flagSchema,
    flagSchema,
  ]);

const layoutSchema = z
  .string()
  .max(SECTION_COUNT)
  .regex(/^[0-4]*$/);

// laneCodec.js checks the digits of the note columns, which are too many for a schema.
const sectionsSchema = z.tuple([layoutSchema, z.string(), z.string(), z.string(), z.string()]);

const packedJamSchema = z.object({
  id: z.string().optional(),
  createdAt: z.string().datetime().optional(),
  updatedAt: z.string().datetime().optional(),
  jam: z.tuple([
    nameSchema,
    settingsSchema,
    z.tuple(TRACKS.map(createTrackSchema)),
    sectionsSchema,
  ]),
});

function migratePackedJam(packedJam) {
  const version = packedJam?.tonetile;
  if (!Number.isInteger(version) || version < 1) {
    const reason = version === undefined ? 'notAJam' : 'damaged';
    throw new JamDataError(reason, 'Property "tonetile" must be a positive integer');
  }
  if (version > SCHEMA_VERSION) {
    const message = `Schema version must be at most ${SCHEMA_VERSION}, received ${version}`;
    throw new JamDataError('newerSchema', message);
  }
  return MIGRATIONS.slice(version - 1).reduce((value, migrate) => migrate(value), packedJam);
}

/**
 * Migrates and validates a packed jam. Returns it with the defaults restored and with indexes and
 * percents converted to the jam's values, or throws a JamDataError.
 */
export function validatePackedJam(packedJam) {
  const { data, error } = packedJamSchema.safeParse(migratePackedJam(packedJam));
  if (error) {
    const [{ code, type, path, message }] = error.issues;
    const isOutOfRange = RANGE_ISSUE_CODES.includes(code) && type !== 'array';
    throw new JamDataError(
      isOutOfRange ? 'outOfRange' : 'damaged',
      `${path.join('.')}: ${message}`
    );
  }
  return data;
}
