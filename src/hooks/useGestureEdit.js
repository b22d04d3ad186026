import { useState } from 'react';
import { useEditorStore } from '../contexts/stores';

/** Groups the edits of a continuous gesture, such as a slider drag, into one undo step. */
export function useGestureEdit() {
  const editorStore = useEditorStore();
  const [gestureEdit] = useState(() => {
    let gestureId = Symbol('gesture');
    return {
      applyEdit: (edit) => editorStore.getState().applyEdit(edit, { gestureId }),
      endGesture() {
        gestureId = Symbol('gesture');
      },
    };
  });
  return gestureEdit;
}
