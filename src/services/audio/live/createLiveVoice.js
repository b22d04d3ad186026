import { alignToQuantum, SAMPLE_RATE } from '../audioFormat';
import { scheduleFades, scheduleStop, startSegment } from '../voices/scheduleVoice';
import { getSoundingSegments, getStopFrame } from '../voices/voice';

/** Upper bounds of the native commands that each operation takes. */
const ENVELOPE_COMMAND_COUNT = 6;
const SOURCE_COMMAND_COUNT = 10;

/** A fade that has begun stays as it is. Any other begins no earlier than `changeFrame`. */
function resolveFadeFrame(scheduledFrame, requestedFrame, changeFrame) {
  return scheduledFrame < changeFrame ? scheduledFrame : Math.max(requestedFrame, changeFrame);
}

/**
 * Returns `voice` with its segments starting no earlier than `changeFrame`, if it loops. A source
 * that starts late would be out of phase with the looping source that takes over, and click.
 */
function delayLateSegments(voice, changeFrame) {
  if (voice.startFrame >= changeFrame || !voice.segments.some((segment) => segment.loop)) {
    return { ...voice };
  }
  const delayFrameCount = alignToQuantum(changeFrame - voice.startFrame);
  const segments = voice.segments.map((segment) => ({
    ...segment,
    startFrame: segment.startFrame + delayFrameCount,
    endFrame: segment.endFrame + delayFrameCount,
  }));
  return { ...voice, segments };
}

/**
 * The nodes that play `voice` into `destination` on a live context. Change the voice's
 * `releaseFrame` or `cutFrame`, then call updateNodes. A method that reserves native commands
 * returns false, and does nothing, when `reserveCommands(count)` refuses them.
 */
export function createLiveVoice(nodes, voice, { destination, reserveCommands }) {
  const sourcesBySegment = new Map();
  let envelope = null;
  // The voice as its nodes will play it. Until it has nodes, that is `voice` itself.
  let scheduledVoice = voice;

  function resolveVoice(changeFrame) {
    return {
      ...scheduledVoice,
      releaseFrame: resolveFadeFrame(scheduledVoice.releaseFrame, voice.releaseFrame, changeFrame),
      cutFrame: resolveFadeFrame(scheduledVoice.cutFrame, voice.cutFrame, changeFrame),
    };
  }

  function applyVoice(nextVoice, fromFrame) {
    const newSegments = getSoundingSegments(nextVoice, fromFrame).filter(
      (segment) => !sourcesBySegment.has(segment)
    );
    if (!envelope && newSegments.length === 0) {
      return true;
    }
    const sourceCommandCount = newSegments.length * SOURCE_COMMAND_COUNT + sourcesBySegment.size;
    if (!reserveCommands(ENVELOPE_COMMAND_COUNT + sourceCommandCount)) {
      return false;
    }
    if (envelope) {
      envelope.gain.cancelScheduledValues(fromFrame / SAMPLE_RATE);
    } else {
      envelope = nodes.createGain(voice.level);
      envelope.connect(destination);
    }
    scheduledVoice = nextVoice;
    scheduleFades(envelope, nextVoice, fromFrame);
    for (const segment of newSegments) {
      sourcesBySegment.set(segment, startSegment(nodes, segment, envelope));
    }
    sourcesBySegment.forEach((source, segment) => scheduleStop(source, segment, nextVoice));
    return true;
  }

  return {
    voice,

    hasCutBegun: (changeFrame) => scheduledVoice.cutFrame < changeFrame,

    /** A native source finishes only after its start time, even if it is stopped earlier. */
    getFinishFrame: () =>
      Math.max(
        getStopFrame(scheduledVoice),
        ...[...sourcesBySegment.keys()].map((segment) => segment.startFrame)
      ),

    updateNodes(currentFrame, changeFrame) {
      if (!envelope) {
        return applyVoice(delayLateSegments(voice, changeFrame), currentFrame);
      }
      const nextVoice = resolveVoice(changeFrame);
      const isUnchanged =
        nextVoice.releaseFrame === scheduledVoice.releaseFrame &&
        nextVoice.cutFrame === scheduledVoice.cutFrame;
      return isUnchanged || applyVoice(nextVoice, changeFrame);
    },

    /**
     * Frees the sample copies without waiting for garbage collection. The voice must have finished.
     */
    freeBuffers() {
      if (!reserveCommands(sourcesBySegment.size)) {
        return false;
      }
      for (const source of sourcesBySegment.values()) {
        source.buffer = null;
      }
      return true;
    },

    stopWithoutFade() {
      sourcesBySegment.forEach((source) => source.stop(0));
    },
  };
}
