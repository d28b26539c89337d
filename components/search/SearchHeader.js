import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ITEM_TYPES } from "../../constants/itemTypes";
import { spacing } from "../../design";
import { navigateBack } from "../../hooks/common/navigation";
import { Chip, ChipRow, IconButton, SearchField } from "../ui";

const TypeChips = memo(function TypeChips({ type, onSelectType }) {
  return (
    <ChipRow>
      <Chip isSelected={type === null} label="All" onPress={() => onSelectType(null)} />
      {Object.entries(ITEM_TYPES).map(([itemType, { pluralLabel }]) => (
        <Chip
          isSelected={type === itemType}
          key={itemType}
          label={pluralLabel}
          onPress={() => onSelectType(itemType)}
        />
      ))}
    </ChipRow>
  );
});

export function SearchHeader({ searchText, type, onChangeSearchText, onSelectType }) {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label="Search everything"
            onChangeText={onChangeSearchText}
            value={searchText}
          />
        </View>
      </View>
      <TypeChips onSelectType={onSelectType} type={type} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
});
