import { deleteTask, getNextInstanceId, setTaskDone } from "../../storage/tasks";
import { updateRecord } from "../../storage/writePath";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

let deviceA;
let deviceB;
let task;

beforeEach(async () => {
  [deviceA, deviceB] = await createSyncDevices(2);
  task = await deviceA.saveRecord("tasks", {
    title: "Water",
    dueDate: "2027-01-04",
    repeat: "daily",
  });
  await syncInOrder(deviceA, deviceB);
  deviceA.setNow("2027-01-04T11:00:00.000Z");
  deviceB.setNow("2027-01-05T12:00:00.000Z");
});

function completeTask(device) {
  return device.runWrite(setTaskDone, { id: task.id, done: true, timeZone: "UTC" });
}

async function listOpenTasks(device) {
  return (await device.listRecords("tasks")).filter(({ done }) => !done);
}

test("A8: a deleted next instance stays deleted when another device completes the task", async () => {
  await completeTask(deviceA);
  await deviceA.runWrite(deleteTask, getNextInstanceId(task.id));
  await deviceA.syncChanges();

  await completeTask(deviceB);
  await syncInOrder(deviceB, deviceA);

  expect(await listOpenTasks(deviceA)).toEqual([]);
  expect(await listOpenTasks(deviceB)).toEqual([]);
});

test("A8: an edit of the next instance beats a later generated one", async () => {
  await completeTask(deviceA);
  await deviceA.runWrite(updateRecord, "tasks", getNextInstanceId(task.id), {
    title: "Water twice",
  });
  await completeTask(deviceB);

  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await listOpenTasks(deviceB)).toMatchObject([{ title: "Water twice" }]);
});

test("two devices that complete a task on different days agree on one next instance", async () => {
  await completeTask(deviceA);
  await completeTask(deviceB);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await listOpenTasks(deviceA)).toHaveLength(1);
  expect(await listOpenTasks(deviceB)).toEqual(await listOpenTasks(deviceA));
});

test("a next instance returns after a synced uncheck and a new check", async () => {
  for (const done of [true, false, true]) {
    await deviceA.runWrite(setTaskDone, { id: task.id, done, timeZone: "UTC" });
    await syncInOrder(deviceA, deviceB);
  }

  expect(await listOpenTasks(deviceB)).toMatchObject([{ dueDate: "2027-01-05" }]);
});
