import { FormTextField } from "./FormTextField";

export const URL_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, inputMode: "url" };

/** The `url` field of `form`. Its return key moves to the field `nextFieldName`. */
export function FormUrlField({ form, nextFieldName, ...fieldProps }) {
  return (
    <FormTextField
      {...URL_INPUT_PROPS}
      form={form}
      name="url"
      onSubmitEditing={() => form.setFocus(nextFieldName)}
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
