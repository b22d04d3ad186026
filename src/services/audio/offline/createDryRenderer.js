import { alignToQuantum, RENDER_QUANTUM_FRAME_COUNT, SAMPLE_RATE } from '../audioFormat';
import { createNodeFactory } from '../graph/createNodeFactory';
import { scheduleVoice } from '../voices/scheduleVoice';
import { getStopFrame } from '../voices/voice';

/**
 * The limits of one context. The native engine hangs at 1,024 graph events, of which a tone takes
 * at most four, spends time on sources that have not started, and copies the sample for each source.
 */
const MAX_TONE_COUNT = 96;
const MAX_COPIED_FRAME_COUNT = 3000000;

/** A voice takes up to three of the 64 events that a native AudioParam can hold. */
const MAX_VOICE_COUNT_PER_ENVELOPE = 20;

const MIN_TRIMMED_FRAME_COUNT = 4096;

/** Returns a power of two above the last frame of its sample that `tone` reads before `endFrame`. */
function getUsedFrameCount(voice, tone, endFrame) {
  const playedFrameCount = Math.min(getStopFrame(voice), endFrame) - voice.startFrame;
  const readFrameCount = (playedFrameCount + RENDER_QUANTUM_FRAME_COUNT) * tone.playbackRate;
  return 2 ** Math.ceil(Math.log2(Math.max(readFrameCount, MIN_TRIMMED_FRAME_COUNT)));
}

function isWithinLimits(voices, endFrame) {
  const frameCounts = voices.flatMap((voice) =>
    voice.tones.map((tone) =>
      Math.min(getUsedFrameCount(voice, tone, endFrame), tone.sample.buffer.length)
    )
  );
  const copiedFrameCount = frameCounts.reduce((sum, frameCount) => sum + frameCount, 0);
  return frameCounts.length <= MAX_TONE_COUNT && copiedFrameCount <= MAX_COPIED_FRAME_COUNT;
}

/** Halves a range until the voices of each part fit one context. */
function splitIntoBatches(allVoices, startFrame, endFrame) {
  const voices = allVoices.filter(
    (voice) => voice.startFrame < endFrame && getStopFrame(voice) > startFrame
  );
  const middleFrame = startFrame + alignToQuantum((endFrame - startFrame) / 2);
  if (middleFrame >= endFrame || isWithinLimits(voices, endFrame)) {
    return [{ voices, startFrame, endFrame }];
  }
  return [
    ...splitIntoBatches(voices, startFrame, middleFrame),
    ...splitIntoBatches(voices, middleFrame, endFrame),
  ];
}

/** Groups voices that never overlap. Each group shares one GainNode, the costliest part of a voice. */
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
 * voices as a list of parts, { startFrame, samples }. A silent range has no part.
 */
export function createDryRenderer(audioApi, renderQueue) {
  const trimmedSamples = new Map();

  /** Returns the first `frameCount` frames of `sample`, which are cheaper to copy than all of it. */
  function getTrimmedSample(nodes, sample, frameCount) {
    if (frameCount >= (sample.loop?.endFrame ?? sample.buffer.length)) {
      return sample;
    }
    const samplesByFrameCount = trimmedSamples.get(sample) ?? {};
    trimmedSamples.set(sample, samplesByFrameCount);
    samplesByFrameCount[frameCount] ??= {
      buffer: nodes.createBuffer(sample.buffer.getChannelData(0).subarray(0, frameCount)),
      loop: null,
    };
    return samplesByFrameCount[frameCount];
  }

  function trimVoice(nodes, voice, endFrame) {
    const tones = voice.tones.map((tone) => ({
      ...tone,
      sample: getTrimmedSample(nodes, tone.sample, getUsedFrameCount(voice, tone, endFrame)),
    }));
    return { ...voice, tones };
  }

  function buildContext({ voices, startFrame, endFrame }) {
    const context = new audioApi.OfflineAudioContext(1, endFrame - startFrame, SAMPLE_RATE);
    const nodes = createNodeFactory(audioApi, context);
    for (const group of groupByEnvelope(voices)) {
      const envelope = nodes.createGain(0);
      envelope.connect(context.destination);
      for (const voice of group) {
        scheduleVoice(nodes, trimVoice(nodes, voice, endFrame), envelope, startFrame);
      }
    }
    return { context };
  }

  async function renderBatch(batch) {
    const buffer = await renderQueue.render(() => buildContext(batch));
    return { startFrame: batch.startFrame, samples: buffer.getChannelData(0) };
  }

  return function renderDry(voices, startFrame, endFrame) {
    const batches = splitIntoBatches(voices, startFrame, endFrame);
    return Promise.all(batches.filter((batch) => batch.voices.length > 0).map(renderBatch));
  };
}
