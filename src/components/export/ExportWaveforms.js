import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACKS } from '../../constants/music';
import { trackColors } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import { FORMAT_OPTIONS } from './formatOptions';
import Waveform from './Waveform';

const NO_LEVELS = [];

const ROWS_BY_FORMAT = {
  mix: [{ key: 'mix', Icon: FORMAT_OPTIONS.mix.icon, color: FORMAT_OPTIONS.mix.color, height: 84 }],
  stems: TRACKS.map((track) => ({
    key: track,
    Icon: TRACK_ICONS[track],
    color: trackColors[track],
    height: 22,
  })),
};

/** The waveform of each audio file of the export, measured from the samples written so far. */
export default function ExportWaveforms({ format }) {
  const waveforms = useExporter((state) => state.waveforms);
  const rows = ROWS_BY_FORMAT[format];
  if (!rows) {
    return null;
  }
  return (
    <View aria-hidden style={styles.rows}>
      {rows.map(({ key, Icon, color, height }, index) => (
        <View key={key} style={styles.row}>
          <Icon size={16} color={color} />
          <Waveform levels={waveforms[index] ?? NO_LEVELS} color={color} height={height} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
