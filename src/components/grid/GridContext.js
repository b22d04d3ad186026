import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../contexts/createRequiredContext';
import { useServices } from '../../contexts/ServicesContext';
import { useEditorStore, usePlaybackStore, usePreferencesStore } from '../../contexts/stores';
import { createBoardStore } from './model/createBoardStore';
import { createViewportStore } from './model/createViewportStore';
import { followPlayback } from './model/followPlayback';
import { animatePlayback, createGridMotion } from './model/gridMotion';
import { completeHint } from './model/hints';

const [GridContext, useGrid] = createRequiredContext('GridContext');

export { useGrid };
export const useBoard = (selector) => useStore(useGrid().boardStore, selector);
export const useViewport = (selector) => useStore(useGrid().viewportStore, selector);

function createGrid({ isMotionReduced, ...dependencies }) {
  const { preferencesStore } = dependencies;
  const motion = createGridMotion();
  return {
    ...dependencies,
    motion,
    boardStore: createBoardStore(),
    viewportStore: createViewportStore({ ...dependencies, motion }),
    completeHint: (hintId) => completeHint(preferencesStore, hintId),
    getFollowMode: () =>
      preferencesStore.getState().scrollWhilePlaying && !isMotionReduced ? 'scrolling' : 'paging',
  };
}

/** Provides the Grid's stores and shared values, and animates them while the Grid is in front. */
export function GridProvider({ children }) {
  const dependencies = {
    clock: useServices().clock,
    editorStore: useEditorStore(),
    playbackStore: usePlaybackStore(),
    preferencesStore: usePreferencesStore(),
    isFocused: useNavigation().isFocused,
    isMotionReduced: useReducedMotion(),
  };
  const [grid] = useState(() => createGrid(dependencies));

  useEffect(() => animatePlayback(grid), [grid]);
  useEffect(() => followPlayback(grid), [grid]);

  return <GridContext value={grid}>{children}</GridContext>;
}
