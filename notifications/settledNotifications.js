import { toDayNumber } from "../domain/dates";
import { readLogDays } from "../storage/habitLogs";
import { findRecord } from "../storage/recordTables";
import { getTargetDate } from "./notificationActions";

/**
 * @typedef {object} DeliveredNotification One that is still in the system's tray.
 * @property {string} identifier
 * @property {{type: string, id: string, date?: string}} target
 * @property {string} deliveredAt
 */

async function isHabitSettled(reader, id, date) {
  const habit = await findRecord(reader, "habits", id);
  if (!habit || habit.archived) return true;
  const { doneDays, skippedDays } = await readLogDays(reader, id, date);
  return [...doneDays, ...skippedDays].includes(toDayNumber(date));
}

async function isReminderSettled(reader, id, deliveredAt) {
  const reminder = await findRecord(reader, "reminders", id);
  return !reminder || reminder.completedAt >= deliveredAt;
}

/**
 * Tells whether the item of `notification` has been done, skipped, archived or deleted.
 *
 * @param {DeliveredNotification} notification
 */
export async function isNotificationSettled(reader, notification, timeZone) {
  const { type, id } = notification.target;
  if (type === "habit") return isHabitSettled(reader, id, getTargetDate(notification, timeZone));
  return type === "reminder" && isReminderSettled(reader, id, notification.deliveredAt);
}
