import { MAX_LENGTH } from "../../constants/limits";
import { FormTextField } from "../ui";

export function TaskTitleField({ form, ...fieldProps }) {
  return (
    <FormTextField
      form={form}
      label="Leaf"
      lengthLimit={MAX_LENGTH.taskTitle}
      name="title"
      onSubmitEditing={form.submitForm}
      {...fieldProps}
    />
  );
}
