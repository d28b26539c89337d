import { convertCapture } from "../../storage/captureConversion";
import {
  createCapture,
  findCapture,
  findFirstOpenCapture,
  findSourceCapture,
  listCapturePage,
  reopenCapture,
} from "../../storage/captures";
import { deleteTask } from "../../storage/tasks";
import { createTestDatabase } from "../../test/database";

const MEDIA_PATH = "media/3f0c8a52-6f0a-4d0c-9d7e-2b1c4a7e9f33.jpg";
const LONG_TEXT = "word ".repeat(100).trim();
const LINK_FIELDS = { kind: "link", url: "https://example.org", text: "Seeds" };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function addCapture(fields) {
  return database.runWrite(createCapture, { kind: "text", text: "Buy twine", ...fields });
}

function runConversion(capture, values) {
  return database.runWrite(convertCapture, {
    id: capture.id,
    values: { targetType: "task", title: "Buy twine", ...values },
    timeZone: "Europe/Berlin",
  });
}

test.each([
  [{ text: " \n " }, "Type something first."],
  [{ kind: "link", url: "not a link" }, "That doesn't look like a link."],
  [{ kind: "audio", mediaPath: MEDIA_PATH, durationSec: 0 }, "Nothing was recorded."],
])("refuses the empty capture %j", async (fields, userMessage) => {
  await expect(addCapture(fields)).rejects.toMatchObject({ userMessage });
});

test("lists the newest capture first, also within one millisecond", async () => {
  for (const text of ["First", "Second", "Third"]) await addCapture({ text });

  const page = await database.runRead(listCapturePage, { status: "open", limit: 2 });

  expect(page).toMatchObject({ openCount: 3, captures: [{ text: "Third" }, { text: "Second" }] });
});

test("finds the first open capture in the given order", async () => {
  const captures = [await addCapture(), await addCapture(), await addCapture()].reverse();
  await runConversion(captures[0]);

  const ids = captures.map((capture) => capture.id);

  expect(await database.runRead(findFirstOpenCapture, ids)).toEqual(captures[1]);
});

describe("converting a capture", () => {
  test.each(["note", "task", "project"])(
    "makes it the source of the new %s",
    async (targetType) => {
      const capture = await addCapture();

      const target = await runConversion(capture, { targetType });

      expect(await database.runRead(findSourceCapture, target.id)).toMatchObject({
        id: capture.id,
        status: "sorted",
        sortedToType: targetType,
      });
    },
  );

  test.each([
    ["task", { description: LONG_TEXT }],
    ["project", { strategy: LONG_TEXT }],
    ["note", { blocks: [{ type: "paragraph", text: LONG_TEXT }] }],
  ])("keeps a long text whole in a %s", async (targetType, expectedFields) => {
    const capture = await addCapture({ text: LONG_TEXT });

    expect(await runConversion(capture, { targetType })).toMatchObject(expectedFields);
  });

  test("adds no description when the title and the due date say everything", async () => {
    const capture = await addCapture({ text: "Buy twine tomorrow 9am" });

    const task = await runConversion(capture, { dueDate: "2027-01-05", dueTime: "09:00" });

    expect(task).toMatchObject({ description: "", dueAt: "2027-01-05T08:00:00.000Z" });
  });

  test("keeps a link in a task's description", async () => {
    const task = await runConversion(await addCapture(LINK_FIELDS), { title: "Seeds" });

    expect(task.description).toBe("https://example.org");
  });

  test("makes a link a resource of the new project", async () => {
    const project = await runConversion(await addCapture(LINK_FIELDS), { targetType: "project" });

    expect(await database.listRecords("resources")).toMatchObject([
      { projectId: project.id, kind: "link", url: "https://example.org", label: "Seeds" },
    ]);
  });

  test("makes a photo and its caption the blocks of the new note", async () => {
    const capture = await addCapture({ kind: "image", mediaPath: MEDIA_PATH, text: "The ridge" });

    const note = await runConversion(capture, { targetType: "note" });

    expect(note.blocks).toMatchObject([
      { type: "image", mediaPath: MEDIA_PATH },
      { type: "paragraph", text: "The ridge" },
    ]);
  });

  test("into a note does not repeat the title as the first block", async () => {
    const capture = await addCapture({ text: "Lighting\nWarm bulbs" });

    const note = await runConversion(capture, { targetType: "note", title: "Lighting" });

    expect(note.blocks).toMatchObject([{ text: "Warm bulbs" }]);
  });

  test("twice at once creates one target", async () => {
    const capture = await addCapture();

    await Promise.allSettled([runConversion(capture), runConversion(capture)]);

    expect(await database.listRecords("tasks")).toHaveLength(1);
  });

  test("into a harvested project leaves it open", async () => {
    const capture = await addCapture();
    const harvestedAt = "2027-01-01T00:00:00.000Z";
    const project = await database.saveRecord("projects", { title: "Garden", harvestedAt });

    await expect(runConversion(capture, { projectId: project.id })).rejects.toThrow("harvested");

    expect(await database.findRecord("captures", capture.id)).toEqual(capture);
  });
});

test("a capture whose target was deleted has no target title", async () => {
  const capture = await addCapture();
  const task = await runConversion(capture);

  await database.runWrite(deleteTask, task.id);

  expect(await database.runRead(findCapture, capture.id)).toMatchObject({ targetTitle: null });
});

test("reopening a capture keeps its target", async () => {
  const capture = await addCapture();
  const task = await runConversion(capture);

  await database.runWrite(reopenCapture, capture.id);

  expect(await database.listRecords("tasks")).toEqual([task]);
});
