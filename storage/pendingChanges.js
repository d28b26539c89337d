// The queue of local changes that the server has not stored yet.
import { groupBy } from "es-toolkit/array/groupBy";

import { JSON_LIST } from "./jsonList";
import { findRecords } from "./recordTables";

/**
 * @typedef {object} PendingChange
 * @property {number} sequence
 * @property {string} collection
 * @property {string} id
 * @property {string} updatedAt
 * @property {string | null} baseUpdatedAt
 * @property {object | null} record Null for a delete.
 */

/**
 * Queues `versions`. A version that was synced until now is the server's, so its time in
 * `previousTimes` becomes the base; one that is already pending keeps its base (docs/sync.md, A2).
 */
export async function markPending(transaction, collection, versions, previousTimes) {
  if (versions.length === 0) return;
  const rows = versions.map(({ id, updatedAt }) => [id, updatedAt, previousTimes.get(id) ?? null]);
  await transaction.runStatement(
    `INSERT INTO pendingChanges (collection, id, updatedAt, baseUpdatedAt)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT (collection, id) DO UPDATE SET updatedAt = excluded.updatedAt, rejectionMessage = NULL`,
    [collection, JSON.stringify(rows)],
  );
  transaction.changedTables.add("pendingChanges");
}

/** Returns the set of those `ids` that have a pending change. */
export async function findPendingIds(reader, collection, ids) {
  const rows = await reader.selectRows(
    `SELECT id FROM pendingChanges WHERE collection = ? AND id IN ${JSON_LIST}`,
    [collection, JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}

/** Returns the set of ids of those `changes` whose record was edited after they were listed. */
export async function findSupersededIds(reader, changes) {
  const rows = await reader.selectRows(
    `SELECT key AS changeIndex FROM json_each(?)
     LEFT JOIN pendingChanges ON sequence = value ->> 0 WHERE updatedAt IS NOT value ->> 1`,
    [JSON.stringify(changes.map(({ sequence, updatedAt }) => [sequence, updatedAt]))],
  );
  return new Set(rows.map((row) => changes[row.changeIndex].id));
}

async function attachRecords(reader, changes) {
  for (const [collection, group] of Object.entries(
    groupBy(changes, (change) => change.collection),
  )) {
    const records = await findRecords(
      reader,
      collection,
      group.map((change) => change.id),
    );
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const change of group) change.record = recordsById.get(change.id) ?? null;
  }
  return changes;
}

/** @returns {Promise<PendingChange[]>} Up to `limit` changes after `afterSequence` that are not rejected. */
export async function listPendingChanges(reader, { afterSequence, limit }) {
  const changes = await reader.selectRows(
    `SELECT sequence, collection, id, updatedAt, baseUpdatedAt FROM pendingChanges
     WHERE sequence > ? AND rejectionMessage IS NULL ORDER BY sequence LIMIT ?`,
    [afterSequence, limit],
  );
  return attachRecords(reader, changes);
}

export async function listRejectedChanges(reader) {
  const changes = await reader.selectRows(
    `SELECT collection, id, rejectionMessage FROM pendingChanges
     WHERE rejectionMessage IS NOT NULL ORDER BY sequence`,
  );
  return attachRecords(reader, changes);
}

export function countPendingChanges(reader) {
  // SQLite counts a whole table from its page headers, without reading a row.
  return reader.selectRow(
    `SELECT (SELECT count(*) FROM pendingChanges) - count(*) AS pendingCount, count(*) AS rejectedCount
     FROM pendingChanges WHERE rejectionMessage IS NOT NULL`,
  );
}

export async function markSynced(transaction, changes) {
  await transaction.runStatement(`DELETE FROM pendingChanges WHERE sequence IN ${JSON_LIST}`, [
    JSON.stringify(changes.map((change) => change.sequence)),
  ]);
  transaction.changedTables.add("pendingChanges");
}

/** Records that the server holds `change`, while a later edit of the same record is pending. */
export function advanceBase(transaction, change) {
  return transaction.runStatement(
    "UPDATE pendingChanges SET baseUpdatedAt = ? WHERE sequence = ?",
    [change.updatedAt, change.sequence],
  );
}

export async function markRejected(transaction, change, message) {
  await transaction.runStatement(
    "UPDATE pendingChanges SET rejectionMessage = ? WHERE sequence = ?",
    [message, change.sequence],
  );
  transaction.changedTables.add("pendingChanges");
}

export async function clearRejections(transaction) {
  await transaction.runStatement(
    "UPDATE pendingChanges SET rejectionMessage = NULL WHERE rejectionMessage IS NOT NULL",
  );
  transaction.changedTables.add("pendingChanges");
}
