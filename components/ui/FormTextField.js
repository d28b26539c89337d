import { useController } from "react-hook-form";

import { TextField } from "./TextField";

/** A `TextField` bound to the field `name` of a form from `useSaveForm`. */
export function FormTextField({ form, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <TextField
      {...fieldProps}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      ref={ref}
      value={value}
    />
  );
}
