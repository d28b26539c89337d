// Applies the server's responses to the local tables.
import { groupBy } from "es-toolkit/array/groupBy";

import { COLLECTION_NAMES } from "../domain/recordSchemas";
import { queueDownloads, requeueUploads } from "./mediaFiles";
import {
  advanceBase,
  findPendingIds,
  findSupersededIds,
  markRejected,
  markSynced,
} from "./pendingChanges";
import { findRecordsById, findVersionTimes, storeRecords, storeTombstones } from "./recordTables";

/** @typedef {import("../api/schema").components["schemas"]} Schemas */

function getCollectionVersions(response, collection) {
  const records = response.records?.[collection] ?? [];
  const tombstones = (response.tombstones ?? []).filter((item) => item.collection === collection);
  return { records, tombstones, ids: [...records, ...tombstones].map((version) => version.id) };
}

async function storeVersions(transaction, collection, { records, tombstones }, previousById) {
  await storeRecords(transaction, collection, records, previousById);
  await storeTombstones(transaction, collection, tombstones);
  await queueDownloads(transaction, collection, records);
}

async function applyPushedCollection(transaction, collection, pushedChanges, response) {
  const winners = getCollectionVersions(response, collection);
  const lostIds = new Set(winners.ids);
  const rejections = (response.rejectedRecords ?? []).filter(
    (item) => item.collection === collection,
  );
  const rejectionMessages = new Map(rejections.map(({ id, message }) => [id, message]));
  const supersededIds = await findSupersededIds(transaction, pushedChanges);

  const syncedChanges = [];
  for (const change of pushedChanges) {
    const isUnchanged = !supersededIds.has(change.id);
    if (rejectionMessages.has(change.id)) {
      if (isUnchanged) await markRejected(transaction, change, rejectionMessages.get(change.id));
    } else if (isUnchanged) {
      syncedChanges.push(change);
    } else if (!lostIds.has(change.id)) {
      await advanceBase(transaction, change);
    }
  }

  const syncedIds = new Set(syncedChanges.map((change) => change.id));
  const isSynced = (winner) => syncedIds.has(winner.id);
  await markSynced(transaction, syncedChanges);
  await storeVersions(transaction, collection, {
    records: winners.records.filter(isSynced),
    tombstones: winners.tombstones.filter(isSynced),
  });
}

/**
 * Settles `pushedChanges`. One that was edited during the request stays pending (docs/sync.md, A4).
 *
 * @param {Schemas["PushResponse"]} response
 */
export async function applyPushResponse(transaction, pushedChanges, response) {
  const changesByCollection = groupBy(pushedChanges, (change) => change.collection);
  for (const [collection, changes] of Object.entries(changesByCollection)) {
    await applyPushedCollection(transaction, collection, changes, response);
  }
  await requeueUploads(transaction, response.missingMediaIds ?? []);
}

async function applyPulledCollection(transaction, collection, page) {
  const { records, tombstones, ids } = getCollectionVersions(page, collection);
  if (ids.length === 0) return;
  const localTimes = await findVersionTimes(transaction, collection, ids);
  const pendingIds = await findPendingIds(transaction, collection, [...localTimes.keys()]);

  // These are the server's comparisons, so a version that this device pushed is not stored twice.
  const newRecords = records.filter(
    ({ id, updatedAt }) => !pendingIds.has(id) && updatedAt > (localTimes.get(id) ?? ""),
  );
  const newTombstones = tombstones.filter(
    ({ id, updatedAt }) => !pendingIds.has(id) && updatedAt >= (localTimes.get(id) ?? ""),
  );
  const replacedIds = newRecords.map(({ id }) => id).filter((id) => localTimes.has(id));
  const previousById = await findRecordsById(transaction, collection, replacedIds);
  const versions = { records: newRecords, tombstones: newTombstones };
  await storeVersions(transaction, collection, versions, previousById);
}

/**
 * Stores `page` together with its cursor. Pending rows are not overwritten (docs/sync.md, A3 and A5).
 *
 * @param {Schemas["PullResponse"]} page
 */
export async function applyPulledPage(transaction, page) {
  for (const collection of COLLECTION_NAMES)
    await applyPulledCollection(transaction, collection, page);
  await transaction.runStatement("UPDATE users SET lastSyncAt = ?", [page.lastSyncAt]);
}
