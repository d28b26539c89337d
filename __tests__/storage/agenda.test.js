import { randomUUID } from "node:crypto";

import { readAgenda } from "../../storage/agenda";
import { readPlanInputs } from "../../storage/dayPlan";
import { listUndatedTasks } from "../../storage/taskLists";
import { saveRecords } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const NOW = "2027-01-12T09:00:00.000Z";
const CLOCK = { today: "2027-01-12", now: NOW, timeZone: "UTC" };
let database;

beforeEach(async () => {
  database = await createTestDatabase({ now: NOW });
});

function readToday(options) {
  return database.runRead(readAgenda, { ...CLOCK, limits: { overdue: 2, due: 50 }, ...options });
}

test.each([
  ["Pacific/Auckland", "2027-01-11T11:00:00.000Z", 1],
  ["Pacific/Auckland", "2027-01-12T11:00:00.000Z", 0],
  ["America/Los_Angeles", "2027-01-13T07:59:00.000Z", 1],
  ["America/Los_Angeles", "2027-01-12T07:59:00.000Z", 0],
])("in %s a task due at %s counts %i for 12 January", async (timeZone, dueAt, expectedCount) => {
  await database.saveRecord("tasks", { title: "Call", dueAt, dueDate: dueAt.slice(0, 10) });

  expect((await readToday({ timeZone })).due.tasks).toHaveLength(expectedCount);
});

test("overdue tasks past the limit are counted", async () => {
  await database.runWrite(
    saveRecords,
    "tasks",
    Array(5).fill({ title: "Dig", dueDate: "2027-01-11" }),
  );

  expect((await readToday()).overdue).toMatchObject({ openCount: 5, unlistedCount: 3 });
});

test("only habits that are scheduled today and not skipped are listed", async () => {
  const [, , skippedHabit] = await database.runWrite(saveRecords, "habits", [
    { name: "Run", weekdays: [2] },
    { name: "Swim", weekdays: [3] },
    { name: "Read", weekdays: [2] },
  ]);
  await database.saveRecord("habitLogs", {
    habitId: skippedHabit.id,
    date: "2027-01-12",
    skipped: true,
  });

  expect((await readToday()).habits).toMatchObject([{ name: "Run", done: false }]);
});

test("today's reminders are listed in order of time", async () => {
  await database.runWrite(saveRecords, "reminders", [
    { text: "Weekly", fireAt: "2027-01-05T18:00:00.000Z", repeat: "weekly" },
    { text: "Once", fireAt: "2027-01-12T10:00:00.000Z" },
    { text: "Tomorrow", fireAt: "2027-01-13T10:00:00.000Z" },
  ]);

  expect((await readToday()).reminders).toMatchObject([{ text: "Once" }, { text: "Weekly" }]);
});

test.each([
  [null, 1],
  ["2027-01-12T08:00:00.000Z", 1],
  ["2027-01-11T11:00:00.000Z", 0],
])(
  "yesterday's reminder with completedAt %s counts %i today",
  async (completedAt, expectedCount) => {
    const fireAt = "2027-01-11T10:00:00.000Z";
    await database.saveRecord("reminders", { text: "Call", fireAt, completedAt });

    expect((await readToday()).reminders).toHaveLength(expectedCount);
  },
);

test("an undated task with a missing project comes before the tasks of projects", async () => {
  const project = await database.saveRecord("projects", { title: "Garden" });
  await database.saveRecord("tasks", { title: "Dig", projectId: project.id });
  await database.saveRecord("tasks", { title: "Call", projectId: randomUUID() });

  expect(await database.runRead(listUndatedTasks, 1)).toMatchObject([
    { title: "Call", projectTitle: null },
  ]);
});

test.each([
  ["2027-01-11", 1],
  ["2027-01-12", 0],
  ["2027-01-20", 0],
])("a task with a block at noon on %s yields %i tasks to plan", async (date, expectedCount) => {
  const task = await database.saveRecord("tasks", { title: "Dig", dueDate: "2027-01-12" });
  await database.saveRecord("calendarBlocks", {
    title: "Dig",
    taskId: task.id,
    start: `${date}T12:00:00.000Z`,
    end: `${date}T13:00:00.000Z`,
  });

  expect((await database.runRead(readPlanInputs, CLOCK)).tasks).toHaveLength(expectedCount);
});
