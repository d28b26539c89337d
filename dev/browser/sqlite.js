/** SQLite's own WebAssembly build, in a worker: expo-sqlite's web build lacks FTS5. */
export function createSqlite() {
  const worker = new window.Worker("/sqlite-worker.mjs", { type: "module" });

  function sendRequest(request) {
    return new Promise((resolve, reject) => {
      const channel = new MessageChannel();
      channel.port1.onmessage = ({ data }) => {
        channel.port1.close();
        if (data.error) reject(new Error(data.error));
        else resolve(data.result);
      };
      worker.postMessage(request, [channel.port2]);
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
