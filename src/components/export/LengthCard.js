import { StyleSheet, View } from 'react-native';
import { MAX_EXPORT_BAR_COUNT } from '../../constants/music';
import { palette, space } from '../../constants/tokens';
import { MIN_EXPORT_BAR_COUNT } from '../../services/export/exportRequest';
import AppText from '../AppText';
import Card from '../Card';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';
import { describeLength, getRangeLabel } from './exportText';

const RANGES = ['song', 'bank', 'section'];
const REPEAT_COUNTS = [1, 2, 4, 8];

function createRepeatOptions(rangeBarCount) {
  return REPEAT_COUNTS.map((repeatCount) => ({
    value: repeatCount * rangeBarCount,
    label: repeatCount === 1 ? 'Once' : `${repeatCount} times`,
  })).filter(({ value }) => value <= MAX_EXPORT_BAR_COUNT);
}

/** Chooses the range and the bar count, bar by bar or as repeats of the range. */
export default function LengthCard({ options, sectionId }) {
  const { request, range, rangeBarCount, rangeLabel, selectRange, updateOptions } = options;
  const barIncrement = Number.isInteger(rangeBarCount) ? 1 : MIN_EXPORT_BAR_COUNT;
  const repeatOptions = createRepeatOptions(rangeBarCount);
  const setBarCount = (barCount) => updateOptions({ barCount });

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Range"
        options={RANGES.map((value) => ({ value, label: getRangeLabel(value, sectionId) }))}
        value={range}
        onChange={selectRange}
      />
      <View style={styles.barsRow}>
        <View style={styles.text}>
          <AppText variant="label">Bars</AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {describeLength(rangeLabel, request)}
          </AppText>
        </View>
        <Stepper
          label="bars"
          value={request.barCount}
          minimum={barIncrement}
          maximum={MAX_EXPORT_BAR_COUNT}
          step={barIncrement}
          onChange={setBarCount}
        />
      </View>
      {repeatOptions.length > 1 && (
        <SegmentedControl
          label="Repeats"
          options={repeatOptions}
          value={request.barCount}
          onChange={setBarCount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 10 },
  barsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  text: { flexGrow: 1, gap: 3 },
});
