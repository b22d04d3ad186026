import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, space } from '../../constants/tokens';
import { usePageLayout } from '../../hooks/usePageLayout';
import PageScreen from '../PageScreen';

const TWO_COLUMN_WIDTH = 840;

/**
 * Lays out `primary`, `secondary` and the page's `action`. A rotated phone has two columns and
 * the action on top. Elsewhere the action is in the fixed footer, or inline without one.
 */
export default function ExportPage({ jamName, primary, secondary, action }) {
  const { isRotatedPhone, hasFixedFooter } = usePageLayout();
  const isActionInline = !isRotatedPhone && !hasFixedFooter;
  const columnStyle = [styles.stack, isRotatedPhone && styles.column];

  return (
    <PageScreen
      title="Export"
      subtitle={jamName}
      actions={isRotatedPhone ? action : null}
      footer={hasFixedFooter && !isRotatedPhone ? action : null}
      maxWidth={isRotatedPhone ? TWO_COLUMN_WIDTH : MAX_CONTENT_WIDTH}
    >
      <View style={[styles.stack, isRotatedPhone && styles.columns]}>
        <View style={columnStyle}>{primary}</View>
        <View style={columnStyle}>
          {secondary}
          {isActionInline && <View style={styles.inlineAction}>{action}</View>}
        </View>
      </View>
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  inlineAction: { marginTop: space.md },
});
