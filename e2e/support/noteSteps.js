import { expect } from "@playwright/test";

import { fillField, getControl, getText, pressControl } from "./steps";

/** From the Notes tab, starts a note and leaves the caret in its first block. */
export async function startNote(page, title) {
  await pressControl(page, "New note");
  await fillField(page, "Title", title);
  await page.keyboard.press("Enter");
  await expect(getControl(page, "Paragraph", "textbox")).toBeFocused();
}

export async function closeNote(page) {
  await expect(getText(page, "Saved")).toBeVisible();
  await pressControl(page, "Back");
}
