import { StyleSheet, View } from 'react-native';
import PillButton from '../../src/components/PillButton';
import { space } from '../../src/constants/tokens';

/** Buttons of equal width. `actions` maps each label to its handler. */
export default function ButtonRow({ actions, disabled = false }) {
  return (
    <View style={styles.row}>
      {Object.entries(actions).map(([label, onPress]) => (
        <PillButton
          key={label}
          label={label}
          variant="secondary"
          isCompact
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
