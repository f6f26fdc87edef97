import type { Query, QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';

import { readAccountEntries, removeAccountValues, writeAccountValue } from '@/lib/accountStorage';

import { persistedQuery } from './persistedQuery';
import { queryClient } from './queryClient';

const KEY_PREFIX = 'query/';
const WRITE_DELAY_MS = 300;
// The refresh token's lifetime. An older entry belongs to a screen that the user no longer opens.
const MAX_AGE_MS = 60 * 24 * 60 * 60 * 1_000;

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export interface QueryPersister {
  /** Writes the changes that are waiting for the delay. */
  flush: () => Promise<void>;
  stop: () => void;
}

function restoreQuery({ queryKey, data, updatedAt }: StoredQuery): void {
  const query = queryClient.getQueryCache().build(queryClient, { queryKey, ...persistedQuery });
  query.setData(data, { updatedAt, manual: true });
  query.invalidate();
}

export async function restoreQueries(userId: string): Promise<void> {
  const expiredKeys = new Set<string>();
  for (const [key, storedQuery] of await readAccountEntries<StoredQuery>(userId, KEY_PREFIX)) {
    if (storedQuery && Date.now() - storedQuery.updatedAt < MAX_AGE_MS) {
      restoreQuery(storedQuery);
    } else {
      expiredKeys.add(key);
    }
  }
  if (expiredKeys.size > 0) {
    await removeAccountValues(userId, (key) => expiredKeys.has(key));
  }
}

export function removeStoredQueries(userId: string): Promise<void> {
  return removeAccountValues(userId, (key) => key.startsWith(KEY_PREFIX));
}

/** Writes each changed query under its own key, so that a change costs only that query's size. */
export function startQueryPersister(userId: string): QueryPersister {
  const changedHashes = new Set<string>();
  // Weak, so that an entry disappears with its query.
  const seenData = new WeakMap<Query, unknown>(
    queryClient
      .getQueryCache()
      .getAll()
      .map((query) => [query, query.state.data]),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeQuery(queryHash: string): Promise<void> {
    const storageKey = `${KEY_PREFIX}${queryHash}`;
    const query = queryClient.getQueryCache().get(queryHash);
    if (query?.state.data === undefined) {
      return removeAccountValues(userId, (key) => key === storageKey);
    }
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const storedQuery: StoredQuery = { queryKey: query.queryKey, data, updatedAt };
    return writeAccountValue(userId, storageKey, storedQuery);
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const writes = [...changedHashes].map(writeQuery);
    changedHashes.clear();
    // The server holds this data too, so a failed write costs only a later offline read.
    await Promise.allSettled(writes);
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const query = event.query as Query;
    const hasChanged = event.type === 'removed' || seenData.get(query) !== query.state.data;
    const wasFetched = event.type === 'updated' && event.action.type === 'success';
    if (query.meta?.isPersisted && (hasChanged || wasFetched)) {
      seenData.set(query, query.state.data);
      changedHashes.add(query.queryHash);
      timer ??= setTimeout(() => void flush(), WRITE_DELAY_MS);
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(handleCacheEvent);
  return {
    flush,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
