import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';

const MAX_WIDELY_SPACED_COUNT = 24;

/** The song as one bar per section, as long as the section, with the shown one in `color`. */
export default function SectionStrip({ segments, sectionId, color }) {
  const gap = segments.length > MAX_WIDELY_SPACED_COUNT ? 1 : 3;
  return (
    <View aria-hidden style={[styles.strip, { gap }]}>
      {segments.map((segment) => (
        <View
          key={segment.sectionId}
          style={[
            styles.bar,
            { flex: segment.lengthSteps },
            segment.sectionId === sectionId && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  bar: { height: 6, borderRadius: 3, backgroundColor: palette.controlStrong },
});
