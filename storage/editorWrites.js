import { pick } from "es-toolkit/object/pick";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { findRecord } from "./recordTables";
import { requireRecord, saveRecord, updateStoredRecord } from "./writePath";

export function saveConflictCopy(transaction, collection, record) {
  return saveRecord(transaction, "conflictCopies", { collection, recordId: record.id, record });
}

/** Stores an editor's `record` again if a pull has deleted it: as in sync, the later edit wins. */
export async function restoreDeletedRecord(transaction, collection, record) {
  const stored = await findRecord(transaction, collection, record.id);
  if (!stored) await saveRecord(transaction, collection, record);
}

/** Tells whether writing `value` would replace content that the editor has not shown. */
export function overwritesUnseenValue({ storedValue, loadedValue, value }) {
  return !isEqual(storedValue, loadedValue) && !isEqual(storedValue, value);
}

/**
 * Saves the fields of `values` that differ from `loadedValues`, which are the values that the editor
 * last loaded or saved. If a pull has changed one of those fields since, the stored record is first
 * kept as a conflict copy (docs/sync.md, A7).
 */
export async function saveEditedFields(transaction, collection, { id, values, loadedValues }) {
  const stored = await requireRecord(transaction, collection, id);
  const editedFields = Object.keys(values).filter(
    (field) => !isEqual(values[field], loadedValues[field]),
  );
  const hasConflict = editedFields.some((field) =>
    overwritesUnseenValue({
      storedValue: stored[field],
      loadedValue: loadedValues[field],
      value: values[field],
    }),
  );

  if (hasConflict) await saveConflictCopy(transaction, collection, stored);
  return updateStoredRecord(transaction, collection, stored, pick(values, editedFields));
}
