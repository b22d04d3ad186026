import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { TRACKS } from '../../constants/music';
import { palette, space, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';

/** Above this text size, the lane names need two cards a row instead of four. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.15;

/** The open jam's MIDI channel for each lane. A tap calls `onSelectTrack(track)`. */
export default function LaneChannels({ onSelectTrack }) {
  const tracks = useEditor((state) => state.jam?.tracks);
  const { fontScale } = useDeviceLayout();
  if (!tracks) {
    return null;
  }
  return (
    <View style={styles.row}>
      {TRACKS.map((track) => (
        <Card
          key={track}
          label={`${TRACK_LABELS[track]} channel ${tracks[track].midiChannel}`}
          onPress={() => onSelectTrack(track)}
          style={[styles.card, fontScale > MAX_FOUR_COLUMN_FONT_SCALE && styles.wideCard]}
        >
          <IconBadge icon={TRACK_ICONS[track]} color={trackColors[track]} size={36} />
          <AppText variant="caption" color={palette.textSecondary}>
            {TRACK_LABELS[track]}
          </AppText>
          <AppText variant="heading" color={palette.midiChannel}>
            {tracks[track].midiChannel}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 0,
    paddingVertical: 12,
  },
  wideCard: { flexBasis: '40%' },
});
