import { STEPS_PER_BAR } from '../../../constants/music';

/**
 * Cuts `segments` into pages of at most one bar and returns those that overlap the view positions
 * from `fromStep` to `toStep`. A page is one SVG per lane: Android rasterizes an SVG at its full
 * size, so a whole section would be too large.
 *
 * A page shows `stepCount` steps of a section from `firstStep`, at the view position `viewStep`.
 */
export function createPages(segments, fromStep, toStep, isScrolling) {
  const pages = [];
  for (const { sectionId, startStep, lengthSteps } of segments) {
    for (let firstStep = 0; firstStep < lengthSteps; firstStep += STEPS_PER_BAR) {
      const stepCount = Math.min(STEPS_PER_BAR, lengthSteps - firstStep);
      const viewStep = startStep + firstStep;
      if (viewStep < toStep && viewStep + stepCount > fromStep) {
        const key = [isScrolling, sectionId, viewStep, firstStep, stepCount].join();
        pages.push({ key, isScrolling, sectionId, viewStep, firstStep, stepCount });
      }
    }
  }
  return pages;
}

export function arePagesEqual(first, second) {
  return (
    first.length === second.length && first.every((page, index) => page.key === second[index].key)
  );
}

/** Returns the view position of the left edge while scrolling: the playhead is a quarter across. */
export function getScrollStep(playPosition, visibleStepCount) {
  'worklet';
  return Math.max(0, playPosition - visibleStepCount / 4);
}
