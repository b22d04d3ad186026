import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECTIONS_PER_BANK } from '../../../constants/music';
import { fontFamilies, palette } from '../../../constants/tokens';
import { usePlayback } from '../../../contexts/stores';
import { getBankLabel, getSectionAddress, getSectionId } from '../../../music/sections';
import { createRange } from '../../../utils/math';
import AppText from '../../AppText';
import { BANK_LABEL_WIDTH, TILE_PADDING } from './mapLayout';
import SectionMenu from './SectionMenu';
import SectionTile from './SectionTile';

function AxisLabel({ isCurrent, style, children }) {
  return (
    <AppText
      aria-hidden
      variant="caption"
      maxFontSizeMultiplier={1.2}
      color={isCurrent ? palette.text : palette.textSecondary}
      style={[styles.axisLabel, isCurrent && styles.currentAxisLabel, style]}
    >
      {children}
    </AppText>
  );
}

/**
 * The 64 sections, one row a bank, in the sizes of `layout`. Holding a tile opens its menu, and
 * while that is open a tap on any tile closes it.
 */
export default function SectionMap({
  layout,
  editedSectionId,
  hasCopiedSection,
  onSelect,
  onAction,
}) {
  const editedAddress = getSectionAddress(editedSectionId);
  const playTouchTick = usePlayback((state) => state.playTouchTick);
  const [menuSectionId, setMenuSectionId] = useState(null);
  const editedColumn = Math.floor(editedAddress.bank / layout.banksPerColumn);
  const columns = createRange(layout.columnCount);
  const indexes = createRange(SECTIONS_PER_BANK);

  const openMenu = useCallback(
    (sectionId) => {
      playTouchTick();
      setMenuSectionId(sectionId);
    },
    [playTouchTick]
  );

  const closeMenu = useCallback(() => setMenuSectionId(null), []);

  const renderBank = (bank) => (
    <View key={bank} style={[styles.row, { height: layout.tileHeight }]}>
      <AxisLabel isCurrent={bank === editedAddress.bank} style={styles.bankLabel}>
        {getBankLabel(bank)}
      </AxisLabel>
      {indexes
        .map((index) => getSectionId({ bank, index }))
        .map((sectionId) => (
          <SectionTile
            key={sectionId}
            sectionId={sectionId}
            hasCopiedSection={hasCopiedSection}
            isEdited={sectionId === editedSectionId}
            hasMenu={sectionId === menuSectionId}
            onSelect={menuSectionId === null ? onSelect : closeMenu}
            onOpenMenu={openMenu}
            onAction={onAction}
          />
        ))}
    </View>
  );

  return (
    <View style={[styles.map, { width: layout.width }]}>
      <View style={styles.row}>
        {columns.map((column) => (
          <View key={column} style={[styles.row, styles.cell, styles.indexLabels]}>
            {indexes.map((index) => (
              <AxisLabel
                key={index}
                isCurrent={column === editedColumn && index === editedAddress.index}
                style={styles.cell}
              >
                {index + 1}
              </AxisLabel>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {columns.map((column) => (
          <View key={column} style={styles.cell}>
            {createRange(layout.banksPerColumn).map((row) =>
              renderBank(column * layout.banksPerColumn + row)
            )}
          </View>
        ))}
        {menuSectionId !== null && (
          <SectionMenu
            sectionId={menuSectionId}
            layout={layout}
            hasCopiedSection={hasCopiedSection}
            onAction={onAction}
            onClose={closeMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bank labels hang in the sheet's padding, so the tiles line up with the other controls.
  map: { marginLeft: -BANK_LABEL_WIDTH - TILE_PADDING, gap: 2 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  indexLabels: { paddingLeft: BANK_LABEL_WIDTH },
  axisLabel: { fontSize: 11.5, textAlign: 'center' },
  currentAxisLabel: { fontFamily: fontFamilies.bold },
  bankLabel: { width: BANK_LABEL_WIDTH, alignSelf: 'center', paddingLeft: 3 },
});
