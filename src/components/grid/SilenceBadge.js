import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import AppText from '../AppText';

export const SILENCE_LABELS = {
  muted: 'Muted',
  otherSolo: 'Silent: another lane is solo',
  zeroVolume: 'Silent: volume is at zero',
};

/** Says why a lane makes no sound, for players who cannot hear that it stopped. */
export default function SilenceBadge({ reason }) {
  return (
    <View aria-hidden style={styles.badge}>
      <VolumeX size={14} color={palette.text} />
      <AppText variant="caption" maxFontSizeMultiplier={1.2}>
        {SILENCE_LABELS[reason]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet,
    pointerEvents: 'none',
  },
});
