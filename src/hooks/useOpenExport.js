import { useNavigation } from '@react-navigation/native';
import { useProStore } from '../contexts/stores';

/** Returns `openExport()`. Without Pro it opens the Pro screen, which continues to Export. */
export function useOpenExport() {
  const navigation = useNavigation();
  const proStore = useProStore();

  return function openExport() {
    if (proStore.getState().isPro) {
      navigation.navigate('Export');
    } else {
      navigation.navigate('Pro', { nextRoute: 'Export' });
    }
  };
}
