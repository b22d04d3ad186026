import { getNoteEvents } from '../../../music/noteEvents';
import { createSegments } from '../../../music/songOrder';
import { getStepSeconds } from '../../../music/timing';
import { getModulo } from '../../../utils/math';
import { getFrameCount } from '../audioFormat';
import { createVoiceAllocator } from '../voices/createVoiceAllocator';
import { compareVoices, createVoice, getStopFrame } from '../voices/voice';
import { yieldToEventLoop } from './createRenderQueue';

const MAX_EVENT_COUNT_PER_TURN = 600;

/**
 * Returns the frames of `stepCount` steps of `sectionIds`. Each comes from its step, so none
 * drifts.
 */
export function createTimeline(jam, sectionIds, stepCount) {
  const getFrame = (step) => getFrameCount(step * getStepSeconds(jam.bpm));
  const segments = createSegments(jam, sectionIds, stepCount);
  return { jam, segments, stepCount, frameCount: getFrame(stepCount), getFrame };
}

/**
 * Turns the notes of the tracks in `sounds` into voices, with the limits of live playback, from
 * `firstStep` on. Negative steps are earlier passes of the timeline, whose tails reach into a loop.
 * Returns `planVoices(startFrame, endFrame)`, to be called with consecutive ranges.
 */
export function createVoicePlanner(timeline, sounds, firstStep) {
  const { jam, segments, stepCount, frameCount, getFrame } = timeline;
  const addVoice = createVoiceAllocator();
  let voices = [];
  let nextStep = firstStep;

  const getPassFrame = (step) => Math.floor(step / stepCount) * frameCount;
  const getStepFrame = (step) => getPassFrame(step) + getFrame(getModulo(step, stepCount));

  /** Returns the number of note events that it read. */
  function planStep(step) {
    const passStep = getModulo(step, stepCount);
    const events = getNoteEvents(jam, segments, passStep, passStep + 1);
    const stepVoices = events
      .filter((event) => event.track in sounds)
      .map((event) =>
        createVoice(sounds[event.track], {
          ...event,
          startFrame: getPassFrame(step) + getFrame(event.start),
          endFrame: getPassFrame(step) + getFrame(event.start + event.duration),
        })
      )
      .sort(compareVoices);
    stepVoices.forEach(addVoice);
    voices.push(...stepVoices);
    return events.length;
  }

  /** Resolves to the voices that sound in the range, in start order. */
  return async function planVoices(startFrame, endFrame) {
    let eventCount = 0;
    while (nextStep < stepCount && getStepFrame(nextStep) < endFrame) {
      eventCount += planStep(nextStep);
      nextStep += 1;
      if (eventCount > MAX_EVENT_COUNT_PER_TURN) {
        eventCount = 0;
        await yieldToEventLoop();
      }
    }
    voices = voices.filter((voice) => getStopFrame(voice) > Math.max(voice.startFrame, startFrame));
    return voices.filter((voice) => voice.startFrame < endFrame);
  };
}
