import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { findRecord } from "./recordTables";
import { requireRecord, saveRecord, updateStoredRecords } from "./writePath";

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

/** `saveEditedFields` for `edits`, each `{stored, values, loadedValues}`; see `updateStoredRecords`. */
export async function saveStoredEdits(transaction, collection, edits) {
  const updates = [];
  for (const { stored, values, loadedValues } of edits) {
    const changes = pickBy(values, (value, field) => !isEqual(value, loadedValues[field]));
    const hasConflict = Object.entries(changes).some(([field, value]) =>
      overwritesUnseenValue({
        storedValue: stored[field],
        loadedValue: loadedValues[field],
        value,
      }),
    );
    if (hasConflict) await saveConflictCopy(transaction, collection, stored);
    updates.push({ stored, changes });
  }
  return updateStoredRecords(transaction, collection, updates);
}

/**
 * Saves the fields of `values` that differ from `loadedValues`, which are the values that the editor
 * last loaded or saved. If a pull has changed one of those fields since, the stored record is first
 * kept as a conflict copy (docs/sync.md, A7).
 */
export async function saveEditedFields(transaction, collection, { id, values, loadedValues }) {
  const stored = await requireRecord(transaction, collection, id);
  const edit = { stored, values, loadedValues };
  const [record] = await saveStoredEdits(transaction, collection, [edit]);
  return record;
}
