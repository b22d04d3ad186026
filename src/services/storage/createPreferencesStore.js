import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { GRID_LENGTHS } from '../../constants/music';
import {
  DEFAULT_PREFERENCES,
  HAPTIC_SOURCES,
  HAPTIC_STRENGTHS,
  MAX_OUTPUT_DELAY_MS,
} from '../../constants/preferences';
import { createJsonDocument } from './createJsonDocument';
import { createSaveQueue } from './createSaveQueue';
import { SAVE_FAILED_TOAST } from './storageToasts';

const SETTINGS_PATH = 'settings.json';

const jamIdSchema = z.string().nullable();

/** The schemas of the preferences that are not booleans. */
const PREFERENCE_SCHEMAS = {
  hapticSource: z.enum(HAPTIC_SOURCES),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  outputDelayMs: z.number().min(0).max(MAX_OUTPUT_DELAY_MS),
  defaultGridLength: z.number().refine((length) => GRID_LENGTHS.includes(length)),
  templateJamId: jamIdSchema,
  lastOpenJamId: jamIdSchema,
  completedHints: z.array(z.string()),
  disabledMidiPortIds: z.array(z.string()),
};

const preferencesSchema = z.object(
  Object.fromEntries(
    Object.entries(DEFAULT_PREFERENCES).map(([name, defaultValue]) => [
      name,
      (PREFERENCE_SCHEMAS[name] ?? z.boolean()).catch(defaultValue),
    ])
  )
);

/**
 * Holds the app's settings and saves them. An invalid value reads as its default. It stays in the
 * file, as unknown names do, because a newer release may have written it.
 */
export function createPreferencesStore({ fileStore, showToast }) {
  const document = createJsonDocument({
    fileStore,
    path: SETTINGS_PATH,
    isValid: (value) => preferencesSchema.safeParse(value).success,
  });
  const saveQueue = createSaveQueue({
    save: document.write,
    onFailingChange(isFailing) {
      if (isFailing) {
        showToast(SAVE_FAILED_TOAST);
      }
    },
  });
  let storedValues = {};

  return createStore((set, get) => ({
    ...DEFAULT_PREFERENCES,

    async load() {
      storedValues = { ...(await document.read()), ...storedValues };
      set(preferencesSchema.parse(storedValues));
    },

    setPreferences(changes) {
      if (Object.keys(changes).every((name) => changes[name] === get()[name])) {
        return;
      }
      storedValues = { ...storedValues, ...changes };
      saveQueue.enqueue(SETTINGS_PATH, storedValues);
      set(changes);
    },

    flush: saveQueue.flush,
    dispose: saveQueue.dispose,
  }));
}
