import { useLinkResourceForm } from "../../hooks/projects/projectForms";
import { FormSheet, FormTextField } from "../ui";

export function LinkResourceFormSheet({ projectId, resource }) {
  const form = useLinkResourceForm({ projectId, resource });
  return (
    <FormSheet
      form={form}
      submitLabel={resource ? "Save" : "Add"}
      title={resource ? "Edit link" : "Add a link"}
    >
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        form={form}
        inputMode="url"
        label="Address"
        name="url"
        onSubmitEditing={() => form.setFocus("label")}
        placeholder="example.org/guide"
        returnKeyType="next"
        submitBehavior="submit"
      />
      <FormTextField
        form={form}
        label="Label (optional)"
        name="label"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
