import { useWindowDimensions } from "react-native";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../common/usePageLayout";

/** Columns and hours have fixed sizes, so text in the grid grows less than text elsewhere. */
export const MAX_GRID_FONT_SCALE = 1.35;

const HOUR_HEIGHTS = { day: 90, week: 60 };
const GUTTER_WIDTHS = { day: 48, week: 35 };

/**
 * Returns the sizes of a time grid. On a phone, a week also takes the page's padding. Where its
 * columns would still be narrower than a touch target, the gutter shrinks to bare hour numbers.
 */
export function useGridMetrics(dayCount) {
  const { width, fontScale } = useWindowDimensions();
  const { pagePadding, isTablet } = usePageLayout();
  const view = dayCount > 1 ? "week" : "day";
  const scale = Math.max(1, Math.min(fontScale, MAX_GRID_FONT_SCALE));
  const fullPadding = view === "week" && !isTablet ? spacing.xs : pagePadding;
  const fullGutterWidth = GUTTER_WIDTHS[view] * scale;
  const spareWidth = Math.max(0, width - dayCount * layout.touchTarget);
  const hasNarrowGutter = spareWidth < fullGutterWidth + 2 * fullPadding;
  const padding = hasNarrowGutter ? 0 : fullPadding;
  const gutterWidth = hasNarrowGutter ? spareWidth : fullGutterWidth;
  const dayWidth = (width - 2 * padding - gutterWidth) / dayCount;
  const minuteHeight = Math.max(HOUR_HEIGHTS[view], HOUR_HEIGHTS.week * scale) / 60;
  return {
    dayCount,
    padding,
    gutterWidth,
    hasNarrowGutter,
    dayWidth,
    minuteHeight,
    minTargetSize: {
      minMinutes: layout.touchTarget / minuteHeight,
      minWidth: layout.touchTarget / dayWidth,
    },
  };
}
