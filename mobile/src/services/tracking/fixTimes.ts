export interface FixDelivery {
  /** By satellite time or by the device's clock, depending on the location provider. */
  measuredAtMs: number;
  /** By the device's clock. */
  receivedAtMs: number;
}

const MAX_DELIVERY_LATENCY_MS = 5000;
const MIN_LIVE_INTERVAL_MS = 500;
const MAX_INTERVAL_DIFFERENCE_MS = 2000;

/** Live fixes arrive as far apart as they were measured. Cached or deferred ones do not. */
function isLiveSequence(previous: FixDelivery, current: FixDelivery): boolean {
  const measurementIntervalMs = current.measuredAtMs - previous.measuredAtMs;
  const deliveryIntervalMs = current.receivedAtMs - previous.receivedAtMs;
  return (
    Math.min(measurementIntervalMs, deliveryIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(measurementIntervalMs - deliveryIntervalMs) <= MAX_INTERVAL_DIFFERENCE_MS
  );
}

/**
 * Returns the time of a fix by the device's clock, which dates every other capture. Without this
 * conversion, a clock that is 30 s ahead of satellite time would make every fix too old to use.
 */
export function computeFixTimeMs(previous: FixDelivery | null, current: FixDelivery): number {
  const lagMs = current.receivedAtMs - current.measuredAtMs;
  const isClockBehind = lagMs < 0;
  const isClockAhead =
    lagMs > MAX_DELIVERY_LATENCY_MS && previous !== null && isLiveSequence(previous, current);
  return isClockBehind || isClockAhead ? current.receivedAtMs : current.measuredAtMs;
}
