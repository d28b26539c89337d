import { failRequests } from "../../e2e/support/failureSteps";
import { expect, test } from "../../e2e/support/fixtures";
import { createProject, openProject } from "../../e2e/support/projectSteps";
import { fillField, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

test("the profile and its conflicts", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Profile");
  await saveScreenshot(page, "profile");
  await pressControl(page, /^Edited on two devices/);
  await saveScreenshot(page, "profile-conflicts");
  await pressControl(page, "Dismiss");
  await saveScreenshot(page, "profile-conflicts-empty");
});

test("a conflict in the task sheet", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await openProject(page, "Balcony garden");
  await pressControl(page, /^(Open |Edit )?Start the lettuce/);
  await saveScreenshot(page, "conflict-notice");
  await pressControl(page, "Compare");
  await saveScreenshot(page, "conflict-sheet");
});

test("a rejected record and an offline sign-out", async ({ page }) => {
  await failRequests(page, "**/sync/push", 413);
  await createProject(page, "Family history");
  await pressControl(page, "Profile");
  await pressControl(page, /^Couldn't sync/);
  await saveScreenshot(page, "profile-unsynced");
  await pressControl(page, "Back");
  await page.context().setOffline(true);
  await saveScreenshot(page, "profile-offline");
  await pressControl(page, "Sign out");
  await saveScreenshot(page, "profile-sign-out");
});

test("the end of the profile, and no rejected record", async ({ page }) => {
  await pressControl(page, "Profile");
  await getText(page, "Delete account").scrollIntoViewIfNeeded();
  await saveScreenshot(page, "profile-end");
  await page.goto("/profile/unsynced");
  await getText(page, "Nothing is stuck").waitFor();
  await saveScreenshot(page, "profile-unsynced-empty");
});

test("account deletion", async ({ page }) => {
  await failRequests(page, "**/account", 503, { times: 1 });
  await pressControl(page, "Profile");
  await pressControl(page, "Delete account");
  await saveScreenshot(page, "profile-delete");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressControl(page, "Delete everything");
  await saveScreenshot(page, "profile-delete-failed");
  await pressControl(page, "Delete everything");
  await expect(getText(page, /were deleted\.$/)).toBeVisible();
  await saveScreenshot(page, "profile-deleted");
});
