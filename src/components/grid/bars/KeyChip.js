import { StyleSheet, View } from 'react-native';
import { getPitchColor } from '../../../music/noteColors';
import { getKeyName, getTonicName } from '../../../music/noteNames';
import { useJamKey } from '../gridHooks';
import BarChip, { BarText } from './BarChip';

const SCALE_SYMBOLS = { major: '', minor: 'm' };

/** Shows the key, with a dot in the tonic's color. */
export default function KeyChip({ isCramped, onPress }) {
  const jamKey = useJamKey();
  const scaleText = isCramped ? SCALE_SYMBOLS[jamKey.scale] : ` ${jamKey.scale.slice(0, 3)}`;
  return (
    <BarChip
      label={`Key, ${getKeyName(jamKey)}`}
      helpText="Key"
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.dot, { backgroundColor: getPitchColor(jamKey.keyRoot) }]} />
      <BarText style={styles.text}>{getTonicName(jamKey) + scaleText}</BarText>
    </BarChip>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  text: { fontSize: 13.5 },
});
