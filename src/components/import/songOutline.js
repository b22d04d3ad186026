import { getEndStep } from '../../music/notes';
import { getSection } from '../../music/sections';
import { createSegments, getLoopSectionIds, getTotalStepCount } from '../../music/songOrder';
import { findBestItem } from '../../utils/collections';
import { createRange } from '../../utils/math';
import { memoizeByIdentity } from '../../utils/memoize';

/** More steps than this are too narrow to read on a phone. */
const MAX_PAGE_STEP_COUNT = 32;

/** Returns the part of `section` from `firstStep` on as a section of `lengthSteps`. */
function sliceSection(section, firstStep, lengthSteps) {
  const notes = section.notes
    .filter((note) => note.step < firstStep + lengthSteps && getEndStep(note) > firstStep)
    .map((note) => {
      const step = Math.max(note.step, firstStep);
      return { ...note, step: step - firstStep, lengthSteps: getEndStep(note) - step };
    });
  return { ...section, lengthSteps, notes };
}

function createPages(jam, segment) {
  const lengthSteps = Math.min(segment.lengthSteps, MAX_PAGE_STEP_COUNT);
  return createRange(segment.lengthSteps / lengthSteps).map((index) => ({
    sectionId: segment.sectionId,
    startStep: segment.startStep + index * lengthSteps,
    lengthSteps,
    section: sliceSection(getSection(jam, segment.sectionId), index * lengthSteps, lengthSteps),
  }));
}

/**
 * Returns one pass through the song as { stepCount, segments, pages, coverPage }. A page is a
 * segment that fits one picture, with its notes as `section`. The cover is the page that uses the
 * most rows, because an intro says little about a song.
 */
export const getSongOutline = memoizeByIdentity((jam) => {
  const sectionIds = getLoopSectionIds(jam, 'song', 0);
  const stepCount = getTotalStepCount(jam, sectionIds);
  const segments = createSegments(jam, sectionIds, stepCount);
  const pages = segments.flatMap((segment) => createPages(jam, segment));
  const countRows = ({ section }) =>
    new Set(section.notes.map(({ track, row }) => track + row)).size;
  return { stepCount, segments, pages, coverPage: findBestItem(pages, countRows) };
});
