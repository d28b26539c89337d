import { openDatabase } from "../../storage/database";
import { countTaskFocusMinutes } from "../../storage/focusSessions";
import { USER_MIGRATIONS } from "../../storage/migrations";
import { ADD_SEARCH_TITLE_LENGTH } from "../../storage/migrations/addSearchTitleLength";
import { CREATE_FOCUS_SESSION_TASK_INDEX } from "../../storage/migrations/createFocusSessionTaskIndex";
import { CREATE_NOTE_TITLE_SEARCH_TABLE } from "../../storage/migrations/createNoteTitleSearchTable";
import { listNoteSuggestions } from "../../storage/noteLists";
import { searchItems } from "../../storage/search";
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

describe("data that was stored before focus sessions were indexed by task", () => {
  const SESSIONS_SCRIPT = `
    INSERT INTO tasks (id, createdAt, updatedAt, title, "order", done, repeat, description)
      VALUES ('task', '', '', 'Dig', 0, 0, 'none', '');
    INSERT INTO focusSessions
      (id, createdAt, updatedAt, projectId, taskId, plannedMin, startedAt, completed, pointsAwarded)
      VALUES ('session-1', '', '', 'project', 'task', 25, '', 1, 25),
             ('session-2', '', '', 'project', 'task', 15, '', 1, 15),
             ('session-3', '', '', 'project', NULL, 45, '', 1, 45);
    INSERT INTO pendingChanges (collection, id, updatedAt) VALUES ('focusSessions', 'session-3', '');
    INSERT INTO deviceState VALUES ('recentSearches', '["kale"]');`;

  test.each([
    ["tasks", [{ title: "Dig" }]],
    ["focusSessions", [{ taskId: "task" }, { taskId: "task" }, { taskId: null }]],
    ["pendingChanges", [{ id: "session-3" }]],
    ["deviceState", [{ value: '["kale"]' }]],
  ])("keeps its rows in %s", async (table, expectedRows) => {
    const database = await migrateStoredData(CREATE_FOCUS_SESSION_TASK_INDEX, SESSIONS_SCRIPT);

    const rows = await database.read((reader) => reader.selectRows(`SELECT * FROM ${table}`));

    expect(rows).toMatchObject(expectedRows);
  });

  test("counts toward a task's focus minutes", async () => {
    const database = await migrateStoredData(CREATE_FOCUS_SESSION_TASK_INDEX, SESSIONS_SCRIPT);

    expect(await database.runRead(countTaskFocusMinutes, "task")).toBe(40);
  });
});

describe("records that were indexed before titles were ranked by length", () => {
  const RECORDS_SCRIPT = `
    INSERT INTO notes (id, createdAt, updatedAt, title, links, blocks)
      VALUES ('short', '', '', 'Kale', '[]', '[]'), ('long', '', '', 'Kale soup', '[]', '[]');
    INSERT INTO projects (id, createdAt, updatedAt, title, w5h1, strategy)
      VALUES ('project', '', '', '花园', '{}', '');
    INSERT INTO tasks (id, createdAt, updatedAt, title, "order", done, repeat, description)
      VALUES ('task', '', '', 'Dig', 0, 0, 'none', '');
    INSERT INTO habits (id, createdAt, updatedAt, name, weekdays, archived, scheduleHistory)
      VALUES ('habit', '', '', 'Water', '[]', 0, '[]');
    INSERT INTO reminders (id, createdAt, updatedAt, text, fireAt, repeat)
      VALUES ('reminder', '', '', 'Call Jo', '', 'none');
    INSERT INTO calendarBlocks (id, createdAt, updatedAt, title, start, "end", repeatWeekly, excludedDates)
      VALUES ('block', '', '', 'Sowing', '', '', 0, '[]');
    INSERT INTO captures (id, createdAt, updatedAt, kind, status, audioLevels, text, url)
      VALUES ('text', '', '', 'text', 'open', '[]', ' Twine\nand canes', NULL),
             ('link', '', '', 'link', 'open', '[]', NULL, 'https://example.org'),
             ('photo', '', '', 'image', 'open', '[]', NULL, NULL);
    INSERT INTO searchDocuments (recordId, collection)
      VALUES ('short', 'notes'), ('long', 'notes'), ('project', 'projects'), ('task', 'tasks'),
             ('habit', 'habits'), ('reminder', 'reminders'), ('block', 'calendarBlocks'),
             ('text', 'captures'), ('link', 'captures'), ('photo', 'captures');
    INSERT INTO noteTitlesSearch (rowid, title, body) VALUES (1, 'Kale', ''), (2, 'Kale soup', '');`;

  test("get the length of their titles", async () => {
    const database = await migrateStoredData(ADD_SEARCH_TITLE_LENGTH, RECORDS_SCRIPT);

    const rows = await database.read((reader) =>
      reader.selectRows("SELECT * FROM searchDocuments"),
    );

    expect(Object.fromEntries(rows.map((row) => [row.recordId, row.titleLength]))).toEqual({
      short: 4,
      long: 9,
      project: 2,
      task: 3,
      habit: 5,
      reminder: 7,
      block: 6,
      text: 5,
      link: 19,
      photo: 0,
    });
  });

  test("are found, the shorter title first", async () => {
    const database = await migrateStoredData(ADD_SEARCH_TITLE_LENGTH, RECORDS_SCRIPT);

    const [{ results }] = await database.runRead(searchItems, { searchText: "kale", limit: 5 });

    expect(results.map((result) => result.id)).toEqual(["short", "long"]);
  });
});
