import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceLayout } from '../../hooks/useDeviceLayout';
import { clampNumber } from '../../utils/math';

const MIN_COLUMN_WIDTH = 350;

/** Returns how many phone-width columns fit on the screen at the current text size. */
export function useColumnCount(maxColumnCount = 2) {
  const { width, fontScale } = useDeviceLayout();
  const insets = useSafeAreaInsets();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.floor((width - insets.left - insets.right) / columnWidth);
  return clampNumber(columnCount, 1, maxColumnCount);
}
