import { StyleSheet, View } from 'react-native';
import { createRange } from '../../utils/math';

/** Lays `renderCard(item)` for each of `items` out in rows of `columnCount` equal columns. */
export default function CardColumns({ items, columnCount, renderCard }) {
  return createRange(Math.ceil(items.length / columnCount)).map((row) => (
    <View key={row} style={styles.row}>
      {createRange(columnCount).map((column) => {
        const item = items[row * columnCount + column];
        return (
          <View key={column} style={styles.cell}>
            {item && renderCard(item)}
          </View>
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  cell: { flex: 1 },
});
