// Three string types are used throughout: an instant (ISO 8601 in UTC), a local date (YYYY-MM-DD)
// and a local time (HH:mm). Hermes caches the system time zone, so the zone is always a parameter.
import { TZDate } from "@date-fns/tz";
import { millisecondsInDay } from "date-fns/constants";

import { getZoneOffsetMs } from "./zoneOffsets";

/**
 * Returns `timeZone`, or `fallbackZone` if it is missing or unknown here. Platforms disagree on
 * renamed zones, such as Asia/Calcutta, so a zone that another device stored can be unknown.
 */
export function resolveTimeZone(timeZone, fallbackZone) {
  return timeZone && !Number.isNaN(getZoneOffsetMs(timeZone, 0)) ? timeZone : fallbackZone;
}

function toWallClockString(instant, timeZone) {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getZoneOffsetMs(timeZone, timestamp)).toISOString();
}

export function toLocalDate(instant, timeZone) {
  return toWallClockString(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant, timeZone) {
  return toWallClockString(instant, timeZone).slice(11, 16);
}

/** A `localTime` that a daylight saving change skips moves forward by the length of the gap. */
export function toInstant(localDate, localTime, timeZone) {
  const wallClockMs = Date.parse(`${localDate}T${localTime}Z`);
  const offsetMs = getZoneOffsetMs(timeZone, wallClockMs - millisecondsInDay);
  const isNearOffsetChange =
    offsetMs !== getZoneOffsetMs(timeZone, wallClockMs + millisecondsInDay);
  if (!isNearOffsetChange) return new Date(wallClockMs - offsetMs).toISOString();

  const [year, month, day] = localDate.split("-").map(Number);
  const [hour, minute] = localTime.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime()).toISOString();
}

export function addLocalDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Weekday 0 is Sunday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

/** A day number counts the days since 1970-01-01. Long histories use it to avoid parsing dates. */
export function toDayNumber(localDate) {
  return Date.parse(localDate) / millisecondsInDay;
}

export function getDayNumberWeekday(dayNumber) {
  const epochWeekday = 4;
  return (((dayNumber + epochWeekday) % 7) + 7) % 7;
}

export function getWeekStart(localDate, firstWeekday) {
  return addLocalDays(localDate, -((getWeekday(localDate) - firstWeekday + 7) % 7));
}

export function listLocalDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}
