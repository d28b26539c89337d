import { MAX_LENGTH } from "../../constants/limits";
import { useBranchForm } from "../../hooks/projects/projectForms";
import { FormSheet, FormTextField } from "../ui";

export function BranchFormSheet({ projectId, branch }) {
  const form = useBranchForm({ projectId, branch });
  return (
    <FormSheet
      form={form}
      submitLabel={branch ? "Save" : "Add"}
      title={branch ? "Rename branch" : "Add a branch"}
    >
      <FormTextField
        autoFocus
        form={form}
        label="Name"
        lengthLimit={MAX_LENGTH.branchName}
        name="name"
        onSubmitEditing={form.submitForm}
        placeholder="One part of the project"
      />
    </FormSheet>
  );
}
