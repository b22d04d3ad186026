import { screen } from '@testing-library/react-native';
import { createFakeAudioEngine } from '../../dev/audioEngine.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import { updateTrack } from '../../src/music/jam';
import { addTestNotes, createTestJam } from '../support/jams';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { readWavFile } from '../support/wavReader';

const SLICE_DELAY_MS = 5000;

/** Two bars at 120 BPM: a melody in A1 and a bass note in B1. */
function createSong() {
  return addTestNotes(createTestJam({ bpm: 120, notes: [{}] }), [{ track: 'bass' }], 8);
}

/** Returns an engine that waits SLICE_DELAY_MS after each slice of the mix. */
function createSlowEngine() {
  const engine = createFakeAudioEngine();
  const renderMix = (barCount, options) =>
    engine.renderMix(barCount, {
      ...options,
      async onSlice(slice) {
        await options.onSlice(slice);
        await new Promise((resolve) => setTimeout(resolve, SLICE_DELAY_MS));
      },
    });
  return { ...engine, renderMix };
}

async function openExportScreen({ jam = createSong(), ...services } = {}) {
  const billing = createFakeBilling({ isOwned: true });
  const app = await renderApp({ jam, services: { billing, ...services } });
  await app.navigateTo('Export');
  const { fileStore, shareSheet } = app.services;
  return {
    ...app,
    sharedItems: shareSheet.sharedItems,
    listExportFiles: () => fileStore.listFiles('cache/exports'),
    async readSharedWavSeconds() {
      const wav = readWavFile(await fileStore.readBytes(shareSheet.sharedItems.at(-1).path));
      return wav.frameCount / wav.sampleRate;
    },
  };
}

describe('the options', () => {
  test('default to the whole song', async () => {
    await openExportScreen();

    expect(screen.getByRole('radio', { name: 'Whole song' })).toBeChecked();
    expect(screen.getByText('Whole song · 0:04')).toBeOnTheScreen();
  });

  test('a new range resets the bar count to its own length', async () => {
    await openExportScreen();
    await pressControl('Increase bars');

    await pressControl('Section A1', 'radio');

    expect(screen.getByText('Section A1 · 0:02')).toBeOnTheScreen();
  });

  test('a seamless loop of repeats is exactly that long', async () => {
    const { readSharedWavSeconds } = await openExportScreen();
    await pressControl('2 times', 'radio');
    await pressControl('Seamless loop', 'switch');

    await pressControl('Export mix');

    expect(await readSharedWavSeconds()).toBe(8);
  });

  test('by default the audio runs past its bars for the tail', async () => {
    const { readSharedWavSeconds } = await openExportScreen();

    await pressControl('Export mix');

    expect(await readSharedWavSeconds()).toBeGreaterThan(4);
  });

  test('a muted lane is named for the mix, but not for stems', async () => {
    await openExportScreen({ jam: updateTrack(createSong(), 'bass', { muted: true }) });
    expect(screen.getByText(/^Bass is muted\./)).toBeOnTheScreen();

    await pressControl('Stems', 'radio');

    expect(screen.queryByText(/^Bass is muted\./)).toBeNull();
  });

  test('a mix of silent lanes cannot be exported, and the screen says why', async () => {
    await openExportScreen({ jam: updateTrack(createSong(), 'rhythm', { solo: true }) });

    expect(screen.getByRole('button', { name: 'Export mix' })).toBeDisabled();
    expect(screen.getByText(/every lane with notes is silent/)).toBeOnTheScreen();
  });

  test('a jam without notes leads back to the Grid', async () => {
    const { getRouteName } = await openExportScreen({ jam: createTestJam() });

    await pressControl('Start painting');

    expect(getRouteName()).toBe('Grid');
  });
});

describe('a running export', () => {
  async function startSlowExport() {
    const app = await openExportScreen({ audioEngine: createSlowEngine() });
    await pressControl('Export mix');
    return app;
  }

  test('shows the share of the audio that is written', async () => {
    await startSlowExport();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  test('can be cancelled, which leaves no file and says so', async () => {
    const { listExportFiles } = await startSlowExport();

    await pressControl('Cancel');
    await advanceTime(SLICE_DELAY_MS);

    expect(screen.getByText('Export cancelled')).toBeOnTheScreen();
    expect(await listExportFiles()).toEqual([]);
  });

  test('is cancelled by leaving the screen', async () => {
    const { listExportFiles, sharedItems } = await startSlowExport();

    await pressControl('Back');
    await advanceTime(SLICE_DELAY_MS * 3);

    expect(await listExportFiles()).toEqual([]);
    expect(sharedItems).toEqual([]);
  });
});

describe('the result', () => {
  test('can be shared again', async () => {
    const { sharedItems } = await openExportScreen();
    await pressControl('MIDI file', 'radio');
    await pressControl('Export MIDI');

    await pressControl('Share again');

    expect(sharedItems).toMatchObject([{ mimeType: 'audio/midi' }, { mimeType: 'audio/midi' }]);
  });

  test('leads to a new export with the same choices', async () => {
    await openExportScreen();
    await pressControl('Stems', 'radio');
    await pressControl('Export stems');

    await pressControl('New export');

    expect(screen.getByRole('radio', { name: 'Stems' })).toBeChecked();
  });

  test('says when the share sheet did not open', async () => {
    const { services } = await openExportScreen();
    services.shareSheet.failNextShare();

    await pressControl('Export mix');

    expect(screen.getByText(/^The share sheet didn't open/)).toBeOnTheScreen();
  });

  test('of a full disk says what happened and leaves no file', async () => {
    const { services, listExportFiles } = await openExportScreen();
    services.fileStore.setCapacity(50000);

    await pressControl('Export mix');

    expect(screen.getByText(/^This device may be full/)).toBeOnTheScreen();
    expect(await listExportFiles()).toEqual([]);
  });
});
