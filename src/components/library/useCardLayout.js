import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/tokens';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { clampNumber } from '../../utils/math';

export const CARD_GAP = 12;

const MIN_PHONE_CARD_WIDTH = 132;
const MIN_LANDSCAPE_CARD_WIDTH = 165;
const MIN_TABLET_CARD_WIDTH = 200;

function getMinCardWidth({ isTablet, isLandscape, fontScale }) {
  const phoneWidth = isLandscape ? MIN_LANDSCAPE_CARD_WIDTH : MIN_PHONE_CARD_WIDTH;
  return (isTablet ? MIN_TABLET_CARD_WIDTH : phoneWidth) * clampNumber(fontScale, 1, 2);
}

/** Returns how many cards fit in a row of the Library, and their width. */
export function useCardLayout() {
  const layout = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const rowWidth = layout.width - insets.left - insets.right - 2 * space.screen + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (getMinCardWidth(layout) + CARD_GAP)));
  return { columnCount, cardWidth: Math.floor(rowWidth / columnCount) - CARD_GAP };
}
