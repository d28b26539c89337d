import { listLocalDates } from "../../domain/dates";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { listProjectIdsWithDoneHabit, setHabitLog } from "../../storage/habitLogs";
import { createHabit, deleteHabit, editHabit, setHabitArchived } from "../../storage/habits";
import { findHabitDetail, listHabitSummaries } from "../../storage/habitSummaries";
import { findReminder } from "../../storage/reminderLists";
import { createTestDatabase } from "../../test/database";
import { createProjectWithTasks } from "../../test/factories";

let database;
let habit;

beforeEach(async () => {
  database = await createTestDatabase();
  const { project } = await createProjectWithTasks(database);
  habit = await database.runWrite(createHabit, {
    name: "Water",
    weekdays: EVERY_WEEKDAY,
    startDate: "2027-01-04",
    projectId: project.id,
  });
  await database.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-04", done: true });
});

function readDetail(today) {
  return database.runRead(findHabitDetail, { id: habit.id, today });
}

test("a date has one log, however often it is marked", async () => {
  await database.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-04", skipped: true });

  expect(await database.listRecords("habitLogs")).toMatchObject([{ done: false, skipped: true }]);
});

test("the list gives each habit its own streak, however long", async () => {
  const draft = { weekdays: EVERY_WEEKDAY, startDate: "2026-09-27" };
  const { id: habitId } = await database.runWrite(createHabit, { ...draft, name: "Read" });
  await database.runWrite(createHabit, { ...draft, name: "Run" });
  for (const date of listLocalDates(draft.startDate, 100)) {
    await database.runWrite(setHabitLog, { habitId, date, done: true });
  }

  const summaries = await database.runRead(listHabitSummaries, "2027-01-04");

  const streaks = summaries.map(({ name, currentStreak }) => [name, currentStreak]);
  expect(Object.fromEntries(streaks)).toEqual({ Water: 1, Read: 100, Run: 0 });
});

test("an archived period is not scheduled", async () => {
  await database.runWrite(setHabitArchived, { id: habit.id, archived: true, today: "2027-01-05" });
  await database.runWrite(setHabitArchived, { id: habit.id, archived: false, today: "2027-01-20" });

  expect((await readDetail("2027-01-20")).stats).toMatchObject({
    currentStreak: 1,
    completionRate: 1,
  });
});

test("changing the weekdays does not erase a missed day", async () => {
  await database.runWrite(editHabit, {
    id: habit.id,
    values: { weekdays: [1] },
    loadedValues: habit,
    today: "2027-01-06",
  });

  expect((await readDetail("2027-01-06")).history.states).toEqual([
    "done",
    "missed",
    "unscheduled",
  ]);
});

test("archiving keeps today's check in the best streak", async () => {
  await database.runWrite(setHabitArchived, { id: habit.id, archived: true, today: "2027-01-04" });

  expect((await readDetail("2027-01-10")).stats).toMatchObject({
    bestStreak: 1,
    completionRate: 1,
  });
});

test("removing today's weekday keeps today's check in the streak", async () => {
  await database.runWrite(editHabit, {
    id: habit.id,
    values: { weekdays: [3] },
    loadedValues: habit,
    today: "2027-01-04",
  });

  expect((await readDetail("2027-01-05")).history.states).toEqual(["done", "unscheduled"]);
});

test("a done habit marks its project on that date only", async () => {
  expect(await database.runRead(listProjectIdsWithDoneHabit, "2027-01-04")).toEqual([
    habit.projectId,
  ]);
  expect(await database.runRead(listProjectIdsWithDoneHabit, "2027-01-05")).toEqual([]);
});

test("a done habit gives no points", async () => {
  expect((await readDetail("2027-01-04")).project.growthScore).toBe(0);
});

test("deleting a habit deletes its logs", async () => {
  await database.runWrite(deleteHabit, habit.id);

  expect(await database.listRecords("habitLogs")).toEqual([]);
});

test("deleting a linked item only unlinks its reminder", async () => {
  const { id } = await database.saveRecord("reminders", {
    text: "Call",
    fireAt: habit.createdAt,
    linkedType: "habit",
    linkedId: habit.id,
  });

  await database.runWrite(deleteHabit, habit.id);

  expect(await database.runRead(findReminder, id)).toMatchObject({
    text: "Call",
    linkedItem: null,
  });
});
