import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../constants/tokens';
import { setColorAlpha } from '../utils/color';

/** A decorative icon on a tinted disc. */
export default function IconBadge({ icon: Icon, color = palette.live, size = 40 }) {
  const backgroundColor = setColorAlpha(color, 0.16);
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
