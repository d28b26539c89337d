import initializeSqlite from "./sqlite/index.mjs";

// A database needs a file for itself, one for its log and one for temporary data.
const FILES_PER_DATABASE = 3;

const poolPromise = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));
const connections = new Map();

const handlers = {
  async openDatabase(pool, { name }) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
    const connection = new pool.OpfsSAHPoolDb(`/${name}`);
    // Without shared memory, WAL works only with an exclusive lock.
    connection.exec("PRAGMA locking_mode = EXCLUSIVE");
    connections.set(name, connection);
  },
  executeSql(_pool, { name, sql, parameters }) {
    const bind = parameters?.length ? parameters : undefined;
    return connections.get(name).exec({ sql, bind, rowMode: "object", returnValue: "resultRows" });
  },
  closeDatabase: (_pool, { name }) => connections.get(name).close(),
  deleteDatabase: (pool, { name }) => pool.unlink(`/${name}`),
};

self.onmessage = async ({ data: { requestId, ...request } }) => {
  try {
    const result = await handlers[request.method](await poolPromise, request);
    self.postMessage({ requestId, result });
  } catch (error) {
    self.postMessage({ requestId, error: error.message });
  }
};
