import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifier } from "../../services/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  identifier: "habit.1",
  title: "Water",
  body: "",
  target: { type: "habit", id: "1" },
  hasActions: true,
  trigger: { type: "daily", hour: 8, minute: 30 },
};
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: "granted" });
  notifier = createNotifier();
});

test.each([
  [
    { type: "daily", hour: 8, minute: 30 },
    { type: "daily", hour: 8, minute: 30 },
  ],
  [
    { type: "weekly", weekday: 0, hour: 8, minute: 30 },
    { type: "weekly", weekday: 1, hour: 8, minute: 30 },
  ],
  [
    { type: "weekly", weekday: 6, hour: 8, minute: 30 },
    { type: "weekly", weekday: 7, hour: 8, minute: 30 },
  ],
  [
    { type: "date", date: "2999-01-01T00:00:00.000Z" },
    { type: "date", date: new Date("2999-01-01") },
  ],
])("the trigger %j is sent with its type and the channel", async (trigger, expectedTrigger) => {
  await notifier.schedule({ ...NOTIFICATION, trigger });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    ...expectedTrigger,
    channelId: "reminders",
  });
});

test("on iOS, a date is rounded up to a whole second", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await notifier.schedule({
    ...NOTIFICATION,
    trigger: { type: "date", date: "2999-01-01T00:00:00.400Z" },
  });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toEqual(new Date("2999-01-01T00:00:01.000Z"));
});

test("a past date is not sent", async () => {
  await notifier.schedule({
    ...NOTIFICATION,
    trigger: { type: "date", date: "2000-01-01T00:00:00.000Z" },
  });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("rescheduling cancels only the requests that are no longer expected", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "habit.1" },
    { identifier: "habit.2" },
  ]);

  await notifier.rescheduleAll([NOTIFICATION]);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["habit.2"]]);
});

describe("a due notification that Android may not have delivered yet", () => {
  const DUE_AT = "2000-01-01T00:00:00.000Z";

  function mockPendingRequest(trigger) {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: "habit.1", content: { title: "Water", body: "" }, trigger },
    ]);
  }

  test("is not cancelled if it is a one-off", async () => {
    mockPendingRequest({ type: "date", value: Date.parse(DUE_AT) });

    await notifier.rescheduleAll(
      [],
      [{ ...NOTIFICATION, trigger: { type: "date", date: DUE_AT } }],
    );

    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test("is not moved to its next occurrence if it repeats", async () => {
    mockPendingRequest({ type: "daily", hour: 8, minute: 30 });

    await notifier.rescheduleAll([NOTIFICATION], [NOTIFICATION]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("is replaced if its time was edited", async () => {
    mockPendingRequest({ type: "daily", hour: 20, minute: 30 });

    await notifier.rescheduleAll([NOTIFICATION], [NOTIFICATION]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

test("the Android channel is created before the permission prompt", async () => {
  await notifier.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("Done and Snooze open the app", async () => {
  await notifier.requestPermission();

  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    "completable",
    [
      { identifier: "done", options },
      { identifier: "snooze", options },
    ],
  ]);
});

test("the permission follows `status`, not `granted`", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: true });

  expect((await notifier.getPermission()).isGranted).toBe(false);
});

test.each([
  ["ios", 1_799_704_800],
  ["android", 1_799_704_800_000],
])("on %s, the launching response has its delivery time", (platform, date) => {
  jest.replaceProperty(Platform, "OS", platform);
  const request = { identifier: "habit.1", content: { data: NOTIFICATION.target } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "done",
    notification: { date, request },
  });
  const listener = jest.fn();

  notifier.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledWith({
    action: "done",
    target: NOTIFICATION.target,
    deliveredAt: "2027-01-11T22:00:00.000Z",
  });
});

test("lists the delivered notifications that have a target", async () => {
  const date = Date.parse("2027-01-11T08:30:00.000Z");
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { date, request: { identifier: "habit.1", content: { data: NOTIFICATION.target } } },
    { date, request: { identifier: "summary", content: {} } },
  ]);

  expect(await notifier.listDelivered()).toEqual([
    { identifier: "habit.1", target: NOTIFICATION.target, deliveredAt: "2027-01-11T08:30:00.000Z" },
  ]);
});
