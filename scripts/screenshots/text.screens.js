import { randomUUID } from "node:crypto";

import { createDemoBuilder } from "../../dev/demo/demoBuilder";
import { test } from "../../e2e/support/fixtures";
import { fillField, getControl, pressControl } from "../../e2e/support/steps";
import { openAccountWithRecords, saveScreenshot } from "./support";

const LONG_TITLE = "Restore the greenhouse behind the orchard before the first frost arrives";
const TITLES = [
  LONG_TITLE,
  "🌱🍅 Tomatoes 👩🏽‍🌾 and basil 🇮🇹",
  "زراعة الحديقة قبل بداية فصل الربيع القادم",
  "Donaudampfschifffahrtsgesellschaftskapitänsmütze",
];

function addRecords({ addRecord, getInstant, today, timeZone }, title, index) {
  const { id: projectId } = addRecord("projects", title, { title });
  const { id: branchId } = addRecord("branches", title, { projectId, name: title, order: 0 });
  addRecord("tasks", title, { projectId, branchId, title, done: false, dueDate: today });
  addRecord("captures", title, { kind: "text", text: `${title} `.repeat(4).trim() });
  const blocks = TITLES.map((text) => ({ id: randomUUID(), type: "paragraph", text }));
  addRecord("notes", title, { title, projectId, blocks });
  addRecord("habits", title, { name: title, projectId, weekdays: [0, 1, 2, 3, 4, 5, 6] });
  const [start, end] = [index, index + 1].map((offset) => getInstant(0, `${10 + offset}:00`));
  addRecord("calendarBlocks", title, { title, start, end, timeZone });
}

test("long, emoji and right-to-left text", async ({ openDevice }) => {
  const builder = createDemoBuilder();
  TITLES.forEach((title, index) => addRecords(builder, title, index));
  const now = builder.getInstant(0, "09:41");
  const page = await openAccountWithRecords(openDevice, builder.records, { now });
  await getControl(page, /^Restore the greenhouse/).waitFor();
  await saveScreenshot(page, "text-projects");
  await pressControl(page, /^Restore the greenhouse/);
  await saveScreenshot(page, "text-canvas");
  await pressControl(page, "Back");
  await pressControl(page, /^Today, /);
  await saveScreenshot(page, "text-today");
  await pressControl(page, "Back");
  for (const tabName of ["Inbox", "Notes", "Habits", "Calendar"]) {
    await pressControl(page, tabName, "tab");
    await saveScreenshot(page, `text-${tabName.toLowerCase()}`);
    await pressControl(page, /^Restore the greenhouse/);
    await saveScreenshot(page, `text-${tabName.toLowerCase()}-detail`);
    await pressControl(page, /^(Back|Close)$/);
  }
});

test("text over its limit", async ({ page }) => {
  await pressControl(page, "New project");
  await fillField(page, "Title", LONG_TITLE.repeat(2));
  await saveScreenshot(page, "text-over-limit");
});
