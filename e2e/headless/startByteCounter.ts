import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '@beatline/dev/listenOnLoopback';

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
  counter.url = await listenOnLoopback(server.unref());
  return counter;
}
