import { range } from "es-toolkit/math/range";
import { openDatabaseAsync } from "expo-sqlite";

import { sqlite } from "../../services/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

let driver;
let connection;
let openStatements;

/** As in expo-sqlite, a statement has one cursor, and finalizing it repeats its last error. */
function createStatement() {
  let boundValue;
  const statement = {
    async executeAsync([value]) {
      boundValue = value;
      if (value instanceof Error) throw value;
      return { getAllAsync: async () => [{ value: boundValue }] };
    },
    async finalizeAsync() {
      openStatements.delete(statement);
      if (boundValue instanceof Error) throw new Error("The last run failed");
    },
  };
  openStatements.add(statement);
  return statement;
}

beforeEach(async () => {
  openStatements = new Set();
  connection = { prepareAsync: jest.fn(async () => createStatement()), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(connection);
  driver = await sqlite.openDriver("test.db");
});

test("a repeated statement is prepared once", async () => {
  await driver.runStatement("DELETE FROM items WHERE id = ?", [1]);
  await driver.runStatement("DELETE FROM items WHERE id = ?", [2]);

  expect(connection.prepareAsync).toHaveBeenCalledTimes(1);
});

test("concurrent runs of a cached query each return their own rows", async () => {
  await driver.selectRows("SELECT ?", [0]);

  const results = await Promise.all([1, 2].map((value) => driver.selectRows("SELECT ?", [value])));

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
});

test("a failed statement rejects with its own error and is finalized", async () => {
  const run = driver.runStatement("SELECT ?", [new Error("disk full")]);

  await expect(run).rejects.toThrow("disk full");
  expect(openStatements.size).toBe(0);
});

test("at most 200 statements stay prepared", async () => {
  for (const index of range(250)) await driver.selectRows(`SELECT ${index}`, []);

  expect(openStatements.size).toBe(200);
});

test("a statement with many parameters does not stay prepared", async () => {
  const values = range(21);

  await driver.runStatement(`INSERT INTO items VALUES ${values.map(() => "(?)")}`, values);

  expect(openStatements.size).toBe(0);
});

test("closing finalizes every statement", async () => {
  const queries = ["SELECT 1", "SELECT 1", "SELECT 2"];
  await Promise.all(queries.map((sql) => driver.selectRows(sql, [])));

  await driver.close();

  expect(openStatements.size).toBe(0);
});
