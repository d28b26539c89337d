import path from "node:path";

import { test } from "../../e2e/support/fixtures";
import { startNote } from "../../e2e/support/noteSteps";
import { openProject } from "../../e2e/support/projectSteps";
import { fillField, getControl, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

test("the note list and the editor", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Notes", "tab");
  await saveScreenshot(page, "notes");
  await pressControl(page, "Interview method");
  await saveScreenshot(page, "note");
  await getText(page, "Print the timeline cards").click();
  await saveScreenshot(page, "note-editing");

  await page.keyboard.type(" for [[s");
  await saveScreenshot(page, "note-link-picker");
  await pressControl(page, "Sampling plan, Research");
  await pressControl(page, "Turn into a leaf");
  await saveScreenshot(page, "note-task-sheet");
});

test("note filters and sheets", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Notes", "tab");
  await fillField(page, "Search notes", "tiles");
  await saveScreenshot(page, "notes-no-match");
  await fillField(page, "Search notes", "seed");
  await pressControl(page, "Garden", "radio");
  await saveScreenshot(page, "notes-filtered");
  await pressControl(page, "Soil mix for pots");
  await fillField(page, "Title", "Compost");
  await saveScreenshot(page, "note-title-taken");
  await pressControl(page, "Note menu");
  await saveScreenshot(page, "note-menu");
  await pressControl(page, "Category");
  await saveScreenshot(page, "note-category");
});

test("a first note", async ({ page }) => {
  await pressControl(page, "Notes", "tab");
  await saveScreenshot(page, "notes-empty");
  await startNote(page, "Sketches");
  await saveScreenshot(page, "note-new");
  await page.keyboard.type("A first try for the [[Cover]]\n");
  await pressControl(page, "More tools");
  await saveScreenshot(page, "note-more-tools");
  const fileChooser = page.waitForEvent("filechooser");
  await pressControl(page, "Add an image");
  await (await fileChooser).setFiles(path.join(__dirname, "../../assets/icon.png"));
  await getControl(page, "Image").waitFor();
  await saveScreenshot(page, "note-image");
  await pressControl(page, "Cover, missing note", "link");
  await saveScreenshot(page, "note-missing-link");
});

test("search", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Search");
  await saveScreenshot(page, "search-start");
  await fillField(page, "Search everything", "seed");
  await saveScreenshot(page, "search");
  await fillField(page, "Search everything", "zeppelin");
  await saveScreenshot(page, "search-no-match");
});

test("recent searches", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Search");
  await fillField(page, "Search everything", "seed");
  await pressControl(page, /^Compost, /);
  await pressControl(page, "Back");
  await pressControl(page, "Clear search");
  await saveScreenshot(page, "search-recent");
});

test("notes among a project's resources", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Balcony garden");
  await getText(page, "Roots").last().click();
  await getControl(page, "Add a note").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "canvas-notes");
  await pressControl(page, "Add a note");
  await saveScreenshot(page, "canvas-attach-note");
  await pressControl(page, "Close");
  await pressControl(page, /^Compost/);
  await getText(page, "In the roots of").waitFor();
  await saveScreenshot(page, "note-attached-projects");
});
