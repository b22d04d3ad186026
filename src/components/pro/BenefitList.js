import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../constants/tokens';
import { FORMAT_OPTIONS } from '../export/formatOptions';
import OptionRow from '../OptionRow';

/** What Pro adds. Each row has a tick once `isUnlocked`. */
export default function BenefitList({ isUnlocked = false }) {
  return (
    <View style={styles.list}>
      {Object.entries(FORMAT_OPTIONS).map(([format, { icon, color, benefit }]) => (
        <OptionRow
          key={format}
          accessible
          icon={icon}
          iconColor={color}
          accessory={isUnlocked && <Check size={20} color={palette.gold} />}
          {...benefit}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
