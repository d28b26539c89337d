import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";

import { spacing } from "../../design";
import { Text } from "./Text";

/** The error of the field `name` of `form`, for a field that is not a `FormTextField`. */
export function FieldError({ form, name }) {
  const message = useFormState({ control: form.control }).errors[name]?.message;
  if (!message) return null;
  return (
    <Text color="danger" role="alert" style={styles.message} variant="label">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
