import { addMinutes } from "date-fns/addMinutes";
import { minutesInDay } from "date-fns/constants";
import { clamp } from "es-toolkit/math/clamp";

import { toInstant, toLocalDate, toLocalTime } from "../dates";

export const DRAG_STEP_MINUTES = 15;
export const SLOT_MINUTES = 30;
export const DEFAULT_BLOCK_MINUTES = 60;
const DEFAULT_START_TIME = "09:00";

export function addInstantMinutes(instant, minuteCount) {
  return addMinutes(instant, minuteCount).toISOString();
}

export function toMinuteOfDay(instant, timeZone) {
  const [hour, minute] = toLocalTime(instant, timeZone).split(":").map(Number);
  return hour * 60 + minute;
}

/** The inverse of `toMinuteOfDay`. A `minute` outside the day falls on an earlier or later day. */
export function fromMinuteOfDay(date, minute, timeZone) {
  const wallClock = addInstantMinutes(`${date}T00:00Z`, minute);
  return toInstant(wallClock.slice(0, 10), wallClock.slice(11, 16), timeZone);
}

/** Returns the start of a new block on `date`: the next slot today, or the morning of another day. */
export function getDefaultStart(date, { now, timeZone }) {
  if (date !== toLocalDate(now, timeZone)) return toInstant(date, DEFAULT_START_TIME, timeZone);
  const nextSlotIndex = Math.floor(toMinuteOfDay(now, timeZone) / SLOT_MINUTES) + 1;
  return fromMinuteOfDay(date, nextSlotIndex * SLOT_MINUTES, timeZone);
}

/** Rounds a drag of `minuteCount` to whole steps that keep `segment` on its day. */
export function snapDragMinutes({ startMinute, endMinute }, mode, minuteCount) {
  const [minMinutes, maxMinutes] =
    mode === "move"
      ? [-startMinute, minutesInDay - 1 - startMinute]
      : [Math.min(0, startMinute + DRAG_STEP_MINUTES - endMinute), minutesInDay - endMinute];
  const stepCount = clamp(
    Math.round(minuteCount / DRAG_STEP_MINUTES),
    Math.ceil(minMinutes / DRAG_STEP_MINUTES),
    Math.floor(maxMinutes / DRAG_STEP_MINUTES),
  );
  return stepCount * DRAG_STEP_MINUTES;
}

/**
 * Returns the `{start, end}` of an occurrence after a drag of the whole block or of its end.
 *
 * @param {{mode: "move" | "resize", minuteOffset: number, dayOffset: number}} drag
 */
export function applyDrag({ start, end }, { mode, minuteOffset, dayOffset }, timeZone) {
  function shiftInstant(instant) {
    const minute = toMinuteOfDay(instant, timeZone) + minuteOffset + dayOffset * minutesInDay;
    return fromMinuteOfDay(toLocalDate(instant, timeZone), minute, timeZone);
  }

  const nextStart = mode === "move" ? shiftInstant(start) : start;
  const nextEnd = shiftInstant(end);
  return {
    start: nextStart,
    end: nextEnd > nextStart ? nextEnd : addInstantMinutes(nextStart, DRAG_STEP_MINUTES),
  };
}
