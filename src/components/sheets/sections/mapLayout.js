import { BANK_COUNT, SECTIONS_PER_BANK } from '../../../constants/music';
import { TOUCH_TARGET_SIZE } from '../../../constants/tokens';
import { getSectionAddress } from '../../../music/sections';
import { clampNumber } from '../../../utils/math';

export const BANK_LABEL_WIDTH = 18;
export const TILE_PADDING = 2;

/** Returns the sizes of a map whose tiles span `contentWidth`, in `columnCount` groups of banks. */
export function getMapLayout(contentWidth, columnCount) {
  const width = BANK_LABEL_WIDTH + contentWidth + 2 * TILE_PADDING;
  const columnWidth = width / columnCount;
  const tileWidth = (columnWidth - BANK_LABEL_WIDTH) / SECTIONS_PER_BANK;
  const tileHeight = Math.max(TOUCH_TARGET_SIZE, Math.floor(tileWidth));
  const banksPerColumn = BANK_COUNT / columnCount;
  return { width, columnCount, columnWidth, banksPerColumn, tileWidth, tileHeight };
}

/**
 * Returns { left, top } for a menu of `menuSize` beside a tile. The menu is above the tile, clear
 * of the finger, where there is room; it is always inside the map, or Android would not press it.
 */
export function getMenuPosition(layout, sectionId, menuSize) {
  const { bank, index } = getSectionAddress(sectionId);
  const columnLeft = Math.floor(bank / layout.banksPerColumn) * layout.columnWidth;
  const tileCenter = columnLeft + BANK_LABEL_WIDTH + (index + 0.5) * layout.tileWidth;
  const tileTop = (bank % layout.banksPerColumn) * layout.tileHeight;
  return {
    left: clampNumber(
      tileCenter - menuSize.width / 2,
      BANK_LABEL_WIDTH,
      layout.width - menuSize.width
    ),
    top: tileTop >= menuSize.height ? tileTop - menuSize.height : tileTop + layout.tileHeight,
  };
}
