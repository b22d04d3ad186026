import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { addTestNotes, createTestJam } from '../../support/jams';
import {
  cutInHalf,
  getNoteSteps,
  launchLibrary,
  readFiles,
  rewriteFiles,
} from '../../support/libraryStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Stores "Jam 1", "Second" and "Third". "Third" was open last and has been saved twice. */
async function storeThreeJams() {
  const app = await launchLibrary();
  await jest.advanceTimersByTimeAsync(1000);
  await app.addJam({ name: 'Second' });
  await jest.advanceTimersByTimeAsync(1000);
  const lastId = await app.addJam({ name: 'Third', notes: [{ step: 1 }] });
  app.addNote({ step: 2 });
  await app.quitApp();
  return { fileStore: app.fileStore, lastId };
}

async function deleteFiles(fileStore, pathPart) {
  const paths = fileStore.getPaths().filter((path) => path.includes(pathPart));
  await Promise.all(paths.map(fileStore.deleteFile));
}

describe.each([
  ['cut in half', 'damaged', cutInHalf],
  ['emptied', 'damaged', () => ''],
  ['out of range', 'damaged', (text) => text.replace('"Third",[]', '"Third",[999]')],
  ['from a newer release', 'newerSchema', (text) => text.replace('"tonetile":1', '"tonetile":2')],
])('when the last open of three jams is %s', (_title, problem, damageText) => {
  async function launchAfterDamage() {
    const { fileStore, lastId } = await storeThreeJams();
    const damagedFiles = await rewriteFiles(fileStore, lastId, damageText);
    return { ...(await launchLibrary(fileStore)), lastId, damagedFiles };
  }

  test('the app starts with another jam and says so', async () => {
    const app = await launchAfterDamage();

    expect(app.getJam().name).toBe('Second');
    expect(app.toasts.map(({ title }) => title)).toEqual(["A jam couldn't be opened"]);
  });

  test('the list shows it under its name, with the problem', async () => {
    const app = await launchAfterDamage();

    expect(app.libraryStore.getState().summaries[0]).toMatchObject({ name: 'Third', problem });
  });

  test('its files are kept as they are', async () => {
    const app = await launchAfterDamage();

    await app.library.openJam(app.lastId);
    await app.library.renameJam(app.lastId, 'Other');
    app.addNote({ step: 0 });
    await app.quitApp();

    expect(await readFiles(app.fileStore, app.lastId)).toEqual(app.damagedFiles);
  });

  test('it can be deleted', async () => {
    const app = await launchAfterDamage();

    await app.library.deleteJam(app.lastId);

    expect(await readFiles(app.fileStore, app.lastId)).toEqual({});
  });
});

describe('when only the newer file of a jam is damaged', () => {
  async function launchAfterDamage() {
    const { fileStore, lastId } = await storeThreeJams();
    await rewriteFiles(fileStore, `${lastId}.1.json`, cutInHalf);
    return launchLibrary(fileStore);
  }

  test('the previous version opens and the app says so', async () => {
    const app = await launchAfterDamage();

    expect(getNoteSteps(app.getJam())).toEqual([1]);
    expect(app.toasts.map(({ title }) => title)).toEqual(['Your jam was recovered']);
  });

  test('the notice is not repeated at the next launch', async () => {
    const app = await launchAfterDamage();

    const { toasts } = await app.restartApp();

    expect(toasts).toEqual([]);
  });
});

test.each([
  ['a tempo out of range', { bpm: 999 }],
  [
    'a note out of range',
    { sections: [{ bank: 0, index: 0, lengthSteps: 16, notes: [{ track: 'bass', row: 8 }] }] },
  ],
])('an edit with %s never replaces the stored jam', async (_title, changes) => {
  const app = await launchLibrary((await storeThreeJams()).fileStore);

  app.editorStore.getState().applyEdit((jam) => ({ ...jam, ...changes }));
  const restartedApp = await app.restartApp();

  expect(getNoteSteps(restartedApp.getJam())).toEqual([1, 2]);
});

test('damage after the first section stays marked after a restart', async () => {
  const firstApp = await launchLibrary();
  const { sections } = addTestNotes(createTestJam({ notes: [{ row: 1 }] }), [{ row: 2 }], 5);
  const jamId = await firstApp.addJam({ sections });
  await firstApp.quitApp();
  await rewriteFiles(firstApp.fileStore, jamId, (text) => text.replace('"12"', '"1z"'));

  const app = await (await launchLibrary(firstApp.fileStore)).restartApp();
  await app.library.loadSummaries();

  expect(app.libraryStore.getState().summaries[0]).toMatchObject({ id: jamId, problem: 'damaged' });
});

test('a damaged template gives a blank new jam and a toast', async () => {
  const { fileStore, lastId } = await storeThreeJams();
  await rewriteFiles(fileStore, lastId, cutInHalf);
  const app = await launchLibrary(fileStore);
  app.library.setTemplate(lastId);

  await app.library.createNewJam();

  expect(app.getJam()).toMatchObject({ name: 'Jam 2', sections: [] });
  expect(app.toasts).toHaveLength(2);
});

test.each([
  ['deleted', (fileStore) => deleteFiles(fileStore, 'index')],
  ['cut in half', (fileStore) => rewriteFiles(fileStore, 'index', cutInHalf)],
  [
    'of the wrong shape',
    (fileStore) => rewriteFiles(fileStore, 'index', () => '{"revision":9,"value":[null]}'),
  ],
])('an index that is %s is rebuilt from the jam files', async (_title, damageIndex) => {
  const { fileStore } = await storeThreeJams();
  await damageIndex(fileStore);

  const app = await launchLibrary(fileStore);

  expect(await app.listNames()).toEqual(['Third', 'Second', 'Jam 1']);
});

test('a damaged index is not overwritten', async () => {
  const { fileStore } = await storeThreeJams();
  const damagedFiles = await rewriteFiles(fileStore, 'index', cutInHalf);
  const app = await launchLibrary(fileStore);

  await app.library.createNewJam();
  await app.quitApp();

  expect(await readFiles(fileStore, 'index')).toMatchObject(damagedFiles);
});

test('a jam whose files are gone leaves the list', async () => {
  const { fileStore, lastId } = await storeThreeJams();
  await deleteFiles(fileStore, lastId);

  const app = await launchLibrary(fileStore);

  expect(await app.listNames()).toEqual(['Second', 'Jam 1']);
});

test('without settings, the last edited jam opens', async () => {
  const { fileStore } = await storeThreeJams();
  await deleteFiles(fileStore, 'settings');

  expect((await launchLibrary(fileStore)).getJam().name).toBe('Third');
});

test('the app starts with a blank jam when every file operation fails', async () => {
  const failOperation = () => Promise.reject(new Error('Storage is unavailable'));
  const fileStore = {
    ...createFakeFileStore(),
    readFile: failOperation,
    writeFile: failOperation,
    listFiles: failOperation,
  };

  const app = await launchLibrary(fileStore);

  expect(app.getJam().name).toBe('Jam 1');
  expect(app.libraryStore.getState()).toMatchObject({ status: 'failed', isSaveFailing: true });
});

test('launch reads only the settings and the open jam', async () => {
  const { fileStore, lastId } = await storeThreeJams();
  const readFile = jest.spyOn(fileStore, 'readFile');
  const listFiles = jest.spyOn(fileStore, 'listFiles');

  await launchLibrary(fileStore);

  const documentPaths = readFile.mock.calls.map(([path]) => path.split('.')[0]);
  expect(new Set(documentPaths)).toEqual(new Set(['settings', `jams/${lastId}`]));
  expect(listFiles).not.toHaveBeenCalled();
});

test('listing the jams reads no jam file', async () => {
  const { fileStore } = await storeThreeJams();
  const app = await launchLibrary(fileStore);
  const readFile = jest.spyOn(fileStore, 'readFile');

  await app.listNames();

  expect(readFile.mock.calls.filter(([path]) => path.startsWith('jams/'))).toEqual([]);
});
