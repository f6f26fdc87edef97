import type { ServerEventListeners } from '../serverEvents';

export const communitiesListeners: ServerEventListeners = {};
