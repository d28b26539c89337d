// What this device holds and the server does not: pending changes and uploads, rejected or not.
import { getMediaMimeType } from "../domain/media";
import { COLLECTION_LABELS, getRecordTitle } from "../domain/recordText";
import { getCaptureDraft } from "./captures";
import { listAllConflictedIds } from "./conflictCopies";
import { countUploads, listRejectedUploads } from "./mediaFiles";
import { countPendingChanges, listRejectedChanges } from "./pendingChanges";

export const UNSYNCED_TABLES = ["pendingChanges", "mediaFiles"];

/** `totalCount` is what clearing this device would lose, a half-typed capture included. */
export async function countUnsyncedItems(reader) {
  const changes = await countPendingChanges(reader);
  const uploads = await countUploads(reader);
  const draftCount = (await getCaptureDraft(reader))?.text.trim() ? 1 : 0;
  const rejectedCount = changes.rejectedCount + uploads.rejectedCount;
  return {
    pendingCount: changes.pendingCount,
    uploadCount: uploads.uploadCount,
    rejectedCount,
    totalCount: changes.pendingCount + uploads.uploadCount + rejectedCount + draftCount,
  };
}

export async function readSyncCounts(reader) {
  return {
    ...(await countUnsyncedItems(reader)),
    conflictCount: (await listAllConflictedIds(reader)).length,
  };
}

/** Returns the `{id, collection, label, title, reason}` of each item that the server refused. */
export async function listRejectedItems(reader) {
  const changes = await listRejectedChanges(reader);
  const uploads = await listRejectedUploads(reader);
  return [
    ...changes.map(({ id, collection, record, rejectionMessage }) => ({
      id,
      collection,
      label: COLLECTION_LABELS[collection],
      title: getRecordTitle(collection, record),
      reason: rejectionMessage,
    })),
    ...uploads.map(({ mediaPath, rejectionMessage }) => ({
      id: mediaPath,
      collection: null,
      label: "File",
      title: getMediaMimeType(mediaPath)?.startsWith("audio/") ? "Recording" : "Photo",
      reason: rejectionMessage,
    })),
  ];
}
