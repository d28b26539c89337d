import { differenceBy } from "es-toolkit/array/differenceBy";
import { intersectionWith } from "es-toolkit/array/intersectionWith";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "reminders";
const ACTIONS_CATEGORY_ID = "completable";
const FIRST_EXACT_ALARM_API_LEVEL = 31;
// An action that does not open the app is lost when the app has been killed.
const ACTIONS = [
  { identifier: "done", buttonTitle: "Done", options: { opensAppToForeground: true } },
  { identifier: "snooze", buttonTitle: "Snooze", options: { opensAppToForeground: true } },
];

/** iOS drops the milliseconds, which would fire early or put the date in the past. */
function toTriggerDate(instant) {
  const time = Date.parse(instant);
  return new Date(Platform.OS === "ios" ? Math.ceil(time / 1000) * 1000 : time);
}

function toNativeTrigger(trigger) {
  if (trigger.type === "date")
    return { ...trigger, date: toTriggerDate(trigger.date), channelId: CHANNEL_ID };
  // expo-notifications numbers Sunday 1; the app numbers it 0.
  if (trigger.type === "weekly")
    return { ...trigger, weekday: trigger.weekday + 1, channelId: CHANNEL_ID };
  return { ...trigger, channelId: CHANNEL_ID };
}

// On Android 13 and later, `granted` ignores whether notifications are turned on; `status` does not.
function toPermission({ status, canAskAgain }) {
  const canPrompt = Platform.OS === "ios" || Platform.Version >= 33;
  return { isGranted: status === "granted", canAsk: canPrompt && canAskAgain };
}

/** @returns {import("../notifications/settledNotifications").DeliveredNotification} */
function toDeliveredNotification({ date, request }) {
  // iOS reports the delivery time in seconds, and Android in milliseconds.
  const deliveryTime = Platform.OS === "ios" ? date * 1000 : date;
  return {
    identifier: request.identifier,
    target: request.content.data,
    deliveredAt: new Date(deliveryTime).toISOString(),
  };
}

function toResponse({ actionIdentifier, notification }) {
  const { target, deliveredAt } = toDeliveredNotification(notification);
  const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  return { action: isTap ? "open" : actionIdentifier, target, deliveredAt };
}

async function registerChannelAndActions() {
  await Notifications.setNotificationCategoryAsync(ACTIONS_CATEGORY_ID, ACTIONS);
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders, habits and focus",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** @param {import("../notifications/expectedNotifications").ExpectedNotification} notification */
async function scheduleNotification({ identifier, title, body, target, hasActions, trigger }) {
  // iOS rejects a date that has passed since the notification was computed.
  if (trigger.type === "date" && Date.parse(trigger.date) <= Date.now()) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: {
      title,
      body,
      data: target,
      sound: true,
      ...(hasActions && { categoryIdentifier: ACTIONS_CATEGORY_ID }),
    },
    trigger: toNativeTrigger(trigger),
  });
}

function cancelNotification(identifier) {
  return Notifications.cancelScheduledNotificationAsync(identifier);
}

function getIdentifier({ identifier }) {
  return identifier;
}

/** Tells whether Android's pending `request` has this notification's text and time. */
function isRequestFor(request, { identifier, title, body, trigger }) {
  if (request.identifier !== identifier) return false;
  const hasSameTime =
    trigger.type === "date"
      ? request.trigger.value === Date.parse(trigger.date)
      : request.trigger.hour === trigger.hour && request.trigger.minute === trigger.minute;
  return hasSameTime && request.content.title === title && request.content.body === body;
}

export function createNotifier() {
  // On Android, `shouldPlaySound: false` would also hide the banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: scheduleNotification,
    cancel: cancelNotification,

    /**
     * Expected requests are replaced, not cancelled first, so a kill midway loses none. The requests
     * of `dueNotifications` are left alone: Android would drop one whose alarm is running late.
     */
    async rescheduleAll(notifications, dueNotifications = []) {
      await registerChannelAndActions();
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const dueRequests =
        Platform.OS === "android" ? intersectionWith(requests, dueNotifications, isRequestFor) : [];
      const staleRequests = differenceBy(
        requests,
        [...notifications, ...dueRequests],
        getIdentifier,
      );
      for (const { identifier } of staleRequests) await cancelNotification(identifier);
      await Promise.all(
        differenceBy(notifications, dueRequests, getIdentifier).map(scheduleNotification),
      );
    },

    /** Android also lists its own summary of a group, which has no target. */
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(toDeliveredNotification).filter(({ target }) => target?.type);
    },
    dismiss: (identifier) => Notifications.dismissNotificationAsync(identifier),

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await registerChannelAndActions();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),
    hasExactAlarmSetting:
      Platform.OS === "android" && Platform.Version >= FIRST_EXACT_ALARM_API_LEVEL,
    openExactAlarmSettings: () =>
      Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),

    /** `listener` first gets the response that launched the app, if there is one. */
    subscribeToResponses(listener) {
      function handleResponse(nativeResponse) {
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after one of its buttons is pressed.
        Notifications.dismissNotificationAsync(nativeResponse.notification.request.identifier);
        listener(toResponse(nativeResponse));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
