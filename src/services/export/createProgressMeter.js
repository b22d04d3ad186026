export const WAVEFORM_BAR_COUNT = 48;

// Enough for a stable level, at a cost that does not grow with the length of the export.
const SAMPLES_PER_BAR = 1024;

/**
 * Measures the progress and the waveforms of `fileCount` audio files of equal length, written one
 * after the other. A waveform has one RMS level per bar reached so far.
 */
export function createProgressMeter(fileCount) {
  const barsByFile = Array.from({ length: fileCount }, () => []);
  let progress = 0;

  return {
    /** Adds the `samples` of one channel, which start at `startFrame` of the file `fileIndex`. */
    addSamples(samples, { fileIndex, startFrame, totalFrameCount }) {
      const framesPerBar = totalFrameCount / WAVEFORM_BAR_COUNT;
      const stride = Math.ceil(framesPerBar / SAMPLES_PER_BAR);
      const bars = barsByFile[fileIndex];
      for (let index = 0; index < samples.length; index += stride) {
        const barIndex = Math.floor((startFrame + index) / framesPerBar);
        const bar = (bars[barIndex] ??= { energy: 0, sampleCount: 0 });
        bar.energy += samples[index] ** 2;
        bar.sampleCount += 1;
      }
      progress = (fileIndex + (startFrame + samples.length) / totalFrameCount) / fileCount;
    },

    getSnapshot: () => ({
      progress,
      waveforms: barsByFile.map((bars) =>
        Array.from(bars, (bar) => (bar ? Math.sqrt(bar.energy / bar.sampleCount) : 0))
      ),
    }),
  };
}
