import { getApiError, isConnectionError } from '../services/api/errors';
import { StorageWriteError } from '../services/storage/StorageWriteError';

export const ACCOUNT_INACTIVE_MESSAGE = 'Account inactive – contact your admin';

const MESSAGES_BY_CODE: Record<string, string> = {
  account_inactive: ACCOUNT_INACTIVE_MESSAGE,
  invalid_credentials: 'The company code, employee ID or password is wrong.',
  not_found: 'This is no longer available.',
};

/** Returns the cause of `error` and the next step, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof StorageWriteError) {
    return "Not saved: your phone's storage is full. Free some space and try again.";
  }
  if (isConnectionError(error)) {
    return "Can't reach the server. Check your connection and try again.";
  }
  const apiError = getApiError(error);
  if (apiError?.status === 429) {
    return 'Too many attempts. Wait 15 minutes and try again.';
  }
  if (apiError && apiError.status >= 500) {
    return 'The server has a problem. Try again in a moment.';
  }
  return MESSAGES_BY_CODE[apiError?.code ?? ''] ?? 'Something went wrong. Try again.';
}
