import { getMidiPitch } from '../src/music/pitch';
import { expect, test } from './support/fixtures';

const A_MINOR_PITCHES = [57, 60, 64];

function getMelodyFills(page) {
  return page
    .getByTestId('melody-notes')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('fill')));
}

async function closeSheet(app) {
  await app.tapControl('Close');
  await expect(app.getControl('Close')).toBeHidden();
}

test('acceptance check 4: Key change keeps notes in key', async ({ app, page }) => {
  await app.launch();
  for (const row of [0, 2, 4]) {
    await app.touchscreen.tapPoint(await app.getCellPoint('melody', { step: row * 2, row }));
  }
  await expect.poll(() => getMelodyFills(page)).toHaveLength(3);
  const cMajorFills = await getMelodyFills(page);

  await app.tapControl(/^Key/);
  await app.tapControl('A', 'radio');
  await app.tapControl('Minor', 'radio');

  await expect.poll(() => getMelodyFills(page)).not.toEqual(cMajorFills);
  await closeSheet(app);
  const jam = await app.readJam();
  const pitches = jam.sections[0].notes.map((note) => getMidiPitch(jam, note.track, note.row));
  expect(pitches).toEqual(A_MINOR_PITCHES);
});

test('a key picked on the wheel shows on the Grid', async ({ app }) => {
  await app.launch();
  await app.navigateTo('Settings');

  await app.tapControl('G', 'radio');
  await app.tapControl('Back');

  await expect(app.getControl(/^Key.*G major/)).toBeVisible();
});

test('a drag of the tempo slider is undone in one step', async ({ app, page }) => {
  await app.launch();
  await app.tapControl(/^Tempo/);
  const center = await app.getCenter(page.getByRole('slider', { name: 'Tempo' }));

  await app.touchscreen.dragFingers([center], [{ ...center, x: center.x + 180 }]);
  await closeSheet(app);

  await expect(app.getControl(/^Tempo.*240/)).toBeVisible();
  await app.tapControl('Undo');
  await expect(app.getControl(/^Tempo.*110/)).toBeVisible();
});

test('the held finger slides through the sounds, and the strip follows', async ({ app, page }) => {
  await app.launch();
  const start = await app.getCenter(app.getControl('Bass lane'));
  await app.touchscreen.pressFingers(start);
  await expect(page.getByText('Preview')).toBeVisible();

  await app.touchscreen.moveFingers([start], [{ ...start, y: start.y - 300 }]);
  await app.touchscreen.releaseFingers();

  await expect(page.getByRole('radio').first()).not.toBeInViewport();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});
