import { range } from "es-toolkit/math/range";
import * as fc from "fast-check";

import { buildBlocksFromText } from "../../domain/notes/blocks";
import { joinSpanText } from "../../domain/textSpans";
import { listNotePage, listNoteSuggestions } from "../../storage/noteLists";
import { deleteNote } from "../../storage/notes";
import { searchItems } from "../../storage/search";
import { getNextInstanceId, setTaskDone } from "../../storage/tasks";
import { saveRecords, updateRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";
import { markupText, PROPERTY_OPTIONS } from "../../test/markupText";
import { createTestNote, editTestNote } from "../../test/noteFactories";

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listResults(searchText) {
  const groups = await database.runRead(searchItems, { searchText, limit: 5 });
  return groups.flatMap((group) => group.results);
}

test.each([
  ["今天去花园浇水", "花园", "花园"],
  ["明日はトマトを植える", "トマト", "トマト"],
  ["วันนี้ไปรดน้ำต้นไม้", "น้ำ", "น้ำ"],
  ["정원에 물을 주다", "정원", "정원에"],
  ["Đường phố", "duong", "Đường"],
  ["Ο ΚΉΠΟΣ", "κηπος", "ΚΉΠΟΣ"],
  ["🪴repot", "repot", "repot"],
  ["seed list", '"seed', "seed"],
  ["**Seedlings** first", "see", "Seedlings"],
  ["do NOT dig", "NOT", "NOT"],
  ["see title:beds", "title:beds", "title:beds"],
])("the body %j is found by %j, with %j highlighted", async (text, searchText, expectedText) => {
  await createTestNote(database, "Diary", `Monday\n${text}`);

  const [result] = await listResults(searchText);

  expect(result.snippetSpans).toContainEqual({ text: expectedText, isHighlighted: true });
});

test("the snippet of a long paragraph starts near its match", async () => {
  await createTestNote(database, "Diary", `${"watering ".repeat(1000)}kale`);

  const [result] = await listResults("kale");

  expect(joinSpanText(result.snippetSpans)).toBe("…watering watering watering kale");
});

test("a title is found without its accents", async () => {
  const note = await createTestNote(database, "Plantação");

  expect(await listResults("plantacao")).toMatchObject([{ id: note.id }]);
});

test.each([
  ["int m", 1],
  ["in method", 0],
])("%j finds Interview method %i times", async (searchText, expectedCount) => {
  await createTestNote(database, "Interview method");

  expect(await listResults(searchText)).toHaveLength(expectedCount);
});

test("the characters of a Chinese word must be adjacent", async () => {
  await createTestNote(database, "Diary", "公园里有花");

  expect(await listResults("花园")).toEqual([]);
});

test("results of every type come grouped", async () => {
  const [start, end] = ["2027-01-04T09:00:00.000Z", "2027-01-04T10:00:00.000Z"];
  await database.saveRecord("calendarBlocks", { title: "Kale", start, end });
  await database.saveRecord("reminders", { text: "Kale", fireAt: start });
  await database.saveRecord("habits", { name: "Kale" });
  await database.saveRecord("captures", { kind: "link", url: "https://example.org/kale" });
  await database.saveRecord("tasks", { title: "Sow", description: "Kale" });
  await database.saveRecord("projects", { title: "Garden", w5h1: { what: "Kale" } });
  await createTestNote(database, "Kale");

  const results = await listResults("kale");

  expect(results.map(({ type }) => type).join(" ")).toBe(
    "note project task capture habit reminder calendarBlock",
  );
});

test("a title ranks first, then the body with more matches", async () => {
  await createTestNote(database, "Once", "kale and peas");
  await createTestNote(database, "Twice", "kale and kale");
  await createTestNote(database, "Kale");

  const results = await listResults("kale");

  expect(results.map((result) => joinSpanText(result.titleSpans))).toEqual([
    "Kale",
    "Twice",
    "Once",
  ]);
});

test("the shortest matching title ranks first, also after a rename", async () => {
  const note = await createTestNote(database, "Kale and other greens");
  await createTestNote(database, "Kaleidoscope");
  await editTestNote(database, note, { title: "Kale" });

  const results = await listResults("kale");

  expect(results.map((result) => joinSpanText(result.titleSpans))).toEqual([
    "Kale",
    "Kaleidoscope",
  ]);
});

test("of more equal titles than fit, the oldest is left out", async () => {
  const oldestTask = await database.saveRecord("tasks", { title: "Water" });
  await database.runWrite(
    saveRecords,
    "tasks",
    range(6).map(() => ({ title: "Water" })),
  );

  const results = await listResults("water");

  expect(results.map((result) => result.id)).not.toContain(oldestTask.id);
});

test("the open instance of a repeating task ranks above the done ones", async () => {
  const draft = { title: "Water", dueDate: "2027-01-04", repeat: "daily" };
  let { id } = await database.saveRecord("tasks", draft);
  for (let doneCount = 0; doneCount < 6; doneCount += 1) {
    await database.runWrite(setTaskDone, { id, done: true, timeZone: "UTC" });
    id = getNextInstanceId(id);
  }

  const [firstResult] = await listResults("water");

  expect(firstResult).toMatchObject({ id, isDone: false });
});

test("a higher limit keeps the order of the results already shown", async () => {
  const oldestNote = await createTestNote(database, "Kale 1");
  for (const number of [2, 3, 4]) await createTestNote(database, `Kale ${number}`);
  await editTestNote(database, oldestNote, { title: "Kale 5" });

  const shortPage = await database.runRead(listNotePage, { searchText: "kale", limit: 2 });
  const longPage = await database.runRead(listNotePage, { searchText: "kale", limit: 4 });

  expect(longPage.notes.slice(0, 2)).toEqual(shortPage.notes);
});

test.each([1, 10])("a last letter narrows %i better matches of the other words", async (count) => {
  for (const index of range(count)) await createTestNote(database, `List ${index}`, "vitamin C");
  await createTestNote(database, "Winter", "Take vitamin D with breakfast");

  const results = await listResults("vitamin d");

  expect(results.map((result) => joinSpanText(result.titleSpans))).toEqual(["Winter"]);
});

test("the title of a deleted note does not find a later one", async () => {
  const note = await createTestNote(database, "Kale", "");
  await database.runWrite(deleteNote, note.id);
  await createTestNote(database, "Leeks", "");

  expect(await listResults("kale")).toEqual([]);
});

test("replaced text is no longer found", async () => {
  const note = await createTestNote(database, "Beds", "kale");

  await editTestNote(database, note, { blocks: buildBlocksFromText("peas") });

  expect(await listResults("kale")).toEqual([]);
});

test("a note is still found after an edit that keeps its text", async () => {
  const note = await createTestNote(database, "Diary", "kale");

  await database.runWrite(updateRecord, "notes", note.id, { category: "Garden" });

  expect(await listResults("kale")).toMatchObject([{ id: note.id }]);
});

test("the text of a deleted note does not find a later one", async () => {
  const note = await createTestNote(database, "Beds", "kale");

  await database.runWrite(deleteNote, note.id);
  await createTestNote(database, "Pots", "peas");

  expect(await listResults("kale")).toEqual([]);
});

test("the Notes tab searches within the selected category", async () => {
  await createTestNote(database, "Kale soup", "", { category: "Recipes" });
  await createTestNote(database, "Beds", "kale", { category: "Garden" });

  const page = await database.runRead(listNotePage, {
    searchText: "kale",
    category: "Garden",
    limit: 1,
  });

  expect(page).toMatchObject({ notes: [{ title: "Beds" }], hasMore: false });
});

test.each([
  ["so", "so"],
  ["SOIL", null],
])(
  "for %j the picker lists matching titles, and the new title %j",
  async (searchText, expectedTitle) => {
    await createTestNote(database, "Soil");
    await createTestNote(database, "Beds", "soil");

    const suggestions = await database.runRead(listNoteSuggestions, { searchText, limit: 5 });

    expect(suggestions).toMatchObject({ notes: [{ title: "Soil" }], newTitle: expectedTitle });
  },
);

test("no search text makes the query throw", async () => {
  await createTestNote(database, "Soil", "花 AND title: https://a.b/");
  const property = fc.asyncProperty(markupText, async (searchText) => {
    await expect(listResults(searchText)).resolves.toBeInstanceOf(Array);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
