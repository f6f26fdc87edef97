import { useEffect, useMemo, useState } from 'react';

import type { Presence } from '@/api/generated';
import { useThreadPresences } from '@/api/hooks/threads';
import { flattenPages } from '@/api/pagination';

export interface LivePresence extends Presence {
  isLive: boolean;
}

export interface LivePresences {
  query: ReturnType<typeof useThreadPresences>;
  /** Live users first. */
  presences: LivePresence[];
}

function getExpiryTime(presence: Presence): number {
  return presence.live_until ? Date.parse(presence.live_until) : 0;
}

/** The server sends no event on expiry, so a timer drops each live mark at its `live_until`. */
export function useLivePresences(bookId: string): LivePresences {
  const query = useThreadPresences(bookId);
  const [now, setNow] = useState(Date.now);

  const presences = useMemo(() => {
    // A user whose live mark changes between two page requests can be on both pages.
    const presencesById = new Map(flattenPages(query.data).map((entry) => [entry.id, entry]));
    const marked = [...presencesById.values()].map((presence) => ({
      ...presence,
      isLive: getExpiryTime(presence) > now,
    }));
    return [...marked.filter(({ isLive }) => isLive), ...marked.filter(({ isLive }) => !isLive)];
  }, [query.data, now]);
  const nextExpiryTime = Math.min(...presences.filter(({ isLive }) => isLive).map(getExpiryTime));

  useEffect(() => {
    if (nextExpiryTime === Infinity) {
      return undefined;
    }
    const timer = setTimeout(() => setNow(nextExpiryTime), nextExpiryTime - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiryTime]);

  return { query, presences };
}
