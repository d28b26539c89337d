import path from "node:path";

import { createEmail, expect, test } from "../../e2e/support/fixtures";
import { getControl } from "../../e2e/support/steps";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ANIMATION_DURATION_MS = 600;

export const SCREENSHOT_TIME = "2027-01-12T09:41:00Z";

export async function openDemoAccount(openDevice, options) {
  const page = await openDevice({ email: createEmail("demo"), now: SCREENSHOT_TIME, ...options });
  await expect(getControl(page, /^Balcony garden, Tree/)).toBeVisible();
  return page;
}

export async function saveScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
