import { useLinkResourceForm } from "../../hooks/projects/projectForms";
import { FormSheet, FormTextField, FormUrlField } from "../ui";

export function LinkResourceFormSheet({ projectId, resource }) {
  const form = useLinkResourceForm({ projectId, resource });
  return (
    <FormSheet
      form={form}
      submitLabel={resource ? "Save" : "Add"}
      title={resource ? "Edit link" : "Add a link"}
    >
      <FormUrlField
        autoFocus
        form={form}
        label="Address"
        nextFieldName="label"
        placeholder="example.org/guide"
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
