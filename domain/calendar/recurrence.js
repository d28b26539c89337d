import { memoize } from "es-toolkit/function/memoize";

import {
  addLocalDays,
  countDaysBetween,
  resolveTimeZone,
  toInstant,
  toLocalDate,
  toLocalTime,
} from "../dates";

/**
 * @typedef {object} Occurrence
 * @property {string} key Unique among the occurrences of all blocks.
 * @property {object} block
 * @property {string} date The start date in the block's own zone, as in `excludedDates`.
 * @property {string} start
 * @property {string} end
 */

/** Returns the instants that bound `dayCount` local days; `end` is exclusive. */
export function getRangeBounds({ startDate, dayCount, timeZone }) {
  return {
    start: toInstant(startDate, "00:00", timeZone),
    end: toInstant(addLocalDays(startDate, dayCount), "00:00", timeZone),
  };
}

/** Returns the local date of `instant` in the zone of `block`, or else in `deviceZone`. */
export function toBlockDate(block, instant, deviceZone) {
  return toLocalDate(instant, resolveTimeZone(block.timeZone, deviceZone));
}

function computeSeriesTimes({ start, end, timeZone }) {
  const firstDate = toLocalDate(start, timeZone);
  return {
    firstDate,
    startTime: toLocalTime(start, timeZone),
    endTime: toLocalTime(end, timeZone),
    endDayOffset: countDaysBetween(firstDate, toLocalDate(end, timeZone)),
  };
}

// Every page of the calendar expands every series.
const getSeriesTimes = memoize(computeSeriesTimes, {
  getCacheKey: ({ start, end, timeZone }) => `${start} ${end} ${timeZone}`,
});

function getSeries(block, deviceZone) {
  const timeZone = resolveTimeZone(block.timeZone, deviceZone);
  return { block, timeZone, ...getSeriesTimes({ start: block.start, end: block.end, timeZone }) };
}

function buildFirstOccurrence(block, date) {
  return { key: `${block.id}:${date}`, block, date, start: block.start, end: block.end };
}

function buildOccurrence({ block, timeZone, firstDate, startTime, endTime, endDayOffset }, date) {
  if (date === firstDate) return buildFirstOccurrence(block, date);

  const start = toInstant(date, startTime, timeZone);
  let end = toInstant(addLocalDays(date, endDayOffset), endTime, timeZone);
  // A start inside a daylight saving gap moves forward, and can pass the end.
  if (end <= start) {
    const durationMs = Date.parse(block.end) - Date.parse(block.start);
    end = new Date(Date.parse(start) + durationMs).toISOString();
  }
  return { key: `${block.id}:${date}`, block, date, start, end };
}

/** Tells whether a daylight saving gap has moved an occurrence from its series' wall-clock times. */
export function isMovedByGap({ block, start, end }, deviceZone) {
  const { timeZone, startTime, endTime } = getSeries(block, deviceZone);
  return toLocalTime(start, timeZone) !== startTime || toLocalTime(end, timeZone) !== endTime;
}

/** Yields, in order, the occurrences of `block` that end after `instant`, up to `lastDate` if set. */
function* iterateOccurrences(block, { instant, lastDate }, deviceZone) {
  if (!block.repeatWeekly) {
    if (block.end > instant)
      yield buildFirstOccurrence(block, toBlockDate(block, block.start, deviceZone));
    return;
  }

  const series = getSeries(block, deviceZone);
  const elapsedDayCount = countDaysBetween(series.firstDate, toLocalDate(instant, series.timeZone));
  const weekIndex = Math.max(0, Math.ceil((elapsedDayCount - series.endDayOffset) / 7));
  let date = addLocalDays(series.firstDate, weekIndex * 7);
  const dateLimits = [block.repeatUntil, lastDate].filter(Boolean);
  while (dateLimits.every((dateLimit) => date <= dateLimit)) {
    const occurrence = buildOccurrence(series, date);
    if (occurrence.end > instant && !block.excludedDates.includes(date)) yield occurrence;
    date = addLocalDays(date, 7);
  }
}

/** @returns {Occurrence[]} The occurrences of `block` that overlap the instants of `bounds`. */
export function expandBlock(block, bounds, deviceZone) {
  const lastDate = toBlockDate(block, bounds.end, deviceZone);
  const occurrences = iterateOccurrences(block, { instant: bounds.start, lastDate }, deviceZone);
  return [...occurrences].filter((occurrence) => occurrence.start < bounds.end);
}

/** Returns the first occurrence of `block` that ends after `instant`, or null. */
export function findNextOccurrence(block, instant, deviceZone) {
  return iterateOccurrences(block, { instant }, deviceZone).next().value ?? null;
}

/** Returns the occurrence of a weekly `block` on `date`, or null. A one-off block ignores `date`. */
export function findOccurrenceOnDate(block, date, deviceZone) {
  if (!block.repeatWeekly) return findNextOccurrence(block, block.start, deviceZone);
  const timeZone = resolveTimeZone(block.timeZone, deviceZone);
  const bounds = getRangeBounds({ startDate: date, dayCount: 1, timeZone });
  return (
    expandBlock(block, bounds, timeZone).find((occurrence) => occurrence.date === date) ?? null
  );
}

/** Returns the occurrence that stands for `block`: the next one, or the first once all have ended. */
export function findDefaultOccurrence(block, now, deviceZone) {
  return (
    findNextOccurrence(block, now, deviceZone) ?? findNextOccurrence(block, block.start, deviceZone)
  );
}
