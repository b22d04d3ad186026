import { generateJam } from '../bench/generateJams';
import { expect, test } from './support/fixtures';
import { measureFlashingShare } from './support/flashAnalysis';

const FRAME_MS = 16;
const FRAME_COUNT = 63;
const MAX_FLASHING_SHARE = 0.25;

const fullestJam = generateJam('fullest', 1);
const FULL_GRID_JAM = { ...fullestJam, bpm: 240, sections: fullestJam.sections.slice(0, 1) };

/** Starts the full grid on a paused clock, so that frames can be captured one by one. */
async function playOnPausedClock({ app, page }) {
  await page.clock.install();
  await app.launch({ isAudioFake: true });
  await app.loadJam(FULL_GRID_JAM);
  const playPoint = await app.getCenter(app.getControl('Play'));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await app.touchscreen.tapPoint(playPoint);
  await expect
    .poll(async () => {
      await page.clock.runFor(FRAME_MS);
      return app.getControl('Stop').count();
    })
    .toBe(1);
  await page.clock.runFor(600);
}

async function expectWithinFlashLimit({ app, page }) {
  test.slow();
  await playOnPausedClock({ app, page });

  const frames = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    await page.clock.runFor(FRAME_MS);
    frames.push(await page.screenshot());
  }
  const flashingShare = measureFlashingShare(frames);

  console.log(`Flashing share of a 10° field: ${(flashingShare * 100).toFixed(1)}%`);
  expect(frames[0].equals(frames.at(-1))).toBe(false);
  expect(flashingShare).toBeLessThan(MAX_FLASHING_SHARE);
}

test('a full grid that scrolls at 240 BPM stays within the flash limit', expectWithinFlashLimit);

test.describe('with Reduce Motion', () => {
  test.use({
    contextOptions: { reducedMotion: 'reduce' },
    // Reanimated reports this system setting once in development builds.
    expectedWarning: 'Reduced motion setting is enabled',
  });

  test('a full grid at 240 BPM stays within the flash limit', expectWithinFlashLimit);

  test('the notes stay still while playing', async ({ app, page }) => {
    await playOnPausedClock({ app, page });
    const notes = page.getByTestId('bass-notes').first();
    const frame = await notes.boundingBox();

    await page.clock.runFor(100);

    expect(await notes.boundingBox()).toEqual(frame);
  });
});
