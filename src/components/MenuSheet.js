import { StyleSheet, View } from 'react-native';
import { usePageLayout } from '../hooks/usePageLayout';
import BottomSheet from './BottomSheet';
import OptionRow from './OptionRow';

const TWO_COLUMN_SHEET_WIDTH = 750;

/**
 * A sheet of actions, each { label, description, icon, iconColor, accessory, disabled, onPress }.
 * Choosing one closes the sheet first, so the action may open another.
 */
export default function MenuSheet({ actions, onClose, ...sheetProps }) {
  const hasTwoColumns = usePageLayout().isRotatedPhone;
  return (
    <BottomSheet
      maxWidth={hasTwoColumns ? TWO_COLUMN_SHEET_WIDTH : undefined}
      onClose={onClose}
      {...sheetProps}
    >
      <View style={styles.actions}>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <OptionRow
            key={label}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={hasTwoColumns ? styles.halfRow : styles.fullRow}
            {...rowProps}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 12 },
  fullRow: { width: '100%' },
  halfRow: { width: '49%' },
});
