import { useWindowDimensions } from "react-native";

import { layout } from "../../design";

const LARGE_FONT_SCALE = 1.4;

/** `pagePadding` also centers the content on a tablet, where `contentWidth` is capped. */
export function usePageLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const minPadding =
    width < layout.compactBreakpoint ? layout.compactPagePadding : layout.pagePadding;
  const contentWidth = Math.min(width - 2 * minPadding, layout.maxContentWidth);
  return {
    contentWidth,
    pagePadding: (width - contentWidth) / 2,
    isTablet: width >= layout.tabletBreakpoint,
    isShort: height < layout.shortBreakpoint,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
