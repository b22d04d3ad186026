import { createDecay } from './blocks/envelopes.js';
import { createSignal, getFrameCount, getRms } from './blocks/signals.js';

const BAR_COUNT = 24;
const NOTE_SECONDS = 1.2;
const PAD_BAR_COUNT = 3;
const PAD_SECONDS = 0.21;

/** Bar heights follow perceived loudness, which grows as amplitude to about this power. */
const LOUDNESS_EXPONENT = 0.6;

function measureBars(signal, barCount) {
  const barFrameCount = Math.floor(signal.length / barCount);
  return Array.from({ length: barCount }, (_, bar) =>
    getRms(signal.subarray(bar * barFrameCount, (bar + 1) * barFrameCount))
  );
}

function normalizeBars(levels) {
  const maxLevel = Math.max(...levels);
  return levels.map((level) => Number(((level / maxLevel) ** LOUDNESS_EXPONENT).toFixed(2)));
}

function readFrame({ signal, loop }, frame) {
  if (loop && frame >= loop.endFrame) {
    const loopFrameCount = loop.endFrame - loop.startFrame;
    return signal[loop.startFrame + ((frame - loop.startFrame) % loopFrameCount)];
  }
  return signal[frame] ?? 0;
}

/** Returns the bar heights of one note of `sample`, held and then released. */
export function getNoteWaveform(sample, releaseSeconds) {
  const holdSeconds = NOTE_SECONDS - releaseSeconds;
  const getReleaseLevel = createDecay(1, releaseSeconds);
  const note = createSignal(
    getFrameCount(NOTE_SECONDS),
    (time, frame) => readFrame(sample, frame) * getReleaseLevel(Math.max(0, time - holdSeconds))
  );
  return normalizeBars(measureBars(note, BAR_COUNT));
}

/** Returns the bar heights of a kit's pads, played in turn. */
export function getKitWaveform(samples) {
  const levels = samples.flatMap((sample) => {
    const hit = createSignal(getFrameCount(PAD_SECONDS), (_, frame) => readFrame(sample, frame));
    return measureBars(hit, PAD_BAR_COUNT);
  });
  return normalizeBars(levels);
}
