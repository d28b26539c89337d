const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. Jitter keeps devices from retrying together after an outage. */
export function getBackoffDelayMs(failureCount, maxDelayMs = MAX_DELAY_MS) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return Math.round(delayMs * (0.75 + Math.random() * 0.25));
}
