import { StyleSheet, View } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { INTERVAL_MODE_LABELS, TRACK_LABELS } from '../../constants/labels';
import { STEPS_PER_BAR, TRACKS } from '../../constants/music';
import { getSoundNames } from '../../constants/sounds';
import { palette, space, trackColors } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { getSilenceReason } from '../../music/jam';
import { getKeyName } from '../../music/noteNames';
import { getStepSeconds } from '../../music/timing';
import { formatCount, formatDuration } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import { getSongOutline } from './songOutline';

/** At the default text size. Larger text widens the items, so that fewer share a line. */
const MIN_FACT_WIDTH = 72;
const MIN_LANE_WIDTH = 115;

function getFacts(jam) {
  const { stepCount } = getSongOutline(jam);
  const modeLabel = INTERVAL_MODE_LABELS[jam.intervalMode];
  return [
    { value: `${jam.bpm} BPM`, caption: jam.swing > 0 ? 'With swing' : 'Tempo' },
    { value: getKeyName(jam), caption: jam.intervalMode === 'scale' ? 'Key' : modeLabel },
    {
      value: formatDuration(stepCount * getStepSeconds(jam.bpm)),
      caption: formatCount(stepCount / STEPS_PER_BAR, 'bar'),
    },
  ];
}

function describeLane(jam, track) {
  if (!jam.sections.some(({ notes }) => notes.some((note) => note.track === track))) {
    return 'Empty';
  }
  return getSilenceReason(jam, track)
    ? 'Muted'
    : getSoundNames(track)[jam.tracks[track].soundIndex];
}

/** A jam's tempo, key and length, and the sound on each lane. */
export default function JamFacts({ jam }) {
  const { fontScale } = useDeviceLayout();
  return (
    <Card style={styles.card}>
      <View style={styles.group}>
        {getFacts(jam).map(({ value, caption }) => (
          <View
            key={caption}
            accessible
            style={[styles.fact, { minWidth: MIN_FACT_WIDTH * fontScale }]}
          >
            <AppText variant="subheading">{value}</AppText>
            <AppText variant="caption" color={palette.textSecondary}>
              {caption}
            </AppText>
          </View>
        ))}
      </View>
      <View style={[styles.group, styles.lanes]}>
        {TRACKS.map((track) => (
          <View
            key={track}
            accessible
            style={[styles.lane, { minWidth: MIN_LANE_WIDTH * fontScale }]}
          >
            <IconBadge icon={TRACK_ICONS[track]} color={trackColors[track]} size={34} />
            <View style={styles.laneText}>
              <AppText variant="label" style={styles.laneName}>
                {TRACK_LABELS[track]}
              </AppText>
              <AppText variant="caption" color={palette.textSecondary}>
                {describeLane(jam, track)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 12, padding: 14 },
  fact: { flexGrow: 1, alignItems: 'center', gap: 2 },
  lanes: { borderTopWidth: 1, borderTopColor: palette.border },
  lane: { flexGrow: 1, flexBasis: '45%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  laneText: { flex: 1, gap: 1 },
  laneName: { fontSize: 14 },
});
