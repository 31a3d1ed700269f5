import { createClient, type Client } from '@beatline/api-client/client';
import type { AxiosResponse } from 'axios';

import { getApiError, UnexpectedResponseError, type ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  onApiError?(error: ApiError): void;
}

function requireJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const isBodyExpected = response.status !== 204 && response.status !== 304;
  if (isBodyExpected && (typeof response.data !== 'object' || response.data === null)) {
    throw new UnexpectedResponseError('a JSON object');
  }
  return response;
}

/** A client has one token for its lifetime, so no request can go out under another session. */
export function createApiClient({ serverUrl, token, onApiError }: ApiClientOptions): Client {
  const client = createClient({
    baseURL: serverUrl,
    auth: token,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.request.use(request => {
    request.headers.set('X-Device-Time', new Date().toISOString());
    return request;
  });
  client.instance.interceptors.response.use(requireJsonBody, (error: unknown) => {
    const apiError = getApiError(error);
    if (apiError) {
      onApiError?.(apiError);
    }
    throw error;
  });
  return client;
}
