import { getFrameCount, SAMPLE_RATE } from './blocks/signals.js';

/**
 * Loop points are multiples of 1/128 s, which floating point holds exactly. The phone's engine
 * truncates seconds × sample rate, so any other value can lose a frame and click.
 */
const GRID_FRAME_COUNT = SAMPLE_RATE / 128;
const MAX_GRID_INDEX = 256;
const MAX_TUNING_ERROR_CENTS = 1;
const CROSSFADE_FRAME_COUNT = getFrameCount(0.05);

/** The loop's first frames follow its end, for engines that interpolate past the loop point. */
const GUARD_FRAME_COUNT = 64;

/**
 * Returns { startFrame, endFrame, frameCount } for a loop that starts a crossfade after
 * `settleSeconds`. Its length is the one nearest `seconds` that fits whole cycles of `frequency`.
 */
export function planLoop({ settleSeconds, seconds }, frequency) {
  const isInTune = (frameCount) => {
    const cycleCount = (frameCount * frequency) / SAMPLE_RATE;
    const cents = 1200 * Math.log2(Math.round(cycleCount) / cycleCount);
    return Math.abs(cents) <= MAX_TUNING_ERROR_CENTS;
  };
  const getDistance = (frameCount) => Math.abs(frameCount - getFrameCount(seconds));
  const [loopFrameCount] = Array.from(
    { length: MAX_GRID_INDEX },
    (_, index) => (index + 1) * GRID_FRAME_COUNT
  )
    .filter(isInTune)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const minStartFrame = getFrameCount(settleSeconds) + CROSSFADE_FRAME_COUNT;
  const startFrame = Math.ceil(minStartFrame / GRID_FRAME_COUNT) * GRID_FRAME_COUNT;
  const endFrame = startFrame + loopFrameCount;
  return { startFrame, endFrame, frameCount: endFrame + GUARD_FRAME_COUNT };
}

/** Returns the frequency nearest `hz` that completes whole cycles, at least one, in `loop`. */
export function snapToLoop(hz, { startFrame, endFrame }) {
  const loopHz = SAMPLE_RATE / (endFrame - startFrame);
  return Math.max(1, Math.round(hz / loopHz)) * loopHz;
}

/**
 * Fades the loop's end into the frames that precede its start. Every source already repeats with
 * the loop, so the two are in phase and the fade only removes what is left of the attack.
 */
export function closeLoop(signal, { startFrame, endFrame }) {
  const fadeStartFrame = endFrame - CROSSFADE_FRAME_COUNT;
  return signal.map((value, frame) => {
    if (frame < fadeStartFrame) {
      return value;
    }
    const progress = Math.min(1, (frame - fadeStartFrame) / CROSSFADE_FRAME_COUNT);
    return value + (signal[frame - (endFrame - startFrame)] - value) * progress;
  });
}
