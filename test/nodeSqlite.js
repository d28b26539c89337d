import { rmSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import Database from "libsql";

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
      return {
        async executeScript(sql) {
          // On a phone, requests proceed while SQLite works. libsql blocks, so they get a turn first.
          if (directory) await setImmediate();
          connection.exec(sql);
        },
        runStatement: async (sql, parameters) => connection.prepare(sql).run(parameters),
        selectRows: async (sql, parameters) => connection.prepare(sql).all(parameters),
        async close() {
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
