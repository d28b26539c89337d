import { createSyncEngine } from "../../sync/syncEngine";
import { createTestDatabase } from "../../test/database";

const EMPTY_PAGE = { records: {}, tombstones: [], lastSyncAt: "cursor", hasMore: false };
let database;
let apiClient;
let syncEngine;

beforeEach(async () => {
  jest.useFakeTimers();
  database = await createTestDatabase();
  apiClient = {
    pushChanges: jest.fn(async () => ({})),
    pullChanges: jest.fn(async () => EMPTY_PAGE),
  };
  syncEngine = await createSyncEngine({ database, apiClient });
});

afterEach(() => {
  syncEngine.stop();
  jest.useRealTimers();
});

test("local writes in quick succession share one push", async () => {
  await database.saveRecord("tasks", { title: "Dig" });
  await database.saveRecord("tasks", { title: "Sow" });

  await jest.advanceTimersByTimeAsync(1000);

  expect(apiClient.pushChanges).toHaveBeenCalledTimes(1);
});

test("requests during a cycle share one further cycle", async () => {
  await Promise.all([syncEngine.requestSync(), syncEngine.requestSync(), syncEngine.requestSync()]);

  expect(apiClient.pullChanges).toHaveBeenCalledTimes(2);
});

test("failed cycles are retried after about 1, 2 and 4 seconds", async () => {
  apiClient.pullChanges.mockRejectedValue(new Error("offline"));
  await syncEngine.requestSync();

  await jest.advanceTimersByTimeAsync(7000);

  expect(apiClient.pullChanges).toHaveBeenCalledTimes(4);
});

test("a stopped engine does not sync", async () => {
  syncEngine.stop();

  await database.saveRecord("tasks", { title: "Dig" });
  await jest.advanceTimersByTimeAsync(1000);

  expect(apiClient.pushChanges).not.toHaveBeenCalled();
});
