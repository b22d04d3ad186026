import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../constants/tokens';
import { createGlow } from '../../utils/color';
import { useGrid, useViewport } from './GridContext';
import { RULER_HEIGHT } from './model/boardLayout';
import PlayheadClock from './PlayheadClock';
import { usePlayingOffset } from './usePlayingOffset';

const LINE_WIDTH = 2;

/** The line at the step that is heard now. */
export default function Playhead({ layout }) {
  const { playPosition, playingSegment } = useGrid().motion;
  const playingOffset = usePlayingOffset();
  const visibleStepCount = useViewport((state) => state.visibleStepCount);
  const { left, width } = layout.columns.cells;

  const positionStyle = useAnimatedStyle(() => {
    const offset = playingOffset.get();
    const segment = playingSegment.get();
    const step = offset === null || !segment ? -1 : offset + playPosition.get() - segment.startStep;
    return {
      opacity: step >= 0 && step <= visibleStepCount ? 1 : 0,
      transform: [{ translateX: (step / visibleStepCount) * width - LINE_WIDTH / 2 }],
    };
  });

  const extent = layout.hasPreviewRow ? { height: layout.lanes[0].height } : { bottom: 0 };
  return (
    <>
      <PlayheadClock />
      <Animated.View testID="playhead" style={[styles.line, { left }, extent, positionStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: RULER_HEIGHT,
    width: LINE_WIDTH,
    borderRadius: LINE_WIDTH / 2,
    backgroundColor: palette.live,
    boxShadow: createGlow(palette.live, 6),
    pointerEvents: 'none',
  },
});
