import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { palette, radii, trackColors } from '../../constants/tokens';
import { createGlow } from '../../utils/color';
import AppText from '../AppText';
import PressableScale from '../PressableScale';

/** One MIDI channel, with the icons of the `tracks` that send on it. */
export default function ChannelButton({ channel, tracks, isSelected, onSelect, style }) {
  const trackNames = tracks.map((track) => TRACK_LABELS[track]).join(', ');
  return (
    <PressableScale
      role="radio"
      label={`Channel ${channel}`}
      accessibilityHint={trackNames ? `Used by ${trackNames}` : undefined}
      aria-checked={isSelected}
      onPress={() => onSelect(channel)}
      style={[styles.button, isSelected && styles.selectedButton, style]}
    >
      <AppText
        variant={isSelected ? 'title' : 'subheading'}
        maxFontSizeMultiplier={1.4}
        color={isSelected ? palette.midiChannel : palette.text}
      >
        {channel}
      </AppText>
      <View style={styles.trackIcons}>
        {tracks.map((track) => {
          const Icon = TRACK_ICONS[track];
          return <Icon key={track} size={12} color={trackColors[track]} />;
        })}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.card,
  },
  // The dark fill keeps the blue number above 4.5:1.
  selectedButton: {
    borderColor: palette.midiChannel,
    backgroundColor: palette.background,
    boxShadow: createGlow(palette.midiChannel, 10),
  },
  trackIcons: { position: 'absolute', top: 4, right: 4, flexDirection: 'row', gap: 1 },
});
