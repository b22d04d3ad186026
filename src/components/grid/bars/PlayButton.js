import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';
import { palette } from '../../../constants/tokens';
import { usePlayback } from '../../../contexts/stores';
import { createGlow } from '../../../utils/color';
import { useGrid } from '../GridContext';
import BarChip from './BarChip';

const TRANSPORT_NOTICES = {
  midiClock: 'Start and stop on your MIDI device',
  host: 'Start and stop in the host app',
};

/** Starts and stops playback. Under an external transport it only shows the state, and says why. */
export default function PlayButton() {
  const { playbackStore, boardStore } = useGrid();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const notice = usePlayback((state) => TRANSPORT_NOTICES[state.transportSource]);
  const Icon = isPlaying ? Square : Play;
  const color = notice ? palette.live : palette.textOnBright;

  function handlePress() {
    if (notice) {
      boardStore.getState().showCallout({ text: notice, x: 0, y: 0 });
    } else {
      playbackStore.getState().togglePlayback();
    }
  }

  return (
    <BarChip
      label={isPlaying ? 'Stop' : 'Play'}
      accessibilityHint={notice}
      helpText="Play"
      backgroundColor={notice ? palette.control : palette.live}
      onPress={handlePress}
      style={[styles.button, !notice && styles.glow]}
    >
      <Icon size={20} color={color} fill={color} />
    </BarChip>
  );
}

const styles = StyleSheet.create({
  button: { width: 54 },
  glow: { boxShadow: createGlow(palette.live, 14) },
});
