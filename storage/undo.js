import { groupBy } from "es-toolkit/array/groupBy";

import { saveStoredEdits } from "./editorWrites";
import { assertProjectHarvestable, assertRecordsEditable, CHILD_COLLECTIONS } from "./projects";
import { findRecordsById } from "./recordTables";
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
  const storedById = await findRecordsById(
    transaction,
    collection,
    changes.map(({ id }) => id),
  );

  const creations = changes.filter(({ before }) => !before);
  await deleteRecords(
    transaction,
    collection,
    creations.map(({ id }) => id),
  );

  const deletions = changes.filter(
    ({ id, before, after }) => before && !after && !storedById.get(id),
  );
  await saveRecords(
    transaction,
    collection,
    deletions.map(({ before }) => before),
  );

  const updates = changes.filter(({ id, before, after }) => before && after && storedById.get(id));
  const edits = updates.map(({ id, before, after }) => ({
    stored: storedById.get(id),
    values: getRecordContent(before),
    loadedValues: after,
  }));
  await saveStoredEdits(transaction, collection, edits);
}

/** Throws if the reversal would change a harvested project, or harvest one with open tasks. */
async function assertHarvestRules(reader, localChanges) {
  const records = localChanges
    .filter(({ collection }) => CHILD_COLLECTIONS.includes(collection))
    .flatMap(({ before, after }) => [before, after])
    // A note's resource is deleted and restored with the note, in a harvested project too.
    .filter((record) => record && !record.noteId);
  await assertRecordsEditable(reader, records);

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
