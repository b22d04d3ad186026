import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';
import HoldableButton from '../HoldableButton';
import HelpLabel from './HelpLabel';

/** One button of a lane's control column. While `activeColor` is set, the icon sits on that color. */
export default function LaneButton({
  icon: Icon,
  iconSize = 17,
  color = palette.textSecondary,
  activeColor,
  helpText,
  style,
  ...buttonProps
}) {
  return (
    <HoldableButton pressedScale={0.85} style={[styles.button, style]} {...buttonProps}>
      {activeColor && <View style={[styles.disc, { backgroundColor: activeColor }]} />}
      <Icon
        size={iconSize}
        color={activeColor ? palette.textOnBright : color}
        style={styles.icon}
      />
      <HelpLabel color={color} style={styles.helpLabel}>
        {helpText}
      </HelpLabel>
    </HoldableButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', width: 26, height: 26, borderRadius: 13 },
  icon: { zIndex: 1 },
  helpLabel: { top: '50%', left: 0, right: 0, marginTop: 8 },
});
