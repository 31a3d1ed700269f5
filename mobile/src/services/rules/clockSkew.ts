const WARNING_SKEW_MS = 5 * 60_000;
const BLOCKING_SKEW_MS = 60 * 60_000;

/**
 * Returns how far the device's clock is ahead (positive) or behind (negative) at least. The server
 * read its clock between the two device times, so a slow response adds no skew.
 */
export function computeClockSkewMs(
  serverTimeMs: number,
  requestedAtMs: number,
  receivedAtMs: number,
): number {
  return Math.min(Math.max(serverTimeMs, requestedAtMs), receivedAtMs) - serverTimeMs;
}

export function isClockWrong(clockSkewMs: number): boolean {
  return Math.abs(clockSkewMs) > WARNING_SKEW_MS;
}

export function isCheckInBlockedByClock(clockSkewMs: number): boolean {
  return Math.abs(clockSkewMs) > BLOCKING_SKEW_MS;
}
