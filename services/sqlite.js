import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

export const sqlite = {
  /** @returns {Promise<import("../storage/database").SqlDriver>} */
  async openDriver(databaseName) {
    // By default, closing also finalizes the statements that FTS5 owns and finalizes itself.
    const connection = await openDatabaseAsync(databaseName, {
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      executeScript: (sql) => connection.execAsync(sql),
      runStatement: (sql, parameters) => connection.runAsync(sql, parameters),
      selectRows: (sql, parameters) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },

  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
