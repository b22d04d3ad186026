import { StyleSheet } from 'react-native';
import { palette, radii, TOUCH_TARGET_SIZE } from '../constants/tokens';
import PressableScale from './PressableScale';

/** A round button with one icon. `label` is its screen-reader name. */
export default function IconButton({
  icon: Icon,
  color = palette.text,
  backgroundColor = palette.control,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale style={[styles.button, { backgroundColor }, style]} {...pressableProps}>
      <Icon size={21} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
