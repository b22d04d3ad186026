import { getJamContent } from '../../../src/formats/jamFormat';
import { createTestJam } from '../../support/jams';
import { getNoteSteps, launchLibrary } from '../../support/libraryStores';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the first launch creates a blank "Jam 1"', async () => {
  const app = await launchLibrary();

  expect(app.getJam()).toMatchObject({ name: 'Jam 1', sections: [] });
});

test('launch opens the last open jam, not the last edited one', async () => {
  const app = await launchLibrary();
  const firstId = app.getJam().id;
  await app.addJam({ name: 'Newer' });

  await app.library.openJam(firstId);

  expect((await app.restartApp()).getJam().id).toBe(firstId);
});

test('a new jam takes the number after the highest one', async () => {
  const app = await launchLibrary();
  await app.addJam({ name: 'Jam 7' });

  await app.library.createNewJam();

  expect(app.getJam().name).toBe('Jam 8');
});

test('a new blank jam takes the default grid length', async () => {
  const app = await launchLibrary();
  app.getPreferences().setPreferences({ defaultGridLength: 32 });

  await app.library.createNewJam();

  expect(app.getJam().gridLength).toBe(32);
});

test('importing the same jam twice makes two jams with its content', async () => {
  const app = await launchLibrary();
  const jam = createTestJam({ name: 'Shared', notes: [{ step: 2 }] });

  await app.library.importJam(jam);
  await app.library.importJam(jam);

  expect(await app.listNames()).toEqual(['Shared', 'Shared', 'Jam 1']);
  expect(getJamContent(app.getJam())).toEqual(getJamContent(jam));
});

test('an edit moves a jam to the top of the list', async () => {
  const app = await launchLibrary();
  const firstId = app.getJam().id;
  await app.addJam({ name: 'Second' });
  await jest.advanceTimersByTimeAsync(1000);

  await app.library.openJam(firstId);
  app.addNote({ step: 0 });

  expect(await app.listNames()).toEqual(['Jam 1', 'Second']);
});

test('opening and renaming a jam leave its position in the list', async () => {
  const app = await launchLibrary();
  const firstId = app.getJam().id;
  await app.addJam({ name: 'Second' });
  await jest.advanceTimersByTimeAsync(1000);

  await app.library.openJam(firstId);
  await app.library.renameJam(firstId, 'First');

  expect(await (await app.restartApp()).listNames()).toEqual(['Second', 'First']);
});

test('renaming the open jam keeps its undo history', async () => {
  const app = await launchLibrary();
  app.addNote({ step: 0 });

  await app.library.renameJam(app.getJam().id, '  夜の  バス 🎹 ');
  app.editorStore.getState().undo();

  expect(app.getJam()).toMatchObject({ name: '夜の バス 🎹', sections: [] });
});

test('a blank name is refused', async () => {
  const app = await launchLibrary();

  await expect(app.library.renameJam(app.getJam().id, ' \n')).rejects.toThrow(RangeError);
});

test('duplicates are numbered and leave the original open', async () => {
  const app = await launchLibrary();
  const jamId = app.getJam().id;

  const firstCopy = await app.library.duplicateJam(jamId);
  await app.library.duplicateJam(firstCopy.id);

  expect(await app.listNames()).toEqual(['Jam 1 copy 2', 'Jam 1 copy', 'Jam 1']);
  expect(app.getJam().id).toBe(jamId);
});

test('the copy of a 40-character name has 40 characters', async () => {
  const app = await launchLibrary();
  const jamId = await app.addJam({ name: '🎹'.repeat(40) });

  const copy = await app.library.duplicateJam(jamId);

  expect(copy.name).toBe(`${'🎹'.repeat(35)} copy`);
});

test('after the open jam is deleted, the last edited jam opens', async () => {
  const app = await launchLibrary();
  await app.addJam({ name: 'Kept' });
  const deletedId = await app.addJam({ name: 'Deleted' });

  await app.library.deleteJam(deletedId);
  await app.library.ensureOpenJam();

  expect(app.getJam().name).toBe('Kept');
});

test('after the last jam is deleted, two requests for an open jam create one blank jam', async () => {
  const app = await launchLibrary();
  await app.library.deleteJam(app.getJam().id);
  expect(await app.listNames()).toEqual([]);

  await Promise.all([app.library.ensureOpenJam(), app.library.ensureOpenJam()]);

  expect(await app.listNames()).toEqual(['Jam 1']);
});

describe('templates', () => {
  async function launchWithTemplate() {
    const app = await launchLibrary();
    const blankId = app.getJam().id;
    const templateId = await app.addJam({ name: 'Lesson', bpm: 80, notes: [{ step: 4 }] });
    app.library.setTemplate(templateId);
    return { ...app, blankId, templateId };
  }

  test('a new jam copies the template under a new id and name', async () => {
    const app = await launchWithTemplate();
    const template = app.getJam();

    await app.library.createNewJam();

    expect(app.getJam().id).not.toBe(template.id);
    expect(getJamContent(app.getJam())).toEqual({ ...getJamContent(template), name: 'Jam 2' });
  });

  test('editing the new jam leaves the template unchanged', async () => {
    const app = await launchWithTemplate();

    await app.library.createNewJam();
    app.addNote({ step: 9 });
    const { library } = await app.restartApp();

    expect(getNoteSteps(await library.loadJam(app.templateId))).toEqual([4]);
  });

  test('setting another template replaces the first, also after a restart', async () => {
    const app = await launchWithTemplate();

    app.library.setTemplate(app.blankId);

    expect((await app.restartApp()).getPreferences().templateJamId).toBe(app.blankId);
  });

  test('deleting the template clears it', async () => {
    const app = await launchWithTemplate();

    await app.library.deleteJam(app.templateId);

    expect(app.getPreferences().templateJamId).toBeNull();
  });

  test('deleting another jam keeps the template', async () => {
    const app = await launchWithTemplate();

    await app.library.deleteJam(app.blankId);

    expect(app.getPreferences().templateJamId).toBe(app.templateId);
  });

  test('when only the template is left, a copy of it opens', async () => {
    const app = await launchWithTemplate();
    await app.library.openJam(app.blankId);
    await app.library.deleteJam(app.blankId);

    const { getJam } = await app.restartApp();

    expect(getJam().id).not.toBe(app.templateId);
    expect(getNoteSteps(getJam())).toEqual([4]);
  });
});
