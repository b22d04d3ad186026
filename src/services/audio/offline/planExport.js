import { GRID_LENGTHS, MAX_EXPORT_BAR_COUNT, STEPS_PER_BAR } from '../../../constants/music';
import { getStepSeconds } from '../../../music/timing';
import { alignToQuantum, getFrameCount } from '../audioFormat';
import { SWEEP_STEP_COUNT } from '../graph/createMixGraph';
import { getSendTailSeconds } from '../graph/createSend';
import { getMixSettings } from '../graph/mixSettings';
import { getStopFrame } from '../voices/voice';
import { createTimeline, createVoicePlanner } from './createVoicePlanner';

/** The time in which the filters and envelope followers forget their input. */
const SETTLING_SECONDS = 0.2;

/** The slices in progress, with their pre-rolls, cover at most this. It bounds the memory. */
const MAX_PENDING_FRAME_COUNT = getFrameCount(20);

/** The shortest slice with its pre-roll. Three of them render at once. */
const MIN_CONTEXT_FRAME_COUNT = alignToQuantum(getFrameCount(6.5));

const MAX_NOTE_STEP_COUNT = Math.max(...GRID_LENGTHS);

/** Returns how long the graph sounds after the voices of `tracks` end. */
function getEffectTailSeconds(jam, tracks) {
  const hasSend = tracks.some((track) => jam.tracks[track].effects.reverbDelay > 0);
  return SETTLING_SECONDS + (hasSend ? getSendTailSeconds(jam.bpm) : 0);
}

/** A slice is at least as long as its pre-roll, which therefore comes from one earlier slice. */
function planSlices(effectTailSeconds) {
  const preRollFrameCount = alignToQuantum(getFrameCount(effectTailSeconds));
  const contextFrameCount = Math.max(2 * preRollFrameCount, MIN_CONTEXT_FRAME_COUNT);
  return {
    preRollFrameCount,
    sliceFrameCount: contextFrameCount - preRollFrameCount,
    maxPendingSliceCount: Math.floor(MAX_PENDING_FRAME_COUNT / contextFrameCount),
  };
}

/** Returns how long a voice of `sounds` can sound after the end of its note. */
function getVoiceTailSeconds(sounds) {
  const padSeconds = sounds.rhythm?.samples.map((sample) => sample.buffer.duration) ?? [];
  const releaseSeconds = Object.values(sounds).map((sound) => sound.releaseSeconds);
  return Math.max(0, ...padSeconds, ...releaseSeconds);
}

/** Returns the frame at which the last voice, and the effects of its lane, have faded out. */
async function getSilenceFrame(timeline, sounds, historyStepCount) {
  const firstStep = Math.max(timeline.stepCount - historyStepCount, 0);
  const voices = await createVoicePlanner(timeline, sounds, firstStep)(0, Infinity);
  const getTailFrameCount = (track) => getFrameCount(getEffectTailSeconds(timeline.jam, [track]));
  return voices.reduce(
    (frame, voice) => Math.max(frame, getStopFrame(voice) + getTailFrameCount(voice.track)),
    0
  );
}

function validateBarCount(barCount) {
  if (!(barCount > 0 && barCount <= MAX_EXPORT_BAR_COUNT && Number.isInteger(barCount * 2))) {
    throw new RangeError(
      `barCount must be a multiple of 0.5 from 0.5 to ${MAX_EXPORT_BAR_COUNT}, received ${barCount}`
    );
  }
}

/**
 * Returns what the files of one export share. `sounds` maps each rendered track to its sound.
 * A seamless loop renders as if it had been repeating before frame 0, which puts its tail at its
 * start; `firstStep` and `firstFrame` are then negative.
 */
export async function planExport({ jam, sectionIds, barCount, isSeamless, sounds }) {
  validateBarCount(barCount);
  const stepCount = barCount * STEPS_PER_BAR;
  const timeline = createTimeline(jam, sectionIds, stepCount);
  const tracks = Object.keys(sounds);
  const effectTailSeconds = getEffectTailSeconds(jam, tracks);
  // No note that starts more than this many steps before a frame affects that frame.
  const historyStepCount =
    MAX_NOTE_STEP_COUNT +
    Math.ceil((getVoiceTailSeconds(sounds) + effectTailSeconds) / getStepSeconds(jam.bpm));
  const plan = {
    ...planSlices(effectTailSeconds),
    timeline,
    settings: getMixSettings(jam, { audibleTracks: tracks }),
  };

  if (isSeamless) {
    return {
      ...plan,
      firstStep: -historyStepCount,
      firstFrame: -plan.preRollFrameCount,
      totalFrameCount: timeline.frameCount,
      // A loop that ends on a half bar still needs a whole number of sweeps.
      sweepStepCount: stepCount / Math.ceil(stepCount / SWEEP_STEP_COUNT),
    };
  }
  const silenceFrame = await getSilenceFrame(timeline, sounds, historyStepCount);
  return {
    ...plan,
    firstStep: 0,
    firstFrame: 0,
    totalFrameCount: Math.max(timeline.frameCount, silenceFrame),
    sweepStepCount: SWEEP_STEP_COUNT,
  };
}
