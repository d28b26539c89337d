import { useWindowDimensions } from "react-native";

import { spacing } from "../../design";
import { usePageLayout } from "../common/usePageLayout";

/** Columns and hours have fixed sizes, so text in the grid grows less than text elsewhere. */
export const MAX_GRID_FONT_SCALE = 1.35;

const HOUR_HEIGHT = 60;
const GUTTER_WIDTHS = { day: 48, week: 38 };

/** Returns the sizes of a time grid. On a phone, a week also takes the page's padding. */
export function useGridMetrics(dayCount) {
  const { width, fontScale } = useWindowDimensions();
  const { pagePadding, isTablet } = usePageLayout();
  const view = dayCount > 1 ? "week" : "day";
  const scale = Math.max(1, Math.min(fontScale, MAX_GRID_FONT_SCALE));
  const padding = view === "week" && !isTablet ? spacing.xs : pagePadding;
  const gutterWidth = GUTTER_WIDTHS[view] * scale;
  return {
    dayCount,
    padding,
    gutterWidth,
    dayWidth: (width - 2 * padding - gutterWidth) / dayCount,
    minuteHeight: (HOUR_HEIGHT * scale) / 60,
  };
}
