import type { ServerEventListeners } from '../serverEvents';

export const libraryListeners: ServerEventListeners = {};
