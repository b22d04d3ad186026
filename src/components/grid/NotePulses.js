import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../constants/tokens';
import { createGlow } from '../../utils/color';
import { createRange } from '../../utils/math';
import { useGrid } from './GridContext';
import { usePlayingOffset } from './usePlayingOffset';

const HALO_OUTSET = 1.5;

function RowPulse({ soundingNotes, row, top, rowHeight, stepWidth }) {
  const pulseStyle = useAnimatedStyle(() => {
    const note = soundingNotes.get()[row];
    return {
      opacity: note ? 1 : 0,
      width: (note?.lengthSteps ?? 1) * stepWidth + 2 * HALO_OUTSET,
      borderColor: note?.color ?? palette.text,
      transform: [{ translateX: (note?.step ?? 0) * stepWidth - HALO_OUTSET }],
    };
  });
  const frame = { top: top - HALO_OUTSET, height: rowHeight + 2 * HALO_OUTSET };
  return <Animated.View style={[styles.pulse, frame, pulseStyle]} />;
}

/**
 * A halo around each sounding note of a lane. Notes never overlap on a row, so one view a row is
 * enough. Halos are outlines, which keeps a dense pattern within WCAG's flash limits.
 */
export default function NotePulses({ lane, firstRow, stepWidth }) {
  const soundingNotes = useGrid().motion.soundingNotes[lane.track];
  const playingOffset = usePlayingOffset();
  const sectionStyle = useAnimatedStyle(() => ({
    opacity: playingOffset.get() === null ? 0 : 1,
    transform: [{ translateX: (playingOffset.get() ?? 0) * stepWidth }],
  }));

  return (
    <Animated.View style={[styles.section, sectionStyle]}>
      {createRange(lane.rowCount).map((index) => (
        <RowPulse
          key={index}
          soundingNotes={soundingNotes}
          row={firstRow + index}
          top={lane.height - (index + 1) * lane.rowHeight}
          rowHeight={lane.rowHeight}
          stepWidth={stepWidth}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  section: { position: 'absolute', inset: 0 },
  pulse: {
    position: 'absolute',
    borderWidth: 1.5,
    borderRadius: 7,
    boxShadow: createGlow(palette.text, 8),
  },
});
