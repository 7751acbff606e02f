/** Short, because a single failure is often a brief loss of signal. */
export const FIRST_RETRY_DELAY_MS = 15_000;

/** Each probe wakes the radio, so a steady state, working or not, is probed rarely. */
export const MAX_PROBE_DELAY_MS = 180_000;

/** The delay until the next probe, after `failureCount` consecutive failures. */
export function getProbeDelayMs(failureCount: number): number {
  if (failureCount === 0) return MAX_PROBE_DELAY_MS;
  return Math.min(MAX_PROBE_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}
