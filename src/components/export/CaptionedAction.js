import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { usePageLayout } from '../../hooks/usePageLayout';
import AppText from '../AppText';

/** A button, given as `children`, with a caption below it, or beside it on a rotated phone. */
export default function CaptionedAction({ caption, isWarning = false, children }) {
  const { isRotatedPhone } = usePageLayout();
  return (
    <View style={isRotatedPhone ? styles.row : styles.column}>
      {children}
      <AppText
        variant="caption"
        color={isWarning ? palette.gold : palette.textSecondary}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexShrink: 1, flexDirection: 'row-reverse', alignItems: 'center', gap: space.md },
  caption: { flexShrink: 1, textAlign: 'center' },
});
