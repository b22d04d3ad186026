import {
  createSegment,
  findSegment,
  getNextSectionId,
  getSegmentEndStep,
} from '../../../music/songOrder';

const HISTORY_STEP_COUNT = 128;

/**
 * The sections of one run of playback, as segments on a timeline that starts at step 0 and never
 * loops. Segments that have not started are predictions: they are made on demand from the loop
 * mode, and discarded when the jam changes.
 */
export function createTimeline(initialJam, firstSectionId) {
  let jam = initialJam;
  let segments = [createSegment(jam, firstSectionId, 0)];
  let queuedSegment = null;

  function appendSegment(sectionId) {
    const segment = createSegment(jam, sectionId, getSegmentEndStep(segments.at(-1)));
    segments.push(segment);
    return segment;
  }

  function getSegments(fromStep, toStep) {
    while (getSegmentEndStep(segments.at(-1)) < toStep) {
      appendSegment(getNextSectionId(jam, segments.at(-1).sectionId));
    }
    return segments.filter(
      (segment) => segment.startStep < toStep && getSegmentEndStep(segment) > fromStep
    );
  }

  const getSegment = (step) => findSegment(getSegments(step, step + 1), step);

  /** Applies `editedJam` from `nextStep` on. `sectionId`, if given, plays from the next boundary. */
  function reviseTimeline(editedJam, nextStep, sectionId) {
    const currentStep = Math.max(nextStep - 1, 0);
    const current = getSegment(currentStep);
    const isQueuePending = queuedSegment !== null && queuedSegment.startStep > currentStep;
    const queuedSectionId = sectionId ?? (isQueuePending ? queuedSegment.sectionId : null);

    jam = editedJam;
    segments = segments
      .filter((segment) => segment.startStep < current.startStep)
      .concat(createSegment(jam, current.sectionId, current.startStep));
    // A section that is now shorter than the playhead's offset wraps, which keeps the beat.
    while (getSegmentEndStep(segments.at(-1)) <= currentStep) {
      appendSegment(current.sectionId);
    }
    queuedSegment = queuedSectionId === null ? null : appendSegment(queuedSectionId);
  }

  function discardHistory(currentStep) {
    while (
      segments.length > 1 &&
      getSegmentEndStep(segments[0]) < currentStep - HISTORY_STEP_COUNT
    ) {
      segments.shift();
    }
  }

  return { getSegments, getSegment, revise: reviseTimeline, discardHistory };
}
