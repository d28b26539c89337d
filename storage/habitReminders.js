import { pickBy } from "es-toolkit/object/pickBy";

import { toDayNumber } from "../domain/dates";
import { getDeviceState, setDeviceState } from "./deviceState";
import { LOG_DAY } from "./habitLogs";
import { selectRecords } from "./recordTables";
import { requireRecord } from "./writePath";

export const HABIT_SNOOZES_KEY = "habitSnoozes";

/** Returns the active habits that have a reminder time. `isSettledToday` means done or skipped. */
export function listHabitsWithReminder(reader, today) {
  return selectRecords(
    reader,
    `SELECT id, name, weekdays, remindAt,
       EXISTS (SELECT 1 FROM habitLogs
               WHERE habitId = habits.id AND ${LOG_DAY} = ? AND (done OR skipped)) AS isSettledToday
     FROM habits WHERE remindAt IS NOT NULL AND NOT archived`,
    [toDayNumber(today)],
  );
}

/** Returns `{date, until}` by habit id. */
export async function getHabitSnoozes(reader) {
  return (await getDeviceState(reader, HABIT_SNOOZES_KEY)) ?? {};
}

export async function snoozeHabit(transaction, { id, date, until }) {
  const habit = await requireRecord(transaction, "habits", id);
  const activeSnoozes = pickBy(
    await getHabitSnoozes(transaction),
    (snooze) => snooze.until > transaction.now,
  );
  await setDeviceState(transaction, HABIT_SNOOZES_KEY, { ...activeSnoozes, [id]: { date, until } });
  return habit;
}
