import { deleteNote } from "../../storage/notes";
import { deleteProject, harvestProject, reopenProject } from "../../storage/projects";
import { attachNote } from "../../storage/resources";
import { createTask, deleteTask } from "../../storage/tasks";
import { revertChanges } from "../../storage/undo";
import { createTestDatabase } from "../../test/database";
import { createProjectWithTasks } from "../../test/factories";

let database;
let project;
let tasks;

function runHarvest() {
  return database.runWrite(harvestProject, { id: project.id, harvestReflection: "Tomatoes" });
}

beforeEach(async () => {
  database = await createTestDatabase();
  ({ project, tasks } = await createProjectWithTasks(database, { doneCount: 2 }));
});

test("Undo cannot restore a task to a project that was harvested since", async () => {
  const changes = await database.recordChanges(deleteTask, tasks[0].id);
  await runHarvest();

  await expect(database.runWrite(revertChanges, changes)).rejects.toThrow("read-only");
});

test("Undo of Reopen is refused once the project has an open task", async () => {
  await runHarvest();
  const changes = await database.recordChanges(reopenProject, project.id);
  await database.runWrite(createTask, { projectId: project.id, title: "Dig" });

  await expect(database.runWrite(revertChanges, changes)).rejects.toThrow("A harvest needs");
});

test("Undo of Reopen restores the harvest", async () => {
  const { harvestedAt } = await runHarvest();
  const changes = await database.recordChanges(reopenProject, project.id);

  await database.runWrite(revertChanges, changes);

  expect(await database.findRecord("projects", project.id)).toMatchObject({ harvestedAt });
});

test("Undo restores the tasks of a deleted harvested project", async () => {
  await runHarvest();
  const changes = await database.recordChanges(deleteProject, project.id);

  await database.runWrite(revertChanges, changes);

  expect(await database.listRecords("tasks")).toHaveLength(2);
});

test("Undo attaches a deleted note to its harvested project again", async () => {
  const note = await database.saveRecord("notes", { title: "Soil" });
  await database.runWrite(attachNote, { projectId: project.id, noteId: note.id });
  await runHarvest();
  const changes = await database.recordChanges(deleteNote, note.id);

  await database.runWrite(revertChanges, changes);

  expect(await database.listRecords("resources")).toMatchObject([{ noteId: note.id }]);
});
