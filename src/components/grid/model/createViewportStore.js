import { cancelAnimation, withTiming } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../constants/gestures';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../../constants/music';
import { TRANSITION_DURATION_MS } from '../../../constants/tokens';
import { getSection } from '../../../music/sections';
import { createSegment, getLoopSectionIds } from '../../../music/songOrder';
import { clampNumber } from '../../../utils/math';
import { arePagesEqual, createPages, getScrollStep } from './pages';

/** Pages are mounted this far beyond the view, so that a late render leaves no gap. */
const OVERSCAN_STEPS = 4;

const floorToBar = (step) => Math.floor(step / STEPS_PER_BAR) * STEPS_PER_BAR;

/**
 * Decides which steps the lanes show. `mode` is:
 * - 'still': the edited section, panned by the user. View positions are steps of that section.
 * - 'paging': the same view, turned to the playing section and step.
 * - 'scrolling': the playback timeline under a fixed playhead. View positions are timeline steps.
 *
 * The state changes at most once a bar. Movement goes through the shared values in `motion`.
 */
export function createViewportStore({ editorStore, playbackStore, motion }) {
  let panStep = 0;
  let isHeld = false;
  let frozenPosition = null;
  let settleTimer = null;

  function getStillView(zoomStepCount) {
    const { jam, sectionId } = editorStore.getState();
    const segment = createSegment(jam, sectionId, 0);
    const visibleStepCount = Math.min(zoomStepCount, segment.lengthSteps);
    const fromStep = floorToBar(panStep) - OVERSCAN_STEPS;
    const toStep = floorToBar(panStep) + STEPS_PER_BAR + visibleStepCount;
    return { visibleStepCount, pages: createPages([segment], fromStep, toStep, false) };
  }

  function getScrollingView(zoomStepCount) {
    const { jam, sectionId } = editorStore.getState();
    const playback = playbackStore.getState();
    const sectionLengths = getLoopSectionIds(jam, jam.loopMode, sectionId).map(
      (loopSectionId) => getSection(jam, loopSectionId).lengthSteps
    );
    const visibleStepCount = Math.min(zoomStepCount, Math.max(...sectionLengths));
    const barStep = floorToBar(Math.max(0, Math.round(playback.getPosition())));
    const fromStep = getScrollStep(barStep, visibleStepCount);
    const toStep = barStep + STEPS_PER_BAR + (visibleStepCount * 3) / 4 + OVERSCAN_STEPS;
    const pages = createPages(playback.getSegments(fromStep, toStep), fromStep, toStep, true);
    return { visibleStepCount, pages };
  }

  return createStore((set, get) => {
    function clampPanStep(step) {
      const { jam, sectionId } = editorStore.getState();
      const { lengthSteps } = getSection(jam, sectionId);
      return clampNumber(step, 0, Math.max(0, lengthSteps - get().zoomStepCount));
    }

    function refreshView() {
      if (frozenPosition !== null || !editorStore.getState().jam) {
        return;
      }
      if (clampPanStep(panStep) !== panStep) {
        panStep = clampPanStep(panStep);
        motion.panStep.set(panStep);
      }
      const { mode, zoomStepCount, pages, visibleStepCount } = get();
      const view = (mode === 'scrolling' ? getScrollingView : getStillView)(zoomStepCount);
      if (view.visibleStepCount !== visibleStepCount || !arePagesEqual(view.pages, pages)) {
        set(view);
      }
    }

    function panTo(step, { isAnimated = false } = {}) {
      panStep = clampPanStep(step);
      const config = { duration: TRANSITION_DURATION_MS };
      motion.panStep.set(isAnimated ? withTiming(panStep, config) : panStep);
      refreshView();
    }

    function setMode(mode) {
      clearTimeout(settleTimer);
      isHeld = false;
      frozenPosition = null;
      // In other modes the shared value stays: the scrolling pages are drawn until React commits.
      if (mode === 'scrolling') {
        motion.frozenPosition.set(null);
      }
      if (mode !== get().mode) {
        set({ mode });
      }
      refreshView();
    }

    /** Returns the view position of the left edge, as it is drawn now. */
    function getLeftStep() {
      const { mode, visibleStepCount } = get();
      if (mode !== 'scrolling') {
        return motion.panStep.get();
      }
      return getScrollStep(frozenPosition ?? motion.playPosition.get(), visibleStepCount);
    }

    /** Returns the section drawn at `fraction` of the width, and its step at the left edge. */
    function locateSection(fraction) {
      const { pages, visibleStepCount } = get();
      const leftStep = getLeftStep();
      const viewStep = leftStep + fraction * visibleStepCount;
      const page = pages.findLast((candidate) => candidate.viewStep <= viewStep) ?? pages[0];
      return { sectionId: page.sectionId, leftStep: leftStep - page.viewStep + page.firstStep };
    }

    /** Stops following playback, and slides to the nearest beat of the located section. */
    function settleView({ sectionId, leftStep } = locateSection(1 / 4)) {
      const wasFollowing = get().mode !== 'still';
      const wasHeld = isHeld;
      setMode('still');
      if (!wasFollowing) {
        // A finger may have stopped an earlier slide.
        panTo(panStep, { isAnimated: wasHeld });
        return;
      }
      editorStore.getState().selectSection(sectionId);
      motion.panStep.set(leftStep);
      panTo(Math.round(leftStep / STEPS_PER_BEAT) * STEPS_PER_BEAT, { isAnimated: true });
    }

    return {
      mode: 'still',
      zoomStepCount: STEPS_PER_BAR,
      ...getStillView(STEPS_PER_BAR),

      refreshView,
      panTo,
      setMode,
      locateSection,
      settleView,
      getPanStep: () => panStep,
      snapToStep: () => panTo(Math.round(panStep), { isAnimated: true }),
      isHeld: () => isHeld,

      /** Zooms around the center of the view. */
      setZoom(zoomStepCount) {
        const centerStep = panStep + get().visibleStepCount / 2;
        set({ zoomStepCount });
        panTo(Math.round(centerStep - zoomStepCount / 2));
      },

      /** Stops the view under a finger. It needs no render, so a tap costs only its edit. */
      holdView() {
        clearTimeout(settleTimer);
        isHeld = true;
        cancelAnimation(motion.panStep);
        if (get().mode === 'scrolling') {
          frozenPosition ??= motion.playPosition.get();
          motion.frozenPosition.set(frozenPosition);
        }
      },

      /** Settles a held view on `location` unless a second tap comes first. */
      releaseView(location) {
        clearTimeout(settleTimer);
        if (isHeld) {
          settleTimer = setTimeout(() => settleView(location), DOUBLE_TAP_TIMEOUT_MS);
        }
      },

      /** Pans to the page of `visibleStepCount` steps that holds `step`. */
      turnToStep(step) {
        const { visibleStepCount } = get();
        panTo(Math.floor(step / visibleStepCount) * visibleStepCount);
      },
    };
  });
}
