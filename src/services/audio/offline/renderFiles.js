import { alignToQuantum, SAMPLE_RATE } from '../audioFormat';
import { createDryRenderer } from './createDryRenderer';
import { createRenderQueue } from './createRenderQueue';
import { createVoicePlanner } from './createVoicePlanner';
import { planExport } from './planExport';
import { renderEffects } from './renderEffects';

async function loadTrackSounds(sampleCache, jam, tracks) {
  const loadEntry = async (track) => [
    track,
    await sampleCache.loadSound(track, jam.tracks[track].soundIndex),
  ];
  return Object.fromEntries(await Promise.all(tracks.map(loadEntry)));
}

/** Returns `promise`, whose rejection is then reported only where it is awaited, if ever. */
function deferRejection(promise) {
  Promise.allSettled([promise]);
  return promise;
}

/**
 * The frames from `firstFrame` up to `startFrame` are pre-roll. They fill the delays and filters,
 * so that slices join exactly. Whole quanta keep per-quantum updates on the same frames.
 */
function getSliceRange(plan, startFrame) {
  return {
    firstFrame: Math.max(startFrame - plan.preRollFrameCount, plan.firstFrame),
    startFrame,
    endFrame: Math.min(startFrame + plan.sliceFrameCount, alignToQuantum(plan.totalFrameCount)),
  };
}

/**
 * Copies the left and right samples of a slice without its pre-roll. A null `buffer` is silence.
 */
function copyChannels(buffer, { firstFrame, startFrame, endFrame }, totalFrameCount) {
  const frameCount = Math.min(endFrame, totalFrameCount) - startFrame;
  const offset = startFrame - firstFrame;
  return [0, 1].map((channel) =>
    buffer
      ? buffer.getChannelData(channel).slice(offset, offset + frameCount)
      : new Float32Array(frameCount)
  );
}

/** Renders the mix of `sounds` and calls `await onSlice(channels, startFrame)` in order. */
async function renderFile(renderer, plan, sounds, onSlice) {
  const tracks = Object.keys(sounds);
  const planVoices = createVoicePlanner(plan.timeline, sounds, plan.firstStep);

  /** Resolves, once the range is planned, to one promise of dry parts for each of `tracks`. */
  async function startDryLanes(startFrame, endFrame) {
    const voices = startFrame < endFrame ? await planVoices(startFrame, endFrame) : [];
    return tracks.map((track) => {
      const laneVoices = voices.filter((voice) => voice.track === track);
      return deferRejection(renderer.renderDry(laneVoices, startFrame, endFrame));
    });
  }

  async function renderSlice(previousLanes, lanes, range) {
    const getDryLane = async (track, index) => ({
      track,
      parts: [...(await previousLanes[index]), ...(await lanes[index])],
    });
    const dryLanes = await Promise.all(tracks.map(getDryLane));
    const { settings, sweepStepCount, totalFrameCount } = plan;
    const buffer = await renderEffects(renderer, { ...range, dryLanes, settings, sweepStepCount });
    return { channels: copyChannels(buffer, range, totalFrameCount), startFrame: range.startFrame };
  }

  const pendingSlices = [];

  async function deliverSlice() {
    const { channels, startFrame } = await pendingSlices.shift();
    renderer.renderQueue.throwIfStopped();
    await onSlice(channels, startFrame);
  }

  let previousLanes = await startDryLanes(plan.firstFrame, 0);
  for (let startFrame = 0; startFrame < plan.totalFrameCount; startFrame += plan.sliceFrameCount) {
    const range = getSliceRange(plan, startFrame);
    const lanes = await startDryLanes(startFrame, range.endFrame);
    pendingSlices.push(deferRejection(renderSlice(previousLanes, lanes, range)));
    previousLanes = lanes;
    if (pendingSlices.length === plan.maxPendingSliceCount) {
      await deliverSlice();
    }
  }
  while (pendingSlices.length > 0) {
    await deliverSlice();
  }
}

/**
 * Renders `files`, a list of { track, tracks }, one after another and all of equal length. Each is
 * the mix of its `tracks`. A slice takes two stages, because one native context holds too few
 * voices for a slice and its pre-roll: each lane's voices first, and then their sums through the
 * effects.
 */
export async function renderFiles({ backend, sampleCache }, options) {
  const { jam, files, signal, onSlice } = options;
  const sounds = await loadTrackSounds(
    sampleCache,
    jam,
    files.flatMap((file) => file.tracks)
  );
  const plan = await planExport({ ...options, sounds });
  const { totalFrameCount } = plan;
  const renderQueue = createRenderQueue(signal);
  const renderer = { backend, renderQueue, renderDry: createDryRenderer(backend, renderQueue) };
  try {
    for (const { track, tracks } of files) {
      const fileSounds = Object.fromEntries(tracks.map((name) => [name, sounds[name]]));
      await renderFile(renderer, plan, fileSounds, (channels, startFrame) =>
        onSlice({ track, channels, startFrame, totalFrameCount, sampleRate: SAMPLE_RATE })
      );
    }
  } finally {
    await renderQueue.close();
  }
}
