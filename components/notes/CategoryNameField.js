import { MAX_CATEGORY_LENGTH } from "../../constants/notes";
import { FormTextField } from "../ui";

export function CategoryNameField({ form, ...fieldProps }) {
  return (
    <FormTextField
      form={form}
      label="Name"
      lengthLimit={MAX_CATEGORY_LENGTH}
      name="name"
      onSubmitEditing={form.submitForm}
      {...fieldProps}
    />
  );
}
