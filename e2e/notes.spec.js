import { expect, test } from "./support/fixtures";
import { closeNote, startNote } from "./support/noteSteps";
import { fillField, getControl, getText, measureGap, pressControl } from "./support/steps";

test.beforeEach(({ page }) => pressControl(page, "Notes", "tab"));

test("choosing B after typing [[B in A shows A among B's backlinks", async ({ page }) => {
  await startNote(page, "B");
  await closeNote(page);
  await startNote(page, "A");

  await page.keyboard.type("See [[B");
  await pressControl(page, "B");
  await pressControl(page, "Done");
  await pressControl(page, "B", "link");

  await expect(getText(page, "1 note links here")).toBeVisible();
  await expect(getControl(page, "A, See B")).toBeVisible();
});

test("Enter splits a block, and Backspace merges it with the caret at the join", async ({
  page,
}) => {
  await startNote(page, "Beds");
  await page.keyboard.type("beanspeas");
  for (let count = 0; count < 4; count += 1) await page.keyboard.press("ArrowLeft");

  await page.keyboard.press("Enter");
  await expect(getControl(page, "Paragraph", "textbox")).toHaveValue("peas");
  await page.keyboard.press("Backspace");
  await page.keyboard.type(" and ");

  await expect(getControl(page, "Paragraph", "textbox")).toHaveValue("beans and peas");
});

test("typing continues in a block that the toolbar moved and converted", async ({ page }) => {
  await startNote(page, "Beds");
  await page.keyboard.type("beans\npeas");

  await pressControl(page, "More tools");
  await pressControl(page, "Move up");
  await pressControl(page, "Checklist", "switch");
  await page.keyboard.type(" first");
  await closeNote(page);

  await expect(getText(page, "peas first · beans")).toBeVisible();
});

test("a toast stays above the toolbar", async ({ page }) => {
  await startNote(page, "Beds");
  await page.keyboard.type("beans\npeas");

  await pressControl(page, "More tools");
  await pressControl(page, "Delete block");

  const toast = page.getByRole("status").filter({ hasText: "Block deleted" });
  expect(await measureGap(toast, getControl(page, "Delete block"))).toBeGreaterThan(0);
});

test("the caret stays visible after a long paste", async ({ page }) => {
  await startNote(page, "Log");
  const lines = Array.from({ length: 400 }, (_, index) => `Line ${index + 1}`);

  await page.keyboard.insertText(lines.join("\n"));

  await expect(getControl(page, "Paragraph", "textbox")).toHaveValue("Line 400");
  await expect(getControl(page, "Paragraph", "textbox")).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, "Paragraph", "textbox")).toBeFocused();
});

test("search finds a word inside a Chinese sentence and opens its note", async ({ page }) => {
  await startNote(page, "Diary");
  await page.keyboard.insertText("今天去花园浇水");
  await closeNote(page);

  await pressControl(page, "Search");
  await fillField(page, "Search everything", "花园");
  await pressControl(page, "Diary, Note");

  await expect(getControl(page, "Title", "textbox")).toHaveValue("Diary");
});
