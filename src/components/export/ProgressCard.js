import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useExporter } from '../../contexts/stores';
import { formatPercent } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import ExportWaveforms from './ExportWaveforms';
import { FORMAT_OPTIONS } from './formatOptions';

/** A running export: its waveforms and its progress. */
export default function ProgressCard() {
  const { screenReader } = useServices();
  const format = useExporter((state) => state.format);
  const progress = useExporter((state) => state.progress);
  const { progressLabel } = FORMAT_OPTIONS[format];

  useEffect(() => {
    screenReader.announce(progressLabel);
  }, [screenReader, progressLabel]);

  return (
    <Card style={styles.card}>
      <ExportWaveforms format={format} />
      <View style={styles.progress}>
        <View aria-hidden style={styles.labels}>
          <AppText variant="label" style={styles.title}>
            {progressLabel}
          </AppText>
          <AppText variant="label" color={palette.live} style={styles.percent}>
            {formatPercent(progress)}
          </AppText>
        </View>
        <ProgressBar label={progressLabel} progress={progress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  progress: { gap: space.sm },
  labels: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
});
