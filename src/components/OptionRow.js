import { StyleSheet, View } from 'react-native';
import { palette } from '../constants/tokens';
import { useDeviceLayout } from '../hooks/useDeviceLayout';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';

/** In points at normal text size. In a narrower window, large text would break inside words. */
const MIN_BADGE_WINDOW_WIDTH = 220;

/** A card with a badge, a title, a description and a trailing `accessory`. Takes Card's props. */
export default function OptionRow({
  icon,
  iconColor,
  title,
  description,
  accessory = null,
  style,
  ...cardProps
}) {
  const { width, fontScale } = useDeviceLayout();
  const hasRoomForBadge = width / fontScale >= MIN_BADGE_WINDOW_WIDTH;
  const controlProps = cardProps.onPress && { label: title, accessibilityHint: description };
  return (
    <Card style={[styles.row, style]} {...controlProps} {...cardProps}>
      {icon && hasRoomForBadge && <IconBadge icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {description ? (
          <AppText variant="caption" color={palette.textSecondary}>
            {description}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 3 },
});
