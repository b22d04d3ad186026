import { StyleSheet, View } from 'react-native';
import { palette, radii, space, TOUCH_TARGET_SIZE } from '../constants/tokens';
import AppText from './AppText';
import PressableScale from './PressableScale';

/** Picks one of `options`, each { value, label, icon, iconColor }. Segments wrap if they need to. */
export default function SegmentedControl({
  label,
  options,
  value,
  onChange,
  minSegmentWidth = TOUCH_TARGET_SIZE,
  disabled = false,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: minSegmentWidth },
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && (
              <option.icon size={18} color={isSelected ? palette.text : option.iconColor} />
            )}
            <AppText
              variant="label"
              color={isSelected ? palette.text : palette.textSecondary}
              style={options.length > 4 ? styles.denseLabel : styles.label}
            >
              {option.label}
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
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: palette.primary },
  label: { fontSize: 14 },
  denseLabel: { fontSize: 12.5 },
});
