import { LinearGradient } from 'expo-linear-gradient';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { getSoundNames } from '../../constants/sounds';
import { palette, radii, trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { getSilenceReason, updateTrack } from '../../music/jam';
import { setColorAlpha } from '../../utils/color';
import { useGrid } from './GridContext';
import LaneButton from './LaneButton';
import LevelMeter from './LevelMeter';
import { getToggleHeight } from './model/boardLayout';
import { SILENCE_LABELS } from './SilenceBadge';
import { useSoundSlide } from './useSoundSlide';

/** A lane's control column: its icon (tap to enlarge, hold for sounds), mute, solo and meter. */
function LaneControls({ lane, layout, onOpenSheet }) {
  const { track } = lane;
  const { editorStore, boardStore, completeHint } = useGrid();
  const { muted, solo, soundIndex } = useEditor(({ jam }) => jam.tracks[track]);
  const silenceReason = useEditor(({ jam }) => getSilenceReason(jam, track));
  const { startSlide, touchHandlers } = useSoundSlide(track);
  const name = TRACK_LABELS[track];
  const color = trackColors[track];
  const isEnlarged = layout.lanes.length === 1;
  const helpStyle = layout.isTablet && styles.withHelpLabel;
  const toggleStyle = [styles.toggle, { height: getToggleHeight(lane) }, helpStyle];

  function changeTrack(changes) {
    editorStore.getState().applyUntrackedEdit((jam) => updateTrack(jam, track, changes));
  }

  function handleIconPress() {
    if (layout.canShowAllLanes) {
      boardStore.getState().setEnlargedTrack(isEnlarged ? null : track);
    } else {
      onOpenSheet({ name: 'sounds', track });
    }
  }

  function handleIconHold() {
    startSlide();
    completeHint('holdLane');
    onOpenSheet({ name: 'sounds', track });
  }

  function handleSoloHold() {
    completeHint('holdSolo');
    onOpenSheet({ name: 'channel', track });
  }

  return (
    <LinearGradient
      colors={[setColorAlpha(color, 0.26), setColorAlpha(color, 0.1)]}
      style={[styles.column, layout.columns.controls, { top: lane.top, height: lane.height }]}
    >
      <LaneButton
        label={`${name} lane`}
        aria-expanded={isEnlarged}
        aria-valuetext={[getSoundNames(track)[soundIndex], SILENCE_LABELS[silenceReason]]
          .filter(Boolean)
          .join(', ')}
        icon={TRACK_ICONS[track]}
        iconSize={layout.isTablet ? 25 : 21}
        color={color}
        helpText={name}
        holdLabel="Choose sound"
        onPress={handleIconPress}
        onHold={handleIconHold}
        style={[styles.icon, helpStyle]}
        {...touchHandlers}
      />
      <LaneButton
        label={`Mute ${name}`}
        aria-selected={muted}
        icon={muted ? VolumeX : Volume2}
        activeColor={muted ? palette.text : undefined}
        helpText="Mute"
        onPress={() => changeTrack({ muted: !muted })}
        style={toggleStyle}
      />
      <LaneButton
        label={`Solo ${name}`}
        aria-selected={solo}
        icon={Headphones}
        activeColor={solo ? color : undefined}
        helpText="Solo"
        holdLabel="Choose MIDI channel"
        onPress={() => changeTrack({ solo: !solo })}
        onHold={handleSoloHold}
        style={toggleStyle}
      />
      <LevelMeter track={track} color={color} style={styles.meter} />
    </LinearGradient>
  );
}

export default memo(LaneControls);

const styles = StyleSheet.create({
  column: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
  icon: { flex: 1 },
  toggle: { borderTopWidth: 1, borderTopColor: palette.inset },
  withHelpLabel: { paddingBottom: 10 },
  meter: { top: 8, bottom: 8, right: 1.5, width: 2.5 },
});
