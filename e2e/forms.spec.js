import { expect, test } from "./support/fixtures";
import { waitForIdleDocument } from "./support/idleDocument";
import { fillField, getControl, measureGap, pressControl } from "./support/steps";

// The part of a 667 pt phone that its keyboard leaves.
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 400 };

async function openConversionForm(page) {
  await pressControl(page, "Inbox", "tab");
  await fillField(page, "Thought", "https://example.org/seeds");
  await pressControl(page, "Save to Inbox");
  await pressControl(page, /^Sort example/);
}

test("a reload reopens a form with its typed text", async ({ page }) => {
  await pressControl(page, "New project");
  await fillField(page, "Title", "Herb bed");
  await pressControl(page, "Close");
  await pressControl(page, "Keep editing");

  await page.reload();

  await expect(getControl(page, "Title", "textbox")).toHaveValue("Herb bed");
});

test("a sheet that shrinks keeps its focused field above its button", async ({ page }) => {
  await openConversionForm(page);
  await pressControl(page, "Title", "textbox");

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  const field = getControl(page, "Title", "textbox");
  const button = getControl(page, "Add note");
  await expect(button).toBeInViewport({ ratio: 1 });
  await expect.poll(() => measureGap(field, button)).toBeGreaterThan(0);
});

test("an open sheet follows a window that becomes shorter than the sheet", async ({ page }) => {
  await openConversionForm(page);
  await waitForIdleDocument(page);

  await page.setViewportSize({ ...page.viewportSize(), height: 400 });

  await expect(getControl(page, "Add note")).toBeInViewport({ ratio: 1 });
});
