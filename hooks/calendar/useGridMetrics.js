import { useWindowDimensions } from "react-native";

import { layout, spacing } from "../../design";
import { usePageLayout } from "../common/usePageLayout";

/** Columns and hours have fixed sizes, so text in the grid grows less than text elsewhere. */
export const MAX_GRID_FONT_SCALE = 1.35;

const HOUR_HEIGHTS = { day: 90, week: 60 };
const GUTTER_WIDTHS = { day: 48, week: 38 };

/**
 * Returns the sizes of a time grid. On a phone, a week also takes the page's padding, and the
 * gutter of the hour labels too if its columns would otherwise be narrower than a touch target.
 */
export function useGridMetrics(dayCount) {
  const { width, fontScale } = useWindowDimensions();
  const { pagePadding, isTablet } = usePageLayout();
  const view = dayCount > 1 ? "week" : "day";
  const scale = Math.max(1, Math.min(fontScale, MAX_GRID_FONT_SCALE));
  const padding = view === "week" && !isTablet ? spacing.xs : pagePadding;
  const labelWidth = GUTTER_WIDTHS[view] * scale;
  const spareWidth = width - 2 * padding - dayCount * layout.touchTarget;
  const gutterWidth = labelWidth <= spareWidth ? labelWidth : 0;
  const dayWidth = (width - 2 * padding - gutterWidth) / dayCount;
  const minuteHeight = Math.max(HOUR_HEIGHTS[view], HOUR_HEIGHTS.week * scale) / 60;
  return {
    dayCount,
    padding,
    gutterWidth,
    dayWidth,
    minuteHeight,
    minTargetSize: {
      minMinutes: layout.touchTarget / minuteHeight,
      minWidth: layout.touchTarget / dayWidth,
    },
  };
}
