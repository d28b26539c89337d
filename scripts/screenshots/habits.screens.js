import { test } from "../../e2e/support/fixtures";
import { openProject } from "../../e2e/support/projectSteps";
import { getControl, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

test("the habit list and a habit's detail", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Habits", "tab");
  await saveScreenshot(page, "habits-permission");
  await pressControl(page, "Turn on");
  await saveScreenshot(page, "habits");
  await pressControl(page, /^Write 300 words, /);
  await saveScreenshot(page, "habit");
  await getText(page, "Wed").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "habit-charts");
  await pressControl(page, "Habit menu");
  await pressControl(page, "Edit");
  await saveScreenshot(page, "habit-form");
});

test("an archived habit", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Habits", "tab");
  await pressControl(page, /^Write 300 words, /);
  await pressControl(page, /^Monday, 11 January, /);
  await saveScreenshot(page, "habit-day-menu");
  await pressControl(page, "Rest day");
  await pressControl(page, "Habit menu");
  await saveScreenshot(page, "habit-menu");
  await pressControl(page, "Archive");
  await getText(page, "Restore").waitFor();
  await saveScreenshot(page, "habit-archived");
  await pressControl(page, "Back");
  await pressControl(page, /^Archived/);
  await getControl(page, /^Write 300 words, /).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "habits-archived");
});

test("reminders and a project's linked items", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Balcony garden");
  await pressControl(page, "Linked", "tab");
  await saveScreenshot(page, "canvas-linked");
  await pressControl(page, "Add a reminder");
  await saveScreenshot(page, "reminder-form");
  await pressControl(page, /^Linked to/);
  await saveScreenshot(page, "reminder-item-picker");
  await page.goto("/reminders");
  await pressControl(page, "Turn on");
  await saveScreenshot(page, "reminders");
  await pressControl(page, "Done", "tab");
  await saveScreenshot(page, "reminders-done");
  await pressControl(page, "Past", "tab");
  await saveScreenshot(page, "reminders-past");
  await pressControl(page, /^Renew the parking permit/);
  await saveScreenshot(page, "reminder");
  await pressControl(page, "Reminder menu");
  await saveScreenshot(page, "reminder-form-menu");
});

test("no habits and no reminders", async ({ page }) => {
  await pressControl(page, "Habits", "tab");
  await saveScreenshot(page, "habits-empty");
  await page.goto("/reminders");
  await getText(page, "Nothing to remember").waitFor();
  await saveScreenshot(page, "reminders-empty");
  await pressControl(page, "Past", "tab");
  await saveScreenshot(page, "reminders-past-empty");
  await pressControl(page, "Done", "tab");
  await saveScreenshot(page, "reminders-done-empty");
});
