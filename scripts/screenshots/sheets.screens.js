import { test } from "../../e2e/support/fixtures";
import { openProject } from "../../e2e/support/projectSteps";
import { getControl, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

async function saveSheetScreenshot(page, name) {
  await saveScreenshot(page, name);
  await pressControl(page, "Close");
}

test("a project's small sheets", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Thesis draft");
  await pressControl(page, "Menu for Draft the methods chapter");
  await saveScreenshot(page, "task-menu");
  await pressControl(page, "Move");
  await saveSheetScreenshot(page, "task-move");
  await pressControl(page, "Menu for Check every citation");
  await saveSheetScreenshot(page, "task-menu-reorder");
  await pressControl(page, /^Edit Writing/);
  await saveSheetScreenshot(page, "branch-menu");
  await pressControl(page, "Add branch");
  await saveSheetScreenshot(page, "branch-form");
  await pressControl(page, "Roots", "tab");
  await pressControl(page, "Add a link");
  await saveSheetScreenshot(page, "canvas-link-form");
  await pressControl(page, "Trunk", "tab");
  await pressControl(page, /strategy/i);
  await saveSheetScreenshot(page, "canvas-strategy-editor");
});

test("the menus of resources, blocks, sessions and reminders", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  const menuButtons = getControl(page, /^Menu for /);
  await openProject(page, "Balcony garden");
  await pressControl(page, "Roots", "tab");
  await getControl(page, "Add a link").waitFor();
  await menuButtons.first().click();
  await saveSheetScreenshot(page, "resource-link-menu");
  await menuButtons.last().click();
  await saveSheetScreenshot(page, "resource-note-menu");
  await page.goto("/focus/history");
  await menuButtons.first().click();
  await saveSheetScreenshot(page, "focus-session-menu");
  await page.goto("/reminders");
  await menuButtons.first().click();
  await saveSheetScreenshot(page, "reminder-menu");
  await page.goto("/calendar");
  await pressControl(page, /^Lab call/);
  await pressControl(page, "Block menu");
  await saveScreenshot(page, "calendar-block-menu");
});

test("the small sheets of the other tabs", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Profile");
  await pressControl(page, "Show my events", "switch");
  await pressControl(page, /^Provider/);
  await saveSheetScreenshot(page, "picker");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  await pressControl(page, /^Dentist/);
  await saveSheetScreenshot(page, "calendar-device-event");
  await pressControl(page, "Notes", "tab");
  await pressControl(page, "Garden", "radio");
  await pressControl(page, /^Rename/);
  await saveSheetScreenshot(page, "notes-rename-category");
  await pressControl(page, "Inbox", "tab");
  await pressControl(page, /^Companion planting/);
  await pressControl(page, /menu/i);
  await saveScreenshot(page, "capture-menu");
  await page.getByRole("dialog").getByRole("button", { name: "Edit" }).click();
  await saveSheetScreenshot(page, "capture-form");
});
