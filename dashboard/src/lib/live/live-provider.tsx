import type { LiveMessage } from '@beatline/api-client';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';

import { isSessionEnding } from '@/lib/access';
import { getQueryTags, invalidateTag } from '@/lib/query/invalidation';

import { connectLiveSocket } from './live-socket';
import { createRefreshThrottle } from './refresh-throttle';

export type LiveStatus = 'connecting' | 'connected' | 'disconnected';

const POLL_INTERVAL_MS = 5000;
const POLLED_TAGS = ['live', 'alerts', 'patrols', 'attendance', 'incidents'];

const LiveStatusContext = createContext<LiveStatus>('connecting');
const messageListeners = new Set<(message: LiveMessage) => void>();

function startLiveUpdates(
  queryClient: QueryClient,
  onStatusChange: (status: LiveStatus) => void,
): () => void {
  const requestRefresh = createRefreshThrottle(tag => invalidateTag(queryClient, tag));
  let status: LiveStatus = 'connecting';

  const disconnect = connectLiveSocket({
    createSocket: () => new WebSocket(`${window.location.origin.replace(/^http/, 'ws')}/live`),
    onConnect: () => {
      // Messages are not replayed, so reload whatever may have changed without a subscription.
      const cachedTags = queryClient.getQueryCache().getAll().flatMap(getQueryTags);
      for (const tag of new Set(status === 'connecting' ? ['live', 'alerts'] : cachedTags)) {
        void invalidateTag(queryClient, tag);
      }
      status = 'connected';
      onStatusChange(status);
    },
    onDisconnect: () => {
      if (isSessionEnding()) {
        return;
      }
      // If access has ended (close code 1008 or a refused handshake), GET /me fails and redirects.
      requestRefresh('auth');
      status = 'disconnected';
      onStatusChange(status);
    },
    onMessage: message => {
      if (message.type === 'change') {
        message.resources.forEach(requestRefresh);
      } else if (message.type === 'alert' && message.alert.type === 'sos') {
        // An SOS does not wait for the throttle.
        void invalidateTag(queryClient, 'alerts');
      } else if (message.type === 'alert') {
        requestRefresh('alerts');
      }
      messageListeners.forEach(listener => listener(message));
    },
  });

  const pollTimerId = setInterval(() => {
    if (status !== 'connected') {
      POLLED_TAGS.forEach(requestRefresh);
    }
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimerId);
    disconnect();
  };
}

/** Keeps the query cache current: from the socket, or by polling while the socket is down. */
export function LiveProvider({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<LiveStatus>('connecting');
  useEffect(() => startLiveUpdates(queryClient, setStatus), [queryClient]);
  return <LiveStatusContext value={status}>{children}</LiveStatusContext>;
}

export function useLiveStatus(): LiveStatus {
  return use(LiveStatusContext);
}

export function useLiveMessages(onMessage: (message: LiveMessage) => void): void {
  const handleMessage = useEffectEvent(onMessage);
  useEffect(() => {
    const listener = (message: LiveMessage): void => handleMessage(message);
    messageListeners.add(listener);
    return () => void messageListeners.delete(listener);
  }, []);
}
