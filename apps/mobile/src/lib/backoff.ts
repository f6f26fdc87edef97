const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients do not all return at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
