import { saveEditedFields } from "../../storage/editorWrites";
import { countPendingChanges } from "../../storage/pendingChanges";
import { revertChanges } from "../../storage/undo";
import { deleteRecord, saveRecord, updateRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

let database;
let task;

beforeEach(async () => {
  database = await createTestDatabase({ now: "2027-01-04T10:00:00.000Z" });
  task = await database.saveRecord("tasks", { title: "Dig" });
});

test("a new record is one pending change", async () => {
  expect(await database.read(countPendingChanges)).toEqual({ pendingCount: 1, rejectedCount: 0 });
});

test("an edit is stamped after the previous version when the clock is behind", async () => {
  database.setNow("2020-01-01T00:00:00.000Z");

  const edited = await database.runWrite(updateRecord, "tasks", task.id, { title: "Dig bed" });

  expect(edited.updatedAt).toBe("2027-01-04T10:00:00.001Z");
});

test("an update to equal values writes nothing", async () => {
  const result = await database.runWrite(updateRecord, "tasks", task.id, { title: "Dig" });

  expect(result.updatedAt).toBe("2027-01-04T10:00:00.000Z");
});

test.each(["007", "true", "null", '{"a": 1}', "'); DROP TABLE tasks; --", "🌱".repeat(200)])(
  "the title %s is stored exactly",
  async (title) => {
    await database.runWrite(updateRecord, "tasks", task.id, { title });

    expect((await database.findRecord("tasks", task.id)).title).toBe(title);
  },
);

test("NUL and a lone surrogate become replacement characters", async () => {
  const saved = await database.saveRecord("tasks", { title: "a\0b\ud800" });

  expect(saved.title).toBe("a\ufffdb\ufffd");
});

test("a record over 1 MB is refused", async () => {
  const write = database.saveRecord("tasks", { title: "Dig", description: "é".repeat(500_001) });

  await expect(write).rejects.toThrow("must be at most 1000000 bytes");
});

describe("an editor's save", () => {
  function saveTitle() {
    const edit = {
      id: task.id,
      values: { title: "Typed", description: "" },
      loadedValues: { title: "Dig", description: "" },
    };
    return database.runWrite(saveEditedFields, "tasks", edit);
  }

  test("keeps a value that changed under it as a conflict copy", async () => {
    await database.runWrite(updateRecord, "tasks", task.id, { title: "Pulled" });

    await saveTitle();

    expect(await database.listRecords("conflictCopies")).toMatchObject([
      { record: { title: "Pulled" } },
    ]);
  });

  test("does not write a field that it did not edit", async () => {
    await database.runWrite(updateRecord, "tasks", task.id, { description: "Pulled" });

    expect(await saveTitle()).toMatchObject({ title: "Typed", description: "Pulled" });
  });
});

describe("undo", () => {
  test("restores a deleted record", async () => {
    const changes = await database.recordChanges(deleteRecord, "tasks", task.id);

    await database.runWrite(revertChanges, changes);

    expect(await database.findRecord("tasks", task.id)).toEqual({
      ...task,
      updatedAt: "2027-01-04T10:00:00.002Z",
    });
  });

  test("deletes a created record", async () => {
    const changes = await database.recordChanges(saveRecord, "tasks", { title: "Sow" });

    await database.runWrite(revertChanges, changes);

    expect(await database.listRecords("tasks")).toEqual([task]);
  });

  test("keeps a later edit of another field", async () => {
    const changes = await database.recordChanges(updateRecord, "tasks", task.id, { order: 5 });
    await database.runWrite(updateRecord, "tasks", task.id, { title: "Dig bed" });

    await database.runWrite(revertChanges, changes);

    expect(await database.findRecord("tasks", task.id)).toMatchObject({
      order: 0,
      title: "Dig bed",
    });
  });
});
