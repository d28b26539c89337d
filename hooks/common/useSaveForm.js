import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

import { SAVE_FAILED_MESSAGE } from "../../constants/messages";
import { useFormDraft } from "./formDrafts";
import { useSingleFlight } from "./useSingleFlight";

/**
 * The validated form of a sheet. If `onSave(values)` rejects, the input stays and `errors.root` says why.
 *
 * Unless `keepsDraft` is false, unsaved input is stored, and the next launch reopens the sheet with
 * it and with the same props, except callbacks. Those props must hold the version of the record that
 * the form was filled from; if they do not, `draftSheet` is the `{name, props}` to open instead.
 */
export function useSaveForm({ schema, defaultValues, keepsDraft = true, draftSheet, onSave }) {
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  useFormDraft(form, { keepsDraft, draftSheet });

  async function saveValues(values) {
    try {
      await onSave(values);
    } catch (error) {
      form.setError("root", { message: error.userMessage ?? SAVE_FAILED_MESSAGE });
    }
  }

  const submitForm = useSingleFlight(() => form.handleSubmit(saveValues)());
  return { ...form, submitForm, isDirty: form.formState.isDirty };
}
