import { harvestProject } from "../../storage/projects";
import {
  clearTaskRepeat,
  editTask,
  getNextInstanceId,
  rescheduleTasks,
  setTaskDone,
} from "../../storage/tasks";
import { updateRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const timeZone = "Europe/Berlin";
let database;

beforeEach(async () => {
  database = await createTestDatabase({ now: "2027-01-04T10:00:00.000Z" });
});

function saveTask(fields) {
  return database.saveRecord("tasks", {
    title: "Water",
    repeat: "daily",
    dueDate: "2027-01-04",
    ...fields,
  });
}

/** Resolves to the next instance, or null. */
async function setDone({ id }, done = true) {
  await database.runWrite(setTaskDone, { id, done, timeZone });
  return database.findRecord("tasks", getNextInstanceId(id));
}

test.each([
  ["daily", "2027-01-04", "2027-01-05"],
  ["daily", "2026-12-20", "2027-01-05"],
  ["daily", null, "2027-01-05"],
  ["weekly", "2027-01-04", "2027-01-11"],
  ["weekly", "2026-12-16", "2027-01-06"],
  ["weekly", "2027-01-08", "2027-01-15"],
  ["monthly", "2026-11-15", "2027-01-15"],
  ["monthly", "2027-01-31", "2027-02-28"],
  ["monthly", "2028-01-31", "2028-02-29"],
])(
  "a %s task due %s and completed on 4 January is next due %s",
  async (repeat, dueDate, expectedDate) => {
    const task = await saveTask({ repeat, dueDate });

    expect(await setDone(task)).toMatchObject({ dueDate: expectedDate, done: false, repeat });
  },
);

test("the 31st returns after February", async () => {
  const februaryTask = await setDone(await saveTask({ repeat: "monthly", dueDate: "2027-01-31" }));

  expect((await setDone(februaryTask)).dueDate).toBe("2027-03-31");
});

test("a due time stays the same across a daylight saving change", async () => {
  const task = await saveTask({ dueDate: "2027-03-27", dueAt: "2027-03-27T08:00:00.000Z" });

  expect((await setDone(task)).dueAt).toBe("2027-03-28T07:00:00.000Z");
});

test.each([
  [[true, false], 1],
  [[true, false, true], 2],
  [[true, false, true, false], 1],
])("the checks %j leave %i tasks", async (checks, expectedCount) => {
  const task = await saveTask();

  for (const done of checks) await setDone(task, done);

  expect(await database.listRecords("tasks")).toHaveLength(expectedCount);
});

test("an edited next instance survives an uncheck and a new check", async () => {
  const task = await saveTask();
  const nextTask = await setDone(task);
  database.setNow("2027-01-04T10:01:00.000Z");
  await database.runWrite(updateRecord, "tasks", nextTask.id, { title: "Water twice" });

  await setDone(task, false);

  expect((await setDone(task)).title).toBe("Water twice");
});

test("postponing one instance keeps the weekday of the series", async () => {
  const task = await saveTask({ repeat: "weekly" });

  await database.runWrite(rescheduleTasks, { ids: [task.id], dueDate: "2027-01-05", timeZone });

  expect((await setDone(task)).dueDate).toBe("2027-01-11");
});

test("editing the due date moves the series", async () => {
  const task = await saveTask({ repeat: "weekly", repeatAnchorDate: "2027-01-04" });

  await database.runWrite(editTask, {
    id: task.id,
    values: { dueDate: "2027-01-05" },
    loadedValues: { dueDate: "2027-01-04" },
  });

  expect((await setDone(task)).dueDate).toBe("2027-01-12");
});

test("a project can be harvested once its task stops repeating", async () => {
  const project = await database.saveRecord("projects", { title: "Garden" });
  const task = await saveTask({ projectId: project.id });
  await database.runWrite(clearTaskRepeat, task.id);
  await setDone(task);

  const harvested = await database.runWrite(harvestProject, {
    id: project.id,
    harvestReflection: "Herbs",
  });

  expect(harvested.harvestedAt).toBe("2027-01-04T10:00:00.000Z");
});

test("rescheduling a task to its own due date writes nothing", async () => {
  const task = await database.saveRecord("tasks", { title: "Dig", dueDate: "2027-01-13" });

  await database.runWrite(rescheduleTasks, {
    ids: [task.id],
    dueDate: "2027-01-13",
    timeZone: "UTC",
  });

  expect(await database.findRecord("tasks", task.id)).toMatchObject({ updatedAt: task.updatedAt });
});
