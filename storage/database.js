import { applyMigrations } from "./migrations";
import { createOperationQueue } from "./operationQueue";

/**
 * @typedef {object} SqlDriver One SQLite connection, from `services.sqlite.openDriver`.
 * @property {(sql: string) => Promise<void>} executeScript
 * @property {(sql: string, parameters: unknown[]) => Promise<void>} runStatement For SQL without result rows.
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} selectRows
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} CommitEvent
 * @property {Set<string>} tables The names of the changed tables.
 * @property {boolean} hasLocalChanges Whether the commit added changes that must be pushed.
 */

const ENABLE_AUTOMATIC_CHECKPOINTS = "PRAGMA wal_autocheckpoint = 2000";

// A bulk write touches many index pages. A 16 MB cache and a 16 MB log keep those pages from being
// read and checkpointed again for every batch. `page_size` applies only to a new database; at
// the default size, a typical note leaves half of its page empty.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA cache_size = -16000;
  ${ENABLE_AUTOMATIC_CHECKPOINTS};
  PRAGMA temp_store = MEMORY;`;

function createReader(driver) {
  return {
    selectRows: (sql, parameters = []) => driver.selectRows(sql, parameters),
    selectRow: async (sql, parameters = []) =>
      (await driver.selectRows(sql, parameters))[0] ?? null,
  };
}

function createTransaction(driver, now) {
  return {
    ...createReader(driver),
    runStatement: (sql, parameters = []) => driver.runStatement(sql, parameters),
    now,
    changedTables: new Set(),
    /** `{collection, before, after}` for each record that the write path changed. */
    localChanges: [],
  };
}

/**
 * Migrates the database behind `driver` and returns the only interface to it.
 *
 * `read(callback)` passes a reader and `write(callback)` a transaction, which is a reader too.
 * Calls run one at a time, so a callback must not await another `read` or `write`.
 *
 * @param {SqlDriver} driver
 * @param {{migrations: string[], getNow?: () => Date}} options
 */
export async function openDatabase(driver, { migrations, getNow = () => new Date() }) {
  await driver.executeScript(CONNECTION_PRAGMAS);

  const reader = createReader(driver);
  const commitListeners = new Set();
  const addToQueue = createOperationQueue();
  let queuedCount = 0;

  function enqueueOperation(operation) {
    queuedCount += 1;
    return addToQueue(operation).finally(() => {
      queuedCount -= 1;
    });
  }

  /** Also waits for the calls that are queued meanwhile, such as the reads that show a write. */
  async function waitUntilIdle() {
    while (queuedCount > 0) await addToQueue(() => {});
  }

  /**
   * Runs `operation(runCheckpoint)` without automatic checkpoints. One of those is part of the commit
   * that fills the log, so the next call would wait for both.
   */
  async function runWithManualCheckpoints(operation) {
    const enqueueScript = (sql) => enqueueOperation(() => driver.executeScript(sql));
    await enqueueScript("PRAGMA wal_autocheckpoint = 0");
    try {
      return await operation(() => enqueueScript("PRAGMA wal_checkpoint"));
    } finally {
      await enqueueScript(ENABLE_AUTOMATIC_CHECKPOINTS);
    }
  }

  async function runInTransaction(callback) {
    await driver.executeScript("BEGIN IMMEDIATE");
    try {
      const result = await callback();
      await driver.executeScript("COMMIT");
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await driver.executeScript("ROLLBACK").catch(() => {});
      throw error;
    }
  }

  async function runWrite(callback) {
    const transaction = createTransaction(driver, getNow().toISOString());
    const result = await runInTransaction(() => callback(transaction));
    if (transaction.changedTables.size > 0) {
      const event = {
        tables: transaction.changedTables,
        hasLocalChanges: transaction.localChanges.length > 0,
      };
      commitListeners.forEach((listener) => listener(event));
    }
    return result;
  }

  await runInTransaction(() => applyMigrations(driver, migrations));

  return {
    read: (callback) => enqueueOperation(() => callback(reader)),
    write: (callback) => enqueueOperation(() => runWrite(callback)),
    waitUntilIdle,
    runWithManualCheckpoints,
    close: () => enqueueOperation(() => driver.close()),
    /** @param {(event: CommitEvent) => void} listener */
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
