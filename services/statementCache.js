const MAX_STATEMENT_COUNT = 200;
// A statement retains its last parameters. One with more is a batch, whose SQL seldom repeats.
const MAX_PARAMETER_COUNT = 20;

/**
 * Keeps the most recently used prepared statements of one connection. A statement has one cursor,
 * so it leaves the cache while it runs, and a concurrent call with the same `sql` prepares another.
 */
export function createStatementCache({ prepareStatement, finalizeStatement }) {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const idleStatements = new Map();

  function takeStatement(sql) {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function keepStatement(sql, statement) {
    idleStatements.set(sql, statement);
    if (idleStatements.size > MAX_STATEMENT_COUNT) {
      const [oldestSql] = idleStatements.keys();
      await finalizeStatement(takeStatement(oldestSql));
    }
  }

  return {
    /** Resolves to the result of `callback(statement)`, which must read all of its rows. */
    async runWithStatement(sql, parameters, callback) {
      const statement = takeStatement(sql) ?? (await prepareStatement(sql));
      let result;
      try {
        result = await callback(statement);
      } catch (error) {
        // Finalizing repeats the error of a statement's last run, so it must not happen later.
        await finalizeStatement(statement).catch(() => {});
        throw error;
      }
      const isReusable = parameters.length <= MAX_PARAMETER_COUNT && !idleStatements.has(sql);
      await (isReusable ? keepStatement(sql, statement) : finalizeStatement(statement));
      return result;
    },

    /** SQLite refuses to close a connection that has a prepared statement. */
    async finalizeStatements() {
      for (const sql of idleStatements.keys()) await finalizeStatement(takeStatement(sql));
    },
  };
}
