import { randomUUID } from "node:crypto";

import { MAX_RECORD_BYTES } from "../../constants/limits";
import { taskSchema } from "../../domain/recordSchemas";
import { saveConflictCopy } from "../../storage/editorWrites";
import { listRejectedItems } from "../../storage/unsyncedItems";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

const NOW = "2027-01-04T10:00:00.000Z";

function buildNestedObject(depth) {
  return depth === 0 ? 1 : { key: buildNestedObject(depth - 1) };
}

function buildTaskOfSize(byteCount) {
  const task = taskSchema.parse({ title: "Dig" });
  return { ...task, description: "x".repeat(byteCount - JSON.stringify(task).length) };
}

test.each([
  [
    "a reflection of 2,000 emoji",
    true,
    "projects",
    { title: "A", harvestReflection: "🌱".repeat(2000) },
  ],
  [
    "a reflection of 2,001 letters",
    false,
    "projects",
    { title: "A", harvestReflection: "a".repeat(2001) },
  ],
  ["an instant in the year 1000", true, "tasks", { title: "A", dueAt: "1000-01-01T00:00:00.000Z" }],
  ["an instant in the year 999", false, "tasks", { title: "A", dueAt: "0999-12-31T23:59:59.999Z" }],
  ["the last instant", true, "tasks", { title: "A", dueAt: "9999-12-31T00:00:00.000Z" }],
  ["an instant after the last", false, "tasks", { title: "A", dueAt: "9999-12-31T00:00:00.001Z" }],
  ["a date in the year 0", false, "tasks", { title: "A", dueDate: "0000-01-01" }],
  ["the smallest order", true, "tasks", { title: "A", order: -(2 ** 31) }],
  ["an order that overflows", false, "tasks", { title: "A", order: 2 ** 31 }],
  ["an audio level of NaN", false, "captures", { kind: "audio", audioLevels: [NaN] }],
  ["JSON of depth 32", true, "coachAdvice", { text: "A", basis: buildNestedObject(32) }],
  ["JSON of depth 33", false, "coachAdvice", { text: "A", basis: buildNestedObject(33) }],
  ["NUL in JSON", false, "coachAdvice", { text: "A", basis: { key: "\0" } }],
  [
    "a copy of an unknown collection",
    false,
    "conflictCopies",
    { collection: "widgets", recordId: randomUUID(), record: {} },
  ],
  ["the largest record", true, "tasks", buildTaskOfSize(MAX_RECORD_BYTES)],
  ["a record that is one byte larger", false, "tasks", buildTaskOfSize(MAX_RECORD_BYTES + 1)],
])(
  "the app and the server agree on %s (valid: %s)",
  async (_name, isValid, collection, content) => {
    const [device] = await createSyncDevices(1);
    const record = { id: randomUUID(), createdAt: NOW, updatedAt: NOW, ...content };

    const [save] = await Promise.allSettled([device.saveRecord(collection, record)]);
    const { rejectedRecords } = await device.apiClient.pushChanges({
      deviceId: "test",
      records: { [collection]: [record] },
    });

    expect({ app: save.status === "fulfilled", server: rejectedRecords.length === 0 }).toEqual({
      app: isValid,
      server: isValid,
    });
  },
);

test("a conflict copy of the largest record syncs", async () => {
  const [deviceA, deviceB] = await createSyncDevices(2);
  const task = await deviceA.saveRecord("tasks", buildTaskOfSize(MAX_RECORD_BYTES));
  await deviceA.runWrite(saveConflictCopy, "tasks", task);

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRecords("conflictCopies")).toHaveLength(1);
});

test("a record that makes a push too large is listed, and holds back no other", async () => {
  const [deviceA, deviceB] = await createSyncDevices(2);
  await deviceA.saveRecord("tasks", buildTaskOfSize(5000));
  await deviceA.saveRecord("tasks", { title: "Sow" });
  const { pushChanges } = deviceA.apiClient;
  deviceA.apiClient.pushChanges = (body) =>
    JSON.stringify(body).length > 5000
      ? Promise.reject({ response: { status: 413 } })
      : pushChanges(body);

  await syncInOrder(deviceA, deviceB);

  expect(await deviceB.listRecords("tasks")).toMatchObject([{ title: "Sow" }]);
  expect(await deviceA.read(listRejectedItems)).toMatchObject([
    { title: "Dig", reason: "It is too large to sync." },
  ]);
});
