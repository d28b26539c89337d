import { test } from "../../e2e/support/fixtures";
import { buildLargeVault, chooseImportFile, openImportScreen } from "../../e2e/support/importSteps";
import { pressControl } from "../../e2e/support/steps";
import { buildFile, buildZipFile, LOOP_CONTENTS, VAULT_CONTENTS } from "../../test/importFixtures";
import { saveScreenshot } from "./support";

test("the import of a vault", { tag: "@main" }, async ({ page }) => {
  await openImportScreen(page);
  await saveScreenshot(page, "import");
  await chooseImportFile(page, buildZipFile(VAULT_CONTENTS));
  await saveScreenshot(page, "import-preview");
  await pressControl(page, "Import");
  await saveScreenshot(page, "import-done");
  await chooseImportFile(page, buildZipFile(VAULT_CONTENTS));
  await saveScreenshot(page, "import-nothing-new");
});

test("a Loop export, a damaged file and a long import", async ({ page }) => {
  await openImportScreen(page);
  await chooseImportFile(page, buildZipFile(LOOP_CONTENTS));
  await saveScreenshot(page, "import-loop");
  await chooseImportFile(page, buildFile("vault.zip", "Not a zip"));
  await saveScreenshot(page, "import-failed");
  await chooseImportFile(page, buildLargeVault());
  await pressControl(page, "Import");
  await saveScreenshot(page, "import-progress", { isTransient: true });
});
