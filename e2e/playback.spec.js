import { colord } from 'colord';
import { loopModeColors, palette } from '../src/constants/tokens';
import { updateTrack } from '../src/music/jam';
import { createRange } from '../src/utils/math';
import { addTestNotes, createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';

const [BANK_C_FIRST, BANK_C_FOURTH, BANK_D_FIRST] = [16, 19, 24];

const getCssColor = (color) => colord(color).toRgbString();

/** Records the notes that the real audio engine is given. Returns a function that reads them. */
async function recordSamples(page) {
  await page.evaluate(() => {
    const { audioEngine } = globalThis.tonetileDev.services;
    const { playSample } = audioEngine;
    globalThis.recordedSamples = [];
    audioEngine.playSample = (sample) => {
      globalThis.recordedSamples.push(sample);
      return playSample(sample);
    };
  });
  return () => page.evaluate(() => globalThis.recordedSamples);
}

const waitForSamples = (readSamples, count) =>
  expect.poll(async () => (await readSamples()).length).toBeGreaterThanOrEqual(count);

test('acceptance check 5: Bank loop skips empty sections', async ({ app, page }) => {
  // Each section is a roll on its own drum, so that no stall of the browser can hide one.
  const jam = [BANK_C_FIRST, BANK_C_FOURTH, BANK_D_FIRST].reduce(
    (song, sectionId, row) =>
      addTestNotes(song, [{ track: 'rhythm', row, lengthSteps: 16 }], sectionId),
    createTestJam({ bpm: 120 })
  );
  await app.launch();
  await app.loadJam(jam);
  const readSamples = await recordSamples(page);

  await app.holdControl(/^Loop/);
  await app.tapControl('Play');

  async function readFirstDrumRows() {
    const rows = (await readSamples()).map(({ row }) => row);
    return rows.filter((row, index) => row !== rows[index - 1]).slice(0, 3);
  }
  await expect.poll(readFirstDrumRows).toEqual([0, 1, 0]);
  await expect(app.getControl(/^Loop/)).toHaveCSS(
    'background-color',
    getCssColor(loopModeColors.bank)
  );
});

test('acceptance check 6: Lane MIDI channel', async ({ app, page }) => {
  const bassJam = createTestJam({ notes: [{ track: 'bass' }] });
  await app.launch();
  await app.loadJam(updateTrack(bassJam, 'bass', { midiChannel: 1 }));
  await page.evaluate(() =>
    globalThis.tonetileDev.services.midiPort.plugDevice({ id: 'synth', name: 'Synth' })
  );

  await app.holdControl('Solo Bass');
  await app.tapControl('Channel 5', 'radio');
  await expect(app.getControl('Channel 5', 'radio').getByText('5')).toHaveCSS(
    'color',
    getCssColor(palette.midiChannel)
  );
  await app.tapControl('Close');
  await app.tapControl('Play');

  const readFirstMessages = () =>
    page.evaluate(() =>
      globalThis.tonetileDev.services.midiPort.sentMessages.slice(0, 2).map(({ bytes }) => bytes)
    );
  await expect.poll(readFirstMessages).toEqual([
    [0x94, 36, 88],
    [0x84, 36, 0],
  ]);
});

test('after a long stall every note is still on its step of the audio clock', async ({
  app,
  page,
}) => {
  const notes = createRange(16).map((step) => ({ track: 'rhythm', row: 3, step }));
  await app.launch();
  await app.loadJam(createTestJam({ bpm: 120, notes }));
  const readSamples = await recordSamples(page);
  await app.tapControl('Play');
  await waitForSamples(readSamples, 4);

  await page.evaluate(() => {
    const endMs = performance.now() + 1000;
    while (performance.now() < endMs) {
      // Blocks the JavaScript thread.
    }
  });
  await waitForSamples(readSamples, (await readSamples()).length + 8);

  const samples = await readSamples();
  const steps = samples.map(({ startTime }) => (startTime - samples[0].startTime) / 0.125);
  steps.forEach((step) => expect(step).toBeCloseTo(Math.round(step), 6));
  // The steps that fell inside the stall were dropped, not played late.
  expect(steps.at(-1)).toBeGreaterThan(steps.length);
});
