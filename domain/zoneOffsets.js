import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

// A lookup goes through Intl, which is slow on Hermes, so each UTC midnight is looked up once.
const midnightOffsets = new Map();

function lookUpOffsetMs(timeZone, timestamp) {
  return tzOffset(timeZone, new Date(timestamp)) * millisecondsInMinute;
}

function getMidnightOffsetMs(timeZone, dayNumber) {
  const key = `${timeZone}:${dayNumber}`;
  if (!midnightOffsets.has(key)) {
    midnightOffsets.set(key, lookUpOffsetMs(timeZone, dayNumber * millisecondsInDay));
  }
  return midnightOffsets.get(key);
}

/** Returns the UTC offset of `timeZone` at `timestamp`, or NaN for an unknown zone. */
export function getZoneOffsetMs(timeZone, timestamp) {
  const dayNumber = Math.floor(timestamp / millisecondsInDay);
  const offsetMs = getMidnightOffsetMs(timeZone, dayNumber);
  const changesThatDay = offsetMs !== getMidnightOffsetMs(timeZone, dayNumber + 1);
  return changesThatDay ? lookUpOffsetMs(timeZone, timestamp) : offsetMs;
}
