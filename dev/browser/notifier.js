import { addDays } from "date-fns/addDays";

import { createRecordingNotifier } from "../fakes/recordingNotifier";
import { showNotificationBanner } from "./notificationBanner";

const PERMISSION_KEY = "notificationPermission";
const CHECK_INTERVAL_MS = 500;
const REPEAT_DAY_COUNTS = { daily: 1, weekly: 7 };

function storePermission(isGranted) {
  localStorage.setItem(PERMISSION_KEY, isGranted ? "granted" : "denied");
  return isGranted;
}

/**
 * Shows a due notification at the top of the page. The permission prompt is granted, unless
 * `localStorage.notificationPermission` is "denied"; "Open settings" asks and changes it.
 */
export function createNotifier() {
  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  const notifier = createRecordingNotifier({
    permission: { isGranted: storedPermission === "granted", canAsk: storedPermission === null },
    answerPrompt: () => storePermission(localStorage.getItem(PERMISSION_KEY) !== "denied"),
  });

  function deliverDueNotifications() {
    const deliveredAt = new Date().toISOString();
    for (const notification of [...notifier.scheduled.values()].filter(
      ({ nextFireAt }) => nextFireAt <= deliveredAt,
    )) {
      const { identifier, nextFireAt, target, trigger } = notification;
      if (trigger.type === "date") notifier.cancel(identifier);
      else
        notifier.schedule({
          ...notification,
          nextFireAt: addDays(nextFireAt, REPEAT_DAY_COUNTS[trigger.type]).toISOString(),
        });
      showNotificationBanner(notification, (action) =>
        notifier.sendResponse({ action, target, deliveredAt }),
      );
    }
  }
  setInterval(deliverDueNotifications, CHECK_INTERVAL_MS);

  return {
    ...notifier,
    rescheduleAll(notifications) {
      deliverDueNotifications();
      return notifier.rescheduleAll(notifications);
    },
    async openSettings() {
      const isGranted = storePermission(window.confirm("System settings: allow notifications?"));
      notifier.permission = { isGranted, canAsk: false };
      // A phone returns to the foreground after its settings.
      document.dispatchEvent(new Event("visibilitychange"));
    },
  };
}
