import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../constants/tokens';

/**
 * The background and safe area of a screen. While `sheet` is an element, it is drawn on top and
 * the screen's content is hidden from screen readers. A list that scrolls under the home indicator
 * sets `hasBottomInset` to false and pads its own content.
 */
export default function ScreenFrame({ sheet = null, hasBottomInset = true, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View style={styles.screen}>
      <LinearGradient
        colors={[palette.backgroundTop, palette.background]}
        style={styles.gradient}
      />
      <View aria-hidden={Boolean(sheet)} collapsable={false} style={[styles.content, padding]}>
        {children}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '38%' },
  content: { flex: 1 },
});
