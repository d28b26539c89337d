/**
 * A `Notifier` that only records. `answerPrompt` returns whether the user grants the permission,
 * and `sendResponse` acts as the user's tap on a notification.
 */
export function createRecordingNotifier({
  permission = { isGranted: false, canAsk: true },
  answerPrompt = () => true,
} = {}) {
  const responseListeners = new Set();
  let launchResponse = null;

  const notifier = {
    permission,
    answerPrompt,
    calls: [],
    scheduled: new Map(),
    delivered: new Map(),
    hasExactAlarmSetting: false,

    async schedule(notification) {
      notifier.scheduled.set(notification.identifier, notification);
    },
    async cancel(identifier) {
      notifier.scheduled.delete(identifier);
    },
    async rescheduleAll(notifications) {
      notifier.calls.push("rescheduleAll");
      notifier.scheduled.clear();
      await Promise.all(notifications.map(notifier.schedule));
    },

    listDelivered: async () => [...notifier.delivered.values()],
    async dismiss(identifier) {
      notifier.delivered.delete(identifier);
    },

    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.calls.push("requestPermission");
      notifier.permission = { isGranted: notifier.answerPrompt(), canAsk: false };
      return notifier.permission;
    },
    openSettings: async () => notifier.calls.push("openSettings"),
    openExactAlarmSettings: async () => notifier.calls.push("openExactAlarmSettings"),

    subscribeToResponses(listener) {
      responseListeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => responseListeners.delete(listener);
    },
    sendResponse(response) {
      if (responseListeners.size === 0) launchResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };
  return notifier;
}
