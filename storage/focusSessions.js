import { addLocalDays, toInstant, toLocalDate } from "../domain/dates";
import { assertProjectReceivesPoints } from "./focusTimer";
import { requireEditableRecord } from "./projects";
import { selectRecords } from "./recordTables";
import { deleteRecord, updateRecord } from "./writePath";

export async function countTaskFocusMinutes(reader, taskId) {
  const { minuteCount } = await reader.selectRow(
    `SELECT coalesce(sum(plannedMin), 0) AS minuteCount FROM focusSessions
     WHERE taskId = ? AND completed`,
    [taskId],
  );
  return minuteCount;
}

/** Returns the start of the day of the `limit`th newest session, so that a page holds whole days. */
async function findPageStart(reader, { periodStart, limit, timeZone }) {
  const row = await reader.selectRow(
    "SELECT startedAt FROM focusSessions WHERE startedAt >= ? ORDER BY startedAt DESC LIMIT 1 OFFSET ?",
    [periodStart, limit],
  );
  return row ? toInstant(toLocalDate(row.startedAt, timeZone), "00:00", timeZone) : periodStart;
}

/**
 * Returns the completed minutes per project and about `limit` of the newest sessions, for the last
 * `dayCount` days, or for all time if it is null. Deleted projects share one total with id null.
 */
export async function readFocusHistory(reader, { dayCount, limit, today, timeZone }) {
  const periodStart = dayCount
    ? toInstant(addLocalDays(today, 1 - dayCount), "00:00", timeZone)
    : "";
  const pageStart = await findPageStart(reader, { periodStart, limit, timeZone });
  // The unary plus makes SQLite search the period by `startedAt` instead of scanning by project.
  const projectTotals = await reader.selectRows(
    `SELECT projects.id, title, sum(minuteCount) AS minuteCount, sum(sessionCount) AS sessionCount
     FROM (SELECT projectId, sum(plannedMin) AS minuteCount, count(*) AS sessionCount
           FROM focusSessions WHERE startedAt >= ? AND completed GROUP BY +projectId)
     LEFT JOIN projects ON projects.id = projectId
     GROUP BY projects.id ORDER BY minuteCount DESC, title`,
    [periodStart],
  );
  const sessions = await selectRecords(
    reader,
    `SELECT focusSessions.*, projects.title AS projectTitle, harvestedAt, tasks.title AS taskTitle
     FROM focusSessions
     LEFT JOIN projects ON projects.id = focusSessions.projectId
     LEFT JOIN tasks ON tasks.id = taskId
     WHERE startedAt >= ? ORDER BY startedAt DESC`,
    [pageStart],
  );
  return { projectTotals, sessions, hasMore: pageStart > periodStart };
}

/** Its points move with it. */
export async function moveFocusSession(transaction, { id, projectId }) {
  await requireEditableRecord(transaction, "focusSessions", id);
  await assertProjectReceivesPoints(transaction, projectId);
  return updateRecord(transaction, "focusSessions", id, { projectId, taskId: null });
}

export async function deleteFocusSession(transaction, id) {
  await requireEditableRecord(transaction, "focusSessions", id);
  await deleteRecord(transaction, "focusSessions", id);
}
