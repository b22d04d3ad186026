import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACKS } from '../../constants/music';
import { trackColors } from '../../constants/tokens';
import { useExporter } from '../../contexts/stores';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { FORMAT_OPTIONS } from './formatOptions';
import Waveform from './Waveform';

const NO_LEVELS = [];

/** The waveforms share this fraction of the window's height. */
const HEIGHT_FRACTION = 0.21;

const ROWS_BY_FORMAT = {
  mix: [{ key: 'mix', Icon: FORMAT_OPTIONS.mix.icon, color: FORMAT_OPTIONS.mix.color }],
  stems: TRACKS.map((track) => ({
    key: track,
    Icon: TRACK_ICONS[track],
    color: trackColors[track],
  })),
};

/** The waveform of each audio file of the export, measured from the samples written so far. */
export default function ExportWaveforms({ format }) {
  const waveforms = useExporter((state) => state.waveforms);
  const { height: windowHeight } = useDeviceLayout();
  const rows = ROWS_BY_FORMAT[format];
  if (!rows) {
    return null;
  }
  const height = Math.round((windowHeight * HEIGHT_FRACTION) / rows.length);
  return (
    <View aria-hidden style={styles.rows}>
      {rows.map(({ key, Icon, color }, index) => (
        <View key={key} style={styles.row}>
          <Icon size={18} color={color} />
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
