import { addLocalDays, listLocalDates } from "../domain/dates";
import { buildHabitHistory, getDayState } from "../domain/habits/habitHistory";
import { getStartDate } from "../domain/habits/habitSchedule";
import { calculateCurrentStreak, calculateHabitStats } from "../domain/habits/habitStats";
import { readLogDays } from "./habitLogs";
import { findProjectSummary } from "./projectSummaries";
import { findRecord, selectRecords } from "./recordTables";

export const RECENT_DAY_COUNT = 7;
const STREAK_WINDOW_DAY_COUNT = 90;

/** Reads the habit's history from `firstDate`, or from its start if that is later, to `today`. */
export async function readHabitHistory(reader, habit, { today, firstDate = "" }) {
  const startDate = firstDate > getStartDate(habit) ? firstDate : getStartDate(habit);
  const logs = await readLogDays(reader, habit.id, startDate < today ? startDate : today);
  return buildHabitHistory({ habit: { ...habit, startDate }, logs, today });
}

/** Most streaks end within the window, and only the others need the whole history. */
async function readStreakHistory(reader, habit, today) {
  const firstDate = addLocalDays(today, -STREAK_WINDOW_DAY_COUNT);
  const history = await readHabitHistory(reader, habit, { today, firstDate });
  return history.states.includes("missed") ? history : readHabitHistory(reader, habit, { today });
}

/**
 * Returns every habit with its `projectTitle`, its `currentStreak` and `recentStates`: the day
 * state of each of the last seven dates, by date. Habits are in the order of their reminder times.
 */
export async function listHabitSummaries(reader, today) {
  const habits = await selectRecords(
    reader,
    `SELECT habits.*, projects.title AS projectTitle
     FROM habits LEFT JOIN projects ON projects.id = habits.projectId
     ORDER BY remindAt NULLS LAST, habits.createdAt, habits.id`,
  );
  const recentDates = listLocalDates(addLocalDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);

  return Promise.all(
    habits.map(async (habit) => {
      const history = await readStreakHistory(reader, habit, today);
      const recentStates = Object.fromEntries(
        recentDates.map((date) => [date, getDayState(history, date)]),
      );
      return { ...habit, currentStreak: calculateCurrentStreak(history.states), recentStates };
    }),
  );
}

/** Returns `{habit, history, stats, project}`, or null if the habit does not exist. */
export async function findHabitDetail(reader, { id, today }) {
  const habit = await findRecord(reader, "habits", id);
  if (!habit) return null;
  const history = await readHabitHistory(reader, habit, { today });
  return {
    habit,
    history,
    stats: calculateHabitStats(history),
    project: await findProjectSummary(reader, habit.projectId),
  };
}
