import { applyDrag } from "../../domain/calendar/blockTimes";
import { layOutDays } from "../../domain/calendar/dayLayout";
import {
  createCalendarBlock,
  deleteOccurrence,
  editOccurrence,
} from "../../storage/calendarBlocks";
import {
  findOccurrence,
  listLinkedOccurrences,
  listOccurrences,
} from "../../storage/calendarOccurrences";
import { readCalendarPage } from "../../storage/calendarPage";
import { setHabitLog } from "../../storage/habitLogs";
import { createTestDatabase } from "../../test/database";

const timeZone = "UTC";
const JANUARY = { startDate: "2027-01-01", dayCount: 31, timeZone };
let database;

/** Weekly on Tuesday at 09:00 from January 5, unless `fields` say otherwise. */
function createSeries(fields) {
  return database.runWrite(createCalendarBlock, {
    title: "Write",
    start: "2027-01-05T09:00:00.000Z",
    end: "2027-01-05T10:00:00.000Z",
    repeatWeekly: true,
    timeZone,
    ...fields,
  });
}

async function listStarts(range = JANUARY) {
  return (await database.runRead(listOccurrences, range)).map(({ start }) => start.slice(5, 16));
}

async function moveOccurrence({ id, date, scope, minuteOffset = 0, dayOffset = 0 }) {
  const occurrence = await database.runRead(findOccurrence, { blockId: id, date, timeZone });
  const values = applyDrag(occurrence, { mode: "move", minuteOffset, dayOffset }, timeZone);
  return database.runWrite(editOccurrence, {
    id,
    date,
    scope,
    values,
    loadedValues: occurrence,
    timeZone,
  });
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test("a weekly block in Auckland recurs 167 hours later across daylight saving", async () => {
  await createSeries({
    start: "2027-09-24T12:30:00.000Z",
    end: "2027-09-24T13:30:00.000Z",
    timeZone: "Pacific/Auckland",
  });

  expect(await listStarts({ startDate: "2027-09-20", dayCount: 14, timeZone })).toEqual([
    "09-24T12:30",
    "10-01T11:30",
  ]);
});

test("a weekly block at 02:30 in New York starts at 03:30 on March 14", async () => {
  const zone = { timeZone: "America/New_York" };
  await createSeries({
    start: "2027-03-07T07:30:00.000Z",
    end: "2027-03-07T08:30:00.000Z",
    ...zone,
  });

  expect(
    await database.runRead(listOccurrences, { startDate: "2027-03-14", dayCount: 1, ...zone }),
  ).toMatchObject([{ start: "2027-03-14T07:30:00.000Z", end: "2027-03-14T08:30:00.000Z" }]);
});

test("renaming from an occurrence inside a daylight saving gap keeps the later ones at 02:30", async () => {
  const zone = { timeZone: "America/New_York" };
  const { id } = await createSeries({
    start: "2027-03-07T07:30:00.000Z",
    end: "2027-03-07T08:30:00.000Z",
    ...zone,
  });

  await database.runWrite(editOccurrence, {
    id,
    date: "2027-03-14",
    scope: "following",
    values: { title: "Bake" },
    loadedValues: { title: "Write" },
    ...zone,
  });

  expect(await listStarts({ startDate: "2027-03-07", dayCount: 15, ...zone })).toEqual([
    "03-07T07:30",
    "03-14T07:30",
    "03-21T06:30",
  ]);
});

test.each([
  ["2027-01-17", 1, [["2027-01-17", 1380, 1440]]],
  ["2027-01-18", 1, [["2027-01-18", 0, 60]]],
  [
    "2027-01-17",
    7,
    [
      ["2027-01-17", 1380, 1440],
      ["2027-01-18", 0, 60],
    ],
  ],
])(
  "a weekly block across midnight is split in the range from %s of %i days",
  async (startDate, dayCount, expected) => {
    await createSeries({ start: "2027-01-10T23:00:00.000Z", end: "2027-01-11T01:00:00.000Z" });
    const range = { startDate, dayCount, timeZone };

    const days = layOutDays(await database.runRead(listOccurrences, range), range);

    expect(
      days.flatMap(({ date, segments }) =>
        segments.map((segment) => [date, segment.startMinute, segment.endMinute]),
      ),
    ).toEqual(expected);
  },
);

test.each([
  ["single", ["01-05T09:00", "01-12T11:00", "01-19T09:00", "01-26T09:00"]],
  ["following", ["01-05T09:00", "01-12T11:00", "01-19T11:00", "01-26T11:00"]],
])("moving January 12 to 11:00 changes the occurrences of scope %s", async (scope, expected) => {
  const { id } = await createSeries();

  await moveOccurrence({ id, date: "2027-01-12", scope, minuteOffset: 120 });

  expect(await listStarts()).toEqual(expected);
});

test.each([
  ["single", ["01-05T09:00", "01-19T09:00", "01-26T09:00"]],
  ["following", ["01-05T09:00"]],
])("deleting January 12 removes the occurrences of scope %s", async (scope, expected) => {
  const { id } = await createSeries();

  await database.runWrite(deleteOccurrence, { id, date: "2027-01-12", scope, timeZone });

  expect(await listStarts()).toEqual(expected);
});

test("a deleted week stays deleted when the series moves to another day", async () => {
  const { id } = await createSeries({ excludedDates: ["2027-01-19"] });

  await moveOccurrence({ id, date: "2027-01-12", scope: "following", dayOffset: 1 });

  expect(await listStarts()).toEqual(["01-05T09:00", "01-13T09:00", "01-27T09:00"]);
});

test("a change from the first occurrence on keeps the block's id", async () => {
  const { id } = await createSeries();

  await moveOccurrence({ id, date: "2027-01-05", scope: "following", minuteOffset: 15 });

  expect(await database.listRecords("calendarBlocks")).toMatchObject([
    { id, start: "2027-01-05T09:15:00.000Z" },
  ]);
});

test("deleting the only remaining occurrence deletes the block", async () => {
  const { id } = await createSeries({ excludedDates: ["2027-01-05"], repeatUntil: "2027-01-18" });

  await database.runWrite(deleteOccurrence, { id, date: "2027-01-12", scope: "single", timeZone });

  expect(await database.listRecords("calendarBlocks")).toEqual([]);
});

test.each([true, false])(
  "a title that changed while the form was open is kept as a copy (weekly: %s)",
  async (repeatWeekly) => {
    const { id } = await createSeries({ title: "Pulled", repeatWeekly });

    await database.runWrite(editOccurrence, {
      id,
      date: "2027-01-05",
      scope: "following",
      values: { title: "Typed" },
      loadedValues: { title: "Write" },
      timeZone,
    });

    expect(await database.listRecords("conflictCopies")).toMatchObject([
      { record: { title: "Pulled" } },
    ]);
  },
);

test("a block with an unknown zone recurs in the device's zone", async () => {
  await createSeries({ timeZone: "Nowhere/Unknown", repeatUntil: "2027-01-12" });

  expect(await listStarts()).toEqual(["01-05T09:00", "01-12T09:00"]);
});

test("an occurrence of a habit is done only on the day of its log", async () => {
  const { id: habitId } = await database.saveRecord("habits", { name: "Write" });
  await createSeries({ habitId });
  await database.runWrite(setHabitLog, { habitId, date: "2027-01-12", done: true });

  const occurrences = await database.runRead(listOccurrences, JANUARY);

  expect(occurrences.map(({ isDone }) => isDone)).toEqual([false, true, false, false]);
});

test("a task lists the next occurrence of its block that is not excluded", async () => {
  const { id: taskId } = await database.saveRecord("tasks", { title: "Write" });
  await createSeries({ taskId, excludedDates: ["2027-01-12"] });

  const occurrences = await database.runRead(listLinkedOccurrences, {
    itemIds: [taskId],
    now: "2027-01-06T00:00:00.000Z",
    timeZone,
  });

  expect(occurrences).toMatchObject([{ date: "2027-01-19" }]);
});

test("a task with a time is due on its local day", async () => {
  await database.saveRecord("tasks", {
    title: "Call",
    dueDate: "2027-01-12",
    dueAt: "2027-01-12T20:00:00.000Z",
  });

  const page = await database.runRead(readCalendarPage, {
    startDate: "2027-01-13",
    dayCount: 1,
    timeZone: "Asia/Tokyo",
  });

  expect(page.dueTasksByDate).toMatchObject({ "2027-01-13": [{ title: "Call" }] });
});
