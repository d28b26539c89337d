import { createSyncEngine } from "../../sync/syncEngine";
import { createTestDatabase } from "../../test/database";

const EMPTY_PAGE = { records: {}, tombstones: [], lastSyncAt: "cursor", hasMore: false };
let database;
let apiClient;
let syncEngine;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, "info").mockImplementation();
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

test("a local write does not shorten the backoff", async () => {
  apiClient.pullChanges.mockRejectedValue(new Error("offline"));
  await syncEngine.requestSync();

  await database.saveRecord("tasks", { title: "Dig" });
  await jest.advanceTimersByTimeAsync(700);

  expect(apiClient.pushChanges).not.toHaveBeenCalled();
});

test.each([
  [29_000, 1],
  [30_000, 2],
])(
  "%i ms into a Retry-After of 30 seconds, the request count is %i",
  async (elapsedMs, requestCount) => {
    apiClient.pullChanges.mockRejectedValueOnce({
      response: { headers: new Headers({ "Retry-After": "30" }) },
    });
    await syncEngine.requestSync();

    await syncEngine.requestSync();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(apiClient.pullChanges).toHaveBeenCalledTimes(requestCount);
  },
);

test("a failed cycle is logged", async () => {
  apiClient.pullChanges.mockRejectedValue(new Error("Network Error"));

  await syncEngine.requestSync();

  expect(console.info).toHaveBeenLastCalledWith("Sync failed (attempt 1):", "Network Error");
});

test("a cursor that is already pulled starts no cycle", async () => {
  await syncEngine.requestSync();

  await syncEngine.syncToCursor("cursor");

  expect(apiClient.pullChanges).toHaveBeenCalledTimes(1);
});
