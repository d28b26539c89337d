// The one path of every local change: validate, stamp, store, mark pending (docs/sync.md, A1 and A6).
import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { v7 as createTimeOrderedUuid } from "uuid";

import { MAX_RECORD_BYTES } from "../constants/limits";
import { NOT_FOUND_MESSAGE } from "../constants/messages";
import { GENERATED_UPDATED_AT } from "../constants/versions";
import { RuleError } from "../domain/errors";
import { RECORD_SCHEMAS } from "../domain/recordSchemas";
import { countUtf8Bytes } from "../domain/text";
import { markPending } from "./pendingChanges";
import {
  findRecord,
  findRecords,
  findRecordsById,
  findVersionTimes,
  selectRecords,
  storeRecords,
  storeTombstones,
} from "./recordTables";

/** An edit must beat the version that it started from, even if this device's clock is behind. */
function getNextUpdatedAt(now, previousUpdatedAt) {
  if (!previousUpdatedAt || now > previousUpdatedAt) return now;
  return new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}

export function getRecordContent(record) {
  return omit(record, ["id", "createdAt", "updatedAt"]);
}

function parseContent(collection, fields) {
  const content = RECORD_SCHEMAS[collection].parse(fields);
  // A conflict copy wraps a valid record; the server's limit leaves room for the wrapper.
  if (collection === "conflictCopies") return content;

  const byteCount = countUtf8Bytes(JSON.stringify(content));
  if (byteCount > MAX_RECORD_BYTES) {
    throw new RuleError(
      `A record of ${collection} must be at most ${MAX_RECORD_BYTES} bytes, got ${byteCount}`,
      "That's more text than one item can hold. Split it in two.",
    );
  }
  return content;
}

/** Returns the record, or throws a `RuleError` if it does not exist. */
export async function requireRecord(reader, collection, id) {
  const record = await findRecord(reader, collection, id);
  if (!record) throw new RuleError(`${collection} has no record with id ${id}`, NOT_FOUND_MESSAGE);
  return record;
}

async function storeChanges(transaction, collection, records, { previousById, previousTimes }) {
  for (const after of records) {
    const before = previousById.get(after.id) ?? null;
    transaction.localChanges.push({ collection, before, after });
  }
  await storeRecords(transaction, collection, records, previousById);
  await markPending(transaction, collection, records, previousTimes);
}

async function findPreviousVersions(reader, collection, ids) {
  const previousTimes = await findVersionTimes(reader, collection, ids);
  const previousById = await findRecordsById(reader, collection, [...previousTimes.keys()]);
  return { previousById, previousTimes };
}

/**
 * Creates or replaces whole records, and returns them. A draft holds content fields, and may hold
 * an `id` and a `createdAt`. Omitted content fields get their defaults.
 *
 * With `keepsUpdatedAt`, a draft's own `updatedAt` is stored, unless its id was deleted. The caller
 * passes only drafts that are newer than the stored records.
 */
export async function saveRecords(transaction, collection, drafts, { keepsUpdatedAt } = {}) {
  const ids = drafts.map((draft) => draft.id).filter(Boolean);
  const { previousById, previousTimes } = await findPreviousVersions(transaction, collection, ids);

  const records = drafts.map((draft) => {
    // Time-ordered ids are neighbors in every index, so a push or a pull rewrites few pages.
    const id = draft.id ?? createTimeOrderedUuid();
    const isDeleted = previousById.get(id) === null;
    const nextUpdatedAt = getNextUpdatedAt(transaction.now, previousTimes.get(id));
    return {
      id,
      createdAt: previousById.get(id)?.createdAt ?? draft.createdAt ?? transaction.now,
      updatedAt: keepsUpdatedAt && !isDeleted ? draft.updatedAt : nextUpdatedAt,
      ...parseContent(collection, draft),
    };
  });

  await storeChanges(transaction, collection, records, { previousById, previousTimes });
  return records;
}

export async function saveRecord(transaction, collection, draft) {
  const [record] = await saveRecords(transaction, collection, [draft]);
  return record;
}

/**
 * Creates a record that another device can generate too. If this device has never held `draft.id`,
 * the record is stamped so that it loses to any edit or delete (docs/sync.md, A8).
 */
export async function saveGeneratedRecord(transaction, collection, draft) {
  const previous = await findPreviousVersions(transaction, collection, [draft.id]);
  const previousTime = previous.previousTimes.get(draft.id);
  const createdAt = getNextUpdatedAt(transaction.now, previousTime);
  const updatedAt = previousTime ? createdAt : GENERATED_UPDATED_AT;
  const record = { id: draft.id, createdAt, updatedAt, ...parseContent(collection, draft) };
  await storeChanges(transaction, collection, [record], previous);
  return record;
}

/** Tells whether `record` still has the stamp that `saveGeneratedRecord` gave it. */
export function isUneditedGeneratedRecord({ createdAt, updatedAt }) {
  return updatedAt === GENERATED_UPDATED_AT || updatedAt === createdAt;
}

/**
 * Applies `edits`, each `{stored, changes}`, and returns the resulting records. `stored` is a record
 * that this transaction has read, and has not changed since.
 */
export async function updateStoredRecords(transaction, collection, edits) {
  const previousById = new Map(edits.map(({ stored }) => [stored.id, stored]));
  const previousTimes = new Map(edits.map(({ stored }) => [stored.id, stored.updatedAt]));
  const records = edits.map(({ stored, changes }) => {
    if (isEqual(changes, pick(stored, Object.keys(changes)))) return stored;
    return {
      id: stored.id,
      createdAt: stored.createdAt,
      updatedAt: getNextUpdatedAt(transaction.now, stored.updatedAt),
      ...parseContent(collection, { ...stored, ...changes }),
    };
  });

  const changedRecords = records.filter((record) => record !== previousById.get(record.id));
  await storeChanges(transaction, collection, changedRecords, { previousById, previousTimes });
  return records;
}

export async function updateStoredRecord(transaction, collection, stored, changes) {
  const [record] = await updateStoredRecords(transaction, collection, [{ stored, changes }]);
  return record;
}

/** Changes some fields of an existing record. A change to equal values writes nothing. */
export async function updateRecord(transaction, collection, id, changes) {
  const stored = await requireRecord(transaction, collection, id);
  return updateStoredRecord(transaction, collection, stored, changes);
}

async function deleteStoredRecords(transaction, collection, records) {
  const previousTimes = new Map(records.map((record) => [record.id, record.updatedAt]));
  const tombstones = records.map((record) => {
    transaction.localChanges.push({ collection, before: record, after: null });
    return { id: record.id, updatedAt: getNextUpdatedAt(transaction.now, record.updatedAt) };
  });

  await storeTombstones(transaction, collection, tombstones);
  await markPending(transaction, collection, tombstones, previousTimes);
}

/** Deletes the records with these `ids`. An id without a record is ignored. */
export async function deleteRecords(transaction, collection, ids) {
  const records = await findRecords(transaction, collection, ids);
  await deleteStoredRecords(transaction, collection, records);
}

export function deleteRecord(transaction, collection, id) {
  return deleteRecords(transaction, collection, [id]);
}

/** Deletes the records that match the SQL `condition`. */
export async function deleteMatchingRecords(transaction, collection, condition, parameters) {
  const sql = `SELECT * FROM ${collection} WHERE ${condition}`;
  const records = await selectRecords(transaction, sql, parameters);
  await deleteStoredRecords(transaction, collection, records);
}
