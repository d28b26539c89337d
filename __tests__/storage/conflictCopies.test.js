import { randomUUID } from "node:crypto";

import { listDifferences } from "../../domain/conflicts/versionDifferences";
import { COLLECTION_NAMES } from "../../domain/recordSchemas";
import { findConflicts, restoreConflictCopy } from "../../storage/conflictCopies";
import { saveConflictCopy } from "../../storage/editorWrites";
import { deleteRecord, getRecordContent, updateRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const NOW = "2027-01-04T10:00:00.000Z";
const ID = randomUUID();
const CONTEXT = {
  today: "2027-01-04",
  timeZone: "UTC",
  uses24HourClock: true,
  referenceTitles: {},
};
/** The fields of a first version, and the changes of a second. */
const VERSIONS = {
  projects: [{ title: "Garden" }, { w5h1: { why: "Tomatoes" } }],
  resources: [{ projectId: ID, kind: "link", url: "https://example.org" }, { label: "Guide" }],
  branches: [{ projectId: ID, name: "Beds" }, { name: "Pots" }],
  tasks: [{ title: "Dig" }, { dueDate: "2027-01-05" }],
  captures: [{ kind: "text", text: "Twine" }, { text: "Wire" }],
  notes: [{ title: "Soil" }, { blocks: [{ type: "checklist", text: "Test it" }] }],
  habits: [{ name: "Read", weekdays: [1] }, { weekdays: [1, 3] }],
  habitLogs: [{ habitId: ID, date: "2027-01-04" }, { done: true }],
  reminders: [{ text: "Water", fireAt: NOW }, { repeat: "daily" }],
  calendarBlocks: [
    { title: "Write", start: NOW, end: "2027-01-04T11:00:00.000Z" },
    { repeatWeekly: true },
  ],
  focusSessions: [{ projectId: ID, plannedMin: 25, startedAt: NOW }, { plannedMin: 50 }],
  coachAdvice: [{ text: "Rest" }, { text: "Sort" }],
};
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function createConflict(collection, [fields, changes] = VERSIONS[collection]) {
  const older = await database.saveRecord(collection, fields);
  const copy = await database.runWrite(saveConflictCopy, collection, older);
  const newer = await database.runWrite(updateRecord, collection, older.id, changes);
  return { older, newer, copy };
}

describe.each(COLLECTION_NAMES.filter((name) => name !== "conflictCopies"))(
  "in %s",
  (collection) => {
    test("restoring a copy swaps it with the current version", async () => {
      const { older, newer, copy } = await createConflict(collection);

      await database.runWrite(restoreConflictCopy, copy.id);

      const [{ current, copies }] = await database.runRead(findConflicts, [older.id]);
      expect(getRecordContent(current)).toEqual(getRecordContent(older));
      expect(copies.map(({ record }) => record)).toEqual([newer]);
    });

    test("the comparison shows the one changed field", async () => {
      const { older, newer } = await createConflict(collection);

      expect(listDifferences(newer, older, CONTEXT)).toHaveLength(1);
    });
  },
);

test("restoring the copy of a deleted record recreates it", async () => {
  const { older, copy } = await createConflict("tasks");
  await database.runWrite(deleteRecord, "tasks", older.id);

  await database.runWrite(restoreConflictCopy, copy.id);

  expect(await database.listRecords("tasks")).toMatchObject([{ id: older.id, title: "Dig" }]);
});

test("a task of a harvested project cannot be restored", async () => {
  const project = await database.saveRecord("projects", { title: "Garden", harvestedAt: NOW });
  const { copy } = await createConflict("tasks", [
    { title: "Dig", projectId: project.id },
    { done: true },
  ]);

  await expect(database.runWrite(restoreConflictCopy, copy.id)).rejects.toThrow("read-only");
});

test("a copy that holds an invalid record is listed without it", async () => {
  await database.saveRecord("conflictCopies", {
    collection: "tasks",
    recordId: ID,
    record: { title: 7 },
  });

  expect(await database.runRead(findConflicts, [ID])).toMatchObject([
    { title: "Leaf", copies: [{ record: null }] },
  ]);
});

test("the comparison of a long text shows the changed line and its neighbors", () => {
  const [{ lines }] = listDifferences(
    { text: "a\nb\nc\nX\ne\nf" },
    { text: "a\nb\nc\nd\ne\nf" },
    CONTEXT,
  );

  expect(lines.map((line) => line.text)).toEqual(["…", "c", "X", "e", "…"]);
});
