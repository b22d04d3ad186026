import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import ScreenFrame from '../ScreenFrame';
import ChannelPickerSheet from '../sheets/ChannelPickerSheet';
import KeySheet from '../sheets/KeySheet';
import SectionNavigatorSheet from '../sheets/SectionNavigatorSheet';
import SoundStripSheet from '../sheets/SoundStripSheet';
import TempoSheet from '../sheets/TempoSheet';
import GridBars from './bars/GridBars';
import ClearLaneMenu from './ClearLaneMenu';
import GridBoard from './GridBoard';
import { GridProvider } from './GridContext';
import MoreMenu from './MoreMenu';
import ShareMenu from './ShareMenu';

const SHEETS = {
  tempo: TempoSheet,
  key: KeySheet,
  sections: SectionNavigatorSheet,
  sounds: SoundStripSheet,
  channel: ChannelPickerSheet,
  share: ShareMenu,
  more: MoreMenu,
  clearLane: ClearLaneMenu,
};

/** The bars, the board and their sheets, for the open jam. `isPlugin` drops library and export. */
export default function GridWorkspace({ isPlugin = false }) {
  // `name` is a key of SHEETS, and the other fields are that sheet's props.
  const [sheet, setSheet] = useState(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const Sheet = SHEETS[sheet?.name];

  // An incoming link can cover the Grid, where an open sheet would still take the back button.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  return (
    <GridProvider>
      <ScreenFrame
        sheet={
          Sheet && (
            <Sheet {...sheet} isPlugin={isPlugin} onOpenSheet={setSheet} onClose={closeSheet} />
          )
        }
      >
        <GridBars isPlugin={isPlugin} onOpenSheet={setSheet}>
          <GridBoard isCovered={sheet !== null} onOpenSheet={setSheet} />
        </GridBars>
      </ScreenFrame>
    </GridProvider>
  );
}
