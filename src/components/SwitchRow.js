import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { palette, radii } from '../constants/tokens';
import OptionRow from './OptionRow';

const THUMB_TRAVEL = 20;

/** An OptionRow that is one switch: a tap anywhere on the row toggles `value`. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <OptionRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: palette.controlStrong,
  },
  checkedTrack: { backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: palette.text },
});
