import { palettes } from "../../design";

const MAX_TAP_MOVEMENT = 16;
const STYLE_SHEET = `
  textarea { field-sizing: content; }
  body { background: ${palettes.light.background}; }
  @media (prefers-color-scheme: dark) { body { background: ${palettes.dark.background}; } }
`;

function resetClippedScroll({ target }) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === "hidden") {
    target.scrollTop = 0;
  }
}

function keepInputFocus(event) {
  if (event.target.closest('[role="toolbar"]')) event.preventDefault();
}

/**
 * Matches three behaviors of a phone: a multiline input grows with its text, a view that clips its
 * content does not scroll to reveal a focused input, and a tap on a toolbar leaves an input focused.
 */
export function applyNativeLayoutBehavior() {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: STYLE_SHEET }),
  );
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
  document.addEventListener("mousedown", keepInputFocus, { capture: true });
}
