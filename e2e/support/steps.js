import { expect } from "@playwright/test";

export function getControl(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true });
}

/** Covered screens stay in the document, so this matches only what is on screen. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressControl(page, name, role) {
  return getControl(page, name, role).click();
}

export function fillField(page, label, text) {
  return getControl(page, label, "textbox").fill(text);
}

export async function measureGap(upperControl, lowerControl) {
  const upperBox = await upperControl.boundingBox();
  const lowerBox = await lowerControl.boundingBox();
  return lowerBox.y - (upperBox.y + upperBox.height);
}

export async function signIn(page) {
  await pressControl(page, "Continue with Google");
  await expect(getControl(page, "Forest", "heading")).toBeVisible();
}
