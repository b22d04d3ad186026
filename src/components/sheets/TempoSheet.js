import Metronome from 'lucide-react-native/icons/metronome';
import { space } from '../../constants/tokens';
import BottomSheet from '../BottomSheet';
import Columns from '../settings/Columns';
import { useColumnCount } from '../settings/useColumnCount';
import SwingControl from './SwingControl';
import TempoControls from './TempoControls';

const WIDE_SHEET_WIDTH = 720;

/** Tempo and swing. The Grid stays in view, so that a change of speed can be seen. */
export default function TempoSheet({ onClose }) {
  const isWide = useColumnCount() > 1;
  return (
    <BottomSheet
      title="Tempo"
      subtitle="How fast this jam plays"
      icon={Metronome}
      isDimmed={false}
      maxWidth={isWide ? WIDE_SHEET_WIDTH : undefined}
      onClose={onClose}
    >
      <Columns stackGap={space.lg}>
        <TempoControls />
        <SwingControl />
      </Columns>
    </BottomSheet>
  );
}
