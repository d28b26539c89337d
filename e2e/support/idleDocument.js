const IDLE_MS = 400;

/** Runs in the page. */
function observeUntilIdle({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let idleTimeoutId = setTimeout(finishWait, idleMs);
    const observer = new MutationObserver(() => {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(finishWait, idleMs);
    });

    function finishWait() {
      observer.disconnect();
      resolve();
    }

    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(finishWait, timeoutMs);
  });
}

/** Resolves once the document has stopped changing, or after `timeoutMs`. */
export function waitForIdleDocument(page, timeoutMs = 3000) {
  return page.evaluate(observeUntilIdle, { idleMs: IDLE_MS, timeoutMs });
}
