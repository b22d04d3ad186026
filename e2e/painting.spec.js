import { createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';

async function readNotes(app) {
  return (await app.readJam()).sections.flatMap((section) => section.notes);
}

async function dragCells(app, track, fromCell, toCell) {
  const [from, to] = [
    await app.getCellPoint(track, fromCell),
    await app.getCellPoint(track, toCell),
  ];
  await app.touchscreen.dragFingers([from], [to]);
}

test.beforeEach(({ app }) => app.launch());

test('acceptance check 2: Place and erase a note', async ({ app, page }) => {
  const point = await app.getCellPoint('melody', { step: 4, row: 2 });

  await app.touchscreen.tapPoint(point);
  await expect(page.getByTestId('melody-notes')).toHaveCount(1);
  await page.waitForTimeout(400);
  await app.touchscreen.tapPoint(point);

  await expect(page.getByTestId('melody-notes')).toHaveCount(0);
});

test('acceptance check 3: Draw a sustained note', async ({ app }) => {
  await dragCells(app, 'melody', { step: 2, row: 3 }, { step: 5, row: 3 });

  expect(await readNotes(app)).toMatchObject([{ step: 2, row: 3, lengthSteps: 4 }]);
});

test('a double-tap accents a note', async ({ app }) => {
  await app.touchscreen.tapPoint(await app.getCellPoint('bass', { step: 8, row: 1 }), 2);

  expect(await readNotes(app)).toMatchObject([{ track: 'bass', accent: true }]);
});

test('a diagonal drag draws an arpeggio', async ({ app }) => {
  await dragCells(app, 'melody', { step: 0, row: 0 }, { step: 3, row: 6 });

  expect((await readNotes(app)).map((note) => note.row)).toEqual([0, 2, 4, 6]);
});

test('a vertical drag stacks notes', async ({ app }) => {
  await dragCells(app, 'rhythm', { step: 6, row: 0 }, { step: 6, row: 2 });

  expect((await readNotes(app)).map((note) => note.step)).toEqual([6, 6, 6]);
});

test('holding a chord changes it', async ({ app, page }) => {
  await app.loadJam(createTestJam({ notes: [{ track: 'chords' }] }));

  await app.touchscreen.pressFingers(
    await app.getCellPoint('chords', { step: 0, row: 0 }, { rowCount: 7 })
  );
  await page.getByText(/^(Dm|Em|F) · /).waitFor();
  await app.touchscreen.releaseFingers();

  const [chord] = await readNotes(app);
  expect(chord.row).toBe(0);
  expect(chord.chordVariant).toBeGreaterThan(0);
});

test('a cancelled touch changes nothing, and the next tap works', async ({ app }) => {
  const from = await app.getCellPoint('melody', { step: 0, row: 0 });
  await app.touchscreen.pressFingers(from);
  await app.touchscreen.moveFingers([from], [{ ...from, x: from.x + 80 }]);
  await app.touchscreen.cancelTouches();

  await app.touchscreen.tapPoint(await app.getCellPoint('bass', { step: 1, row: 1 }));

  expect(await readNotes(app)).toMatchObject([{ track: 'bass', step: 1, row: 1 }]);
});

test('a pinch zooms and leaves no note', async ({ app }) => {
  const getFingers = (...steps) =>
    Promise.all(steps.map((step) => app.getCellPoint('bass', { step, row: 3 })));

  await app.touchscreen.dragFingers(await getFingers(6, 9), await getFingers(2, 13));

  await expect(app.getControl('Ruler', 'slider')).toHaveAttribute(
    'aria-valuetext',
    'Showing 8 of 16 steps'
  );
  expect(await readNotes(app)).toEqual([]);
});

test('sliding the effects column sets the amount', async ({ app }) => {
  const from = await app.getCenter(app.getControl('Bass effects', 'slider'));

  await app.touchscreen.dragFingers([from], [{ ...from, y: from.y - 250 }]);

  expect((await app.readJam()).tracks.bass.effects.reverbDelay).toBe(1);
});

test('the finger that opens the sound strip can slide on to another sound', async ({
  app,
  page,
}) => {
  const from = await app.getCenter(app.getControl('Melody lane'));
  await app.touchscreen.pressFingers(from);
  await page.getByText('Melody sound').waitFor();

  await app.touchscreen.moveFingers([from], [{ ...from, x: from.x + 75 }]);
  await app.touchscreen.releaseFingers();

  await expect(page.getByText('4 of 16')).toBeVisible();
});
