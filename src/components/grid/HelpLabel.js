import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { fontFamilies, palette } from '../../constants/tokens';
import { usePlayback } from '../../contexts/stores';
import { useBoard } from './GridContext';

const FADE_CONFIG = { duration: 400, reduceMotion: ReduceMotion.Never };

function FadingText({ color, style, children }) {
  const isPlaying = usePlayback((state) => state.isPlaying);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isPlaying ? 0 : 1, FADE_CONFIG),
  }));
  return (
    <Animated.Text
      aria-hidden
      testID="help-label"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, { color }, style, fadeStyle]}
    >
      {children}
    </Animated.Text>
  );
}

/** A name that shows while help is on and fades during playback. It takes no space in the layout. */
export default function HelpLabel({ color = palette.textSecondary, ...textProps }) {
  const isHelpOn = useBoard((state) => state.isHelpOn);
  return isHelpOn ? <FadingText color={color} {...textProps} /> : null;
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontFamily: fontFamilies.semiBold,
    fontSize: 10.5,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
