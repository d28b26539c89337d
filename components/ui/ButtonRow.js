import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { usePageLayout } from "../../hooks/common/usePageLayout";

/** Gives its buttons equal widths, or stacks them when text is large. */
export function ButtonRow({ children }) {
  const { hasLargeText } = usePageLayout();
  if (hasLargeText) return <View style={styles.column}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.md },
  cell: { flex: 1 },
});
