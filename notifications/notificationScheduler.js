import { isEqual } from "es-toolkit/predicate/isEqual";

import { computeExpectedNotifications } from "./expectedNotifications";
import { NOTIFICATION_SOURCE_TABLES, readNotificationSources } from "./notificationSources";

/** Keeps the system's scheduled notifications equal to the ones that the data calls for. */
export function createNotificationScheduler({ database, notifier, locale }) {
  let scheduledNotifications = null;
  let lastUpdate = Promise.resolve();
  let isUpdateQueued = false;
  let isStopped = false;

  async function readExpectedNotifications() {
    const { isGranted } = await notifier.getPermission();
    if (!isGranted || isStopped) return [];
    const clock = { now: new Date().toISOString(), timeZone: locale.getSettings().timeZone };
    return computeExpectedNotifications(
      await database.read((reader) => readNotificationSources(reader, clock)),
      clock,
    );
  }

  async function updateNotifications() {
    isUpdateQueued = false;
    const notifications = await readExpectedNotifications();
    if (isStopped || isEqual(notifications, scheduledNotifications)) return;
    scheduledNotifications = notifications;
    await notifier.rescheduleAll(notifications);
  }

  function handleUpdateError(error) {
    scheduledNotifications = null;
    console.warn("Scheduling notifications failed:", error.message);
  }

  function queueUpdate() {
    if (!isUpdateQueued) lastUpdate = lastUpdate.then(updateNotifications).catch(handleUpdateError);
    isUpdateQueued = true;
    return lastUpdate;
  }

  const unsubscribeFromCommits = database.subscribeToCommits(({ tables }) => {
    if (NOTIFICATION_SOURCE_TABLES.some((table) => tables.has(table))) queueUpdate();
  });

  return {
    /** Schedules everything again, even if nothing changed: the system may have dropped requests. */
    rescheduleAll() {
      scheduledNotifications = null;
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
