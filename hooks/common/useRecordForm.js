import { useState } from "react";

import { useCloseSheet } from "../../context/sheets";
import { useDatabaseMutation } from "./useDatabaseMutation";
import { useSaveForm } from "./useSaveForm";

/**
 * The form of a sheet that edits the record `recordId`, or creates one without it, and then closes.
 * `toFields` converts form values to record fields where the two differ.
 */
export function useRecordForm({
  schema,
  recordId,
  defaultValues,
  toFields = (values) => values,
  createRecord,
  editRecord,
  onSaved,
}) {
  const closeSheet = useCloseSheet();
  const [loadedValues] = useState(defaultValues);
  const runSave = useDatabaseMutation((transaction, values) => {
    if (!recordId) return createRecord(transaction, toFields(values));
    return editRecord(transaction, {
      id: recordId,
      values: toFields(values),
      loadedValues: toFields(loadedValues),
    });
  });

  return useSaveForm({
    schema,
    defaultValues: loadedValues,
    async onSave(values) {
      const record = await runSave(values);
      closeSheet();
      onSaved?.(record);
    },
  });
}
