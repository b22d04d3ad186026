import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../constants/tokens';

/** A horizontal bar filled to `progress`, from 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: palette.controlStrong },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.live },
});
