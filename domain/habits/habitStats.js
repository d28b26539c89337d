import { getDayNumberWeekday } from "../dates";
import { isDoneState } from "./habitHistory";
import { EVERY_WEEKDAY } from "./habitSchedule";

function countStates(states, expectedState) {
  return states.reduce((count, state) => (state === expectedState ? count + 1 : count), 0);
}

/** Returns done scheduled days ÷ scheduled days, or null while `states` has no scheduled day. */
export function calculateCompletionRate(states) {
  const doneCount = countStates(states, "done");
  const scheduledCount = doneCount + countStates(states, "missed");
  return scheduledCount === 0 ? null : doneCount / scheduledCount;
}

export function calculateCurrentStreak(states) {
  return countStates(states.slice(states.lastIndexOf("missed") + 1), "done");
}

function calculateBestStreak(states) {
  let bestStreak = 0;
  let streak = 0;
  for (const state of states) {
    if (state === "done") streak += 1;
    if (state === "missed") streak = 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return bestStreak;
}

/** @param {import("./habitHistory").HabitHistory} history */
export function calculateHabitStats({ startDay, states }) {
  return {
    currentStreak: calculateCurrentStreak(states),
    bestStreak: calculateBestStreak(states),
    completionRate: calculateCompletionRate(states),
    doneDayCount: states.filter(isDoneState).length,
    ratesByWeekday: EVERY_WEEKDAY.map((weekday) =>
      calculateCompletionRate(
        states.filter((_, index) => getDayNumberWeekday(startDay + index) === weekday),
      ),
    ),
  };
}

/** A rate below 1 never reads as 100%. */
export function formatRate(rate) {
  if (rate === null) return "–";
  return `${Math.min(Math.round(rate * 100), rate < 1 ? 99 : 100)}%`;
}
