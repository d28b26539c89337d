import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "es-toolkit/function/memoize";

import { countDaysBetween, toLocalDate, toLocalTime } from "./dates";

const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

// A grid formats the same dates and times hundreds of times in one render.
const getFormatter = memoize((pattern) => memoize((isoText) => format(parseISO(isoText), pattern)));

/** `pattern` is a date-fns format string. */
export function formatLocalDate(localDate, pattern) {
  return getFormatter(pattern)(localDate);
}

/** Returns, for example, "Tuesday, 12 January". */
export function formatLongDate(localDate) {
  return formatLocalDate(localDate, "EEEE, d MMMM");
}

/** Returns, for example, "4 Jan", or "4 Jan 2026" in another year than that of `today`. */
export function formatShortDate(localDate, today) {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isCurrentYear ? "d MMM" : "d MMM yyyy");
}

/** Returns "Yesterday", "Today", "Tomorrow", a weekday within the next week, or a short date. */
export function formatRelativeDate(localDate, today) {
  const dayOffset = countDaysBetween(today, localDate);
  if (dayOffset in RELATIVE_DAY_NAMES) return RELATIVE_DAY_NAMES[dayOffset];
  if (dayOffset > 1 && dayOffset < 7) return formatLocalDate(localDate, "EEE");
  return formatShortDate(localDate, today);
}

export function formatLocalTime(localTime, uses24HourClock) {
  return getFormatter(uses24HourClock ? "H:mm" : "h:mm a")(`2000-01-01T${localTime}`);
}

export function formatInstantTime(instant, { timeZone, uses24HourClock }) {
  return formatLocalTime(toLocalTime(instant, timeZone), uses24HourClock);
}

/** Returns, for example, "45m", "2h" or "7h 20m". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Returns, for example, "4 Jan, 10:00". */
export function formatInstant(instant, clock) {
  const date = formatShortDate(toLocalDate(instant, clock.timeZone), clock.today);
  return `${date}, ${formatInstantTime(instant, clock)}`;
}
