import { buildBlocksFromText } from "../../domain/notes/blocks";
import { joinSpanText } from "../../domain/textSpans";
import { findNoteDetail, listBacklinks } from "../../storage/noteDetail";
import { listNotePage } from "../../storage/noteLists";
import { deleteNote } from "../../storage/notes";
import { createTestDatabase } from "../../test/database";
import {
  createTestNote,
  editTestNote,
  listBacklinkTitles,
  readNoteText,
} from "../../test/noteFactories";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  ["compost", "Compost", "[[compost]]", "[[Compost]]"],
  ["Soil", "Loam", "[[Soil|the mix]] [[Soil test]]", "[[Loam|the mix]] [[Soil test]]"],
  ["Soil", "Loam", "![[Soil#Mix\\|x]] `[[Soil]]`", "![[Loam#Mix\\|x]] `[[Soil]]`"],
  ["Bed#2", "North bed", "[[Bed#2]]", "[[North bed]]"],
])("after renaming %j to %j, %j reads %j", async (title, newTitle, text, expectedText) => {
  const target = await createTestNote(database, title);
  const source = await createTestNote(database, "Beds", text);

  await editTestNote(database, target, { title: newTitle });

  expect(await readNoteText(database, source)).toBe(expectedText);
});

test("a link finds a title in another Unicode form", async () => {
  const target = await createTestNote(database, "Caf\u00e9");
  await createTestNote(database, "Trip", "[[Cafe\u0301]] and [[caf\u00e9]]");

  expect(await listBacklinkTitles(database, target)).toEqual(["Trip"]);
});

test("a note stored without links still gives backlinks", async () => {
  const target = await createTestNote(database, "Soil");
  await database.saveRecord("notes", { title: "Beds", blocks: buildBlocksFromText("[[Soil]]") });

  expect(await listBacklinkTitles(database, target)).toEqual(["Beds"]);
});

test("a link written before its note existed survives renames and edits of that note", async () => {
  const source = await createTestNote(database, "Beds", "[[Kale]]");
  const target = await createTestNote(database, "Kale");

  await editTestNote(database, target, { title: "Greens" });
  await editTestNote(database, target, { title: "Cabbages", blocks: buildBlocksFromText("Sow") });

  expect(await readNoteText(database, source)).toBe("[[Cabbages]]");
  expect(await listBacklinkTitles(database, target)).toEqual(["Beds"]);
});

describe("a bound link", () => {
  let target, source;

  beforeEach(async () => {
    target = await createTestNote(database, "Soil");
    source = await createTestNote(database, "Beds", "Dig. Add **good** [[Soil]] now. Water.");
  });

  test("is not written when its target is renamed", async () => {
    await editTestNote(database, target, { title: "Loam" });

    expect(await database.findRecord("notes", source.id)).toEqual(source);
  });

  test("reads as the current title in the excerpt", async () => {
    await editTestNote(database, target, { title: "Loam" });

    const { notes } = await database.runRead(listNotePage, { limit: 10 });

    expect(joinSpanText(notes[1].excerptSpans)).toBe("Dig. Add good Loam now. Water.");
  });

  test("stays with its note when another note takes the old title", async () => {
    await editTestNote(database, target, { title: "Loam" });

    const otherNote = await createTestNote(database, "Soil");

    expect(await listBacklinkTitles(database, target)).toEqual(["Beds"]);
    expect(await listBacklinkTitles(database, otherNote)).toEqual([]);
  });

  test("shows as a backlink with its sentence", async () => {
    const { backlinks } = await database.runRead(listBacklinks, { noteId: target.id, limit: 10 });

    expect(joinSpanText(backlinks[0].sentenceSpans)).toBe("Add good Soil now.");
  });

  test("breaks when its note is deleted", async () => {
    await database.runWrite(deleteNote, target.id);

    const { links } = await database.runRead(findNoteDetail, source.id);

    expect(links).toEqual([{ toNoteId: null, title: "Soil" }]);
  });

  test("is repaired when a deleted note is created again", async () => {
    await database.runWrite(deleteNote, target.id);

    const newTarget = await createTestNote(database, "soil");

    expect(await listBacklinkTitles(database, newTarget)).toEqual(["Beds"]);
  });
});
