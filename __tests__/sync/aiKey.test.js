import { inspect } from "node:util";

import { createAiProvider } from "../../api/aiProvider";
import { runCoach } from "../../hooks/coach/runCoach";
import { saveAiSettings } from "../../storage/aiSettings";
import { writeJsonExport } from "../../storage/jsonExport";
import { saveRecords } from "../../storage/writePath";
import { startAiProviderServer } from "../../test/aiProviderServer";
import { createSessionDevice, stopAllDevices } from "../../test/sessionDevices";

const API_KEY = "example-key-4f2a";
const REJECTION = { error: { code: "invalid_api_key", message: `Incorrect key: ${API_KEY}` } };
let server;
let device;
let context;

beforeEach(async () => {
  server = await startAiProviderServer();
  server.setResponse(200, {
    output: [{ type: "message", content: [{ type: "output_text", text: "Sort five." }] }],
  });
  device = await createSessionDevice();
  context = {
    aiProvider: createAiProvider({ baseUrl: server.url }),
    database: device.getDatabase(),
    secretStore: device.services.secretStore,
    clock: { timeZone: "UTC", firstWeekday: 1 },
  };
  jest.spyOn(device.getAccount().apiClient, "pushChanges");
  await saveAiSettings(context, { provider: "openai", apiKey: API_KEY });
  await context.database.runWrite(
    saveRecords,
    "captures",
    Array(11).fill({ kind: "text", text: "Idea" }),
  );
});

afterEach(() => {
  jest.restoreAllMocks();
  stopAllDevices();
  return server.stop();
});

async function dumpTables(reader) {
  const rows = [];
  for (const { name } of await reader.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    rows.push(await reader.selectRows(`SELECT * FROM "${name}"`));
  }
  return JSON.stringify(rows);
}

test("SQLite holds the advice and not the key", async () => {
  await runCoach(context);

  const dump = await context.database.read(dumpTables);

  expect(dump).toContain("Sort five.");
  expect(dump).not.toContain(API_KEY);
});

test("sync requests hold the advice and not the key", async () => {
  await runCoach(context);

  await device.getAccount().syncAll();

  const requests = JSON.stringify(device.getAccount().apiClient.pushChanges.mock.calls);
  expect(requests).toContain("Sort five.");
  expect(requests).not.toContain(API_KEY);
});

test("the export holds the advice and not the key", async () => {
  await runCoach(context);
  const chunks = [];

  await writeJsonExport({
    database: context.database,
    apiUrl: device.services.apiUrl,
    appendChunk: (chunk) => chunks.push(chunk),
  });

  expect(chunks.join("")).toContain("Sort five.");
  expect(chunks.join("")).not.toContain(API_KEY);
});

test("a rejection that echoes the key logs nothing", async () => {
  const spies = ["debug", "log", "info", "warn", "error"].map((level) =>
    jest.spyOn(console, level),
  );
  server.setResponse(401, REJECTION);

  await runCoach(context);

  expect(server.requests).toHaveLength(1);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a provider error does not hold the key", async () => {
  server.setResponse(401, REJECTION);

  const error = await context.aiProvider
    .generateText({ provider: "openai", apiKey: API_KEY })
    .catch((reason) => reason);

  expect(error.code).toBe("invalidKey");
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(API_KEY);
});

test("a provider's 401 does not sign the user out", async () => {
  server.setResponse(401, REJECTION);

  await runCoach(context);

  expect(await device.getAccount().syncAll()).toBe(true);
  expect(device.getAccount().user).toEqual(device.user);
});

test("signing out deletes the key", async () => {
  await device.sessionManager.signOut();

  expect([...context.secretStore.secrets.values()]).not.toContain(API_KEY);
});
