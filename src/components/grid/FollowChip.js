import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/tokens';
import AppText from '../AppText';
import PressableScale from '../PressableScale';
import { useGrid, useViewport } from './GridContext';
import { RULER_HEIGHT } from './model/boardLayout';

/** Returns the view to playback after a touch stopped it. It lies on the ruler, over no cell. */
export default function FollowChip({ layout }) {
  const { viewportStore, getFollowMode } = useGrid();
  const isStill = useViewport((state) => state.mode === 'still');
  if (!isStill) {
    return null;
  }
  const { left, width } = layout.columns.effects;
  return (
    <PressableScale
      label="Follow"
      accessibilityHint="Moves the grid with the music again"
      hitSlop={{ top: 8, left: 8, right: 8 }}
      onPress={() => viewportStore.getState().setMode(getFollowMode())}
      style={[styles.target, { right: layout.width - left - width }]}
    >
      <View style={styles.chip}>
        <LocateFixed size={13} color={palette.textOnBright} />
        <AppText
          variant="overline"
          color={palette.textOnBright}
          allowFontScaling={false}
          style={styles.text}
        >
          Follow
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, height: RULER_HEIGHT, justifyContent: 'center' },
  chip: {
    height: RULER_HEIGHT - 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: radii.pill,
    backgroundColor: palette.live,
  },
  text: { letterSpacing: 0, textTransform: 'none' },
});
