import { readWeeklyReview } from "../../storage/weeklyReview";
import { saveRecords } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const TUESDAY = "2027-01-05T10:00:00.000Z";
let database;

beforeEach(async () => {
  database = await createTestDatabase({ now: TUESDAY });
});

function readReview() {
  return database.runRead(readWeeklyReview, {
    startDate: "2027-01-04",
    today: "2027-01-12",
    timeZone: "Europe/Berlin",
  });
}

test("points come from the tasks and completed sessions of the local week", async () => {
  const { id: projectId } = await database.saveRecord("projects", { title: "Garden" });
  await database.runWrite(saveRecords, "tasks", [
    { projectId, title: "Monday", done: true, doneAt: "2027-01-03T23:00:00.000Z" },
    { projectId, title: "Next Monday", done: true, doneAt: "2027-01-10T23:00:00.000Z" },
  ]);
  await database.saveRecord("focusSessions", {
    projectId,
    plannedMin: 25,
    startedAt: TUESDAY,
    completed: true,
    pointsAwarded: 25,
  });

  expect((await readReview()).projects).toMatchObject([{ title: "Garden", points: 35 }]);
});

test("a stopped session adds no focused minutes", async () => {
  const { id: projectId } = await database.saveRecord("projects", { title: "Garden" });
  const session = { projectId, plannedMin: 25, startedAt: TUESDAY };
  await database.runWrite(saveRecords, "focusSessions", [session, { ...session, completed: true }]);

  expect((await readReview()).days.map((day) => day.focusedMinutes)).toEqual([
    0, 25, 0, 0, 0, 0, 0,
  ]);
});

test("a block across midnight is split between its days", async () => {
  await database.saveRecord("calendarBlocks", {
    title: "Write",
    start: "2027-01-04T22:30:00.000Z",
    end: "2027-01-05T00:00:00.000Z",
  });

  expect((await readReview()).days.map((day) => day.plannedMinutes)).toEqual([
    30, 60, 0, 0, 0, 0, 0,
  ]);
});

test("overlapping blocks count their shared time once, as in the Calendar", async () => {
  await database.runWrite(saveRecords, "calendarBlocks", [
    { title: "Write", start: "2027-01-04T10:00:00.000Z", end: "2027-01-04T12:00:00.000Z" },
    { title: "Call", start: "2027-01-04T11:00:00.000Z", end: "2027-01-04T12:30:00.000Z" },
  ]);

  expect((await readReview()).days[0].plannedMinutes).toBe(150);
});

test("a habit's rate includes the week's last day and is compared with the week before", async () => {
  const habit = await database.saveRecord("habits", {
    name: "Run",
    weekdays: [0, 1],
    startDate: "2026-12-01",
  });
  const logs = ["2026-12-28", "2027-01-03", "2027-01-04"].map((date) => ({
    habitId: habit.id,
    date,
    done: true,
  }));
  await database.runWrite(saveRecords, "habitLogs", logs);

  expect((await readReview()).habits).toMatchObject([{ rate: 0.5, previousRate: 1 }]);
});

test("a habit that started after the week is left out", async () => {
  await database.saveRecord("habits", {
    name: "Run",
    weekdays: [0, 1, 2],
    startDate: "2027-01-12",
  });

  expect((await readReview()).habits).toEqual([]);
});

test("only sorted captures are counted", async () => {
  await database.runWrite(saveRecords, "captures", [
    { kind: "text", text: "A", status: "sorted" },
    { kind: "text", text: "B" },
  ]);

  expect((await readReview()).sortedCaptureCount).toBe(1);
});

test("only the week's harvests are listed", async () => {
  await database.saveRecord("projects", { title: "Kitchen", harvestedAt: TUESDAY });
  await database.saveRecord("projects", { title: "Shed", harvestedAt: "2027-01-11T10:00:00.000Z" });

  expect((await readReview()).harvests).toMatchObject([{ title: "Kitchen" }]);
});
