import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';
import { TRACK_LABELS } from '../../constants/labels';
import { palette, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { useGestureEdit } from '../../hooks/useGestureEdit';
import { setTrackVolume } from '../../music/jam';
import { formatPercent } from '../../utils/text';
import AmountSlider from '../AmountSlider';
import AppText from '../AppText';

/** The volume of one track, with its value as a percentage. */
export default function TrackVolumeSlider({ track }) {
  const volume = useEditor((state) => state.jam?.tracks[track].volume ?? 0);
  const { applyEdit, endGesture } = useGestureEdit();
  const Icon = volume === 0 ? VolumeX : Volume2;
  return (
    <View style={styles.row}>
      <Icon size={21} color={palette.textSecondary} />
      <View style={styles.slider}>
        <AmountSlider
          label={`${TRACK_LABELS[track]} volume`}
          valueText={formatPercent(volume)}
          value={volume}
          color={trackColors[track]}
          onChange={(value) => applyEdit((jam) => setTrackVolume(jam, track, value))}
          onComplete={endGesture}
        />
      </View>
      <AppText aria-hidden variant="label" color={palette.textSecondary} style={styles.value}>
        {formatPercent(volume)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  slider: { flex: 1 },
  value: { minWidth: 44, textAlign: 'right', fontSize: 14, fontVariant: ['tabular-nums'] },
});
