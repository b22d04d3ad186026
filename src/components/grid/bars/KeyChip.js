import { StyleSheet, View } from 'react-native';
import { getPitchColor } from '../../../music/noteColors';
import { getKeyName, getTonicName } from '../../../music/noteNames';
import { useJamKey } from '../gridHooks';
import BarChip, { BarText } from './BarChip';

/** Shows the key, with a dot in the tonic's color. */
export default function KeyChip({ onPress }) {
  const jamKey = useJamKey();
  return (
    <BarChip
      label={`Key, ${getKeyName(jamKey)}`}
      helpText="Key"
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.dot, { backgroundColor: getPitchColor(jamKey.keyRoot) }]} />
      <BarText style={styles.text}>{`${getTonicName(jamKey)} ${jamKey.scale.slice(0, 3)}`}</BarText>
    </BarChip>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: 10, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  text: { fontSize: 13.5 },
});
