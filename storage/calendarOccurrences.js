import { sortBy } from "es-toolkit/array/sortBy";

import {
  expandBlock,
  findDefaultOccurrence,
  findNextOccurrence,
  findOccurrenceOnDate,
  getRangeBounds,
} from "../domain/calendar/recurrence";
import { toDayNumber, toLocalDate } from "../domain/dates";
import { LOG_DAY } from "./habitLogs";
import { JSON_LIST } from "./jsonList";
import { findRecord, findRecords, selectRecords } from "./recordTables";

const MAX_LINKED_OCCURRENCE_COUNT = 100;

/** The tables that `listOccurrences` and `findOccurrence` read. */
export const OCCURRENCE_TABLES = ["calendarBlocks", "tasks", "habits", "habitLogs", "projects"];

function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the keys of those `occurrences` whose habit is done on the day that they start. */
async function findDoneHabitKeys(reader, occurrences, timeZone) {
  const habitDays = occurrences
    .filter(({ block }) => block.habitId)
    .map(({ key, block, start }) => [
      key,
      block.habitId,
      toDayNumber(toLocalDate(start, timeZone)),
    ]);
  const rows = await reader.selectRows(
    `SELECT value ->> 0 AS occurrenceKey FROM json_each(?) WHERE EXISTS
     (SELECT 1 FROM habitLogs WHERE habitId = value ->> 1 AND ${LOG_DAY} = value ->> 2 AND done)`,
    [JSON.stringify(habitDays)],
  );
  return new Set(rows.map((row) => row.occurrenceKey));
}

async function attachLinkedRecords(reader, occurrences, timeZone) {
  const [tasks, habits, doneHabitKeys] = await Promise.all([
    findRecords(
      reader,
      "tasks",
      occurrences.flatMap(({ block }) => block.taskId ?? []),
    ),
    findRecords(
      reader,
      "habits",
      occurrences.flatMap(({ block }) => block.habitId ?? []),
    ),
    findDoneHabitKeys(reader, occurrences, timeZone),
  ]);
  const projects = await reader.selectRows(
    `SELECT id, title, harvestedAt, archivedAt FROM projects WHERE id IN ${JSON_LIST}`,
    [JSON.stringify([...tasks, ...habits].map((record) => record.projectId))],
  );
  const [tasksById, habitsById, projectsById] = [tasks, habits, projects].map(indexById);

  return occurrences.map(({ key, block, date, start, end }) => {
    const task = tasksById.get(block.taskId) ?? null;
    const habit = habitsById.get(block.habitId) ?? null;
    const project = projectsById.get((task ?? habit)?.projectId) ?? null;
    const isDone = task?.done ?? doneHabitKeys.has(key);
    return { key, block, date, start, end, task, habit, project, isDone };
  });
}

/** `listOccurrences` without the linked records. */
export async function listBlockOccurrences(reader, range) {
  const bounds = getRangeBounds(range);
  const blocks = await selectRecords(
    reader,
    `SELECT * FROM calendarBlocks WHERE repeatWeekly = 0 AND "end" > ? AND start < ?
     UNION ALL SELECT * FROM calendarBlocks WHERE repeatWeekly = 1 AND start < ?`,
    [bounds.start, bounds.end, bounds.end],
  );
  return sortBy(
    blocks.flatMap((block) => expandBlock(block, bounds, range.timeZone)),
    ["start", "key"],
  );
}

/**
 * Returns the occurrences that overlap the local days of `range`, in order of start. Each is
 * `{key, block, date, start, end, task, habit, project, isDone}`; a missing link is null.
 *
 * @param {{startDate: string, dayCount: number, timeZone: string}} range
 */
export async function listOccurrences(reader, range) {
  return attachLinkedRecords(reader, await listBlockOccurrences(reader, range), range.timeZone);
}

/** Returns the occurrence on `date`, or the block's default one without `date`, or null. */
export async function findOccurrence(reader, { blockId, date, now, timeZone }) {
  const block = await findRecord(reader, "calendarBlocks", blockId);
  if (!block) return null;
  const occurrence = date
    ? findOccurrenceOnDate(block, date, timeZone)
    : findDefaultOccurrence(block, now, timeZone);
  return occurrence && (await attachLinkedRecords(reader, [occurrence], timeZone))[0];
}

/** Returns the next occurrence of each block that is linked to one of the tasks or habits `itemIds`. */
export async function listLinkedOccurrences(reader, { itemIds, now, timeZone }) {
  const idList = JSON.stringify(itemIds);
  const blocks = await selectRecords(
    reader,
    `SELECT * FROM calendarBlocks
     WHERE (taskId IN ${JSON_LIST} OR habitId IN ${JSON_LIST}) AND (repeatWeekly OR "end" > ?)`,
    [idList, idList, now],
  );
  const occurrences = blocks.flatMap((block) => findNextOccurrence(block, now, timeZone) ?? []);
  return sortBy(occurrences, ["start", "key"]).slice(0, MAX_LINKED_OCCURRENCE_COUNT);
}
