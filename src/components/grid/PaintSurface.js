import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useGrid } from './GridContext';
import LaneCells from './LaneCells';
import { createTouchRouter } from './model/createTouchRouter';

/** The cells of every editable lane under one gesture, so that two fingers may span lanes. */
export default function PaintSurface({ layout }) {
  const grid = useGrid();
  const router = useMemo(() => createTouchRouter(grid, layout), [grid, layout]);

  // A rotation or an enlarged lane moves the cells away from under a finger.
  useEffect(() => router.cancelTouches, [router]);

  // Only the raw touches are used: a pan's translation omits its activation distance, and the
  // library's double-tap does not know whether both taps hit the same note.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('paint')
        .runOnJS(true)
        .onTouchesDown(router.handleTouchesDown)
        .onTouchesMove(router.handleTouchesMove)
        .onTouchesUp(router.handleTouchesUp)
        .onTouchesCancelled(router.cancelTouches),
    [router]
  );

  const { lanes, lanesTop, lanesBottom, columns } = layout;
  const frame = { ...columns.cells, top: lanesTop, height: lanesBottom - lanesTop };
  return (
    <GestureDetector gesture={gesture}>
      <View testID="paint-surface" collapsable={false} style={[styles.surface, frame]}>
        {lanes.map((lane) => (
          <LaneCells key={lane.track} lane={lane} top={lane.top - lanesTop} width={frame.width} />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute' },
});
