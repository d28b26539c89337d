import { addMinutes } from "date-fns/addMinutes";

import { toLocalDate } from "../domain/dates";
import { setHabitLog } from "../storage/habitLogs";
import { snoozeHabit } from "../storage/habitReminders";
import { completeReminder, snoozeReminder } from "../storage/reminders";

export const SNOOZE_MINUTES = 10;

/**
 * @typedef {object} NotificationResponse
 * @property {"open" | "done" | "snooze"} action
 * @property {{type: string, id: string, date?: string}} target
 * @property {string} deliveredAt
 */

/** Returns the local date that a habit's notification is about. */
export function getTargetDate({ target, deliveredAt }, timeZone) {
  return target.date ?? toLocalDate(deliveredAt, timeZone);
}

/** Applies Done or Snooze. Done counts for the day of delivery, however much later it is pressed. */
export function applyNotificationAction(transaction, { action, target, deliveredAt, timeZone }) {
  const until = addMinutes(transaction.now, SNOOZE_MINUTES).toISOString();
  const { type, id } = target;

  if (type === "habit") {
    const date = getTargetDate({ target, deliveredAt }, timeZone);
    return action === "done"
      ? setHabitLog(transaction, { habitId: id, date, done: true })
      : snoozeHabit(transaction, { id, date, until });
  }
  return action === "done"
    ? completeReminder(transaction, { id, completedAt: deliveredAt })
    : snoozeReminder(transaction, { id, until });
}
