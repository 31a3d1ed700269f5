import { afterEach, beforeEach, expect, type Mock, test, vi } from 'vitest';

import {
  CONNECT_TIMEOUT_MS,
  connectLiveSocket,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
} from './live-socket';

const HEARTBEAT_EVENT = new MessageEvent('message', { data: '{"type":"heartbeat"}' });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

class FakeSocket {
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: (() => void) | null = null;
  close = vi.fn();
}

interface FakeConnection {
  sockets: FakeSocket[];
  onConnect: Mock;
  onDisconnect: Mock;
  disconnect: () => void;
}

function connectFakeSocket(): FakeConnection {
  const sockets: FakeSocket[] = [];
  const callbacks = { onMessage: vi.fn(), onConnect: vi.fn(), onDisconnect: vi.fn() };
  function createSocket(): FakeSocket {
    const socket = new FakeSocket();
    sockets.push(socket);
    return socket;
  }
  const disconnect = connectLiveSocket({ createSocket, ...callbacks });
  vi.advanceTimersToNextTimer();
  return { sockets, ...callbacks, disconnect };
}

test('a connection is reported once, on its first message', () => {
  const { sockets, onConnect } = connectFakeSocket();

  sockets[0].onmessage?.(HEARTBEAT_EVENT);
  sockets[0].onmessage?.(HEARTBEAT_EVENT);

  expect(onConnect).toHaveBeenCalledOnce();
});

test('a socket that never answers is reported as disconnected', () => {
  const { onDisconnect } = connectFakeSocket();

  vi.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(onDisconnect).toHaveBeenCalledOnce();
});

test('a socket whose heartbeats stop is closed', () => {
  const { sockets } = connectFakeSocket();
  sockets[0].onmessage?.(HEARTBEAT_EVENT);

  vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(sockets[0].close).toHaveBeenCalledOnce();
});

test('the reconnection delay doubles up to its maximum', () => {
  const { sockets } = connectFakeSocket();

  const delaysMs = Array.from({ length: 5 }, () => {
    const closedAtMs = Date.now();
    sockets.at(-1)?.onclose?.();
    vi.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, MAX_RECONNECT_DELAY_MS]);
});

test('no socket is opened after disconnecting', () => {
  const { sockets, disconnect } = connectFakeSocket();
  sockets[0].onclose?.();

  disconnect();
  vi.runAllTimers();

  expect(sockets).toHaveLength(1);
});
