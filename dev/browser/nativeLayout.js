import { palettes } from "../../design";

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

/**
 * Matches two behaviors of a phone: a multiline input grows with its text, and a view that clips
 * its content does not scroll to reveal a focused input.
 */
export function applyNativeLayoutBehavior() {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: STYLE_SHEET }),
  );
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
}
