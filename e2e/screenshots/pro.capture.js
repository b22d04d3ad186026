import { EXAMPLES } from '../../src/music/examples';
import { updateTrack } from '../../src/music/jam';
import { createTestJam } from '../../tests/support/jams';
import { captureAtEverySize } from '../support/capture';
import { expect } from '../support/fixtures';

const BUY_LABEL = 'Unlock for $4.99';
const LONG_NAME = 'Wednesday morning warm-up with Year Five';
const EXPORT_TIMEOUT_MS = 90000;

const createSong = () => ({ ...createTestJam(), ...EXAMPLES[0].createJam() });

const callService = (page, serviceName, methodName, argument) =>
  page.evaluate(
    ([service, method, value]) => globalThis.tonetileDev.services[service][method](value),
    [serviceName, methodName, argument]
  );

/** Stalls the next export after `byteCount` bytes, until `globalThis.resumeExport()`. */
function pauseExportAt(page, byteCount) {
  return page.evaluate((pauseByteCount) => {
    const { fileStore } = globalThis.tonetileDev.services;
    const { openWriteStream } = fileStore;
    fileStore.openWriteStream = async (path) => {
      fileStore.openWriteStream = openWriteStream;
      const stream = await openWriteStream(path);
      let writtenByteCount = 0;
      async function writeBytes(bytes) {
        writtenByteCount += bytes.length;
        if (writtenByteCount > pauseByteCount && !globalThis.resumeExport) {
          await new Promise((resolve) => (globalThis.resumeExport = resolve));
        }
        await stream.write(bytes);
      }
      return { ...stream, write: writeBytes };
    };
  }, byteCount);
}

async function openExportWithPro(app, page, jam) {
  await app.launch();
  await app.loadJam(jam);
  await callService(page, 'billing', 'buy');
  await app.navigateTo('Export');
}

captureAtEverySize('the Pro screen', async ({ app, page, saveScreenshot }) => {
  await app.launch();
  await app.loadJam(createSong());
  await app.navigateTo('Export');
  await saveScreenshot('pro');

  await app.tapControl('Close');
  await callService(page, 'billing', 'setStoreReachable', false);
  await app.navigateTo('Export');
  await saveScreenshot('pro-unreachable');

  await callService(page, 'billing', 'setStoreReachable', true);
  await app.tapControl('Try again');
  await app.tapControl('Restore purchase');
  await saveScreenshot('pro-nothing-to-restore');

  await callService(page, 'billing', 'setOutcome', 'pending');
  await app.tapControl(BUY_LABEL);
  await saveScreenshot('pro-pending');
});

captureAtEverySize('an export', async ({ app, page, saveScreenshot }) => {
  await openExportWithPro(app, page, createSong());
  await app.tapControl('Stems', 'radio');
  await saveScreenshot('export');

  await app.tapControl(/^Section/, 'radio');
  await app.tapControl('2 times', 'radio');
  const sizeText = await page.getByText(/about [\d.]+ MB/).textContent();
  await pauseExportAt(page, sizeText.match(/([\d.]+) MB/)[1] * 0.72e6);
  await app.tapControl('Export stems');
  await page.waitForFunction(() => Boolean(globalThis.resumeExport), null, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  await saveScreenshot('export-progress');

  await page.evaluate(() => globalThis.resumeExport());
  await expect(app.getControl('Share again')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await saveScreenshot('export-done');
});

captureAtEverySize('the notices of an export', async ({ app, page, saveScreenshot }) => {
  const jam = updateTrack({ ...createSong(), name: LONG_NAME }, 'bass', { muted: true });
  await openExportWithPro(app, page, jam);
  await saveScreenshot('export-silent-lane');

  await app.tapControl(/^Section/, 'radio');
  await app.tapControl('Export mix');
  await expect(app.getControl('Share again')).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await saveScreenshot('export-mix-done');

  await app.tapControl('New export');
  await callService(page, 'fileStore', 'setWriteLimit', 100);
  await app.tapControl('Export mix');
  await expect(page.getByText("The file couldn't be saved")).toBeVisible();
  await saveScreenshot('export-failed');
});

captureAtEverySize('an empty export', async ({ app, page, saveScreenshot }) => {
  await openExportWithPro(app, page, createTestJam());
  await saveScreenshot('export-empty');
});
