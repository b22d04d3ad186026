import { alignToQuantum, RENDER_QUANTUM_FRAME_COUNT } from '../audioFormat';

/**
 * A segment is what one source node plays: { buffer, loop, playbackRate, startFrame, endFrame }
 * and `startPosition`, the fractional frame of `buffer` that it reads first.
 */

/**
 * Returns the segments of `sample` played from `startFrame`. A looping native source that starts
 * before loopStart jumps into the loop and skips the attack. So one source plays the sample once,
 * and a looping one takes over on a quantum boundary just before the end of the loop.
 */
export function createSampleSegments({ buffer, loop }, playbackRate, startFrame) {
  const firstPass = { buffer, loop: null, playbackRate, startFrame, startPosition: 0 };
  if (!loop) {
    return [{ ...firstPass, endFrame: startFrame + Math.ceil(buffer.length / playbackRate) }];
  }
  const loopEndFrame = startFrame + loop.endFrame / playbackRate;
  const spliceFrame = alignToQuantum(loopEndFrame - 2 * RENDER_QUANTUM_FRAME_COUNT);
  return [
    { ...firstPass, endFrame: spliceFrame },
    {
      ...firstPass,
      loop,
      startFrame: spliceFrame,
      endFrame: Infinity,
      startPosition: (spliceFrame - startFrame) * playbackRate,
    },
  ];
}

/** Returns the fractional frame of its buffer that `segment` reads at `frame`. */
export function getSegmentPosition({ loop, playbackRate, startFrame, startPosition }, frame) {
  const position = startPosition + (frame - startFrame) * playbackRate;
  if (!loop) {
    return position;
  }
  return loop.startFrame + ((position - loop.startFrame) % (loop.endFrame - loop.startFrame));
}
