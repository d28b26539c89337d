import { addLocalDays, listLocalDates } from "../domain/dates";
import { buildHabitHistory, getDayState } from "../domain/habits/habitHistory";
import { getStartDate } from "../domain/habits/habitSchedule";
import { calculateCurrentStreak, calculateHabitStats } from "../domain/habits/habitStats";
import { listLogDays } from "./habitLogs";
import { findProjectSummary } from "./projectSummaries";
import { findRecord, selectRecords } from "./recordTables";

export const RECENT_DAY_COUNT = 7;
const STREAK_WINDOW_DAY_COUNT = 90;
const EARLIEST_DATE = "0001-01-01";

/** Returns, by id, each habit's history from `firstDate`, or from a later start, to `today`. */
export async function readHabitHistories(reader, habits, { today, firstDate = EARLIEST_DATE }) {
  const habitIds = habits.map((habit) => habit.id);
  const logDays = await listLogDays(reader, habitIds, firstDate);
  return new Map(
    habits.map((habit, index) => {
      const startDate = firstDate > getStartDate(habit) ? firstDate : getStartDate(habit);
      const logs = logDays[index];
      return [habit.id, buildHabitHistory({ habit: { ...habit, startDate }, logs, today })];
    }),
  );
}

/** Most streaks end within the window, and only the others need the whole history. */
async function readStreakHistories(reader, habits, today) {
  const firstDate = addLocalDays(today, -STREAK_WINDOW_DAY_COUNT);
  const histories = await readHabitHistories(reader, habits, { today, firstDate });
  const unbrokenHabits = habits.filter(({ id }) => !histories.get(id).states.includes("missed"));
  if (unbrokenHabits.length === 0) return histories;
  return new Map([...histories, ...(await readHabitHistories(reader, unbrokenHabits, { today }))]);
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

  const histories = await readStreakHistories(reader, habits, today);
  return habits.map((habit) => {
    const history = histories.get(habit.id);
    const recentStates = Object.fromEntries(
      recentDates.map((date) => [date, getDayState(history, date)]),
    );
    return { ...habit, currentStreak: calculateCurrentStreak(history.states), recentStates };
  });
}

/** Returns `{habit, history, stats, project}`, or null if the habit does not exist. */
export async function findHabitDetail(reader, { id, today }) {
  const habit = await findRecord(reader, "habits", id);
  if (!habit) return null;
  const history = (await readHabitHistories(reader, [habit], { today })).get(id);
  return {
    habit,
    history,
    stats: calculateHabitStats(history),
    project: await findProjectSummary(reader, habit.projectId),
  };
}
