import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useExporter } from '../../contexts/stores';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import { formatByteCount } from './exportText';
import ExportWaveforms from './ExportWaveforms';
import { FORMAT_OPTIONS } from './formatOptions';

const SHARE_FAILURE_MESSAGE = "The share sheet didn't open. Your file is safe, so try again.";

/** A finished export: its waveforms and its file. */
export default function ResultCard() {
  const { screenReader } = useServices();
  const { format, file, hasShareFailed } = useExporter((state) => state);
  const { doneLabel } = FORMAT_OPTIONS[format];

  useEffect(() => {
    screenReader.announce(hasShareFailed ? SHARE_FAILURE_MESSAGE : doneLabel);
  }, [screenReader, doneLabel, hasShareFailed]);

  return (
    <Card style={styles.card}>
      <ExportWaveforms format={format} />
      <View style={styles.summary}>
        <IconBadge icon={Check} />
        <View style={styles.text}>
          <AppText variant="label" role="heading">
            {doneLabel}
          </AppText>
          <AppText variant="caption" color={palette.textSecondary}>
            {`${file.name} · ${formatByteCount(file.byteCount)}`}
          </AppText>
        </View>
      </View>
      {hasShareFailed && (
        <AppText variant="caption" color={palette.error}>
          {SHARE_FAILURE_MESSAGE}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 3 },
});
