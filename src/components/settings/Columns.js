import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { useColumnCount } from './useColumnCount';

/** Sets its children side by side in equal widths where they all fit, and stacks them elsewhere. */
export default function Columns({ stackGap = 12, children }) {
  const childCount = Children.count(children);
  const isSideBySide = useColumnCount(childCount) === childCount;
  return (
    <View style={isSideBySide ? styles.row : { gap: stackGap }}>
      {Children.map(children, (child) => (
        <View style={isSideBySide && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
});
