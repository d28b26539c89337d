import { tzOffset } from "@date-fns/tz";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { memoize } from "es-toolkit/function/memoize";

function lookUpOffsetMs(timeZone, timestamp) {
  return tzOffset(timeZone, new Date(timestamp)) * millisecondsInMinute;
}

// A lookup goes through Intl, which is slow on Hermes, so each UTC midnight is looked up once.
const getMidnightLookup = memoize((timeZone) =>
  memoize((dayNumber) => lookUpOffsetMs(timeZone, dayNumber * millisecondsInDay)),
);

/** Returns the UTC offset of `timeZone` at `timestamp`, or NaN for an unknown zone. */
export function getZoneOffsetMs(timeZone, timestamp) {
  const getMidnightOffsetMs = getMidnightLookup(timeZone);
  const dayNumber = Math.floor(timestamp / millisecondsInDay);
  const offsetMs = getMidnightOffsetMs(dayNumber);
  const changesThatDay = offsetMs !== getMidnightOffsetMs(dayNumber + 1);
  return changesThatDay ? lookUpOffsetMs(timeZone, timestamp) : offsetMs;
}
