import { useServices } from '../../contexts/ServicesContext';
import { useJamLibraryStore, usePreferences } from '../../contexts/stores';
import DeleteJamSheet from './DeleteJamSheet';
import { getDisplayName } from './jamLabels';
import JamMenu from './JamMenu';
import RenameDialog from './RenameDialog';
import ShareJamSheet from './ShareJamSheet';
import TemplateChoiceSheet from './TemplateChoiceSheet';
import UnreadableJamSheet from './UnreadableJamSheet';

/** Shows `sheet`, which is { type, summary }. `onShowSheet(null)` closes it. */
export default function LibrarySheet({ sheet, onShowSheet, onOpenJam, onNewJam, onDuplicated }) {
  const { type, summary } = sheet;
  const { screenReader } = useServices();
  const library = useJamLibraryStore().getState();
  const isTemplate = usePreferences((state) => state.templateJamId === summary.id);
  const name = getDisplayName(summary);
  const closeSheet = () => onShowSheet(null);

  async function deleteJam() {
    if (await library.deleteJam(summary.id)) {
      screenReader.announce(`${name} deleted`);
    }
  }

  switch (type) {
    case 'menu':
      return (
        <JamMenu
          summary={summary}
          onShowSheet={onShowSheet}
          onDuplicated={onDuplicated}
          onClose={closeSheet}
        />
      );
    case 'unreadable':
      return (
        <UnreadableJamSheet
          summary={summary}
          onDelete={() => onShowSheet({ type: 'delete', summary })}
          onClose={closeSheet}
        />
      );
    case 'template':
      return (
        <TemplateChoiceSheet
          name={name}
          onNewJam={onNewJam}
          onEdit={() => onOpenJam(summary.id)}
          onClose={closeSheet}
        />
      );
    case 'rename':
      return (
        <RenameDialog
          name={name}
          onRename={(text) => library.renameJam(summary.id, text)}
          onClose={closeSheet}
        />
      );
    case 'share':
      return <ShareJamSheet jam={sheet.jam} onClose={closeSheet} />;
    case 'delete':
      return (
        <DeleteJamSheet
          name={name}
          isTemplate={isTemplate}
          onDelete={deleteJam}
          onClose={closeSheet}
        />
      );
    default:
      throw new RangeError(`sheet.type is not a known sheet, received "${type}"`);
  }
}
