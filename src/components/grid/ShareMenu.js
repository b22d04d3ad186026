import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { palette } from '../../constants/tokens';
import { useEditorStore, usePro } from '../../contexts/stores';
import { useOpenExport } from '../../hooks/useOpenExport';
import { useShareActions } from '../../hooks/useShareActions';
import MenuSheet from '../MenuSheet';

/** Sends the open jam as a link or a file, and leads to Export outside the Plugin view. */
export default function ShareMenu({ isPlugin, onClose }) {
  const editorStore = useEditorStore();
  const isPro = usePro((state) => state.isPro);
  const getShareActions = useShareActions();
  const openExport = useOpenExport();
  const [{ jam }] = useState(editorStore.getState);
  const [shareActions] = useState(() => getShareActions(jam));
  const exportAction = {
    label: 'Export',
    description: isPro ? 'Audio, stems or MIDI' : 'Audio, stems or MIDI, with Pro',
    icon: Download,
    iconColor: palette.gold,
    onPress: openExport,
  };
  const actions = isPlugin ? shareActions : [...shareActions, exportAction];
  return <MenuSheet title="Share" subtitle={jam.name} actions={actions} onClose={onClose} />;
}
