import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect } from 'react';
import { useEditor, usePlayback, usePreferences } from '../../contexts/stores';
import Bubble from './Bubble';
import { useBoard, useGrid } from './GridContext';
import { getCurrentHint } from './model/hints';

/** Once there are notes under it, a hint also leaves by itself: a player may never need it. */
const HINT_TIMEOUT_MS = 20000;
const BUBBLE_HALF_HEIGHT = 18;

function getPlacement(anchor, { lanes, columns }) {
  const lane = lanes.find(({ track }) => track === anchor) ?? lanes[0];
  const toggleHeight = Math.min(lane.height / 3, 56);
  const besideControls = { icon: ArrowLeft, minLeft: columns.legend.left, x: 0 };
  switch (anchor) {
    case 'topBar':
      return { icon: ArrowUp, x: 0, top: 4 };
    case 'controls':
      return {
        ...besideControls,
        top: lane.top + lane.height / 2 - toggleHeight - BUBBLE_HALF_HEIGHT,
      };
    case 'solo':
      return {
        ...besideControls,
        top: lane.top + lane.height - toggleHeight / 2 - BUBBLE_HALF_HEIGHT,
      };
    default:
      return {
        icon: Pointer,
        x: columns.cells.left + columns.cells.width / 2,
        top: lane.top + lane.height / 2 - BUBBLE_HALF_HEIGHT,
      };
  }
}

/** The one hint that a newcomer has not completed yet. */
export default function FirstRunHint({ layout, isCovered }) {
  const { completeHint } = useGrid();
  const hint = usePreferences((state) => getCurrentHint(state.completedHints));
  const isPlaying = usePlayback((state) => state.isPlaying);
  const isHelpOn = useBoard((state) => state.isHelpOn);
  const isBlank = useEditor(({ jam }) => jam.sections.length === 0);
  const isFocused = useIsFocused();
  const isVisible = hint !== undefined && isFocused && !isCovered && !isHelpOn;

  useEffect(() => {
    if (isPlaying) {
      completeHint('play');
    }
  }, [isPlaying, completeHint]);

  useEffect(() => {
    if (!isVisible || isBlank) {
      return undefined;
    }
    const timer = setTimeout(() => completeHint(hint.id), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isBlank, hint, completeHint]);

  if (!isVisible) {
    return null;
  }
  return (
    <Bubble text={hint.text} boardWidth={layout.width} {...getPlacement(hint.anchor, layout)} />
  );
}
