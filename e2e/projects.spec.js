import { expect, test } from "./support/fixtures";
import {
  addBranch,
  addTasks,
  completeTasks,
  createProject,
  harvestProject,
  openProject,
} from "./support/projectSteps";
import { getControl, getText, pressControl } from "./support/steps";

test("a new account's first project appears under Seed with a score of 0", async ({ page }) => {
  await expect(getText(page, "Plant your first seed")).toBeVisible();

  await createProject(page, "Garden");
  await pressControl(page, "Seed", "radio");

  await expect(getControl(page, "Garden, Seed, 0 points, No leaves yet")).toBeVisible();
});

test.describe("on a new project's canvas", () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page, "Garden");
    await openProject(page, "Garden");
  });

  test("completing ten tasks gives 100 points and the Sapling stage", async ({ page }) => {
    const titles = Array.from({ length: 10 }, (_, index) => `Task ${index + 1}`);
    await addTasks(page, titles);

    await completeTasks(page, titles);

    await expect(getControl(page, /^Sapling with 100 points/, "img")).toBeVisible();
  });

  test("an empty reflection blocks the harvest", async ({ page }) => {
    await addTasks(page, ["Dig"]);
    await completeTasks(page, ["Dig"]);

    await harvestProject(page, " ");

    await expect(getText(page, "Write a line about what you gained.")).toBeVisible();
  });

  test("a harvested project is read-only and appears only under Harvest", async ({ page }) => {
    await addTasks(page, ["Dig"]);
    await completeTasks(page, ["Dig"]);

    await harvestProject(page, "Tomatoes");

    await expect(getControl(page, "Reopen")).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(0);
    await pressControl(page, "Back");
    await expect(getText(page, "Everything is harvested")).toBeVisible();
    await pressControl(page, "Harvest", "radio");
    await expect(getControl(page, /^Garden, Harvested/)).toBeVisible();
  });

  test("the task field keeps the focus after a task is added", async ({ page }) => {
    await pressControl(page, "Add leaf");

    await getControl(page, "Leaf", "textbox").pressSequentially("Dig\n");

    await expect(getText(page, "1 added")).toBeVisible();
    await expect(getControl(page, "Leaf", "textbox")).toBeFocused();
  });

  test("a sheet's backdrop ignores the second tap of a double tap", async ({ page }) => {
    await page.clock.setFixedTime(new Date());

    await pressControl(page, "Add leaf");
    await getControl(page, "Leaf", "textbox").waitFor();
    await page.mouse.click(195, 100);

    await expect(page.getByRole("dialog")).toHaveCount(1);
  });

  test("dragging a branch reorders it", async ({ page }) => {
    await addBranch(page, "Beds");
    await addBranch(page, "Paths");
    await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
    await getControl(page, "Reorder Paths").hover();
    const { x, y } = await getControl(page, "Reorder Beds").boundingBox();

    await page.mouse.down();
    await page.waitForTimeout(600);
    await page.mouse.move(x + 22, y, { steps: 20 });
    await page.waitForTimeout(300);
    await page.mouse.up();

    await expect(page.getByRole("heading", { name: /Beds|Paths/ })).toHaveText(["Paths", "Beds"]);
  });

  test("tapping the trunk opens the strategy editor", async ({ page }) => {
    const tree = getControl(page, /^Seed with 0 points/, "img");
    const { width, height } = await tree.boundingBox();

    await tree.click({ position: { x: width / 2, y: height * 0.7 } });

    await expect(getControl(page, "Strategy", "textbox")).toBeVisible();
  });
});
