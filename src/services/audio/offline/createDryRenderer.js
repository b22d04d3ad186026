import { alignToQuantum, RENDER_QUANTUM_FRAME_COUNT } from '../audioFormat';
import { createNodeFactory } from '../graph/createNodeFactory';
import { scheduleEnvelope, scheduleStop, startSegment } from '../voices/scheduleVoice';
import { getSegmentPosition } from '../voices/segments';
import { getSoundingSegments, getStopFrame } from '../voices/voice';
import { createOfflineContext } from './offlineContext';

/**
 * The limits of one context. The native engine hangs at 1,024 graph events, of which a source takes
 * at most four, spends time on sources that have not started, and copies the sample for each
 * source.
 */
const MAX_SOURCE_COUNT = 96;
const MAX_COPIED_FRAME_COUNT = 2000000;

/** A voice takes up to five of the 64 events that a native AudioParam can hold. */
const MAX_VOICE_COUNT_PER_ENVELOPE = 12;

const MIN_TRIMMED_FRAME_COUNT = 4096;

/**
 * Returns how many frames of its buffer `segment` needs before `endFrame`, as one of a few sizes.
 */
function getUsedFrameCount(voice, segment, endFrame) {
  if (segment.loop) {
    return segment.buffer.length;
  }
  const lastFrame = Math.min(getStopFrame(voice), endFrame) + RENDER_QUANTUM_FRAME_COUNT;
  const readFrameCount = Math.max(getSegmentPosition(segment, lastFrame), MIN_TRIMMED_FRAME_COUNT);
  return Math.min(2 ** Math.ceil(Math.log2(readFrameCount)), segment.buffer.length);
}

function isWithinLimits(voices, startFrame, endFrame) {
  if (voices.length > MAX_SOURCE_COUNT) {
    return false;
  }
  const frameCounts = voices.flatMap((voice) =>
    getSoundingSegments(voice, startFrame, endFrame).map((segment) =>
      getUsedFrameCount(voice, segment, endFrame)
    )
  );
  const copiedFrameCount = frameCounts.reduce((sum, frameCount) => sum + frameCount, 0);
  return frameCounts.length <= MAX_SOURCE_COUNT && copiedFrameCount <= MAX_COPIED_FRAME_COUNT;
}

/** Halves a range until the voices of each part fit one context. */
function splitIntoBatches(allVoices, startFrame, endFrame) {
  const voices = allVoices.filter(
    (voice) => voice.startFrame < endFrame && getStopFrame(voice) > startFrame
  );
  const middleFrame = startFrame + alignToQuantum((endFrame - startFrame) / 2);
  if (middleFrame >= endFrame || isWithinLimits(voices, startFrame, endFrame)) {
    return [{ voices, startFrame, endFrame }];
  }
  return [
    ...splitIntoBatches(voices, startFrame, middleFrame),
    ...splitIntoBatches(voices, middleFrame, endFrame),
  ];
}

/**
 * Groups voices that never overlap. Each group shares one GainNode, the costliest part of a voice.
 */
function groupByEnvelope(voices) {
  const groups = [];
  for (const voice of voices) {
    const freeGroup = groups.find(
      (group) =>
        group.length < MAX_VOICE_COUNT_PER_ENVELOPE &&
        getStopFrame(group[group.length - 1]) + RENDER_QUANTUM_FRAME_COUNT < voice.startFrame
    );
    if (freeGroup) {
      freeGroup.push(voice);
    } else {
      groups.push([voice]);
    }
  }
  return groups;
}

/**
 * Returns `renderDry(voices, startFrame, endFrame)`, which resolves to the mono sum of one lane's
 * voices as a list of parts, { startFrame, endFrame, buffer }. A silent range has no part.
 */
export function createDryRenderer(backend, renderQueue) {
  const trimmedBuffers = new Map();

  /**
   * Returns the first `frameCount` frames of `buffer`, which are cheaper to copy than all of it.
   */
  function getTrimmedBuffer(nodes, buffer, frameCount) {
    if (!trimmedBuffers.has(buffer)) {
      trimmedBuffers.set(buffer, { [buffer.length]: buffer });
    }
    const buffersByFrameCount = trimmedBuffers.get(buffer);
    buffersByFrameCount[frameCount] ??= nodes.createBuffer(
      buffer.getChannelData(0).subarray(0, frameCount)
    );
    return buffersByFrameCount[frameCount];
  }

  /** Returns the sources that play `voice` into `envelope`. */
  function scheduleVoice(nodes, voice, envelope, { startFrame, endFrame }) {
    scheduleEnvelope(envelope, voice, startFrame);
    return getSoundingSegments(voice, startFrame, endFrame).map((segment) => {
      const frameCount = getUsedFrameCount(voice, segment, endFrame);
      const buffer = getTrimmedBuffer(nodes, segment.buffer, frameCount);
      const source = startSegment(nodes, { ...segment, buffer }, envelope, startFrame);
      scheduleStop(source, segment, voice, startFrame);
      return source;
    });
  }

  function startRender({ voices, startFrame, endFrame }) {
    const { context, render } = createOfflineContext(backend, 1, endFrame - startFrame);
    const nodes = createNodeFactory(backend.audioApi, context);
    const sources = groupByEnvelope(voices).flatMap((group) => {
      const envelope = nodes.createGain(0);
      envelope.connect(context.destination);
      return group.flatMap((voice) =>
        scheduleVoice(nodes, voice, envelope, { startFrame, endFrame })
      );
    });
    return { context, result: render(sources) };
  }

  async function renderBatch(batch) {
    const buffer = await renderQueue.render(() => startRender(batch));
    return { startFrame: batch.startFrame, endFrame: batch.endFrame, buffer };
  }

  return function renderDry(voices, startFrame, endFrame) {
    const batches = splitIntoBatches(voices, startFrame, endFrame);
    return Promise.all(batches.filter((batch) => batch.voices.length > 0).map(renderBatch));
  };
}
