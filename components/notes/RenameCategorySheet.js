import { useRenameCategoryForm } from "../../hooks/notes/noteForms";
import { FormSheet } from "../ui";
import { CategoryNameField } from "./CategoryNameField";

export function RenameCategorySheet({ category, onRenamed }) {
  const form = useRenameCategoryForm({ category, onRenamed });
  return (
    <FormSheet form={form} submitLabel="Save" title="Rename category">
      <CategoryNameField autoFocus form={form} />
    </FormSheet>
  );
}
