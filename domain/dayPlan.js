import { millisecondsInMinute } from "date-fns/constants";
import { sortBy } from "es-toolkit/array/sortBy";

import { toInstant, toLocalTime } from "./dates";

export const DEFAULT_PLAN_SETTINGS = { startTime: "09:00", endTime: "18:00", durationMin: 30 };

const STEP_MS = 5 * millisecondsInMinute;

function toTimestamps({ start, end }) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

/**
 * Proposes one block a task on `date`, after `now`, within the working hours of `settings` and
 * outside `busyIntervals`. A task with a due time gets that time of day if it is free. The others
 * take the earliest free time, in the order of `tasks`.
 *
 * @returns {{blocks: {task: object, start: string, end: string}[], unscheduledTasks: object[]}}
 */
export function planDay({ tasks, busyIntervals, date, settings, now, timeZone }) {
  const durationMs = settings.durationMin * millisecondsInMinute;
  const nextStep = (Math.floor(Date.parse(now) / STEP_MS) + 1) * STEP_MS;
  const firstStart = Math.max(Date.parse(toInstant(date, settings.startTime, timeZone)), nextStep);
  const lastStart = Date.parse(toInstant(date, settings.endTime, timeZone)) - durationMs;
  const occupiedIntervals = busyIntervals.map(toTimestamps);
  const blocks = [];

  function isAvailable(start) {
    if (start < firstStart || start > lastStart) return false;
    return occupiedIntervals.every(
      (interval) => interval.end <= start || interval.start >= start + durationMs,
    );
  }

  function addBlock(task, start) {
    const end = start + durationMs;
    occupiedIntervals.push({ start, end });
    blocks.push({ task, start: new Date(start).toISOString(), end: new Date(end).toISOString() });
  }

  const unscheduledTasks = [];
  for (const task of tasks) {
    const dueAt = task.dueAt && toInstant(date, toLocalTime(task.dueAt, timeZone), timeZone);
    if (dueAt && isAvailable(Date.parse(dueAt))) addBlock(task, Date.parse(dueAt));
    else unscheduledTasks.push(task);
  }
  for (
    let start = firstStart;
    start <= lastStart && unscheduledTasks.length > 0;
    start += STEP_MS
  ) {
    if (isAvailable(start)) addBlock(unscheduledTasks.shift(), start);
  }
  return { blocks: sortBy(blocks, ["start"]), unscheduledTasks };
}
