import { openDatabase } from "../../storage/database";
import { saveRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";
import { createNodeSqlite } from "../../test/nodeSqlite";

test("a failed transaction stores nothing", async () => {
  const database = await createTestDatabase();

  const write = database.write(async (transaction) => {
    await saveRecord(transaction, "tasks", { title: "Dig" });
    throw new Error("interrupted");
  });

  await expect(write).rejects.toThrow("interrupted");
  expect(await database.listRecords("tasks")).toEqual([]);
});

test("concurrent transactions both commit", async () => {
  const database = await createTestDatabase();

  await Promise.all(["Dig", "Sow"].map((title) => database.saveRecord("tasks", { title })));

  expect(await database.listRecords("tasks")).toHaveLength(2);
});

test("a commit event names the changed tables", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.saveRecord("tasks", { title: "Dig" });

  expect(listener.mock.calls).toEqual([
    [{ tables: new Set(["tasks", "pendingChanges"]), hasLocalChanges: true }],
  ]);
});

test("the database is idle only after the read that a commit queues", async () => {
  const database = await createTestDatabase();
  const read = jest.fn();
  database.subscribeToCommits(() => database.listRecords("tasks"));
  database.subscribeToCommits(() => database.read(read));
  database.saveRecord("tasks", { title: "Dig" });

  await database.waitUntilIdle();

  expect(read).toHaveBeenCalled();
});

test("opening a database runs only the migrations that it lacks", async () => {
  const driver = await createNodeSqlite().openDriver("test.db");
  const firstMigration = "CREATE TABLE items (name); INSERT INTO items VALUES ('stored')";
  await openDatabase(driver, { migrations: [firstMigration] });

  await openDatabase(driver, {
    migrations: [firstMigration, "ALTER TABLE items ADD size DEFAULT 1"],
  });

  expect(await driver.selectRows("SELECT * FROM items", [])).toEqual([{ name: "stored", size: 1 }]);
});
