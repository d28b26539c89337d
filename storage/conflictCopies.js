import { groupBy } from "es-toolkit/array/groupBy";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { REFERENCE_COLLECTIONS } from "../domain/conflicts/fieldTexts";
import { instant } from "../domain/fieldSchemas";
import { RECORD_SCHEMAS } from "../domain/recordSchemas";
import { getRecordTitle } from "../domain/recordText";
import { saveConflictCopy } from "./editorWrites";
import { JSON_LIST } from "./jsonList";
import { assertProjectEditable, CHILD_COLLECTIONS } from "./projects";
import { findRecord, findRecords, selectRecords } from "./recordTables";
import { deleteRecord, requireRecord, saveRecord } from "./writePath";

/** Returns those of `recordIds` that have a conflict copy. */
export async function listConflictedIds(reader, recordIds) {
  const rows = await reader.selectRows(
    `SELECT DISTINCT recordId FROM conflictCopies WHERE recordId IN ${JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
  return rows.map((row) => row.recordId);
}

/** Returns the id of every record that has a conflict copy, the latest conflict first. */
export async function listAllConflictedIds(reader) {
  const rows = await reader.selectRows(
    "SELECT recordId FROM conflictCopies GROUP BY recordId ORDER BY max(createdAt) DESC, recordId",
  );
  return rows.map((row) => row.recordId);
}

/** The server does not validate the record inside a copy, so an invalid one gives null. */
function parseCopiedRecord({ collection, recordId, record, createdAt }) {
  const { data: content } = RECORD_SCHEMAS[collection].safeParse(record);
  if (!content) return null;
  const timeSchema = instant.catch(createdAt);
  return {
    ...content,
    id: recordId,
    createdAt: timeSchema.parse(record.createdAt),
    updatedAt: timeSchema.parse(record.updatedAt),
  };
}

async function findReferenceTitles(reader, versions) {
  const titles = {};
  for (const [field, collection] of Object.entries(REFERENCE_COLLECTIONS)) {
    const ids = versions.map((version) => version?.[field]).filter(Boolean);
    if (ids.length === 0) continue;
    for (const record of await findRecords(reader, collection, ids)) {
      titles[record.id] = getRecordTitle(collection, record);
    }
  }
  return titles;
}

/** Returns the stored records that `copies` belong to, by id. */
async function findCurrentRecords(reader, copies) {
  const records = [];
  for (const [collection, group] of Object.entries(groupBy(copies, (copy) => copy.collection))) {
    const recordIds = group.map((copy) => copy.recordId);
    records.push(...(await findRecords(reader, collection, recordIds)));
  }
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the `current` version (null if deleted) and the `copies` of each record that has any. */
export async function findConflicts(reader, recordIds) {
  const rows = await selectRecords(
    reader,
    `SELECT * FROM conflictCopies WHERE recordId IN ${JSON_LIST} ORDER BY createdAt DESC, id`,
    [JSON.stringify(recordIds)],
  );
  const allCopies = rows.map((row) => ({ ...row, record: parseCopiedRecord(row) }));
  const copiesByRecordId = groupBy(allCopies, (copy) => copy.recordId);
  const currentById = await findCurrentRecords(reader, allCopies);
  const referenceTitles = await findReferenceTitles(reader, [
    ...currentById.values(),
    ...allCopies.map((copy) => copy.record),
  ]);

  return recordIds
    .filter((recordId) => copiesByRecordId[recordId])
    .map((recordId) => {
      const copies = copiesByRecordId[recordId];
      const { collection } = copies[0];
      const current = currentById.get(recordId) ?? null;
      const titledVersion = current ?? copies.find((copy) => copy.record)?.record;
      const title = getRecordTitle(collection, titledVersion);
      return { recordId, collection, title, current, copies, referenceTitles };
    });
}

/** Returns the latest `limit` conflicts. */
export async function listConflictPage(reader, limit) {
  const recordIds = await listAllConflictedIds(reader);
  const conflicts = await findConflicts(reader, recordIds.slice(0, limit));
  return { conflicts, hasMore: recordIds.length > limit };
}

/** Makes the copy `id` the current version. The version that it replaces becomes a copy. */
export async function restoreConflictCopy(transaction, id) {
  const copy = await requireRecord(transaction, "conflictCopies", id);
  const { collection, recordId } = copy;
  const schema = RECORD_SCHEMAS[collection];
  const content = schema.parse(copy.record);
  const current = await findRecord(transaction, collection, recordId);
  if (CHILD_COLLECTIONS.includes(collection)) {
    await assertProjectEditable(transaction, current?.projectId);
    await assertProjectEditable(transaction, content.projectId);
  }

  if (current && !isEqual(schema.parse(current), content)) {
    await saveConflictCopy(transaction, collection, current);
  }
  await deleteRecord(transaction, "conflictCopies", id);
  return saveRecord(transaction, collection, parseCopiedRecord(copy));
}

export function dismissConflictCopy(transaction, id) {
  return deleteRecord(transaction, "conflictCopies", id);
}
