import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { listenOnLoopback } from '../listenOnLoopback';
import { BYPASS_HEADER, FAULTS_PATH, faultsSchema, NO_FAULTS, type Faults } from './faults';
import { applyFaultMode, sendJson } from './responses';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface FaultProxyOptions {
  /** Origin of the API, such as `http://127.0.0.1:8000`. */
  targetUrl: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface FaultProxy {
  url: string;
  /** Applies to requests that arrive later. An omitted field returns to its default. */
  setFaults(faults: Partial<Faults>): void;
  close(): Promise<void>;
}

/** The API sends no CORS headers, because a phone needs none. The browser preview does. */
function setCorsHeaders({ headers }: IncomingMessage, response: ServerResponse): void {
  if (headers.origin === undefined || !LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) {
    return;
  }
  const requestedHeaders = headers['access-control-request-headers'] ?? '';
  response.setHeader('access-control-allow-origin', headers.origin);
  response.setHeader('access-control-allow-methods', '*');
  response.setHeader('access-control-allow-headers', requestedHeaders);
  response.setHeader('access-control-expose-headers', '*');
  response.setHeader('access-control-max-age', '600');
}

/** Starts a loopback HTTP proxy that forwards to `targetUrl` and injects faults. */
export async function startFaultProxy({
  targetUrl,
  port = 0,
}: FaultProxyOptions): Promise<FaultProxy> {
  let faults = NO_FAULTS;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    setCorsHeaders(request, response);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    if (request.url === FAULTS_PATH) {
      if (request.method === 'PUT') {
        faults = await faultsSchema.validate(await readJson(request));
      }
      sendJson(response, 200, faults);
      return;
    }
    const { mode, delayMs } = BYPASS_HEADER in request.headers ? NO_FAULTS : faults;
    if (delayMs > 0) {
      await sleep(delayMs, undefined, { ref: false });
    }
    if (!response.destroyed) {
      applyFaultMode(request, response, { mode, targetUrl });
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) =>
      sendJson(response, 400, { code: 'invalid_request', message: String(error) }),
    );
  });

  return {
    url: await listenOnLoopback(server, port),
    setFaults: fields => {
      faults = { ...NO_FAULTS, ...fields };
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
