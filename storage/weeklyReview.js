import { orderBy } from "es-toolkit/array/orderBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { countPlannedMinutes, layOutDays } from "../domain/calendar/dayLayout";
import { getRangeBounds } from "../domain/calendar/recurrence";
import { addLocalDays, listLocalDates } from "../domain/dates";
import { calculateGrowthScore } from "../domain/growth";
import { getDayState } from "../domain/habits/habitHistory";
import { calculateCompletionRate } from "../domain/habits/habitStats";
import { listBlockOccurrences } from "./calendarOccurrences";
import { readHabitHistories } from "./habitSummaries";
import { ACTIVITY_TABLES, listInactiveProjects } from "./projectActivity";
import { findProjectSummaries } from "./projectSummaries";
import { selectRecords } from "./recordTables";

export const REVIEW_TABLES = [...ACTIVITY_TABLES, "calendarBlocks", "captures"];

const DRAWN_PROJECT_COUNT = 3;

/** Returns the projects that earned points, most first. The leading ones have a `summary` to draw. */
async function listProjectPoints(reader, { start, end }) {
  const rows = await reader.selectRows(
    `SELECT id, title, sum(doneTaskCount) AS doneTaskCount, sum(focusPoints) AS focusPoints
     FROM (
       SELECT projectId, 1 AS doneTaskCount, 0 AS focusPoints FROM tasks
       WHERE done = 1 AND doneAt >= ? AND doneAt < ?
       UNION ALL SELECT projectId, 0, pointsAwarded FROM focusSessions
       WHERE completed AND startedAt >= ? AND startedAt < ?
     ) CROSS JOIN projects ON projects.id = projectId GROUP BY id`,
    [start, end, start, end],
  );
  const projects = orderBy(
    rows.map((row) => ({ ...row, points: calculateGrowthScore(row) })),
    ["points", "title"],
    ["desc", "asc"],
  );
  const drawnIds = projects.slice(0, DRAWN_PROJECT_COUNT).map((project) => project.id);
  const summaries = await findProjectSummaries(reader, drawnIds);
  return projects.map((project) => ({
    ...project,
    summary: summaries.find(({ id }) => id === project.id) ?? null,
  }));
}

async function listDayMinutes(reader, range) {
  const { start, end } = getRangeBounds(range);
  const [occurrences, sessions] = await Promise.all([
    listBlockOccurrences(reader, range),
    reader.selectRows(
      "SELECT startedAt, plannedMin FROM focusSessions WHERE completed AND startedAt >= ? AND startedAt < ?",
      [start, end],
    ),
  ]);
  return layOutDays(occurrences, range).map((day) => {
    const bounds = getRangeBounds({ ...range, startDate: day.date, dayCount: 1 });
    const daySessions = sessions.filter(
      ({ startedAt }) => startedAt >= bounds.start && startedAt < bounds.end,
    );
    return {
      date: day.date,
      plannedMinutes: countPlannedMinutes([day]),
      focusedMinutes: sumBy(daySessions, (session) => session.plannedMin),
    };
  });
}

function calculateWeekRate(history, startDate) {
  return calculateCompletionRate(
    listLocalDates(startDate, 7).map((date) => getDayState(history, date)),
  );
}

/** Returns `{id, name, rate, previousRate}` for each habit that was scheduled in either week. */
async function listHabitRates(reader, { startDate, today }) {
  const previousStartDate = addLocalDays(startDate, -7);
  const nextStartDate = addLocalDays(startDate, 7);
  const historyRange = {
    firstDate: previousStartDate,
    today: nextStartDate < today ? nextStartDate : today,
  };

  const habits = await selectRecords(reader, "SELECT * FROM habits ORDER BY createdAt, id");
  const histories = await readHabitHistories(reader, habits, historyRange);
  const rates = habits.map((habit) => {
    const history = histories.get(habit.id);
    return {
      id: habit.id,
      name: habit.name,
      rate: calculateWeekRate(history, startDate),
      previousRate: calculateWeekRate(history, previousStartDate),
    };
  });
  return rates.filter(({ rate, previousRate }) => rate !== null || previousRate !== null);
}

/** A capture stores no conversion time, and the conversion is normally its last change. */
async function countSortedCaptures(reader, { start, end }) {
  const { captureCount } = await reader.selectRow(
    `SELECT count(*) AS captureCount FROM captures
     WHERE status = 'sorted' AND updatedAt >= ? AND updatedAt < ?`,
    [start, end],
  );
  return captureCount;
}

function listHarvests(reader, { start, end }) {
  return reader.selectRows(
    `SELECT id, title, harvestReflection FROM projects
     WHERE harvestedAt >= ? AND harvestedAt < ? ORDER BY harvestedAt`,
    [start, end],
  );
}

/** Reads the seven days from `startDate`. `inactiveProjects` is as of `today`, whatever the week. */
export async function readWeeklyReview(reader, { startDate, today, timeZone }) {
  const range = { startDate, dayCount: 7, timeZone };
  const bounds = getRangeBounds(range);
  const [sortedCaptureCount, harvests, projects, days, habits, inactiveProjects] =
    await Promise.all([
      countSortedCaptures(reader, bounds),
      listHarvests(reader, bounds),
      listProjectPoints(reader, bounds),
      listDayMinutes(reader, range),
      listHabitRates(reader, { startDate, today }),
      listInactiveProjects(reader, { today, timeZone }),
    ]);
  return { sortedCaptureCount, harvests, projects, days, habits, inactiveProjects };
}
