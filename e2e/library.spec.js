import { createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';
import { seedJams } from './support/seedJams';

const AUTOSAVE_TIMEOUT_MS = 1000;
const LESSON = createTestJam({ id: 'lesson', name: 'Lesson', bpm: 80, notes: [{ step: 4 }] });

const getCards = (app) => app.getControl(/^Actions for /);

async function chooseAction(app, name, label) {
  await app.tapControl(`Actions for ${name}`);
  await app.tapControl(label);
}

async function restartApp(app, page) {
  await page.waitForTimeout(AUTOSAVE_TIMEOUT_MS);
  await page.reload();
  await app.waitForGrid();
}

test('acceptance check 1: Blank first jam', async ({ app }) => {
  await app.launch();
  expect((await app.readJam()).sections).toEqual([]);

  await app.navigateTo('Library');

  await expect(app.getControl(/^Jam 1, open now/)).toBeVisible();
  await expect(getCards(app)).toHaveCount(1);
});

test('acceptance check 12: Template seeds new jams', async ({ app, page }) => {
  await seedJams(page, [LESSON]);
  await app.launch();
  const template = await app.readJam();
  await app.navigateTo('Library');
  await chooseAction(app, 'Lesson', 'Set as template');

  await app.tapControl('New');

  await expect(app.getControl('New')).toBeHidden();
  expect(await app.readJam()).toEqual({ ...template, name: 'Jam 1' });
  await app.navigateTo('Library');
  await expect(getCards(app)).toHaveCount(2);
});

test('a painted note is still there after a restart', async ({ app, page }) => {
  await app.launch();
  await app.touchscreen.tapPoint(await app.getCellPoint('bass', { step: 5, row: 2 }));

  await restartApp(app, page);

  const { sections } = await app.readJam();
  expect(sections[0].notes).toMatchObject([{ track: 'bass', step: 5, row: 2 }]);
});

test('a rename, a duplicate and a deletion survive a restart', async ({ app, page }) => {
  await app.launch();
  await app.navigateTo('Library');
  await chooseAction(app, 'Jam 1', 'Rename');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.getByLabel('Name', { exact: true }).fill('夜のバス 🎹');
  await page.keyboard.press('Enter');
  await chooseAction(app, '夜のバス 🎹', 'Duplicate');
  await chooseAction(app, '夜のバス 🎹', 'Delete');
  await expect(app.getControl('Delete this jam?', 'heading')).toBeVisible();
  await app.tapControl('Delete');

  await restartApp(app, page);

  await app.navigateTo('Library');
  await expect(app.getControl(/^夜のバス 🎹 copy, open now/)).toBeVisible();
  await expect(getCards(app)).toHaveCount(1);
});

test('holding a card shows its actions', async ({ app }) => {
  await app.launch();
  await app.navigateTo('Library');

  await app.holdControl(/^Jam 1, /);

  await expect(app.getControl('Duplicate')).toBeVisible();
});

test('a long list mounts few cards and scrolls to its oldest jam', async ({ app, page }) => {
  const jams = Array.from({ length: 200 }, (_, index) => ({
    ...LESSON,
    id: `jam-${index}`,
    name: `Song ${index}`,
    updatedAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
  }));
  await seedJams(page, jams);
  await app.launch();
  await app.navigateTo('Library');
  await expect(app.getControl(/^Song 199, /)).toBeVisible();

  await expect(async () => {
    await getCards(app).last().scrollIntoViewIfNeeded();
    await expect(app.getControl(/^Song 0, /)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 90000 });

  expect(await getCards(app).count()).toBeLessThan(60);
});
