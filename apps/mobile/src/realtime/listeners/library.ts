import { invalidateLibrary } from '@/api/hooks/library';

import type { ServerEventListeners } from '../serverEvents';

export const libraryListeners: ServerEventListeners = {
  // Want counts follow other users' libraries.
  'match:update': () => invalidateLibrary('offered'),
  // An exchange reserves and releases offered items, and its completion ends a wanted one.
  'exchange:update': () => {
    invalidateLibrary('offered');
    invalidateLibrary('wanted');
  },
};
