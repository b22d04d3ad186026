import { TRACK_LABELS } from '../../constants/labels';
import { TRACKS } from '../../constants/music';
import { encodeWavFrames, encodeWavHeader } from '../../formats/wavFile';
import { createWavZipEncoder } from '../../formats/wavZip';
import { getSafeFileName } from '../../utils/fileNames';
import { createPacer } from './createPacer';
import { createProgressMeter } from './createProgressMeter';

const CHUNK_FRAME_COUNT = 16384;

/**
 * Returns an `onSlice` for the audio engine that streams `fileCount` WAV files to `output`,
 * { startFile(track), write(bytes), endFile() }. It encodes in chunks and yields to the event loop
 * between them, so that progress is drawn and Cancel responds.
 */
function createSliceHandler(output, fileCount, { clock, signal, onProgress }) {
  const meter = createProgressMeter(fileCount);
  const yieldWhenDue = createPacer({ clock, signal });
  const reportProgress = () => onProgress(meter.getSnapshot());
  let fileIndex = 0;

  return async function handleSlice({ track, channels, startFrame, totalFrameCount, sampleRate }) {
    const sliceFrameCount = channels[0].length;
    if (startFrame === 0) {
      await output.startFile(track);
      await output.write(encodeWavHeader({ frameCount: totalFrameCount, sampleRate }));
    }
    for (let offset = 0; offset < sliceFrameCount; offset += CHUNK_FRAME_COUNT) {
      await yieldWhenDue(reportProgress);
      const [left, right] = channels.map((samples) =>
        samples.subarray(offset, offset + CHUNK_FRAME_COUNT)
      );
      await output.write(encodeWavFrames(left, right));
      meter.addSamples(left, { fileIndex, startFrame: startFrame + offset, totalFrameCount });
    }
    if (startFrame + sliceFrameCount === totalFrameCount) {
      await output.endFile();
      fileIndex += 1;
    }
    reportProgress();
  };
}

/** Renders the mix of `request` and passes it to `job.write` as one WAV file. */
export async function writeMix({ jam, sectionIds, barCount, isSeamless }, job) {
  const output = { startFile() {}, write: job.write, endFile() {} };
  const onSlice = createSliceHandler(output, 1, job);
  const { audioEngine, signal } = job;
  await audioEngine.renderMix(barCount, { jam, sectionIds, isSeamless, signal, onSlice });
}

/** Returns a name such as "1 Melody - Night Bus.wav", which sorts in the order of the lanes. */
function getStemFileName(jam, track) {
  const position = TRACKS.indexOf(track) + 1;
  return `${position} ${TRACK_LABELS[track]} - ${getSafeFileName(jam.name, 'wav')}`;
}

/** Renders the stems of `request` and passes them to `job.write` as a zip of four WAV files. */
export async function writeStems({ jam, sectionIds, barCount, isSeamless }, job) {
  const { audioEngine, clock, signal, write } = job;
  const zip = createWavZipEncoder(new Date(clock.getEpochMs()));

  async function writeChunks(chunks) {
    for (const chunk of chunks) {
      await write(chunk);
    }
  }

  const output = {
    startFile: (track) => writeChunks(zip.startEntry(getStemFileName(jam, track))),
    write: (bytes) => writeChunks(zip.appendBytes(bytes)),
    endFile: () => writeChunks(zip.endEntry()),
  };
  const onSlice = createSliceHandler(output, TRACKS.length, job);
  await audioEngine.renderStems(barCount, { jam, sectionIds, isSeamless, signal, onSlice });
  await writeChunks(zip.endArchive());
}
