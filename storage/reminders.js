import { saveEditedFields } from "./editorWrites";
import { selectRecords } from "./recordTables";
import { deleteRecord, requireRecord, saveRecord, updateRecord } from "./writePath";

const NO_LIMIT = -1;
const IS_OPEN_ONE_OFF = "repeat = 'none' AND completedAt IS NULL";
const LAST_FIRE_TIME = "max(fireAt, coalesce(snoozedUntil, ''))";

/** `status` is "upcoming", "past" or "done". The last two are sorted newest first. */
export function listReminders(reader, { status, now, limit = NO_LIMIT }) {
  if (status === "upcoming") {
    return selectRecords(
      reader,
      `SELECT * FROM reminders
       WHERE repeat IN ('daily', 'weekly') OR (${IS_OPEN_ONE_OFF} AND ${LAST_FIRE_TIME} > ?)`,
      [now],
    );
  }
  if (status === "past") {
    return selectRecords(
      reader,
      `SELECT * FROM reminders WHERE ${IS_OPEN_ONE_OFF} AND ${LAST_FIRE_TIME} <= ?
       ORDER BY fireAt DESC LIMIT ?`,
      [now, limit],
    );
  }
  return selectRecords(
    reader,
    `SELECT * FROM reminders WHERE repeat = 'none' AND completedAt IS NOT NULL
     ORDER BY completedAt DESC LIMIT ?`,
    [limit],
  );
}

export function createReminder(transaction, fields) {
  return saveRecord(transaction, "reminders", fields);
}

/** A new time or repeat reopens the reminder and ends its snooze. */
export async function editReminder(transaction, { id, values, loadedValues }) {
  const reminder = await saveEditedFields(transaction, "reminders", { id, values, loadedValues });
  if (values.fireAt === loadedValues.fireAt && values.repeat === loadedValues.repeat)
    return reminder;
  const { fireAt, timeZone } = values;
  return updateRecord(transaction, "reminders", id, {
    fireAt,
    timeZone,
    completedAt: null,
    snoozedUntil: null,
  });
}

/** Done on an old notification of a repeating reminder does not reopen a later occurrence. */
export async function completeReminder(transaction, { id, completedAt = transaction.now }) {
  const reminder = await requireRecord(transaction, "reminders", id);
  if (reminder.completedAt > completedAt) return reminder;
  return updateRecord(transaction, "reminders", id, { completedAt, snoozedUntil: null });
}

export function reopenReminder(transaction, id) {
  return updateRecord(transaction, "reminders", id, { completedAt: null });
}

/** A snooze reopens a one-off. The earlier occurrences of a repeat stay done. */
export async function snoozeReminder(transaction, { id, until }) {
  const reminder = await requireRecord(transaction, "reminders", id);
  const completedAt = reminder.repeat === "none" ? null : reminder.completedAt;
  return updateRecord(transaction, "reminders", id, { snoozedUntil: until, completedAt });
}

export function deleteReminder(transaction, id) {
  return deleteRecord(transaction, "reminders", id);
}
