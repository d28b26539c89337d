import { formatInstantTime, formatLocalDate, formatShortDate } from "../dateFormat";
import { countDaysBetween, toLocalDate } from "../dates";

/** Returns the time of an edit made today, its weekday within the last week, or else its date. */
export function formatEditTime(updatedAt, clock) {
  const { today, timeZone } = clock;
  const date = toLocalDate(updatedAt, timeZone);
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return formatInstantTime(updatedAt, clock);
  return ageDays > 0 && ageDays < 7 ? formatLocalDate(date, "EEE") : formatShortDate(date, today);
}
