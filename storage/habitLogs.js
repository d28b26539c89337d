import { v5 as createNameUuid } from "uuid";

import { toDayNumber } from "../domain/dates";
import { JSON_LIST } from "./jsonList";
import { selectRecords } from "./recordTables";
import { requireRecord, saveRecord, updateRecord } from "./writePath";

const HABIT_LOG_NAMESPACE = "c2f0a9d4-51b7-4e0a-8d36-7e4b1f9a6c58";

/** A log's day number in SQL. It must match the expression of the index `habitLogsByHabit`. */
export const LOG_DAY = "unixepoch(date) / 86400";

/** Two devices that log the same day create the same record (docs/sync.md, A8). */
export function getHabitLogId(habitId, date) {
  return createNameUuid(`${habitId}:${date}`, HABIT_LOG_NAMESPACE);
}

/** Returns, for each of `habitIds`, the day numbers of its logs from `firstDate` on. */
export async function listLogDays(reader, habitIds, firstDate) {
  const rows = await reader.selectRows(
    `SELECT habitId, json_group_array(${LOG_DAY}) FILTER (WHERE done) AS doneDays,
            json_group_array(${LOG_DAY}) FILTER (WHERE skipped) AS skippedDays
     FROM habitLogs WHERE habitId IN ${JSON_LIST} AND ${LOG_DAY} >= ? GROUP BY habitId`,
    [JSON.stringify(habitIds), toDayNumber(firstDate)],
  );
  const rowsByHabitId = new Map(rows.map((row) => [row.habitId, row]));
  return habitIds.map((habitId) => {
    const { doneDays = "[]", skippedDays = "[]" } = rowsByHabitId.get(habitId) ?? {};
    return { doneDays: JSON.parse(doneDays), skippedDays: JSON.parse(skippedDays) };
  });
}

export async function readLogDays(reader, habitId, firstDate) {
  const [logDays] = await listLogDays(reader, [habitId], firstDate);
  return logDays;
}

/** Marks `date` done, skipped, or with neither flag, not done. Returns the habit. */
export async function setHabitLog(transaction, { habitId, date, done = false, skipped = false }) {
  const habit = await requireRecord(transaction, "habits", habitId);
  const logs = await selectRecords(
    transaction,
    `SELECT id FROM habitLogs WHERE habitId = ? AND ${LOG_DAY} = ?`,
    [habitId, toDayNumber(date)],
  );
  for (const log of logs) await updateRecord(transaction, "habitLogs", log.id, { done, skipped });
  if (logs.length === 0)
    await saveRecord(transaction, "habitLogs", {
      id: getHabitLogId(habitId, date),
      habitId,
      date,
      done,
      skipped,
    });
  return habit;
}

/** Returns the ids of the projects that have a linked habit done on `date`. */
export async function listProjectIdsWithDoneHabit(reader, date) {
  const rows = await reader.selectRows(
    `SELECT DISTINCT projectId FROM habits WHERE projectId IS NOT NULL
     AND EXISTS (SELECT 1 FROM habitLogs WHERE habitId = habits.id AND ${LOG_DAY} = ? AND done)`,
    [toDayNumber(date)],
  );
  return rows.map((row) => row.projectId);
}
