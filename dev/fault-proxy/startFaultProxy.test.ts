import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { listenOnLoopback } from '../listenOnLoopback';
import { startFaultProxy } from './startFaultProxy';

let target, proxy, receivedBodies;

beforeEach(async () => {
  receivedBodies = [];
  target = createServer(async (request, response) => {
    receivedBodies.push(await readText(request));
    response.writeHead(201).end(request.url);
  });
  proxy = await startFaultProxy({ targetUrl: await listenOnLoopback(target) });
});

afterEach(async () => {
  await proxy.close();
  target.close();
});

function postCapture(headers = {}) {
  return fetch(`${proxy.url}/attendance?limit=1`, { method: 'POST', body: 'capture', headers });
}

function putFaults(faults) {
  return fetch(`${proxy.url}/__faults`, { method: 'PUT', body: JSON.stringify(faults) });
}

test('forwards the request and returns the response of the target', async () => {
  const response = await postCapture();

  expect(receivedBodies).toEqual(['capture']);
  expect(response.status).toBe(201);
  expect(await response.text()).toBe('/attendance?limit=1');
});

test.each([
  ['outage', 503, 'application/json'],
  ['refusal', 422, 'application/json'],
  ['captivePortal', 200, 'text/html'],
])('mode %s answers %i without forwarding', async (mode, status, contentType) => {
  proxy.setFaults({ mode });

  const response = await postCapture();

  expect(response.status).toBe(status);
  expect(response.headers.get('content-type')).toBe(contentType);
  expect(receivedBodies).toEqual([]);
});

test('mode refusal forwards reads', async () => {
  proxy.setFaults({ mode: 'refusal' });

  const response = await fetch(`${proxy.url}/me`);

  expect(await response.text()).toBe('/me');
});

test('mode disconnection fails the request before the target receives it', async () => {
  proxy.setFaults({ mode: 'disconnection' });

  await expect(postCapture()).rejects.toThrow();

  expect(receivedBodies).toEqual([]);
});

test('mode droppedResponse fails the request after the target receives it', async () => {
  proxy.setFaults({ mode: 'droppedResponse' });

  await expect(postCapture()).rejects.toThrow();

  expect(receivedBodies).toEqual(['capture']);
});

test('a delay makes a request with a shorter timeout fail', async () => {
  proxy.setFaults({ delayMs: 60_000 });

  const request = fetch(`${proxy.url}/me`, { signal: AbortSignal.timeout(100) });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a request with the bypass header is forwarded during an outage', async () => {
  proxy.setFaults({ mode: 'outage' });

  const response = await postCapture({ 'x-bypass-faults': 'true' });

  expect(response.status).toBe(201);
});

test('the control route sets the faults', async () => {
  await putFaults({ mode: 'outage' });

  const response = await postCapture();

  expect(response.status).toBe(503);
});

test('the control route rejects an unknown mode', async () => {
  const response = await putFaults({ mode: 'unknown' });

  expect(response.status).toBe(400);
});

test.each([
  ['http://localhost:5173', 'http://localhost:5173'],
  ['https://example.com', null],
])('origin %s gets the CORS header %s', async (origin, expectedHeader) => {
  const response = await postCapture({ origin });

  expect(response.headers.get('access-control-allow-origin')).toBe(expectedHeader);
});
