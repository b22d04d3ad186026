import { StyleSheet, View } from 'react-native';
import { fontFamilies, palette, radii } from '../../constants/tokens';
import { createGlow, setColorAlpha } from '../../utils/color';
import AppText from '../AppText';
import PressableScale from '../PressableScale';

const getSpokenName = (name) => name.replace('♭', ' flat').replace('♯', ' sharp');

/** One `tone` of getKeyTones as a choice of key root. It is filled while a row plays that tone. */
export default function KeyRootButton({ tone, isSelected, onSelect, style }) {
  const { pitchClass, name, color, isOnGrid } = tone;
  const backgroundColor = isOnGrid ? color : setColorAlpha(color, 0.12);
  return (
    <PressableScale
      role="radio"
      label={getSpokenName(name)}
      aria-checked={isSelected}
      onPress={() => onSelect(pitchClass)}
      style={[
        styles.button,
        isSelected && { borderColor: palette.text, boxShadow: createGlow(color) },
        style,
      ]}
    >
      <View style={[styles.fill, { backgroundColor }, isSelected && styles.selectedFill]} />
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
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  fill: { position: 'absolute', inset: -1, borderRadius: radii.pill },
  selectedFill: { inset: 2 },
  name: { fontFamily: fontFamilies.bold },
});
