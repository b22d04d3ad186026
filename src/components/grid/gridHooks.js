import { useAnimatedStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '../../contexts/stores';
import { getEndStep, getTrackNotes } from '../../music/notes';
import { getSection } from '../../music/sections';
import { useBoard, useGrid, useViewport } from './GridContext';
import { clampFirstRow } from './model/boardLayout';
import { getScrollStep } from './model/pages';

/** Returns the fields of the open jam that decide pitches, names and colors. */
export function useJamKey() {
  return useEditor(
    useShallow(({ jam: { keyRoot, scale, intervalMode } }) => ({ keyRoot, scale, intervalMode }))
  );
}

export function useFirstRow(lane) {
  return useBoard((state) => clampFirstRow(lane, state.firstRows[lane.track]));
}

export function useSectionLength(sectionId) {
  return useEditor((state) => getSection(state.jam, sectionId ?? state.sectionId).lengthSteps);
}

/** Returns the notes that a page of `track` draws. The caller renders only when they change. */
export function usePageNotes(track, { sectionId, firstStep, stepCount }) {
  const selectPageNotes = (notes) =>
    notes.filter((note) => note.step < firstStep + stepCount && getEndStep(note) > firstStep);
  const notes = useEditor(
    useShallow(({ jam }) => selectPageNotes(getTrackNotes(getSection(jam, sectionId), track)))
  );
  const draftNotes = useBoard(
    useShallow(({ draft }) =>
      draft?.track === track && draft.sectionId === sectionId ? selectPageNotes(draft.notes) : null
    )
  );
  return draftNotes ?? notes;
}

/** Returns the animated style that moves a page to its position in the view. */
export function usePageStyle({ viewStep, isScrolling }, stepWidth) {
  const { playPosition, frozenPosition, panStep } = useGrid().motion;
  const visibleStepCount = useViewport((state) => state.visibleStepCount);
  return useAnimatedStyle(() => {
    const leftStep = isScrolling
      ? getScrollStep(frozenPosition.get() ?? playPosition.get(), visibleStepCount)
      : panStep.get();
    return { transform: [{ translateX: (viewStep - leftStep) * stepWidth }] };
  });
}
