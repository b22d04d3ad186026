import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useJamLibraryStore } from '../../contexts/stores';

/** Returns the two actions that put a jam in the editor and go back to the Grid. */
export function useJamOpening() {
  const navigation = useNavigation();
  const libraryStore = useJamLibraryStore();
  const isCreatingRef = useRef(false);

  const openJam = useCallback(
    async (jamId) => {
      if (await libraryStore.getState().openJam(jamId)) {
        navigation.popTo('Grid');
      }
    },
    [libraryStore, navigation]
  );

  async function createNewJam() {
    // A second tap, before the Library has slid away, would create a second jam.
    if (isCreatingRef.current || !navigation.isFocused()) {
      return;
    }
    isCreatingRef.current = true;
    await libraryStore.getState().createNewJam();
    isCreatingRef.current = false;
    navigation.popTo('Grid');
  }

  return { openJam, createNewJam };
}
