import { capturePhoto, captureRecording, dragCapture } from "./support/captureSteps";
import { expect, test } from "./support/fixtures";
import { createProject, openProject } from "./support/projectSteps";
import { getControl, getText, pressControl } from "./support/steps";

test("a photo is sorted into a task under a project", async ({ page }) => {
  await createProject(page, "Garden");
  await pressControl(page, "Inbox", "tab");
  await capturePhoto(page);

  await dragCapture(page, /^Photo, /);
  await page.mouse.up();
  await pressControl(page, "Task", "radio");
  await pressControl(page, "Project, No project");
  await pressControl(page, "Garden", "radio");
  await getControl(page, "Add task").dblclick();

  await expect(getText(page, "Inbox zero")).toBeVisible();
  await pressControl(page, "Forest", "tab");
  await openProject(page, "Garden");
  await expect(getControl(page, /^Photo, /, "checkbox")).toHaveCount(1);
  await pressControl(page, /^Photo, /);
  await expect(page.getByRole("dialog").getByAltText("Photo")).toBeVisible();
});

test("a photo and a recording captured offline open on another device", async ({ openDevice }) => {
  const firstPage = await openDevice();
  await pressControl(firstPage, "Inbox", "tab");
  await firstPage.context().setOffline(true);
  await capturePhoto(firstPage);
  await captureRecording(firstPage);

  await firstPage.context().setOffline(false);
  const secondPage = await openDevice();
  await pressControl(secondPage, "Inbox", "tab");

  await pressControl(secondPage, /^Photo, /);
  const photo = getControl(secondPage, "View the photo").getByAltText("Photo");
  await expect(photo).toHaveJSProperty("naturalWidth", 640);
  await pressControl(secondPage, "Back");
  await pressControl(secondPage, /^Voice note, /);
  await pressControl(secondPage, "Play");
  await expect(secondPage.getByRole("slider")).not.toHaveAttribute("aria-valuenow", "0");
});

test("a thought is captured from another tab in two taps", async ({ page }) => {
  await pressControl(page, "Capture a thought");
  await expect(getControl(page, "Thought", "textbox")).toBeFocused();
  await page.keyboard.type("Buy twine");
  await pressControl(page, "Save");

  await expect(getControl(page, "Forest", "heading")).toBeVisible();
  await expect(getControl(page, "Inbox", "tab")).toContainText("1");
});
