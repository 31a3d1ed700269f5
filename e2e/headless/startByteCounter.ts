import assert from 'node:assert';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

interface ByteCounter {
  url: string;
  /** HTTP headers and bodies in both directions, without TCP or TLS overhead. */
  byteCount: number;
}

/** Starts a loopback TCP relay to `targetUrl` that lasts until the process ends. */
export async function startByteCounter(targetUrl: string): Promise<ByteCounter> {
  const { hostname, port } = new URL(targetUrl);
  const counter = { url: '', byteCount: 0 };
  const server = createServer({ noDelay: true }, clientSocket => {
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    for (const socket of [clientSocket, targetSocket]) {
      socket.on('data', chunk => (counter.byteCount += chunk.length));
    }
    pipeline(clientSocket, targetSocket, clientSocket, () => targetSocket.destroy());
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const address = server.address();
  assert(address !== null && typeof address === 'object', `Expected a TCP address, got ${address}`);
  counter.url = `http://127.0.0.1:${address.port}`;
  return counter;
}
