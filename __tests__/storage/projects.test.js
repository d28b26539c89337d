import { createBranch, deleteBranch, listBranches, moveBranch } from "../../storage/branches";
import { findProjectDetail } from "../../storage/projectDetail";
import {
  archiveProject,
  deleteProject,
  editProject,
  editProjectAnswers,
  harvestProject,
  reopenProject,
} from "../../storage/projects";
import { findProjectSummary, listProjectPage } from "../../storage/projectSummaries";
import { createResource } from "../../storage/resources";
import { createTask, deleteTask, moveTask, reorderTasks, setTaskDone } from "../../storage/tasks";
import { createTestDatabase } from "../../test/database";
import { createProjectWithTasks } from "../../test/factories";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test("unchecking a task removes its points, however often it is toggled", async () => {
  const { project, tasks } = await createProjectWithTasks(database, { doneCount: 9, openCount: 1 });
  const results = [];

  for (let index = 0; index < 11; index += 1) {
    await database.runWrite(setTaskDone, { id: tasks[9].id, done: index % 2 === 0 });
    const { growthScore, stage } = await database.runRead(findProjectSummary, project.id);
    results.push(`${growthScore} ${stage}`);
  }

  expect(results).toEqual([...Array(5).fill(["100 sapling", "90 seed"]).flat(), "100 sapling"]);
});

test("points follow a moved task", async () => {
  const { tasks } = await createProjectWithTasks(database, { doneCount: 1 });
  const { project: target } = await createProjectWithTasks(database);

  await database.runWrite(moveTask, { id: tasks[0].id, projectId: target.id, branchId: null });

  expect((await database.runRead(findProjectSummary, target.id)).growthScore).toBe(10);
});

test("a task whose branch is missing is listed without a branch", async () => {
  const { project } = await createProjectWithTasks(database);
  await database.runWrite(createTask, {
    projectId: project.id,
    branchId: UNKNOWN_ID,
    title: "Dig",
  });

  const { branches } = await database.runRead(findProjectDetail, project.id);

  expect(branches).toMatchObject([{ id: null, tasks: [{ title: "Dig" }] }]);
});

test("an archived project is counted but not listed while its group is collapsed", async () => {
  const { project } = await createProjectWithTasks(database);
  await database.runWrite(archiveProject, project.id);

  const page = await database.runRead(listProjectPage, { stageFilter: "all", limit: 10 });

  expect(page).toMatchObject({ activeProjects: [], archivedProjects: [], archivedCount: 1 });
});

test("deleting a project deletes its tasks and keeps its notes", async () => {
  const { project } = await createProjectWithTasks(database, { openCount: 2 });
  await database.saveRecord("notes", { title: "Soil", projectId: project.id });

  await database.runWrite(deleteProject, project.id);

  expect(await database.listRecords("tasks")).toHaveLength(0);
  expect(await database.listRecords("notes")).toHaveLength(1);
});

test("deleting a branch deletes only its own tasks", async () => {
  const { project, tasks } = await createProjectWithTasks(database, { openCount: 1 });
  const branch = await database.runWrite(createBranch, { projectId: project.id, name: "Beds" });
  await database.runWrite(createTask, { projectId: project.id, branchId: branch.id, title: "Dig" });

  await database.runWrite(deleteBranch, branch.id);

  expect(await database.listRecords("tasks")).toEqual(tasks);
});

test("a moved branch takes its new index", async () => {
  const { project } = await createProjectWithTasks(database);
  await database.runWrite(createBranch, { projectId: project.id, name: "Beds" });
  const { id } = await database.runWrite(createBranch, { projectId: project.id, name: "Paths" });

  await database.runWrite(moveBranch, { id, toIndex: 0 });

  expect(await database.runRead(listBranches, project.id)).toMatchObject([
    { name: "Paths" },
    { name: "Beds" },
  ]);
});

test("reordering two tasks writes no other task", async () => {
  const { tasks } = await createProjectWithTasks(database, { openCount: 3 });

  const changes = await database.recordChanges(reorderTasks, [
    tasks[1].id,
    tasks[0].id,
    tasks[2].id,
  ]);

  expect(changes.map(({ after }) => after.title)).toEqual(["Task 2", "Task 1"]);
});

test("tasks with an equal order can be reordered", async () => {
  const { project, tasks } = await createProjectWithTasks(database, { openCount: 1 });
  const task = await database.saveRecord("tasks", {
    projectId: project.id,
    title: "Dig",
    order: 0,
  });

  await database.runWrite(reorderTasks, [task.id, tasks[0].id]);

  const { branches } = await database.runRead(findProjectDetail, project.id);
  expect(branches[0].tasks).toMatchObject([{ title: "Dig" }, { title: "Task 1" }]);
});

test("two editors that change different answers both keep theirs", async () => {
  const { project } = await createProjectWithTasks(database);
  const saveAnswers = (answers) =>
    database.runWrite(editProjectAnswers, {
      id: project.id,
      answers: { ...project.w5h1, ...answers },
      loadedAnswers: project.w5h1,
    });
  await saveAnswers({ who: "Me" });

  const { w5h1 } = await saveAnswers({ why: "Tomatoes" });

  expect(w5h1).toMatchObject({ who: "Me", why: "Tomatoes" });
});

test.each([
  ["no task", {}, "Tomatoes", "A harvest needs"],
  ["an open task", { doneCount: 1, openCount: 1 }, "Tomatoes", "A harvest needs"],
  ["a blank reflection", { doneCount: 1 }, "  ", "Write a line"],
  ["a reflection of 2001 characters", { doneCount: 1 }, "a".repeat(2001), "1 character over"],
])("a harvest with %s is refused", async (_name, counts, harvestReflection, expectedMessage) => {
  const { project } = await createProjectWithTasks(database, counts);

  await expect(
    database.runWrite(harvestProject, { id: project.id, harvestReflection }),
  ).rejects.toThrow(expectedMessage);
});

describe("a harvested project", () => {
  let projectId;
  let taskId;

  beforeEach(async () => {
    const { project, tasks } = await createProjectWithTasks(database, { doneCount: 10 });
    projectId = project.id;
    taskId = tasks[0].id;
    await database.runWrite(harvestProject, { id: projectId, harvestReflection: "Tomatoes" });
  });

  test.each([
    [
      "a rename",
      editProject,
      () => ({ id: projectId, values: { title: "Yard" }, loadedValues: { title: "Garden" } }),
    ],
    ["a new branch", createBranch, () => ({ projectId, name: "Beds" })],
    ["a new task", createTask, () => ({ projectId, title: "Dig" })],
    [
      "a new resource",
      createResource,
      () => ({ projectId, kind: "link", url: "https://example.org" }),
    ],
    ["unchecking a task", setTaskDone, () => ({ id: taskId, done: false })],
    ["moving a task out", moveTask, () => ({ id: taskId, projectId: null, branchId: null })],
    ["deleting a task", deleteTask, () => taskId],
  ])("refuses %s", async (_name, write, getVariables) => {
    await expect(database.runWrite(write, getVariables())).rejects.toThrow(
      "is harvested and read-only",
    );
  });

  test("reopens at the stage of its score, with its reflection", async () => {
    await database.runWrite(reopenProject, projectId);

    expect(await database.runRead(findProjectDetail, projectId)).toMatchObject({
      stage: "sapling",
      harvestReflection: "Tomatoes",
    });
  });
});
