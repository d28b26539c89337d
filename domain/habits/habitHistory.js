import { getDayNumberWeekday, toDayNumber } from "../dates";
import { EVERY_WEEKDAY, getScheduleHistory, getStartDate } from "./habitSchedule";

/**
 * What one day means for a habit. Only "done" and "missed" days count toward a streak or a rate.
 * "open" is today while it is scheduled and not done; "extra" is done on an unscheduled day.
 *
 * @typedef {"done" | "missed" | "open" | "skipped" | "extra" | "unscheduled"} DayState
 * @typedef {{startDay: number, states: DayState[]}} HabitHistory One state a day, up to today.
 */

/**
 * @param {{habit: object, logs: {doneDays: number[], skippedDays: number[]}, today: string}} input
 *   `logs` holds day numbers.
 * @returns {HabitHistory}
 */
export function buildHabitHistory({ habit, logs, today }) {
  const todayNumber = toDayNumber(today);
  // After travel to the west, a habit that was created today can have tomorrow as its start date.
  const startDay = Math.min(toDayNumber(getStartDate(habit)), todayNumber);
  const schedules = getScheduleHistory(habit);
  const states = [];

  schedules.forEach(({ weekdays }, index) => {
    const nextSchedule = schedules[index + 1];
    const lastDay = nextSchedule
      ? Math.min(toDayNumber(nextSchedule.effectiveFrom) - 1, todayNumber)
      : todayNumber;
    const weekStates = EVERY_WEEKDAY.map((offset) =>
      weekdays.includes(getDayNumberWeekday(startDay + offset)) ? "missed" : "unscheduled",
    );
    while (startDay + states.length <= lastDay) states.push(weekStates[states.length % 7]);
  });
  if (states.at(-1) === "missed") states[states.length - 1] = "open";

  for (const day of logs.doneDays) {
    const state = states[day - startDay];
    if (state === "missed" || state === "open") states[day - startDay] = "done";
    if (state === "unscheduled") states[day - startDay] = "extra";
  }
  for (const day of logs.skippedDays) {
    const state = states[day - startDay];
    if (state && !isDoneState(state)) states[day - startDay] = "skipped";
  }
  return { startDay, states };
}

/** Returns null for a date before the habit's start or after today. */
export function getDayState({ startDay, states }, localDate) {
  return states[toDayNumber(localDate) - startDay] ?? null;
}

export function isDoneState(state) {
  return state === "done" || state === "extra";
}

export function isScheduledState(state) {
  return state === "done" || state === "missed" || state === "open";
}
