import { getUser } from "../../storage/users";
import { pullRemoteChanges } from "../../sync/pullChanges";
import { createTestDatabase } from "../../test/database";

const FIRST_PAGE = { lastSyncAt: "2027-01-04T10:00:01.000Z", hasMore: true };
const LAST_PAGE = { lastSyncAt: "2027-01-04T10:00:02.000Z", hasMore: false };

test("the read that shows a local write runs before the next pulled page is stored", async () => {
  const database = await createTestDatabase();
  const apiClient = { pullChanges: async (since) => (since ? LAST_PAGE : FIRST_PAGE) };
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => database.saveRecord("tasks", { title: "Dig" }));
  const userAfterWrite = new Promise((resolve) => {
    database.subscribeToCommits(() => resolve(database.read(getUser)));
  });

  await pullRemoteChanges({ database, apiClient, onProgress });

  expect(await userAfterWrite).toMatchObject({ lastSyncAt: FIRST_PAGE.lastSyncAt });
});

test("a failed pull leaves automatic checkpoints on", async () => {
  const database = await createTestDatabase();
  const apiClient = { pullChanges: jest.fn().mockRejectedValue(new Error("offline")) };

  await expect(pullRemoteChanges({ database, apiClient })).rejects.toThrow("offline");

  const setting = await database.read((reader) => reader.selectRow("PRAGMA wal_autocheckpoint"));
  expect(setting).toEqual({ wal_autocheckpoint: 2000 });
});
