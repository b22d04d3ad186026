import { getNoteEvents } from '../../../music/noteEvents';
import { createVoiceTracker } from './createVoiceTracker';

/** Covers a 150 ms stall of the JavaScript thread, one timer interval and one audio buffer. */
export const LOOK_AHEAD_SECONDS = 0.25;
/** A step this close to the present counts as started: there is no time left to replace it. */
const COMMIT_SECONDS = 0.005;
/** After a stall, a step later than this is dropped. */
const MAX_LATENESS_SECONDS = 0.02;

/** The fields of a jam that decide which pitches start on which step. */
const SCORE_FIELDS = ['sections', 'gridLength', 'loopMode', 'keyRoot', 'scale', 'intervalMode'];

/**
 * The look-ahead scheduler. Each pass hands the steps that are due soon to `outputs` (see
 * createVoiceTracker), after revising the steps already handed over if anything has changed.
 * `onStepScheduled(step, events)` is called again for a step that was revised.
 */
export function createScheduler({
  initialJam,
  firstStep,
  timeline,
  timing,
  outputs,
  onStepScheduled,
}) {
  const trackers = outputs.map(createVoiceTracker);
  let jam = initialJam;
  /** The first step that has not started. Changes apply from here on. */
  let nextStep = firstStep;
  let unscheduledStep = firstStep;

  function getNotes(step) {
    const startTime = timing.getStepTime(step);
    const segments = timeline.getSegments(step, step + 1);
    return getNoteEvents(jam, segments, step, step + 1).map((event) => {
      const endStep = Math.round(event.start + event.duration);
      const id = `${step}:${event.track}:${event.row}`;
      return { id, event, endStep, startTime, endTime: timing.getStepTime(endStep) };
    });
  }

  function advanceNextStep(currentTime) {
    const previousNextStep = nextStep;
    while (timing.getStepTime(nextStep) <= currentTime + COMMIT_SECONDS) {
      nextStep += 1;
    }
    if (nextStep > previousNextStep) {
      trackers.forEach((tracker) => tracker.discardEndedVoices(nextStep));
      timeline.discardHistory(nextStep);
    }
  }

  function revisePendingSteps() {
    const notesByStep = new Map();
    function findNote(step, id) {
      if (!notesByStep.has(step)) {
        notesByStep.set(step, new Map(getNotes(step).map((note) => [note.id, note])));
      }
      return notesByStep.get(step).get(id);
    }
    const nextStepTime = timing.getStepTime(nextStep);
    trackers.forEach((tracker) => tracker.reviseVoices(findNote, nextStep, nextStepTime));
    unscheduledStep = Math.min(unscheduledStep, nextStep);
  }

  function scheduleDueSteps(currentTime) {
    while (timing.getStepTime(unscheduledStep) < currentTime + LOOK_AHEAD_SECONDS) {
      const isMissed =
        unscheduledStep < nextStep &&
        timing.getStepTime(unscheduledStep) < currentTime - MAX_LATENESS_SECONDS;
      // An external start gives no notice, so its first step is always late, and still plays.
      if (!isMissed || unscheduledStep === firstStep) {
        const notes = getNotes(unscheduledStep);
        trackers.forEach((tracker) => tracker.addNotes(notes));
        onStepScheduled(
          unscheduledStep,
          notes.map((note) => note.event)
        );
      }
      unscheduledStep += 1;
    }
  }

  /**
   * Runs one pass at `currentTime`. `queuedSectionId`, if given, plays from the next boundary.
   * Returns { nextStep, isRetimed }.
   */
  function runPass({ currentTime, currentJam, timingTarget, queuedSectionId }) {
    advanceNextStep(currentTime);

    const isScoreChanged =
      queuedSectionId !== undefined ||
      SCORE_FIELDS.some((field) => currentJam[field] !== jam[field]);
    const isDrumSetChanged = currentJam.tracks.rhythm.soundIndex !== jam.tracks.rhythm.soundIndex;
    jam = currentJam;
    if (isScoreChanged) {
      timeline.revise(jam, nextStep, queuedSectionId);
    }
    const isRerouted = trackers.map((tracker) => tracker.updateRoutes(jam)).includes(true);
    const isRetimed = timing.applyTarget(timingTarget, {
      currentTime,
      nextStep,
      unscheduledStep: Math.max(unscheduledStep, nextStep),
    });

    if (isScoreChanged || isDrumSetChanged || isRerouted || isRetimed) {
      revisePendingSteps();
    }
    scheduleDueSteps(currentTime);
    return { nextStep, isRetimed };
  }

  return { runPass };
}
