import { isEqual } from "es-toolkit/predicate/isEqual";

import { createOperationQueue } from "../storage/operationQueue";
import { computeDueNotifications, computeExpectedNotifications } from "./expectedNotifications";
import { NOTIFICATION_SOURCE_TABLES, readNotificationSources } from "./notificationSources";
import { isNotificationSettled } from "./settledNotifications";

/** Keeps the system's scheduled and delivered notifications to the ones that the data calls for. */
export function createNotificationScheduler({ database, notifier, locale }) {
  const enqueueOperation = createOperationQueue();
  let appliedSchedule = null;
  let lastUpdate = Promise.resolve();
  let isUpdateQueued = false;
  let isStopped = false;

  async function readSchedule() {
    const { isGranted } = await notifier.getPermission();
    if (!isGranted || isStopped) return { notifications: [], dueNotifications: [] };
    const clock = { now: new Date().toISOString(), timeZone: locale.getSettings().timeZone };
    const sources = await database.read((reader) => readNotificationSources(reader, clock));
    return {
      notifications: computeExpectedNotifications(sources, clock),
      dueNotifications: computeDueNotifications(sources, clock),
    };
  }

  async function applySchedule() {
    const schedule = await readSchedule();
    if (isStopped || isEqual(schedule, appliedSchedule)) return;
    appliedSchedule = schedule;
    await notifier.rescheduleAll(schedule.notifications, schedule.dueNotifications);
  }

  async function dismissSettledNotifications() {
    const { timeZone } = locale.getSettings();
    for (const notification of await notifier.listDelivered()) {
      if (isStopped) return;
      if (await database.read((reader) => isNotificationSettled(reader, notification, timeZone))) {
        await notifier.dismiss(notification.identifier);
      }
    }
  }

  async function updateNotifications() {
    isUpdateQueued = false;
    await applySchedule();
    await dismissSettledNotifications();
  }

  function handleUpdateError(error) {
    appliedSchedule = null;
    console.warn("Scheduling notifications failed:", error.message);
  }

  function queueUpdate() {
    if (!isUpdateQueued) {
      lastUpdate = enqueueOperation(() => updateNotifications().catch(handleUpdateError));
    }
    isUpdateQueued = true;
    return lastUpdate;
  }

  const unsubscribeFromCommits = database.subscribeToCommits(({ tables }) => {
    if (NOTIFICATION_SOURCE_TABLES.some((table) => tables.has(table))) queueUpdate();
  });

  return {
    /** Schedules everything again, even if nothing changed: the system may have dropped requests. */
    rescheduleAll() {
      appliedSchedule = null;
      return queueUpdate();
    },
    waitUntilIdle: () => lastUpdate,
    stop() {
      isStopped = true;
      unsubscribeFromCommits();
      return lastUpdate;
    },
  };
}
