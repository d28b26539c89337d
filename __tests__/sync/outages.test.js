import { setTimeout as sleep } from "node:timers/promises";

import { countPendingChanges } from "../../storage/pendingChanges";
import { saveRecords } from "../../storage/writePath";
import { startApiServer } from "../../test/apiServer";
import { createEmail } from "../../test/email";
import { startPostgresCluster } from "../../test/postgresCluster";
import { createSyncDevice } from "../../test/syncDevices";

const TASK_COUNT = 10_000;
const INTERRUPTED_BATCH_NUMBER = 4;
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

/** Starts the outage halfway through one request, judged by the duration of the previous one. */
function interruptPush({ apiClient }, startOutage) {
  const { pushChanges } = apiClient;
  let batchNumber = 0;
  let durationMs = 0;
  apiClient.pushChanges = async (body) => {
    batchNumber += 1;
    const startTime = Date.now();
    const response = pushChanges(body);
    const outage =
      batchNumber === INTERRUPTED_BATCH_NUMBER && sleep(durationMs / 2).then(startOutage);
    await Promise.allSettled([response, outage]);
    durationMs = Date.now() - startTime;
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
    await writer.syncChanges();
    await reader.pullChanges();

    const titles = (await reader.listRecords("tasks")).map((task) => task.title);
    expect(titles.sort()).toEqual(drafts.map((draft) => draft.title).sort());
    expect(await reader.listRecords("conflictCopies")).toEqual([]);
    expect(await writer.read(countPendingChanges)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  },
);
