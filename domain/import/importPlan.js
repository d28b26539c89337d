import { chunk } from "es-toolkit/array/chunk";
import { v5 as createNameUuid } from "uuid";

import { IMPORT_BATCH_SIZE } from "../../constants/import";
import { GENERATED_UPDATED_AT } from "../../constants/versions";

/**
 * What a file holds, before it is merged with the account.
 *
 * @typedef {object} ImportPlan
 * @property {"backup" | "markdown" | "loop"} format
 * @property {Record<string, object[]>} records Valid records by collection, each with `updatedAt`.
 * @property {{reason: string, name: string}[]} omissions `reason` is a key of `OMISSION_TEXTS`.
 * @property {{mediaPath: string, entry: object}[]} images Entries of the archive to store as media.
 * @property {boolean} [downloadsMedia] Whether the account's server holds the records' media.
 */

const IMPORT_NAMESPACE = "8e1d7b52-6c3a-4f49-b0a7-25d94c6e13f8";

/**
 * Returns `id` and `updatedAt` for a record from another app. Every device derives the same id
 * from `nameParts`, and the version never beats an edit (docs/sync.md, A8).
 */
export function createImportedVersion(...nameParts) {
  return {
    id: createNameUuid(nameParts.join("\n").normalize("NFC"), IMPORT_NAMESPACE),
    updatedAt: GENERATED_UPDATED_AT,
  };
}

/** Maps `items` a batch at a time, and awaits `reportProgress(ratio)` after each batch. */
export async function mapBatches(items, reportProgress, mapBatch) {
  const batches = chunk(items, IMPORT_BATCH_SIZE);
  const results = [];
  for (const batch of batches) {
    results.push(await mapBatch(batch));
    await reportProgress(results.length / batches.length);
  }
  return results.flat();
}

/** Returns the `reportProgress` of a step that spans `startRatio` to `endRatio` of the whole. */
export function scaleProgress(reportProgress, startRatio, endRatio) {
  return (ratio) => reportProgress(startRatio + ratio * (endRatio - startRatio));
}
