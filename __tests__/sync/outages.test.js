import { once } from "es-toolkit/function/once";

import { countPendingChanges } from "../../storage/pendingChanges";
import { saveRecords } from "../../storage/writePath";
import { startApiServer } from "../../test/apiServer";
import { createEmail } from "../../test/email";
import { startPostgresCluster } from "../../test/postgresCluster";
import { createSyncDevice } from "../../test/syncDevices";

const TASK_COUNT = 10_000;
let cluster;
let apiServer;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  // The server logs each outage that these tests cause.
  apiServer = await startApiServer({ environment: { DATABASE_URL: cluster.url }, isSilent: true });
});

afterAll(async () => {
  await apiServer?.dispose();
  await cluster?.dispose();
});

/** Starts the outage when the first batch is stored, while the concurrent ones are in flight. */
function interruptPush({ apiClient }, startOutage) {
  const { pushChanges } = apiClient;
  const startOutageOnce = once(startOutage);
  apiClient.pushChanges = async (body) => {
    const response = await pushChanges(body);
    await startOutageOnce();
    return response;
  };
}

test.each([
  ["killing the server", () => apiServer.killProcess(), () => apiServer.startProcess()],
  ["restarting PostgreSQL", () => cluster.crashServer(), () => cluster.startServer()],
])(
  "%s during a push of 10,000 records loses and duplicates nothing",
  async (_name, startOutage, endOutage) => {
    const email = createEmail();
    const writer = await createSyncDevice(email, { apiUrl: apiServer.url });
    const reader = await createSyncDevice(email, { apiUrl: apiServer.url });
    const drafts = Array.from({ length: TASK_COUNT }, (_, index) => ({ title: `Task ${index}` }));
    await writer.runWrite(saveRecords, "tasks", drafts);
    interruptPush(writer, startOutage);
    await expect(writer.pushChanges()).rejects.toThrow();

    await endOutage();
    await apiServer.waitUntilHealthy();
    await writer.syncChanges();
    await reader.pullChanges();

    const titles = (await reader.listRecords("tasks")).map((task) => task.title);
    expect(titles.sort()).toEqual(drafts.map((draft) => draft.title).sort());
    expect(await reader.listRecords("conflictCopies")).toEqual([]);
    expect(await writer.read(countPendingChanges)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  },
);
