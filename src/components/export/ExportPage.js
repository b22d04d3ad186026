import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import PageScreen from '../PageScreen';

const TWO_COLUMN_WIDTH = 840;

/**
 * Lays out `primary`, `secondary` and the page's `action`. An upright phone has the action in a
 * footer and a tablet below the content. A rotated phone has two columns and the action on top.
 */
export default function ExportPage({ jamName, primary, secondary, action }) {
  const { isTablet, isLandscape } = useDeviceLayout();
  const headerProps = { title: 'Export', subtitle: jamName };

  if (isLandscape && !isTablet) {
    return (
      <PageScreen {...headerProps} actions={action} maxWidth={TWO_COLUMN_WIDTH}>
        <View style={styles.columns}>
          <View style={styles.column}>{primary}</View>
          <View style={styles.column}>{secondary}</View>
        </View>
      </PageScreen>
    );
  }
  return (
    <PageScreen {...headerProps} footer={isTablet ? null : action}>
      {primary}
      {secondary}
      {isTablet && <View style={styles.inlineAction}>{action}</View>}
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 12 },
  column: { flex: 1, gap: 12 },
  inlineAction: { marginTop: space.md },
});
