import { encodeShareLink } from '../../src/formats/shareLink';
import { EXAMPLES } from '../../src/music/examples';
import { createTestJam } from '../../tests/support/jams';
import { createBandMidiBytes } from '../../tests/support/midiFixtures';
import { captureAtEverySize } from '../support/capture';
import { openFileUrl } from '../support/sharedFiles';

const LONGEST_NAME = 'Wednesday Morning With My Grandmother 🎹🎶';

const findExample = (kind) => EXAMPLES.find((example) => example.kind === kind);
const scrollToText = (page, text) => page.getByText(text).last().scrollIntoViewIfNeeded();

captureAtEverySize('Import', async ({ app, page, saveScreenshot }) => {
  const link = encodeShareLink(findExample('song').createJam());
  await app.launch();

  await app.openUrl(link);
  await saveScreenshot('import-link');
  await app.tapControl('Play preview');
  await page.waitForTimeout(1500);
  await saveScreenshot('import-playing');

  await app.openUrl(encodeShareLink(createTestJam({ name: LONGEST_NAME })));
  await saveScreenshot('import-blank');

  await openFileUrl(page, 'Harbour Band.mid', createBandMidiBytes());
  await saveScreenshot('import-midi');
  await scrollToText(page, 'Nothing is replaced');
  await saveScreenshot('import-midi-summary');

  await app.openUrl(link.slice(0, -20));
  await saveScreenshot('import-error');
});

captureAtEverySize('Examples', async ({ app, page, saveScreenshot }) => {
  await app.launch();
  await app.navigateTo('Library');

  await app.tapControl('Examples');
  await saveScreenshot('examples');
  await scrollToText(page, EXAMPLES.at(-1).description);
  await saveScreenshot('examples-lessons');

  await app.tapControl(findExample('lesson').name);
  await saveScreenshot('import-lesson');
});
