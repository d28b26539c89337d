import { StyleSheet, View } from "react-native";

import { spacing } from "../../design";
import { formatCount } from "../../domain/text";
import { usePageLayout } from "../../hooks/common/usePageLayout";
import { Chip, ChipRow, SearchField, Text, TextButton } from "../ui";

export function NoteFilters({
  searchText,
  categories,
  selectedCategory,
  onChangeSearchText,
  onSelectCategory,
  onRenameCategory,
}) {
  const { pagePadding } = usePageLayout();
  return (
    <View style={[styles.filters, { paddingHorizontal: pagePadding }]}>
      <SearchField label="Search notes" onChangeText={onChangeSearchText} value={searchText} />
      {categories.length > 0 && (
        <ChipRow>
          <Chip isSelected={!selectedCategory} label="All" onPress={() => onSelectCategory(null)} />
          {categories.map(({ name }) => (
            <Chip
              isSelected={name === selectedCategory?.name}
              key={name}
              label={name}
              onPress={() => onSelectCategory(name)}
            />
          ))}
        </ChipRow>
      )}
      {selectedCategory && (
        <View style={styles.summary}>
          <Text color="textMuted" numberOfLines={1} style={styles.count} variant="label">
            {formatCount(selectedCategory.noteCount, "note")} in {selectedCategory.name}
          </Text>
          <TextButton
            accessibilityLabel="Rename category"
            label="Rename"
            onPress={onRenameCategory}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  summary: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.md,
    marginVertical: -spacing.sm,
  },
  count: { flex: 1 },
});
