// Reads what is due on one day: tasks, habits, reminders and time blocks.
import { sortBy } from "es-toolkit/array/sortBy";

import { getRangeBounds } from "../domain/calendar/recurrence";
import { addLocalDays, toDayNumber, toInstant } from "../domain/dates";
import { buildHabitHistory, getDayState, isScheduledState } from "../domain/habits/habitHistory";
import { getOccurrenceOnDate } from "../domain/reminders";
import { listOccurrences } from "./calendarOccurrences";
import { LOG_DAY } from "./habitLogs";
import { selectRecords } from "./recordTables";
import { addLinkedItems } from "./reminderLists";
import { countDueTasks, listDueTasks, listRecentlyDoneTasks, sortByDue } from "./taskLists";

const MAX_OVERDUE_REMINDER_COUNT = 20;

/** Returns the habits that are scheduled on `today` and not skipped, each with `done`. */
async function listScheduledHabits(reader, today) {
  const dayNumber = toDayNumber(today);
  const selectLog = `SELECT 1 FROM habitLogs WHERE habitId = habits.id AND ${LOG_DAY} = ?`;
  const habits = await selectRecords(
    reader,
    `SELECT *, EXISTS (${selectLog} AND done) AS done, EXISTS (${selectLog} AND skipped) AS skipped
     FROM habits WHERE NOT archived ORDER BY remindAt NULLS LAST, createdAt, id`,
    [dayNumber, dayNumber],
  );
  return habits.filter((habit) => {
    const logs = {
      doneDays: habit.done ? [dayNumber] : [],
      skippedDays: habit.skipped ? [dayNumber] : [],
    };
    const history = buildHabitHistory({ habit: { ...habit, startDate: today }, logs, today });
    return isScheduledState(getDayState(history, today));
  });
}

/** A one-off reminder of an earlier day stays listed until the end of the day of its completion. */
function listOverdueReminders(reader, dayStart) {
  const selectOverdue = "SELECT * FROM reminders WHERE repeat = 'none' AND fireAt < ?";
  return selectRecords(
    reader,
    `${selectOverdue} AND completedAt IS NULL UNION ALL ${selectOverdue} AND completedAt >= ?
     ORDER BY fireAt DESC LIMIT ?`,
    [dayStart, dayStart, dayStart, MAX_OVERDUE_REMINDER_COUNT],
  );
}

async function listDayReminders(reader, { today, timeZone }) {
  const { start, end } = getRangeBounds({ startDate: today, dayCount: 1, timeZone });
  const candidates = await selectRecords(
    reader,
    `SELECT * FROM reminders
     WHERE repeat IN ('daily', 'weekly') OR (repeat = 'none' AND fireAt >= ? AND fireAt < ?)`,
    [start, end],
  );
  const reminders = candidates.flatMap((reminder) => {
    const occurrence = getOccurrenceOnDate(reminder, today, timeZone);
    return occurrence ? { ...reminder, time: occurrence.time } : [];
  });
  const overdueReminders = (await listOverdueReminders(reader, start)).reverse();
  return addLinkedItems(reader, [...overdueReminders, ...sortBy(reminders, ["time", "id"])]);
}

/** A task that was completed today keeps its position, so a check can be taken back in place. */
async function readTaskGroup(reader, range, { today, limit }) {
  const since = toInstant(today, "00:00", range.timeZone);
  const openTasks = await listDueTasks(reader, range, limit);
  const doneTasks = await listRecentlyDoneTasks(reader, range, { since, limit });
  const openCount = await countDueTasks(reader, range);
  return {
    tasks: sortByDue([...openTasks, ...doneTasks], range.timeZone),
    openCount,
    unlistedCount: openCount - openTasks.length,
  };
}

/** `limits` holds the most open tasks to list for `overdue` and for `due`. */
export async function readAgenda(reader, { today, timeZone, limits }) {
  const overdueRange = { lastDate: addLocalDays(today, -1), timeZone };
  const dueRange = { firstDate: today, lastDate: today, timeZone };
  return {
    occurrences: await listOccurrences(reader, { startDate: today, dayCount: 1, timeZone }),
    overdue: await readTaskGroup(reader, overdueRange, { today, limit: limits.overdue }),
    due: await readTaskGroup(reader, dueRange, { today, limit: limits.due }),
    habits: await listScheduledHabits(reader, today),
    reminders: await listDayReminders(reader, { today, timeZone }),
  };
}

export async function readAgendaSummary(reader, { today, timeZone }) {
  const habits = await listScheduledHabits(reader, today);
  return {
    openTaskCount: await countDueTasks(reader, { lastDate: today, timeZone }),
    openHabitCount: habits.filter((habit) => !habit.done).length,
    occurrences: await listOccurrences(reader, { startDate: today, dayCount: 1, timeZone }),
  };
}
