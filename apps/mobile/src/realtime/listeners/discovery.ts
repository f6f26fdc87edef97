import { invalidateMatches } from '@/api/hooks/matches';
import { invalidateSearch } from '@/api/hooks/search';

import type { ServerEventListeners } from '../serverEvents';

export const discoveryListeners: ServerEventListeners = {
  'match:update': () => {
    invalidateMatches();
    // Search results mark the books that the user wants.
    invalidateSearch();
  },
};
