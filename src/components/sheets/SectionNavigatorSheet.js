import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECTION_COUNT } from '../../constants/music';
import { space } from '../../constants/tokens';
import { useEditor, usePlayback } from '../../contexts/stores';
import { usePageLayout } from '../../hooks/usePageLayout';
import { getSectionId, isSectionFilled } from '../../music/sections';
import { getTotalStepCount } from '../../music/songOrder';
import { getStepSeconds } from '../../music/timing';
import { formatDuration } from '../../utils/text';
import BottomSheet from '../BottomSheet';
import { useColumnCount } from '../settings/useColumnCount';
import LoopModeControl from './sections/LoopModeControl';
import { getMapLayout } from './sections/mapLayout';
import SectionLengthControl from './sections/SectionLengthControl';
import SectionMap from './sections/SectionMap';
import SectionNotice from './sections/SectionNotice';
import { usePinnedSectionId } from './sections/usePinnedSectionId';
import { useSectionActions } from './sections/useSectionActions';

/** The padding and the border on each side of a BottomSheet's content. */
const SHEET_INSET = space.screen + 1;
const SHEET_WIDTH = 500;
const SPLIT_SHEET_WIDTH = 780;

function getSongSummary(jam) {
  const sectionIds = jam.sections.filter(isSectionFilled).map(getSectionId);
  if (sectionIds.length === 0) {
    return 'Each one holds a part of your song';
  }
  const duration = formatDuration(getTotalStepCount(jam, sectionIds) * getStepSeconds(jam.bpm));
  return `${sectionIds.length} of ${SECTION_COUNT} filled · ${duration}`;
}

/** The map of all sections, the loop mode, and the length of the edited section. */
export default function SectionNavigatorSheet({ onClose }) {
  const summary = useEditor(({ jam }) => jam && getSongSummary(jam));
  const selectSection = usePlayback((state) => state.selectSection);
  const { copiedSection, lastEdit, runAction } = useSectionActions();
  const editedSectionId = usePinnedSectionId();
  const { width, isTablet, isShortScreen } = usePageLayout();
  const insets = useSafeAreaInsets();
  const isWide = useColumnCount() > 1;

  // A phone on its side is too low for eight rows, so banks E to H stand beside A to D.
  const isSplit = isWide && !isTablet;
  // Below the map, a short upright screen would give no sign of the controls.
  const hasControlsFirst = isShortScreen && !isSplit;
  const maxWidth = isSplit ? SPLIT_SHEET_WIDTH : SHEET_WIDTH;
  const sheetWidth = Math.min(maxWidth, width - insets.left - insets.right);

  const editSection = useCallback(
    (sectionId) => {
      selectSection(sectionId);
      onClose();
    },
    [selectSection, onClose]
  );

  const notice = <SectionNotice copiedSection={copiedSection} lastEdit={lastEdit} />;
  const controls = (
    <View style={isWide ? styles.row : styles.stack}>
      {isSplit && <View style={styles.column}>{notice}</View>}
      <View style={isWide && styles.column}>
        <LoopModeControl />
      </View>
      <View style={isWide && styles.column}>
        <SectionLengthControl sectionId={editedSectionId} />
      </View>
    </View>
  );

  return (
    <BottomSheet title="Sections" subtitle={summary} maxWidth={maxWidth} onClose={onClose}>
      {hasControlsFirst && controls}
      {!isSplit && notice}
      <SectionMap
        layout={getMapLayout(sheetWidth - 2 * SHEET_INSET, isSplit ? 2 : 1)}
        editedSectionId={editedSectionId}
        hasCopiedSection={copiedSection !== null}
        onSelect={editSection}
        onAction={runAction}
      />
      {!hasControlsFirst && controls}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg },
  column: { flex: 1 },
});
