import { MAX_LENGTH } from "../../constants/limits";
import { useProjectForm } from "../../hooks/projects/projectForms";
import { FormSheet, FormTextField } from "../ui";

export function ProjectFormSheet({ project, onCreated }) {
  const form = useProjectForm({ project, onCreated });
  return (
    <FormSheet
      form={form}
      submitLabel={project ? "Save" : "Plant"}
      title={project ? "Rename project" : "Plant a seed"}
    >
      <FormTextField
        autoFocus
        form={form}
        label="Title"
        lengthLimit={MAX_LENGTH.projectTitle}
        name="title"
        onSubmitEditing={form.submitForm}
        placeholder="What do you want to grow?"
      />
    </FormSheet>
  );
}
