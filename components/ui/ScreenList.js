import { FlashList } from "@shopify/flash-list";

import { usePageLayout } from "../../hooks/common/usePageLayout";

/** The scrolling, padded body of a `Screen` whose content is a long list. */
export function ScreenList({ bottomPadding = 0, ...listProps }) {
  const { pagePadding } = usePageLayout();
  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: bottomPadding, paddingHorizontal: pagePadding }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, a row that is inserted at the top stays above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}
