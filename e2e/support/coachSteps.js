import { expect } from "@playwright/test";

import { getControl, pressControl } from "./steps";

/** Starts on the Forest and ends in Profile. The browser's provider accepts "test-" keys. */
export async function saveAiKey(page, apiKey) {
  await pressControl(page, /^Profile/);
  await pressControl(page, /^Provider/);
  await pressControl(page, "Anthropic", "radio");
  await pressControl(page, "Add your API key");
  await page.getByLabel("API key", { exact: true }).fill(apiKey);
  await pressControl(page, "Save");
  await expect(getControl(page, "Save")).toBeHidden();
}
