import { countPendingChanges } from "../../storage/pendingChanges";
import { deleteRecord, saveRecords } from "../../storage/writePath";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

test("records of several batches and pages reach the second device", async () => {
  const [deviceA, deviceB] = await createSyncDevices(2);
  await deviceA.runWrite(
    saveRecords,
    "tasks",
    Array.from({ length: 2500 }, (_, index) => ({ title: `Task ${index}` })),
  );

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRecords("tasks")).toEqual(await deviceA.listRecords("tasks"));
});

test("a few large notes are pushed in several requests", async () => {
  const [device] = await createSyncDevices(1);
  const blocks = [{ type: "paragraph", text: "a".repeat(300_000) }];
  for (const title of ["A", "B", "C"]) await device.saveRecord("notes", { title, blocks });
  const pushChanges = jest.spyOn(device.apiClient, "pushChanges");

  await device.pushChanges();

  expect(pushChanges.mock.calls.map(([request]) => request.records.notes.length)).toEqual([2, 1]);
});

test("a sync leaves nothing pending", async () => {
  const [device] = await createSyncDevices(1);
  await device.saveRecord("projects", { title: "Garden" });

  await device.syncChanges();

  expect(await device.read(countPendingChanges)).toEqual({ pendingCount: 0, rejectedCount: 0 });
});

test("a delete reaches the second device", async () => {
  const [deviceA, deviceB] = await createSyncDevices(2);
  const task = await deviceA.saveRecord("tasks", { title: "Dig" });
  await syncInOrder(deviceA, deviceB);

  await deviceA.runWrite(deleteRecord, "tasks", task.id);
  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRecords("tasks")).toEqual([]);
});
