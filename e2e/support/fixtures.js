import { test as baseTest, expect } from '@playwright/test';
import { decodeShareLink, encodeShareLink } from '../../src/formats/shareLink';
import { createTouchscreen } from './touchscreen';

const MENU_ROUTES = { Settings: 'Settings', MidiSetup: 'MIDI Setup' };

async function getCenter(locator) {
  // A trial action waits until the element has stopped moving and nothing covers it.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

function createAppDriver(page, touchscreen) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const tapControl = (name, role) => getControl(name, role).tap();
  const waitForGrid = () => expect(getControl('More')).toBeVisible({ timeout: 60000 });
  const openUrl = (url) =>
    page.evaluate((value) => globalThis.tonetileDev.services.linking.openUrl(value), url);

  return {
    touchscreen,
    getControl,
    getCenter,
    tapControl,
    openUrl,
    waitForGrid,

    async holdControl(name, role) {
      await touchscreen.holdPoint(await getCenter(getControl(name, role)));
    },

    /** Opens the app. Options: `isPanelHidden` (default true), `hasHost` and `isAudioFake`. */
    async launch(options = {}) {
      await page.addInitScript((testOptions) => {
        globalThis.tonetileTestOptions = { isPanelHidden: true, ...testOptions };
      }, options);
      await page.goto('/');
      await waitForGrid();
    },

    /** Goes from the Grid to Library, Settings, MidiSetup or Export, as a user does. */
    async navigateTo(routeName) {
      if (routeName === 'Library') {
        await tapControl(/^Jams/);
      } else if (routeName === 'Export') {
        await tapControl('Share');
        await tapControl('Export');
      } else {
        await tapControl('More');
        await tapControl(MENU_ROUTES[routeName]);
      }
    },

    /** Loads `jam` through a share link and the Import screen. */
    async loadJam(jam) {
      await openUrl(encodeShareLink(jam));
      await tapControl('Load');
      await expect(getControl('Load')).toBeHidden();
      await waitForGrid();
    },

    /** Reads the open jam's content by sharing it as a link from the Grid. */
    async readJam() {
      const getSharedItems = () =>
        page.evaluate(() => globalThis.tonetileDev.services.shareSheet.sharedItems);
      const itemCount = (await getSharedItems()).length;
      await tapControl('Share');
      await tapControl('Send link');
      await expect.poll(getSharedItems).toHaveLength(itemCount + 1);
      return decodeShareLink((await getSharedItems()).at(-1).text);
    },

    /** Returns the center of a cell, for a lane that shows `stepCount` steps of `rowCount` rows. */
    async getCellPoint(track, { step, row }, { stepCount = 16, rowCount = 8 } = {}) {
      const { x, y, width, height } = await page.getByTestId(`${track}-cells`).boundingBox();
      return {
        x: x + ((step + 0.5) / stepCount) * width,
        y: y + height - ((row + 0.5) / rowCount) * height,
      };
    },
  };
}

/** Adds the `app` fixture. A page error or any warning but `expectedWarning` fails the test. */
export const test = baseTest.extend({
  expectedWarning: [null, { option: true }],

  app: async ({ page, expectedWarning }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    // Fast Refresh would reload the page when a file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(createAppDriver(page, await createTouchscreen(page)));
    expect(problems).toEqual(expectedWarning ? [expect.stringContaining(expectedWarning)] : []);
  },
});

export { expect };
