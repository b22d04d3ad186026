import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';
import { setColorAlpha } from '../../utils/color';

const OPACITY_BY_KIND = { note: 1, accent: 1, tail: 0.4 };

/** A decorative row of pads in `color`. Each of `pads` is 'note', 'accent', 'tail' or 'empty'. */
export default function PadDiagram({ pads, color }) {
  return (
    <View aria-hidden style={styles.row}>
      {pads.map((kind, index) => (
        <View
          key={index}
          style={[
            styles.pad,
            kind !== 'empty' && { backgroundColor: setColorAlpha(color, OPACITY_BY_KIND[kind]) },
            kind === 'accent' && styles.accent,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  pad: { width: 16, height: 16, borderRadius: 4, backgroundColor: palette.control },
  accent: { borderWidth: 2, borderColor: palette.text },
});
