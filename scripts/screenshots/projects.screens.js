import { range } from "es-toolkit/math/range";

import { createDemoBuilder } from "../../dev/demo/demoBuilder";
import { test } from "../../e2e/support/fixtures";
import {
  addTasks,
  completeTasks,
  createProject,
  openProject,
} from "../../e2e/support/projectSteps";
import { fillField, getControl, getText, pressControl, signIn } from "../../e2e/support/steps";
import { openAccountWithRecords, openDemoAccount, saveScreenshot } from "./support";

test("sign-in and the first pull", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDevice({ isSignedIn: false });
  await saveScreenshot(page, "sign-in");
  await page.context().setOffline(true);
  await saveScreenshot(page, "sign-in-offline");
  await page.context().setOffline(false);
  await page.route("**/sync/pull*", () => {});
  await signIn(page);
  await saveScreenshot(page, "projects-first-pull");
});

test("the empty project list", { tag: "@main" }, async ({ page }) => {
  await getText(page, "Plant your first seed").waitFor();
  await saveScreenshot(page, "projects-empty");
});

test("the project list and the canvas", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await saveScreenshot(page, "projects");
  await openProject(page, "Thesis draft");
  await saveScreenshot(page, "canvas");
  await pressControl(page, "Back");
  await pressControl(page, "Harvest", "radio");
  await getControl(page, /^Kitchen remodel/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "projects-harvested");
  await openProject(page, "Kitchen remodel");
  await saveScreenshot(page, "canvas-harvested");
  await pressControl(page, "Set the budget");
  await saveScreenshot(page, "task-read-only");
});

test("a resting project", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, /^Resting/);
  await getText(page, "Learn Portuguese").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "projects-archived");
  await openProject(page, "Learn Portuguese");
  await saveScreenshot(page, "canvas-archived");
});

test("the canvas's sections and sheets", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Thesis draft");
  await pressControl(page, /^Draft the methods chapter, due/);
  await page.getByText("Edit leaf").waitFor();
  await saveScreenshot(page, "canvas-task-form");
  await pressControl(page, "Close");
  await pressControl(page, "Add leaf");
  await saveScreenshot(page, "canvas-add-task");
  await pressControl(page, "Close");
  await pressControl(page, "Trunk", "tab");
  await saveScreenshot(page, "canvas-strategy");
  await pressControl(page, /^Edit Roots/);
  await saveScreenshot(page, "canvas-answers-editor");
  await pressControl(page, "Done");
  await page.getByText("By the end of term").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "canvas-answers");
  await page.getByText("Add a link").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "canvas-resources");
  await pressControl(page, "Project menu");
  await saveScreenshot(page, "canvas-menu");
  await pressControl(page, "Delete");
  await saveScreenshot(page, "canvas-delete-dialog");
  await pressControl(page, "Delete");
  await getControl(page, "Undo").waitFor();
  await saveScreenshot(page, "projects-undo");
});

test("a project that reaches a new stage", async ({ openDevice }) => {
  const { addRecord, records } = createDemoBuilder();
  const { id: projectId } = addRecord("projects", "Herb bed", { title: "Herb bed" });
  for (const order of range(11)) {
    addRecord("tasks", order, { projectId, order, title: `Sow row ${order + 1}`, done: order < 9 });
  }
  const page = await openAccountWithRecords(openDevice, records);
  await openProject(page, "Herb bed");
  await completeTasks(page, ["Sow row 10"]);
  await page.getByText("10 of 11").waitFor();
  await saveScreenshot(page, "canvas-stage-celebration", { isTransient: true });
});

test("a first project, from empty to harvest", async ({ page }) => {
  await page.context().setOffline(true);
  await saveScreenshot(page, "projects-empty-offline");
  await pressControl(page, "Plant a seed");
  await pressControl(page, "Plant");
  await saveScreenshot(page, "projects-form-error");
  await pressControl(page, "Close");
  await page.context().setOffline(false);
  await createProject(page, "Garden");
  for (const stageLabel of ["Sapling", "Tree", "Harvest"]) {
    await pressControl(page, stageLabel, "radio");
    await saveScreenshot(page, `projects-${stageLabel.toLowerCase()}-empty`);
  }
  await pressControl(page, "All", "radio");
  await openProject(page, "Garden");
  await saveScreenshot(page, "canvas-empty");
  await addTasks(page, ["Dig the bed", "Sow the beans"]);
  await completeTasks(page, ["Dig the bed", "Sow the beans"]);
  await page.getByText("2 of 2").waitFor();
  await saveScreenshot(page, "canvas-task-done", { isTransient: true });
  await pressControl(page, "Harvest");
  await fillField(page, "What did I gain?", "Beans are easier than I thought.");
  await saveScreenshot(page, "canvas-harvest-form");
  await pressControl(page, "Harvest and seal");
  await getControl(page, "Reopen").waitFor();
  await saveScreenshot(page, "canvas-harvest-celebration", { isTransient: true });
  await pressControl(page, "Back");
  await saveScreenshot(page, "projects-all-harvested");
  await pressControl(page, "Seed", "radio");
  await saveScreenshot(page, "projects-seed-empty");
  await page.goto("/projects/unknown");
  await page.getByText("Go back").waitFor();
  await saveScreenshot(page, "canvas-not-found");
});
