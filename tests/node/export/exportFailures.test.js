import { updateTrack } from '../../../src/music/jam';
import { createRequest, createTestExporter } from './createTestExporter';

const FORMATS = ['mix', 'stems', 'midi'];

/** Calls `action` once, when the export is part way through. */
function runMidway(store, action) {
  const unsubscribe = store.subscribe(({ progress }) => {
    if (progress > 0.3) {
      unsubscribe();
      action();
    }
  });
}

function expectNoOutput({ fileStore, shareSheet, keepAwake }) {
  expect(fileStore.getPaths()).toEqual([]);
  expect(shareSheet.sharedItems).toEqual([]);
  expect(keepAwake.activeTags.size).toBe(0);
}

test.each(FORMATS)('without Pro the service refuses the format %s', async (format) => {
  const exporter = createTestExporter({ isPro: false });

  await exporter.exportJam({ format });

  expect(exporter.getState()).toMatchObject({ status: 'failed', failureReason: 'proRequired' });
  expectNoOutput(exporter);
});

test.each(FORMATS)('a full disk leaves no partial file of the format %s', async (format) => {
  const exporter = createTestExporter();
  exporter.fileStore.setCapacity(format === 'midi' ? 20 : 100000);

  await exporter.exportJam({ format });

  expect(exporter.getState()).toMatchObject({ status: 'failed', failureReason: 'storage' });
  expectNoOutput(exporter);
});

test('a render failure after the first slice leaves no partial file', async () => {
  async function renderMix(_barCount, { onSlice }) {
    const channels = [new Float32Array(10), new Float32Array(10)];
    await onSlice({ track: null, channels, startFrame: 0, totalFrameCount: 20, sampleRate: 8000 });
    throw new Error('The offline context failed');
  }
  const exporter = createTestExporter({ audioEngine: { renderMix } });

  await exporter.exportJam();

  expect(exporter.getState()).toMatchObject({ status: 'failed', failureReason: 'render' });
  expectNoOutput(exporter);
});

test('a failed export closes its stream', async () => {
  const { exportJam, fileStore } = createTestExporter();
  const stream = { write: jest.fn().mockRejectedValue(new Error('ENOSPC')), close: jest.fn() };
  fileStore.openWriteStream = async () => stream;

  await exportJam();

  expect(stream.close).toHaveBeenCalledTimes(1);
});

test('an export succeeds after a failed one', async () => {
  const { exportJam, fileStore, getState } = createTestExporter();
  fileStore.setCapacity(0);
  await exportJam();
  fileStore.setCapacity(Infinity);

  await exportJam();

  expect(getState()).toMatchObject({ status: 'done', failureReason: null });
});

test.each(['mix', 'stems'])('a cancel leaves no partial file of the format %s', async (format) => {
  const exporter = createTestExporter();
  runMidway(exporter.store, exporter.getState().cancel);

  await exporter.exportJam({ format });

  expect(exporter.getState().status).toBe('cancelled');
  expectNoOutput(exporter);
});

test('a reset during an export cancels it and ends idle', async () => {
  const exporter = createTestExporter();
  runMidway(exporter.store, exporter.getState().reset);

  await exporter.exportJam();

  expect(exporter.getState().status).toBe('idle');
  expectNoOutput(exporter);
});

test('the screen stays awake for the duration of the export', async () => {
  const { exportJam, keepAwake, store } = createTestExporter();
  let tagCountMidway = 0;
  runMidway(store, () => (tagCountMidway = keepAwake.activeTags.size));

  await exportJam();

  expect([tagCountMidway, keepAwake.activeTags.size]).toEqual([1, 0]);
});

test('a second export is ignored while one runs', async () => {
  const { exportJam, shareSheet } = createTestExporter();

  await Promise.all([exportJam({ format: 'mix' }), exportJam({ format: 'midi' })]);

  expect(shareSheet.sharedItems).toMatchObject([{ mimeType: 'audio/wav' }]);
});

test('a share sheet failure keeps the finished file', async () => {
  const { exportJam, fileStore, getState, shareSheet } = createTestExporter();
  shareSheet.failNextShare();

  await exportJam();

  expect(getState()).toMatchObject({ status: 'done', hasShareFailed: true });
  expect(fileStore.getPaths()).toHaveLength(1);
});

test.each([
  ['mix', 'failed'],
  ['midi', 'failed'],
  ['stems', 'done'],
])('with the only lane muted, the format %s ends as %s', async (format, expectedStatus) => {
  const { exportJam, getState } = createTestExporter();
  const jam = updateTrack(createRequest().jam, 'melody', { muted: true });

  await exportJam({ format, jam });

  expect(getState().status).toBe(expectedStatus);
});

test.each([0, 1.25, 256.5, NaN])('the barCount %s is rejected', async (barCount) => {
  const { exportJam } = createTestExporter();

  await expect(exportJam({ barCount })).rejects.toThrow(`received ${barCount}`);
});
