import { createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';

const LAUNCHPAD_CELL_COUNT_PER_SIDE = 9;

const getSentBytes = (page) =>
  page.evaluate(() =>
    globalThis.tonetileDev.services.midiPort.sentMessages.map(({ bytes }) => bytes)
  );

async function openPanelPage(app, pageName) {
  await app.tapControl('Dev panel');
  await app.tapControl(pageName, 'radio');
}

async function closePanel(app) {
  await app.tapControl('Close');
  await expect(app.getControl('Dev panel')).toBeVisible();
}

async function turnOnSetupSwitch(app, name) {
  await app.navigateTo('MidiSetup');
  await app.tapControl(name, 'switch');
  await app.tapControl('Back');
}

/** Returns the center of a cell of the panel's Launchpad. Both numbers count from 1. */
async function getLaunchpadPoint(app, column, row) {
  const surface = app.getControl('Launchpad X pads', 'img');
  await surface.tap({ trial: true });
  const { x, y, width, height } = await surface.boundingBox();
  return {
    x: x + ((column - 0.5) / LAUNCHPAD_CELL_COUNT_PER_SIDE) * width,
    y: y + height - ((row - 0.5) / LAUNCHPAD_CELL_COUNT_PER_SIDE) * height,
  };
}

test('a Bluetooth device is found, connected and listed', async ({ app }) => {
  await app.launch();
  await app.navigateTo('MidiSetup');

  await app.tapControl('Scan for Bluetooth');
  await app.tapControl('Connect Pocket Keys');

  await expect(app.getControl('Pocket Keys', 'switch')).toBeChecked();
});

test('a denied Bluetooth permission is explained and USB still works', async ({ app, page }) => {
  await app.launch({ isPanelHidden: false });
  await openPanelPage(app, 'Devices');
  await app.tapControl('Denied', 'radio');
  await app.tapControl('Plug in Studio Synth', 'switch');
  await closePanel(app);
  await app.navigateTo('MidiSetup');

  await app.tapControl('Scan for Bluetooth');

  await expect(page.getByText("Bluetooth isn't allowed")).toBeVisible();
  await expect(app.getControl('Studio Synth', 'switch')).toBeChecked();
});

test('unplugging mid-play sends All Notes Off and playback continues', async ({ app, page }) => {
  await app.launch({ isPanelHidden: false });
  await openPanelPage(app, 'Devices');
  await app.tapControl('Plug in Studio Synth', 'switch');
  await closePanel(app);
  await app.loadJam(createTestJam({ notes: [{ lengthSteps: 16 }] }));
  await app.tapControl('Play');
  await app.tapControl('Dev panel');
  await expect.poll(() => getSentBytes(page)).toContainEqual([0x90, 60, expect.any(Number)]);

  await app.tapControl('Plug in Studio Synth', 'switch');

  await expect(page.getByText('Studio Synth disconnected')).toBeVisible();
  expect(await getSentBytes(page)).toContainEqual([0xb0, 123, 0]);
  await expect(app.getControl('Stop')).toBeVisible();
});

test("a slide across the panel's Launchpad paints a sustained note", async ({ app }) => {
  await app.launch({ isPanelHidden: false });
  await turnOnSetupSwitch(app, 'Paint from pads');
  await openPanelPage(app, 'Pads');
  await app.tapControl('Plug in Launchpad X', 'switch');

  await app.touchscreen.dragFingers(
    [await getLaunchpadPoint(app, 2, 3)],
    [await getLaunchpadPoint(app, 5, 3)]
  );

  await closePanel(app);
  const { sections } = await app.readJam();
  expect(sections[0].notes).toMatchObject([{ track: 'melody', step: 1, row: 2, lengthSteps: 4 }]);
});

test("the panel's clock sets the tempo that MIDI Setup shows", async ({ app, page }) => {
  await app.launch({ isPanelHidden: false });
  await app.navigateTo('MidiSetup');
  await app.tapControl('Follow clock', 'switch');
  await openPanelPage(app, 'Clock');

  await app.tapControl('Plug in Studio Synth', 'switch');
  await app.tapControl('Run its clock', 'switch');

  await expect(page.getByText('Following at 120 BPM')).toBeVisible();
});

test('the panel restarts the app in the Plugin view, without the library', async ({ app }) => {
  await app.launch({ isPanelHidden: false });
  await openPanelPage(app, 'Plugin');

  await app.tapControl('Run inside a host', 'switch');
  await closePanel(app);

  await expect(app.getControl('Mute Bass')).toBeVisible();
  await expect(app.getControl(/^Jams/)).toBeHidden();
});
