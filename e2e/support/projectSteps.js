import { expect } from "@playwright/test";

import { fillField, getControl, pressControl } from "./steps";

export async function createProject(page, title) {
  await pressControl(page, "New project");
  await fillField(page, "Title", title);
  await pressControl(page, "Plant");
}

export function openProject(page, title) {
  return pressControl(page, new RegExp(`^${title}, `));
}

export async function addBranch(page, name) {
  await pressControl(page, "Add branch");
  await fillField(page, "Name", name);
  await pressControl(page, "Add");
}

export async function addTasks(page, titles, branchName) {
  await pressControl(page, branchName ? `Add a leaf to ${branchName}` : "Add leaf");
  const field = getControl(page, "Leaf", "textbox");
  for (const title of titles) {
    await field.fill(title);
    await field.press("Enter");
    await expect(field).toHaveValue("");
  }
  await pressControl(page, "Close");
}

export async function completeTasks(page, titles) {
  for (const title of titles) await pressControl(page, title, "checkbox");
}

export async function harvestProject(page, reflection) {
  await pressControl(page, "Harvest");
  await fillField(page, "What did I gain?", reflection);
  await pressControl(page, "Harvest and seal");
}
