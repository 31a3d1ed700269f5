import assert from 'node:assert';
import { once } from 'node:events';
import type { Server } from 'node:net';

/** Starts `server` on `port`, by default a free one, and returns its HTTP origin. */
export async function listenOnLoopback(server: Server, port = 0): Promise<string> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address();
  assert(address !== null && typeof address === 'object', `Expected a TCP address, got ${address}`);
  return `http://127.0.0.1:${address.port}`;
}
