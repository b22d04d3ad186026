import { StyleSheet, View } from 'react-native';
import Card from '../Card';
import OptionRow from '../OptionRow';

/** A card with an OptionRow (or another kind of `Row`) on top and further controls below it. */
export default function SettingCard({ Row = OptionRow, children, ...rowProps }) {
  return (
    <Card style={styles.card}>
      <Row style={styles.row} {...rowProps} />
      {children ? <View style={styles.controls}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { borderWidth: 0, backgroundColor: 'transparent' },
  controls: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
});
