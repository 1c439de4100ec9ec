const firstDelayMs = 2000;
const maxDelayMs = 5 * 60_000;

/** Exponential backoff. The jitter keeps phones from returning together after an outage. */
export function computeBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return ceilingMs * (0.5 + Math.random() / 2);
}
