import { DEMO_TIME } from "../../e2e/support/demoAccount";
import { test } from "../../e2e/support/fixtures";
import { createProject, openProject } from "../../e2e/support/projectSteps";
import { getControl, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

test("the calendar and a block", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Profile");
  await pressControl(page, "Show my events", "switch");
  await saveScreenshot(page, "profile-calendar");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  await saveScreenshot(page, "calendar-day");
  await pressControl(page, "Week", "tab");
  await saveScreenshot(page, "calendar-week");
  await pressControl(page, /Lab call, Tuesday/);
  await saveScreenshot(page, "calendar-overlap");
  await pressControl(page, "Close");
  await page.locator("[role=dialog]").waitFor({ state: "detached" });
  await pressControl(page, /^Write 300 words, Tuesday/);
  await saveScreenshot(page, "calendar-block");
  await pressControl(page, "Edit");
  await saveScreenshot(page, "calendar-block-form");
  await pressControl(page, "45m", "radio");
  await pressControl(page, "Save");
  await saveScreenshot(page, "calendar-scope");
});

test("a focus session and its history", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Focus");
  await saveScreenshot(page, "focus-setup");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  await pressControl(page, /^Draft the methods chapter, /);
  await pressControl(page, "Start focus");
  await getControl(page, "Pause").waitFor();
  await page.clock.fastForward("15:30");
  await saveScreenshot(page, "focus");
  await pressControl(page, "Stop");
  await saveScreenshot(page, "focus-stop-dialog");
  await page.keyboard.press("Escape");
  await pressControl(page, "Back");
  await saveScreenshot(page, "focus-bar");
  await pressControl(page, /^Focus timer/);
  await page.clock.fastForward("10:30");
  await getText(page, "Take a break").waitFor();
  await saveScreenshot(page, "focus-break");
  await page.goto("/focus/history");
  await pressControl(page, "30 days", "tab");
  await saveScreenshot(page, "focus-history");
  await page.goto("/today");
  await pressControl(page, /^Draft the methods chapter, /);
  // Unlike `scrollIntoViewIfNeeded`, `hover` also scrolls a row out from under the sheet's footer.
  await getText(page, "In focus").hover();
  await saveScreenshot(page, "task-focus-total");
});

test("no blocks and no sessions", async ({ openDevice }) => {
  const page = await openDevice({ now: DEMO_TIME, locale: "en-US" });
  await pressControl(page, "Calendar", "tab");
  await getText(page, "A clear day. Tap a time to plan.").waitFor();
  await saveScreenshot(page, "calendar-empty");
  await pressControl(page, "Week", "tab");
  await saveScreenshot(page, "calendar-week-empty");
  await pressControl(page, "Forest", "tab");
  await pressControl(page, "Focus");
  await saveScreenshot(page, "focus-empty");
  await pressControl(page, "Focus history");
  await saveScreenshot(page, "focus-history-empty");
});

test("a session whose project is deleted", async ({ page }) => {
  await createProject(page, "Herb bed");
  await openProject(page, "Herb bed");
  await pressControl(page, "Focus");
  await pressControl(page, "Start");
  await pressControl(page, "Pause");
  await saveScreenshot(page, "focus-paused");
  await pressControl(page, "Back");
  await pressControl(page, "Project menu");
  await pressControl(page, "Delete");
  await pressControl(page, /^Focus timer/);
  await saveScreenshot(page, "focus-project-deleted");
});

test("a project's focus total, and a dragged block", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Balcony garden");
  await saveScreenshot(page, "canvas-focus-total");
  await page.goto("/calendar");
  await pressControl(page, "Go to date");
  await saveScreenshot(page, "calendar-date-picker");
  await pressControl(page, "Go to date");
  await getControl(page, /^Lab call/).hover();
  await page.mouse.down();
  await saveScreenshot(page, "calendar-drag", { isTransient: true });
});
