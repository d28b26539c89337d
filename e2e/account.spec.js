import { readFile } from "node:fs/promises";

import { capturePhoto, captureText } from "./support/captureSteps";
import { expect, test } from "./support/fixtures";
import { closeNote, startNote } from "./support/noteSteps";
import { createProject, openProject } from "./support/projectSteps";
import { fillField, getControl, getText, pressControl, signIn } from "./support/steps";

async function writeStrategy(page, strategy) {
  await openProject(page, "Garden");
  await pressControl(page, "Trunk", "tab");
  await pressControl(page, /^Strategy/);
  await fillField(page, "Strategy", strategy);
  await pressControl(page, "Done");
}

test("an offline capture is 1 pending, and 0 within 30 seconds of going online", async ({
  page,
}) => {
  await page.context().setOffline(true);
  await pressControl(page, /^Inbox/, "tab");
  await captureText(page, "Buy twine");
  await pressControl(page, "Profile");
  await expect(getText(page, / 1\spending$/)).toBeVisible();

  await page.context().setOffline(false);

  await expect(getText(page, / 0\spending$/)).toBeVisible({ timeout: 30_000 });
});

test("an offline export holds every project and note", async ({ page }) => {
  await createProject(page, "Garden");
  await pressControl(page, "Notes", "tab");
  await startNote(page, "Soil");
  await closeNote(page);
  await page.context().setOffline(true);
  await pressControl(page, "Profile");

  const download = page.waitForEvent("download");
  await pressControl(page, "Export JSON");

  expect(JSON.parse(await readFile(await (await download).path()))).toMatchObject({
    version: 1,
    projects: [{ title: "Garden" }],
    notes: [{ title: "Soil" }],
  });
});

test("deleting the account signs out both devices, and leaves an empty forest", async ({
  page,
  openDevice,
}) => {
  await createProject(page, "Garden");
  const otherPage = await openDevice();
  await expect(getControl(otherPage, /^Garden, /)).toBeVisible();
  await pressControl(page, "Profile");

  await pressControl(page, "Delete account");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressControl(page, "Delete everything");

  await expect(getText(otherPage, "Your account and everything in it were deleted.")).toBeVisible();
  await signIn(page);
  await expect(getText(page, "Plant your first seed")).toBeVisible();
});

test("a project returns after signing out and in", async ({ page }) => {
  await createProject(page, "Garden");
  await pressControl(page, "Profile");

  await pressControl(page, "Sign out");
  await expect(getText(page, /^Everything is synced/)).toBeVisible();
  await pressControl(page.getByRole("alertdialog"), "Sign out");
  await signIn(page);

  await expect(getControl(page, /^Garden, /)).toBeVisible();
});

test("a restored conflict copy reaches the other device live", async ({ page, openDevice }) => {
  const otherPage = await openDevice();
  await createProject(page, "Garden");
  await expect(getControl(otherPage, /^Garden, /)).toBeVisible();
  await page.context().setOffline(true);
  await writeStrategy(page, "Herbs first");
  await writeStrategy(otherPage, "Tomatoes first");
  await page.context().setOffline(false);

  await pressControl(page, "Compare");
  await pressControl(page, "Restore");

  await expect(getText(otherPage, "Herbs first")).toBeVisible();
});

test("a photo appears on the other device without a reload", async ({ page, openDevice }) => {
  const otherPage = await openDevice();
  await pressControl(otherPage, /^Inbox/, "tab");
  await pressControl(page, /^Inbox/, "tab");

  await capturePhoto(page);

  await expect(otherPage.locator('img[src^="blob:"]')).toBeVisible({ timeout: 20_000 });
});
