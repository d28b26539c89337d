import { groupBy } from "es-toolkit/array/groupBy";
import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable, assertProjectHarvestable, CHILD_COLLECTIONS } from "./projects";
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

/** Throws if the reversal would change a harvested project, or harvest one with open tasks. */
async function assertHarvestRules(reader, localChanges) {
  const projectIds = localChanges
    .filter(({ collection }) => CHILD_COLLECTIONS.includes(collection))
    .flatMap(({ before, after }) => [before, after])
    // A note's resource is deleted and restored with the note, in a harvested project too.
    .filter((record) => record && !record.noteId)
    .map((record) => record.projectId);
  for (const projectId of new Set(projectIds)) await assertProjectEditable(reader, projectId);

  for (const { before, after } of localChanges) {
    const isReopening = before?.harvestedAt && after && !after.harvestedAt;
    if (isReopening) await assertProjectHarvestable(reader, after.id);
  }
}

/**
 * Reverses the `localChanges` of an earlier transaction, as new edits. Only the fields that the
 * transaction changed are restored, so a later edit of another field stays.
 */
export async function revertChanges(transaction, localChanges) {
  await assertHarvestRules(transaction, localChanges);
  const changesByCollection = groupBy(localChanges, (change) => change.collection);
  for (const [collection, changes] of Object.entries(changesByCollection)) {
    await revertCollection(transaction, collection, mergeChangesById(changes));
  }
}
