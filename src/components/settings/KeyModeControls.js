import { StyleSheet, View } from 'react-native';
import { INTERVAL_MODE_LABELS, SCALE_LABELS } from '../../constants/labels';
import { space } from '../../constants/tokens';
import SegmentedControl from '../SegmentedControl';
import { createOptions } from './options';

const SCALE_OPTIONS = createOptions(SCALE_LABELS);
const INTERVAL_MODE_OPTIONS = createOptions(INTERVAL_MODE_LABELS);

/** Major or minor, and the interval mode: stacked, or side by side with `isHorizontal`. */
export default function KeyModeControls({ jamKey, onChange, isHorizontal = false }) {
  return (
    <View style={[styles.controls, isHorizontal && styles.row]}>
      <View style={isHorizontal && styles.scale}>
        <SegmentedControl
          label="Major or minor"
          options={SCALE_OPTIONS}
          value={jamKey.scale}
          onChange={(scale) => onChange({ scale })}
        />
      </View>
      <View style={isHorizontal && styles.intervalMode}>
        <SegmentedControl
          label="Interval mode"
          options={INTERVAL_MODE_OPTIONS}
          value={jamKey.intervalMode}
          onChange={(intervalMode) => onChange({ intervalMode })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  row: { flexDirection: 'row' },
  scale: { flex: 1 },
  intervalMode: { flex: 2 },
});
