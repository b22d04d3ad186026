import { generateJam } from '../../bench/generateJams';
import { EXAMPLES } from '../../src/music/examples';
import { captureAtEverySize } from '../support/capture';

const [FIRST_EXAMPLE] = EXAMPLES;

/** Opens the busiest section of the first example, after the first-run hints have timed out. */
async function openExample({ app, page }) {
  await page.clock.install();
  await app.launch();
  await app.loadJam(FIRST_EXAMPLE.createJam());
  while (await page.getByTestId('hint').isVisible()) {
    await page.clock.fastForward(20000);
    await page.waitForTimeout(200);
  }
  await app.tapControl(/^Sections/);
  await app.tapControl(/^Section A4/);
}

captureAtEverySize('Grid on first run', async ({ app, saveScreenshot }) => {
  await app.launch();
  await saveScreenshot('grid-blank');

  await app.touchscreen.tapPoint(await app.getCellPoint('melody', { step: 2, row: 1 }));
  await saveScreenshot('grid-hint-play');

  await app.tapControl('More');
  await saveScreenshot('grid-more');
  await app.tapControl('Clear lane');
  await saveScreenshot('grid-clear-lane');
  await app.tapControl('Melody');
  await app.tapControl('Undo');
  await saveScreenshot('grid-redo');

  await app.tapControl('Share');
  await saveScreenshot('grid-share');
});

captureAtEverySize('Grid with a song', async ({ app, page, sizeName, saveScreenshot }) => {
  await openExample({ app, page });
  await saveScreenshot('grid');
  if (sizeName.startsWith('tablet')) {
    await app.tapControl('Help');
    await saveScreenshot('grid-help');
  }

  await app.tapControl('Play');
  await page.waitForTimeout(1000);
  await saveScreenshot('grid-playing');
  await app.touchscreen.tapPoint(await app.getCellPoint('melody', { step: 9, row: 1 }));
  await app.tapControl('Solo Melody');
  await saveScreenshot('grid-solo');
  await app.tapControl('Solo Melody');
  await app.tapControl('Stop');

  await app.tapControl('Rhythm lane');
  await saveScreenshot('grid-enlarged');
});

captureAtEverySize('Grid without color', async ({ app, page, saveScreenshot }) => {
  await openExample({ app, page });
  await app.navigateTo('Settings');
  await app.tapControl('Colour-contrast boost', 'switch');
  await app.tapControl('Back');
  await saveScreenshot('grid-contrast-boost');

  const session = await page.context().newCDPSession(page);
  for (const type of ['protanopia', 'deuteranopia']) {
    await session.send('Emulation.setEmulatedVisionDeficiency', { type });
    await saveScreenshot(`grid-${type}`);
  }
});

captureAtEverySize('Plugin view', async ({ app, saveScreenshot }) => {
  await app.launch({ hasHost: true });
  await app.loadJam(generateJam('small', 1));
  await app.tapControl('Play');
  await saveScreenshot('plugin');
});
