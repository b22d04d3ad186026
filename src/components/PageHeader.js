import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/tokens';
import AppText from './AppText';

/** A page's large title over a muted subtitle. It scrolls with the content, under NavigationBar. */
export default function PageHeader({ title, subtitle }) {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" maxFontSizeMultiplier={1.25}>
        {title}
      </AppText>
      {subtitle ? <AppText color={palette.textSecondary}>{subtitle}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, marginBottom: space.xs },
});
