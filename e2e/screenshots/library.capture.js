import { EXAMPLES } from '../../src/music/examples';
import { captureAtEverySize } from '../support/capture';
import { seedJams } from '../support/seedJams';

const HOUR_MS = 60 * 60 * 1000;
const AGES_HOURS = [0, 2, 26, 170, 220, 340, 500, 900, 2000, 9000];
const LONG_NAME = 'Sunday morning lights over the old docks';

function createLibraryJams() {
  return AGES_HOURS.map((ageHours, index) => {
    const updatedAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    const jam = EXAMPLES[index % EXAMPLES.length].createJam();
    const name = index === 3 ? LONG_NAME : jam.name;
    return { ...jam, id: `jam-${index}`, name, createdAt: updatedAt, updatedAt };
  });
}

captureAtEverySize('the Library and its sheets', async ({ app, page, saveScreenshot }) => {
  const jams = createLibraryJams();
  const chooseAction = async (name, label) => {
    await app.tapControl(`Actions for ${name}`);
    await app.tapControl(label);
  };
  await seedJams(page, jams, { damagedCount: 1 });
  await app.launch();
  await app.navigateTo('Library');
  await chooseAction(jams[2].name, 'Set as template');
  await page.getByRole('heading', { name: 'Your jams' }).scrollIntoViewIfNeeded();
  await saveScreenshot('library');

  await app.tapControl(`Actions for ${LONG_NAME}`);
  await saveScreenshot('library-actions');
  await app.tapControl('Rename');
  await saveScreenshot('library-rename');
  await page.getByLabel('Name', { exact: true }).fill(`${LONG_NAME} again`);
  await saveScreenshot('library-rename-error');
  await app.tapControl('Cancel');

  await chooseAction(LONG_NAME, 'Share');
  await saveScreenshot('library-share');
  await app.tapControl('Close');

  await chooseAction(jams[2].name, 'Delete');
  await saveScreenshot('library-delete');
  await app.tapControl('Cancel');

  await app.tapControl(/, template, /);
  await saveScreenshot('library-template');
  await app.tapControl('Close');

  await app.getControl(/, Damaged/).scrollIntoViewIfNeeded();
  await saveScreenshot('library-damaged');
  await app.tapControl(/, Damaged/);
  await saveScreenshot('library-damaged-actions');
  await app.tapControl('Close');

  await page.getByLabel('Search', { exact: true }).fill('waltz');
  await saveScreenshot('library-no-results');
});

captureAtEverySize('a new Library', async ({ app, saveScreenshot }) => {
  await app.launch();
  await app.navigateTo('Library');
  await saveScreenshot('library-first-jam');

  await app.tapControl('Actions for Jam 1');
  await app.tapControl('Delete');
  await app.getControl('Delete this jam?', 'heading').waitFor();
  await app.tapControl('Delete');
  await saveScreenshot('library-empty');
});
