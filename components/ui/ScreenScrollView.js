import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";

/** The scrolling, padded body of a `Screen` whose content is not a long list. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const { pagePadding } = usePageLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: pagePadding },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xxl },
});
