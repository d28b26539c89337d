// Writes the whole account as one JSON document (docs/data-formats.md), a page of rows at a time.
import { pick } from "es-toolkit/object/pick";
import { v5 as createNameUuid } from "uuid";

import { EXPORT_VERSION } from "../constants/import";
import { getMediaRemoteUrl } from "../domain/media";
import { COLLECTION_NAMES } from "../domain/recordSchemas";
import { applyCurrentLinkTitles } from "./noteLinks";
import { findPendingIds } from "./pendingChanges";
import { findProjectSummaries } from "./projectSummaries";
import { selectRecords } from "./recordTables";
import { getUser } from "./users";

const PAGE_SIZE = 250;
const NOTE_LINK_NAMESPACE = "3b6f1c0e-52a4-4f0b-8d57-9c2e7a41d6b8";
const USER_FIELDS = ["id", "displayName", "email", "aiProvider", "lastSyncAt"];

async function addGrowth(reader, projects) {
  const summaries = await findProjectSummaries(
    reader,
    projects.map(({ id }) => id),
  );
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  return projects.map((project) => ({
    ...project,
    ...pick(summariesById.get(project.id), ["growthScore", "stage"]),
  }));
}

function describeMedia(mediaPath, apiUrl) {
  return { mediaPath, mediaRemoteUrl: mediaPath && `${apiUrl}${getMediaRemoteUrl(mediaPath)}` };
}

function addDerivedFields(reader, collection, records, apiUrl) {
  if (collection === "projects") return addGrowth(reader, records);
  if (collection === "notes") return applyCurrentLinkTitles(reader, records);
  if (collection !== "captures") return records;
  return records.map((capture) => ({ ...capture, ...describeMedia(capture.mediaPath, apiUrl) }));
}

async function readRecordPage(reader, { collection, afterId, userId, apiUrl }) {
  const sql = `SELECT * FROM ${collection} WHERE id > ? ORDER BY id LIMIT ?`;
  const stored = await selectRecords(reader, sql, [afterId, PAGE_SIZE]);
  const pendingIds = await findPendingIds(
    reader,
    collection,
    stored.map(({ id }) => id),
  );
  const records = await addDerivedFields(reader, collection, stored, apiUrl);
  return records.map((record) => ({
    ...record,
    userId,
    deleted: false,
    syncState: pendingIds.has(record.id) ? "pending" : "synced",
  }));
}

async function readMediaPage(reader, { afterPath, apiUrl }) {
  const rows = await reader.selectRows(
    "SELECT DISTINCT mediaPath FROM mediaReferences WHERE mediaPath > ? ORDER BY mediaPath LIMIT ?",
    [afterPath, PAGE_SIZE],
  );
  return rows.map(({ mediaPath }) => describeMedia(mediaPath, apiUrl));
}

function listNoteLinks(note) {
  const targetIds = new Set(note.links.map((link) => link.toNoteId).filter(Boolean));
  return [...targetIds].map((toNoteId) => ({
    id: createNameUuid(`${note.id}:${toNoteId}`, NOTE_LINK_NAMESPACE),
    fromNoteId: note.id,
    toNoteId,
    ...pick(note, ["userId", "createdAt", "updatedAt", "deleted", "syncState"]),
  }));
}

/** Passes the export to `appendChunk` in pieces. The database is free for other work between them. */
export async function writeJsonExport({ database, apiUrl, appendChunk }) {
  const user = await database.read(getUser);

  /** `readPage` receives the last item of the previous page, or undefined for the first page. */
  async function visitPages(readPage, visitPage) {
    let items = [];
    do {
      const lastItem = items.at(-1);
      items = await database.read((reader) => readPage(reader, lastItem));
      await visitPage(items);
    } while (items.length === PAGE_SIZE);
  }

  function visitRecordPages(collection, visitPage) {
    const readPage = (reader, lastRecord) =>
      readRecordPage(reader, {
        collection,
        afterId: lastRecord?.id ?? "",
        userId: user.id,
        apiUrl,
      });
    return visitPages(readPage, visitPage);
  }

  function visitMediaPages(visitPage) {
    const readPage = (reader, lastMedia) =>
      readMediaPage(reader, { afterPath: lastMedia?.mediaPath ?? "", apiUrl });
    return visitPages(readPage, visitPage);
  }

  async function writeArray(key, produceItems) {
    let separator = "\n";
    await appendChunk(`,\n"${key}":[`);
    await produceItems(async (items) => {
      if (items.length === 0) return;
      await appendChunk(separator + items.map((item) => JSON.stringify(item)).join(",\n"));
      separator = ",\n";
    });
    await appendChunk("]");
  }

  await appendChunk(`{"version":${EXPORT_VERSION},"exportedAt":"${new Date().toISOString()}"`);
  await appendChunk(`,\n"user":${JSON.stringify(pick(user, USER_FIELDS))}`);
  for (const collection of COLLECTION_NAMES) {
    await writeArray(collection, (writeItems) => visitRecordPages(collection, writeItems));
  }
  await writeArray("noteLinks", (writeItems) =>
    visitRecordPages("notes", (notes) => writeItems(notes.flatMap(listNoteLinks))),
  );
  await writeArray("media", visitMediaPages);
  await appendChunk("}\n");
}
