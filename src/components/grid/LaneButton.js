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
      <View style={[styles.disc, activeColor && { backgroundColor: activeColor }]}>
        <Icon size={iconSize} color={activeColor ? palette.textOnBright : color} />
        <HelpLabel color={color} style={styles.helpLabel}>
          {helpText}
        </HelpLabel>
      </View>
    </HoldableButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  helpLabel: { top: 26, width: 60, maxWidth: 60 },
});
