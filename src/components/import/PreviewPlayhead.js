import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../constants/tokens';
import { createGlow } from '../../utils/color';

/** A line that crosses its parent while the shared value `songStep` passes through `page`. */
export default function PreviewPlayhead({ page, songStep }) {
  const [width, setWidth] = useState(0);
  const { startStep, lengthSteps } = page;
  const positionStyle = useAnimatedStyle(() => {
    const fraction = Math.min(Math.max((songStep.get() - startStep) / lengthSteps, 0), 1);
    return { transform: [{ translateX: fraction * width }] };
  });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Animated.View testID="preview-playhead" style={[styles.line, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: palette.live,
    boxShadow: createGlow(palette.live, 10),
  },
});
