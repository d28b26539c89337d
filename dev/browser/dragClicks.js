const MAX_TAP_DISTANCE = 20;

/** On a phone, a swipe cancels the press beneath it. A browser clicks when the mouse is released. */
export function cancelClicksAfterDrag() {
  let startX = 0;

  function recordStart(event) {
    startX = event.clientX;
  }

  function cancelClick(event) {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  document.addEventListener("pointerdown", recordStart, { capture: true });
  document.addEventListener("click", cancelClick, { capture: true });
}
