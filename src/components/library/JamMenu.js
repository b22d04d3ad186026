import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { palette, trackColors } from '../../constants/tokens';
import { useServices } from '../../contexts/ServicesContext';
import { useJamLibraryStore, usePreferences } from '../../contexts/stores';
import JamActionSheet from './JamActionSheet';

/** What can be done with a readable jam. `onShowSheet(sheet)` opens the step that follows. */
export default function JamMenu({ summary, onShowSheet, onDuplicated, onClose }) {
  const { screenReader } = useServices();
  const library = useJamLibraryStore().getState();
  const isTemplate = usePreferences((state) => state.templateJamId === summary.id);

  async function duplicateJam() {
    const copy = await library.duplicateJam(summary.id);
    if (copy) {
      screenReader.announce(`${copy.name} added`);
      onDuplicated();
    }
  }

  function toggleTemplate() {
    if (isTemplate) {
      library.unsetTemplate(summary.id);
      screenReader.announce('New jams will start blank');
    } else {
      library.setTemplate(summary.id);
      screenReader.announce(`New jams will start from ${summary.name}`);
    }
  }

  async function showShareSheet() {
    const jam = await library.loadJam(summary.id);
    if (jam) {
      onShowSheet({ type: 'share', summary, jam });
    }
  }

  const actions = [
    {
      label: 'Rename',
      icon: Pencil,
      iconColor: trackColors.chords,
      onPress: () => onShowSheet({ type: 'rename', summary }),
    },
    { label: 'Duplicate', icon: Copy, iconColor: trackColors.bass, onPress: duplicateJam },
    {
      label: isTemplate ? 'Stop using as template' : 'Set as template',
      icon: isTemplate ? StarOff : Star,
      iconColor: palette.gold,
      onPress: toggleTemplate,
    },
    { label: 'Share', icon: Share, iconColor: palette.live, onPress: showShareSheet },
    {
      label: 'Delete',
      icon: Trash,
      iconColor: palette.error,
      onPress: () => onShowSheet({ type: 'delete', summary }),
    },
  ];
  return <JamActionSheet title={summary.name} actions={actions} onClose={onClose} />;
}
