// Merges an import plan into the account, completely or not at all.
import { chunk } from "es-toolkit/array/chunk";

import { IMPORT_BATCH_SIZE } from "../constants/import";
import { listStoredMediaPaths, queueDownloads, reserveMediaPaths, setTransfer } from "./mediaFiles";
import { findVersionTimes } from "./recordTables";
import { saveRecords } from "./writePath";

const IMAGE_BATCH_SIZE = 8;

async function listDeletedIds(reader, collection) {
  const sql = "SELECT id FROM tombstones WHERE collection = ?";
  return new Set((await reader.selectRows(sql, [collection])).map(({ id }) => id));
}

/**
 * Returns `{collection, records, updatedCount, restoredCount}` for each collection of `plan`, where
 * `records` are those that the account lacks, has deleted or has in an older version.
 */
export async function listMergeChanges(reader, plan) {
  const changes = [];
  for (const [collection, fileRecords] of Object.entries(plan.records)) {
    const ids = fileRecords.map(({ id }) => id);
    const versionTimes = await findVersionTimes(reader, collection, ids);
    const deletedIds = await listDeletedIds(reader, collection);
    const records = fileRecords.filter(
      ({ id, updatedAt }) => deletedIds.has(id) || updatedAt > (versionTimes.get(id) ?? ""),
    );
    const knownCount = records.filter(({ id }) => versionTimes.has(id)).length;
    const restoredCount = records.filter(({ id }) => deletedIds.has(id)).length;
    changes.push({ collection, records, restoredCount, updatedCount: knownCount - restoredCount });
  }
  return changes;
}

/** Returns the images of `plan` that a note among `changes` shows and this device lacks. */
export async function listNewImages(reader, plan, changes) {
  const storedPaths = await listStoredMediaPaths(reader);
  const notes = changes.find(({ collection }) => collection === "notes")?.records ?? [];
  const usedPaths = new Set(notes.flatMap(({ blocks }) => blocks.map((block) => block.mediaPath)));
  return plan.images.filter(
    ({ mediaPath }) => usedPaths.has(mediaPath) && !storedPaths.has(mediaPath),
  );
}

/**
 * Writes `plan` in one transaction. `reportProgress(ratio)` is awaited after each batch; if it or
 * anything else throws, the transaction rolls back and the written image files are deleted.
 */
export async function applyImport(plan, { database, mediaStore, reportProgress }) {
  async function saveImages(transaction, images) {
    const contents = plan.archive.readEntries(images.map(({ entry }) => entry));
    for (const [index, { mediaPath }] of images.entries()) {
      await mediaStore.writeFile(mediaPath, contents[index]);
      await setTransfer(transaction, mediaPath, "upload");
    }
  }

  async function saveBatch(transaction, collection, records) {
    await saveRecords(transaction, collection, records, { keepsUpdatedAt: true });
    if (plan.downloadsMedia) await queueDownloads(transaction, collection, records);
    // An import has no Undo, and one change is enough for the commit to trigger a push.
    transaction.localChanges.splice(1);
  }

  async function savePlan(transaction) {
    // A sync may have run since the preview, so the merge is decided again.
    const changes = await listMergeChanges(transaction, plan);
    const imageBatches = chunk(await listNewImages(transaction, plan, changes), IMAGE_BATCH_SIZE);
    const recordBatches = changes.flatMap(({ collection, records }) =>
      chunk(records, IMPORT_BATCH_SIZE).map((batch) => ({ collection, batch })),
    );
    const batchCount = imageBatches.length + recordBatches.length;

    for (const [index, images] of imageBatches.entries()) {
      await saveImages(transaction, images);
      await reportProgress((index + 1) / batchCount);
    }
    for (const [index, { collection, batch }] of recordBatches.entries()) {
      await saveBatch(transaction, collection, batch);
      await reportProgress((imageBatches.length + index + 1) / batchCount);
    }
  }

  const mediaPaths = plan.images.map((image) => image.mediaPath);
  await database.write((transaction) => reserveMediaPaths(transaction, mediaPaths));
  try {
    await database.write(savePlan);
  } catch (error) {
    await mediaStore.deleteAbandonedFiles();
    throw error;
  }
}
