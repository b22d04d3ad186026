import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { STEPS_PER_BEAT } from '../../constants/music';
import { palette, radii } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { createRange } from '../../utils/math';
import AdjustableView from '../AdjustableView';
import { createLine } from './drawing/paths';
import { useGrid, useViewport } from './GridContext';
import { useSectionLength } from './gridHooks';
import { RULER_HEIGHT } from './model/boardLayout';
import { createRulerControls } from './model/createRulerControls';

const BEAT_HEIGHT = 4;
const BEAT_GAP = 3;
const RANGE_HEIGHT = 16;
const BEAT_SLIDE_MS = 90;

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Later steps' },
  { name: 'decrement', label: 'Earlier steps' },
  { name: 'activate', label: 'Zoom' },
];

/** Marks the playing beat by moving, never by flashing. */
function BeatMarker({ beatWidth }) {
  const { playingSegment } = useGrid().motion;
  const sectionId = useEditor((state) => state.sectionId);
  const markerStyle = useAnimatedStyle(() => {
    const segment = playingSegment.get();
    const beat = segment?.beat ?? 0;
    const duration = beat === 0 ? 0 : BEAT_SLIDE_MS;
    return {
      opacity: segment?.sectionId === sectionId ? 1 : 0,
      transform: [{ translateX: withTiming(beat * beatWidth, { duration }) }],
    };
  });
  return <Animated.View style={[styles.marker, { width: beatWidth - BEAT_GAP }, markerStyle]} />;
}

function VisibleRange({ stepWidth, visibleStepCount }) {
  const { panStep } = useGrid().motion;
  const rangeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, panStep.get()) * stepWidth }],
  }));
  return (
    <Animated.View style={[styles.range, { width: visibleStepCount * stepWidth }, rangeStyle]} />
  );
}

/** The section's beats. Dragging pans a section that is longer than the view; a double-tap zooms. */
export default function Ruler({ layout }) {
  const grid = useGrid();
  const sectionLength = useSectionLength();
  const visibleStepCount = useViewport((state) => state.visibleStepCount);
  const isScrolling = useViewport((state) => state.mode === 'scrolling');
  const { left, width } = layout.columns.cells;
  const controls = useMemo(() => createRulerControls(grid, layout), [grid, layout]);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .withTestId('ruler-pan')
          .runOnJS(true)
          .onBegin((event) => controls.beginDrag(event.x))
          .onUpdate((event) => controls.moveDrag(event.x))
          .onEnd(controls.endDrag),
        Gesture.Tap()
          .withTestId('ruler-zoom')
          .runOnJS(true)
          .numberOfTaps(2)
          .onStart(controls.cycleZoom)
      ),
    [controls]
  );

  const beatCount = sectionLength / STEPS_PER_BEAT;
  const beatWidth = width / beatCount;
  const inset = (BEAT_GAP + BEAT_HEIGHT) / 2;
  const beatPath = createRange(beatCount)
    .map((beat) => createLine(beat * beatWidth + inset, RULER_HEIGHT / 2, beatWidth - 2 * inset, 0))
    .join('');

  return (
    <GestureDetector gesture={gesture}>
      <AdjustableView
        label="Ruler"
        valueText={`Showing ${Math.min(visibleStepCount, sectionLength)} of ${sectionLength} steps`}
        actions={ACCESSIBILITY_ACTIONS}
        onAction={controls.performAction}
        style={[styles.ruler, { left, width }]}
      >
        {visibleStepCount < sectionLength && !isScrolling && (
          <VisibleRange stepWidth={width / sectionLength} visibleStepCount={visibleStepCount} />
        )}
        <Svg width={width} height={RULER_HEIGHT}>
          <Path
            d={beatPath}
            stroke={palette.controlStrong}
            strokeWidth={BEAT_HEIGHT}
            strokeLinecap="round"
          />
        </Svg>
        <BeatMarker beatWidth={beatWidth} />
      </AdjustableView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', top: 0, height: RULER_HEIGHT, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    left: BEAT_GAP / 2,
    top: (RULER_HEIGHT - BEAT_HEIGHT) / 2 - 1,
    height: BEAT_HEIGHT + 2,
    borderRadius: radii.pill,
    backgroundColor: palette.live,
  },
  range: {
    position: 'absolute',
    top: (RULER_HEIGHT - RANGE_HEIGHT) / 2,
    height: RANGE_HEIGHT,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.textSecondary,
    backgroundColor: palette.control,
  },
});
