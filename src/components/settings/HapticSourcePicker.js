import Metronome from 'lucide-react-native/icons/metronome';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { HAPTIC_SOURCES } from '../../constants/preferences';
import { palette, radii, space, trackColors } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import AppText from '../AppText';
import PressableScale from '../PressableScale';

const SOURCE_LABELS = { accents: 'Accents', beat: 'Beat', ...TRACK_LABELS };
const SOURCE_ICONS = { accents: Sparkles, beat: Metronome, ...TRACK_ICONS };
const SOURCE_COLORS = { accents: palette.text, beat: palette.live, ...trackColors };

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

/** Picks what the haptics follow: accents, the beat or one track. */
export default function HapticSourcePicker({ value, onChange }) {
  const minWidth = useDeviceLayout().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33%';
  return (
    <View role="radiogroup" aria-label="What you feel" style={styles.group}>
      {HAPTIC_SOURCES.map((source) => {
        const Icon = SOURCE_ICONS[source];
        const isSelected = source === value;
        return (
          <PressableScale
            key={source}
            role="radio"
            label={SOURCE_LABELS[source]}
            aria-checked={isSelected}
            onPress={() => onChange(source)}
            style={[styles.option, { minWidth }, isSelected && styles.selectedOption]}
          >
            <Icon size={18} color={isSelected ? palette.text : SOURCE_COLORS[source]} />
            <AppText
              variant="label"
              color={isSelected ? palette.text : palette.textSecondary}
              style={styles.label}
            >
              {SOURCE_LABELS[source]}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.control + 3,
    backgroundColor: palette.inset,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: palette.primary },
  label: { fontSize: 12.5 },
});
