import { useDeviceLayout } from './useDeviceLayout';

const MIN_TALL_SCREEN_HEIGHT = 640;

/** With larger text a fixed footer would cover most of a phone's screen. */
const MAX_FOOTER_FONT_SCALE = 1.3;

/** Extends useDeviceLayout with the breakpoints that pages and sheets share. */
export function usePageLayout() {
  const layout = useDeviceLayout();
  return {
    ...layout,
    isRotatedPhone: layout.isLandscape && !layout.isTablet,
    isShortScreen: layout.height < MIN_TALL_SCREEN_HEIGHT,
    hasFixedFooter: !layout.isTablet && layout.fontScale <= MAX_FOOTER_FONT_SCALE,
  };
}
