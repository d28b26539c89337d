import { act, screen } from "expo-router/testing-library";

import { openItem } from "../../hooks/common/itemActions";
import { createProjectWithTasks } from "../../test/factories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

describe("the project form", () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
    await app.renderAt("/");
    await pressControl("New project");
  });

  test.each([
    ["   ", "Give your seed a name."],
    ["a".repeat(132), "12 characters over"],
  ])("keeps the invalid title %j and says why", async (title, expectedMessage) => {
    await fillField("Title", title);

    await pressControl("Plant");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveProp("value", title);
  });

  test("keeps the title when the save fails", async () => {
    jest.spyOn(app.account.database, "write").mockRejectedValue(new Error("disk full"));
    await fillField("Title", "Garden");

    await pressControl("Plant");

    expect(screen.getByText("Couldn't save. Your words are still here.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Garden");
  });

  test("asks before discarding typed text", async () => {
    await fillField("Title", "Garden");

    await pressControl("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the canvas", () => {
  let database;
  let project;
  let tasks;

  beforeEach(async () => {
    const app = await createTestApp();
    database = app.database;
    ({ project, tasks } = await createProjectWithTasks(database, { openCount: 2 }));
    await app.renderAt(`/projects/${project.id}`);
  });

  test("says what is left before a harvest", async () => {
    expect(await screen.findByText("Finish 2 more leaves to harvest.")).toBeOnTheScreen();
  });

  test("collapses a task shortly after it is done", async () => {
    await pressControl("Task 1", "checkbox");

    await advanceTime(3000);

    expect(screen.getByRole("button", { name: "1 done" })).toBeCollapsed();
  });

  test("restores a deleted task with Undo", async () => {
    await pressControl("Menu for Task 1");
    await pressControl("Delete");

    await pressControl("Undo");

    expect(await database.listRecords("tasks")).toHaveLength(2);
  });

  test("moves a task down its branch", async () => {
    await pressControl("Menu for Task 1");

    await pressControl("Move down");
    await advanceTime(1000);

    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName("Task 2");
  });

  test("adds a bare host as a link resource", async () => {
    await pressControl("Roots", "tab");
    await pressControl("Add a link");
    await fillField("Address", "example.org/beds");

    await pressControl("Add");

    expect(await database.listRecords("resources")).toMatchObject([
      { kind: "link", url: "https://example.org/beds" },
    ]);
  });

  test("completes a task from its sheet", async () => {
    await pressControl("Task 1");

    await pressControl("Mark as done");

    expect((await database.findRecord("tasks", tasks[0].id)).done).toBe(true);
  });

  test("deletes a task from its sheet's menu", async () => {
    await pressControl("Task 1");

    await pressControl("Leaf menu");
    await pressControl("Delete");

    expect(await database.listRecords("tasks")).toEqual([tasks[1]]);
  });

  test("opens a notification's task over the sheet of another task", async () => {
    await pressControl("Task 1");

    act(() => openItem({ type: "task", id: tasks[1].id }));

    expect(await screen.findByDisplayValue("Task 2")).toBeOnTheScreen();
  });

  test("confirms a project's deletion with the counts of what it holds", async () => {
    await pressControl("Project menu");

    await pressControl("Delete");

    expect(screen.getByText(/^Its 2 leaves will go with it/)).toBeOnTheScreen();
  });

  test("autosaves the strategy", async () => {
    await pressControl("Trunk", "tab");
    await pressControl(/^Strategy/);

    await fillField("Strategy", "One bed at a time");
    await advanceTime(500);

    expect((await database.findRecord("projects", project.id)).strategy).toBe("One bed at a time");
  });

  test("shows a task's due date and time", async () => {
    await pressControl("Task 1");
    await pressControl("Due, None");
    await fillField("Due picker", "2027-01-13");
    await pressControl("Time, None");
    await fillField("Time picker", "14:30");

    await pressControl("Save");

    expect(await screen.findByText("Tomorrow 14:30")).toBeOnTheScreen();
  });
});

test("a link to a missing project says that it is gone", async () => {
  const { renderAt } = await createTestApp();

  await renderAt("/projects/unknown");

  expect(await screen.findByText("This one is no longer here.")).toBeOnTheScreen();
});

test("the canvas shows a long title in full", async () => {
  const title = "Turn the strip behind the garage into a kitchen garden";
  const { database, renderAt } = await createTestApp();
  const { project } = await createProjectWithTasks(database, { title });

  await renderAt(`/projects/${project.id}`);

  expect(await screen.findByRole("heading", { name: title })).not.toHaveProp("numberOfLines");
});

test("the canvas announces a new stage", async () => {
  const { database, renderAt } = await createTestApp();
  const { project } = await createProjectWithTasks(database, { doneCount: 9, openCount: 1 });
  await renderAt(`/projects/${project.id}`);

  await pressControl("Task 10", "checkbox");

  expect(await screen.findByText("It's a Sapling now")).toBeOnTheScreen();
});

describe("a branch's menu", () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
    const { id: projectId } = await app.database.saveRecord("projects", { title: "Garden" });
    const { id: branchId } = await app.database.saveRecord("branches", { projectId, name: "Beds" });
    await app.database.saveRecord("tasks", { projectId, branchId, title: "Dig" });
    await app.renderAt(`/projects/${projectId}`);
    await pressControl("Menu for Beds");
  });

  test("renames it", async () => {
    await pressControl("Rename");
    await fillField("Name", "Borders");

    await pressControl("Save");

    expect(await app.database.listRecords("branches")).toMatchObject([{ name: "Borders" }]);
  });

  test("confirms its deletion with the count of its tasks", async () => {
    await pressControl("Delete");

    expect(screen.getByText("Its 1 leaf will go with it.")).toBeOnTheScreen();
  });
});
