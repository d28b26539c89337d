import { groupBy } from "es-toolkit/array/groupBy";

import {
  formatInstantTime,
  formatLocalDate,
  formatRelativeDate,
  formatShortDate,
} from "./dateFormat";
import { countDaysBetween, toLocalDate } from "./dates";
import { formatTaskCount } from "./projectText";
import { getLocalDue } from "./taskDue";
import { formatCount, joinCaption } from "./text";

/** Returns the unfinished block that is running at `now` or starts next, or undefined. */
export function findUpcomingOccurrence(occurrences, now) {
  return occurrences.find((occurrence) => occurrence.end > now && !occurrence.isDone);
}

/** Returns, for example, "3 leaves · 2 habits · next at 10:00". */
export function describeAgenda({ openTaskCount, openHabitCount, occurrences }, clock) {
  const next = occurrences.find(({ start, isDone }) => start > clock.now && !isDone);
  const caption = joinCaption([
    openTaskCount > 0 && formatTaskCount(openTaskCount),
    openHabitCount > 0 && formatCount(openHabitCount, "habit"),
    next && `next at ${formatInstantTime(next.start, clock)}`,
  ]);
  return caption || "No leaves or habits due";
}

/** Gives each task that has a block among `occurrences` a `blockLabel`, such as "Planned 10:00". */
export function addBlockLabels(tasks, occurrences, clock) {
  return tasks.map((task) => {
    const occurrence = occurrences.find(
      ({ block, end }) => block.taskId === task.id && end > clock.now,
    );
    if (!occurrence) return task;
    return { ...task, blockLabel: `Planned ${formatInstantTime(occurrence.start, clock)}` };
  });
}

function formatDateHeading(localDate, today) {
  if (Math.abs(countDaysBetween(today, localDate)) <= 1)
    return formatRelativeDate(localDate, today);
  return `${formatLocalDate(localDate, "EEEE")}, ${formatShortDate(localDate, today)}`;
}

function getSectionHeading(task, view, { today, timeZone }) {
  if (view === "anytime") {
    if (!task.projectTitle) return { key: "noProject", title: "No project" };
    return { key: task.projectId, title: task.projectTitle };
  }
  if (view === "done" && !task.doneAt) return { key: "noDate", title: "Earlier" };
  const date =
    view === "done" ? toLocalDate(task.doneAt, timeZone) : getLocalDue(task, timeZone).dueDate;
  return { key: date, title: formatDateHeading(date, today) };
}

/** Groups the sorted `tasks` of the `view` "upcoming", "anytime" or "done" into list sections. */
export function groupTasks(tasks, view, clock) {
  const groups = groupBy(tasks, (task) => getSectionHeading(task, view, clock).key);
  return Object.values(groups).map((items) => ({
    ...getSectionHeading(items[0], view, clock),
    itemType: "task",
    items,
  }));
}
