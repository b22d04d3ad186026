import { generateJam } from '../../bench/generateJams';
import { EXAMPLES } from '../../src/music/examples';
import { captureAtEverySize } from '../support/capture';
import { expect } from '../support/fixtures';

async function closeSheet(app) {
  await app.tapControl('Close');
  await expect(app.getControl('Close')).toBeHidden();
}

captureAtEverySize('sheets', async ({ app, saveScreenshot }) => {
  await app.launch();
  await app.tapControl(/^Sections/);
  await saveScreenshot('sheet-sections-empty');
  await closeSheet(app);
  await app.loadJam({ ...EXAMPLES[0].createJam(), swing: 0.6 });

  await app.tapControl(/^Key/);
  await saveScreenshot('sheet-key');
  await closeSheet(app);

  await app.holdControl('Melody lane');
  await saveScreenshot('sheet-sound-preview');
  await app.tapControl('Bells', 'radio');
  await saveScreenshot('sheet-sound');
  await closeSheet(app);

  await app.holdControl('Solo Melody');
  await app.tapControl('Channel 5', 'radio');
  await saveScreenshot('sheet-channel');
  await closeSheet(app);

  await app.tapControl('Play');
  await app.tapControl(/^Tempo/);
  await saveScreenshot('sheet-tempo');
  await closeSheet(app);

  await app.tapControl(/^Sections/);
  await saveScreenshot('sheet-sections');
  await app.holdControl(/^Section A2/);
  await saveScreenshot('sheet-sections-menu');
  await app.tapControl('Copy', 'menuitem');
  await app.holdControl(/^Section C3/);
  await app.tapControl('Paste', 'menuitem');
  await saveScreenshot('sheet-sections-pasted');
});

captureAtEverySize('long song', async ({ app, saveScreenshot }) => {
  await app.launch();
  await app.loadJam({
    ...generateJam('large', 1),
    name: 'A very long name for a very long song 40',
  });
  await app.tapControl(/^Sections/);
  await saveScreenshot('sheet-sections-long-song');
  await closeSheet(app);
  await app.navigateTo('Settings');
  await saveScreenshot('settings-long-name');
});

captureAtEverySize('read-only tempo', async ({ app, saveScreenshot }) => {
  await app.launch({ hasHost: true });
  await app.tapControl(/^Tempo/);
  await saveScreenshot('sheet-tempo-read-only');
});
