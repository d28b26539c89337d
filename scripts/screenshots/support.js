import path from "node:path";

import { chunk } from "es-toolkit/array/chunk";

import { createApiClient, createSession } from "../../api/apiClient";
import { listAccessibilityViolations } from "../../e2e/support/accessibility";
import { createEmail, expect, test } from "../../e2e/support/fixtures";
import { waitForIdleDocument } from "../../e2e/support/idleDocument";
import { switchTheme } from "./theme";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const TRANSIENT_TIMEOUT_MS = 400;
const PUSH_BATCH_SIZE = 1000;

export { openDemoAccount } from "../../e2e/support/demoAccount";

/** Pushes `records`, by collection, to a new account and opens it. */
export async function openAccountWithRecords(openDevice, records, options) {
  const email = createEmail();
  const apiUrl = process.env.TEST_API_URL;
  const { sessionToken } = await createSession(apiUrl, `dev:${email}`);
  const apiClient = createApiClient({ apiUrl, sessionToken });
  for (const [collection, collectionRecords] of Object.entries(records)) {
    for (const batch of chunk(collectionRecords, PUSH_BATCH_SIZE)) {
      const changes = { deviceId: "screenshots", records: { [collection]: batch } };
      expect((await apiClient.pushChanges(changes)).rejectedRecords).toEqual([]);
    }
  }
  return openDevice({ email, ...options });
}

/** Returns a screenshot as an HTML `img` tag, for a page that joins several. */
export async function captureImageTag(page, options) {
  await waitForIdleDocument(page);
  const image = await page.screenshot(options);
  return `<img alt="" src="data:image/png;base64,${image.toString("base64")}">`;
}

export function writeScreenshot(page, directoryName, name) {
  return page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`) });
}

/** The current theme comes first, which saves one switch. */
async function listThemeNames(page) {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  return isDark ? ["dark", "light"] : ["light", "dark"];
}

async function checkAccessibility(page, name, checksContrast) {
  expect.soft(await listAccessibilityViolations(page, { checksContrast }), name).toEqual([]);
}

/**
 * Writes a screenshot, in both themes for the "phone" project. An accessibility violation fails the
 * test after its last step. `isTransient` marks the middle of a gesture or an animation, where an
 * element is translucent and so has no contrast to check.
 */
export async function saveScreenshot(page, name, { isTransient = false } = {}) {
  const projectName = test.info().project.name;
  const isPhone = projectName === "phone";
  for (const directoryName of isPhone ? await listThemeNames(page) : [projectName]) {
    if (isPhone) await switchTheme(page, directoryName);
    await waitForIdleDocument(page, isTransient ? TRANSIENT_TIMEOUT_MS : undefined);
    await writeScreenshot(page, directoryName, name);
    // The other sizes repeat the phone's colors.
    if (!isTransient) await checkAccessibility(page, `${directoryName}/${name}`, isPhone);
  }
  if (isTransient) await checkAccessibility(page, name, false);
}
