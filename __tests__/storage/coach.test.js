import { createFakeAiProvider } from "../../dev/fakes/aiProvider";
import { runCoach } from "../../hooks/coach/runCoach";
import { loadAiSettings, saveAiSettings } from "../../storage/aiSettings";
import { findCurrentAdvice } from "../../storage/coachAdvice";
import { saveRecords } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";
import { createFakeSecretStore } from "../../test/fakes/secretStore";

const NOW = "2027-01-20T10:00:00.000Z";
const FOURTEEN_DAYS_AGO = "2027-01-06T10:00:00.000Z";
const clock = { today: "2027-01-20", timeZone: "UTC", firstWeekday: 1 };
let database;
let context;

beforeEach(async () => {
  database = await createTestDatabase({ now: FOURTEEN_DAYS_AGO });
  context = {
    aiProvider: createFakeAiProvider(),
    database,
    secretStore: createFakeSecretStore(),
    clock,
  };
  await saveAiSettings(context, { provider: "openai", apiKey: "test-key" });
});

function saveCopies(collection, count, draft) {
  return database.runWrite(saveRecords, collection, Array(count).fill(draft));
}

function saveCaptures(count) {
  return saveCopies("captures", count, { kind: "text", text: "Private thought" });
}

/** Resolves to the number of provider requests so far. */
async function runCoachAt(now) {
  database.setNow(now);
  await runCoach(context);
  return context.aiProvider.requests.length;
}

test.each([
  [15, "2027-01-24", 0],
  [16, "2027-01-24", 1],
  [16, "2027-01-25", 0],
  [16, "2027-01-18", 1],
  [16, "2027-01-17", 0],
])("%i open tasks due on %s cause %i requests", async (count, dueDate, expectedCount) => {
  await saveCopies("tasks", count, { title: "Dig", dueDate });

  expect(await runCoachAt(NOW)).toBe(expectedCount);
});

test.each([
  [10, 0],
  [11, 1],
])("%i open captures cause %i requests", async (count, expectedCount) => {
  await saveCaptures(count);

  expect(await runCoachAt(NOW)).toBe(expectedCount);
});

test.each([
  ["2027-01-19T23:59:00.000Z", 0],
  [NOW, 1],
])("on %s a project last changed on 6 January causes %i requests", async (now, expectedCount) => {
  await database.saveRecord("projects", { title: "Garden" });

  expect(await runCoachAt(now)).toBe(expectedCount);
});

test.each(["harvestedAt", "archivedAt"])("a project with %s is never inactive", async (field) => {
  await database.saveRecord("projects", { title: "Garden", [field]: FOURTEEN_DAYS_AGO });

  expect(await runCoachAt(NOW)).toBe(0);
});

test.each([
  ["tasks", { title: "Dig" }],
  ["focusSessions", { plannedMin: 25, startedAt: NOW }],
  ["notes", { title: "Soil" }],
  ["habits", { name: "Water" }],
])("a change in its %s keeps a project active", async (collection, fields) => {
  const project = await database.saveRecord("projects", { title: "Garden" });
  database.setNow(NOW);

  await database.saveRecord(collection, { ...fields, projectId: project.id });

  expect(await runCoachAt(NOW)).toBe(0);
});

test("a done habit keeps its project active", async () => {
  const project = await database.saveRecord("projects", { title: "Garden" });
  const habit = await database.saveRecord("habits", { name: "Water", projectId: project.id });

  await database.saveRecord("habitLogs", { habitId: habit.id, date: "2027-01-07", done: true });

  expect(await runCoachAt(NOW)).toBe(0);
});

test.each([
  ["test-key", "15:59", 1],
  ["test-key", "16:00", 2],
  ["invalid-key", "15:59", 1],
  ["invalid-key", "16:00", 2],
])("with %s, runs at 10:00 and %s make %i requests", async (apiKey, time, expectedCount) => {
  await saveAiSettings(context, { provider: "openai", apiKey });
  await saveCaptures(11);
  await runCoachAt(NOW);

  expect(await runCoachAt(`2027-01-20T${time}:00.000Z`)).toBe(expectedCount);
});

test("concurrent runs make one request", async () => {
  await saveCaptures(11);

  await Promise.all([runCoachAt(NOW), runCoachAt(NOW)]);

  expect(context.aiProvider.requests).toHaveLength(1);
});

test("the prompt holds only counts and project and task titles", async () => {
  await saveCaptures(11);
  await database.saveRecord("notes", { title: "Diary" });
  await database.saveRecord("projects", { title: "Garden", strategy: "Private plan" });
  await database.saveRecord("tasks", {
    title: "Dig",
    description: "Private detail",
    dueDate: "2027-01-21",
  });

  await runCoachAt(NOW);

  expect(JSON.parse(context.aiProvider.requests[0].prompt)).toEqual({
    counts: { dueTaskCount: 1, inactiveProjectCount: 1, openCaptureCount: 11 },
    dueTaskTitles: ["Dig"],
    inactiveProjectTitles: ["Garden"],
  });
});

test("a failed attempt hides earlier advice", async () => {
  await saveCaptures(11);
  await runCoachAt(NOW);
  await saveAiSettings(context, { provider: "openai", apiKey: "invalid-key" });

  await runCoachAt("2027-01-20T17:00:00.000Z");

  expect(await database.runRead(findCurrentAdvice, clock)).toBeNull();
});

test("an empty reply stores no advice", async () => {
  await saveCaptures(11);
  jest.spyOn(context.aiProvider, "generateText").mockResolvedValue("");

  await runCoachAt(NOW);

  expect(await database.listRecords("coachAdvice")).toEqual([]);
});

test("changing the provider deletes the previous provider's key", async () => {
  await saveAiSettings(context, { provider: "gemini" });

  expect(await loadAiSettings(context)).toEqual({ provider: "gemini", model: "", apiKey: null });
  expect(context.secretStore.secrets.size).toBe(0);
});
