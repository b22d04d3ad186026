import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../constants/tokens';
import { useGrid } from './GridContext';

/** A bar that rises from its bottom edge with a lane's sound. `style` gives its full frame. */
export default function LevelMeter({ track, color, style }) {
  const level = useGrid().motion.levels[track];
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: level.get() }] }));
  return <Animated.View style={[styles.meter, { backgroundColor: color }, style, levelStyle]} />;
}

const styles = StyleSheet.create({
  meter: {
    position: 'absolute',
    borderRadius: radii.pill,
    transformOrigin: 'bottom',
    pointerEvents: 'none',
  },
});
