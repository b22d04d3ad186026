import { unzipSync } from 'fflate';
import { TRACKS } from '../../../src/constants/music';
import { encodeMidiFile } from '../../../src/formats/midiFile';
import { WAVEFORM_BAR_COUNT } from '../../../src/services/export/createProgressMeter';
import { createTestJam } from '../../support/jams';
import { readWavFile } from '../../support/wavReader';
import { createRequest, createTestExporter } from './createTestExporter';

const FRAME_COUNT = 60001;
const SLICE_FRAME_COUNT = 40000;

/** Returns an engine whose 16-bit sample values are `getValue(frame, trackIndex)`, negated right. */
function createSignalEngine(getValue) {
  async function renderTracks(tracks, onSlice) {
    for (const [trackIndex, track] of tracks.entries()) {
      const samples = Float32Array.from(
        { length: FRAME_COUNT },
        (_, frame) => getValue(frame, trackIndex) / 32768
      );
      for (let startFrame = 0; startFrame < FRAME_COUNT; startFrame += SLICE_FRAME_COUNT) {
        const left = samples.slice(startFrame, startFrame + SLICE_FRAME_COUNT);
        const channels = [left, left.map((sample) => -sample)];
        await onSlice({
          track,
          channels,
          startFrame,
          totalFrameCount: FRAME_COUNT,
          sampleRate: 48000,
        });
      }
    }
  }
  return {
    renderMix: (_barCount, { onSlice }) => renderTracks([null], onSlice),
    renderStems: (_barCount, { onSlice }) => renderTracks(TRACKS, onSlice),
  };
}

test.each([
  ['mix', 'cache/exports/Test jam.wav', 'audio/wav'],
  ['stems', 'cache/exports/Test jam.zip', 'application/zip'],
  ['midi', 'cache/exports/Test jam.mid', 'audio/midi'],
])('the format %s is shared as %s', async (format, path, mimeType) => {
  const { exportJam, shareSheet } = createTestExporter();

  await exportJam({ format });

  expect(shareSheet.sharedItems).toMatchObject([{ path, mimeType }]);
});

test('the mix holds every rendered frame once, across slices and chunks', async () => {
  const getValue = (frame) => frame % 30011;
  const exporter = createTestExporter({ audioEngine: createSignalEngine(getValue) });

  await exporter.exportJam();

  const { left, right, frameCount } = readWavFile(await exporter.readSharedFile());
  expect(frameCount).toBe(FRAME_COUNT);
  expect(left.findIndex((value, frame) => value !== getValue(frame))).toBe(-1);
  expect(right.findIndex((value, frame) => value !== -getValue(frame))).toBe(-1);
});

test('each stem holds its own lane, under a name that sorts in lane order', async () => {
  const audioEngine = createSignalEngine((_frame, trackIndex) => trackIndex + 1);
  const exporter = createTestExporter({ audioEngine });

  await exporter.exportJam({ format: 'stems' });

  const entries = Object.entries(unzipSync(await exporter.readSharedFile()));
  expect(entries.map(([name, bytes]) => [name, readWavFile(bytes).left.at(-1)])).toEqual([
    ['1 Melody - Test jam.wav', 1],
    ['2 Chords - Test jam.wav', 2],
    ['3 Bass - Test jam.wav', 3],
    ['4 Rhythm - Test jam.wav', 4],
  ]);
});

test('the MIDI file covers the requested sections and bar count', async () => {
  const exporter = createTestExporter();
  const { jam } = createRequest();

  await exporter.exportJam({ format: 'midi', jam, sectionIds: [0, 1], barCount: 2.5 });

  expect(await exporter.readSharedFile()).toEqual(encodeMidiFile(jam, 2.5, [0, 1]));
});

test('a jam name with path separators stays inside the export directory', async () => {
  const { exportJam, fileStore } = createTestExporter();

  await exportJam({ jam: createTestJam({ name: '../AC/DC: live?', notes: [{}] }) });

  expect(fileStore.getPaths()).toEqual(['cache/exports/AC DC live.wav']);
});

test('the result reports the size of the file', async () => {
  const exporter = createTestExporter();

  await exporter.exportJam({ format: 'stems' });

  expect(exporter.getState().file.byteCount).toBe((await exporter.readSharedFile()).length);
});

test('progress is the fraction of all frames written', async () => {
  const { exportJam, store } = createTestExporter({ clock: { getMonotonicMs: () => 0 } });
  const progressValues = new Set();
  store.subscribe(({ progress }) => progressValues.add(progress));

  await exportJam({ barCount: 4, isSeamless: true });

  expect([...progressValues]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('the waveform follows the level of the rendered audio', async () => {
  const audioEngine = createSignalEngine((frame) => (frame < FRAME_COUNT / 2 ? 16384 : 0));
  const { exportJam, getState } = createTestExporter({ audioEngine });

  await exportJam();

  const halfBarCount = WAVEFORM_BAR_COUNT / 2;
  expect(getState().waveforms).toEqual([
    [...Array(halfBarCount).fill(0.5), ...Array(halfBarCount).fill(0)],
  ]);
});

test('encoding a long slice lets timers run before it ends', async () => {
  let timeMs = 0;
  const clock = { getMonotonicMs: () => (timeMs += 20) };
  const exporter = createTestExporter({ clock, audioEngine: createSignalEngine(() => 0) });
  const progressAtTimer = new Promise((resolve) => {
    setTimeout(() => resolve(exporter.getState().progress), 0);
  });

  await exporter.exportJam();

  expect(await progressAtTimer).toBeLessThan(SLICE_FRAME_COUNT / FRAME_COUNT);
});

describe('clean-up', () => {
  test('start deletes old exports and nothing else', async () => {
    const { fileStore, getState } = createTestExporter();
    await fileStore.writeFile('cache/exports/Old.wav', 'audio');
    await fileStore.writeFile('jams/kept.json', '{}');

    await getState().start();

    expect(fileStore.getPaths()).toEqual(['jams/kept.json']);
  });

  test('a new export deletes the previous file', async () => {
    const { exportJam, fileStore } = createTestExporter();
    await exportJam({ format: 'mix' });

    await exportJam({ format: 'midi' });

    expect(fileStore.getPaths()).toEqual(['cache/exports/Test jam.mid']);
  });
});
