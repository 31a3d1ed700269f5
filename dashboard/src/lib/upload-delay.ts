const MIN_REPORTED_DELAY_MS = 2 * 60_000;

/** Whether a capture reached the server late enough for both times to be shown. */
export function isDelayedUpload(capturedAt: string, receivedAt: string): boolean {
  return Date.parse(receivedAt) - Date.parse(capturedAt) >= MIN_REPORTED_DELAY_MS;
}
