import { getFrameTime, SAMPLE_RATE } from '../audioFormat';
import { getSegmentPosition } from './segments';
import { getEnvelopeLevel, getFades, getStopFrame } from './voice';

// In these functions the context's first frame is `originFrame` of the voice's timeline. A voice
// that started before it resumes there.

/** Schedules the fades of `voice` that are in progress at `fromFrame` or begin later. */
export function scheduleFades(envelope, voice, fromFrame, originFrame = 0) {
  for (const fade of getFades(voice).filter(({ endFrame }) => endFrame > fromFrame)) {
    const startFrame = Math.max(fade.startFrame, fromFrame);
    const startTime = getFrameTime(startFrame - originFrame);
    envelope.gain.setValueAtTime(getEnvelopeLevel(voice, startFrame), startTime);
    envelope.gain.setTargetAtTime(0, startTime, fade.timeConstantFrames / SAMPLE_RATE);
  }
}

/**
 * Schedules the level and the fades of `voice` on the GainNode `envelope`, which others may share.
 */
export function scheduleEnvelope(envelope, voice, originFrame) {
  const firstFrame = Math.max(voice.startFrame, originFrame);
  // An event applies from the frame after its biased time, so the level is set one frame early.
  const levelTime = getFrameTime(Math.max(firstFrame - originFrame - 1, 0));
  envelope.gain.setValueAtTime(getEnvelopeLevel(voice, firstFrame), levelTime);
  scheduleFades(envelope, voice, firstFrame, originFrame);
}

/** Returns a started source that plays `segment` into `envelope`. */
export function startSegment(nodes, segment, envelope, originFrame = 0) {
  const firstFrame = Math.max(segment.startFrame, originFrame);
  const source = nodes.createSource(segment.buffer, segment);
  source.connect(envelope);
  source.start(
    getFrameTime(firstFrame - originFrame),
    getFrameTime(getSegmentPosition(segment, firstFrame))
  );
  return source;
}

/** Sets or moves the stop time of `source`. Disconnecting a native source instead would leak it. */
export function scheduleStop(source, segment, voice, originFrame = 0) {
  const stopFrame = Math.min(segment.endFrame, getStopFrame(voice));
  source.stop(getFrameTime(stopFrame - originFrame));
}
