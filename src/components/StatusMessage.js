import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/tokens';
import AppText from './AppText';
import IconBadge from './IconBadge';

/** A centered empty, loading or error state. `children` are the buttons that lead on from it. */
export default function StatusMessage({
  icon,
  color = palette.primaryLight,
  isLoading = false,
  title,
  message,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      {isLoading && <ActivityIndicator size="large" color={palette.live} aria-label={title} />}
      {icon && <IconBadge icon={icon} color={color} size={72} />}
      <AppText variant="heading" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color={palette.textSecondary} style={[styles.text, styles.message]}>
          {message}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  message: { marginTop: -space.sm, lineHeight: 22 },
  actions: { width: '100%', maxWidth: 320, gap: 12, marginTop: space.sm },
});
