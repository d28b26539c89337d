import { formatLocalDate, formatLocalTime, formatShortDate } from "../dateFormat";
import { countDaysBetween, toLocalDate, toLocalTime } from "../dates";

/** Returns the time of an edit made today, its weekday within the last week, or else its date. */
export function formatEditTime(updatedAt, { today, timeZone, uses24HourClock }) {
  const date = toLocalDate(updatedAt, timeZone);
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return formatLocalTime(toLocalTime(updatedAt, timeZone), uses24HourClock);
  return ageDays > 0 && ageDays < 7 ? formatLocalDate(date, "EEE") : formatShortDate(date, today);
}
