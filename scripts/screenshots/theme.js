import { palettes } from "../../design/colors";
import { expect } from "../../e2e/support/fixtures";

/** Runs in the page. */
function hasBackgroundColor(color) {
  // Assigning `color` to a style converts it to the notation of a computed value.
  const { style } = document.createElement("div");
  style.backgroundColor = color;
  return [...document.querySelectorAll("div")].some(
    (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

/** Resolves once the app has rendered `themeName`, which can outlast `waitForIdleDocument`. */
export async function switchTheme(page, themeName) {
  await page.emulateMedia({ colorScheme: themeName });
  const { background } = palettes[themeName];
  await expect.poll(() => page.evaluate(hasBackgroundColor, background)).toBe(true);
}
