import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { palette } from '../../../constants/tokens';
import { useEditor, usePlayback } from '../../../contexts/stores';
import BarChip, { BarText } from './BarChip';

/** Shows the tempo in use: the jam's, or the external transport's with a lock. */
export default function TempoChip({ onPress }) {
  const jamBpm = useEditor(({ jam }) => jam.bpm);
  const externalBpm = usePlayback((state) => state.externalBpm);
  const isExternal = usePlayback((state) => state.transportSource !== null);
  const bpm = Math.round(externalBpm ?? jamBpm);
  return (
    <BarChip label={`Tempo, ${bpm} BPM`} helpText="Tempo" onPress={onPress} style={styles.chip}>
      <BarText variant="subheading">{bpm}</BarText>
      {isExternal ? (
        <Lock size={14} color={palette.textSecondary} />
      ) : (
        <BarText variant="overline" color={palette.textSecondary} style={styles.unit}>
          BPM
        </BarText>
      )}
    </BarChip>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 86, gap: 4 },
  unit: { marginTop: 4, fontSize: 10, letterSpacing: 0.4 },
});
