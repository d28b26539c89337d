import { screen } from "expo-router/testing-library";

import { saveConflictCopy } from "../../storage/editorWrites";
import { harvestProject } from "../../storage/projects";
import { createProjectWithTasks } from "../../test/factories";
import { createTestNote } from "../../test/noteFactories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test("the first pull shows a skeleton instead of the empty state", async () => {
  app.services.connectivity.setIsOnline(true);

  await app.renderAt("/");

  expect(await screen.findByText("Bringing your forest over…")).toBeOnTheScreen();
  expect(screen.queryByText("Plant your first seed")).not.toBeOnTheScreen();
});

test.each([
  ["/habits", "Start with one small habit"],
  ["/calendar", "A clear day. Tap a time to plan."],
])("in an empty account, %s says %j", async (url, expectedText) => {
  await app.renderAt(url);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a stage filter without projects says when they appear", async () => {
  await createProjectWithTasks(app.database);
  await app.renderAt("/");

  await pressControl("Sapling", "radio");

  expect(await screen.findByText("Saplings appear at 100 points.")).toBeOnTheScreen();
});

test("a note search without a match offers to create that note", async () => {
  await createTestNote(app.database, "Soil");
  await app.renderAt("/notes");
  await fillField("Search notes", "tiles");
  await screen.findByText("No notes match “tiles”.");

  await pressControl("Create it");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("tiles");
});

test("Try again loads a screen whose read failed", async () => {
  await app.renderAt("/reminders");
  await screen.findByText("Nothing to remember");
  const read = jest.spyOn(app.account.database, "read").mockRejectedValue(new Error("I/O error"));
  await pressControl("Past", "tab");
  await screen.findByText("That didn't load.");
  read.mockRestore();

  await pressControl("Try again");

  expect(await screen.findByText("Nothing slipped by")).toBeOnTheScreen();
});

test("a tab says when the phone is offline", async () => {
  await app.renderAt("/");

  expect(await screen.findByText("Offline. Everything is saved on this phone.")).toBeOnTheScreen();
});

test("Reopen makes a harvested project editable", async () => {
  const { project } = await createProjectWithTasks(app.database, { doneCount: 1 });
  await app.database.runWrite(harvestProject, { id: project.id, harvestReflection: "Herbs" });
  await app.renderAt(`/projects/${project.id}`);
  await screen.findByText("Harvested. Reopen to make changes.");

  await pressControl("Reopen");

  expect(await screen.findByRole("button", { name: "Add leaf" })).toBeOnTheScreen();
});

test.each([
  [95, 0],
  [96, 1],
])("a project title of %i characters shows %i counters", async (length, expectedCount) => {
  await app.renderAt("/");
  await pressControl("New project");

  await fillField("Title", "a".repeat(length));

  expect(screen.queryAllByText(`${length}/120`).length).toBe(expectedCount);
});

test("two notes with one title both have a badge", async () => {
  await app.database.saveRecord("notes", { title: "Soil" });
  await app.database.saveRecord("notes", { title: "soil" });

  await app.renderAt("/notes");

  expect((await screen.findAllByText("Duplicate title")).length).toBe(2);
});

test("the search of a long picker ignores accents", async () => {
  for (const title of ["Plantação", ..."ABCDEFGH"])
    await app.database.saveRecord("projects", { title });
  await app.renderAt("/focus");
  await advanceTime(1000);
  await pressControl(/^Project/);

  await fillField("Search", "plantacao");

  expect(screen.getByRole("radio", { name: "Plantação" })).toBeOnTheScreen();
});

test("a note with a conflict copy says that both versions are kept", async () => {
  const note = await createTestNote(app.database, "Soil");
  await app.database.runWrite(saveConflictCopy, "notes", note);

  await app.renderAt(`/notes/${note.id}`);

  expect(await screen.findByText("Edited on two devices. We kept both.")).toBeOnTheScreen();
});

test("the Inbox tab counts the open captures", async () => {
  await app.database.saveRecord("captures", { kind: "text", text: "Buy twine" });

  await app.renderAt("/");

  expect(await screen.findByHintText("1 to sort")).toHaveAccessibleName("Inbox");
});
