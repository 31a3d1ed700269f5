import type { LiveMessage } from '@beatline/api-client';

/** The server sends a heartbeat on connection and every 15 s. */
export const CONNECT_TIMEOUT_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 35_000;
export const MAX_RECONNECT_DELAY_MS = 10_000;
const FIRST_RECONNECT_DELAY_MS = 1000;

export interface LiveSocketOptions {
  createSocket: () => Pick<WebSocket, 'onmessage' | 'onclose' | 'close'>;
  onMessage: (message: LiveMessage) => void;
  /** Called on a connection's first message: the server also accepts sockets only to close them. */
  onConnect: () => void;
  /** Called when a connection ends or an attempt fails. */
  onDisconnect: () => void;
}

/** Keep a socket connected until the returned function is called. */
export function connectLiveSocket(options: LiveSocketOptions): () => void {
  let socket: ReturnType<LiveSocketOptions['createSocket']> | undefined;
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timerId);
    if (socket) {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
  }

  function handleFailure(): void {
    closeSocket();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    restartTimer(openSocket, delayMs);
    options.onDisconnect();
  }

  function openSocket(): void {
    let isConnected = false;
    socket = options.createSocket();
    restartTimer(handleFailure, CONNECT_TIMEOUT_MS);
    socket.onclose = handleFailure;
    socket.onmessage = (event: MessageEvent<string>) => {
      restartTimer(handleFailure, HEARTBEAT_TIMEOUT_MS);
      if (!isConnected) {
        isConnected = true;
        failureCount = 0;
        options.onConnect();
      }
      options.onMessage(JSON.parse(event.data));
    };
  }

  // Deferred, so that an effect that React cleans up at once opens no socket.
  restartTimer(openSocket, 0);
  return closeSocket;
}
