import { useState } from "react";

import { useCloseSheet } from "../../context/sheets";
import { restoreDeletedRecord } from "../../storage/editorWrites";
import { useFormMutation } from "./useFormMutation";
import { useSaveForm } from "./useSaveForm";

/**
 * The form of a sheet that edits `record` of `collection`, or creates one without it, and then
 * closes. `toFields` converts form values to record fields where the two differ.
 */
export function useRecordForm({
  schema,
  collection,
  record,
  defaultValues,
  draftSheet,
  toFields = (values) => values,
  createRecord,
  editRecord,
  onSaved,
}) {
  const closeSheet = useCloseSheet();
  const [loadedValues] = useState(defaultValues);
  const runSave = useFormMutation(async (transaction, { values, isDirty }) => {
    if (!record) return createRecord(transaction, toFields(values));
    if (isDirty) await restoreDeletedRecord(transaction, collection, record);
    return editRecord(transaction, {
      id: record.id,
      values: toFields(values),
      loadedValues: toFields(loadedValues),
    });
  });

  const form = useSaveForm({
    schema,
    defaultValues: loadedValues,
    draftSheet,
    async onSave(values) {
      const savedRecord = await runSave({ values, isDirty: form.isDirty });
      closeSheet();
      onSaved?.(savedRecord);
    },
  });
  return form;
}
