import Metronome from 'lucide-react-native/icons/metronome';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { HAPTIC_SOURCES } from '../../constants/preferences';
import { palette, trackColors } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import SegmentedControl from '../SegmentedControl';

const SOURCE_LABELS = { accents: 'Accents', beat: 'Beat', ...TRACK_LABELS };
const SOURCE_ICONS = { accents: Sparkles, beat: Metronome, ...TRACK_ICONS };
const SOURCE_COLORS = { accents: palette.text, beat: palette.live, ...trackColors };

const OPTIONS = HAPTIC_SOURCES.map((value) => ({
  value,
  label: SOURCE_LABELS[value],
  icon: SOURCE_ICONS[value],
  iconColor: SOURCE_COLORS[value],
}));

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

/** Picks what the haptics follow: accents, the beat or one track. */
export default function HapticSourcePicker({ value, onChange }) {
  const minSegmentWidth = useDeviceLayout().fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33%';
  return (
    <SegmentedControl
      label="What you feel"
      options={OPTIONS}
      value={value}
      minSegmentWidth={minSegmentWidth}
      onChange={onChange}
    />
  );
}
