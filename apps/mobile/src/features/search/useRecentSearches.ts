import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useCurrentUser } from '@/api/hooks/me';
import { readAccountValue, writeAccountValue } from '@/lib/accountStorage';
import { normalizeSearchText } from '@/lib/normalizeSearchText';

const STORAGE_KEY = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  texts: string[];
  addText: (text: string) => void;
  clearTexts: () => void;
}

export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const queryKey = useMemo(() => [STORAGE_KEY, userId], [userId]);
  const { data: texts = [] } = useQuery({
    queryKey,
    queryFn: async () => (await readAccountValue<string[]>(userId, STORAGE_KEY)) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
  });

  const saveTexts = useCallback(
    (nextTexts: string[]) => {
      queryClient.setQueryData(queryKey, nextTexts);
      void writeAccountValue(userId, STORAGE_KEY, nextTexts);
    },
    [queryClient, queryKey, userId],
  );

  const addText = useCallback(
    (text: string) => {
      if (text === '') {
        return;
      }
      const otherTexts = (queryClient.getQueryData<string[]>(queryKey) ?? []).filter(
        (recentText) => normalizeSearchText(recentText) !== normalizeSearchText(text),
      );
      saveTexts([text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    [queryClient, queryKey, saveTexts],
  );

  return { texts, addText, clearTexts: () => saveTexts([]) };
}
