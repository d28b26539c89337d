import { palettes } from "../../design";

const MAX_TAP_MOVEMENT = 16;
const STYLE_SHEET = `
  :where([dir="auto"]) { min-width: 0; }
  textarea { field-sizing: content; }
  [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; opacity: 0; }
  [style*="z-index: -1"] > [aria-hidden="true"] { content-visibility: hidden; }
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

function cancelClicksAfterDrags() {
  let start = null;
  document.addEventListener("pointerdown", (event) => (start = event), { capture: true });
  document.addEventListener(
    "click",
    (event) => {
      const isPointerClick = start !== null && event.detail > 0;
      if (isPointerClick && Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_MOVEMENT)
        event.stopPropagation();
    },
    { capture: true },
  );
}

/**
 * Matches these behaviors of a phone:
 * - a multiline input grows with its text, and text in a row shrinks below its longest word;
 * - a covered screen keeps its layout, so its list does not load every page;
 * - only the selected tab is drawn;
 * - a view that clips its content does not scroll to reveal a focused input;
 * - a tap on a toolbar leaves an input focused, and a swipe does not end in a press.
 */
export function applyNativeLayoutBehavior() {
  cancelClicksAfterDrags();
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: STYLE_SHEET }),
  );
  document.addEventListener("scroll", resetClippedScroll, { capture: true });
  document.addEventListener("mousedown", keepInputFocus, { capture: true });
}
