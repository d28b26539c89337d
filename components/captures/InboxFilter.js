import { StyleSheet, View } from "react-native";

import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Chip, TextButton } from "../ui";

const STATUS_OPTIONS = [
  { value: "open", label: "To sort" },
  { value: "sorted", label: "Sorted" },
];

export function InboxFilter({ page, onSelectStatus, onConvertAll }) {
  const { pagePadding } = usePageLayout();
  const isOpenList = page.status === "open";
  if (isOpenList && page.openCount + page.sortedCount === 0) return null;

  return (
    <View style={[styles.row, { paddingHorizontal: pagePadding }]}>
      <View style={styles.chips}>
        {STATUS_OPTIONS.map(({ value, label }) => (
          <Chip
            isSelected={value === page.status}
            key={value}
            label={label}
            onPress={() => onSelectStatus(value)}
          />
        ))}
      </View>
      {isOpenList && page.openCount > 1 && <TextButton label="Sort all" onPress={onConvertAll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  chips: { flexDirection: "row", gap: 6 },
});
