import { act, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import fs from 'node:fs';
import { setTimeout as waitRealTime } from 'node:timers/promises';
import * as audioApi from 'node-web-audio-api';
import { SAMPLE_BANKS } from '../../assets/sounds/sampleBanks';
import { createFakeAudioEngine } from '../../dev/audioEngine.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import { TRACKS } from '../../src/constants/music';
import { SAMPLE_RATE } from '../../src/services/audio/audioFormat';
import { createAudioEngine } from '../../src/services/audio/createAudioEngine';
import { createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { getPeakLevel, readWavFile } from '../support/wavReader';

const POLL_INTERVAL_MS = 10;
const MIN_AUDIBLE_LEVEL = 0.01;

function decodeAsset(assetPath) {
  const context = new audioApi.OfflineAudioContext(1, 1, SAMPLE_RATE);
  return context.decodeAudioData(Uint8Array.from(fs.readFileSync(assetPath)).buffer);
}

/** Returns an engine that renders stems from the bundled sounds, and opens no audio device. */
function createRenderingEngine() {
  const { renderStems } = createAudioEngine({
    audioApi,
    audioSession: { subscribeToInterruptions() {} },
    decodeAsset,
    sampleBanks: SAMPLE_BANKS,
  });
  return { ...createFakeAudioEngine(), renderStems };
}

/** Rendering runs on native threads in real time, while the app runs on fake timers. */
async function waitForExportEnd() {
  while (screen.queryByRole('progressbar')) {
    await act(() => waitRealTime(POLL_INTERVAL_MS));
    await advanceTime(POLL_INTERVAL_MS);
  }
}

test('acceptance check 8: Stem export', async () => {
  const notes = TRACKS.map((track, index) => ({ track, step: index * 4 }));
  const { services } = await renderApp({
    jam: createTestJam({ bpm: 120, notes }),
    services: {
      audioEngine: createRenderingEngine(),
      billing: createFakeBilling({ isOwned: true }),
    },
  });
  await pressControl('Share');
  await pressControl('Export');
  await pressControl('Stems', 'radio');

  await pressControl('Export stems');
  await waitForExportEnd();

  const { sharedItems } = services.shareSheet;
  expect(sharedItems).toMatchObject([{ mimeType: 'application/zip' }]);
  const archive = unzipSync(await services.fileStore.readBytes(sharedItems[0].path));
  const stems = Object.values(archive).map(readWavFile);
  expect(stems).toHaveLength(4);
  expect(new Set(stems.map((stem) => stem.frameCount)).size).toBe(1);
  stems.forEach(({ left }, index) => {
    const onsetFrame = (index * SAMPLE_RATE) / 2;
    expect(getPeakLevel(left.subarray(0, onsetFrame))).toBe(0);
    expect(getPeakLevel(left.subarray(onsetFrame))).toBeGreaterThan(MIN_AUDIBLE_LEVEL);
  });
});
