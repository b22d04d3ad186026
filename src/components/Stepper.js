import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/tokens';
import { useServices } from '../contexts/ServicesContext';
import { clampNumber } from '../utils/math';
import AppText from './AppText';
import IconButton from './IconButton';

/** Minus and plus buttons around a number, or around `children`. `label` names the quantity. */
export default function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  disabled = false,
  onChange,
  children,
}) {
  const { screenReader } = useServices();

  function changeBy(difference) {
    const nextValue = clampNumber(value + difference, minimum, maximum);
    onChange(nextValue);
    screenReader.announce(`${label} ${nextValue}`);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={disabled || value <= minimum}
        onPress={() => changeBy(-step)}
      />
      {children ?? (
        <AppText variant="heading" style={styles.value}>
          {value}
        </AppText>
      )}
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={disabled || value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  value: { minWidth: 44, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
