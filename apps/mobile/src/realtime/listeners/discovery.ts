import type { ServerEventListeners } from '../serverEvents';

export const discoveryListeners: ServerEventListeners = {};
