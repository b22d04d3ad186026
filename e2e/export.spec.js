import { parseMidi } from 'midi-file';
import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { setEffectAmount, updateTrack } from '../src/music/jam';
import { createTestJam } from '../tests/support/jams';
import { expect, test } from './support/fixtures';

const BUY_LABEL = 'Unlock for $4.99';
const AUDIBLE_PEAK_DB = -40;
const SILENT_PEAK_DB = -60;

/** One bar at 120 BPM in which each lane starts on its own beat. */
function createFourLaneJam() {
  const notes = [
    { track: 'melody', step: 0 },
    { track: 'chords', step: 4 },
    { track: 'bass', step: 8 },
    { track: 'rhythm', step: 12 },
  ];
  return createTestJam({ name: 'Café 4/4', bpm: 120, notes });
}

function probeAudio(filePath) {
  const args = ['-v', 'error', '-show_streams', '-of', 'json', filePath];
  return JSON.parse(execFileSync('ffprobe', args)).streams[0];
}

/** Returns the peak in dBFS of the part of a file that sox's `trim` positions select. */
function measurePeakDb(filePath, ...trimPositions) {
  const args = [filePath, '-n', 'trim', ...trimPositions.map(String), 'stats'];
  const { stderr } = spawnSync('sox', args, { encoding: 'utf8' });
  return Number(stderr.match(/Pk lev dB\s+(\S+)/)[1].replace('inf', 'Infinity'));
}

async function openExportWithPro(app, jam) {
  await app.launch();
  await app.loadJam(jam);
  await app.navigateTo('Export');
  await app.tapControl(BUY_LABEL);
}

/** Taps `buttonName` and returns the path of the file that the preview's share sheet downloads. */
async function downloadExport(app, page, buttonName) {
  const downloading = page.waitForEvent('download', { timeout: 90000 });
  await app.tapControl(buttonName);
  const download = await downloading;
  const filePath = test.info().outputPath(`export${path.extname(download.suggestedFilename())}`);
  await download.saveAs(filePath);
  return filePath;
}

const listExportFiles = (page) =>
  page.evaluate(() => globalThis.tonetileDev.services.fileStore.listFiles('cache/exports'));

test('acceptance check 7: Export locked without Pro', async ({ app, page }) => {
  await app.launch();
  await app.loadJam(createFourLaneJam());

  await app.navigateTo('Export');

  await expect(app.getControl(BUY_LABEL)).toBeVisible();
  expect(await listExportFiles(page)).toEqual([]);
});

test('acceptance check 8: Stem export', async ({ app, page }) => {
  await openExportWithPro(app, updateTrack(createFourLaneJam(), 'bass', { muted: true }));
  await app.tapControl('Stems', 'radio');

  const zipPath = await downloadExport(app, page, 'Export stems');

  const outputDirectory = test.info().outputPath('stems');
  // unzip exits with an error if a CRC is wrong.
  execFileSync('unzip', ['-q', zipPath, '-d', outputDirectory], {
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const stemNames = fs.readdirSync(outputDirectory).sort();
  expect(stemNames).toEqual([
    '1 Melody - Café 4 4.wav',
    '2 Chords - Café 4 4.wav',
    '3 Bass - Café 4 4.wav',
    '4 Rhythm - Café 4 4.wav',
  ]);
  const stemPaths = stemNames.map((name) => path.join(outputDirectory, name));
  expect(new Set(stemPaths.map((stemPath) => probeAudio(stemPath).duration_ts)).size).toBe(1);
  stemPaths.forEach((stemPath, index) => {
    const onsetSeconds = index / 2;
    expect(measurePeakDb(stemPath, onsetSeconds, 0.2)).toBeGreaterThan(AUDIBLE_PEAK_DB);
    if (index > 0) {
      expect(measurePeakDb(stemPath, 0, onsetSeconds - 0.01)).toBeLessThan(SILENT_PEAK_DB);
    }
  });
});

test('a seamless mix of four bars at 120 BPM is exactly eight seconds', async ({ app, page }) => {
  await openExportWithPro(app, createFourLaneJam());
  await app.tapControl('4 times', 'radio');
  await app.tapControl('Seamless loop', 'switch');

  const wavPath = await downloadExport(app, page, 'Export mix');

  expect(probeAudio(wavPath)).toMatchObject({
    codec_name: 'pcm_s16le',
    channels: 2,
    sample_rate: '48000',
    duration_ts: 8 * 48000,
  });
});

test('a mix keeps the reverb of its last note until it has faded', async ({ app, page }) => {
  const jam = createTestJam({ bpm: 120, notes: [{ step: 15 }] });
  await openExportWithPro(app, setEffectAmount(jam, 'melody', 'reverbDelay', 1));

  const wavPath = await downloadExport(app, page, 'Export mix');

  expect(measurePeakDb(wavPath, 2.2, 0.5)).toBeGreaterThan(AUDIBLE_PEAK_DB);
  expect(measurePeakDb(wavPath, -0.05)).toBeLessThan(SILENT_PEAK_DB);
});

test('a MIDI export is a type 1 file with a track per lane', async ({ app, page }) => {
  await openExportWithPro(app, createFourLaneJam());
  await app.tapControl('MIDI file', 'radio');

  const midiPath = await downloadExport(app, page, 'Export MIDI');

  expect(parseMidi(fs.readFileSync(midiPath)).header).toMatchObject({ format: 1, numTracks: 5 });
});

test('Cancel stops a long export and leaves no file', async ({ app, page }) => {
  const jam = createTestJam({ bpm: 40, gridLength: 64, notes: [{}] });
  await openExportWithPro(app, setEffectAmount(jam, 'melody', 'reverbDelay', 1));
  await app.tapControl('Stems', 'radio');
  await app.tapControl('8 times', 'radio');
  await app.tapControl('Export stems');
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');

  await app.tapControl('Cancel');

  await expect(page.getByText('Export cancelled')).toBeVisible();
  expect(await listExportFiles(page)).toEqual([]);
});
