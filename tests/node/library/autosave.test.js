import { getNoteSteps, launchLibrary, readFiles } from '../../support/libraryStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchSavedLibrary() {
  return (await launchLibrary()).restartApp();
}

async function getStepsAfterCrash(app) {
  app.killApp();
  return getNoteSteps((await launchLibrary(app.fileStore)).getJam());
}

test('an edit is saved within a second', async () => {
  const app = await launchLibrary();

  app.addNote({ step: 3 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getStepsAfterCrash(app)).toEqual([3]);
});

test('during continuous editing, every edit older than a second is saved', async () => {
  const app = await launchSavedLibrary();

  for (let step = 0; step < 15; step += 1) {
    app.addNote({ step });
    await jest.advanceTimersByTimeAsync(200);
  }

  expect((await getStepsAfterCrash(app)).length).toBeGreaterThanOrEqual(11);
});

test('flush saves at once', async () => {
  const app = await launchSavedLibrary();

  app.addNote({ step: 3 });
  await app.library.flush();

  expect(await getStepsAfterCrash(app)).toEqual([3]);
});

test('undoing back to the opened jam is saved', async () => {
  const app = await launchSavedLibrary();
  app.addNote({ step: 3 });
  await app.library.flush();

  app.editorStore.getState().undo();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await getStepsAfterCrash(app)).toEqual([]);
});

test('an edit made while a write is in progress is saved afterwards', async () => {
  const app = await launchSavedLibrary();
  const { writeFile } = app.fileStore;
  jest.spyOn(app.fileStore, 'writeFile').mockImplementationOnce((path, text) => {
    app.addNote({ step: 5 });
    return writeFile(path, text);
  });

  app.addNote({ step: 3 });
  await jest.advanceTimersByTimeAsync(1500);

  expect(await getStepsAfterCrash(app)).toEqual([3, 5]);
});

test('opening a jam writes nothing to its files', async () => {
  const firstApp = await launchLibrary();
  const jamId = firstApp.getJam().id;
  await firstApp.addJam({ name: 'Other' });
  const app = await firstApp.restartApp();
  const expectedFiles = await readFiles(app.fileStore, 'jams/');

  await app.library.openJam(jamId);
  await app.quitApp();

  expect(await readFiles(app.fileStore, 'jams/')).toEqual(expectedFiles);
});

test('after storage fails halfway through a write, a restart opens the last complete version', async () => {
  const app = await launchSavedLibrary();
  app.addNote({ step: 3 });
  await app.library.flush();

  app.fileStore.setWriteLimit(100);
  app.addNote({ step: 5 });
  await jest.advanceTimersByTimeAsync(10000);

  expect(await getStepsAfterCrash(app)).toEqual([3]);
});

test('a write that keeps failing shows one toast', async () => {
  const app = await launchSavedLibrary();
  app.fileStore.setWriteLimit(0);

  app.addNote({ step: 3 });
  await jest.advanceTimersByTimeAsync(20000);

  expect(app.toasts.map(({ title }) => title)).toEqual(["Your changes aren't saved yet"]);
});

test('a failed write is retried without another edit', async () => {
  const app = await launchSavedLibrary();
  app.fileStore.setWriteLimit(0);
  app.addNote({ step: 3 });
  await jest.advanceTimersByTimeAsync(5000);

  app.fileStore.setWriteLimit(Infinity);
  await jest.advanceTimersByTimeAsync(3000);

  expect(app.toasts.at(-1).title).toBe('Your changes are saved');
  expect(await getStepsAfterCrash(app)).toEqual([3]);
});

describe.each([
  ['pending', Infinity],
  ['failing', 20],
])('while a save is %s', (_state, writeLimit) => {
  /** Leaves a note at step 3 unsaved in `jamId`, the open jam. */
  async function launchWithUnsavedNote() {
    const app = await launchLibrary();
    const otherId = app.getJam().id;
    const jamId = await app.addJam({ name: 'Edited' });
    await jest.advanceTimersByTimeAsync(1000);
    app.fileStore.setWriteLimit(writeLimit);
    app.addNote({ step: 3 });
    return { ...app, jamId, otherId };
  }

  async function recoverAndRestart(app) {
    await jest.advanceTimersByTimeAsync(5000);
    app.fileStore.setWriteLimit(Infinity);
    await jest.advanceTimersByTimeAsync(5000);
    app.killApp();
    return launchLibrary(app.fileStore);
  }

  test('switching away and back shows the edit', async () => {
    const app = await launchWithUnsavedNote();

    await app.library.openJam(app.otherId);
    await app.library.openJam(app.jamId);

    expect(getNoteSteps(app.getJam())).toEqual([3]);
  });

  test('switching away saves the edit to its own jam', async () => {
    const app = await launchWithUnsavedNote();

    await app.library.openJam(app.otherId);
    const { library, getJam } = await recoverAndRestart(app);

    expect(getNoteSteps(await library.loadJam(app.jamId))).toEqual([3]);
    expect(getNoteSteps(getJam())).toEqual([]);
  });

  test('a duplicate has the edit', async () => {
    const app = await launchWithUnsavedNote();
    await app.library.openJam(app.otherId);

    const copy = await app.library.duplicateJam(app.jamId);
    const { library } = await recoverAndRestart(app);

    expect(getNoteSteps(await library.loadJam(copy.id))).toEqual([3]);
  });

  test('renaming keeps the edit', async () => {
    const app = await launchWithUnsavedNote();
    await app.library.openJam(app.otherId);

    await app.library.renameJam(app.jamId, 'Renamed');
    const jam = await (await recoverAndRestart(app)).library.loadJam(app.jamId);

    expect([jam.name, getNoteSteps(jam)]).toEqual(['Renamed', [3]]);
  });

  test('the jam that is loaded for sharing has the edit', async () => {
    const app = await launchWithUnsavedNote();
    await app.library.openJam(app.otherId);

    expect(getNoteSteps(await app.library.loadJam(app.jamId))).toEqual([3]);
  });

  test('a deleted jam does not come back', async () => {
    const app = await launchWithUnsavedNote();

    await app.library.deleteJam(app.jamId);
    const { listNames } = await recoverAndRestart(app);

    expect(await listNames()).toEqual(['Jam 1']);
  });

  test('a deletion that fails keeps the edit', async () => {
    const app = await launchWithUnsavedNote();
    jest.spyOn(app.fileStore, 'deleteFile').mockRejectedValue(new Error('Busy'));

    const isDeleted = await app.library.deleteJam(app.jamId);
    const { library } = await recoverAndRestart(app);

    expect(isDeleted).toBe(false);
    expect(getNoteSteps(await library.loadJam(app.jamId))).toEqual([3]);
  });
});
