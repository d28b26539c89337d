import { act, screen } from "expo-router/testing-library";

import { openItem } from "../../hooks/common/itemActions";
import { deleteProject, harvestProject } from "../../storage/projects";
import { attachNote } from "../../storage/resources";
import { createProjectWithTasks } from "../../test/factories";
import { createTestNote } from "../../test/noteFactories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

let app, project, task;

async function openNoteMenu(note) {
  await app.renderAt(`/notes/${note.id}`);
  await advanceTime(1000);
  await pressControl("Note menu");
}

beforeEach(async () => {
  app = await createTestApp();
  const records = await createProjectWithTasks(app.database, { doneCount: 1 });
  project = records.project;
  [task] = records.tasks;
});

test("opening a note twice, as a double tap does, needs one Back", async () => {
  const note = await createTestNote(app.database, "Soil");
  await app.renderAt("/notes");
  act(() => openItem({ type: "note", id: note.id }));
  act(() => openItem({ type: "note", id: note.id }));

  await pressControl("Back");

  expect(screen).toHavePathname("/notes");
});

test("opening a new note from its own editor needs one Back", async () => {
  await app.renderAt("/notes");
  await pressControl("New note");
  await fillField("Title", "Soil");
  await advanceTime(1000);
  const [note] = await app.database.listRecords("notes");
  act(() => openItem({ type: "note", id: note.id }));

  await pressControl("Back");

  expect(screen).toHavePathname("/notes");
});

test("Back returns from a backlink to the note that listed it", async () => {
  const note = await createTestNote(app.database, "Soil");
  await createTestNote(app.database, "Beds", "[[Soil]]");
  await app.renderAt(`/notes/${note.id}`);
  await pressControl("Beds, Soil");
  await screen.findByDisplayValue("Beds");

  await pressControl("Back");

  expect(screen).toHavePathname(`/notes/${note.id}`);
});

test("a note's menu opens its project", async () => {
  const note = await createTestNote(app.database, "Soil", "", { projectId: project.id });
  await openNoteMenu(note);

  await pressControl("Open project");

  expect(screen).toHavePathname(`/projects/${project.id}`);
});

test("a note's menu does not offer its deleted project", async () => {
  const note = await createTestNote(app.database, "Soil", "", { projectId: project.id });
  await app.database.runWrite(deleteProject, project.id);

  await openNoteMenu(note);

  expect(screen.getByText("Remind me")).toBeOnTheScreen();
  expect(screen.queryByText("Open project")).not.toBeOnTheScreen();
});

test("a note opens a project that has it as a resource", async () => {
  const note = await createTestNote(app.database, "Soil");
  await app.database.runWrite(attachNote, { projectId: project.id, noteId: note.id });
  await app.renderAt(`/notes/${note.id}`);

  await pressControl("Garden");

  expect(screen).toHavePathname(`/projects/${project.id}`);
});

test("the canvas lists the project's habits, notes, reminders and blocks", async () => {
  const { database } = app;
  const [start, end] = ["2027-01-13T09:00:00.000Z", "2027-01-13T10:00:00.000Z"];
  const link = { linkedType: "project", linkedId: project.id };
  await database.saveRecord("habits", { name: "Water", weekdays: [1], projectId: project.id });
  await database.saveRecord("notes", { title: "Soil", projectId: project.id });
  await database.saveRecord("reminders", { text: "Call", fireAt: start, ...link });
  await database.saveRecord("calendarBlocks", { title: "Dig", start, end, taskId: task.id });
  await app.renderAt(`/projects/${project.id}`);

  await pressControl("Linked", "tab");

  expect((await screen.findAllByText(/^(Water|Soil|Call|Dig)$/)).length).toBe(4);
});

test("Remind me on a note among the resources links the reminder to the note", async () => {
  await createTestNote(app.database, "Soil", "", { projectId: project.id });
  await app.renderAt(`/projects/${project.id}`);
  await pressControl("Roots", "tab");
  await pressControl("Menu for Soil");

  await pressControl("Remind me");

  expect(await screen.findByRole("button", { name: "Linked to, Soil" })).toBeOnTheScreen();
});

describe("a completed focus session", () => {
  beforeEach(async () => {
    await app.database.saveRecord("focusSessions", {
      projectId: project.id,
      taskId: task.id,
      plannedMin: 25,
      startedAt: "2027-01-12T08:00:00.000Z",
      endedAt: "2027-01-12T08:25:00.000Z",
      completed: true,
      pointsAwarded: 25,
    });
  });

  test("opens its project from the history", async () => {
    await app.renderAt("/focus/history");

    await pressControl(/^Garden, 8:00/);

    expect(screen).toHavePathname(`/projects/${project.id}`);
  });

  test("opens its task from the history", async () => {
    await app.renderAt("/focus/history");
    await pressControl("Menu for the session at 8:00");

    await pressControl("Open leaf");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Task 1");
  });

  test("counts on its project's canvas", async () => {
    await app.renderAt(`/projects/${project.id}`);

    expect(await screen.findByText("25m in focus")).toBeOnTheScreen();
  });

  test("counts in its task's sheet", async () => {
    await app.renderAt("/search");

    act(() => openItem({ type: "task", id: task.id }));

    expect(await screen.findByText("25m")).toBeOnTheScreen();
  });
});

test("a harvested project's task lists its reminders", async () => {
  await app.database.saveRecord("reminders", {
    text: "Send the photos",
    fireAt: "2027-01-13T09:00:00.000Z",
    linkedType: "task",
    linkedId: task.id,
  });
  await app.database.runWrite(harvestProject, { id: project.id, harvestReflection: "Herbs" });
  await app.renderAt("/");

  act(() => openItem({ type: "task", id: task.id }));

  expect(await screen.findByText("Send the photos")).toBeOnTheScreen();
});

test.each(["project", "focus"])("a tap on a %s notification closes an open sheet", async (type) => {
  await app.renderAt("/");
  await pressControl("New project");

  act(() =>
    app.services.notifier.sendResponse({ action: "open", target: { type, id: project.id } }),
  );
  await advanceTime(1000);

  expect(screen.queryByLabelText("Title")).not.toBeOnTheScreen();
});
