export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** Doubles with each failure. Jitter keeps devices from retrying together after an outage. */
export function calculateBackoffMs(failureCount: number, policy: BackoffPolicy): number {
  const delayMs = Math.min(policy.initialDelayMs * 2 ** (failureCount - 1), policy.maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
