import { attempt } from "es-toolkit/util/attempt";
import { z } from "zod/v3";

import { EXPORT_VERSION } from "../../constants/import";
import { MAX_RECORD_BYTES } from "../../constants/limits";
import { RuleError } from "../errors";
import { id, instant } from "../fieldSchemas";
import { COLLECTION_NAMES, RECORD_SCHEMAS } from "../recordSchemas";
import { COLLECTION_LABELS, getRecordTitle } from "../recordText";
import { countUtf8Bytes } from "../text";
import { mapBatches } from "./importPlan";

const versionSchema = z.object({ id, createdAt: instant, updatedAt: instant });

function parseBackup(text) {
  const [error, backup] = attempt(() => JSON.parse(text));
  if (error) {
    throw new RuleError(error.message, "This JSON file is damaged or incomplete. Export it again.");
  }
  const isExport = Number.isInteger(backup?.version) && typeof backup.exportedAt === "string";
  if (isExport && backup.version > EXPORT_VERSION) {
    throw new RuleError(
      `version must be at most ${EXPORT_VERSION}, got ${backup.version}`,
      "This backup is from a newer Heartwood. Update the app, then import it.",
    );
  }
  if (!isExport || !COLLECTION_NAMES.some((name) => name in backup)) {
    throw new RuleError(
      "A backup must have version, exportedAt and a collection",
      "This JSON file isn't a Heartwood backup. Choose one that Export JSON made.",
    );
  }
  const damagedName = COLLECTION_NAMES.find((name) => !Array.isArray(backup[name] ?? []));
  if (damagedName) {
    throw new RuleError(
      `${damagedName} must be an array`,
      `This backup is damaged: “${damagedName}” isn't a list. Export it again.`,
    );
  }
  return backup;
}

/** Returns `{record}`, or `{invalidField}` for an `item` that the write path would refuse. */
function parseRecord(collection, item) {
  const version = versionSchema.safeParse(item);
  const content = RECORD_SCHEMAS[collection].safeParse(item);
  const error = version.error ?? content.error;
  if (error) return { invalidField: error.issues[0].path.join(".") || "content" };

  const byteCount = countUtf8Bytes(JSON.stringify(content.data));
  if (byteCount > MAX_RECORD_BYTES) return { invalidField: "length" };

  const record = { ...version.data, ...content.data };
  // The export derives this URL from `mediaPath`, and it may name another server.
  if (collection === "captures") record.mediaRemoteUrl = null;
  return { record };
}

function listMissingMediaNames({ captures, notes }, storedMediaPaths) {
  const isMissing = (item) => item.mediaPath && !storedMediaPaths.has(item.mediaPath);
  return [
    ...captures.filter(isMissing).map((capture) => getRecordTitle("captures", capture)),
    ...notes.flatMap((note) => note.blocks.filter(isMissing).map(() => `Image in ${note.title}`)),
  ];
}

/** @returns {Promise<import("./importPlan").ImportPlan>} */
export async function planBackupImport(text, { userId, storedMediaPaths, reportProgress }) {
  const backup = parseBackup(text);
  const items = COLLECTION_NAMES.flatMap((collection) =>
    (backup[collection] ?? []).map((item, index) => ({ collection, item, index })),
  ).filter(({ item }) => item?.deleted !== true);
  const recordsById = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  const omissions = [];

  function addItem({ collection, item, index }) {
    const { record, invalidField } = parseRecord(collection, item);
    if (invalidField) {
      const name = `${COLLECTION_LABELS[collection]} ${index + 1} (${invalidField})`;
      omissions.push({ reason: "invalidRecord", name });
    } else if (record.updatedAt > (recordsById[collection].get(record.id)?.updatedAt ?? "")) {
      recordsById[collection].set(record.id, record);
    }
  }
  await mapBatches(items, reportProgress, (batch) => batch.forEach(addItem));

  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, [...recordsById[name].values()]]),
  );
  const downloadsMedia = backup.user?.id === userId;
  const reason = downloadsMedia ? "remoteMedia" : "otherAccountMedia";
  for (const name of listMissingMediaNames(records, storedMediaPaths)) {
    omissions.push({ reason, name });
  }
  return { format: "backup", records, omissions, images: [], downloadsMedia };
}
