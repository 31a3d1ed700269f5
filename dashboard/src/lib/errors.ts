import type { ValidationErrorResponse } from '@beatline/api-client';
import { isAxiosError } from 'axios';

import { ERROR_MESSAGES } from './error-messages';

type ErrorBody = Partial<ValidationErrorResponse> | undefined;

function getErrorBody(error: unknown): ErrorBody {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Return the server's message for each invalid field, by its dotted path. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return getErrorBody(error)?.fields ?? {};
}

/** Whether `error` is a network failure, a timeout or a 5xx response. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  const fallbackMessage = isTransientError(error)
    ? "Can't reach the server. Check your connection and try again."
    : 'Something went wrong. Try again.';
  return ERROR_MESSAGES[getErrorCode(error) ?? ''] ?? fallbackMessage;
}
