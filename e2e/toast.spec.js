import { LARGE_TEXT_LAUNCH_OPTIONS } from "./support/browserOptions";
import { expect, test } from "./support/fixtures";
import { fillField, getControl, measureGap, pressControl } from "./support/steps";

test.use({ launchOptions: LARGE_TEXT_LAUNCH_OPTIONS, viewport: { width: 320, height: 640 } });

function getToast(page) {
  return page.getByRole("status").filter({ hasText: "Capture sorted" });
}

test.beforeEach(async ({ page }) => {
  await pressControl(page, "Inbox", "tab");
  for (const text of ["Buy twine", "Sow beans"]) {
    await fillField(page, "Thought", text);
    await pressControl(page, "Save to Inbox");
    await getControl(page, `Sort ${text}`).waitFor();
  }
});

test("with large text, a toast stays above a screen's footer", async ({ page }) => {
  await pressControl(page, "Sort Sow beans");

  await pressControl(page, "Add task");

  const field = getControl(page, "Thought", "textbox");
  await field.waitFor();
  expect(await measureGap(getToast(page), field)).toBeGreaterThan(0);
});

test("with large text, a tall sheet moves its header below a toast", async ({ page }) => {
  await pressControl(page, "Sort all");

  await pressControl(page, "Add task");

  await expect.poll(() => measureGap(getToast(page), getControl(page, "Close"))).toBeGreaterThan(0);
});

test("the camera moves its header below a toast", async ({ page }) => {
  await pressControl(page, "Sort Sow beans");
  await pressControl(page, "Add task");

  await pressControl(page, "Capture a photo");

  await expect.poll(() => measureGap(getToast(page), getControl(page, "Back"))).toBeGreaterThan(0);
});
