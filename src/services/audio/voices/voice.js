import { SEMITONES_PER_OCTAVE } from '../../../constants/music';
import { getFrameCount, HEADROOM_FACTOR } from '../audioFormat';
import { createSampleSegments } from './segments';

/** The balance between the lanes. Samples are loudness-matched only within a lane. */
const LANE_LEVELS = { melody: 0.68, chords: 0.42, bass: 0.62, rhythm: 0.72 };
const MAX_VELOCITY = 127;

/** A fade is exponential. After this many time constants it is at -70 dB and its sources stop. */
const FADE_TIME_CONSTANT_COUNT = 8;

/** A cut ends a stolen, choked or stopped voice as fast as is possible without a click. */
const CUT_FRAME_COUNT = getFrameCount(0.03);
const MIN_RELEASE_FRAME_COUNT = CUT_FRAME_COUNT;

function getNearestSample(samples, pitch) {
  const getDistance = (sample) => Math.abs(sample.rootPitch - pitch);
  return samples.reduce((nearest, sample) =>
    getDistance(sample) < getDistance(nearest) ? sample : nearest
  );
}

function createPitchedSegments(sound, pitch, startFrame) {
  const sample = getNearestSample(sound.samples, pitch);
  // An AudioParam holds a float32. Positions computed from the same value match the engine's.
  const playbackRate = Math.fround(2 ** ((pitch - sample.rootPitch) / SEMITONES_PER_OCTAVE));
  return createSampleSegments(sample, playbackRate, startFrame);
}

/**
 * Returns the frame at which a note that ends at `endFrame` is released. A drum plays to its end.
 */
export function getReleaseFrame({ track, startFrame }, endFrame) {
  return track === 'rhythm' ? Infinity : Math.max(endFrame, startFrame);
}

/**
 * Returns one note as plain data: the `segments` of its tones (three for a chord), which share an
 * envelope. It holds `level`, fades slowly from `releaseFrame`, and fades quickly from `cutFrame`.
 */
export function createVoice(sound, { track, row, pitches, velocity, startFrame, endFrame }) {
  const segments =
    track === 'rhythm'
      ? createSampleSegments(sound.samples[row], 1, startFrame)
      : pitches.flatMap((pitch) => createPitchedSegments(sound, pitch, startFrame));
  return {
    track,
    row,
    segments,
    toneCount: pitches.length,
    level: ((velocity / MAX_VELOCITY) ** 2 * LANE_LEVELS[track]) / HEADROOM_FACTOR,
    startFrame,
    sampleEndFrame: Math.max(...segments.map((segment) => segment.endFrame)),
    releaseFrame: getReleaseFrame({ track, startFrame }, endFrame),
    releaseFrameCount: Math.max(getFrameCount(sound.releaseSeconds), MIN_RELEASE_FRAME_COUNT),
    cutFrame: Infinity,
  };
}

/** Returns the frame from which `voice` is silent. A voice that never sounds stops at its start. */
export function getStopFrame(voice) {
  if (voice.cutFrame <= voice.startFrame) {
    return voice.startFrame;
  }
  return Math.min(
    voice.sampleEndFrame,
    voice.releaseFrame + voice.releaseFrameCount,
    voice.cutFrame + CUT_FRAME_COUNT
  );
}

/** Returns the fades of `voice` in order: { startFrame, endFrame, timeConstantFrames }. */
export function getFades(voice) {
  const stopFrame = getStopFrame(voice);
  const createFade = (startFrame, endFrame, frameCount) => ({
    startFrame,
    endFrame,
    timeConstantFrames: frameCount / FADE_TIME_CONSTANT_COUNT,
  });
  return [
    createFade(voice.releaseFrame, Math.min(voice.cutFrame, stopFrame), voice.releaseFrameCount),
    createFade(voice.cutFrame, stopFrame, CUT_FRAME_COUNT),
  ].filter((fade) => fade.startFrame < fade.endFrame);
}

/** Returns the level of the envelope of `voice` at `frame`. */
export function getEnvelopeLevel(voice, frame) {
  return getFades(voice).reduce((level, fade) => {
    const elapsedFrameCount = Math.max(Math.min(frame, fade.endFrame) - fade.startFrame, 0);
    return level * Math.exp(-elapsedFrameCount / fade.timeConstantFrames);
  }, voice.level);
}

/** Returns the segments of `voice` that sound from `startFrame` up to `endFrame`. */
export function getSoundingSegments(voice, startFrame, endFrame = Infinity) {
  const lastFrame = Math.min(getStopFrame(voice), endFrame);
  return voice.segments.filter(
    (segment) => Math.max(segment.startFrame, startFrame) < Math.min(segment.endFrame, lastFrame)
  );
}

/** Orders voices by start. The row breaks ties, so that stealing does not depend on call order. */
export function compareVoices(first, second) {
  return first.startFrame - second.startFrame || first.row - second.row;
}
