import { saveAiKey } from "../../e2e/support/coachSteps";
import { failRequests, interceptStatements } from "../../e2e/support/failureSteps";
import { test } from "../../e2e/support/fixtures";
import { startNote } from "../../e2e/support/noteSteps";
import { createProject } from "../../e2e/support/projectSteps";
import { fillField, getControl, getText, pressControl } from "../../e2e/support/steps";
import { saveScreenshot } from "./support";

test("a screen that is loading", async ({ page }) => {
  await interceptStatements(page, /FROM calendarBlocks/);
  await pressControl(page, /^Today, /);
  await saveScreenshot(page, "loading");
});

test("screens that fail to load", async ({ page }) => {
  await interceptStatements(page, /FROM calendarBlocks/, "disk I/O error");
  await pressControl(page, /^Today, /);
  await getControl(page, "Try again").waitFor();
  await saveScreenshot(page, "load-failed-today");
  await pressControl(page, "Back");
  await pressControl(page, "Calendar", "tab");
  // The tab may have preloaded the current week.
  await pressControl(page, "Week", "tab");
  await pressControl(page, "Next week");
  await getControl(page, "Try again").waitFor();
  await saveScreenshot(page, "load-failed-calendar");
});

test("a form and a capture that fail to save", async ({ page }) => {
  await getText(page, "Plant a seed").waitFor();
  await interceptStatements(page, /INTO (projects|captures)/, "database or disk is full");
  await createProject(page, "Herb bed");
  await saveScreenshot(page, "save-failed-form");
  await pressControl(page, "Close");
  await saveScreenshot(page, "discard-dialog");
  await pressControl(page, "Discard");
  await pressControl(page, "Inbox", "tab");
  await fillField(page, "Thought", "Ask about an allotment");
  await pressControl(page, "Save to Inbox");
  await saveScreenshot(page, "save-failed-capture");
});

test("a note that fails to save", async ({ page }) => {
  await pressControl(page, "Notes", "tab");
  await startNote(page, "Sketches");
  await getText(page, "Saved").waitFor();
  await interceptStatements(page, /^BEGIN/, "database or disk is full");
  await page.keyboard.type("A first try for the cover");
  await getText(page, /^Couldn't save/)
    .first()
    .waitFor();
  await saveScreenshot(page, "save-failed-note");
});

test("stale links", async ({ page }) => {
  for (const collection of ["notes", "habits", "captures"]) {
    await page.goto(`/${collection}/unknown`);
    await getText(page, "Go back").waitFor();
    await saveScreenshot(page, `not-found-${collection}`);
  }
  await page.goto("/unknown");
  await page.getByRole("heading").waitFor();
  await saveScreenshot(page, "not-found-route");
});

test("a sign-in that fails", async ({ openDevice }) => {
  const page = await openDevice({ isSignedIn: false });
  await failRequests(page, "**/auth/google", 503);
  await pressControl(page, "Continue with Google");
  await getText(page, /^Signing in didn't work/).waitFor();
  await saveScreenshot(page, "sign-in-failed");
});

test("a rejected API key", async ({ page }) => {
  await saveAiKey(page, "expired-key-4f2a");
  await pressControl(page, "Test key");
  await getText(page, /^Key rejected/).waitFor();
  await saveScreenshot(page, "coach-key-rejected");
});

test("a reminder without the notification permission", async ({ page }) => {
  await page.evaluate(() => localStorage.setItem("notificationPermission", "denied"));
  await page.goto("/reminders");
  await pressControl(page, "New reminder");
  await page.getByRole("textbox").fill("Water the seedlings");
  await pressControl(page, "Add reminder");
  await getText(page, /^Saved\. Notifications are off/).waitFor();
  await saveScreenshot(page, "reminders-permission-denied");
});
