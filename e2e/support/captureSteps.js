import { expect } from "@playwright/test";

import { fillField, getControl, pressControl } from "./steps";

export async function captureText(page, text) {
  await fillField(page, "Thought", text);
  await pressControl(page, "Save to Inbox");
  await expect(getControl(page, "Thought", "textbox")).toHaveValue("");
}

export async function capturePhoto(page) {
  await pressControl(page, "Capture a photo");
  // In a browser, expo-camera reports that it is ready before the first frame has arrived.
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await pressControl(page, "Take photo");
  await expect(getControl(page, /^Photo, /)).toBeVisible();
}

export async function captureRecording(page) {
  await pressControl(page, "Record a voice note");
  await expect(page.getByRole("timer")).toHaveText(/0:0[2-9]/);
  await pressControl(page, "Stop and save");
  await expect(getControl(page, /^Voice note, /)).toBeVisible();
}

/** Drags the row named `name` to the right, and leaves the pointer down. */
export async function dragCapture(page, name, distance = 120) {
  await getControl(page, name).hover();
  const { x, y, height } = await getControl(page, name).boundingBox();
  await page.mouse.move(x + 150, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 150 + distance, y + height / 2, { steps: 10 });
}
