// Keeps `mediaReferences` equal to the media paths that the stored records hold.
import { mediaPath } from "../domain/fieldSchemas";
import { listChangedRecords, listReplacedIds } from "./changedRecords";
import { JSON_LIST } from "./jsonList";

export const COLLECTIONS_WITH_MEDIA = ["captures", "notes", "conflictCopies"];

/** The record in a conflict copy is not validated, so only a well-formed media path counts. */
function listMediaPaths(record) {
  const content = record.record ?? record;
  const items = Array.isArray(content.blocks) ? content.blocks : [content];
  return items
    .map((item) => item?.mediaPath)
    .filter((path) => path && mediaPath.safeParse(path).success);
}

export async function unindexMedia(transaction, collection, ids) {
  if (ids.length === 0 || !COLLECTIONS_WITH_MEDIA.includes(collection)) return;
  await transaction.runStatement(
    `DELETE FROM mediaReferences WHERE collection = ? AND recordId IN ${JSON_LIST}`,
    [collection, JSON.stringify(ids)],
  );
}

export async function indexMedia(transaction, collection, records, previousById) {
  if (!COLLECTIONS_WITH_MEDIA.includes(collection)) return;
  const changedRecords = listChangedRecords(records, previousById, listMediaPaths);
  await unindexMedia(transaction, collection, listReplacedIds(changedRecords, previousById));
  const rows = changedRecords.flatMap((record) =>
    listMediaPaths(record).map((path) => [record.id, path]),
  );
  if (rows.length === 0) return;
  await transaction.runStatement(
    "INSERT OR IGNORE INTO mediaReferences SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)",
    [collection, JSON.stringify(rows)],
  );
}
