import { useWindowDimensions } from 'react-native';

/** Measured on the shorter side, so that a rotated phone stays a phone. An iPad mini is 744 pt. */
const MIN_TABLET_SIDE = 700;

export function useDeviceLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
    isLandscape: width > height,
  };
}
