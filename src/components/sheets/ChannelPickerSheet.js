import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { MIDI_CHANNEL_COUNT, TRACKS } from '../../constants/music';
import { palette, space, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { mapTracks, updateTrack } from '../../music/jam';
import { createRange } from '../../utils/math';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ChannelButton from './ChannelButton';

const CHANNELS = createRange(MIDI_CHANNEL_COUNT).map((index) => index + 1);
const MIN_EIGHT_COLUMN_WIDTH = 520;

const selectChannels = ({ jam }) => jam && mapTracks((track) => jam.tracks[track].midiChannel);

function getChannelAdvice(sharingTracks) {
  if (sharingTracks.length === 0) {
    return 'Set your synth to the same channel. Drums are usually on 10.';
  }
  const trackNames = sharingTracks.map((track) => TRACK_LABELS[track]).join(' and ');
  return `Shared with ${trackNames}: one synth will play these lanes.`;
}

/** Picks the MIDI channel that `track` sends on. The chosen channel is blue. */
export default function ChannelPickerSheet({ track, onClose }) {
  const channelsByTrack = useEditor(useShallow(selectChannels));
  const applyEdit = useEditor((state) => state.applyEdit);
  const { width } = useDeviceLayout();
  if (!channelsByTrack) {
    return null;
  }
  const selectedChannel = channelsByTrack[track];
  const getOtherTracks = (channel) =>
    TRACKS.filter((other) => other !== track && channelsByTrack[other] === channel);
  const selectChannel = (midiChannel) =>
    applyEdit((jam) => updateTrack(jam, track, { midiChannel }));

  return (
    <BottomSheet
      title={`${TRACK_LABELS[track]} channel`}
      subtitle={`Sends MIDI on channel ${selectedChannel}`}
      icon={TRACK_ICONS[track]}
      iconColor={trackColors[track]}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="MIDI channel" style={styles.channels}>
        {CHANNELS.map((channel) => (
          <ChannelButton
            key={channel}
            channel={channel}
            tracks={getOtherTracks(channel)}
            isSelected={channel === selectedChannel}
            onSelect={selectChannel}
            style={width < MIN_EIGHT_COLUMN_WIDTH ? styles.quarterWidth : styles.eighthWidth}
          />
        ))}
      </View>
      <AppText variant="caption" color={palette.textSecondary}>
        {getChannelAdvice(getOtherTracks(selectedChannel))}
      </AppText>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  channels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.sm,
    paddingTop: 6,
  },
  quarterWidth: { width: '23.2%' },
  eighthWidth: { width: '11.3%' },
});
