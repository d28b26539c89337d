import { createRecordingNotifier } from "../../dev/fakes/recordingNotifier";
import { createNotificationScheduler } from "../../notifications/notificationScheduler";
import { setHabitLog } from "../../storage/habitLogs";
import { setHabitArchived } from "../../storage/habits";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

let deviceA;
let deviceB;
let habit;

beforeEach(async () => {
  [deviceA, deviceB] = await createSyncDevices(2);
  habit = await deviceA.saveRecord("habits", { name: "Water", weekdays: [1], remindAt: "08:30" });
  await syncInOrder(deviceA, deviceB);
});

test("archiving a habit cancels its notifications on another device", async () => {
  const notifier = createRecordingNotifier({ permission: { isGranted: true } });
  const scheduler = createNotificationScheduler({
    database: deviceB,
    notifier,
    locale: { getSettings: () => ({ timeZone: "UTC" }) },
  });
  await scheduler.rescheduleAll();
  const initialCount = notifier.scheduled.size;

  await deviceA.runWrite(setHabitArchived, { id: habit.id, archived: true, today: "2027-01-11" });
  await syncInOrder(deviceA, deviceB);
  await scheduler.waitUntilIdle();

  expect([initialCount, notifier.scheduled.size]).toEqual([1, 0]);
});

test("two offline check-offs of one date become one log", async () => {
  for (const device of [deviceA, deviceB])
    await device.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-11", done: true });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await deviceA.listRecords("habitLogs")).toHaveLength(1);
});
