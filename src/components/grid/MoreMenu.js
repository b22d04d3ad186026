import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Piano from 'lucide-react-native/icons/piano';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { palette, trackColors } from '../../constants/tokens';
import { useEditor, useEditorStore, useJamLibraryStore } from '../../contexts/stores';
import { clearSection, getSection, getSectionLabel } from '../../music/sections';
import MenuSheet from '../MenuSheet';

/** The Grid's overflow menu. It acts on the section that was in view when it opened. */
export default function MoreMenu({ isPlugin, onOpenSheet, onClose }) {
  const navigation = useNavigation();
  const libraryStore = useJamLibraryStore();
  const [{ sectionId, applyEdit }] = useState(useEditorStore().getState);
  const isEmpty = useEditor(({ jam }) => getSection(jam, sectionId).notes.length === 0);
  const sectionLabel = getSectionLabel(sectionId);

  const newJamAction = {
    label: 'New jam',
    description: 'This one stays in your jams',
    icon: Plus,
    iconColor: palette.live,
    onPress: () => libraryStore.getState().createNewJam(),
  };
  const actions = [
    {
      label: 'Clear lane',
      description: `Erase one lane of section ${sectionLabel}`,
      icon: Eraser,
      iconColor: trackColors.rhythm,
      disabled: isEmpty,
      onPress: () => onOpenSheet({ name: 'clearLane', sectionId }),
    },
    {
      label: 'Clear section',
      description: `Erase all of section ${sectionLabel}. You can undo it`,
      icon: Trash2,
      iconColor: palette.error,
      disabled: isEmpty,
      onPress: () => applyEdit((jam) => clearSection(jam, sectionId), { sectionId }),
    },
    {
      label: 'MIDI Setup',
      description: 'Synths, clock and controllers',
      icon: Piano,
      iconColor: trackColors.bass,
      onPress: () => navigation.navigate('MidiSetup'),
    },
    {
      label: 'Settings',
      description: 'Key, haptics, contrast and gestures',
      icon: Settings,
      iconColor: trackColors.chords,
      onPress: () => navigation.navigate('Settings'),
    },
  ];

  return (
    <MenuSheet
      title="More"
      actions={isPlugin ? actions : [newJamAction, ...actions]}
      onClose={onClose}
    />
  );
}
