import { act, screen } from '@testing-library/react-native';
import { addTestNotes } from '../support/jams';
import { getCardNames, pressCard, renderLibrary, storeJams } from '../support/librarySteps';
import {
  cutInHalf,
  getNoteSteps,
  launchLibrary,
  readFiles,
  rewriteFiles,
} from '../support/libraryStores';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

function addNote({ stores }, step) {
  act(() => stores.editorStore.getState().applyEdit((jam) => addTestNotes(jam, [{ step }])));
}

test('backgrounding saves at once', async () => {
  const { fileStore } = await storeJams([{ name: 'Song' }]);
  const app = await renderApp({ services: { fileStore } });

  addNote(app, 3);
  await app.setAppState('background');

  expect(getNoteSteps((await launchLibrary(fileStore)).getJam())).toEqual([3]);
});

test('a write that fails halfway shows a toast, and a restart opens the last complete version', async () => {
  const { fileStore } = await storeJams([{ name: 'Song', notes: [{ step: 1 }] }]);
  const app = await renderApp({ services: { fileStore } });

  fileStore.setWriteLimit(100);
  addNote(app, 3);
  await advanceTime(1000);
  expect(screen.getByText("Your changes aren't saved yet")).toBeOnTheScreen();
  app.unmount();
  await advanceTime(0);
  const restartedApp = await renderApp({ services: { fileStore } });

  expect(getNoteSteps(restartedApp.getJam())).toEqual([1]);
});

test('the Library does not claim that everything is saved while saving fails', async () => {
  const { fileStore } = await storeJams([{ name: 'Song' }]);
  const app = await renderApp({ services: { fileStore } });
  fileStore.setWriteLimit(0);
  addNote(app, 3);

  await pressControl(/^Jams/);

  expect(screen.getByText('1 jam. Free up storage to save your changes')).toBeOnTheScreen();
});

describe('when the last open of three jams is cut in half', () => {
  async function renderAfterDamage() {
    const { fileStore, jamIds } = await storeJams(
      ['First', 'Second', 'Third'].map((name) => ({ name }))
    );
    const damagedFiles = await rewriteFiles(fileStore, jamIds[2], cutInHalf);
    return { ...(await renderLibrary(fileStore)), fileStore, damagedId: jamIds[2], damagedFiles };
  }

  test('the app starts, says so, opens the others and keeps the damaged file', async () => {
    const app = await renderAfterDamage();
    expect(screen.getByText("A jam couldn't be opened")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Third, Damaged/ })).toBeOnTheScreen();

    await pressCard('First');

    expect(app.getJam().name).toBe('First');
    expect(await readFiles(app.fileStore, app.damagedId)).toEqual(app.damagedFiles);
  });

  test('it can be sent as a file', async () => {
    const { services, fileStore, damagedFiles } = await renderAfterDamage();

    await pressCard('Third');
    await pressControl('Send file');

    const [{ path }] = services.shareSheet.sharedItems;
    expect(path).toMatch(/Third\.tonetile$/);
    expect([await fileStore.readFile(path)]).toEqual(Object.values(damagedFiles));
  });

  test('it can be deleted after a confirmation', async () => {
    await renderAfterDamage();

    await pressCard('Third');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(getCardNames()).toEqual(['Second', 'First']);
  });
});

test('a jam from a newer release asks for an update', async () => {
  const { fileStore, jamIds } = await storeJams([{ name: 'Future' }, { name: 'Song' }]);
  await rewriteFiles(fileStore, jamIds[0], (text) => text.replace('"tonetile":1', '"tonetile":2'));
  await renderLibrary(fileStore);

  await pressCard('Future');

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('the Library shows its loading state until the index is read', async () => {
  const { fileStore } = await storeJams([{ name: 'Song' }]);
  const app = await renderApp({ services: { fileStore } });
  jest.spyOn(fileStore, 'readFile').mockReturnValue(new Promise(() => {}));

  await app.navigateTo('Library');

  expect(screen.getByText('Finding your jams')).toBeOnTheScreen();
});

test('when the files cannot be listed, Try again lists them', async () => {
  const { fileStore } = await storeJams([{ name: 'First' }, { name: 'Second' }]);
  await rewriteFiles(fileStore, 'index', cutInHalf);
  const listFiles = jest.spyOn(fileStore, 'listFiles').mockRejectedValue(new Error('Busy'));
  await renderLibrary(fileStore);
  listFiles.mockRestore();

  await pressControl('Try again');

  expect(getCardNames()).toEqual(['Second', 'First']);
});
