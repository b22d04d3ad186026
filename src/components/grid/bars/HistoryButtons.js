import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEditor } from '../../../contexts/stores';
import BarChip from './BarChip';

/**
 * Undo and Redo. In a narrow bar Redo appears only when it can act, on the left, so that Undo stays
 * under a finger that taps it repeatedly.
 */
export default function HistoryButtons({ isNarrow }) {
  const undo = useEditor((state) => state.undo);
  const redo = useEditor((state) => state.redo);
  const canUndo = useEditor((state) => state.undoStack.length > 0);
  const canRedo = useEditor((state) => state.redoStack.length > 0);
  const redoButton = (
    <BarChip label="Redo" helpText="Redo" icon={Redo2} disabled={!canRedo} onPress={redo} />
  );
  return (
    <>
      {isNarrow && canRedo && redoButton}
      <BarChip label="Undo" helpText="Undo" icon={Undo2} disabled={!canUndo} onPress={undo} />
      {!isNarrow && redoButton}
    </>
  );
}
