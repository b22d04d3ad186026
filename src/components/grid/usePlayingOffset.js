import { useDerivedValue } from 'react-native-reanimated';
import { useEditor } from '../../contexts/stores';
import { useGrid, useViewport } from './GridContext';
import { getScrollStep } from './model/pages';

/**
 * Returns a shared value: the distance in steps from the view's left edge to the start of the
 * playing section, or null while that section is not the one in view.
 */
export function usePlayingOffset() {
  const { playingSegment, playPosition, frozenPosition, panStep } = useGrid().motion;
  const isScrolling = useViewport((state) => state.mode === 'scrolling');
  const visibleStepCount = useViewport((state) => state.visibleStepCount);
  const sectionId = useEditor((state) => (isScrolling ? null : state.sectionId));

  return useDerivedValue(() => {
    const segment = playingSegment.get();
    if (segment === null) {
      return null;
    }
    if (isScrolling) {
      const position = frozenPosition.get() ?? playPosition.get();
      return segment.startStep - getScrollStep(position, visibleStepCount);
    }
    return segment.sectionId === sectionId ? -panStep.get() : null;
  });
}
