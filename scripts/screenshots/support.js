import path from "node:path";

import { chunk } from "es-toolkit/array/chunk";

import { createApiClient, createSession } from "../../api/apiClient";
import { listAccessibilityViolations } from "../../e2e/support/accessibility";
import { createEmail, expect, test } from "../../e2e/support/fixtures";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const IDLE_TIMING = { idleMs: 500, timeoutMs: 3000 };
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

/** Runs in the page. Resolves once the document has not changed for `idleMs`, or after `timeoutMs`. */
function waitForIdleDocument({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimeoutId = setTimeout(finishWait, idleMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(finishWait, idleMs);
    });

    function finishWait() {
      observer.disconnect();
      resolve();
    }

    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(finishWait, timeoutMs);
  });
}

async function takeScreenshot(page, { timeoutMs = IDLE_TIMING.timeoutMs, ...options } = {}) {
  await page.evaluate(waitForIdleDocument, { ...IDLE_TIMING, timeoutMs });
  return page.screenshot(options);
}

/** Returns a screenshot as an HTML `img` tag, for a page that joins several. */
export async function captureImageTag(page, options) {
  const image = await takeScreenshot(page, options);
  return `<img alt="" src="data:image/png;base64,${image.toString("base64")}">`;
}

export async function writeScreenshot(page, name, timeoutMs) {
  await takeScreenshot(page, {
    timeoutMs,
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}

/**
 * Writes a screenshot of the app. An accessibility violation fails the test after its last step.
 * A short `timeoutMs` catches an animation. With `isPressed`, a control is dimmed under the pointer.
 */
export async function saveScreenshot(page, name, { timeoutMs, isPressed = false } = {}) {
  await writeScreenshot(page, name, timeoutMs);
  // The projects for other sizes repeat the colors of the light one.
  const checksContrast = !isPressed && "colorScheme" in test.info().project.use;
  expect.soft(await listAccessibilityViolations(page, { checksContrast }), name).toEqual([]);
}
