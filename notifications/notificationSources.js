import { toLocalDate } from "../domain/dates";
import { getDeviceStateTable } from "../storage/deviceState";
import { FOCUS_TIMER_KEY, getFocusTimer } from "../storage/focusTimer";
import {
  getHabitSnoozes,
  HABIT_SNOOZES_KEY,
  listHabitsWithReminder,
} from "../storage/habitReminders";
import { listReminders } from "../storage/reminders";
import { getDeliveryWindowStart } from "./expectedNotifications";

/** The tables whose changes can change the expected notifications. */
export const NOTIFICATION_SOURCE_TABLES = [
  "habits",
  "habitLogs",
  "reminders",
  getDeviceStateTable(HABIT_SNOOZES_KEY),
  getDeviceStateTable(FOCUS_TIMER_KEY),
];

export async function readNotificationSources(reader, { now, timeZone }) {
  return {
    focusTimer: await getFocusTimer(reader),
    habits: await listHabitsWithReminder(reader, toLocalDate(now, timeZone)),
    habitSnoozes: await getHabitSnoozes(reader),
    reminders: await listReminders(reader, {
      status: "upcoming",
      now: getDeliveryWindowStart(now),
    }),
  };
}
