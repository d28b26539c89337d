import { rmSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import Database from "libsql";

import { createStatementCache } from "../services/statementCache";

/**
 * The `sqlite` service on Node. Without a `directory`, databases are in memory and keep their
 * content when closed, as a file does.
 */
export function createNodeSqlite(directory) {
  const memoryConnections = new Map();

  function openConnection(name) {
    if (directory) return new Database(path.join(directory, name));
    if (!memoryConnections.has(name)) memoryConnections.set(name, new Database(":memory:"));
    return memoryConnections.get(name);
  }

  return {
    async openDriver(name) {
      let connection = openConnection(name);
      const { runWithStatement, finalizeStatements } = createStatementCache({
        prepareStatement: (sql) => connection.prepare(sql),
        // libsql finalizes a statement when it is garbage-collected.
        finalizeStatement: async () => {},
      });
      return {
        async executeScript(sql) {
          // On a phone, requests proceed while SQLite works. libsql blocks, so they get a turn first.
          if (directory) await setImmediate();
          connection.exec(sql);
        },
        runStatement: (sql, parameters) =>
          runWithStatement(sql, parameters, (statement) => statement.run(parameters)),
        selectRows: (sql, parameters) =>
          runWithStatement(sql, parameters, (statement) => statement.all(parameters)),
        async close() {
          await finalizeStatements();
          if (directory) connection.close();
          connection = null;
        },
      };
    },

    async deleteDatabase(name) {
      if (directory) rmSync(path.join(directory, name));
      else memoryConnections.delete(name);
    },
  };
}
