import { MAX_LENGTH } from "../constants/limits";
import { addLocalDays } from "../domain/dates";
import { truncateText } from "../domain/text";
import { listBlockOccurrences } from "./calendarOccurrences";
import { listDueTasks } from "./taskLists";
import { rescheduleTasks } from "./tasks";
import { saveRecords } from "./writePath";

/**
 * Returns the `occurrences` of today and tomorrow, and the open `tasks` that are due by today and
 * have no block ahead of them.
 */
export async function readPlanInputs(reader, { today, now, timeZone }) {
  const occurrences = await listBlockOccurrences(reader, {
    startDate: today,
    dayCount: 2,
    timeZone,
  });
  const futureBlocks = await reader.selectRows(
    'SELECT taskId FROM calendarBlocks WHERE repeatWeekly = 0 AND "end" > ?',
    [now],
  );
  const scheduledTaskIds = new Set([
    ...futureBlocks.map((block) => block.taskId),
    ...occurrences.filter(({ end }) => end > now).map(({ block }) => block.taskId),
  ]);
  const dueTasks = await listDueTasks(reader, { lastDate: today, timeZone });
  return { occurrences, tasks: dueTasks.filter((task) => !scheduledTaskIds.has(task.id)) };
}

/** Stores blocks from `planDay`. The tasks of `tomorrowBlocks` become due tomorrow. */
export async function savePlan(transaction, { todayBlocks, tomorrowBlocks, today, timeZone }) {
  const drafts = [...todayBlocks, ...tomorrowBlocks].map(({ task, start, end }) => {
    const title = truncateText(task.title, MAX_LENGTH.calendarBlockTitle);
    return { title, start, end, timeZone, taskId: task.id };
  });
  await saveRecords(transaction, "calendarBlocks", drafts);
  await rescheduleTasks(transaction, {
    ids: tomorrowBlocks.map((block) => block.task.id),
    dueDate: addLocalDays(today, 1),
    timeZone,
  });
}
