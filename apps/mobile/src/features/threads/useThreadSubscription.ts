import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Book } from '@/api/generated';
import { applyPostUpdate, applyPresenceUpdate, refetchThread } from '@/api/hooks/threads';
import { emitClientEvent, useIsSocketConnected } from '@/realtime/socket';
import { useServerEvent } from '@/realtime/useServerEvent';

export const HEARTBEAT_INTERVAL_MS = 60_000;

/** Renews the subscription and the live mark. After a failure the next heartbeat tries again. */
function sendHeartbeat(bookId: string): Promise<unknown> {
  const payload = { book_id: bookId };
  return Promise.allSettled([
    emitClientEvent('thread:join', payload),
    emitClientEvent('presence:set', payload),
  ]);
}

/** While the thread is on screen, keeps the viewer live in it and applies its events. */
export function useThreadSubscription({ id: bookId, work_id: workId }: Book): void {
  const isFocused = useIsFocused();
  const isConnected = useIsSocketConnected();

  useEffect(() => {
    if (!isFocused || !isConnected) {
      return undefined;
    }
    // The refetch covers whatever happened before the subscription began.
    void sendHeartbeat(bookId).then(() => refetchThread(bookId));
    const timer = setInterval(() => void sendHeartbeat(bookId), HEARTBEAT_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      // A subscription that could not be ended expires by itself.
      void Promise.allSettled([emitClientEvent('thread:leave', { book_id: bookId })]);
    };
  }, [bookId, isFocused, isConnected]);

  useServerEvent('thread:post', (update) => {
    if (update.work_id === workId) {
      applyPostUpdate(bookId, update);
    }
  });
  useServerEvent('presence:update', (update) => {
    if (update.work_id === workId) {
      applyPresenceUpdate(bookId, update);
    }
  });
}
