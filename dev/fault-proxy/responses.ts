import { request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';

import type { FaultMode } from './faults';

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>';

export function sendJson(response: ServerResponse, statusCode: number, body: object): void {
  response.writeHead(statusCode, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

function isRefusable({ method, url }: IncomingMessage): boolean {
  return method !== 'GET' && !url?.startsWith('/auth/');
}

function forwardRequest(
  request: IncomingMessage,
  response: ServerResponse,
  { targetUrl, isResponseDropped }: { targetUrl: string; isResponseDropped: boolean },
): void {
  const { method, headers, url: path } = request;
  // A pooled socket can be closed by the target just as it is reused, so `agent` is disabled.
  const targetRequest = sendRequest(targetUrl, { method, headers, path, agent: false });
  targetRequest.on('error', () => response.destroy());
  targetRequest.on('response', targetResponse => {
    targetResponse.on('error', () => response.destroy());
    if (isResponseDropped) {
      response.destroy();
      return;
    }
    response.writeHead(targetResponse.statusCode ?? 502, targetResponse.headers);
    targetResponse.pipe(response);
  });
  response.on('close', () => targetRequest.destroy());
  request.pipe(targetRequest);
}

export function applyFaultMode(
  request: IncomingMessage,
  response: ServerResponse,
  { mode, targetUrl }: { mode: FaultMode; targetUrl: string },
): void {
  if (mode === 'disconnection') {
    response.destroy();
  } else if (mode === 'outage') {
    sendJson(response, 503, { code: 'unavailable', message: 'The server is unavailable.' });
  } else if (mode === 'captivePortal') {
    response.writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' });
    response.end(CAPTIVE_PORTAL_HTML);
  } else if (mode === 'refusal' && isRefusable(request)) {
    sendJson(response, 422, { code: 'refused', message: 'The server refused this item.' });
  } else {
    forwardRequest(request, response, { targetUrl, isResponseDropped: mode === 'droppedResponse' });
  }
}
