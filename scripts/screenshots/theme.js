import { palettes } from "../../design/colors";
import { expect } from "../../e2e/support/fixtures";

const RENDER_TIMEOUT_MS = 15_000;

/** Runs in the page. */
function hasBackgroundColor(color) {
  // Assigning `color` to a style converts it to the notation of a computed value.
  const { style } = document.createElement("div");
  style.backgroundColor = color;
  return [...document.querySelectorAll("div")].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

/** Restores the other color scheme on a timeout, so that a retry is a change again. */
async function applyTheme(page, themeName) {
  await page.emulateMedia({ colorScheme: themeName });
  const isRendered = () => page.evaluate(hasBackgroundColor, palettes[themeName].background);
  try {
    await expect.poll(isRendered, { timeout: RENDER_TIMEOUT_MS }).toBe(true);
  } catch (error) {
    await page.emulateMedia({ colorScheme: themeName === "dark" ? "light" : "dark" });
    throw error;
  }
}

/**
 * Resolves once the app has rendered `themeName`, which can outlast `waitForIdleDocument`. It retries
 * because Chromium drops a media query's change event if a render reads `matches` before it fires.
 */
export function switchTheme(page, themeName) {
  return expect(() => applyTheme(page, themeName)).toPass();
}
