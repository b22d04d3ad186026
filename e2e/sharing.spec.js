import { getJamContent } from '../src/formats/jamFormat';
import { encodeShareLink } from '../src/formats/shareLink';
import { EXAMPLES } from '../src/music/examples';
import { createTestJam } from '../tests/support/jams';
import { createBandMidiBytes } from '../tests/support/midiFixtures';
import { expect, test } from './support/fixtures';

const JAM = createTestJam({
  name: 'Night walk 🌙',
  bpm: 60,
  keyRoot: 9,
  scale: 'minor',
  notes: [
    { row: 2, lengthSteps: 4 },
    { track: 'rhythm', step: 4, accent: true },
  ],
});
const LINK = encodeShareLink(JAM);

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getJamMenus = (app) => app.getControl(/^Actions for /);

/** Erases the app's storage and launches it again, which stands for another device. */
async function launchFreshInstall(app, page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await app.launch();
}

async function openFile(app, page, file) {
  await app.navigateTo('Library');
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapControl('Open file');
  await (await fileChooser).setFiles(file);
}

async function loadPreview(app) {
  await app.tapControl('Load');
  await expect(app.getControl('Load')).toBeHidden();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance check 9: Share link round trip', async ({ app, page }) => {
  await app.launch();
  await app.loadJam(JAM);
  await app.tapControl('Share');
  await app.tapControl('Send link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const sharedLink = await page.evaluate(() => navigator.clipboard.readText());
  await launchFreshInstall(app, page);

  await app.openUrl(sharedLink);
  await expect(getHeading(page, JAM.name)).toBeVisible();
  await loadPreview(app);

  expect(await app.readJam()).toEqual(getJamContent(JAM));
  await app.navigateTo('Library');
  await expect(getJamMenus(app)).toHaveCount(2);
});

test('acceptance check 10: Corrupt link rejected', async ({ app, page }) => {
  await app.launch();

  await app.openUrl(`${LINK.slice(0, 40)}AAAA${LINK.slice(44)}`);

  await expect(getHeading(page, "This jam can't be opened")).toBeVisible();
  await app.tapControl('Cancel');
  await app.navigateTo('Library');
  await expect(getJamMenus(app)).toHaveCount(1);
});

test('Paste link opens a link that is wrapped inside a sentence', async ({ app, page }) => {
  await app.launch();
  const message = `Try "${LINK.slice(0, 50)}\n${LINK.slice(50)}".`;
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);
  await app.navigateTo('Library');

  await app.tapControl('Paste link');

  await expect(getHeading(page, JAM.name)).toBeVisible();
});

test('a sent file opens through Open file as the same jam', async ({ app, page }) => {
  await app.launch();
  await app.loadJam(JAM);
  await app.tapControl('Share');
  const download = page.waitForEvent('download');
  await app.tapControl('Send file');
  const filePath = await (await download).path();
  await launchFreshInstall(app, page);

  await openFile(app, page, filePath);
  await loadPreview(app);

  expect(await app.readJam()).toEqual(getJamContent(JAM));
});

test('a MIDI file becomes a jam through Open file', async ({ app, page }) => {
  await app.launch();
  const buffer = Buffer.from(createBandMidiBytes());

  await openFile(app, page, { name: 'Band.mid', mimeType: 'audio/midi', buffer });
  await expect(getHeading(page, 'Changed to fit')).toBeVisible();
  await loadPreview(app);

  expect(await app.readJam()).toMatchObject({ name: 'Band', bpm: 104, keyRoot: 9, scale: 'minor' });
});

test('the playhead crosses the picture while the preview plays', async ({ app, page }) => {
  await app.launch();
  await app.openUrl(LINK);
  const getPlayheadX = async () => (await page.getByTestId('preview-playhead').boundingBox()).x;

  await app.tapControl('Play preview');

  await expect
    .poll(getPlayheadX, { intervals: [100] })
    .toBeGreaterThan(page.viewportSize().width / 2);
});

test('an example loads as a new jam', async ({ app }) => {
  const [example] = EXAMPLES;
  await app.launch();
  await app.navigateTo('Library');
  await app.tapControl('Examples');

  await app.tapControl(example.name);
  await loadPreview(app);

  expect(await app.readJam()).toEqual(getJamContent(example.createJam()));
});
