/**
 * Samples ship at this rate, and every context runs at it: the native engine ignores a buffer's own
 * rate.
 */
export const SAMPLE_RATE = 48000;

/** Contexts render in blocks of this many frames. */
export const RENDER_QUANTUM_FRAME_COUNT = 128;

/**
 * Voices play this many times below their output level, and the master restores it. Every signal in
 * between stays within ±1, the range of a WaveShaperNode and of the native destination.
 */
export const HEADROOM_FACTOR = 16;

/**
 * The native engine truncates a time to a frame, so a rounding error could select the previous one.
 */
const FRAME_BIAS = 0.01;

export function getFrameCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Returns the time in seconds that every engine maps to `frame`. */
export function getFrameTime(frame) {
  return frame === 0 ? 0 : (frame + FRAME_BIAS) / SAMPLE_RATE;
}

/** Rounds `frameCount` up to whole render quanta. */
export function alignToQuantum(frameCount) {
  return Math.ceil(frameCount / RENDER_QUANTUM_FRAME_COUNT) * RENDER_QUANTUM_FRAME_COUNT;
}
