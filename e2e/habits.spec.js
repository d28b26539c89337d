import { expect, test } from "./support/fixtures";
import { fillField, getControl, getText, pressControl } from "./support/steps";

const MONDAY_MORNING = "2027-01-04T08:00:00Z";
const DAY_MS = 86_400_000;

async function createHabit(page, name, excludedDayNames = []) {
  await pressControl(page, "Habits", "tab");
  await pressControl(page, "New habit");
  await fillField(page, "Name", name);
  for (const dayName of excludedDayNames) await pressControl(page, dayName, "checkbox");
  await pressControl(page, "Add habit");
}

async function createReminder(page, text) {
  await page.goto("/reminders");
  await pressControl(page, "New reminder");
  await fillField(page, "Remind me to", text);
  await pressControl(page, "Add reminder");
}

test("a Mon/Wed/Fri habit done on Monday and Wednesday has a streak of 2 on Thursday", async ({
  openDevice,
}) => {
  const page = await openDevice({ now: MONDAY_MORNING });
  await createHabit(page, "Run", ["Tuesday", "Thursday", "Saturday", "Sunday"]);
  await pressControl(page, "Run", "checkbox");
  await page.clock.fastForward(2 * DAY_MS);
  await expect(getControl(page, "Wednesday, 6 January", "radio")).toBeChecked();
  await pressControl(page, "Run", "checkbox");

  await page.clock.fastForward(DAY_MS);

  await expect(getControl(page, "Thursday, 7 January", "radio")).toBeChecked();
  await expect(getControl(page, "Run, Mon, Wed, Fri, 2 day streak")).toBeVisible();
});

test("a swipe checks a habit", async ({ page }) => {
  await createHabit(page, "Run");
  await getControl(page, /^Run, /).hover();
  const { y } = await getControl(page, /^Run, /).boundingBox();

  await page.mouse.down();
  await page.mouse.move(380, y + 40, { steps: 12 });
  await page.mouse.up();

  await expect(getControl(page, "Run", "checkbox")).toBeChecked();
});

test("with notifications denied, a new reminder is saved and the banner shows", async ({
  page,
}) => {
  await page.evaluate(() => localStorage.setItem("notificationPermission", "denied"));

  await createReminder(page, "Call the nursery");

  await expect(getControl(page, "Call the nursery", "checkbox")).toBeVisible();
  await expect(getText(page, "Notifications are off, so reminders won't ring.")).toBeVisible();
});

test("Done on a due notification completes its reminder", async ({ openDevice }) => {
  const page = await openDevice({ now: MONDAY_MORNING });
  await createReminder(page, "Call the nursery");
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
  await page.clock.fastForward("01:00:00");

  await pressControl(page.getByRole("region", { name: "Notification" }), "Done");

  await pressControl(page, "Done", "tab");
  await expect(getControl(page, "Call the nursery", "checkbox")).toBeChecked();
});
