import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../../constants/tokens';
import OptionRow from '../OptionRow';
import { FORMAT_OPTIONS } from './formatOptions';

/** The three export formats as radio rows. */
export default function FormatPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.group}>
      {Object.entries(FORMAT_OPTIONS).map(([format, { icon, color, title, description }]) => {
        const isSelected = format === value;
        return (
          <OptionRow
            key={format}
            role="radio"
            aria-checked={isSelected}
            icon={icon}
            iconColor={color}
            title={title}
            description={description}
            highlightColor={isSelected ? palette.live : undefined}
            accessory={<View style={[styles.mark, isSelected && styles.selectedMark]} />}
            onPress={() => onChange(format)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.textSecondary,
  },
  selectedMark: { borderWidth: 7, borderColor: palette.live },
});
