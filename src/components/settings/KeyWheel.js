import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { palette, TRANSITION_DURATION_MS } from '../../constants/tokens';
import { getFifthsIndex } from '../../music/noteColors';
import { getTonicName } from '../../music/noteNames';
import { setColorAlpha } from '../../utils/color';
import { getModulo } from '../../utils/math';
import AppText from '../AppText';
import KeyRootButton from './KeyRootButton';
import { getKeyTones, getToneColor } from './keyTones';

// Lengths are percentages of the wheel's diameter.
const CENTER = 50;
const RING_RADIUS = 39.5;
const BAND_WIDTH = 21;
const BUTTON_SIZE = 17.5;
const DEGREES_PER_FIFTH = 30;

/** A key's seven tones are adjacent fifths: half the circle, starting this far from the tonic. */
const BAND_START_FIFTHS = { major: -1, minor: -4 };
const BAND_COLOR = setColorAlpha(palette.primaryLight, 0.3);
const BAND_PATH = `M${CENTER} ${CENTER - RING_RADIUS}a1 1 0 0 1 0 ${2 * RING_RADIUS}`;

function getButtonStyle(fifthsIndex) {
  const radians = (fifthsIndex * DEGREES_PER_FIFTH * Math.PI) / 180;
  return {
    position: 'absolute',
    left: `${CENTER + RING_RADIUS * Math.sin(radians) - BUTTON_SIZE / 2}%`,
    top: `${CENTER - RING_RADIUS * Math.cos(radians) - BUTTON_SIZE / 2}%`,
    width: `${BUTTON_SIZE}%`,
    height: `${BUTTON_SIZE}%`,
  };
}

/** The band behind the tones of the key. It turns the shorter way round to a new key. */
function KeyBand({ keyRoot, scale }) {
  const targetDegrees = (getFifthsIndex(keyRoot) + BAND_START_FIFTHS[scale]) * DEGREES_PER_FIFTH;
  const degrees = useSharedValue(targetDegrees);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));

  useEffect(() => {
    const turnDegrees = getModulo(targetDegrees - degrees.get() + 180, 360) - 180;
    degrees.set(withTiming(degrees.get() + turnDegrees, { duration: TRANSITION_DURATION_MS }));
  }, [degrees, targetDegrees]);

  return (
    <Animated.View aria-hidden style={[styles.layer, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none">
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          stroke={palette.inset}
          strokeWidth={BAND_WIDTH}
        />
        <Path d={BAND_PATH} stroke={BAND_COLOR} strokeWidth={BAND_WIDTH} strokeLinecap="round" />
      </Svg>
    </Animated.View>
  );
}

/** The circle of fifths as a picker of the key root, with the key's name in its center. */
export default function KeyWheel({ jamKey, onSelectRoot }) {
  return (
    <View role="radiogroup" aria-label="Key" style={styles.wheel}>
      <KeyBand keyRoot={jamKey.keyRoot} scale={jamKey.scale} />
      <View accessible style={styles.keyName}>
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.2}
          color={getToneColor(jamKey.keyRoot)}
          style={styles.tonic}
        >
          {getTonicName(jamKey)}
        </AppText>
        <AppText maxFontSizeMultiplier={1.5} color={palette.textSecondary}>
          {jamKey.scale}
        </AppText>
      </View>
      {getKeyTones(jamKey).map((tone, fifthsIndex) => (
        <KeyRootButton
          key={tone.pitchClass}
          tone={tone}
          isSelected={tone.pitchClass === jamKey.keyRoot}
          onSelect={onSelectRoot}
          style={getButtonStyle(fifthsIndex)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: '100%',
    maxWidth: 272,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  keyName: { alignItems: 'center' },
  tonic: { fontSize: 44, lineHeight: 52 },
});
