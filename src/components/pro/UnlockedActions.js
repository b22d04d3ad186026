import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/tokens';
import OptionRow from '../OptionRow';
import PillButton from '../PillButton';

/** What an owner of Pro sees in place of the price. */
export default function UnlockedActions() {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <OptionRow
        accessible
        icon={BadgeCheck}
        iconColor={palette.gold}
        highlightColor={palette.gold}
        title="You have Pro"
        description="Thank you. It's yours to keep, online or off."
      />
      <PillButton label="Export this jam" onPress={() => navigation.popTo('Export')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12 },
});
