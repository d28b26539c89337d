const IDLE_MS = 400;

/** Runs in the page. */
async function observeUntilIdle({ idleMs, timeoutMs }) {
  let observer;
  await new Promise((resolve) => {
    let idleTimeoutId = setTimeout(resolve, idleMs);
    observer = new MutationObserver(() => {
      clearTimeout(idleTimeoutId);
      idleTimeoutId = setTimeout(resolve, idleMs);
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(resolve, timeoutMs);
  });
  observer.disconnect();
}

/** Resolves once the document has stopped changing, or after `timeoutMs`. */
export function waitForIdleDocument(page, timeoutMs = 3000) {
  return page.evaluate(observeUntilIdle, { idleMs: IDLE_MS, timeoutMs });
}
