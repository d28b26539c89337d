import { FlashList } from "@shopify/flash-list";

import { useHasPainted } from "../../hooks/common/useHasPainted";
import { usePageLayout } from "../../hooks/common/usePageLayout";

// How far beyond the visible area rows are kept mounted, once the visible ones are painted.
const DRAW_DISTANCE = 250;

/**
 * The scrolling, padded body of a `Screen` whose content is a long list. Its first frame mounts up
 * to `batchSize` rows in each layout pass, until the visible area is full.
 */
export function ScreenList({ bottomPadding = 0, batchSize = 6, ...listProps }) {
  const { pagePadding } = usePageLayout();
  const hasPainted = useHasPainted();
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: bottomPadding, paddingHorizontal: pagePadding }}
      drawDistance={hasPainted ? DRAW_DISTANCE : 0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, a row that is inserted at the top stays above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      overrideProps={{ initialDrawBatchSize: batchSize }}
      {...listProps}
    />
  );
}
