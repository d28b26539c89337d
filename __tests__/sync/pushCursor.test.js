import { omit } from "es-toolkit/object/omit";

import { getUser } from "../../storage/users";
import { createSyncEngine } from "../../sync/syncEngine";
import { createSyncDevices } from "../../test/syncDevices";

let device;
let otherDevice;
let syncEngine;

beforeEach(async () => {
  [device, otherDevice] = await createSyncDevices(2);
  // Only the test starts cycles, so the debounce must never elapse.
  const options = { database: device, apiClient: device.apiClient, debounceMs: 3_600_000 };
  syncEngine = await createSyncEngine(options);
  await syncEngine.requestSync();
  await device.saveRecord("tasks", { title: "Dig" });
  jest.spyOn(device.apiClient, "pullChanges");
});

afterEach(() => syncEngine.stop());

test("a device that is up to date does not pull after its push", async () => {
  await syncEngine.requestSync();

  expect(device.apiClient.pullChanges).not.toHaveBeenCalled();
});

test("a later pull omits the pushed records", async () => {
  await syncEngine.requestSync();

  const { lastSyncAt } = await device.read(getUser);
  const page = await device.apiClient.pullChanges(lastSyncAt);

  expect(page.records).toEqual({});
});

test("the live message of a device's own push starts no cycle", async () => {
  await syncEngine.requestSync();
  const serverCursor = await otherDevice.pullChanges();

  await syncEngine.syncToCursor(serverCursor);

  expect(device.apiClient.pullChanges).not.toHaveBeenCalled();
});

test("a push does not skip an earlier change of another device", async () => {
  const project = await otherDevice.saveRecord("projects", { title: "Garden" });
  await otherDevice.pushChanges();

  await syncEngine.requestSync();

  expect(await device.listRecords("projects")).toEqual([project]);
});

test("a device pulls after a push to a server that returns no cursor range", async () => {
  const { pushChanges } = device.apiClient;
  device.apiClient.pushChanges = async (body) => omit(await pushChanges(body), ["cursorRange"]);

  await syncEngine.requestSync();

  expect(device.apiClient.pullChanges).toHaveBeenCalledTimes(1);
});
