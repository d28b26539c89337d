import { openDatabase } from "../../storage/database";
import { USER_MIGRATIONS } from "../../storage/migrations";
import { CREATE_NOTE_TITLE_SEARCH_TABLE } from "../../storage/migrations/createNoteTitleSearchTable";
import { listNoteSuggestions } from "../../storage/noteLists";
import { addTestShortcuts } from "../../test/database";
import { createNodeSqlite } from "../../test/nodeSqlite";

/** Runs `script` on the schema from before `migration`, then opens the database as the app does. */
async function migrateStoredData(migration, script) {
  const driver = await createNodeSqlite().openDriver("user.db");
  const migrations = USER_MIGRATIONS.slice(0, USER_MIGRATIONS.indexOf(migration));
  await openDatabase(driver, { migrations });
  await driver.executeScript(script);
  return addTestShortcuts(await openDatabase(driver, { migrations: USER_MIGRATIONS }));
}

describe("a note that was indexed and renamed before titles had their own search table", () => {
  const RENAMED_NOTE_SCRIPT = `
    INSERT INTO notes (id, createdAt, updatedAt, title, links, blocks)
      VALUES ('note', '', '', '花园 Plan', '[]', '[]');
    INSERT INTO searchDocuments VALUES (1, 'note', 'notes');
    INSERT INTO notesSearch (rowid, title, body) VALUES (1, 'Draft', 'kale');
    REPLACE INTO notesSearch (rowid, title, body) VALUES (1, ' 花  园  Plan', 'kale');`;

  test.each([
    ["pla", ["花园 Plan"]],
    ["花园", ["花园 Plan"]],
    ["draft", []],
    ["kale", []],
  ])("a title search for %j gives %j", async (searchText, expectedTitles) => {
    const database = await migrateStoredData(CREATE_NOTE_TITLE_SEARCH_TABLE, RENAMED_NOTE_SCRIPT);

    const { notes } = await database.runRead(listNoteSuggestions, { searchText, limit: 5 });

    expect(notes.map((note) => note.title)).toEqual(expectedTitles);
  });
});
