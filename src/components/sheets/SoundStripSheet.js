import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { getSoundNames } from '../../constants/sounds';
import { trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import BottomSheet from '../BottomSheet';
import SoundStrip from './SoundStrip';
import TrackVolumeSlider from './TrackVolumeSlider';

const MAX_SHEET_WIDTH = 760;

/** Auditions and switches the sound of `track`, and sets its volume, while the loop plays on. */
export default function SoundStripSheet({ track, onClose }) {
  const soundIndex = useEditor((state) => state.jam?.tracks[track].soundIndex);
  if (soundIndex === undefined) {
    return null;
  }
  const names = getSoundNames(track);
  return (
    <BottomSheet
      title={track === 'rhythm' ? 'Drum set' : `${TRACK_LABELS[track]} sound`}
      subtitle={`${names[soundIndex]} · ${soundIndex + 1} of ${names.length}`}
      icon={TRACK_ICONS[track]}
      iconColor={trackColors[track]}
      isDimmed={false}
      maxWidth={MAX_SHEET_WIDTH}
      onClose={onClose}
    >
      <SoundStrip key={track} track={track} soundIndex={soundIndex} />
      <TrackVolumeSlider track={track} />
    </BottomSheet>
  );
}
