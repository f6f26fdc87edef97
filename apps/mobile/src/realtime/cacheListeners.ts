import { chatListeners } from './listeners/chat';
import { communitiesListeners } from './listeners/communities';
import { discoveryListeners } from './listeners/discovery';
import { libraryListeners } from './listeners/library';

/** Listeners that keep the query cache current while a user is signed in. */
export const CACHE_LISTENERS = [
  libraryListeners,
  discoveryListeners,
  chatListeners,
  communitiesListeners,
];
