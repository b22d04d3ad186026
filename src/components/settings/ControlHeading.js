import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import AppText from '../AppText';
import GroupHeading from '../GroupHeading';

/** A GroupHeading with a short `detail` at the other end of its line. */
export default function ControlHeading({ title, detail = null, style }) {
  return (
    <View style={[styles.row, style]}>
      <GroupHeading style={styles.title}>{title}</GroupHeading>
      {detail ? (
        <AppText variant="caption" color={palette.textSecondary} style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { marginTop: 0 },
  detail: { flexShrink: 1 },
});
