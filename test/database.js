import { findRecord, selectRecords } from "../storage/recordTables";
import { openUserDatabase } from "../storage/users";
import { saveRecord } from "../storage/writePath";
import { createNodeSqlite } from "./nodeSqlite";

export const TEST_USER = {
  id: "7d1f5c52-0c0b-4c6e-9a55-3f6d2f0f8a01",
  displayName: "Test account",
  email: "test@example.com",
};

/** Adds shortcuts that each run one repository function in its own read or transaction. */
export function addTestShortcuts(database) {
  return {
    ...database,
    runRead: (read, ...parameters) => database.read((reader) => read(reader, ...parameters)),
    runWrite: (write, ...parameters) =>
      database.write((transaction) => write(transaction, ...parameters)),
    /** `runWrite` that resolves to the changes that Undo would reverse. */
    recordChanges: (write, ...parameters) =>
      database.write(async (transaction) => {
        await write(transaction, ...parameters);
        return transaction.localChanges;
      }),
    saveRecord: (collection, draft) =>
      database.write((transaction) => saveRecord(transaction, collection, draft)),
    findRecord: (collection, id) => database.read((reader) => findRecord(reader, collection, id)),
    listRecords: (collection) =>
      database.read((reader) => selectRecords(reader, `SELECT * FROM ${collection} ORDER BY id`)),
  };
}

/** A migrated in-memory database whose clock stands still until `setNow` moves it. */
export async function createTestDatabase({
  now = "2027-01-04T10:00:00.000Z",
  user = TEST_USER,
  sqlite = createNodeSqlite(),
} = {}) {
  let currentDate = new Date(now);
  const database = await openUserDatabase(sqlite, user, { getNow: () => currentDate });
  return {
    ...addTestShortcuts(database),
    setNow(instant) {
      currentDate = new Date(instant);
    },
  };
}
