import { createBlock } from "../../domain/notes/blocks";
import { storeRecords } from "../../storage/recordTables";
import { createTestDatabase } from "../../test/database";

const ID = "0c9f3a52-7d1e-4b6a-8f20-5e4d3c2b1a09";
const TIME = "2027-01-04T10:00:00.000Z";
const TEXT_BLOCK = createBlock({ text: "Kale likes [[Soil]]" });
const IMAGE_BLOCK = createBlock({ type: "image", mediaPath: `media/${ID}.jpg` });
const NOTE = {
  id: ID,
  createdAt: TIME,
  updatedAt: TIME,
  title: "Beds",
  category: "Garden",
  projectId: null,
  blocks: [TEXT_BLOCK, IMAGE_BLOCK],
  links: [],
};
const TOKEN_TABLES = { noteTokens: "notesSearch", titleTokens: "noteTitlesSearch" };
const TABLES = ["notes", "noteSummaries", "noteLinks", "mediaReferences"];

/** Stores each of `versions` in a new database, and returns the rows of its tables by name. */
async function storeNoteVersions(versions) {
  const database = await createTestDatabase();
  for (const version of versions) await database.runWrite(storeRecords, "notes", [version]);

  return database.write(async ({ runStatement, selectRows }) => {
    for (const [name, searchTable] of Object.entries(TOKEN_TABLES)) {
      await runStatement(`CREATE VIRTUAL TABLE ${name} USING fts5vocab(${searchTable}, instance)`);
    }
    const rowsByTable = {};
    for (const name of [...TABLES, ...Object.keys(TOKEN_TABLES)]) {
      rowsByTable[name] = await selectRows(`SELECT * FROM ${name}`);
    }
    return rowsByTable;
  });
}

test.each([
  ["nothing", {}],
  ["the title", { title: "Pots" }],
  ["the category to null", { category: null }],
  ["the text of a link", { blocks: [createBlock({ text: "Peas like [[Loam]]" }), IMAGE_BLOCK] }],
  ["the target of a link", { links: [{ toNoteId: ID, title: "Soil" }] }],
  ["an image", { blocks: [TEXT_BLOCK, { ...IMAGE_BLOCK, mediaPath: `media/${ID}.png` }] }],
  ["the blocks to none", { blocks: [] }],
])("an edit that changes %s leaves the rows of a new note", async (_, changes) => {
  const editedNote = { ...NOTE, ...changes };

  const rowsByTable = await storeNoteVersions([NOTE, editedNote]);

  expect(rowsByTable).toEqual(await storeNoteVersions([editedNote]));
});

test("one batch inserts a record and changes different fields of two others", async () => {
  const database = await createTestDatabase();
  const [first, second, third] = ["1", "2", "3"].map((id) => ({ ...NOTE, id }));
  await database.runWrite(storeRecords, "notes", [first, second]);
  const notes = [{ ...first, title: "Pots" }, { ...second, category: "Food" }, third];

  await database.runWrite(storeRecords, "notes", notes);

  expect(await database.listRecords("notes")).toEqual(notes);
});
