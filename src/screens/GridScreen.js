import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import GridWorkspace from '../components/grid/GridWorkspace';
import ScreenFrame from '../components/ScreenFrame';
import StatusMessage from '../components/StatusMessage';
import { useEditor, useJamLibraryStore } from '../contexts/stores';

/** The home screen. It opens another jam if the open one was deleted in the Library. */
export default function GridScreen({ isPlugin = false }) {
  const libraryStore = useJamLibraryStore();
  const jamId = useEditor((state) => state.jam?.id);

  useFocusEffect(
    useCallback(() => {
      if (!jamId) {
        libraryStore.getState().ensureOpenJam();
      }
    }, [jamId, libraryStore])
  );

  if (!jamId) {
    return (
      <ScreenFrame>
        <StatusMessage isLoading title="Opening your jam" />
      </ScreenFrame>
    );
  }
  return <GridWorkspace key={jamId} isPlugin={isPlugin} />;
}
