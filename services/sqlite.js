import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createStatementCache } from "./statementCache";

export const sqlite = {
  /** @returns {Promise<import("../storage/database").SqlDriver>} */
  async openDriver(databaseName) {
    // By default, closing also finalizes the statements that FTS5 owns and finalizes itself.
    const connection = await openDatabaseAsync(databaseName, {
      finalizeUnusedStatementsBeforeClosing: false,
    });
    // `runAsync` and `getAllAsync` would add two native calls each, to prepare and to finalize.
    const { runWithStatement, finalizeStatements } = createStatementCache({
      prepareStatement: (sql) => connection.prepareAsync(sql),
      finalizeStatement: (statement) => statement.finalizeAsync(),
    });

    return {
      executeScript: (sql) => connection.execAsync(sql),
      runStatement: (sql, parameters) =>
        runWithStatement(sql, parameters, (statement) => statement.executeAsync(parameters)),
      selectRows: (sql, parameters) =>
        runWithStatement(sql, parameters, async (statement) => {
          const result = await statement.executeAsync(parameters);
          return result.getAllAsync();
        }),
      async close() {
        await finalizeStatements();
        await connection.closeAsync();
      },
    };
  },

  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};
