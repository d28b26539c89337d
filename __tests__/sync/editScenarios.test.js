import { saveEditedFields } from "../../storage/editorWrites";
import { setHabitLog } from "../../storage/habitLogs";
import { countPendingChanges } from "../../storage/pendingChanges";
import { applyPulledPage } from "../../storage/remoteChanges";
import { revertChanges } from "../../storage/undo";
import { deleteRecord, updateRecord } from "../../storage/writePath";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

const FUTURE = "2050-01-01T00:00:00.000Z";
const TEN_O_CLOCK = "2027-01-04T10:00:00.000Z";
const ELEVEN_O_CLOCK = "2027-01-04T11:00:00.000Z";
const NOON = "2027-01-04T12:00:00.000Z";
const NOTHING_PENDING = { pendingCount: 0, rejectedCount: 0 };
let deviceA;
let deviceB;
let deviceC;

beforeEach(async () => {
  [deviceA, deviceB, deviceC] = await createSyncDevices(3);
});

function buildBlocks(text) {
  return [{ id: "1", type: "paragraph", text, checked: false, mediaPath: null }];
}

async function createSyncedNote(updatedAt = "2027-01-04T09:00:00.000Z") {
  deviceA.setNow(updatedAt);
  const note = await deviceA.saveRecord("notes", { title: "Soil", blocks: buildBlocks("First") });
  deviceA.setNow(TEN_O_CLOCK);
  await syncInOrder(deviceA, deviceB, deviceC);
  return note;
}

function editNote(device, note, text) {
  return device.runWrite(updateRecord, "notes", note.id, { blocks: buildBlocks(text) });
}

async function listNoteTexts(device) {
  return (await device.listRecords("notes")).map((note) => note.blocks[0].text);
}

async function listCopyTexts(device) {
  return (await device.listRecords("conflictCopies")).map((copy) => copy.record.blocks[0].text);
}

/** Runs `callback` after the server has stored the next push, and before the device has the response. */
function runDuringNextPush({ apiClient }, callback) {
  const { pushChanges } = apiClient;
  jest.spyOn(apiClient, "pushChanges").mockImplementationOnce(async (body) => {
    const response = await pushChanges(body);
    await callback();
    return response;
  });
}

test("a device whose clock says 2050 receives later edits", async () => {
  const note = await createSyncedNote();
  deviceA.setNow(FUTURE);
  await editNote(deviceA, note, "From A");
  await syncInOrder(deviceA, deviceB);

  await editNote(deviceB, note, "From B");
  const task = await deviceB.saveRecord("tasks", { title: "Dig" });
  await syncInOrder(deviceB, deviceA);

  expect(await listNoteTexts(deviceA)).toEqual(["From B"]);
  expect(await deviceA.listRecords("tasks")).toEqual([task]);
});

test("an offline edit after a delete restores the note on both devices", async () => {
  const note = await createSyncedNote();
  await deviceB.runWrite(deleteRecord, "notes", note.id);
  await deviceB.syncChanges();

  deviceA.setNow(ELEVEN_O_CLOCK);
  await editNote(deviceA, note, "From A");
  await syncInOrder(deviceA, deviceB);

  expect(await listNoteTexts(deviceA)).toEqual(["From A"]);
  expect(await listNoteTexts(deviceB)).toEqual(["From A"]);
});

test("an empty pull deletes nothing", async () => {
  for (const title of ["Soil", "Seeds", "Tools"]) await deviceA.saveRecord("notes", { title });
  await deviceA.syncChanges();
  jest
    .spyOn(deviceA.apiClient, "pullChanges")
    .mockResolvedValue({ lastSyncAt: "", hasMore: false });

  await deviceA.syncChanges();

  expect(await deviceA.listRecords("notes")).toHaveLength(3);
});

test("a pulled older version does not restore a deleted capture", async () => {
  const capture = await deviceA.saveRecord("captures", { kind: "text", text: "Twine" });
  await deviceA.syncChanges();
  const olderPage = await deviceA.apiClient.pullChanges(null);
  await deviceA.runWrite(deleteRecord, "captures", capture.id);
  await deviceA.syncChanges();

  await deviceA.runWrite(applyPulledPage, olderPage);

  expect(await deviceA.listRecords("captures")).toEqual([]);
  expect(await deviceA.read(countPendingChanges)).toEqual(NOTHING_PENDING);
});

test.each([
  ["arrives", false],
  ["is lost", true],
])(
  "a rename during a push whose response %s leaves one task and no copy",
  async (_name, isLost) => {
    const task = await deviceA.saveRecord("tasks", { title: "Dig" });
    runDuringNextPush(deviceA, async () => {
      await deviceA.runWrite(updateRecord, "tasks", task.id, { title: "Dig bed" });
      if (isLost) throw new Error("The response was lost");
    });

    await Promise.allSettled([deviceA.pushChanges()]);
    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.listRecords("tasks")).toMatchObject([{ title: "Dig bed" }]);
    expect(await deviceB.listRecords("conflictCopies")).toEqual([]);
  },
);

test("a pull that is interrupted before its commit is repeated", async () => {
  const note = await createSyncedNote();
  await editNote(deviceB, note, "From B");
  await deviceB.syncChanges();
  const page = await deviceA.apiClient.pullChanges(null);
  const interruptedPull = deviceA.write(async (transaction) => {
    await applyPulledPage(transaction, page);
    throw new Error("The process was killed");
  });
  await expect(interruptedPull).rejects.toThrow("killed");

  await deviceA.syncChanges();

  expect(await listNoteTexts(deviceA)).toEqual(["From B"]);
});

test("two devices that check one habit on one date leave one log", async () => {
  const habit = await deviceA.saveRecord("habits", { name: "Read", weekdays: [1] });
  await syncInOrder(deviceA, deviceB);

  for (const device of [deviceA, deviceB]) {
    await device.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-11", done: true });
  }
  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await deviceB.listRecords("habitLogs")).toMatchObject([{ done: true }]);
  expect(await deviceB.read(countPendingChanges)).toEqual(NOTHING_PENDING);
});

test.each(["delete", "edit"])(
  "a future note stays deleted, and its edit is a copy, when the %s syncs first",
  async (firstChange) => {
    const note = await createSyncedNote(FUTURE);
    await deviceA.runWrite(deleteRecord, "notes", note.id);
    await editNote(deviceB, note, "From B");

    await syncInOrder(firstChange === "delete" ? deviceA : deviceB, deviceA, deviceB);

    expect(await listNoteTexts(deviceB)).toEqual([]);
    expect(await listCopyTexts(deviceB)).toEqual(["From B"]);
  },
);

test("three edits of a future note leave two copies", async () => {
  const note = await createSyncedNote(FUTURE);
  await editNote(deviceA, note, "From A");
  await editNote(deviceB, note, "From B");
  await editNote(deviceC, note, "From C");

  await syncInOrder(deviceA, deviceB, deviceC);

  expect((await listCopyTexts(deviceC)).sort()).toEqual(["From B", "From C"]);
});

test.each([
  ["later", ELEVEN_O_CLOCK],
  ["simultaneous", TEN_O_CLOCK],
])(
  "an edit during a losing push keeps the other device's %s text as a copy",
  async (_name, editTime) => {
    const note = await createSyncedNote();
    await editNote(deviceA, note, "From A");
    deviceB.setNow(editTime);
    await editNote(deviceB, note, "From B");
    await deviceB.syncChanges();
    deviceA.setNow(NOON);
    runDuringNextPush(deviceA, () => editNote(deviceA, note, "From A again"));

    await syncInOrder(deviceA, deviceA);

    expect(await listNoteTexts(deviceA)).toEqual(["From A again"]);
    expect(await listCopyTexts(deviceA)).toContain("From B");
  },
);

test("an undo in the same millisecond as a synced delete restores the note everywhere", async () => {
  const note = await createSyncedNote();
  await deviceA.runWrite(deleteRecord, "notes", note.id);
  await syncInOrder(deviceA, deviceB);

  await deviceA.runWrite(revertChanges, [{ collection: "notes", before: note, after: null }]);
  await syncInOrder(deviceA, deviceB);

  expect(await listNoteTexts(deviceB)).toEqual(["First"]);
});

test("an autosave over pulled text keeps that text as a copy", async () => {
  const note = await createSyncedNote();
  await editNote(deviceB, note, "From B");
  await syncInOrder(deviceB, deviceA);

  await deviceA.runWrite(saveEditedFields, "notes", {
    id: note.id,
    values: { blocks: buildBlocks("From A") },
    loadedValues: note,
  });
  await syncInOrder(deviceA, deviceB);

  expect(await listCopyTexts(deviceB)).toEqual(["From B"]);
});
