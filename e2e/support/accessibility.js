import { AxeBuilder } from "@axe-core/playwright";

import { layout } from "../../design/layout";

const SERIOUS_IMPACTS = ["serious", "critical"];
const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "menuitem",
  "radio",
  "slider",
  "switch",
  "tab",
];
const CONTROL_SELECTOR = [
  "input",
  "textarea",
  '[tabindex="0"]:not([role])',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join();

async function listAxeViolations(page, { checksContrast = true } = {}) {
  // Evaluating axe's source takes longer than an analysis, so a page that has it gets an empty one.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "undefined" : undefined;
  // The app has no frames, and the legacy mode saves opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({
      resultTypes: ["violations"],
      rules: { "color-contrast": { enabled: checksContrast } },
    })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs in the page. */
function describeControls(elements) {
  return elements
    .filter((element) => element.isConnected && !element.closest('[aria-hidden="true"]'))
    .map((element) => ({
      role: element.matches("input, textarea") ? "textbox" : element.role,
      label: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
      isInline: getComputedStyle(element).display === "inline",
    }));
}

async function listControlViolations(page) {
  const locator = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  const controls = await locator.evaluateAll(describeControls);
  return controls.flatMap(({ role, label, width, height, isInline }) => {
    if (!role) return `control-role: "${label}" has no role`;
    if (!label) return `control-label: a ${role} has no label`;
    // As in WCAG 2.5.5, a link within a sentence has the size of its text.
    if (isInline || Math.min(width, height) >= layout.touchTarget) return [];
    return `control-size: the ${role} "${label}" is ${width}×${height}`;
  });
}

/** Lists axe's serious findings, and the controls that lack a role, a label or a 44 pt target. */
export async function listAccessibilityViolations(page, axeOptions) {
  return [...(await listAxeViolations(page, axeOptions)), ...(await listControlViolations(page))];
}
