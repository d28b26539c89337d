import { orderBy } from "es-toolkit/array/orderBy";

import { INACTIVE_DAY_COUNT } from "../domain/coach";
import { toDayNumber, toLocalDate } from "../domain/dates";
import { LOG_DAY } from "./habitLogs";

export const ACTIVITY_TABLES = [
  "projects",
  "branches",
  "resources",
  "tasks",
  "focusSessions",
  "notes",
  "habits",
  "habitLogs",
];

const SELECT_ACTIVITY = `
  SELECT id, title,
    (SELECT max(instant) FROM (
      SELECT projects.updatedAt AS instant
      UNION ALL SELECT max(updatedAt) FROM tasks WHERE projectId = projects.id
      UNION ALL SELECT max(updatedAt) FROM branches WHERE projectId = projects.id
      UNION ALL SELECT max(updatedAt) FROM resources WHERE projectId = projects.id
      UNION ALL SELECT max(startedAt) FROM focusSessions WHERE projectId = projects.id
      UNION ALL SELECT max(updatedAt) FROM habits WHERE projectId = projects.id
      UNION ALL SELECT max(updatedAt) FROM notes WHERE projectId = projects.id
      UNION ALL SELECT max(notes.updatedAt) FROM resources JOIN notes ON notes.id = noteId
        WHERE resources.projectId = projects.id
    )) AS lastActiveAt,
    (SELECT max((SELECT ${LOG_DAY} FROM habitLogs WHERE habitId = habits.id AND done
                 ORDER BY ${LOG_DAY} DESC LIMIT 1))
     FROM habits WHERE projectId = projects.id) AS lastHabitDay
  FROM projects WHERE harvestedAt IS NULL AND archivedAt IS NULL`;

/** Returns `{id, title, inactiveDayCount}` for each inactive project, the longest inactive first. */
export async function listInactiveProjects(reader, { today, timeZone }) {
  const rows = await reader.selectRows(SELECT_ACTIVITY);
  const projects = rows.map(({ id, title, lastActiveAt, lastHabitDay }) => {
    const lastActiveDay = Math.max(
      toDayNumber(toLocalDate(lastActiveAt, timeZone)),
      lastHabitDay ?? 0,
    );
    return { id, title, inactiveDayCount: toDayNumber(today) - lastActiveDay };
  });
  return orderBy(
    projects.filter((project) => project.inactiveDayCount >= INACTIVE_DAY_COUNT),
    ["inactiveDayCount", "id"],
    ["desc", "asc"],
  );
}
