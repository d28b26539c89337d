import { assertCaptureContent } from "../domain/captures/captureContent";
import { getDeviceState, setDeviceState } from "./deviceState";
import { saveEditedFields } from "./editorWrites";
import { selectRecords } from "./recordTables";
import { deleteRecord, requireRecord, saveRecord, updateRecord } from "./writePath";

const DRAFT_KEY = "captureDraft";
const NEWEST_FIRST = "ORDER BY createdAt DESC, rowid DESC";

// `targetTitle` is null for an open capture, and for a sorted one whose target was deleted.
const SELECT_WITH_TARGET = `
  SELECT captures.*, CASE sortedToType
    WHEN 'note' THEN (SELECT title FROM notes WHERE notes.id = sortedToId)
    WHEN 'task' THEN (SELECT title FROM tasks WHERE tasks.id = sortedToId)
    WHEN 'project' THEN (SELECT title FROM projects WHERE projects.id = sortedToId)
  END AS targetTitle
  FROM captures`;

async function selectCapture(reader, sql, parameters) {
  const [capture] = await selectRecords(reader, sql, parameters);
  return capture ?? null;
}

export async function countCaptures(reader, status) {
  const { captureCount } = await reader.selectRow(
    "SELECT count(*) AS captureCount FROM captures WHERE status = ?",
    [status],
  );
  return captureCount;
}

/** Returns the newest `limit` captures with `status`, and the number of each status. */
export async function listCapturePage(reader, { status, limit }) {
  const [captures, openCount, sortedCount] = await Promise.all([
    selectRecords(reader, `${SELECT_WITH_TARGET} WHERE status = ? ${NEWEST_FIRST} LIMIT ?`, [
      status,
      limit,
    ]),
    countCaptures(reader, "open"),
    countCaptures(reader, "sorted"),
  ]);
  return { status, captures, openCount, sortedCount };
}

export function findCapture(reader, id) {
  return selectCapture(reader, `${SELECT_WITH_TARGET} WHERE id = ?`, [id]);
}

/** Returns the capture from which the note, task or project `targetId` was created, or null. */
export function findSourceCapture(reader, targetId) {
  return selectCapture(reader, "SELECT * FROM captures WHERE sortedToId = ? LIMIT 1", [targetId]);
}

export async function listOpenCaptureIds(reader) {
  const rows = await reader.selectRows(
    `SELECT id FROM captures WHERE status = 'open' ${NEWEST_FIRST}`,
  );
  return rows.map((row) => row.id);
}

/** Returns the first of the captures `ids` that is still open, or null. */
export function findFirstOpenCapture(reader, ids) {
  return selectCapture(
    reader,
    `SELECT captures.* FROM json_each(?) AS ids CROSS JOIN captures ON captures.id = ids.value
     WHERE status = 'open' ORDER BY ids.rowid LIMIT 1`,
    [JSON.stringify(ids)],
  );
}

export function createCapture(transaction, fields) {
  assertCaptureContent(fields);
  return saveRecord(transaction, "captures", fields);
}

export function getCaptureDraft(reader) {
  return getDeviceState(reader, DRAFT_KEY);
}

export function saveCaptureDraft(transaction, draft) {
  return setDeviceState(transaction, DRAFT_KEY, draft);
}

/** Clears the stored draft in the same transaction, so a restart cannot offer saved text again. */
export async function createCaptureFromDraft(transaction, fields) {
  await saveCaptureDraft(transaction, null);
  return createCapture(transaction, fields);
}

export async function editCapture(transaction, { id, values, loadedValues }) {
  assertCaptureContent({ ...(await requireRecord(transaction, "captures", id)), ...values });
  return saveEditedFields(transaction, "captures", { id, values, loadedValues });
}

/** Returns a sorted capture to the open list. The record that was created from it stays. */
export function reopenCapture(transaction, id) {
  return updateRecord(transaction, "captures", id, {
    status: "open",
    sortedToType: null,
    sortedToId: null,
  });
}

export function deleteCapture(transaction, id) {
  return deleteRecord(transaction, "captures", id);
}
