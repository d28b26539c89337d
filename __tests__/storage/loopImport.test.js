import { mapKeys } from "es-toolkit/object/mapKeys";
import { mapValues } from "es-toolkit/object/mapValues";

import { buildHabitHistory } from "../../domain/habits/habitHistory";
import { readLogDays } from "../../storage/habitLogs";
import { buildZipFile, LOOP_CONTENTS, LOOP_HABITS_HEADER } from "../../test/importFixtures";
import { createImportDevice } from "../../test/importSteps";

const EXPECTED_STATES = ["done", "missed", "done", "skipped", "done", "skipped", "done", "open"];

/** Returns the state of each day of the imported habit, up to January 12. */
async function importDayStates(contents) {
  const device = await createImportDevice();
  await device.importFile(buildZipFile(contents));
  const [habit] = await device.listRecords("habits");
  const logs = await device.runRead(readLogDays, habit.id, habit.startDate);
  return buildHabitHistory({ habit, logs, today: "2027-01-12" }).states;
}

function buildContents(habitRow, checkmarks) {
  return { "Habits.csv": `${LOOP_HABITS_HEADER}\n${habitRow}`, "001/Checkmarks.csv": checkmarks };
}

function reverseColumns(text) {
  return text.replace(/.+/g, (line) => line.split(",").reverse().join(","));
}

test("days that Loop did not require are skipped", async () => {
  expect(await importDayStates(LOOP_CONTENTS)).toEqual(EXPECTED_STATES);
});

test.each([
  ["a byte-order mark", mapValues(LOOP_CONTENTS, (text) => `\uFEFF${text}`)],
  ["CRLF", mapValues(LOOP_CONTENTS, (text) => text.replaceAll("\n", "\r\n"))],
  ["semicolons", mapValues(LOOP_CONTENTS, (text) => text.replaceAll(",", ";"))],
  ["lower case", mapValues(LOOP_CONTENTS, (text) => text.toLowerCase())],
  ["empty rows", mapValues(LOOP_CONTENTS, (text) => text.replaceAll("\n", "\n\n,,\n"))],
  ["a line above the header", mapValues(LOOP_CONTENTS, (text) => `sep=,\n${text}`)],
  ["another column order", mapValues(LOOP_CONTENTS, reverseColumns)],
  ["a Markdown file", { ...LOOP_CONTENTS, "README.md": "My habits" }],
  ["a wrapping directory", mapKeys(LOOP_CONTENTS, (_, path) => `Loop/${path}`)],
])("an export with %s gives the same days", async (_, contents) => {
  expect(await importDayStates(contents)).toEqual(EXPECTED_STATES);
});

test("a Markdown file in the export is reported as left out", async () => {
  const device = await createImportDevice();

  const summary = await device.importFile(buildZipFile({ ...LOOP_CONTENTS, "README.md": "Hi" }));

  expect(summary.omissions).toContainEqual({ reason: "noteInLoopExport", name: "README.md" });
});

test("a vault with a Habits.csv of its own is read as notes", async () => {
  const device = await createImportDevice();

  await device.importFile(buildZipFile({ "Habits.csv": "Run,Read", "Soil.md": "Loam" }));

  expect(await device.listRecords("notes")).toMatchObject([{ title: "Soil" }]);
});

test("the older layout is read", async () => {
  const states = await importDayStates({
    "Habits.csv":
      "Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Run,,,1,2,#000",
    "001 Run/Checkmarks.csv": "2027-01-12,2\n2027-01-11,1\n2027-01-10,2",
  });

  expect(states).toEqual(["done", "skipped", "done"]);
});

test.each([
  ["AT_LEAST", ["done", "done", "open"]],
  ["AT_MOST", ["done", "missed", "done"]],
])("amounts are compared with an %s target", async (targetType, expectedStates) => {
  const contents = buildContents(
    `001,Tea,NUMERICAL,,,1,1,#000,cups,${targetType},2.5,false`,
    "2027-01-12,1000\n2027-01-11,3000\n2027-01-10,2500",
  );

  expect(await importDayStates(contents)).toEqual(expectedStates);
});

test("days without an entry are skipped in a week that met its target", async () => {
  const contents = buildContents(
    "001,Run,NUMERICAL,,,1,7,#000,km,AT_LEAST,10,false",
    "2027-01-12,5000\n2027-01-09,5000",
  );

  expect(await importDayStates(contents)).toEqual(["done", "skipped", "skipped", "done"]);
});

test("an archived habit misses no day after its last entry", async () => {
  const contents = buildContents("001,Run,YES_NO,,,1,1,#000,,,,true", "2027-01-10,2");

  expect(await importDayStates(contents)).toEqual(["done", "unscheduled", "unscheduled"]);
});

test("an ambiguous date is refused with its row", async () => {
  const contents = buildContents("001,Run", "Date,Value\n01/02/2027,2");

  await expect(importDayStates(contents)).rejects.toMatchObject({
    userMessage: expect.stringContaining("001/Checkmarks.csv, row 2: “01/02/2027” isn't a date"),
  });
});

test("a second import adds nothing", async () => {
  const device = await createImportDevice();
  await device.importFile(buildZipFile(LOOP_CONTENTS));

  expect((await device.importFile(buildZipFile(LOOP_CONTENTS))).counts).toEqual([]);
});
