import { StyleSheet, View } from 'react-native';
import { INTERVAL_MODE_LABELS, SCALE_LABELS } from '../../constants/labels';
import { space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import SegmentedControl from '../SegmentedControl';
import { createOptions } from './options';

const SCALE_OPTIONS = createOptions(SCALE_LABELS);
const INTERVAL_MODE_OPTIONS = createOptions(INTERVAL_MODE_LABELS);

/** The screen width that five interval modes need on one line, at the default text size. */
const MIN_ONE_LINE_WIDTH = 345;
const ONE_LINE = [INTERVAL_MODE_OPTIONS];
const TWO_LINES = [INTERVAL_MODE_OPTIONS.slice(0, 2), INTERVAL_MODE_OPTIONS.slice(2)];

/** Major or minor, and the interval mode: stacked, or side by side with `isHorizontal`. */
export default function KeyModeControls({ jamKey, onChange, isHorizontal = false, style }) {
  const { width, fontScale } = useDeviceLayout();
  const lines = isHorizontal || width >= MIN_ONE_LINE_WIDTH * fontScale ? ONE_LINE : TWO_LINES;
  return (
    <View style={[styles.controls, isHorizontal && styles.row, style]}>
      <View style={isHorizontal && styles.scale}>
        <SegmentedControl
          label="Major or minor"
          options={SCALE_OPTIONS}
          value={jamKey.scale}
          onChange={(scale) => onChange({ scale })}
        />
      </View>
      <View style={[styles.lines, isHorizontal && styles.intervalMode]}>
        {lines.map((options) => (
          <SegmentedControl
            key={options[0].value}
            label="Interval mode"
            options={options}
            value={jamKey.intervalMode}
            onChange={(intervalMode) => onChange({ intervalMode })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm },
  row: { flexDirection: 'row' },
  lines: { gap: 2 },
  scale: { flex: 3 },
  intervalMode: { flex: 7 },
});
