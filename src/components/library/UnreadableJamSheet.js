import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileMusic from 'lucide-react-native/icons/file-music';
import Trash from 'lucide-react-native/icons/trash';
import { palette } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useJamLibrary } from '../../contexts/stores';
import { shareUnreadableJam } from '../../services/library/shareUnreadableJam';
import { showToast } from '../../services/showToast';
import MenuSheet from '../MenuSheet';
import { getDisplayName, PROBLEM_LABELS } from './jamLabels';

/** Explains why a jam cannot be opened, and offers to send its file or to delete it. */
export default function UnreadableJamSheet({ summary, onDelete, onClose }) {
  const services = useServices();
  const loadRawText = useJamLibrary((state) => state.loadRawText);
  const name = getDisplayName(summary);

  async function sendFile() {
    try {
      await shareUnreadableJam(services, { name, text: await loadRawText(summary.id) });
    } catch {
      showToast({
        type: 'error',
        title: "Couldn't send the file",
        message: 'Check that this device has free space, then try again.',
      });
    }
  }

  const actions = [
    {
      label: 'Send file',
      description: 'Keep a copy somewhere else',
      icon: FileMusic,
      onPress: sendFile,
    },
    { label: 'Delete', icon: Trash, iconColor: palette.error, onPress: onDelete },
  ];
  return (
    <MenuSheet
      title={name}
      subtitle={PROBLEM_LABELS[summary.problem].explanation}
      icon={FileExclamationPoint}
      iconColor={palette.error}
      actions={actions}
      onClose={onClose}
    />
  );
}
