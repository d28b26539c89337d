import { formatLocalDate, formatLocalTime } from "../dateFormat";
import { addLocalDays } from "../dates";

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

const REFERENCE_SUNDAY = "2023-01-01";
const WEEKDAY_SET_NAMES = { "0123456": "Every day", 12345: "Weekdays", "06": "Weekends" };

export function getStartDate(habit) {
  return habit.startDate ?? habit.createdAt.slice(0, 10);
}

/** Returns `{effectiveFrom, weekdays}` entries, oldest first. The first also covers earlier dates. */
export function getScheduleHistory(habit) {
  if (habit.scheduleHistory.length > 0) return habit.scheduleHistory;
  return [{ effectiveFrom: getStartDate(habit), weekdays: habit.weekdays }];
}

/** Returns the history with `weekdays` in force from `effectiveFrom`. Earlier dates keep theirs. */
export function appendSchedule(habit, { effectiveFrom, weekdays }) {
  const earlierEntries = getScheduleHistory(habit).filter(
    (entry) => entry.effectiveFrom < effectiveFrom,
  );
  return [...earlierEntries, { effectiveFrom, weekdays }];
}

export function listWeekdays(firstWeekday) {
  return EVERY_WEEKDAY.map((offset) => (firstWeekday + offset) % 7);
}

/** `pattern` is a date-fns weekday format, such as "EEE". */
export function formatWeekday(weekday, pattern) {
  return formatLocalDate(addLocalDays(REFERENCE_SUNDAY, weekday), pattern);
}

function getWeekdaySetName(weekdays) {
  return WEEKDAY_SET_NAMES[[...weekdays].sort().join("")];
}

function listWeekdayNames(weekdays, firstWeekday, pattern) {
  return listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, pattern));
}

/** Returns, for example, "Weekdays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays, firstWeekday) {
  return getWeekdaySetName(weekdays) ?? listWeekdayNames(weekdays, firstWeekday, "EEE").join(", ");
}

/** Restates a schedule as a sentence. */
export function describeSchedule({ weekdays, remindAt }, { firstWeekday, uses24HourClock }) {
  const dayNames = listWeekdayNames(weekdays, firstWeekday, "EEEE")
    .join(", ")
    .replace(/, (\w+)$/, " and $1");
  const days = getWeekdaySetName(weekdays) ?? `Every ${dayNames}`;
  return remindAt
    ? `${days}, with a reminder at ${formatLocalTime(remindAt, uses24HourClock)}.`
    : `${days}, with no reminder.`;
}
