import { useIsFocused } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pointer from 'lucide-react-native/icons/pointer';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { LOOP_MODE_ICONS } from '../../constants/icons';
import { STEPS_PER_BAR } from '../../constants/music';
import { trackColors } from '../../constants/tokens';
import { useEditor, usePlayback, usePreferences } from '../../contexts/stores';
import { setColorAlpha } from '../../utils/color';
import { LOOP_BUTTON_X } from './bars/LoopButton';
import Bubble from './Bubble';
import { useBoard, useGrid } from './GridContext';
import { getToggleHeight } from './model/boardLayout';
import { getCurrentHint } from './model/hints';

/** Once there are notes under it, a hint also leaves by itself: a player may never need it. */
const HINT_TIMEOUT_MS = 20000;
const BUBBLE_HALF_HEIGHT = 18;
const TOP_BAR_DISTANCE = 4;

function getPlacement(anchor, { lanes, columns }) {
  const lane = lanes.find(({ track }) => track === anchor) ?? lanes[0];
  const middleTop = lane.top + lane.height / 2 - BUBBLE_HALF_HEIGHT;
  const besideControls = { icon: ArrowLeft, minLeft: columns.legend.left, x: 0 };
  switch (anchor) {
    case 'play':
      return { icon: ArrowUp, x: 0, top: TOP_BAR_DISTANCE };
    case 'loop':
      return { icon: LOOP_MODE_ICONS.section, x: LOOP_BUTTON_X, top: TOP_BAR_DISTANCE };
    case 'controls':
      return { ...besideControls, top: middleTop - getToggleHeight(lane) };
    case 'solo':
      return { ...besideControls, top: middleTop + (lane.height - getToggleHeight(lane)) / 2 };
    default:
      return { icon: Pointer, x: columns.cells.left + columns.cells.width / 2, top: middleTop };
  }
}

/** An outlined cell above the first hint, inviting the first tap. */
function TapTarget({ layout }) {
  const [lane] = layout.lanes;
  const { left, width } = layout.columns.cells;
  const stepWidth = width / STEPS_PER_BAR;
  const frame = {
    left: left + (STEPS_PER_BAR / 2 - 1) * stepWidth,
    top: lane.top + (Math.floor(lane.rowCount / 2) - 3) * lane.rowHeight,
    width: stepWidth,
    height: lane.rowHeight,
  };
  return <View style={[styles.target, frame]} />;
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
    <>
      {hint.id === 'tap' && isBlank && <TapTarget layout={layout} />}
      <Bubble
        testID="hint"
        text={hint.text}
        boardWidth={layout.width}
        {...getPlacement(hint.anchor, layout)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: trackColors.melody,
    backgroundColor: setColorAlpha(trackColors.melody, 0.35),
    boxShadow: `0 0 0 6px ${setColorAlpha(trackColors.melody, 0.22)}, 0 0 0 12px ${setColorAlpha(trackColors.melody, 0.1)}`,
    pointerEvents: 'none',
  },
});
