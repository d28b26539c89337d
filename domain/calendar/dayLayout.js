// Positions are wall-clock minutes since midnight, so they match the grid's hour labels on every day.
import { minutesInDay } from "date-fns/constants";
import { orderBy } from "es-toolkit/array/orderBy";
import { sortBy } from "es-toolkit/array/sortBy";

import { listLocalDates } from "../dates";
import { toMinuteOfDay } from "./blockTimes";
import { getRangeBounds } from "./recurrence";

/** A shorter item is drawn this long, which is a full touch target in the day view. */
const MIN_DRAWN_MINUTES = 30;

/**
 * @typedef {object} Segment The part of an item that falls on one day.
 * @property {{key: string, start: string, end: string}} item An occurrence or a device event.
 * @property {number} startMinute
 * @property {number} endMinute
 * @property {boolean} includesEnd Whether the item ends on this day.
 * @property {number} top The first drawn minute.
 * @property {number} bottom
 * @property {number} left A ratio of the day's width.
 * @property {number} width A ratio of the day's width.
 */

function buildSegment(item, bounds, timeZone) {
  const startMinute = item.start < bounds.start ? 0 : toMinuteOfDay(item.start, timeZone);
  const endMinute = item.end >= bounds.end ? minutesInDay : toMinuteOfDay(item.end, timeZone);
  const top = Math.min(startMinute, minutesInDay - MIN_DRAWN_MINUTES);
  const bottom = Math.max(endMinute, top + MIN_DRAWN_MINUTES);
  return { item, startMinute, endMinute, includesEnd: item.end <= bounds.end, top, bottom };
}

/** Splits `segments`, sorted by `top`, into groups that do not overlap each other. */
export function groupOverlapping(segments) {
  const groups = [];
  let groupBottom = 0;
  for (const segment of segments) {
    if (segment.top >= groupBottom) groups.push([]);
    groups.at(-1).push(segment);
    groupBottom = Math.max(groupBottom, segment.bottom);
  }
  return groups;
}

function isLaneFree(lane, { top, bottom }) {
  return lane.every((other) => other.bottom <= top || other.top >= bottom);
}

/** Puts each segment in the first free lane, then widens it over the free lanes to its right. */
function layOutGroup(segments) {
  const lanes = [];
  const laneIndexes = segments.map((segment) => {
    const freeIndex = lanes.findIndex((lane) => isLaneFree(lane, segment));
    const laneIndex = freeIndex === -1 ? lanes.length : freeIndex;
    lanes[laneIndex] ??= [];
    lanes[laneIndex].push(segment);
    return laneIndex;
  });

  return segments.map((segment, index) => {
    const startIndex = laneIndexes[index];
    let endIndex = startIndex + 1;
    while (endIndex < lanes.length && isLaneFree(lanes[endIndex], segment)) endIndex += 1;
    return {
      left: startIndex / lanes.length,
      width: (endIndex - startIndex) / lanes.length,
      ...segment,
    };
  });
}

/** @returns {{date: string, segments: Segment[]}[]} */
export function layOutDays(items, { startDate, dayCount, timeZone }) {
  return listLocalDates(startDate, dayCount).map((date) => {
    const bounds = getRangeBounds({ startDate: date, dayCount: 1, timeZone });
    const segments = items
      .filter((item) => item.start < bounds.end && item.end > bounds.start)
      .map((item) => buildSegment(item, bounds, timeZone));
    const sortedSegments = orderBy(segments, ["top", "bottom"], ["asc", "desc"]);
    return { date, segments: groupOverlapping(sortedSegments).flatMap(layOutGroup) };
  });
}

/**
 * Returns the touch targets of one day's `segments`, as `{top, bottom, left, width, segments}`. No
 * two overlap, and each is at least `minMinutes` high and `minWidth`, a ratio of the day, wide.
 * Segments that are too close for a target each share one.
 */
export function layOutTargets(segments, { minMinutes, minWidth }) {
  const targets = segments.map((segment) => {
    const top = Math.min(segment.top, minutesInDay - minMinutes);
    const bottom = Math.max(segment.bottom, top + minMinutes);
    return { top, bottom, left: segment.left, width: segment.width, segments: [segment] };
  });
  const isLargeEnough = ({ top, bottom, width }) => bottom - top >= minMinutes && width >= minWidth;

  return groupOverlapping(targets).flatMap((group) => {
    const groupSegments = group.flatMap((target) => target.segments);
    if (groupSegments.every(isLargeEnough)) return group;
    const bottom = Math.max(...group.map((target) => target.bottom));
    return { top: group[0].top, bottom, left: 0, width: 1, segments: groupSegments };
  });
}

/** Returns the segment at or nearest to `minute` and `widthRatio`, a ratio of the day's width. */
export function findNearestSegment(segments, minute, widthRatio) {
  const [nearestSegment] = sortBy(segments, [
    ({ top, bottom }) => Math.max(0, top - minute, minute - bottom),
    ({ left, width }) => Math.max(0, left - widthRatio, widthRatio - left - width),
  ]);
  return nearestSegment;
}

/** Counts the minutes of `days` that a block covers. Overlaps count once, and device events never. */
export function countPlannedMinutes(days) {
  let minuteCount = 0;
  for (const { segments } of days) {
    let countedUntil = 0;
    for (const { startMinute, endMinute } of segments.filter(({ item }) => item.block)) {
      minuteCount += Math.max(0, endMinute - Math.max(startMinute, countedUntil));
      countedUntil = Math.max(countedUntil, endMinute);
    }
  }
  return minuteCount;
}
