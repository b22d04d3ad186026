import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radii, space, TOUCH_TARGET_SIZE } from '../constants/tokens';
import { createGlow } from '../utils/color';
import AppText from './AppText';
import PressableScale from './PressableScale';

const CONTENT_COLORS = {
  primary: palette.text,
  secondary: palette.text,
  plain: palette.live,
  danger: palette.textOnBright,
};

/** A labelled button. `variant` is primary, secondary, plain or danger. `isBusy` disables it. */
export default function PillButton({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const color = CONTENT_COLORS[variant];
  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      pressedScale={0.97}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && Icon && <Icon size={19} color={color} />}
      <AppText variant="subheading" color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 18 },
  primary: { backgroundColor: palette.primary, boxShadow: createGlow(palette.primary) },
  secondary: { backgroundColor: palette.control },
  plain: { minHeight: TOUCH_TARGET_SIZE },
  danger: { backgroundColor: palette.error },
  label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
});
