import { readFile } from "node:fs/promises";

import { unzipSync } from "fflate";

import { buildZipFile, LOOP_CONTENTS, VAULT_CONTENTS } from "../test/importFixtures";
import { expect, test } from "./support/fixtures";
import { buildLargeVault, chooseImportFile, openImportScreen } from "./support/importSteps";
import { getControl, getText, pressControl } from "./support/steps";

async function startImport(page, file) {
  await openImportScreen(page);
  await chooseImportFile(page, file);
  await pressControl(page, "Import");
}

test("a vault imports offline and its notes are listed", async ({ page }) => {
  await page.context().setOffline(true);

  await startImport(page, buildZipFile(VAULT_CONTENTS));
  await pressControl(page, "Open Notes");

  await expect(getControl(page, /^Compost/)).toBeVisible();
});

test("a habit from Loop is listed", async ({ page }) => {
  await startImport(page, buildZipFile(LOOP_CONTENTS));
  await pressControl(page, "Open Habits");

  await expect(getText(page, "Läufe")).toBeVisible();
});

test("a cancelled import adds no note", async ({ page }) => {
  await startImport(page, buildLargeVault());
  await expect(getText(page, /^[1-9]\d?%$/)).toBeVisible();

  await pressControl(page, "Cancel");

  await expect(getText(page, "Cancelled. Nothing was changed.")).toBeVisible();
  await pressControl(page, "Back");
  await pressControl(page, /^Notes as Markdown/);
  await expect(getText(page, "You have no notes to export yet.")).toBeVisible();
});

test("the Markdown export holds a file for a note", async ({ page }) => {
  await startImport(page, buildZipFile(VAULT_CONTENTS));
  await getControl(page, "Open Notes").waitFor();
  await pressControl(page, "Back");

  const download = page.waitForEvent("download");
  await pressControl(page, /^Notes as Markdown/);

  const entries = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(entries)).toContain("Garden/Compost.md");
});
