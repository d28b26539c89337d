import { isEqual } from "es-toolkit/predicate/isEqual";

import { appendSchedule } from "../domain/habits/habitSchedule";
import { saveEditedFields } from "./editorWrites";
import { deleteRecord, deleteRecords, requireRecord, saveRecord, updateRecord } from "./writePath";

export function createHabit(transaction, fields) {
  const scheduleHistory = [{ effectiveFrom: fields.startDate, weekdays: fields.weekdays }];
  return saveRecord(transaction, "habits", { ...fields, scheduleHistory });
}

/** New weekdays apply from `today`, so past days are still judged by the schedule that they had. */
export async function editHabit(transaction, { id, values, loadedValues, today }) {
  const before = await requireRecord(transaction, "habits", id);
  const habit = await saveEditedFields(transaction, "habits", { id, values, loadedValues });
  if (habit.archived || isEqual(habit.weekdays, before.weekdays)) return habit;
  const scheduleHistory = appendSchedule(before, {
    effectiveFrom: today,
    weekdays: habit.weekdays,
  });
  return updateRecord(transaction, "habits", id, { scheduleHistory });
}

/** An archived period is a schedule with no weekdays. */
export async function setHabitArchived(transaction, { id, archived, today }) {
  const habit = await requireRecord(transaction, "habits", id);
  const scheduleHistory = appendSchedule(habit, {
    effectiveFrom: today,
    weekdays: archived ? [] : habit.weekdays,
  });
  return updateRecord(transaction, "habits", id, { archived, scheduleHistory });
}

/** Also deletes the habit's logs. */
export async function deleteHabit(transaction, id) {
  const logs = await transaction.selectRows("SELECT id FROM habitLogs WHERE habitId = ?", [id]);
  await deleteRecords(
    transaction,
    "habitLogs",
    logs.map((log) => log.id),
  );
  await deleteRecord(transaction, "habits", id);
}
