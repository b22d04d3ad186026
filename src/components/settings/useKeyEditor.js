import { useShallow } from 'zustand/react/shallow';
import { useEditor } from '../../contexts/stores';
import { updateJam } from '../../music/jam';

const selectKey = ({ jam }) =>
  jam && { keyRoot: jam.keyRoot, scale: jam.scale, intervalMode: jam.intervalMode };

/** Returns [{ keyRoot, scale, intervalMode }, changeKey(changes)]. The key is null with no jam. */
export function useKeyEditor() {
  const jamKey = useEditor(useShallow(selectKey));
  const applyEdit = useEditor((state) => state.applyEdit);
  const changeKey = (changes) => applyEdit((jam) => updateJam(jam, changes));
  return [jamKey, changeKey];
}
