import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { SAVE_FAILED_MESSAGE } from "../../constants/messages";
import { useSingleFlight } from "./useSingleFlight";

/** A validated form. If `onSave(values)` rejects, the input stays and `saveError` says why. */
export function useSaveForm({ schema, defaultValues, onSave }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });

  async function saveValues(values) {
    try {
      await onSave(values);
    } catch (error) {
      form.setError("root", { message: error.userMessage ?? SAVE_FAILED_MESSAGE });
    }
  }

  const submitForm = useSingleFlight(() => form.handleSubmit(saveValues)());
  const { isDirty, errors } = form.formState;
  return { ...form, submitForm, isDirty, saveError: errors.root?.message };
}
