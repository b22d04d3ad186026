import { StyleSheet, View } from 'react-native';
import { palette, radii, space } from '../constants/tokens';
import { setColorAlpha } from '../utils/color';
import PressableScale from './PressableScale';

/** A translucent surface. With `onPress` it is a control and needs a `label`. */
export default function Card({ highlightColor, onPress, style, ...props }) {
  const highlightStyle = highlightColor && {
    borderColor: highlightColor,
    backgroundColor: setColorAlpha(highlightColor, 0.1),
  };
  const cardStyle = [styles.card, highlightStyle, style];
  if (onPress) {
    return <PressableScale pressedScale={0.98} onPress={onPress} style={cardStyle} {...props} />;
  }
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
});
