import { formatLocalTime, formatRelativeDate } from "./dateFormat";
import { toInstant, toLocalDate, toLocalTime } from "./dates";

/** Returns the local `{dueDate, dueTime}` of `task`. Only a task with a time moves with the zone. */
export function getLocalDue({ dueDate, dueAt }, timeZone) {
  if (!dueAt) return { dueDate, dueTime: null };
  return { dueDate: toLocalDate(dueAt, timeZone), dueTime: toLocalTime(dueAt, timeZone) };
}

/** The inverse of `getLocalDue`. */
export function toDueFields({ dueDate, dueTime }, timeZone) {
  return { dueDate, dueAt: dueDate && dueTime ? toInstant(dueDate, dueTime, timeZone) : null };
}

/** Returns `{label, timeLabel, isOverdue}`, or null for a task with no due date. */
export function describeDue(task, { today, timeZone, uses24HourClock }) {
  const { dueDate, dueTime } = getLocalDue(task, timeZone);
  if (!dueDate) return null;
  const dateLabel = formatRelativeDate(dueDate, today);
  const timeLabel = dueTime && formatLocalTime(dueTime, uses24HourClock);
  const label = timeLabel ? `${dateLabel} ${timeLabel}` : dateLabel;
  return { label, timeLabel, isOverdue: dueDate < today };
}
