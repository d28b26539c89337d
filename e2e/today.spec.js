import { saveAiKey } from "./support/coachSteps";
import { expect, test } from "./support/fixtures";
import { createProject } from "./support/projectSteps";
import { fillField, getControl, getText, pressControl } from "./support/steps";

const MONDAY_MORNING = "2027-01-04T08:00:00Z";

async function openWithInactiveProject(openDevice) {
  const page = await openDevice({ now: "2026-12-14T08:00:00Z" });
  await createProject(page, "Garden");
  await expect(getControl(page, /^Garden, Seed/)).toBeVisible();
  await page.clock.setSystemTime(new Date(MONDAY_MORNING));
  await page.reload();
  return page;
}

async function addTask(page, text) {
  await pressControl(page, /^Today, /);
  await pressControl(page, "Add leaf");
  await fillField(page, "Leaf", text);
  await pressControl(page, "Add");
}

test("an invalid AI key is rejected, and the Forest loads with no coach card", async ({
  openDevice,
}) => {
  const page = await openWithInactiveProject(openDevice);
  await saveAiKey(page, "invalid-key");

  await pressControl(page, "Test key");
  await expect(getText(page, "Key rejected")).toBeVisible();
  await pressControl(page, "Back");

  await expect(getControl(page, /^Garden, Seed/)).toBeVisible();
  await expect(getControl(page, "Why this?")).toBeHidden();
});

test("a valid AI key brings advice that can be dismissed", async ({ openDevice }) => {
  const page = await openWithInactiveProject(openDevice);
  await saveAiKey(page, "test-key");
  await pressControl(page, "Back");
  await expect(page.getByText(/^“Garden” has been quiet/)).toBeVisible();

  await pressControl(page, "Dismiss");

  await expect(getControl(page, "Why this?")).toBeHidden();
});

test("the review archives an inactive project", async ({ openDevice }) => {
  const page = await openWithInactiveProject(openDevice);
  await page.goto("/review");

  await pressControl(page, "Let it rest, Garden");
  await pressControl(page, "Back");

  await expect(getText(page, "Resting · 1")).toBeVisible();
});

test("a task added with a typed date appears in Upcoming", async ({ openDevice }) => {
  const page = await openDevice({ now: MONDAY_MORNING });

  await addTask(page, "Call the bank on Friday");
  await pressControl(page, "Upcoming", "tab");

  await expect(getControl(page, "Call the bank, due Fri")).toBeVisible();
});

test("a planned task becomes the next block", async ({ openDevice }) => {
  const page = await openDevice({ now: MONDAY_MORNING, timezoneId: "UTC" });
  await addTask(page, "Call the bank");

  await pressControl(page, "Plan my day");
  await pressControl(page, "Add 1 block");

  await expect(getControl(page, /^Up next\s· 9:00.*Call the bank$/)).toBeVisible();
});

test("a double tap on Tomorrow does not postpone the task below", async ({ openDevice }) => {
  const page = await openDevice({ now: MONDAY_MORNING });
  await addTask(page, "Dig at 10am");
  await pressControl(page, "Back");
  await addTask(page, "Sow at 11am");
  await getControl(page, "Tomorrow, Sow").waitFor();

  await getControl(page, "Tomorrow, Dig").dblclick({ delay: 80 });
  await pressControl(page, "Undo");

  await expect(getControl(page, /^Tomorrow, /)).toHaveCount(2);
});
