import { groupBy } from "es-toolkit/array/groupBy";

import { addLocalDays } from "../domain/dates";
import { getLocalDue } from "../domain/taskDue";
import { listOccurrences } from "./calendarOccurrences";
import { listDueTasks } from "./taskLists";

/** Returns the occurrences of `range`, and its open tasks by due date. */
export async function readCalendarPage(reader, range) {
  const { startDate, dayCount, timeZone } = range;
  const lastDate = addLocalDays(startDate, dayCount - 1);
  const [occurrences, dueTasks] = await Promise.all([
    listOccurrences(reader, range),
    listDueTasks(reader, { firstDate: startDate, lastDate, timeZone }),
  ]);
  return {
    occurrences,
    dueTasksByDate: groupBy(dueTasks, (task) => getLocalDue(task, timeZone).dueDate),
  };
}
