import { groupBy } from "es-toolkit/array/groupBy";

import { getRangeBounds } from "../domain/calendar/recurrence";
import { addLocalDays } from "../domain/dates";
import { getLocalDue } from "../domain/taskDue";
import { listOccurrences } from "./calendarOccurrences";

async function listDueTasksByDate(reader, range) {
  const { start, end } = getRangeBounds(range);
  const tasks = await reader.selectRows(
    `SELECT id, title, dueDate, dueAt FROM tasks
     WHERE done = 0 AND ((dueAt >= ? AND dueAt < ?) OR (dueAt IS NULL AND dueDate >= ? AND dueDate < ?))
       AND NOT EXISTS (SELECT 1 FROM projects WHERE id = tasks.projectId AND archivedAt IS NOT NULL)
     ORDER BY dueAt NULLS LAST, createdAt, id`,
    [start, end, range.startDate, addLocalDays(range.startDate, range.dayCount)],
  );
  return groupBy(tasks, (task) => getLocalDue(task, range.timeZone).dueDate);
}

/** Returns the occurrences of `range`, and its open due tasks outside archived projects. */
export async function readCalendarPage(reader, range) {
  return {
    occurrences: await listOccurrences(reader, range),
    dueTasksByDate: await listDueTasksByDate(reader, range),
  };
}
