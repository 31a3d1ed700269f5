import type { ValidationErrorResponse } from '@beatline/api-client';
import { isAxiosError } from 'axios';

export interface ApiError {
  status: number;
  code: string;
  /** The reason for each invalid field of a `validation_error`. */
  fields: Record<string, string>;
  /** True when the user's data was deleted, after which the server accepts nothing of theirs. */
  isAccountDeleted: boolean;
}

/** A successful response that is not the API's, such as a captive portal's page. */
export class UnexpectedResponseError extends Error {
  constructor(expectedContent: string) {
    super(`Expected ${expectedContent} in the response body`);
    this.name = 'UnexpectedResponseError';
  }
}

/** Returns null unless `error` holds the API's own `{code, message}` response. */
export function getApiError(error: unknown): ApiError | null {
  if (!isAxiosError<Partial<ValidationErrorResponse> | null>(error) || !error.response) {
    return null;
  }
  const { status, data, headers } = error.response;
  const isAccountDeleted = headers['x-account-deleted'] === 'true';
  return typeof data?.code === 'string'
    ? { status, code: data.code, fields: data.fields ?? {}, isAccountDeleted }
    : null;
}

/** True when the request failed without an answer from the API. */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof UnexpectedResponseError || (isAxiosError(error) && getApiError(error) === null)
  );
}
