const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const PORT = Number(process.env.E2E_PORT ?? 8081);
const BASE_URL = `http://localhost:${PORT}`;

module.exports = defineConfig({
  timeout: 120000,
  expect: { timeout: 15000 },
  // Gestures and playback depend on real time, so tests do not compete for the processor.
  workers: 1,
  reporter: 'list',
  outputDir: `test-results/${process.pid}`,
  use: {
    baseURL: BASE_URL,
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.js',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // Requesting the bundle makes Playwright wait for Metro's first build.
    url: `${BASE_URL}/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
  },
});
