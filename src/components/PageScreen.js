import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space } from '../constants/tokens';
import NavigationBar from './NavigationBar';
import PageHeader from './PageHeader';
import ScreenFrame from './ScreenFrame';

/** A scrolling page of a centered width, with a NavigationBar, a title and a fixed `footer`. */
export default function PageScreen({
  title,
  subtitle,
  isModal = false,
  onBack,
  actions = null,
  footer = null,
  sheet = null,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + space.md };
  return (
    <ScreenFrame sheet={sheet} hasBottomInset={false}>
      <NavigationBar isModal={isModal} onBack={onBack}>
        {actions}
      </NavigationBar>
      <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
        <View style={[styles.column, styles.body, { maxWidth }, !footer && bottomPadding]}>
          {title ? <PageHeader title={title} subtitle={subtitle} /> : null}
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View style={[styles.column, styles.footer, { maxWidth }, bottomPadding]}>{footer}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center', gap: 12, paddingHorizontal: space.screen },
  body: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.md },
  footer: { paddingTop: 12 },
});
