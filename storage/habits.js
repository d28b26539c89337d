import { isEqual } from "es-toolkit/predicate/isEqual";

import { addLocalDays, getWeekday, toDayNumber } from "../domain/dates";
import { appendSchedule } from "../domain/habits/habitSchedule";
import { saveEditedFields } from "./editorWrites";
import { readLogDays } from "./habitLogs";
import {
  deleteMatchingRecords,
  deleteRecord,
  requireRecord,
  saveRecord,
  updateRecord,
} from "./writePath";

export function createHabit(transaction, fields) {
  const scheduleHistory = [{ effectiveFrom: fields.startDate, weekdays: fields.weekdays }];
  return saveRecord(transaction, "habits", { ...fields, scheduleHistory });
}

/** If `weekdays` would take a done `today` out of the streak, they apply from the next day. */
async function buildScheduleHistory(reader, habit, { weekdays, today }) {
  const { doneDays } = await readLogDays(reader, habit.id, today);
  const dropsDoneDay =
    doneDays.includes(toDayNumber(today)) && !weekdays.includes(getWeekday(today));
  const effectiveFrom = dropsDoneDay ? addLocalDays(today, 1) : today;
  return appendSchedule(habit, { effectiveFrom, weekdays });
}

/** New weekdays apply from `today`, so past days are still judged by the schedule that they had. */
export async function editHabit(transaction, { id, values, loadedValues, today }) {
  const before = await requireRecord(transaction, "habits", id);
  const habit = await saveEditedFields(transaction, "habits", { id, values, loadedValues });
  if (habit.archived || isEqual(habit.weekdays, before.weekdays)) return habit;
  const scheduleHistory = await buildScheduleHistory(transaction, before, {
    weekdays: habit.weekdays,
    today,
  });
  return updateRecord(transaction, "habits", id, { scheduleHistory });
}

/** An archived period is a schedule with no weekdays. */
export async function setHabitArchived(transaction, { id, archived, today }) {
  const habit = await requireRecord(transaction, "habits", id);
  const scheduleHistory = await buildScheduleHistory(transaction, habit, {
    weekdays: archived ? [] : habit.weekdays,
    today,
  });
  return updateRecord(transaction, "habits", id, { archived, scheduleHistory });
}

/** Also deletes the habit's logs. */
export async function deleteHabit(transaction, id) {
  await deleteMatchingRecords(transaction, "habitLogs", "habitId = ?", [id]);
  await deleteRecord(transaction, "habits", id);
}
