import { createEmail, expect } from "./fixtures";
import { getControl } from "./steps";

export const DEMO_TIME = "2027-01-12T09:41:00Z";

/** Opens a new copy of the demo account on a fixed Tuesday morning. */
export async function openDemoAccount(openDevice, options) {
  const page = await openDevice({ email: createEmail("demo"), now: DEMO_TIME, ...options });
  await expect(getControl(page, /^Balcony garden, Tree/)).toBeVisible();
  // The coach card moves the trees down when it arrives.
  await expect(getControl(page, "Why this?")).toBeVisible();
  return page;
}
