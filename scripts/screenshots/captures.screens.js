import { captureText, dragCapture } from "../../e2e/support/captureSteps";
import { expect, test } from "../../e2e/support/fixtures";
import { fillField, getText, pressControl } from "../../e2e/support/steps";
import { openDemoAccount, saveScreenshot } from "./support";

async function openDemoInbox(openDevice) {
  const page = await openDemoAccount(openDevice);
  await pressControl(page, "Inbox", "tab");
  return page;
}

test("the inbox and the Sort Wizard", { tag: "@main" }, async ({ openDevice }) => {
  const page = await openDemoInbox(openDevice);
  await page.getByAltText("Photo").waitFor();
  await saveScreenshot(page, "inbox");
  await pressControl(page, "Sort all");
  await page.getByText("Turn this into…").waitFor();
  await saveScreenshot(page, "inbox-sort-task");
});

test("sorting by swipe, and the sorted list", async ({ openDevice }) => {
  const page = await openDemoInbox(openDevice);
  await dragCapture(page, /^View from the ridge trail, /, 100);
  await saveScreenshot(page, "inbox-swipe", { isTransient: true });
  await page.mouse.up();
  await page.getByText("Turn this into…").waitFor();
  await saveScreenshot(page, "inbox-sort-note");
  await pressControl(page, "Task", "radio");
  await pressControl(page, "Add task");
  await pressControl(page, "Sorted", "radio");
  await saveScreenshot(page, "inbox-sorted");
  await pressControl(page, "View from the ridge trail, Task", "link");
  await saveScreenshot(page, "inbox-source-capture");
  await pressControl(page, /^View from the ridge trail, /);
  await saveScreenshot(page, "capture-sheet");
});

test("a capture of each kind", async ({ openDevice }) => {
  const page = await openDemoInbox(openDevice);
  await pressControl(page, /^Jingle idea/);
  await page.getByRole("slider").click();
  await saveScreenshot(page, "capture-audio");
  await pressControl(page, "Back");
  await pressControl(page, /^Companion planting/);
  await saveScreenshot(page, "capture-link");
  await pressControl(page, "Back");
  await pressControl(page, /^View from the ridge/);
  await saveScreenshot(page, "capture-photo");
  await pressControl(page, "View the photo");
  await pressControl(page, "Zoom in or out");
  await saveScreenshot(page, "capture-photo-viewer");
});

test("the ways to capture", async ({ page }) => {
  await pressControl(page, "Capture a thought");
  await fillField(page, "Thought", "Ask about an allotment before the spring list closes");
  await saveScreenshot(page, "capture-new");
  await pressControl(page, "Back");
  await pressControl(page, "Inbox", "tab");
  await pressControl(page, "Capture a link");
  await pressControl(page, "Save to Inbox");
  await saveScreenshot(page, "inbox-link-error");
  await pressControl(page, "Capture text");
  await fillField(page, "Thought", "");
  await saveScreenshot(page, "inbox-empty");
  await captureText(page, "Order seed trays");
  await pressControl(page, "Sorted", "radio");
  await saveScreenshot(page, "inbox-sorted-empty");
  await pressControl(page, "Capture a photo");
  await saveScreenshot(page, "capture-camera");
  await pressControl(page, "Back");
  await pressControl(page, "Record a voice note");
  await expect(page.getByRole("timer")).toHaveText(/0:(0[3-9]|[1-5])/);
  await saveScreenshot(page, "capture-recorder");
});

test("a camera and a microphone that fail to start", async ({ page }) => {
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: "granted" });
    navigator.mediaDevices.getUserMedia = async ({ video }) => {
      const isPreview = typeof video === "object";
      if (isPreview) throw new DOMException("Device in use", "NotReadableError");
      // A stream with no track passes a permission request, and cannot be recorded.
      return new MediaStream();
    };
  });
  await pressControl(page, "Inbox", "tab");
  await pressControl(page, "Capture a photo");
  await getText(page, "The camera didn't start").waitFor();
  await saveScreenshot(page, "capture-camera-failed");
  await pressControl(page, "Back");
  await pressControl(page, "Record a voice note");
  await getText(page, "The microphone didn't start").waitFor();
  await saveScreenshot(page, "capture-microphone-failed");
});

test("denied permissions", async ({ page }) => {
  await pressControl(page, "Inbox", "tab");
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: "denied" });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException("Permission denied", "NotAllowedError"));
  });
  await pressControl(page, "Capture a photo");
  await saveScreenshot(page, "capture-camera-denied");
  await pressControl(page, "Back");
  await pressControl(page, "Record a voice note");
  await saveScreenshot(page, "capture-microphone-denied");
  await page.evaluate(() => {
    navigator.permissions.query = async () => ({ state: "granted" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await getText(page, "The microphone is ready").waitFor();
  await saveScreenshot(page, "capture-microphone-ready");
});
