import { listAccessibilityViolations } from "./support/accessibility";
import { openDemoAccount } from "./support/demoAccount";
import { failRequests, interceptStatements } from "./support/failureSteps";
import { expect, test } from "./support/fixtures";
import { createProject, openProject } from "./support/projectSteps";
import { fillField, getControl, getText, pressControl } from "./support/steps";

/** Waits for the control `name`, then for no violation: an opening sheet has some until it rests. */
async function expectAccessible(page, name, role) {
  await getControl(page, name, role).first().waitFor();
  await expect.poll(() => listAccessibilityViolations(page), { timeout: 30_000 }).toEqual([]);
}

async function expectAccessibleSheet(page, openerName) {
  await pressControl(page, openerName);
  await expectAccessible(page, "Close");
  await pressControl(page, "Close");
}

test("sign-in is accessible", async ({ openDevice }) => {
  await expectAccessible(await openDevice({ isSignedIn: false }), "Continue with Google");
});

test("the Forest, the canvas and their sheets are accessible", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await expectAccessible(page, /^Today, /);
  await expectAccessibleSheet(page, "New project");
  await openProject(page, "Thesis draft");
  await expectAccessible(page, "Add leaf");
  await expectAccessibleSheet(page, "Add leaf");
  await expectAccessibleSheet(page, /^Draft the methods chapter, due/);
  await expectAccessibleSheet(page, "Add branch");
  await pressControl(page, "Project menu");
  await expectAccessible(page, "Delete");
  await pressControl(page, "Delete");
  await expectAccessible(page, "Cancel");
});

test("the inbox, notes and search are accessible", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice, { colorScheme: "dark" });
  await pressControl(page, "Capture a thought");
  await expectAccessible(page, "Thought", "textbox");
  await pressControl(page, "Back");
  await pressControl(page, "Inbox", "tab");
  await expectAccessible(page, /^Jingle idea/);
  await expectAccessibleSheet(page, "Sort all");
  await pressControl(page, /^Jingle idea/);
  await expectAccessible(page, "Share");
  await pressControl(page, "Back");
  await pressControl(page, "Notes", "tab");
  await expectAccessible(page, "Interview method");
  await pressControl(page, "Interview method");
  await expectAccessible(page, "Title", "textbox");
  await pressControl(page, "Back");
  await pressControl(page, "Search");
  await fillField(page, "Search everything", "seed");
  await expectAccessible(page, /^Compost, /);
});

test("habits, the calendar and focus are accessible at 320 pt", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice, { viewport: { width: 320, height: 640 } });
  await pressControl(page, "Habits", "tab");
  await expectAccessible(page, /^Write 300 words, /);
  await expectAccessibleSheet(page, "New habit");
  await pressControl(page, /^Write 300 words, /);
  await expectAccessible(page, "By weekday", "heading");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  await expectAccessible(page, /^Lab call/);
  await expectAccessibleSheet(page, /^New .*block/);
  await pressControl(page, "Week", "tab");
  await expectAccessible(page, /Lab call, Tuesday/);
  await expectAccessibleSheet(page, /Lab call, Tuesday/);
  await pressControl(page, "Forest", "tab");
  await pressControl(page, "Focus");
  await expectAccessible(page, "Start");
  await pressControl(page, "Start");
  await expectAccessible(page, "Pause");
  await pressControl(page, "Focus history");
  await expectAccessible(page, "By project", "heading");
});

test("Today, the review, Profile and reminders are accessible", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice, { colorScheme: "dark" });
  await pressControl(page, /^Today, /);
  await expectAccessible(page, "Start focus");
  await pressControl(page, "Review");
  await expectAccessible(page, "Time", "heading");
  await page.goto("/profile");
  await expectAccessible(page, /^Edited on two devices/);
  await expectAccessibleSheet(page, /^Provider/);
  await pressControl(page, /^Edited on two devices/);
  await expectAccessible(page, "Dismiss");
  await pressControl(page, "Back");
  await pressControl(page, /^Import, /);
  await expectAccessible(page, "Choose a file");
  await page.goto("/reminders");
  await expectAccessible(page, /^Menu for/);
  await expectAccessibleSheet(page, "New reminder");
});

test("a rejected record, a failed load and a failed save are accessible", async ({ page }) => {
  await failRequests(page, "**/sync/push", 413);
  await createProject(page, "Family history");
  await pressControl(page, /^Profile/);
  await pressControl(page, /^Couldn't sync/);
  await expectAccessible(page, "Try again");
  await pressControl(page, "Back");
  await pressControl(page, "Back");
  await interceptStatements(page, /FROM calendarBlocks|INTO projects/, "disk I/O error");
  await pressControl(page, /^Today, /);
  await expectAccessible(page, "Try again");
  await pressControl(page, "Back");
  await createProject(page, "Herb bed");
  await getText(page, /^Couldn't save/).waitFor();
  await expectAccessible(page, "Plant");
});

test("the tree and the charts have spoken summaries", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  const expectSummary = (summary, role = "img") =>
    expect(getControl(page, summary, role)).toBeVisible();
  await openProject(page, "Thesis draft");
  await expectSummary(/^Sapling with \d+ points.+5 of 6 roots.+\d+ of \d+ leaves done/);
  await pressControl(page, "Back");
  await pressControl(page, "Habits", "tab");
  await pressControl(page, /^Write 300 words, /);
  await expectSummary(/^Heatmap of the past year\. Done on \d+ days/);
  await expectSummary(/^Completion by weekday: Monday.+\d+%/);
  await page.goto("/review");
  await expectSummary(/^Monday, \d/);
  await page.goto("/focus/history");
  await expectSummary("Share of Balcony garden", "progressbar");
});
