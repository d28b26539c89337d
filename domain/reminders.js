import { formatInstantTime, formatRelativeDate } from "./dateFormat";
import {
  addLocalDays,
  getWeekday,
  listLocalDates,
  resolveTimeZone,
  toInstant,
  toLocalDate,
  toLocalTime,
} from "./dates";
import { EVERY_WEEKDAY } from "./habits/habitSchedule";

export const REPEAT_LABELS = { none: "Once", daily: "Daily", weekly: "Weekly" };

/**
 * Returns the `{date, time}` that the user chose. A one-off is an instant. A repeat keeps the
 * wall-clock time that it has in its own zone, wherever the phone is.
 */
export function getLocalFireTime(reminder, timeZone) {
  const zone = reminder.repeat === "none" ? timeZone : resolveTimeZone(reminder.timeZone, timeZone);
  return { date: toLocalDate(reminder.fireAt, zone), time: toLocalTime(reminder.fireAt, zone) };
}

/** For a repeating reminder, `completedAt` completes only the occurrences up to its local date. */
export function getReminderSeries(reminder, timeZone) {
  const { date, time } = getLocalFireTime(reminder, timeZone);
  const firstOpenDate = reminder.completedAt
    ? addLocalDays(toLocalDate(reminder.completedAt, timeZone), 1)
    : date;
  return {
    weekdays: reminder.repeat === "daily" ? EVERY_WEEKDAY : [getWeekday(date)],
    localTime: time,
    firstDate: firstOpenDate > date ? firstOpenDate : date,
  };
}

/** Returns the date of the first occurrence of a series after `now`. */
export function getNextSeriesDate({ weekdays, localTime, firstDate }, { now, timeZone }) {
  const today = toLocalDate(now, timeZone);
  return listLocalDates(firstDate > today ? firstDate : today, 8).find(
    (date) =>
      weekdays.includes(getWeekday(date)) &&
      (date > today || toInstant(date, localTime, timeZone) > now),
  );
}

/** Returns when the reminder next fires by its schedule, ignoring a snooze, or null. */
export function getNextScheduledTime(reminder, { now, timeZone }) {
  if (reminder.repeat === "none")
    return !reminder.completedAt && reminder.fireAt > now ? reminder.fireAt : null;
  const series = getReminderSeries(reminder, timeZone);
  return toInstant(getNextSeriesDate(series, { now, timeZone }), series.localTime, timeZone);
}

export function getNextFireTime(reminder, clock) {
  const snoozeTime = reminder.snoozedUntil > clock.now ? reminder.snoozedUntil : null;
  return [snoozeTime, getNextScheduledTime(reminder, clock)].filter(Boolean).sort()[0] ?? null;
}

/** Returns `{time, isDone}` if the reminder has an occurrence on `localDate`, or null. */
export function getOccurrenceOnDate(reminder, localDate, timeZone) {
  const { date, time } = getLocalFireTime(reminder, timeZone);
  if (reminder.repeat === "none")
    return date === localDate ? { time, isDone: Boolean(reminder.completedAt) } : null;

  const series = getReminderSeries(reminder, timeZone);
  if (localDate < date || !series.weekdays.includes(getWeekday(localDate))) return null;
  return { time, isDone: localDate < series.firstDate };
}

/** Says when the reminder next fires, or when it did. */
export function describeFireTime(reminder, clock) {
  const { today, timeZone } = clock;
  const instant = getNextFireTime(reminder, clock) ?? reminder.fireAt;
  const label = `${formatRelativeDate(toLocalDate(instant, timeZone), today)} at ${formatInstantTime(instant, clock)}`;
  if (instant === reminder.snoozedUntil) return `Snoozed · ${label}`;
  return reminder.repeat === "none" ? label : `${label} · ${REPEAT_LABELS[reminder.repeat]}`;
}
