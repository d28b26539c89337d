// The state of each media file on this device, and the queue of uploads and downloads.
import { getDeviceState, setDeviceState } from "./deviceState";
import { JSON_LIST } from "./jsonList";
import { COLLECTIONS_WITH_MEDIA } from "./mediaReferences";

// Sorts before a new transfer, whose due time is 0.
const PRIORITY_DUE_TIME = -1;
const RESERVED_PATHS_KEY = "reservedMediaPaths";
const IS_QUEUED = "transfer IS NOT NULL AND rejectionMessage IS NULL";

/** Each file has its own name in the commit event, so a download refreshes only its readers. */
export function getMediaFileTable(mediaPath) {
  return `mediaFiles:${mediaPath}`;
}

async function changeMediaFiles(transaction, sql, parameters) {
  await transaction.runStatement(sql, parameters);
  transaction.changedTables.add("mediaFiles");
}

/** `transfer` is "upload", "download", or null for a file that is here and on the server. */
export async function setTransfer(transaction, mediaPath, transfer) {
  const sql = "INSERT OR REPLACE INTO mediaFiles (mediaPath, transfer) VALUES (?, ?)";
  await changeMediaFiles(transaction, sql, [mediaPath, transfer]);
  transaction.changedTables.add(getMediaFileTable(mediaPath));
}

/** Queues the files that the stored `records` reference and this device does not know. */
export async function queueDownloads(transaction, collection, records) {
  if (records.length === 0 || !COLLECTIONS_WITH_MEDIA.includes(collection)) return;
  await changeMediaFiles(
    transaction,
    `INSERT OR IGNORE INTO mediaFiles (mediaPath, transfer)
     SELECT mediaPath, 'download' FROM mediaReferences WHERE collection = ? AND recordId IN ${JSON_LIST}`,
    [collection, JSON.stringify(records.map((record) => record.id))],
  );
}

/** Queues again those of the server's missing `mediaIds` that this device holds. */
export async function requeueUploads(transaction, mediaIds) {
  if (mediaIds.length === 0) return;
  await changeMediaFiles(
    transaction,
    `UPDATE mediaFiles SET transfer = 'upload'
     WHERE transfer IS NULL AND substr(mediaPath, length('media/') + 1, 36) IN ${JSON_LIST}`,
    [JSON.stringify(mediaIds)],
  );
}

export function prioritizeDownload(transaction, mediaPath) {
  return transaction.runStatement(
    `INSERT INTO mediaFiles (mediaPath, transfer, dueTime) VALUES (?, 'download', ?)
     ON CONFLICT DO UPDATE SET transfer = coalesce(transfer, 'download'), dueTime = excluded.dueTime`,
    [mediaPath, PRIORITY_DUE_TIME],
  );
}

/** Uploads go first: until one is done, this device holds the only copy. */
export function findDueTransfer(reader, time) {
  return reader.selectRow(
    `SELECT mediaPath, transfer, failureCount FROM mediaFiles
     WHERE ${IS_QUEUED} AND dueTime <= ? ORDER BY transfer DESC, dueTime LIMIT 1`,
    [time],
  );
}

/** Returns null if the queue is empty. */
export async function findNextDueTime(reader) {
  const row = await reader.selectRow(
    `SELECT min(dueTime) AS dueTime FROM mediaFiles WHERE ${IS_QUEUED}`,
  );
  return row.dueTime;
}

export function postponeTransfer(transaction, mediaPath, dueTime) {
  return transaction.runStatement(
    "UPDATE mediaFiles SET failureCount = failureCount + 1, dueTime = ? WHERE mediaPath = ?",
    [dueTime, mediaPath],
  );
}

export function resetTransferDelays(transaction) {
  return transaction.runStatement(
    `UPDATE mediaFiles SET dueTime = 0 WHERE ${IS_QUEUED} AND dueTime > 0`,
  );
}

export function rejectUpload(transaction, mediaPath, message) {
  const sql = "UPDATE mediaFiles SET rejectionMessage = ? WHERE mediaPath = ?";
  return changeMediaFiles(transaction, sql, [message, mediaPath]);
}

export function clearUploadRejections(transaction) {
  const sql = "UPDATE mediaFiles SET rejectionMessage = NULL WHERE transfer = 'upload'";
  return changeMediaFiles(transaction, sql);
}

export function listRejectedUploads(reader) {
  return reader.selectRows(
    `SELECT mediaPath, rejectionMessage FROM mediaFiles
     WHERE transfer = 'upload' AND rejectionMessage IS NOT NULL`,
  );
}

export function countUploads(reader) {
  return reader.selectRow(
    `SELECT count(*) - count(rejectionMessage) AS uploadCount, count(rejectionMessage) AS rejectedCount
     FROM mediaFiles WHERE transfer = 'upload'`,
  );
}

/** Returns the set of media paths whose files are on this device. */
export async function listStoredMediaPaths(reader) {
  const sql = "SELECT mediaPath FROM mediaFiles WHERE transfer IS NOT 'download'";
  return new Set((await reader.selectRows(sql)).map(({ mediaPath }) => mediaPath));
}

/** Records the files that a later transaction will write, so that they are found if it never commits. */
export async function reserveMediaPaths(transaction, mediaPaths) {
  const reservedPaths = (await getDeviceState(transaction, RESERVED_PATHS_KEY)) ?? [];
  await setDeviceState(transaction, RESERVED_PATHS_KEY, [...reservedPaths, ...mediaPaths]);
}

/** Returns the reserved paths that no transaction has committed as stored. */
export async function listAbandonedMediaPaths(reader) {
  const reservedPaths = await getDeviceState(reader, RESERVED_PATHS_KEY);
  if (!reservedPaths) return [];
  const storedPaths = await listStoredMediaPaths(reader);
  return reservedPaths.filter((mediaPath) => !storedPaths.has(mediaPath));
}

export function clearReservedMediaPaths(transaction) {
  return setDeviceState(transaction, RESERVED_PATHS_KEY, null);
}

/** Records since when each file is unreferenced, and returns those that are since `cutoff`. */
export async function findExpiredMediaPaths(transaction, cutoff) {
  await transaction.runStatement(
    `UPDATE mediaFiles SET unreferencedSince = CASE
       WHEN mediaPath IN (SELECT mediaPath FROM mediaReferences) THEN NULL
       ELSE coalesce(unreferencedSince, ?) END`,
    [transaction.now],
  );
  const rows = await transaction.selectRows(
    "SELECT mediaPath FROM mediaFiles WHERE unreferencedSince <= ?",
    [cutoff],
  );
  return rows.map((row) => row.mediaPath);
}

export function deleteMediaFileRow(transaction, mediaPath) {
  return changeMediaFiles(transaction, "DELETE FROM mediaFiles WHERE mediaPath = ?", [mediaPath]);
}
