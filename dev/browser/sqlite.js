/** SQLite's own WebAssembly build, in a worker: expo-sqlite's web build lacks FTS5. */
export function createSqlite() {
  const worker = new window.Worker("/sqlite-worker.mjs", { type: "module" });
  const pendingRequests = new Map();
  let nextRequestId = 0;

  worker.onmessage = ({ data: { requestId, result, error } }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (error) reject(new Error(error));
    else resolve(result);
  };

  function sendRequest(request) {
    return new Promise((resolve, reject) => {
      const requestId = nextRequestId++;
      pendingRequests.set(requestId, { resolve, reject });
      worker.postMessage({ ...request, requestId });
    });
  }

  return {
    async openDriver(name) {
      await sendRequest({ method: "openDatabase", name });
      const executeSql = (sql, parameters) =>
        sendRequest({ method: "executeSql", name, sql, parameters });
      return {
        executeScript: executeSql,
        runStatement: executeSql,
        selectRows: executeSql,
        close: () => sendRequest({ method: "closeDatabase", name }),
      };
    },
    deleteDatabase: (name) => sendRequest({ method: "deleteDatabase", name }),
  };
}
