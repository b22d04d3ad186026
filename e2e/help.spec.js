import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1180, height: 820 } });

test('acceptance check 11: Help labels on tablet', async ({ app, page }) => {
  await app.launch();
  const label = page.getByText('Closed hat');

  await app.tapControl('Help');
  await expect(label).toHaveCSS('opacity', '1');
  await app.tapControl('Play');

  await expect(label).toHaveCSS('opacity', '0');
});

test('showing and fading the labels moves nothing', async ({ app, page }) => {
  await app.launch();
  const cells = page.getByTestId('melody-cells');
  const frame = await cells.boundingBox();

  await app.tapControl('Help');
  await app.tapControl('Play');
  await expect(page.getByText('Closed hat')).toHaveCSS('opacity', '0');

  expect(await cells.boundingBox()).toEqual(frame);
});
