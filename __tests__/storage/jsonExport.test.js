import { randomUUID } from "node:crypto";

import { COLLECTION_NAMES } from "../../domain/recordSchemas";
import { writeJsonExport } from "../../storage/jsonExport";
import { saveRecords, updateRecord } from "../../storage/writePath";
import { createTestDatabase, TEST_USER } from "../../test/database";
import { createProjectWithTasks } from "../../test/factories";

const MEDIA_ID = "0b1c2d3e-4f50-4a61-8b72-9c8d7e6f5a40";
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function readExport() {
  const chunks = [];
  await writeJsonExport({
    database,
    apiUrl: "https://api.example.com",
    appendChunk: (chunk) => chunks.push(chunk),
  });
  return JSON.parse(chunks.join(""));
}

async function createLinkedNotes() {
  const target = await database.saveRecord("notes", { title: "Soil" });
  const source = await database.saveRecord("notes", {
    title: "Beds",
    blocks: [{ type: "paragraph", text: "See [[Soil]]" }],
    links: [{ toNoteId: target.id, title: "Soil" }],
  });
  return { source, target };
}

test("the export of an empty account has every key", async () => {
  expect(Object.keys(await readExport())).toEqual([
    "version",
    "exportedAt",
    "user",
    ...COLLECTION_NAMES,
    "noteLinks",
    "media",
  ]);
});

test("a project has its exact title, the common fields, its score and its stage", async () => {
  await createProjectWithTasks(database, { title: 'Beds, "north" 🌱', doneCount: 10 });

  expect((await readExport()).projects).toMatchObject([
    {
      title: 'Beds, "north" 🌱',
      userId: TEST_USER.id,
      deleted: false,
      syncState: "pending",
      growthScore: 100,
      stage: "sapling",
    },
  ]);
});

test.each([250, 501])("%i tasks are each exported once", async (taskCount) => {
  const drafts = Array.from({ length: taskCount }, () => ({ title: "Dig" }));
  const tasks = await database.runWrite(saveRecords, "tasks", drafts);

  expect((await readExport()).tasks.map(({ id }) => id)).toEqual(tasks.map(({ id }) => id).sort());
});

test("noteLinks lists the links between notes", async () => {
  const { source, target } = await createLinkedNotes();

  expect((await readExport()).noteLinks).toMatchObject([
    { fromNoteId: source.id, toNoteId: target.id },
  ]);
});

test("a link reads as the current title of its target", async () => {
  const { source, target } = await createLinkedNotes();
  await database.runWrite(updateRecord, "notes", target.id, { title: "Loam" });

  const { notes } = await readExport();

  expect(notes.find(({ id }) => id === source.id).blocks[0].text).toBe("See [[Loam]]");
});

test("media is listed by path and URL", async () => {
  const mediaPath = `media/${MEDIA_ID}.jpg`;
  await database.saveRecord("captures", { kind: "image", mediaPath });

  expect((await readExport()).media).toEqual([
    { mediaPath, mediaRemoteUrl: `https://api.example.com/media/${MEDIA_ID}` },
  ]);
});

test.each([250, 501])(
  "%i files that two captures share are each listed once",
  async (fileCount) => {
    const mediaPaths = Array.from({ length: fileCount }, () => `media/${randomUUID()}.jpg`).sort();
    const drafts = mediaPaths.map((mediaPath) => ({ kind: "image", mediaPath }));
    await database.runWrite(saveRecords, "captures", [...drafts, ...drafts]);

    expect((await readExport()).media.map(({ mediaPath }) => mediaPath)).toEqual(mediaPaths);
  },
);

test("the user has no key reference and no device id", async () => {
  expect((await readExport()).user).toEqual({ ...TEST_USER, aiProvider: "none", lastSyncAt: null });
});
