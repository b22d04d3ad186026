import { useIsFocused } from '@react-navigation/native';
import { Fragment, memo, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../contexts/stores';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import Callout from './Callout';
import EffectsColumn from './EffectsColumn';
import FirstRunHint from './FirstRunHint';
import FollowChip from './FollowChip';
import { useBoard, useGrid } from './GridContext';
import HelpLabel from './HelpLabel';
import LaneControls from './LaneControls';
import LanePreview from './LanePreview';
import { createBoardLayout } from './model/boardLayout';
import { fitRowsToSections } from './model/fitRows';
import PaintSurface from './PaintSurface';
import Playhead from './Playhead';
import RowLegend from './RowLegend';
import Ruler from './Ruler';
import TouchedNote from './TouchedNote';

function PlaybackOverlay({ layout }) {
  const isPlaying = usePlayback((state) => state.isPlaying);
  const isFocused = useIsFocused();
  if (!isPlaying || !isFocused) {
    return null;
  }
  return (
    <>
      <Playhead layout={layout} />
      <FollowChip layout={layout} />
    </>
  );
}

const BoardContent = memo(function BoardContent({ layout, onOpenSheet }) {
  const grid = useGrid();
  const { viewportStore } = grid;

  useLayoutEffect(() => fitRowsToSections(grid, layout), [grid, layout]);

  // A rotation can leave the board too narrow for the current zoom.
  useEffect(() => {
    const { zoomStepCount, setZoom } = viewportStore.getState();
    if (!layout.zoomStepCounts.includes(zoomStepCount)) {
      setZoom(layout.zoomStepCounts.at(-1));
    }
  }, [layout, viewportStore]);

  return (
    <>
      <Ruler layout={layout} />
      <HelpLabel style={[styles.rulerLabel, layout.columns.legend]}>Beats</HelpLabel>
      {layout.lanes.map((lane) => (
        <Fragment key={lane.track}>
          <LaneControls lane={lane} layout={layout} onOpenSheet={onOpenSheet} />
          {layout.isTablet && <RowLegend lane={lane} column={layout.columns.legend} />}
          <EffectsColumn lane={lane} column={layout.columns.effects} />
        </Fragment>
      ))}
      <PaintSurface layout={layout} />
      {layout.previews.map((preview) => (
        <LanePreview key={preview.track} preview={preview} layout={layout} />
      ))}
      <TouchedNote />
      <PlaybackOverlay layout={layout} />
    </>
  );
});

/** The ruler and the four lanes, laid out in the space that the bars leave. */
export default function GridBoard({ isCovered, onOpenSheet }) {
  const [size, setSize] = useState(null);
  const { isTablet } = useDeviceLayout();
  const enlargedTrack = useBoard((state) => state.enlargedTrack);
  const layout = useMemo(
    () => size && createBoardLayout({ ...size, isTablet, enlargedTrack }),
    [size, isTablet, enlargedTrack]
  );

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen that is hidden behind another can report an empty frame.
    if (height > 0 && (width !== size?.width || height !== size?.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View testID="grid-board" onLayout={handleLayout} style={styles.board}>
      {layout && (
        <>
          <BoardContent layout={layout} onOpenSheet={onOpenSheet} />
          <FirstRunHint layout={layout} isCovered={isCovered} />
          <Callout layout={layout} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  rulerLabel: { top: 5 },
});
