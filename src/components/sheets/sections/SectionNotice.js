import Copy from 'lucide-react-native/icons/copy';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { useEditor } from '../../../contexts/stores';
import { getSectionId, getSectionLabel } from '../../../music/sections';
import AppText from '../../AppText';
import PillButton from '../../PillButton';

function getInstruction(copiedSection) {
  if (!copiedSection) {
    return 'Tap to edit. Hold to copy, paste or clear.';
  }
  return `Copied ${getSectionLabel(getSectionId(copiedSection))}. Hold a section to paste.`;
}

/** Says what to do next, or offers to undo `lastEdit`, because the sheet covers the Grid's Undo. */
export default function SectionNotice({ copiedSection, lastEdit }) {
  const canUndo = useEditor(
    ({ undoStack }) => lastEdit !== null && undoStack.at(-1) === lastEdit.undoEntry
  );
  const undo = useEditor((state) => state.undo);
  const Icon = copiedSection ? Copy : Pointer;
  return (
    <View style={styles.notice}>
      {!canUndo && <Icon size={16} color={palette.textSecondary} />}
      <AppText
        variant={canUndo ? 'label' : 'caption'}
        color={canUndo ? palette.text : palette.textSecondary}
        style={styles.message}
      >
        {canUndo ? lastEdit.message : getInstruction(copiedSection)}
      </AppText>
      {canUndo && (
        <PillButton label="Undo" variant="plain" isCompact onPress={undo} style={styles.undo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  message: { flex: 1, paddingVertical: space.xs },
  undo: { marginRight: -14 },
});
