import { subHours } from "date-fns/subHours";
import { sortBy } from "es-toolkit/array/sortBy";

import { addLocalDays, toLocalDate } from "../domain/dates";
import { getNextScheduledTime, getReminderSeries } from "../domain/reminders";
import { listFocusNotifications } from "./focusNotifications";
import { buildDateTrigger, buildSeriesTriggers } from "./seriesTriggers";

// iOS keeps at most 64 pending requests.
const MAX_NOTIFICATION_COUNT = 60;
// Without the exact-alarm permission, Android delivers a notification up to this late.
const MAX_DELIVERY_DELAY_HOURS = 1;

/**
 * @typedef {object} ExpectedNotification
 * @property {string} identifier Stable, so scheduling it again replaces the earlier request.
 * @property {string} title
 * @property {string} body
 * @property {{type: string, id: string, date?: string}} target What a response applies to.
 * @property {boolean} hasActions Whether it offers Done and Snooze.
 * @property {string} nextFireAt
 * @property {{type: "date", date: string} | {type: "daily" | "weekly", hour: number, minute: number, weekday?: number}} trigger
 *   Weekday 0 is Sunday.
 */

function listHabitNotifications(habit, snooze, clock) {
  const identifier = `habit.${habit.id}`;
  const content = {
    title: habit.name,
    body: "It's time for this habit.",
    target: { type: "habit", id: habit.id },
    hasActions: true,
  };
  const today = toLocalDate(clock.now, clock.timeZone);
  const firstDate = habit.isSettledToday ? addLocalDays(today, 1) : today;
  const triggers = buildSeriesTriggers(
    identifier,
    { weekdays: habit.weekdays, localTime: habit.remindAt, firstDate },
    clock,
  );

  if (snooze?.until > clock.now && !habit.isSettledToday) {
    // A snooze can cross midnight, so it carries the date that it is about.
    triggers.push({
      ...buildDateTrigger(`${identifier}.snooze`, snooze.until),
      target: { ...content.target, date: snooze.date },
    });
  }
  return triggers.map((trigger) => ({ ...content, ...trigger }));
}

function listReminderNotifications(reminder, clock) {
  const identifier = `reminder.${reminder.id}`;
  const content = {
    title: "Reminder",
    body: reminder.text,
    target: { type: "reminder", id: reminder.id },
    hasActions: true,
  };
  const triggers = [];

  if (reminder.repeat !== "none") {
    triggers.push(
      ...buildSeriesTriggers(identifier, getReminderSeries(reminder, clock.timeZone), clock),
    );
  } else if (getNextScheduledTime(reminder, clock)) {
    triggers.push(buildDateTrigger(identifier, reminder.fireAt));
  }
  if (reminder.snoozedUntil > clock.now)
    triggers.push(buildDateTrigger(`${identifier}.snooze`, reminder.snoozedUntil));
  return triggers.map((trigger) => ({ ...content, ...trigger }));
}

/**
 * Returns every notification that should be scheduled, soonest first.
 *
 * @param {object} sources The result of `readNotificationSources`.
 * @param {{now: string, timeZone: string}} clock
 * @returns {ExpectedNotification[]}
 */
export function computeExpectedNotifications(
  { focusTimer, habits, habitSnoozes, reminders },
  clock,
) {
  const notifications = [
    ...listFocusNotifications(focusTimer, clock),
    ...habits.flatMap((habit) => listHabitNotifications(habit, habitSnoozes[habit.id], clock)),
    ...reminders.flatMap((reminder) => listReminderNotifications(reminder, clock)),
  ];
  return sortBy(notifications, ["nextFireAt", "identifier"]).slice(0, MAX_NOTIFICATION_COUNT);
}

/** Returns the earliest fire time of a notification that can still be undelivered at `now`. */
export function getDeliveryWindowStart(now) {
  return subHours(now, MAX_DELIVERY_DELAY_HOURS).toISOString();
}

/** Returns the notifications whose fire time has passed, but that can still be undelivered. */
export function computeDueNotifications(sources, { now, timeZone }) {
  const earlierClock = { now: getDeliveryWindowStart(now), timeZone };
  return computeExpectedNotifications(sources, earlierClock).filter(
    ({ nextFireAt }) => nextFireAt <= now,
  );
}
