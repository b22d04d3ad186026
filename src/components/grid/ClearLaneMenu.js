import { TRACK_ICONS } from '../../constants/icons';
import { TRACK_LABELS } from '../../constants/labels';
import { TRACKS } from '../../constants/music';
import { trackColors } from '../../constants/tokens';
import { useEditor } from '../../contexts/stores';
import { clearTrack, getTrackNotes } from '../../music/notes';
import { getSection, getSectionLabel, updateSection } from '../../music/sections';
import { formatCount } from '../../utils/text';
import MenuSheet from '../MenuSheet';

/** Asks which lane of a section to erase. */
export default function ClearLaneMenu({ sectionId, onClose }) {
  const jam = useEditor((state) => state.jam);
  const applyEdit = useEditor((state) => state.applyEdit);

  const actions = TRACKS.map((track) => {
    const noteCount = getTrackNotes(getSection(jam, sectionId), track).length;
    const editJam = (openJam) =>
      updateSection(openJam, sectionId, (section) => clearTrack(section, track));
    return {
      label: TRACK_LABELS[track],
      description: noteCount === 0 ? 'Empty' : formatCount(noteCount, 'note'),
      icon: TRACK_ICONS[track],
      iconColor: trackColors[track],
      disabled: noteCount === 0,
      onPress: () => applyEdit(editJam, { sectionId }),
    };
  });

  const subtitle = `In section ${getSectionLabel(sectionId)}. You can undo it`;
  return <MenuSheet title="Clear lane" subtitle={subtitle} actions={actions} onClose={onClose} />;
}
