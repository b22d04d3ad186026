import { SEMITONES_PER_OCTAVE } from '../../../constants/music';
import { getFrameCount, HEADROOM_FACTOR } from '../audioFormat';

/** The balance between the lanes. Samples are loudness-matched only within a lane. */
const LANE_LEVELS = { melody: 0.8, chords: 0.45, bass: 0.9, rhythm: 1 };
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

function createPitchedTone(sound, pitch) {
  const sample = getNearestSample(sound.samples, pitch);
  // An AudioParam holds a float32. Positions computed from the same value match the engine's.
  const playbackRate = Math.fround(2 ** ((pitch - sample.rootPitch) / SEMITONES_PER_OCTAVE));
  return { sample, playbackRate };
}

function getToneFrameCount({ sample, playbackRate }) {
  return sample.loop ? Infinity : Math.ceil(sample.buffer.length / playbackRate);
}

/** Returns the frame at which a note that ends at `endFrame` is released. A drum plays to its end. */
export function getReleaseFrame({ track, startFrame }, endFrame) {
  return track === 'rhythm' ? Infinity : Math.max(endFrame, startFrame);
}

/**
 * Returns one note as plain data: `tones` (three for a chord) that share an envelope. The envelope
 * holds `level` from `startFrame`, fades slowly from `releaseFrame`, and quickly from `cutFrame`.
 */
export function createVoice(sound, { track, row, pitches, velocity, startFrame, endFrame }) {
  const tones =
    track === 'rhythm'
      ? [{ sample: sound.samples[row], playbackRate: 1 }]
      : pitches.map((pitch) => createPitchedTone(sound, pitch));
  return {
    track,
    row,
    tones,
    level: ((velocity / MAX_VELOCITY) ** 2 * LANE_LEVELS[track]) / HEADROOM_FACTOR,
    startFrame,
    sampleEndFrame: startFrame + Math.max(...tones.map(getToneFrameCount)),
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

/** Returns the fractional frame of its sample that `tone` reads `elapsedFrameCount` after it starts. */
export function getSamplePosition({ sample: { loop }, playbackRate }, elapsedFrameCount) {
  const position = elapsedFrameCount * playbackRate;
  if (!loop || position < loop.endFrame) {
    return position;
  }
  return loop.startFrame + ((position - loop.startFrame) % (loop.endFrame - loop.startFrame));
}

/** Orders voices by start. The row breaks ties, so that stealing does not depend on call order. */
export function compareVoices(first, second) {
  return first.startFrame - second.startFrame || first.row - second.row;
}
