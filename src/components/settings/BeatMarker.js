import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../constants/music';
import { palette, radii } from '../../constants/tokens';
import { usePlayback } from '../../contexts/stores';
import { createRange } from '../../utils/math';

const BEATS_PER_BAR = STEPS_PER_BAR / STEPS_PER_BEAT;
const DOT_WIDTH = 18;
const DOT_GAP = 5;

/** A marker that moves along the beats of the bar as they are heard, without a React render. */
export default function BeatMarker() {
  const isPlaying = usePlayback((state) => state.isPlaying);
  const subscribeToSteps = usePlayback((state) => state.subscribeToSteps);
  const beatIndex = useSharedValue(0);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: beatIndex.get() * (DOT_WIDTH + DOT_GAP) }],
  }));

  useEffect(
    () =>
      subscribeToSteps(({ sectionStep }) =>
        beatIndex.set(Math.floor(sectionStep / STEPS_PER_BEAT) % BEATS_PER_BAR)
      ),
    [subscribeToSteps, beatIndex]
  );

  return (
    <View aria-hidden style={styles.row}>
      {createRange(BEATS_PER_BAR).map((index) => (
        <View key={index} style={styles.dot} />
      ))}
      {isPlaying && (
        <Animated.View testID="beat-marker" style={[styles.dot, styles.marker, markerStyle]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: DOT_GAP },
  dot: {
    width: DOT_WIDTH,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.controlStrong,
  },
  marker: { position: 'absolute', left: 0, backgroundColor: palette.live },
});
