import { EXAMPLES } from '../../src/music/examples';
import { captureAtEverySize } from '../support/capture';

captureAtEverySize('Grid', async ({ app, page, sizeName, saveScreenshot }) => {
  await app.launch();
  await saveScreenshot('grid-blank');

  await app.loadJam(EXAMPLES[0].createJam());
  await saveScreenshot('grid');
  if (sizeName.startsWith('tablet')) {
    await app.tapControl('Help');
    await saveScreenshot('grid-help');
  }

  await app.tapControl('Play');
  await page.waitForTimeout(1000);
  await saveScreenshot('grid-playing');
  await app.tapControl('Stop');

  await app.tapControl('Chords lane');
  await saveScreenshot('grid-enlarged');
});
