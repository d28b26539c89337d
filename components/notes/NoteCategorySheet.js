import { StyleSheet, View } from "react-native";

import { useNoteCategoryForm } from "../../hooks/notes/noteForms";
import { Chip, FormSheet } from "../ui";
import { CategoryNameField } from "./CategoryNameField";

export function NoteCategorySheet({ category, onSelect }) {
  const { form, suggestions, selectCategory } = useNoteCategoryForm(onSelect);
  return (
    <FormSheet form={form} submitLabel="Save" title="Category">
      <CategoryNameField form={form} placeholder="Find or create a category" />
      <View style={styles.suggestions}>
        {category ? (
          <Chip isSelected={false} label="No category" onPress={() => selectCategory(null)} />
        ) : null}
        {suggestions.map((name) => (
          <Chip
            isSelected={name === category}
            key={name}
            label={name}
            onPress={() => selectCategory(name)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: 6, flexDirection: "row", flexWrap: "wrap" },
});
