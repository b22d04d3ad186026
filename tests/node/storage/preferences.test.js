import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { DEFAULT_PREFERENCES } from '../../../src/constants/preferences';
import { createJsonDocument } from '../../../src/services/storage/createJsonDocument';
import { createPreferencesStore } from '../../../src/services/storage/createPreferencesStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function loadPreferences(fileStore, showToast = jest.fn()) {
  const store = createPreferencesStore({ fileStore, showToast });
  await store.getState().load();
  return store.getState();
}

const openSettingsDocument = (fileStore) =>
  createJsonDocument({ fileStore, path: 'settings.json' });

test('a new install has the defaults', async () => {
  expect(await loadPreferences(createFakeFileStore())).toMatchObject(DEFAULT_PREFERENCES);
});

test('a change to every preference is saved within a second', async () => {
  const changes = {
    tooltips: false,
    contrastBoost: true,
    haptics: false,
    hapticSource: 'bass',
    hapticStrength: 'heavy',
    scrollWhilePlaying: false,
    outputDelayMs: 200,
    defaultGridLength: 64,
    templateJamId: 'template',
    lastOpenJamId: 'last',
    completedHints: ['tap'],
    midiClockSend: true,
    midiClockReceive: true,
    midiOnly: true,
    surfaceController: true,
    disabledMidiPortIds: ['port'],
  };
  const fileStore = createFakeFileStore();

  (await loadPreferences(fileStore)).setPreferences(changes);
  await jest.advanceTimersByTimeAsync(1000);

  expect(await loadPreferences(fileStore)).toMatchObject(changes);
});

test('an invalid value reads as its default and leaves the others', async () => {
  const fileStore = createFakeFileStore();
  await openSettingsDocument(fileStore).write({ defaultGridLength: 12, tooltips: false });

  expect(await loadPreferences(fileStore)).toMatchObject({
    defaultGridLength: 16,
    tooltips: false,
  });
});

test("a newer release's values stay in the file", async () => {
  const fileStore = createFakeFileStore();
  const newerValues = { hapticSource: 'chorus', theme: 'light' };
  await openSettingsDocument(fileStore).write(newerValues);
  const preferences = await loadPreferences(fileStore);

  preferences.setPreferences({ tooltips: false });
  await preferences.flush();

  expect(await openSettingsDocument(fileStore).read()).toEqual({ ...newerValues, tooltips: false });
});

test('a damaged settings file gives the defaults and is kept', async () => {
  const fileStore = createFakeFileStore();
  await fileStore.writeFile('settings.0.json', '{"revision":7,"value":{"toolt');
  const preferences = await loadPreferences(fileStore);

  for (const outputDelayMs of [10, 20, 30]) {
    preferences.setPreferences({ outputDelayMs });
    await preferences.flush();
  }

  expect(preferences).toMatchObject(DEFAULT_PREFERENCES);
  expect(await fileStore.readFile('settings.0.json')).toBe('{"revision":7,"value":{"toolt');
});

test('a failed write shows one toast and is retried until it succeeds', async () => {
  const fileStore = createFakeFileStore();
  const showToast = jest.fn();
  fileStore.setCapacity(0);

  (await loadPreferences(fileStore, showToast)).setPreferences({ haptics: false });
  await jest.advanceTimersByTimeAsync(10000);
  fileStore.setCapacity(Infinity);
  await jest.advanceTimersByTimeAsync(3000);

  expect(showToast.mock.calls).toEqual([[expect.objectContaining({ type: 'error' })]]);
  expect((await loadPreferences(fileStore)).haptics).toBe(false);
});
