import { formatLocalDate, formatLocalTime, formatRelativeDate } from "../dateFormat";
import { countDaysBetween, toLocalDate, toLocalTime } from "../dates";
import { joinCaption } from "../text";

/** Returns, for example, "8:30 – 9:30". An end that is a day or more later names its date. */
export function formatTimeRange({ start, end }, { timeZone, uses24HourClock }) {
  const [startTime, endTime] = [start, end].map((instant) => toLocalTime(instant, timeZone));
  const endDate = toLocalDate(end, timeZone);
  const dayCount = countDaysBetween(toLocalDate(start, timeZone), endDate);
  const namesEndDate = dayCount > 1 || (dayCount === 1 && endTime >= startTime);
  const endPrefix = namesEndDate ? `${formatLocalDate(endDate, "d MMM")}, ` : "";
  return `${formatLocalTime(startTime, uses24HourClock)} – ${endPrefix}${formatLocalTime(endTime, uses24HourClock)}`;
}

/** Returns, for example, "Tomorrow · 8:30 – 9:30 · weekly". */
export function describeOccurrenceTime(occurrence, clock) {
  return joinCaption([
    formatRelativeDate(toLocalDate(occurrence.start, clock.timeZone), clock.today),
    formatTimeRange(occurrence, clock),
    occurrence.block.repeatWeekly && "weekly",
  ]);
}

/** `item` is an occurrence or a device event. */
export function getItemTitle(item) {
  return item.block?.title ?? item.title;
}

export function listItemDetails(item, clock) {
  return [formatTimeRange(item, clock), item.block?.repeatWeekly ? "weekly" : item.project?.title];
}

/** Returns the spoken label of a tile. With a `date`, it names the weekday. */
export function describeGridItem(item, date, clock) {
  const parts = [
    getItemTitle(item),
    date && formatLocalDate(date, "EEEE"),
    ...listItemDetails(item, clock),
    item.isDone && "done",
    !item.block && "from your phone's calendar",
  ];
  return parts.filter(Boolean).join(", ");
}

export function formatHourNumber(hour, uses24HourClock) {
  return String(uses24HourClock ? hour : hour % 12 || 12);
}

export function formatHour(hour, uses24HourClock) {
  if (uses24HourClock) return `${hour}:00`;
  return `${formatHourNumber(hour, false)} ${hour < 12 ? "AM" : "PM"}`;
}
