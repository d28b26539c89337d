import { openDemoAccount } from "./support/demoAccount";
import { expect, test } from "./support/fixtures";
import { fillField, getControl, getText, pressControl } from "./support/steps";

const LONG_PRESS_MS = 600;

/** Creates "Dig" from 10:00 to 11:00 by tapping its slot. An hour is 90 pt high, 60 in a week. */
async function openCalendarWithBlock(openDevice, { isWeekly = false } = {}) {
  const page = await openDevice({ now: "2027-01-12T09:00:00Z" });
  await pressControl(page, "Calendar", "tab");
  await expect(getText(page, "12:00")).toBeInViewport();
  const { y } = await getText(page, "10:00").boundingBox();
  await page.mouse.click(200, y + 20);
  await fillField(page, "Title", "Dig");
  if (isWeekly) await pressControl(page, "Repeat weekly", "switch");
  await pressControl(page, "Add block");
  await expect(page.locator("[role=dialog]")).toHaveCount(0);
  return page;
}

async function dragBlock(
  page,
  { name = /^Dig, .*10:00 – 11:00/, fromX = 20, fromY, offsetX = 0, offsetY },
) {
  await getControl(page, name).hover();
  const { x, y } = await getControl(page, name).boundingBox();
  await page.mouse.move(x + fromX, y + fromY);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + fromX + offsetX, y + fromY + offsetY, { steps: 8 });
  await page.mouse.up();
}

test("a long press drags a block in 15-minute steps, with Undo", async ({ openDevice }) => {
  const page = await openCalendarWithBlock(openDevice);

  await dragBlock(page, { fromY: 15, offsetY: 73 });

  await expect(getControl(page, "Dig, 10:45 – 11:45")).toBeVisible();
  await getText(page, "Block rescheduled").waitFor();
  await pressControl(page, "Undo");
  await expect(getControl(page, "Dig, 10:00 – 11:00")).toBeVisible();
});

test("a long press on the bottom edge drags the end", async ({ openDevice }) => {
  const page = await openCalendarWithBlock(openDevice);

  await dragBlock(page, { fromY: 80, offsetY: 45 });

  await getText(page, "Block rescheduled").waitFor();
  await expect(getControl(page, "Dig, 10:00 – 11:30")).toBeVisible();
});

test("dragging just one occurrence to another day leaves the next week unchanged", async ({
  openDevice,
}) => {
  const page = await openCalendarWithBlock(openDevice, { isWeekly: true });
  await pressControl(page, "Week", "tab");
  await getControl(page, /^Dig, Tuesday/).waitFor();

  await dragBlock(page, { fromY: 15, offsetX: 50, offsetY: 60 });
  await pressControl(page, "Just this one");

  await expect(getControl(page, "Dig, Wednesday, 11:00 – 12:00")).toBeVisible();
  await pressControl(page, "Next week");
  await expect(getControl(page, "Dig, Tuesday, 10:00 – 11:00, weekly")).toBeVisible();
});

test("a long press drags one of two blocks that share a target", async ({ openDevice }) => {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Calendar", "tab");
  await pressControl(page, "Week", "tab");

  await dragBlock(page, { name: /; Lab call/, fromX: 38, fromY: 80, offsetX: 50, offsetY: 0 });

  await expect(getControl(page, "Lab call, Wednesday, 11:00 – 12:30")).toBeVisible();
});

test("the week view opens at the hours that the day view showed", async ({ openDevice }) => {
  const page = await openDevice({ now: "2027-01-12T13:00:00Z" });
  await pressControl(page, "Calendar", "tab");
  await expect(getText(page, "12:00")).toBeInViewport();

  await pressControl(page, "Week", "tab");

  await expect(getText(page, "19:00")).toBeInViewport();
  await expect(getText(page, "12:00")).toBeInViewport();
});

test("a swipe shows the next day", async ({ openDevice }) => {
  const page = await openCalendarWithBlock(openDevice);

  await page.mouse.move(330, 560);
  await page.mouse.down();
  await page.mouse.move(120, 560, { steps: 10 });
  await page.mouse.up();

  await expect(getControl(page, "Wednesday, 13 January", "radio")).toBeChecked();
});
