import { getFrameTime, SAMPLE_RATE } from '../audioFormat';
import { getEnvelopeLevel, getFades, getSamplePosition, getStopFrame } from './voice';

function scheduleFades(gainParam, fades, originFrame) {
  for (const { startFrame, timeConstantFrames } of fades) {
    const startTime = getFrameTime(Math.max(startFrame - originFrame, 0));
    gainParam.setTargetAtTime(0, startTime, timeConstantFrames / SAMPLE_RATE);
  }
}

function scheduleStop(sources, voice, originFrame) {
  const stopFrame = getStopFrame(voice);
  if (stopFrame !== Infinity) {
    sources.forEach((source) => source.stop(getFrameTime(stopFrame - originFrame)));
  }
}

/**
 * Plays `voice` through the GainNode `envelope` and returns its source nodes. The context's first
 * frame is `originFrame` of the voice's timeline; a voice that started earlier resumes there.
 */
export function scheduleVoice(nodes, voice, envelope, originFrame = 0) {
  const firstFrame = Math.max(voice.startFrame, originFrame);
  const levelTime = getFrameTime(Math.max(firstFrame - originFrame - 1, 0));
  envelope.gain.setValueAtTime(getEnvelopeLevel(voice, firstFrame), levelTime);
  const remainingFades = getFades(voice).filter((fade) => fade.endFrame > firstFrame);
  scheduleFades(envelope.gain, remainingFades, originFrame);

  const sources = [];
  for (const tone of voice.tones) {
    const { buffer, loop } = tone.sample;
    const position = getSamplePosition(tone, firstFrame - voice.startFrame);
    if (position < buffer.length) {
      const source = nodes.createSource(buffer, { playbackRate: tone.playbackRate, loop });
      source.connect(envelope);
      source.start(getFrameTime(firstFrame - originFrame), getFrameTime(position));
      sources.push(source);
    }
  }
  scheduleStop(sources, voice, originFrame);
  return sources;
}

/** Replaces the fades from `fromFrame` on, and the stop time, of a scheduled live voice. */
export function rescheduleVoiceEnd({ voice, envelope, sources }, fromFrame) {
  envelope.gain.cancelScheduledValues(fromFrame / SAMPLE_RATE);
  const changedFades = getFades(voice).filter((fade) => fade.startFrame >= fromFrame);
  scheduleFades(envelope.gain, changedFades, 0);
  scheduleStop(sources, voice, 0);
}
