import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import { useCallback, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useEditorStore } from '../../../contexts/stores';
import { clearSection, getSection, getSectionLabel, pasteSection } from '../../../music/sections';

/** The copied section of each editor store. It outlives the sheet, and the jam it came from. */
const copiedSections = new WeakMap();

/** Named as accessibility actions are, so that the menu and screen readers share one list. */
export const SECTION_ACTIONS = [
  { name: 'copy', label: 'Copy', icon: Copy },
  { name: 'paste', label: 'Paste', icon: ClipboardPaste },
  { name: 'clear', label: 'Clear', icon: Eraser },
];

export function isActionAvailable(actionName, { hasNotes, hasCopiedSection }) {
  return actionName === 'paste' ? hasCopiedSection : hasNotes;
}

/**
 * Copies, pastes and clears sections. `lastEdit` is { message, undoEntry } for the latest paste or
 * clear, where `undoEntry` is the entry that it added to the editor's undo stack.
 */
export function useSectionActions() {
  const editorStore = useEditorStore();
  const { screenReader } = useServices();
  const [copiedSection, setCopiedSection] = useState(copiedSections.get(editorStore) ?? null);
  const [lastEdit, setLastEdit] = useState(null);

  const runAction = useCallback(
    (actionName, sectionId) => {
      const { jam, applyEdit } = editorStore.getState();
      const sectionLabel = getSectionLabel(sectionId);

      function copySection() {
        const section = getSection(jam, sectionId);
        copiedSections.set(editorStore, section);
        setCopiedSection(section);
        setLastEdit(null);
        screenReader.announce(`Copied ${sectionLabel}`);
      }

      function editSection(edit, message) {
        applyEdit(edit, { sectionId });
        setLastEdit({ message, undoEntry: editorStore.getState().undoStack.at(-1) });
        screenReader.announce(message);
      }

      if (actionName === 'copy') {
        copySection();
      } else if (actionName === 'paste') {
        const source = copiedSections.get(editorStore);
        const editJam = (currentJam) => pasteSection(currentJam, sectionId, source);
        editSection(editJam, `Pasted into ${sectionLabel}`);
      } else if (actionName === 'clear') {
        editSection((currentJam) => clearSection(currentJam, sectionId), `Cleared ${sectionLabel}`);
      }
    },
    [editorStore, screenReader]
  );

  return { copiedSection, lastEdit, runAction };
}
