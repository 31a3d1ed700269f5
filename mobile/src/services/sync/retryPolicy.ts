import { isAxiosError } from 'axios';

import { getApiError } from '../api/errors';

export const SOS_RETRY_DELAY_MS = 5000;

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Returns the reason if the server refused the upload itself, or null if a retry can succeed. */
export function getRejectionCode(error: unknown): string | null {
  // A reverse proxy sends this status without the API's body. Retrying would block the queue.
  if (isAxiosError(error) && error.response?.status === 413) {
    return 'payload_too_large';
  }
  const apiError = getApiError(error);
  if (
    apiError === null ||
    apiError.status >= 500 ||
    RETRYABLE_CLIENT_STATUSES.includes(apiError.status) ||
    apiError.code === 'password_change_required'
  ) {
    return null;
  }
  return apiError.code;
}
