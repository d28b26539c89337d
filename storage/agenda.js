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
  const [candidates, overdueReminders] = await Promise.all([
    selectRecords(
      reader,
      `SELECT * FROM reminders
       WHERE repeat IN ('daily', 'weekly') OR (repeat = 'none' AND fireAt >= ? AND fireAt < ?)`,
      [start, end],
    ),
    listOverdueReminders(reader, start),
  ]);
  const reminders = candidates.flatMap((reminder) => {
    const occurrence = getOccurrenceOnDate(reminder, today, timeZone);
    return occurrence ? { ...reminder, time: occurrence.time } : [];
  });
  return addLinkedItems(reader, [
    ...overdueReminders.reverse(),
    ...sortBy(reminders, ["time", "id"]),
  ]);
}

/** A task that was completed today keeps its position, so a check can be taken back in place. */
async function readTaskGroup(reader, range, { today, limit }) {
  const since = toInstant(today, "00:00", range.timeZone);
  const [openTasks, doneTasks, openCount] = await Promise.all([
    listDueTasks(reader, range, limit),
    listRecentlyDoneTasks(reader, range, { since, limit }),
    countDueTasks(reader, range),
  ]);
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
  const [occurrences, overdue, due, habits, reminders] = await Promise.all([
    listOccurrences(reader, { startDate: today, dayCount: 1, timeZone }),
    readTaskGroup(reader, overdueRange, { today, limit: limits.overdue }),
    readTaskGroup(reader, dueRange, { today, limit: limits.due }),
    listScheduledHabits(reader, today),
    listDayReminders(reader, { today, timeZone }),
  ]);
  return { occurrences, overdue, due, habits, reminders };
}

export async function readAgendaSummary(reader, { today, timeZone }) {
  const habits = await listScheduledHabits(reader, today);
  return {
    openTaskCount: await countDueTasks(reader, { lastDate: today, timeZone }),
    openHabitCount: habits.filter((habit) => !habit.done).length,
    occurrences: await listOccurrences(reader, { startDate: today, dayCount: 1, timeZone }),
  };
}
