import { getSection, getSectionAddress, getSectionId, isSectionFilled } from './sections';

/**
 * Returns the ids of the sections that `loopMode` plays from `sectionId`, in order. Bank and song
 * skip empty sections, and fall back to `sectionId` alone when every section is empty.
 */
export function getLoopSectionIds(jam, loopMode, sectionId) {
  if (loopMode === 'section') {
    return [sectionId];
  }
  const { bank } = getSectionAddress(sectionId);
  const sectionIds = jam.sections
    .filter((section) => (loopMode === 'song' || section.bank === bank) && isSectionFilled(section))
    .map(getSectionId);
  return sectionIds.length > 0 ? sectionIds : [sectionId];
}

/** Returns the section that plays after `sectionId` in the jam's loop mode. */
export function getNextSectionId(jam, sectionId) {
  const sectionIds = getLoopSectionIds(jam, jam.loopMode, sectionId);
  return sectionIds.find((otherId) => otherId > sectionId) ?? sectionIds[0];
}

/** Returns where playback starts: `sectionId`, or the next section if the loop mode skips it. */
export function getStartSectionId(jam, sectionId) {
  const sectionIds = getLoopSectionIds(jam, jam.loopMode, sectionId);
  return sectionIds.includes(sectionId) ? sectionId : getNextSectionId(jam, sectionId);
}

export function getTotalStepCount(jam, sectionIds) {
  return sectionIds.reduce((sum, sectionId) => sum + getSection(jam, sectionId).lengthSteps, 0);
}

/** A segment is one pass through a section, at `startStep` on a timeline that starts at step 0. */
export function createSegment(jam, sectionId, startStep) {
  return { sectionId, startStep, lengthSteps: getSection(jam, sectionId).lengthSteps };
}

export function getSegmentEndStep(segment) {
  return segment.startStep + segment.lengthSteps;
}

/** Returns the segment that contains the timeline position `step`, or undefined. */
export function findSegment(segments, step) {
  return segments.find((segment) => segment.startStep <= step && step < getSegmentEndStep(segment));
}

/** Repeats `sectionIds` over exactly `stepCount` steps. The last segment is cut to fit. */
export function createSegments(jam, sectionIds, stepCount) {
  const segments = [];
  let startStep = 0;
  while (startStep < stepCount) {
    const segment = createSegment(jam, sectionIds[segments.length % sectionIds.length], startStep);
    segments.push({
      ...segment,
      lengthSteps: Math.min(segment.lengthSteps, stepCount - startStep),
    });
    startStep = getSegmentEndStep(segment);
  }
  return segments;
}
