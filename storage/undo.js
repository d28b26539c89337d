import { groupBy } from "es-toolkit/array/groupBy";
import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { saveEditedFields } from "./editorWrites";
import { findRecords } from "./recordTables";
import { deleteRecords, getRecordContent, saveRecords } from "./writePath";

/** Merges the changes of each record into one, from its first `before` to its last `after`. */
function mergeChangesById(changes) {
  const changesById = groupBy(changes, ({ before, after }) => (before ?? after).id);
  return Object.entries(changesById).map(([id, recordChanges]) => ({
    id,
    before: recordChanges[0].before,
    after: recordChanges.at(-1).after,
  }));
}

async function revertCollection(transaction, collection, changes) {
  const currentRecords = await findRecords(
    transaction,
    collection,
    changes.map(({ id }) => id),
  );
  const existingIds = new Set(currentRecords.map((record) => record.id));

  const creations = changes.filter(({ before }) => !before);
  await deleteRecords(
    transaction,
    collection,
    creations.map(({ id }) => id),
  );

  const deletions = changes.filter(
    ({ id, before, after }) => before && !after && !existingIds.has(id),
  );
  await saveRecords(
    transaction,
    collection,
    deletions.map(({ before }) => before),
  );

  const updates = changes.filter(({ id, before, after }) => before && after && existingIds.has(id));
  for (const { id, before, after } of updates) {
    const values = pickBy(
      getRecordContent(before),
      (value, field) => !isEqual(value, after[field]),
    );
    await saveEditedFields(transaction, collection, { id, values, loadedValues: after });
  }
}

/**
 * Reverses the `localChanges` of an earlier transaction, as new edits. Only the fields that the
 * transaction changed are restored, so a later edit of another field stays.
 */
export async function revertChanges(transaction, localChanges) {
  const changesByCollection = groupBy(localChanges, (change) => change.collection);
  for (const [collection, changes] of Object.entries(changesByCollection)) {
    await revertCollection(transaction, collection, mergeChangesById(changes));
  }
}
