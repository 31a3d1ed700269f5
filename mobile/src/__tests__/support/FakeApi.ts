import { createHash } from 'node:crypto';

import type { LocationPointCreate } from '@beatline/api-client';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { applyCapture } from './applyCapture';
import { buildSnapshot, PASSWORD, SECOND_USER } from './records';

const RECORD_PATH_PATTERN = /^\/(incidents|patrols)\/./;

export interface ApiRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: InternalAxiosRequestConfig['headers'];
  body: InternalAxiosRequestConfig['data'];
  token: string;
  userId: string | undefined;
}

export interface ApiResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Returns a response, or undefined to leave the request to the default behaviour. */
type RequestHandler = (
  request: ApiRequest,
) => ApiResponse | undefined | Promise<ApiResponse | undefined>;

export function buildErrorResponse(status: number, code: string): ApiResponse {
  return { status, data: { code, message: code } };
}

function buildAcknowledgement({ path, body }: ApiRequest): object {
  if (path === '/location-points') {
    return { storedCount: body.points.length };
  }
  return path === '/media'
    ? { id: body.id, url: `/media/${body.id}` }
    : { id: body.id ?? 'record-1' };
}

/**
 * An in-memory API behind axios's `adapter` option, so that it works with fake timers. It stores
 * captures once by id and validates nothing. The browser tests use the real server.
 */
export class FakeApi {
  fault: 'none' | 'disconnection' | 'droppedResponse' | 'captivePortal' = 'none';
  onRequest: RequestHandler = () => undefined;
  /** Server time minus device time. */
  clockOffsetMs = 0;
  /** The snapshot of `FIRST_USER`. */
  readonly snapshot = buildSnapshot();
  /** Every request that the app attempted. */
  readonly requests: ApiRequest[] = [];
  /** Stored captures, photos and location batches, in order of arrival. */
  readonly uploads: ApiRequest[] = [];
  readonly userIdsByToken = new Map<string, string>();
  private readonly snapshots = [
    this.snapshot,
    buildSnapshot({ user: SECOND_USER, assignments: [] }),
  ];

  readonly adapter: AxiosAdapter = async config => {
    const request = this.parseRequest(config);
    this.requests.push(request);
    let handleAbort = (): void => {};
    const cancellation = new Promise<null>(resolve => (handleAbort = () => resolve(null)));
    config.signal?.addEventListener?.('abort', handleAbort);
    const result = await Promise.race([this.applyFault(request), cancellation]);
    config.signal?.removeEventListener?.('abort', handleAbort);
    if (result === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, data = '', headers = {} } = result;
    const response = { status, statusText: '', headers, config, data: JSON.stringify(data) };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  listRequests(method: 'GET' | 'POST', path: string): ApiRequest[] {
    return this.requests.filter(request => request.method === method && request.path === path);
  }

  /** Returns the bodies stored by `POST path`. */
  listRecords(path: string): ApiRequest['body'][] {
    return this.uploads.filter(upload => upload.path === path).map(upload => upload.body);
  }

  listPoints(): LocationPointCreate[] {
    return this.listRecords('/location-points').flatMap(batch => batch.points);
  }

  buildDefaultResponse(request: ApiRequest): ApiResponse {
    const snapshot = this.snapshots.find(({ user }) => user.id === request.userId);
    if (request.path === '/auth/login') {
      return this.logIn(request);
    }
    if (!snapshot) {
      return buildErrorResponse(401, 'unauthenticated');
    }
    if (request.path === '/auth/logout') {
      this.userIdsByToken.delete(request.token);
    }
    if (request.path.startsWith('/auth/')) {
      return { status: 204 };
    }
    if (request.path === '/sync/snapshot') {
      const snapshotAt = new Date(Date.now() + this.clockOffsetMs).toISOString();
      const etag = createHash('sha256').update(JSON.stringify(snapshot)).digest('hex');
      const headers = { etag, 'x-snapshot-at': snapshotAt };
      return request.headers['If-None-Match'] === etag
        ? { status: 304, headers }
        : { status: 200, headers, data: structuredClone({ ...snapshot, snapshotAt }) };
    }
    if (request.method === 'GET') {
      return RECORD_PATH_PATTERN.test(request.path)
        ? buildErrorResponse(404, 'not_found')
        : { status: 200, data: { items: [], nextCursor: null } };
    }
    if (!request.body.id || !this.uploads.some(upload => upload.body.id === request.body.id)) {
      this.uploads.push(request);
      applyCapture(snapshot, request);
    }
    return {
      status: 201,
      data: buildAcknowledgement(request),
    };
  }

  private async applyFault(request: ApiRequest): Promise<ApiResponse | null> {
    if (this.fault === 'disconnection') {
      return null;
    }
    if (this.fault === 'captivePortal') {
      return { status: 200, data: '<h1>Guest Wi-Fi</h1>' };
    }
    const response = (await this.onRequest(request)) ?? this.buildDefaultResponse(request);
    return this.fault === 'droppedResponse' ? null : response;
  }

  private logIn({ body }: ApiRequest): ApiResponse {
    const user = this.snapshots.find(
      snapshot => snapshot.user.employeeId === body.employeeId,
    )?.user;
    if (!user || body.password !== PASSWORD) {
      return buildErrorResponse(401, 'invalid_credentials');
    }
    const token = `session-token-${this.requests.length}`;
    this.userIdsByToken.set(token, user.id);
    return { status: 200, data: { token, user } };
  }

  private parseRequest({
    url = '',
    method = '',
    headers,
    data,
  }: InternalAxiosRequestConfig): ApiRequest {
    const { pathname, searchParams } = new URL(url);
    const token = String(headers.Authorization).replace('Bearer ', '');
    return {
      method: method.toUpperCase(),
      path: pathname,
      query: searchParams,
      headers,
      body: data instanceof FormData ? Object.fromEntries(data) : JSON.parse(data ?? '{}'),
      token,
      userId: this.userIdsByToken.get(token),
    };
  }
}
