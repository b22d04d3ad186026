import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import waveforms from '../../../assets/sounds/waveforms.json';
import { palette, radii, space, trackColors } from '../../constants/tokens';
import { createGlow } from '../../utils/color';
import AppText from '../AppText';
import Card from '../Card';

const BAR_PITCH = 3.5;
const BAR_WIDTH = 2;
const WAVEFORM_HEIGHT = 34;

function Waveform({ barHeights, color }) {
  const bars = barHeights.map((barHeight, index) => {
    // A zero-length line draws no cap on Android.
    const length = Math.max(0.1, barHeight * (WAVEFORM_HEIGHT - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(WAVEFORM_HEIGHT - length) / 2}v${length}`;
  });
  return (
    <Svg aria-hidden width={barHeights.length * BAR_PITCH} height={WAVEFORM_HEIGHT}>
      <Path d={bars.join('')} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
}

/** One sound of the strip. `isPreviewed` marks a sound that was played but is not selected. */
function SoundCard({ track, soundIndex, name, width, isSelected, isPreviewed, onSelect }) {
  const color = trackColors[track];
  return (
    <Card
      role="radio"
      label={name}
      aria-checked={isSelected}
      highlightColor={isSelected ? color : undefined}
      onPress={() => onSelect(soundIndex)}
      style={[styles.card, { width }, isSelected && { boxShadow: createGlow(color, 10) }]}
    >
      <Waveform
        barHeights={waveforms[track][soundIndex]}
        color={isSelected || isPreviewed ? color : palette.textSecondary}
      />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {isPreviewed && (
        <View style={styles.badge}>
          <AppText
            variant="overline"
            maxFontSizeMultiplier={1.2}
            color={palette.textOnBright}
            style={styles.badgeText}
          >
            Preview
          </AppText>
        </View>
      )}
    </Card>
  );
}

export default memo(SoundCard);

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingHorizontal: 2, paddingVertical: 14 },
  name: { fontSize: 13 },
  badge: {
    position: 'absolute',
    top: -9,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.text,
  },
  badgeText: { fontSize: 10 },
});
