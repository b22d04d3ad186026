import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../constants/tokens';
import { createGlow } from '../../utils/color';
import { useGrid } from './GridContext';

/** The note under the finger. It lights up as its preview sounds, and fades after the release. */
export default function TouchedNote() {
  const { touchedNote, touchedNoteOpacity } = useGrid().motion;
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, width, height, color } = touchedNote.get();
    return { left, top, width, height, backgroundColor: color };
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: touchedNoteOpacity.get() }));
  return <Animated.View style={[styles.note, frameStyle, fadeStyle]} />;
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    borderRadius: 5,
    boxShadow: createGlow(palette.text, 12),
    pointerEvents: 'none',
  },
});
