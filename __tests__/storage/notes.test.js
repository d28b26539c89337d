import { buildBlocksFromText } from "../../domain/notes/blocks";
import { listCategories, listProjectNotes } from "../../storage/noteLists";
import { deleteNote, renameCategory } from "../../storage/notes";
import { attachNote, detachNote } from "../../storage/resources";
import { createTestDatabase } from "../../test/database";
import { createTestNote, editTestNote } from "../../test/noteFactories";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  ["[[soil]]", "soil 2"],
  [" \n", "Untitled"],
  ["a|b", "a b"],
])("beside Soil, a note created as %j is titled %j", async (title, expectedTitle) => {
  await createTestNote(database, "Soil");

  const note = await createTestNote(database, title);

  expect(note.title).toBe(expectedTitle);
});

test.each([
  [" SOIL ", "Another note already has this title."],
  ["a|b", "A title can't hold [[, ]] or |."],
  ["", "Give the note a title."],
  ["a".repeat(162), "12 characters over"],
])("the title %j is refused while the body saves", async (title, expectedError) => {
  await createTestNote(database, "Soil");
  const note = await createTestNote(database, "Kale");

  const result = await editTestNote(database, note, { title, blocks: buildBlocksFromText("Sow") });

  expect(result).toMatchObject({
    titleError: expectedError,
    note: { title: "Kale", blocks: [{ text: "Sow" }] },
  });
});

test("renaming a category to an existing one merges them", async () => {
  await createTestNote(database, "Soil", "", { category: "Garden" });
  await createTestNote(database, "Kale", "", { category: "Plants" });

  await database.runWrite(renameCategory, { category: "Plants", name: "Garden" });

  expect(await database.runRead(listCategories)).toEqual([{ name: "Garden", noteCount: 2 }]);
});

describe("a note attached to a project", () => {
  let projectId, note;

  beforeEach(async () => {
    ({ id: projectId } = await database.saveRecord("projects", { title: "Garden" }));
    note = await createTestNote(database, "Soil");
    await database.runWrite(attachNote, { projectId, noteId: note.id });
  });

  test("is a Resource, and is itself unchanged", async () => {
    expect(await database.listRecords("resources")).toMatchObject([
      { kind: "note", projectId, noteId: note.id },
    ]);
    expect(await database.findRecord("notes", note.id)).toEqual(note);
  });

  test("is listed with the project's own notes", async () => {
    await createTestNote(database, "Kale", "", { projectId });

    const notes = await database.runRead(listProjectNotes, projectId);

    expect(notes.map(({ title }) => title)).toEqual(["Kale", "Soil"]);
  });

  test("leaves the project when it is detached", async () => {
    await database.runWrite(detachNote, { projectId, noteId: note.id });

    expect(await database.runRead(listProjectNotes, projectId)).toEqual([]);
  });

  test("takes its Resource with it when it is deleted", async () => {
    await database.runWrite(deleteNote, note.id);

    expect(await database.listRecords("resources")).toEqual([]);
  });
});
