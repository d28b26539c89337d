import { ScrollView, StyleSheet } from "react-native";

import { usePageLayout } from "../../hooks/common/usePageLayout";

/** Chips that scroll sideways to the screen's edges. Its parent must have the page padding. */
export function ChipRow({ children }) {
  const { pagePadding } = usePageLayout();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingHorizontal: pagePadding }]}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginHorizontal: -pagePadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 0, flexShrink: 0 }, content: { gap: 6 } });
