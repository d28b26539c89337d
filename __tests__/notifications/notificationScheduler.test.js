import { createRecordingNotifier } from "../../dev/fakes/recordingNotifier";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { applyNotificationAction } from "../../notifications/notificationActions";
import { createNotificationScheduler } from "../../notifications/notificationScheduler";
import { setHabitLog } from "../../storage/habitLogs";
import { completeReminder } from "../../storage/reminders";
import { deleteRecord, saveRecords } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const MONDAY_MORNING = "2027-01-11T07:00:00.000Z";
let database;
let notifier;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(MONDAY_MORNING) });
  database = await createTestDatabase({ now: MONDAY_MORNING });
  notifier = createRecordingNotifier({ permission: { isGranted: true } });
  scheduler = createNotificationScheduler({
    database,
    notifier,
    locale: { getSettings: () => ({ timeZone: "UTC" }) },
  });
});

async function listScheduled() {
  await scheduler.waitUntilIdle();
  return [...notifier.scheduled.values()];
}

async function listTriggers() {
  return (await listScheduled()).map((notification) => notification.trigger);
}

function saveHabit(weekdays) {
  return database.saveRecord("habits", { name: "Water", weekdays, remindAt: "08:30" });
}

function saveReminders(fireTimes, fields) {
  return database.runWrite(
    saveRecords,
    "reminders",
    fireTimes.map((fireAt) => ({ text: "Call", fireAt, ...fields })),
  );
}

test("a habit on all seven days uses one daily trigger", async () => {
  await saveHabit(EVERY_WEEKDAY);

  expect(await listTriggers()).toEqual([{ type: "daily", hour: 8, minute: 30 }]);
});

test("a habit on some days uses a weekly trigger for each", async () => {
  await saveHabit([0, 3]);

  expect(await listTriggers()).toMatchObject([
    { type: "weekly", weekday: 3 },
    { type: "weekly", weekday: 0 },
  ]);
});

test("a habit that is done early does not fire again that day", async () => {
  const habit = await saveHabit(EVERY_WEEKDAY);

  await database.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-11", done: true });

  expect((await listScheduled())[0].nextFireAt).toBe("2027-01-12T08:30:00.000Z");
});

test("a repeat that starts in a later week uses date triggers until then", async () => {
  await saveReminders(["2027-02-01T09:00:00.000Z"], { repeat: "weekly" });

  expect((await listTriggers())[0]).toEqual({ type: "date", date: "2027-02-01T09:00:00.000Z" });
});

test("five reminders at one time are five notifications", async () => {
  await saveReminders(Array(5).fill("2027-01-11T09:00:00.000Z"));

  expect(await listScheduled()).toHaveLength(5);
});

test("past reminders are never scheduled, however often everything is rescheduled", async () => {
  const reminders = await saveReminders([
    ...Array(3).fill("2027-01-10T09:00:00.000Z"),
    "2027-01-12T09:00:00.000Z",
  ]);
  await database.saveRecord("reminders", { ...reminders[3], text: "Edited" });

  await scheduler.rescheduleAll();
  await scheduler.rescheduleAll();

  expect(await listScheduled()).toMatchObject([{ body: "Edited" }]);
});

describe("ten minutes after the fire time", () => {
  async function listDueNotifications() {
    const rescheduleSpy = jest.spyOn(notifier, "rescheduleAll");
    jest.setSystemTime(new Date("2027-01-11T08:40:00.000Z"));
    await scheduler.rescheduleAll();
    return rescheduleSpy.mock.lastCall[1];
  }

  test("an open reminder is due", async () => {
    const [{ id }] = await saveReminders(["2027-01-11T08:30:00.000Z"]);

    expect(await listDueNotifications()).toMatchObject([{ target: { id } }]);
  });

  test("an unchecked habit is due", async () => {
    const { id } = await saveHabit(EVERY_WEEKDAY);

    expect(await listDueNotifications()).toMatchObject([{ target: { id } }]);
  });

  test("a completed reminder is not due", async () => {
    await saveReminders(["2027-01-11T08:30:00.000Z"], { completedAt: MONDAY_MORNING });

    expect(await listDueNotifications()).toEqual([]);
  });
});

describe("with 60 weekly triggers and 20 later reminders", () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) await saveHabit([1, 2, 3, 4, 5, 6]);
    await saveReminders(Array(20).fill("2027-01-17T09:00:00.000Z"));
  });

  test("the soonest 60 are scheduled", async () => {
    expect((await listTriggers()).map((trigger) => trigger.type)).toEqual(Array(60).fill("weekly"));
  });

  test("a later reschedule adds the reminders that have come near", async () => {
    jest.setSystemTime(new Date("2027-01-14T07:00:00.000Z"));

    await scheduler.rescheduleAll();

    expect((await listTriggers()).filter((trigger) => trigger.type === "date")).toHaveLength(20);
  });
});

test("a snoozed reminder fires again in ten minutes", async () => {
  const [{ id }] = await saveReminders([MONDAY_MORNING]);

  await database.runWrite(applyNotificationAction, {
    action: "snooze",
    target: { type: "reminder", id },
    deliveredAt: MONDAY_MORNING,
    timeZone: "UTC",
  });

  expect(await listTriggers()).toEqual([{ type: "date", date: "2027-01-11T07:10:00.000Z" }]);
});

test("snoozing a repeating reminder keeps its earlier occurrences done", async () => {
  const completedAt = "2027-01-10T07:00:00.000Z";
  const [{ id }] = await saveReminders([completedAt], { repeat: "daily", completedAt });

  await database.runWrite(applyNotificationAction, {
    action: "snooze",
    target: { type: "reminder", id },
    deliveredAt: MONDAY_MORNING,
    timeZone: "UTC",
  });

  expect(await database.findRecord("reminders", id)).toMatchObject({ completedAt });
});

test("a snoozed habit notification keeps the date of the first delivery", async () => {
  const { id } = await saveHabit([0]);

  await database.runWrite(applyNotificationAction, {
    action: "snooze",
    target: { type: "habit", id },
    deliveredAt: "2027-01-10T08:30:00.000Z",
    timeZone: "UTC",
  });

  expect((await listScheduled())[0].target).toEqual({ type: "habit", id, date: "2027-01-10" });
});

test.each([
  ["UTC", "2027-01-11T22:00:00.000Z"],
  ["America/Los_Angeles", "2027-01-12T06:00:00.000Z"],
  ["Asia/Kolkata", "2027-01-11T16:30:00.000Z"],
  ["Pacific/Auckland", "2027-01-11T09:00:00.000Z"],
])(
  "in %s, Done on the next day logs the date of the 22:00 delivery",
  async (timeZone, deliveredAt) => {
    const { id } = await saveHabit(EVERY_WEEKDAY);
    database.setNow(Date.parse(deliveredAt) + 9 * 3_600_000);

    await database.runWrite(applyNotificationAction, {
      action: "done",
      target: { type: "habit", id },
      deliveredAt,
      timeZone,
    });

    expect(await database.listRecords("habitLogs")).toMatchObject([
      { date: "2027-01-11", done: true },
    ]);
  },
);

describe("a delivered notification", () => {
  function deliverNotification(target) {
    notifier.delivered.set("1", {
      identifier: "1",
      target,
      deliveredAt: "2027-01-11T06:30:00.000Z",
    });
  }

  async function isDelivered() {
    await scheduler.waitUntilIdle();
    return notifier.delivered.has("1");
  }

  test.each([
    ["is dismissed when its day is done", { date: "2027-01-11", done: true }, false],
    ["is dismissed when its day is skipped", { date: "2027-01-11", skipped: true }, false],
    ["stays when another day is done", { date: "2027-01-10", done: true }, true],
  ])("of a habit %s", async (_, log, expectedIsDelivered) => {
    const habit = await saveHabit(EVERY_WEEKDAY);
    deliverNotification({ type: "habit", id: habit.id });

    await database.runWrite(setHabitLog, { habitId: habit.id, ...log });

    expect(await isDelivered()).toBe(expectedIsDelivered);
  });

  test.each([
    ["is dismissed when it is done", MONDAY_MORNING, false],
    ["stays when an earlier occurrence is done", "2027-01-10T07:00:00.000Z", true],
  ])("of a reminder %s", async (_, completedAt, expectedIsDelivered) => {
    const [{ id }] = await saveReminders(["2027-01-10T06:30:00.000Z"], { repeat: "daily" });
    deliverNotification({ type: "reminder", id });

    await database.runWrite(completeReminder, { id, completedAt });

    expect(await isDelivered()).toBe(expectedIsDelivered);
  });

  test("is dismissed when its item is deleted", async () => {
    const habit = await saveHabit(EVERY_WEEKDAY);
    deliverNotification({ type: "habit", id: habit.id });

    await database.runWrite(deleteRecord, "habits", habit.id);

    expect(await isDelivered()).toBe(false);
  });
});
