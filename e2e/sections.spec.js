import { expect, test } from './support/fixtures';

const PHONE_SIZES = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
];

async function paintNoteAndOpenNavigator(app) {
  await app.launch();
  await app.touchscreen.tapPoint(await app.getCellPoint('melody', { step: 12, row: 2 }));
  await app.tapControl(/^Sections/);
}

test('a held section is copied into another, which a tap then opens', async ({ app, page }) => {
  await paintNoteAndOpenNavigator(app);

  await app.holdControl(/^Section A1,/);
  await app.tapControl('Copy', 'menuitem');
  await app.holdControl(/^Section H8,/);
  await app.tapControl('Paste', 'menuitem');
  await app.tapControl(/^Section H8,/);

  await expect(app.getControl('Sections, H8')).toBeVisible();
  await expect(page.getByTestId('melody-notes')).toHaveCount(1);
});

test('a note past the end is hidden by shortening and returns', async ({ app, page }) => {
  await paintNoteAndOpenNavigator(app);

  await app.tapControl('8', 'radio');
  await expect(page.getByTestId('melody-notes')).toHaveCount(0);
  await app.tapControl('16', 'radio');

  await expect(page.getByTestId('melody-notes')).toHaveCount(1);
});

test('tiles are 44 pt targets on a 390 pt phone', async ({ app }) => {
  await app.launch();

  await app.tapControl(/^Sections/);

  const { width, height } = await app.getControl(/^Section D4,/).boundingBox();
  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
});

for (const size of PHONE_SIZES) {
  test(`the menu of a corner tile is in view at ${size.width} pt`, async ({ app, page }) => {
    await page.setViewportSize(size);
    await app.launch();
    await app.tapControl(/^Sections/);

    await app.holdControl(/^Section H8,/);

    await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  });
}
