import { randomUUID } from "node:crypto";

import { range } from "es-toolkit/math/range";

import { createDemoBuilder } from "../../dev/demo/demoBuilder";
import { test } from "../../e2e/support/fixtures";
import { fillField, getControl, getText, pressControl } from "../../e2e/support/steps";
import { openAccountWithRecords, saveScreenshot } from "./support";

const TOPICS = ["Orchard", "Thesis", "Choir", "Workshop", "Cookbook", "Allotment", "Archive"];
const VERBS = ["Plan", "Review", "Budget for", "Photograph", "Write about"];

function addRecords({ addRecord, getDate, getInstant, timeZone }) {
  const addMany = (collection, count, buildFields) =>
    range(count).map((index) =>
      addRecord(collection, index, buildFields(index, TOPICS[index % TOPICS.length])),
    );
  const buildTitle = (index, topic) => `${VERBS[index % VERBS.length]} the ${topic.toLowerCase()}`;

  const projects = addMany("projects", 70, (index, topic) => ({
    title: `${topic}, year ${Math.floor(index / TOPICS.length) + 1}`,
  }));
  addMany("tasks", 2400, (index, topic) => ({
    projectId: projects[index < 1600 ? 0 : index % projects.length].id,
    title: buildTitle(index, topic),
    order: index,
    done: index % 4 > 0,
    dueDate: getDate((index % 9) - 1),
  }));
  addMany("captures", 1200, (index, topic) => ({ kind: "text", text: buildTitle(index, topic) }));
  addMany("calendarBlocks", 91, (index, topic) => {
    const [dayOffset, hour] = [(index % 13) - 6, 10 + (index % 5)];
    return {
      title: buildTitle(index, topic),
      start: getInstant(dayOffset, `${hour}:00`),
      end: getInstant(dayOffset, index % 3 > 0 ? `${hour + 1}:00` : `${hour}:15`),
      timeZone,
    };
  });
  addMany("notes", 1100, (index, topic) => ({
    title: `${topic} journal ${index + 1}`,
    category: topic,
    blocks: [{ id: randomUUID(), type: "paragraph", text: buildTitle(index, topic) }],
  }));
  return projects;
}

test("a large account", async ({ openDevice }) => {
  const builder = createDemoBuilder();
  const [largestProject] = addRecords(builder);
  const now = builder.getInstant(0, "10:41");
  const page = await openAccountWithRecords(openDevice, builder.records, { now });
  await pressControl(page, "Notes", "tab");
  await getText(page, /^1,?100 notes$/).waitFor({ timeout: 90_000 });
  for (const tabName of ["Notes", "Inbox", "Calendar"]) {
    await pressControl(page, tabName, "tab");
    await saveScreenshot(page, `large-${tabName.toLowerCase()}`);
  }
  await pressControl(page, "Week", "tab");
  await getControl(page, /, Monday, /)
    .first()
    .waitFor();
  await getControl(page, /, Sunday, /)
    .first()
    .waitFor();
  await saveScreenshot(page, "large-week");
  await pressControl(page, "Forest", "tab");
  await saveScreenshot(page, "large-projects");
  await pressControl(page, /^Today, /);
  await saveScreenshot(page, "large-today");
  await pressControl(page, "Add leaf");
  await pressControl(page, /^Project, /);
  await saveScreenshot(page, "large-picker");
  await fillField(page, "Search", "zeppelin");
  await saveScreenshot(page, "picker-no-match");
  await page.goto(`/projects/${largestProject.id}`);
  await getControl(page, "Branches", "tab").waitFor();
  await saveScreenshot(page, "large-canvas");
});
