const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Jitter keeps devices from retrying together after an outage. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() * 0.25);
}
