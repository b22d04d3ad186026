import { test } from './fixtures';

const DEVICES = {
  'small-phone': { width: 320, height: 568, insets: { top: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  'phone-landscape': { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  'tablet-landscape': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
};

const SIZE_NAMES = process.env.SCREENSHOT_SIZES?.split(',') ?? Object.keys(DEVICES);
const TRANSITION_TIMEOUT_MS = 600;

/**
 * Runs `visitStates({ app, page, sizeName, saveScreenshot })` once per device size, with that
 * device's safe area. It must call app.launch() first. `saveScreenshot(name)` writes
 * screenshots/<size>/<name>.png.
 */
export function captureAtEverySize(title, visitStates) {
  for (const sizeName of SIZE_NAMES) {
    test(`${title} at ${sizeName}`, async ({ app, page }) => {
      const { width, height, insets } = DEVICES[sizeName];
      await page.setViewportSize({ width, height });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      async function saveScreenshot(name) {
        await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
        await page.screenshot({ path: `screenshots/${sizeName}/${name}.png` });
      }

      await visitStates({ app, page, sizeName, saveScreenshot });
    });
  }
}
