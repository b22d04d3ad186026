import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/tokens';
import IconButton from './IconButton';

/** The fixed row at the top of a page: Back (or Close for `isModal`), then `children`. */
export default function NavigationBar({ isModal = false, onBack, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: 14,
    paddingRight: space.screen,
    paddingVertical: space.sm,
  },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
