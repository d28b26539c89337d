import { act, screen } from "expo-router/testing-library";

import { openItem } from "../../hooks/common/itemActions";
import { harvestProject } from "../../storage/projects";
import { createProjectWithTasks } from "../../test/factories";
import { createTestNote } from "../../test/noteFactories";
import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

let app, project, task;

beforeEach(async () => {
  app = await createTestApp();
  const records = await createProjectWithTasks(app.database, { doneCount: 1 });
  project = records.project;
  [task] = records.tasks;
});

test("a note's menu opens its project", async () => {
  const note = await createTestNote(app.database, "Soil", "", { projectId: project.id });
  await app.renderAt(`/notes/${note.id}`);

  await pressControl("Note menu");
  await pressControl("Open project");

  expect(screen).toHavePathname(`/projects/${project.id}`);
});

test("a session in the focus history opens its project", async () => {
  await app.database.saveRecord("focusSessions", {
    projectId: project.id,
    plannedMin: 25,
    startedAt: "2027-01-12T08:00:00.000Z",
    endedAt: "2027-01-12T08:25:00.000Z",
    completed: true,
    pointsAwarded: 25,
  });
  await app.renderAt("/focus/history");

  await pressControl(/^Garden, 8:00/);

  expect(screen).toHavePathname(`/projects/${project.id}`);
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
