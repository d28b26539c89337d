// The one path of every local change: validate, stamp, store, mark pending (docs/sync.md, A1 and A6).
import { omit } from "es-toolkit/object/omit";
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
  findVersionTimes,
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

/**
 * Creates or replaces whole records, and returns them. A draft holds content fields, and may hold
 * an `id` and a `createdAt`. Omitted content fields get their defaults.
 *
 * With `keepsUpdatedAt`, a draft's own `updatedAt` is stored, unless its id was deleted. The caller
 * passes only drafts that are newer than the stored records.
 */
export async function saveRecords(transaction, collection, drafts, { keepsUpdatedAt } = {}) {
  // Time-ordered ids are neighbors in every index, so a push or a pull rewrites few pages.
  const ids = drafts.map((draft) => draft.id ?? createTimeOrderedUuid());
  const previousTimes = await findVersionTimes(transaction, collection, ids);
  const storedRecords = await findRecords(transaction, collection, [...previousTimes.keys()]);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  const records = drafts.map((draft, index) => {
    const id = ids[index];
    const before = storedById.get(id) ?? null;
    const isDeleted = !before && previousTimes.has(id);
    const nextUpdatedAt = getNextUpdatedAt(transaction.now, previousTimes.get(id));
    const after = {
      id,
      createdAt: before?.createdAt ?? draft.createdAt ?? transaction.now,
      updatedAt: keepsUpdatedAt && !isDeleted ? draft.updatedAt : nextUpdatedAt,
      ...parseContent(collection, draft),
    };
    transaction.localChanges.push({ collection, before, after });
    return after;
  });

  await storeRecords(transaction, collection, records, storedById);
  await markPending(transaction, collection, records, previousTimes);
  return records;
}

export async function saveRecord(transaction, collection, draft) {
  const [record] = await saveRecords(transaction, collection, [draft]);
  return record;
}

async function storeChange(transaction, change, previousTimes) {
  const { collection, before, after } = change;
  transaction.localChanges.push(change);
  await storeRecords(transaction, collection, [after], new Map([[after.id, before]]));
  await markPending(transaction, collection, [after], previousTimes);
  return after;
}

/**
 * Creates a record that another device can generate too. If this device has never held `draft.id`,
 * the record is stamped so that it loses to any edit or delete (docs/sync.md, A8).
 */
export async function saveGeneratedRecord(transaction, collection, draft) {
  const previousTimes = await findVersionTimes(transaction, collection, [draft.id]);
  const createdAt = getNextUpdatedAt(transaction.now, previousTimes.get(draft.id));
  const updatedAt = previousTimes.has(draft.id) ? createdAt : GENERATED_UPDATED_AT;
  const after = { id: draft.id, createdAt, updatedAt, ...parseContent(collection, draft) };
  return storeChange(transaction, { collection, before: null, after }, previousTimes);
}

/** Tells whether `record` still has the stamp that `saveGeneratedRecord` gave it. */
export function isUneditedGeneratedRecord({ createdAt, updatedAt }) {
  return updatedAt === GENERATED_UPDATED_AT || updatedAt === createdAt;
}

/** `updateRecord` for a record that this transaction has read, and has not changed since. */
export async function updateStoredRecord(transaction, collection, stored, changes) {
  const draft = { ...stored, ...changes };
  if (isEqual(draft, stored)) return stored;

  const { id, createdAt } = stored;
  const updatedAt = getNextUpdatedAt(transaction.now, stored.updatedAt);
  const after = { id, createdAt, updatedAt, ...parseContent(collection, draft) };
  const previousTimes = new Map([[id, stored.updatedAt]]);
  return storeChange(transaction, { collection, before: stored, after }, previousTimes);
}

/** Changes some fields of an existing record. A change to equal values writes nothing. */
export async function updateRecord(transaction, collection, id, changes) {
  const stored = await requireRecord(transaction, collection, id);
  return updateStoredRecord(transaction, collection, stored, changes);
}

/** Deletes the records with these `ids`. An id without a record is ignored. */
export async function deleteRecords(transaction, collection, ids) {
  const records = await findRecords(transaction, collection, ids);
  const previousTimes = new Map(records.map((record) => [record.id, record.updatedAt]));
  const tombstones = records.map((record) => {
    transaction.localChanges.push({ collection, before: record, after: null });
    return { id: record.id, updatedAt: getNextUpdatedAt(transaction.now, record.updatedAt) };
  });

  await storeTombstones(transaction, collection, tombstones);
  await markPending(transaction, collection, tombstones, previousTimes);
}

export function deleteRecord(transaction, collection, id) {
  return deleteRecords(transaction, collection, [id]);
}

/** Deletes the records that match the SQL `condition`. */
export async function deleteMatchingRecords(transaction, collection, condition, parameters) {
  const rows = await transaction.selectRows(
    `SELECT id FROM ${collection} WHERE ${condition}`,
    parameters,
  );
  const ids = rows.map((row) => row.id);
  await deleteRecords(transaction, collection, ids);
}
