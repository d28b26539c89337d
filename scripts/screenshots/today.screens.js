import { test } from "../../e2e/support/fixtures";
import { fillField, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

test("Today and the weekly review", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, /^Today, /);
  await saveScreenshot(page, "today");
  for (const view of ["Upcoming", "Anytime", "Done"]) {
    await pressControl(page, view, "tab");
    await saveScreenshot(page, `today-${view.toLowerCase()}`);
  }
  await pressControl(page, "Review");
  await pressControl(page, "Previous week");
  await saveScreenshot(page, "review");
  await getText(page, "Waiting for you").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "review-end");
});

test("planning a day", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice, { now: "2027-01-12T16:41:00Z" });
  await pressControl(page, /^Today, /);
  await pressControl(page, "Plan my day");
  await saveScreenshot(page, "today-plan");
  await pressControl(page, /^Add \d blocks?$/);
  await pressControl(page, /^Book the physio, due/);
  await saveScreenshot(page, "today-task");
});

test("a day with nothing left to plan", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, /^Today, /);
  await pressControl(page, "Plan my day");
  await pressControl(page, /^Add \d blocks?$/);
  await pressControl(page, "Plan my day");
  await getText(page, "Your day is planned").waitFor();
  await saveScreenshot(page, "today-plan-empty");
});

test("the coach", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, /^Profile/);
  await pressControl(page, "Test key");
  await saveScreenshot(page, "coach-profile");
  await pressControl(page, /^Model/);
  await saveScreenshot(page, "coach-key");
  await pressControl(page, "Save");
  await pressControl(page, "Back");
  await saveScreenshot(page, "coach");
  await pressControl(page, "Why this?");
  await saveScreenshot(page, "coach-basis");
});

test("a new account's Today and review", async ({ page }) => {
  await page.goto("/review");
  await getText(page, "A quiet week").waitFor();
  await saveScreenshot(page, "review-empty");
  await page.goto("/today");
  await getText(page, "A clear day").waitFor();
  await saveScreenshot(page, "today-empty");
  for (const view of ["Done", "Anytime", "Upcoming"]) {
    await pressControl(page, view, "tab");
    await saveScreenshot(page, `today-${view.toLowerCase()}-empty`);
  }
  await pressControl(page, "Add leaf");
  await fillField(page, "Leaf", "Call the bank tomorrow at 10am");
  await saveScreenshot(page, "today-add");
});
