// Reads lists of tasks. A task whose project is missing has a null `projectTitle`.
import { sortBy } from "es-toolkit/array/sortBy";

import { addLocalDays, toInstant } from "../domain/dates";
import { getLocalDue } from "../domain/taskDue";
import { selectRecords } from "./recordTables";

const NO_LIMIT = -1;
/** It must match the expression of the index `openTasksByDue`. */
const DUE_KEY = "coalesce(dueAt, dueDate)";
const SELECT_TASKS = `
  SELECT tasks.*, projects.title AS projectTitle, projects.harvestedAt AS projectHarvestedAt
  FROM tasks LEFT JOIN projects ON projects.id = tasks.projectId`;
const IS_OPEN = `done = 0
  AND coalesce(projectId, '') NOT IN (SELECT id FROM projects WHERE harvestedAt IS NOT NULL)`;

/**
 * @typedef {object} DueRange Local dates. At least one of the two is set.
 * @property {string} [firstDate]
 * @property {string} [lastDate]
 * @property {string} timeZone
 */

/** `DUE_KEY` narrows the index scan to within a day; the comparison after it is exact. */
function buildDueFilter({ firstDate, lastDate, timeZone }) {
  const conditions = [];
  const parameters = [];
  if (firstDate) {
    conditions.push(`${DUE_KEY} >= ? AND coalesce(dueAt >= ?, dueDate >= ?)`);
    parameters.push(
      addLocalDays(firstDate, -1),
      toInstant(firstDate, "00:00", timeZone),
      firstDate,
    );
  }
  if (lastDate) {
    const endDate = addLocalDays(lastDate, 1);
    conditions.push(`${DUE_KEY} < ? AND coalesce(dueAt < ?, dueDate < ?)`);
    parameters.push(addLocalDays(endDate, 1), toInstant(endDate, "00:00", timeZone), endDate);
  }
  return { condition: conditions.join(" AND "), parameters };
}

/** Within a day, tasks with a time come first. */
export function sortByDue(tasks, timeZone) {
  const entries = tasks.map((task) => {
    const { dueDate, dueTime } = getLocalDue(task, timeZone);
    return { task, sortKey: [dueDate, dueTime ?? "24:00", task.createdAt, task.id].join() };
  });
  return sortBy(entries, ["sortKey"]).map((entry) => entry.task);
}

/** @param {DueRange} range */
export async function listDueTasks(reader, range, limit = NO_LIMIT) {
  const { condition, parameters } = buildDueFilter(range);
  const tasks = await selectRecords(
    reader,
    `${SELECT_TASKS} WHERE ${IS_OPEN} AND ${condition} ORDER BY ${DUE_KEY}, tasks.createdAt LIMIT ?`,
    [...parameters, limit],
  );
  return sortByDue(tasks, range.timeZone);
}

/** @param {DueRange} range */
export async function countDueTasks(reader, range) {
  const { condition, parameters } = buildDueFilter(range);
  const { taskCount } = await reader.selectRow(
    `SELECT count(*) AS taskCount FROM tasks WHERE ${IS_OPEN} AND ${condition}`,
    parameters,
  );
  return taskCount;
}

/** Returns the tasks that are due in `range` and were completed at or after the instant `since`. */
export function listRecentlyDoneTasks(reader, range, { since, limit }) {
  const { condition, parameters } = buildDueFilter(range);
  return selectRecords(
    reader,
    `${SELECT_TASKS} WHERE done = 1 AND doneAt >= ? AND ${condition} ORDER BY doneAt DESC LIMIT ?`,
    [since, ...parameters, limit],
  );
}

/** Returns open tasks without a date: first those with no project, then each active project's. */
export function listUndatedTasks(reader, limit) {
  const order = `projects.createdAt DESC NULLS FIRST, projects.id, tasks.createdAt DESC`;
  // The subquery sorts index entries, so only the rows of the page are read.
  return selectRecords(
    reader,
    `${SELECT_TASKS} WHERE tasks.rowid IN (
       SELECT tasks.rowid FROM tasks LEFT JOIN projects ON projects.id = tasks.projectId
       WHERE done = 0 AND ${DUE_KEY} IS NULL AND harvestedAt IS NULL AND archivedAt IS NULL
       ORDER BY ${order} LIMIT ?)
     ORDER BY ${order}`,
    [limit],
  );
}

export function listDoneTasks(reader, limit) {
  return selectRecords(reader, `${SELECT_TASKS} WHERE done = 1 ORDER BY doneAt DESC LIMIT ?`, [
    limit,
  ]);
}

/** Returns the `{id, title}` of the tasks that a session on the project can be about. */
export function listFocusableTasks(reader, projectId) {
  return reader.selectRows(
    `SELECT id, title FROM tasks WHERE projectId = ? AND NOT done ORDER BY dueDate NULLS LAST, "order", id`,
    [projectId],
  );
}

/** Returns the `{id, title}` of the project's first open task, or null. */
export function findFirstOpenTask(reader, projectId) {
  return reader.selectRow(
    'SELECT id, title FROM tasks WHERE projectId = ? AND NOT done ORDER BY "order", id LIMIT 1',
    [projectId],
  );
}
