import { listNotePage } from "../../storage/noteLists";
import {
  createTestNote,
  editTestNote,
  listBacklinkTitles,
  readNoteText,
} from "../../test/noteFactories";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

let deviceA, deviceB, soil;

beforeEach(async () => {
  [deviceA, deviceB] = await createSyncDevices(2);
  soil = await createTestNote(deviceA, "Soil", "Add grit");
});

async function listNotes(device, searchText) {
  return (await device.runRead(listNotePage, { searchText, limit: 10 })).notes;
}

test("a link that B adds offline to the old title follows A's rename", async () => {
  await syncInOrder(deviceA, deviceB);
  await editTestNote(deviceA, soil, { title: "Loam" });
  const beds = await createTestNote(deviceB, "Beds", "[[Soil]]");

  await syncInOrder(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(await readNoteText(device, beds)).toBe("[[Loam]]");
    expect(await listBacklinkTitles(device, soil)).toEqual(["Beds"]);
  }
});

test("a pulled note is searchable", async () => {
  await syncInOrder(deviceA, deviceB);

  expect(await listNotes(deviceB, "grit")).toMatchObject([{ title: "Soil" }]);
});

describe("one title created on two devices", () => {
  beforeEach(async () => {
    await createTestNote(deviceB, "soil");
    await syncInOrder(deviceA, deviceB);
  });

  test("keeps both notes, marked as duplicates", async () => {
    const notes = await listNotes(deviceB);

    expect(notes.map((note) => note.hasDuplicateTitle)).toEqual([true, true]);
  });

  test("is no longer marked after one rename", async () => {
    await editTestNote(deviceB, soil, { title: "Loam" });

    const notes = await listNotes(deviceB);

    expect(notes.map((note) => note.hasDuplicateTitle)).toEqual([false, false]);
  });
});
