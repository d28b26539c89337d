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

/** Returns the record's `current` version (null if deleted) and its `copies`, or null without any. */
export async function findConflict(reader, recordId) {
  const rows = await selectRecords(
    reader,
    "SELECT * FROM conflictCopies WHERE recordId = ? ORDER BY createdAt DESC, id",
    [recordId],
  );
  if (rows.length === 0) return null;

  const { collection } = rows[0];
  const current = await findRecord(reader, collection, recordId);
  const copies = rows.map((row) => ({ id: row.id, record: parseCopiedRecord(row) }));
  const versions = [current, ...copies.map((copy) => copy.record)];
  return {
    recordId,
    collection,
    title: getRecordTitle(collection, versions.find(Boolean)),
    current,
    copies,
    referenceTitles: await findReferenceTitles(reader, versions),
  };
}

export async function findConflicts(reader, recordIds) {
  const conflicts = [];
  for (const recordId of recordIds) conflicts.push(await findConflict(reader, recordId));
  return conflicts.filter(Boolean);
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
