import { StyleSheet, View } from 'react-native';
import { fontFamilies, palette, radii } from '../../constants/tokens';
import { createGlow, setColorAlpha } from '../../utils/color';
import AppText from '../AppText';
import PressableScale from '../PressableScale';

const RING_WIDTH = 2;
const SELECTION_GAP = 2;

const getSpokenName = (name) => name.replace('♭', ' flat').replace('♯', ' sharp');

/** One `tone` of getKeyTones as a choice of key root. It is filled while a row plays that tone. */
export default function KeyRootButton({
  tone,
  isSelected,
  cornerRadius = radii.pill,
  onSelect,
  style,
}) {
  const { pitchClass, name, color, isOnGrid } = tone;
  const backgroundColor = isOnGrid ? color : setColorAlpha(color, 0.16);
  const inset = isSelected ? SELECTION_GAP : -RING_WIDTH;
  const fillStyle = { inset, backgroundColor, borderRadius: cornerRadius - RING_WIDTH - inset };
  return (
    <PressableScale
      role="radio"
      label={getSpokenName(name)}
      aria-checked={isSelected}
      onPress={() => onSelect(pitchClass)}
      style={[
        styles.button,
        { borderRadius: cornerRadius },
        isSelected && { borderColor: palette.text, boxShadow: createGlow(color) },
        style,
      ]}
    >
      <View style={[styles.fill, fillStyle]} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.3}
        color={isOnGrid ? palette.textOnBright : color}
        style={styles.name}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    // An opaque base keeps the contrast of a dimmed name the same on every surface.
    backgroundColor: palette.background,
  },
  fill: { position: 'absolute' },
  name: { fontFamily: fontFamilies.bold },
});
