import { randomUUID } from "node:crypto";

import { createDemoBuilder } from "../../dev/demo/demoBuilder";
import { test } from "../../e2e/support/fixtures";
import { captureImageTag, openAccountWithRecords, writeScreenshot } from "./support";

const ANSWERS = { who: "a", what: "b", when: "c", where: "d" };

function repeatBranch(branchCount, doneCount, openCount) {
  return Array.from({ length: branchCount }, () => ({ doneCount, openCount }));
}

const INPUTS = [
  { title: "No tasks", branches: [] },
  { title: "Three tasks, no branch", branches: [{ doneCount: 1, openCount: 2, isUnnamed: true }] },
  {
    title: "Ten open tasks, no branch",
    branches: [{ doneCount: 0, openCount: 10, isUnnamed: true }],
  },
  {
    title: "Ten done tasks, no branch",
    branches: [{ doneCount: 10, openCount: 0, isUnnamed: true }],
  },
  { title: "Two empty branches", branches: repeatBranch(2, 0, 0) },
  { title: "Two branches, Sapling", branches: repeatBranch(2, 6, 2), w5h1: ANSWERS },
  { title: "One branch, 300 open tasks", branches: repeatBranch(1, 0, 300) },
  { title: "One branch, 300 tasks", branches: repeatBranch(1, 180, 120), w5h1: ANSWERS },
  { title: "30 branches, Seed", branches: repeatBranch(30, 0, 3) },
  { title: "30 branches, Tree", branches: repeatBranch(30, 3, 1), w5h1: ANSWERS },
  { title: "500 points from focus alone", branches: [], focusSessionCount: 10 },
  {
    title: "Harvested",
    branches: repeatBranch(5, 12, 0),
    w5h1: ANSWERS,
    harvestedAt: "2027-01-04T10:00:00.000Z",
  },
];

function addProject(builder, { branches, focusSessionCount = 0, ...fields }) {
  const addChild = (collection, childFields) =>
    builder.addRecord(collection, randomUUID(), { projectId: project.id, ...childFields });
  const project = builder.addRecord("projects", fields.title, fields);
  branches.forEach(({ doneCount, openCount, isUnnamed }, order) => {
    const branchId = isUnnamed
      ? null
      : addChild("branches", { name: `Part ${order + 1}`, order }).id;
    for (let index = 0; index < doneCount + openCount; index += 1) {
      addChild("tasks", { branchId, title: "Task", order: index, done: index < doneCount });
    }
  });
  for (let index = 0; index < focusSessionCount; index += 1) {
    addChild("focusSessions", {
      plannedMin: 50,
      pointsAwarded: 50,
      completed: true,
      startedAt: project.createdAt,
    });
  }
  return project;
}

test("the tree for every kind of input", async ({ openDevice }) => {
  const builder = createDemoBuilder();
  const projects = INPUTS.map((input) => addProject(builder, input));
  const page = await openAccountWithRecords(openDevice, builder.records);

  const figuresByTheme = { dark: [], light: [] };
  for (const [colorScheme, figures] of Object.entries(figuresByTheme)) {
    // A page that loads in `colorScheme` cannot be captured before it has switched themes.
    await page.emulateMedia({ colorScheme });
    for (const project of projects) {
      await page.goto(`/projects/${project.id}`);
      await page.getByRole("img", { name: /points/ }).waitFor();
      figures.push(await captureImageTag(page, { clip: { x: 0, y: 0, width: 390, height: 385 } }));
    }
  }
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({ width: 4 * 390, height: 3 * 385 });
  for (const [themeName, figures] of Object.entries(figuresByTheme)) {
    await sheetPage.setContent(
      `<body style="margin:0;display:flex;flex-wrap:wrap">${figures.join("")}</body>`,
    );
    await writeScreenshot(sheetPage, themeName, "tree-sheet");
  }
});
