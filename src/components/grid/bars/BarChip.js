import { StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import AppText from '../../AppText';
import HoldableButton from '../../HoldableButton';
import HelpLabel from '../HelpLabel';

/** The bars have a fixed height, so that large text takes nothing from the lanes. */
export function BarText({ variant = 'label', style, ...textProps }) {
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

/** A pill of the Grid's bars: a round button with only an `icon`, or a chip around `children`. */
export default function BarChip({
  icon: Icon,
  color = palette.text,
  backgroundColor = palette.control,
  helpText,
  disabled = false,
  style,
  children,
  ...buttonProps
}) {
  return (
    <HoldableButton
      disabled={disabled}
      style={[styles.chip, children && styles.padded, { backgroundColor }, style]}
      {...buttonProps}
    >
      {Icon && (
        <Icon size={20} color={disabled ? palette.controlStrong : color} style={styles.icon} />
      )}
      {children}
      <HelpLabel style={styles.helpLabel}>{helpText}</HelpLabel>
    </HoldableButton>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    // Only the icon of a disabled chip is dimmed, so that its help label stays readable.
    opacity: 1,
  },
  padded: { paddingHorizontal: 12 },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
  helpLabel: { top: TOUCH_TARGET_SIZE + space.xs, left: 0, right: 0 },
});
