import { getSection } from '../../../music/sections';

/** What the ruler does with one finger or a screen reader. `x` is in points from its left edge. */
export function createRulerControls({ editorStore, viewportStore }, layout) {
  const viewport = viewportStore.getState();
  const getVisibleStepCount = () => viewportStore.getState().visibleStepCount;
  let lastX = 0;

  function getSectionLength() {
    const { jam, sectionId } = editorStore.getState();
    return getSection(jam, sectionId).lengthSteps;
  }

  /** Zooms in one level, or from the closest level out to the widest that the section fills. */
  function cycleZoom() {
    const closerLevel = layout.zoomStepCounts.findLast((level) => level < getVisibleStepCount());
    const widestLevel = layout.zoomStepCounts.findLast((level) => level <= getSectionLength());
    viewport.setZoom(closerLevel ?? Math.max(widestLevel, layout.zoomStepCounts[1]));
  }

  function turnPage(direction) {
    viewport.settleView();
    viewport.panTo(viewport.getPanStep() + direction * getVisibleStepCount());
  }

  return {
    cycleZoom,

    beginDrag(x) {
      lastX = x;
    },

    moveDrag(x) {
      const stepOffset = ((x - lastX) / layout.columns.cells.width) * getSectionLength();
      lastX = x;
      viewport.settleView();
      viewport.panTo(viewport.getPanStep() + stepOffset);
    },

    endDrag: viewport.snapToStep,

    performAction(actionName) {
      if (actionName === 'activate') {
        cycleZoom();
      } else {
        turnPage(actionName === 'increment' ? 1 : -1);
      }
    },
  };
}
